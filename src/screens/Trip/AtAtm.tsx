import Banner from "@components/Banner";
import Page from "@components/page/Page";
import Statement from "@components/Statement";
import { isActive } from "@domain/lifecycle";
import type { TScreenProps } from "@nav/routes";
import { useLocalize } from "@state/localize";
import { useSettings } from "@state/settings";
import { describeIdle } from "@state/trip/rules/machinePhrases";
import {
  keepWaiting,
  leaveMachine,
  readHiddenText,
  repeatTripMessage,
  sayMachineHelp,
  stopWaiting,
} from "@state/trip/tripActions";
import { useTrip } from "@state/trip/tripStore";
import type { ReactElement } from "react";

import Instruction from "./components/Instruction";
import MachineSteps, { STEP_ICONS } from "./components/MachineSteps";
import { cancelAction, controlAction, otherAtmAction } from "./tripActionList";

export default function AtAtm({ navigation }: TScreenProps<"AtAtm">): ReactElement | null {
  const say = useLocalize();
  const { step, prompt, hasHiddenText, isCardInside, wait } = useTrip(({ machine }) => machine);
  const lastMetres = useTrip(({ guide }) => (step ? null : guide));
  const isCancelling = useTrip((trip) => trip.isCancelling);
  const reservation = useTrip((trip) => trip.reservation);
  const language = useSettings((settings) => settings.language);
  if (!reservation) return null;
  const isMoneyInMotion = isCardInside || step === "takeCash";
  const isOpen = isActive(reservation.state);
  const mayLeave = isOpen && !isMoneyInMotion;
  return (
    <Page
      script={{
        title: say("atAtm.title"),
        stage: String(hasHiddenText),
        main: wait !== "none" && {
          id: "keepWaiting",
          label: say("atAtm.keepWaiting"),
          icon: "timer-sand",
          commands: ["keepWaiting", "resume"],
          run: keepWaiting,
        },
        others: [
          hasHiddenText && {
            id: "readScreen",
            label: say("atAtm.readScreen"),
            icon: "volume-high",
            commands: ["readScreen"],
            run: readHiddenText,
          },
          lastMetres && controlAction("atMachine"),
          lastMetres && controlAction("whereAmI", "help"),
          mayLeave &&
            !lastMetres && {
              id: "guideMe",
              label: say("atAtm.guideMe"),
              icon: "navigation-variant",
              commands: ["walk"],
              run: leaveMachine,
            },
          mayLeave && otherAtmAction("intro"),
          isOpen &&
            !isCancelling &&
            cancelAction(navigation, step === "takeCash" ? "help" : "intro"),
          !isOpen && {
            id: "stopWaiting",
            label: say("page.done"),
            icon: "check",
            commands: ["home"],
            run: stopWaiting,
          },
        ],
        onRepeat: repeatTripMessage,
        onHelp: sayMachineHelp,
        onBack: !isMoneyInMotion && navigation.goBack,
      }}
    >
      <MachineSteps step={step} />
      {wait !== "none" && <Banner message={say(`atAtm.wait.${wait}`)} />}
      {lastMetres && !prompt ? (
        <Instruction view={lastMetres} />
      ) : (
        <Statement
          isHeadline
          icon={STEP_ICONS[step ?? "insertCard"]}
          message={prompt?.() ?? describeIdle(language, reservation)}
        />
      )}
    </Page>
  );
}
