import Statement from "@components/Statement";
import type { TGlyphName } from "@components/Glyph";
import type { IPhrase } from "@voice/phrase";
import type { ReactElement } from "react";

import Page from "./Page";
import type { IAction } from "./script";

type TAnswer = Omit<IAction, "id">;

interface IQuestionPageProps {
  title: IPhrase;
  message: IPhrase;
  icon: TGlyphName;
  tone?: "accent" | "caution" | "danger";
  yes: TAnswer;
  no: TAnswer;
  /** By default, going back is a no. */
  onBack?: () => void;
}

/** A yes-or-no question on a screen of its own, where a screen reader cannot miss it. */
export default function QuestionPage({
  title,
  message,
  icon,
  tone,
  yes,
  no,
  onBack = no.run,
}: IQuestionPageProps): ReactElement {
  return (
    <Page
      script={{
        title,
        message,
        main: { id: "yes", icon: "check", commands: ["yes"], ...yes },
        others: [{ id: "no", icon: "close", commands: ["no"], ...no }],
        onBack,
      }}
    >
      <Statement icon={icon} message={message} tone={tone} />
    </Page>
  );
}
