import QuestionPage from "@components/page/QuestionPage";
import { acceptShortcut, declineShortcut, useSession } from "@state/account/session";
import { useLocalize } from "@state/localize";
import type { ReactElement } from "react";

export default function SwitchAccount(): ReactElement {
  const say = useLocalize();
  const name = useSession(({ waitingShortcut }) => waitingShortcut?.name);
  return (
    <QuestionPage
      title={say("switchAccount.title")}
      message={name ? say("switchAccount.toNamed", { name }) : say("switchAccount.toOther")}
      icon="account-switch"
      tone="caution"
      yes={{ label: say("switchAccount.yes"), isConfirmation: true, run: acceptShortcut }}
      no={{ label: say("switchAccount.no"), run: declineShortcut }}
    />
  );
}
