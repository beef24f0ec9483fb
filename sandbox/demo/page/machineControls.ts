import type { AtmStep } from "@domain/atmEvent";

import type { IMachineDisplay } from "../sandboxClient";
import type { IStandInState } from "../standIn/standInTypes";
import type { IControl } from "./control";
import { sandbox } from "./page";
import { needsReservation } from "./streetControls";

const IDLE: IMachineDisplay = { screen: "Insert your card.", step: "insertCard", dispensed: false };

/** The step at which each key of the panel makes sense. */
const STEP_OF_ACTION: Record<string, AtmStep> = {
  insertCard: "insertCard",
  insertOtherCard: "insertCard",
  enterPin: "enterPin",
  enterWrongPin: "enterPin",
  keepCard: "enterPin",
  showBalance: "enterPin",
  takeCard: "takeCard",
  takeCash: "takeCash",
};

let visit = { reservationId: "", display: IDLE };

export function machineDisplay({ reservation }: IStandInState): IMachineDisplay {
  return reservation?.id === visit.reservationId ? visit.display : IDLE;
}

function obstacleTo(action: string, state: IStandInState): string | null {
  const display = machineDisplay(state);
  const step = display.step ?? "insertCard";
  // A card that is inside must come back, even if the reservation has ended meanwhile.
  const unreserved = step === "insertCard" ? needsReservation(state) : null;
  return (
    unreserved ?? (step === STEP_OF_ACTION[action] ? null : `The machine says: ${display.screen}`)
  );
}

function machineControl(button: HTMLElement): IControl {
  const action = button.dataset.action!;
  return {
    button,
    obstacle: (state) => obstacleTo(action, state),
    async act(phone) {
      const reservationId = phone.state().reservation!.id;
      visit = { reservationId, display: await sandbox.workMachine(reservationId, action) };
    },
  };
}

export const MACHINE_CONTROLS = Array.from(
  document.querySelectorAll<HTMLElement>("[data-action]"),
  machineControl,
);
