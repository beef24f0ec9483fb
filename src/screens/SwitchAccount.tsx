import QuestionPage from "@components/page/QuestionPage";
import { acceptShortcut, declineShortcut, useSession } from "@state/account/session";
import { useLocalize } from "@state/localize";
import { returnToTrip } from "@state/trip/tripActions";
import { sentences } from "@voice/phrase";
import type { ReactElement } from "react";

import { useHasOpenTrip } from "./useHasOpenTrip";

function keepAccount(): void {
  declineShortcut();
  returnToTrip();
}

export default function SwitchAccount(): ReactElement {
  const say = useLocalize();
  const name = useSession(({ waitingShortcut }) => waitingShortcut?.name);
  const question = name ? say("switchAccount.toNamed", { name }) : say("switchAccount.toOther");
  const tripWarning = useHasOpenTrip() && say("switchAccount.endsGuidance");
  return (
    <QuestionPage
      title={say("switchAccount.title")}
      message={sentences(tripWarning, question)}
      icon="account-switch"
      tone="caution"
      yes={{ label: say("switchAccount.yes"), isConfirmation: true, run: acceptShortcut }}
      no={{ label: say("switchAccount.no"), run: keepAccount }}
    />
  );
}
