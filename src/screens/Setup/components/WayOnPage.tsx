import type { TGlyphName } from "@components/Glyph";
import QuestionPage from "@components/page/QuestionPage";
import { useLocalize } from "@state/localize";
import type { ReactElement } from "react";

import type { IStepProps } from "../step";

interface IWayOnPageProps extends IStepProps {
  topic: "missingVoice" | "deniedMicrophone" | "missingRecogniser" | "onlineRecogniser";
  icon: TGlyphName;
  onAnswer(isYes: boolean): void;
}

/** Says what the phone cannot do, and offers the next best thing. */
export default function WayOnPage({
  topic,
  icon,
  onAnswer,
  onDone,
  onBack,
}: IWayOnPageProps): ReactElement {
  const say = useLocalize();

  function answer(isYes: boolean): void {
    onAnswer(isYes);
    onDone();
  }

  return (
    <QuestionPage
      title={say(`setup.${topic}.title`)}
      message={say(`setup.${topic}.message`)}
      icon={icon}
      tone="caution"
      yes={{ label: say(`setup.${topic}.yes`), run: () => answer(true) }}
      no={{ label: say(`setup.${topic}.no`), run: () => answer(false) }}
      onBack={onBack}
    />
  );
}
