import Banner from "@components/Banner";
import Page from "@components/page/Page";
import Statement from "@components/Statement";
import type { TScreenProps } from "@nav/routes";
import { useLocalize } from "@state/localize";
import {
  keepWaiting,
  readHiddenText,
  repeatTripMessage,
  sayMachineHelp,
} from "@state/trip/tripActions";
import { useTrip } from "@state/trip/tripStore";
import type { ReactElement } from "react";

import Instruction from "./components/Instruction";
import MachineSteps, { STEP_ICONS } from "./components/MachineSteps";
import { cancelAction, otherAtmAction } from "./tripActionList";

export default function AtAtm({ navigation }: TScreenProps<"AtAtm">): ReactElement {
  const say = useLocalize();
  const { step, prompt, hasHiddenText, isCardInside, wait } = useTrip(({ machine }) => machine);
  const lastMetres = useTrip(({ guide }) => (step ? null : guide));
  const isCancelling = useTrip((trip) => trip.isCancelling);
  const isMoneyInMotion = isCardInside || step === "takeCash";
  return (
    <Page
      script={{
        title: say("atAtm.title"),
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
          !isMoneyInMotion && otherAtmAction("help"),
          !isCancelling && cancelAction(navigation),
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
          message={prompt?.() ?? say("atAtm.wait.silent")}
        />
      )}
    </Page>
  );
}
