import QuestionPage from "@components/page/QuestionPage";
import type { TScreenProps } from "@nav/routes";
import { useLocalize } from "@state/localize";
import { cancelTrip } from "@state/trip/tripActions";
import type { ReactElement } from "react";

export default function ConfirmCancel({ navigation }: TScreenProps<"ConfirmCancel">): ReactElement {
  const say = useLocalize();

  async function cancel(): Promise<void> {
    await cancelTrip();
    // With the card still in the machine, the trip goes on until the card is back.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <QuestionPage
      title={say("tripControl.cancel")}
      message={say("cancel.question")}
      icon="close-circle-outline"
      tone="danger"
      yes={{ label: say("cancel.yes"), isDestructive: true, isConfirmation: true, run: cancel }}
      no={{
        label: say("cancel.no"),
        icon: "arrow-u-left-top",
        commands: ["no", "resume"],
        run: navigation.goBack,
      }}
    />
  );
}
