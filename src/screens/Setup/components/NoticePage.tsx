import type { TGlyphName } from "@components/Glyph";
import { continueAction } from "@components/page/commonActions";
import Page from "@components/page/Page";
import Statement from "@components/Statement";
import { useLocalize } from "@state/localize";
import type { ReactElement } from "react";

import type { IStepProps } from "../step";

interface INoticePageProps extends IStepProps {
  topic:
    | "microphone"
    | "noRecogniser"
    | "location"
    | "notifications"
    | "backgroundLocation"
    | "lockedPhone";
  icon: TGlyphName;
  /** The system's prompt, which is raised only after the explanation. */
  ask?(): Promise<unknown>;
}

export default function NoticePage({
  topic,
  icon,
  ask,
  onDone,
  onBack,
}: INoticePageProps): ReactElement {
  const say = useLocalize();
  const message = say(`setup.${topic}.message`);
  return (
    <Page
      script={{
        title: say(`setup.${topic}.title`),
        message,
        main: continueAction(ask ? () => void ask().then(onDone) : onDone),
        onBack,
      }}
    >
      <Statement icon={icon} message={message} />
    </Page>
  );
}
