import { stepActions } from "@components/page/commonActions";
import Page from "@components/page/Page";
import type { Route } from "@domain/route";
import type { IGuideView } from "@guidance/guideTypes";
import type { TScreenProps } from "@nav/routes";
import { useLocalize } from "@state/localize";
import { controlGuidance, repeatTripMessage } from "@state/trip/tripActions";
import { useTrip } from "@state/trip/tripStore";
import type { ReactElement } from "react";

import Instruction from "./components/Instruction";
import { cancelAction, controlAction, otherAtmAction, type TTripControl } from "./tripActionList";

const MAIN_CONTROLS: Partial<Record<IGuideView["status"], TTripControl>> = {
  paused: "resume",
  atStop: "boarded",
  riding: "alighted",
};

/** The main control, then the others that apply where the user is. */
function trackedControls(view: IGuideView | null, route: Route | null): TTripControl[] {
  const { status = "guiding", legIndex = 0 } = view ?? {};
  const nextStop = route?.legs.slice(legIndex).find(({ transit }) => transit);
  const isOnFoot = status !== "atStop" && nextStop?.instruction !== "alight";
  const controls = [
    MAIN_CONTROLS[status] ?? "pause",
    status !== "paused" && "pause",
    "whereAmI",
    // Underground, the app cannot tell that the user has reached the platform, or has ridden.
    nextStop?.instruction === "board" && "boarded",
    !isOnFoot && "alighted",
    isOnFoot && "otherSide",
    isOnFoot && "blocked",
  ] as const;
  return [...new Set(controls.filter((control) => control !== false))];
}

export default function Guidance({ navigation }: TScreenProps<"Guidance">): ReactElement {
  const say = useLocalize();
  const view = useTrip(({ guide }) => guide);
  const isByHand = useTrip((trip) => trip.isByHand);
  const route = useTrip((trip) => trip.route);
  const [previous, next] = stepActions((by) => controlGuidance(by > 0 ? "nextLeg" : "previousLeg"));
  const [main, ...tracked] = trackedControls(view, route).map((control, index) =>
    controlAction(control, index === 0 ? "intro" : "help"),
  );
  // Someone who is not sure that they were heard says it again, and must get an answer.
  const saidAgain = controlAction(view?.status === "paused" ? "pause" : "resume", "never");

  return (
    <Page
      script={{
        title: say("guidance.title"),
        help: say(isByHand ? "guidance.helpByHand" : "guidance.help"),
        main: isByHand ? next : main,
        inline: [!isByHand && saidAgain],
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
