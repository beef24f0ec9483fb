import type { NearbyAtm } from "@domain/atm";
import type { AtmStep } from "@domain/atmEvent";
import type { Reservation } from "@domain/reservation";
import type { Route } from "@domain/route";
import type { IGuideView } from "@guidance/guideTypes";
import type { IPhrase } from "@voice/phrase";
import { create } from "zustand";

export type TOutcome = "completed" | "cancelled" | "expired" | "failed";

export interface IMachineView {
  step: AtmStep | null;
  prompt: (() => IPhrase) | null;
  /** The machine shows money, which is read only on request. */
  hasHiddenText: boolean;
  isCardInside: boolean;
  wait: "none" | "silent" | "offline";
}

export interface IOffer {
  alternative: NearbyAtm | null;
  message: () => IPhrase;
}

export interface ISummary {
  outcome: TOutcome;
  message: () => IPhrase;
  offersBankCall: boolean;
}

/** What the screens show of the trip. Messages are functions so that they follow the language. */
export interface ITripView {
  phase: "none" | "reserved" | "guiding" | "atAtm" | "ended";
  reservation: Reservation | null;
  route: Route | null;
  isByHand: boolean;
  guide: IGuideView | null;
  machine: IMachineView;
  offer: IOffer | null;
  isCancelling: boolean;
  summary: ISummary | null;
}

export const NO_TRIP: ITripView = {
  phase: "none",
  reservation: null,
  route: null,
  isByHand: false,
  guide: null,
  machine: { step: null, prompt: null, hasHiddenText: false, isCardInside: false, wait: "none" },
  offer: null,
  isCancelling: false,
  summary: null,
};

export const useTrip = create<ITripView>(() => NO_TRIP);

type TAfterTrip = "home" | "nearby";

let next: TAfterTrip = "home";

export function goNextTo(destination: TAfterTrip): void {
  next = destination;
}

/** Where the user goes now that the summary is put away. It holds for that one move. */
export function takeNextDestination(): TAfterTrip {
  const destination = next;
  next = "home";
  return destination;
}
