import QuestionPage from "@components/page/QuestionPage";
import type { TScreenProps } from "@nav/routes";
import { useFocusEffect } from "@react-navigation/native";
import { useLocalize } from "@state/localize";
import { openCancelQuestion } from "@state/trip/cancelQuestion";
import { cancelTrip, returnToTrip } from "@state/trip/tripActions";
import { useCallback, type ReactElement } from "react";

export default function ConfirmCancel({ navigation }: TScreenProps<"ConfirmCancel">): ReactElement {
  const say = useLocalize();

  const close = useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
  useFocusEffect(useCallback(() => openCancelQuestion(close), [close]));

  // With the card still in the machine, the trip goes on until the card is back.
  const cancel = (): Promise<void> => cancelTrip().then(close);

  function keep(): void {
    close();
    returnToTrip();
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
        commands: ["no", "resume", "keepWaiting"],
        run: keep,
      }}
    />
  );
}
