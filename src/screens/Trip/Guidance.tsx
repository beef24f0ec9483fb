import { stepActions } from "@components/page/commonActions";
import Page from "@components/page/Page";
import type { IAction } from "@components/page/script";
import type { IGuideView } from "@guidance/guideTypes";
import type { TScreenProps } from "@nav/routes";
import { useLocalize } from "@state/localize";
import { controlGuidance, repeatTripMessage } from "@state/trip/tripActions";
import { useTrip } from "@state/trip/tripStore";
import type { ReactElement } from "react";

import Instruction from "./components/Instruction";
import { cancelAction, controlAction, otherAtmAction } from "./tripActionList";

function mainAction(status: IGuideView["status"] | undefined): IAction {
  if (status === "paused") return controlAction("resume");
  if (status === "atStop") return controlAction("boarded");
  if (status === "riding") return controlAction("alighted");
  return controlAction("pause");
}

export default function Guidance({ navigation }: TScreenProps<"Guidance">): ReactElement {
  const say = useLocalize();
  const view = useTrip(({ guide }) => guide);
  const isByHand = useTrip((trip) => trip.isByHand);
  const isByTransit = useTrip(({ route }) => route?.mode === "transit");
  const [previous, next] = stepActions((by) => controlGuidance(by > 0 ? "nextLeg" : "previousLeg"));
  const main = isByHand ? next : mainAction(view?.status);
  const tracked = [
    controlAction("pause", "help"),
    controlAction("whereAmI", "help"),
    // Underground, the app cannot tell that the user has reached the platform.
    ...(isByTransit ? [controlAction("boarded", "help")] : []),
    controlAction("otherSide", "help"),
    controlAction("blocked", "help"),
  ].filter(({ id }) => id !== main.id && !(id === "pause" && main.id === "resume"));

  return (
    <Page
      script={{
        title: say("guidance.title"),
        help: say(isByHand ? "guidance.helpByHand" : "guidance.help"),
        main,
        others: [
          ...(isByHand ? [previous] : tracked),
          controlAction("atMachine", isByHand ? "intro" : "help"),
          otherAtmAction("help"),
          cancelAction(navigation),
        ],
        onRepeat: repeatTripMessage,
        onBack: navigation.goBack,
      }}
    >
      {view && <Instruction view={view} />}
    </Page>
  );
}
