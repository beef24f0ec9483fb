import PillButton from "@components/PillButton";
import RoundButton from "@components/RoundButton";
import { useLocalize } from "@state/localize";
import { pressTalk, useListening } from "@state/voice/listening";
import { useIsLargeText } from "@styles/largeText";
import { Panel, Row } from "@styles/primitives";
import type { ReactElement } from "react";

import type { IAction, IScript } from "./script";
import type { IStandingActions } from "./standingActions";

const TALK_FACES = {
  off: { key: "page.quiet", icon: "volume-off" },
  idle: { key: "page.talk", icon: "microphone" },
  listening: { key: "page.listening", icon: "waveform" },
} as const;

interface IDockProps {
  script: IScript;
  standing: IStandingActions;
}

export default function Dock({ script: { main, flanks }, standing }: IDockProps): ReactElement {
  const say = useLocalize();
  const isLargeText = useIsLargeText();
  const status = useListening((listening) => listening.status);
  const { key, icon } = TALK_FACES[status];
  const talk: IAction = { id: "talk", label: say(key), icon, run: () => void pressTalk() };
  return (
    <Panel borderRadius="$dock" padding="$medium" marginHorizontal="$small" marginBottom="$small">
      {main && (
        <Row gap="$small">
          {flanks && <RoundButton action={flanks[0]} />}
          <PillButton key={main.id} action={main} isIconOnly={isLargeText && Boolean(flanks)} />
          {flanks && <RoundButton action={flanks[1]} />}
        </Row>
      )}
      {!main && flanks && (
        <Row gap="$small">
          {flanks.map((action) => (
            <PillButton key={action.id} action={action} isIconOnly={isLargeText} />
          ))}
        </Row>
      )}
      <Row gap="$small">
        <RoundButton action={standing.repeat} />
        <PillButton action={talk} isQuiet={status !== "listening"} isIconOnly={isLargeText} />
        <RoundButton action={standing.help} />
      </Row>
    </Panel>
  );
}
