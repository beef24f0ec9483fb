import { continueAction } from "@components/page/commonActions";
import Page from "@components/page/Page";
import type { IAction } from "@components/page/script";
import Prose from "@components/Prose";
import { useLocalize } from "@state/localize";
import { tryPattern } from "@state/voice/announcer";
import { Column } from "@styles/primitives";
import { HAPTIC_PATTERNS, type THapticPattern } from "@voice/announcement";
import { sentences } from "@voice/phrase";
import type { ReactElement } from "react";

import type { IStepProps } from "../step";

const ICONS: Record<THapticPattern, IAction["icon"]> = {
  straight: "arrow-up",
  left: "arrow-left-top",
  right: "arrow-right-top",
  kerb: "hand-back-right",
  offRoute: "map-marker-alert",
  arrival: "map-marker-check",
  atmStep: "dialpad",
};

export default function PulsesPage({ onDone, onBack }: IStepProps): ReactElement {
  const say = useLocalize();
  const message = say("pulses.message");
  const lessons = HAPTIC_PATTERNS.map((pattern, index): IAction => {
    const label = say(`pulses.${pattern}.meaning`);
    const detail = say(`pulses.${pattern}.rhythm`);
    return {
      id: pattern,
      label,
      detail,
      icon: ICONS[pattern],
      position: index + 1,
      mention: "help",
      run: () => tryPattern(pattern, sentences(label, detail)),
    };
  });
  return (
    <Page
      script={{
        title: say("pulses.title"),
        message,
        main: continueAction(onDone),
        others: lessons,
        onBack,
      }}
    >
      <Column paddingHorizontal="$small">
        <Prose>{message.text}</Prose>
      </Column>
    </Page>
  );
}
