import QuestionPage from "@components/page/QuestionPage";
import type { TScreenProps } from "@nav/routes";
import { useLocalize } from "@state/localize";
import { useSettings } from "@state/settings";
import { atmWarnings } from "@voice/describe/atm";
import { sentences } from "@voice/phrase";
import type { ReactElement } from "react";

export default function AtmWarning({
  navigation,
  route: { params },
}: TScreenProps<"AtmWarning">): ReactElement {
  const say = useLocalize();
  const settings = useSettings();
  return (
    <QuestionPage
      title={say("atmWarning.title")}
      message={sentences(...atmWarnings(settings, params.atm), say("atmWarning.question"))}
      icon="alert"
      tone="caution"
      yes={{
        label: say("atmWarning.yes"),
        isConfirmation: true,
        run: () => navigation.replace("Amount", params),
      }}
      no={{ label: say("atmWarning.no"), commands: ["no", "cannotUseAtm"], run: navigation.goBack }}
    />
  );
}
