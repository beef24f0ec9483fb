import type { ReservationState } from "./reservation";

export type TLifecycleEvent =
  "holdPlaced" | "start" | "arrive" | "move" | "cashTaken" | "cancel" | "expire" | "fail";

type TTransitions = Partial<Record<TLifecycleEvent, ReservationState>>;

const ENDINGS: TTransitions = {
  cashTaken: "completed",
  cancel: "cancelled",
  expire: "expired",
  fail: "failed",
};

// The bank owns the truth about cash, so cash that left the machine overrules any other ending.
const CASH_OVERRULES: TTransitions = { cashTaken: "completed" };

const LIFECYCLE: Record<ReservationState, TTransitions> = {
  draft: { ...ENDINGS, holdPlaced: "reserved" },
  reserved: { ...ENDINGS, start: "enRoute", arrive: "atAtm", move: "reserved" },
  enRoute: { ...ENDINGS, start: "enRoute", arrive: "atAtm", move: "enRoute" },
  atAtm: { ...ENDINGS, start: "atAtm", arrive: "atAtm", move: "enRoute" },
  completed: {},
  cancelled: CASH_OVERRULES,
  expired: CASH_OVERRULES,
  failed: CASH_OVERRULES,
};

export const ACTIVE_STATES: readonly ReservationState[] = ["draft", "reserved", "enRoute", "atAtm"];

export function isActive(state: ReservationState): boolean {
  return ACTIVE_STATES.includes(state);
}

/** The state that an event leads to, or undefined when the event is not allowed. */
export function nextState(
  state: ReservationState,
  event: TLifecycleEvent,
): ReservationState | undefined {
  return LIFECYCLE[state][event];
}
