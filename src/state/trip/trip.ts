import type { AtmStatus } from "@domain/atm";
import type { Reservation } from "@domain/reservation";
import type { Route } from "@domain/route";
import type { IFix, IGuide } from "@guidance/guideTypes";

import { newMachineSession, type TMachineSession } from "./rules/machineSession";
import type { IMachineView, IOffer, ISummary } from "./tripStore";

type TStage = "reserved" | "guiding" | "atAtm";

/** Why another ATM is on offer: this one's status, or the user's word that they cannot use it. */
export type TOfferReason = Exclude<AtmStatus, "available"> | "asked";

/** One reservation, from its creation until the last chance of news about it. It lives outside React. */
export interface ITrip {
  reservation: Reservation;
  /** By the phone's clock. */
  expiresAtMs: number;
  stage: TStage;
  route: Route | null;
  guide: IGuide | null;
  isByHand: boolean;
  lastFix: IFix | null;
  lastHeading: { deg: number; atMs: number } | null;
  isCancelling: boolean;
  /** Requests under way, which keep the background task open. */
  work: Set<Promise<void>>;

  poll: {
    isUnderWay: boolean;
    dueMs: number;
    reservationDueMs: number;
    /** When the machine's events were last fetched. */
    answeredMs: number;
    failingSinceMs: number | null;
    lastFailedMs: number;
    gapSinceMs: number | null;
    /** Counts the starts and ends of cancels and moves, so that a poll that overlaps one is ignored. */
    changeCount: number;
    changesUnderWay: number;
  };

  machine: TMachineSession;
  /** The machine's last text that showed money. It is never stored. */
  hiddenText: string | null;
  wait: IMachineView["wait"];
  quietSinceMs: number;
  reminderDueMs: number;
  wasCardInvited: boolean;
  wasToldNotToLock: boolean;
  /** After a restart or an unlock, the next answer is followed by the current step. */
  owesCurrentStep: boolean;
  wasErrorSaid: boolean;

  offer: (IOffer & { reason: TOfferReason }) | null;
  offerDueMs: number;
  isSeekingOffer: boolean;
  /** The trouble that has been announced, so that a declined offer is not made again. */
  announcedTrouble: string | null;
  leftAtmIds: string[];

  /** The least time left that the user has been warned of. */
  warnedLeftMs: number;
  /** Once the reservation is over: how long the summary may wait for the card or the far kerb. */
  holdUntilMs: number | null;
  ending: { key: string; atMs: number } | null;
  /** Null again once the user has dismissed it. */
  summary: ISummary | null;
}

export function expiryByPhoneClock({ remainingS }: Reservation, nowMs: number): number {
  return nowMs + remainingS * 1000;
}

export function newTrip(reservation: Reservation, nowMs: number): ITrip {
  return {
    reservation,
    expiresAtMs: expiryByPhoneClock(reservation, nowMs),
    stage: reservation.state === "atAtm" ? "atAtm" : "reserved",
    route: null,
    guide: null,
    isByHand: false,
    lastFix: null,
    lastHeading: null,
    isCancelling: false,
    work: new Set(),
    poll: {
      isUnderWay: false,
      dueMs: nowMs,
      reservationDueMs: nowMs,
      answeredMs: -Infinity,
      failingSinceMs: null,
      lastFailedMs: -Infinity,
      gapSinceMs: null,
      changeCount: 0,
      changesUnderWay: 0,
    },
    machine: newMachineSession(),
    hiddenText: null,
    wait: "none",
    quietSinceMs: nowMs,
    reminderDueMs: Infinity,
    wasCardInvited: false,
    wasToldNotToLock: false,
    owesCurrentStep: false,
    wasErrorSaid: false,
    offer: null,
    offerDueMs: nowMs,
    isSeekingOffer: false,
    announcedTrouble: null,
    leftAtmIds: [],
    warnedLeftMs: Infinity,
    holdUntilMs: null,
    ending: null,
    summary: null,
  };
}

let current: ITrip | null = null;

export function currentTrip(): ITrip | null {
  return current;
}

export function setCurrentTrip(trip: ITrip | null): void {
  current = trip;
}

/** After any wait, check this: the trip may have ended or been replaced meanwhile. */
export function isOngoing(trip: ITrip): boolean {
  return trip === current && trip.ending === null;
}

/** Speech that can wait does, until the far kerb. */
export function isInCrossing(trip: ITrip, nowMs: number): boolean {
  return trip.guide?.view(nowMs).isInCrossing ?? false;
}

/** Arrival comes 15 m early, so a turn or a crossing may still be ahead. */
export function hasTurnsLeft({ guide, route }: ITrip, nowMs: number): boolean {
  return guide !== null && route !== null && guide.view(nowMs).legIndex < route.legs.length - 1;
}
