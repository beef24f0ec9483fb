import QuestionPage from "@components/page/QuestionPage";
import type { TSettingsProps } from "@nav/routes";
import { useHasOpenTrip } from "@screens/useHasOpenTrip";
import { signOut } from "@state/account/session";
import { useLocalize } from "@state/localize";
import { sentences } from "@voice/phrase";
import type { ReactElement } from "react";

export default function ConfirmSignOut({
  navigation,
}: TSettingsProps<"ConfirmSignOut">): ReactElement {
  const say = useLocalize();
  const hasTrip = useHasOpenTrip();
  return (
    <QuestionPage
      title={say("signOut.title")}
      message={sentences(hasTrip && say("signOut.endsGuidance"), say("signOut.question"))}
      icon="logout"
      tone="danger"
      yes={{ label: say("signOut.yes"), isDestructive: true, isConfirmation: true, run: signOut }}
      no={{ label: say("signOut.no"), run: navigation.goBack }}
    />
  );
}
