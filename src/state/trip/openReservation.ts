import { logFailure } from "@config/logger";
import { isActive } from "@domain/lifecycle";
import type { Reservation } from "@domain/reservation";
import { atmAddress } from "@voice/describe/atm";
import { sentences } from "@voice/phrase";

import { bank } from "../account/bank";
import { isSignedIn, useSession } from "../account/sessionStore";
import { localize } from "../localize";
import { publish } from "./publish";
import { currentTrip, newTrip, setCurrentTrip, type ITrip } from "./trip";
import { currentLanguage, say, unsay } from "./tripVoice";

const RETRY_MS = 5000;

/** The search ends with the first answer at or after `untilMs`. */
let search: { dueMs: number; untilMs: number } | null = null;

function hasOngoingTrip(): boolean {
  return currentTrip()?.ending === null;
}

/** Makes the reservation the current trip, unless it is already. */
export function takeUp(reservation: Reservation): ITrip | null {
  const known = currentTrip();
  const isTheirs = reservation.userId === useSession.getState().user?.id;
  if (!isTheirs || known?.reservation.id === reservation.id) return null;
  unsay("guide", "trip.", "machine.");
  search = null;
  const trip = newTrip(reservation, Date.now());
  trip.poll.answeredMs = Date.now();
  setCurrentTrip(trip);
  return trip;
}

/** The active reservation, which is always the newest. A draft is not one yet: the bank may refuse it. */
export async function fetchOpenReservation(): Promise<Reservation | null> {
  const open = (await bank().reservations()).find(({ state }) => isActive(state));
  if (open?.state === "draft") seekOpenReservation(RETRY_MS);
  return open && open.state !== "draft" ? open : null;
}

export function resumeFound(reservation: Reservation): void {
  const trip = takeUp(reservation);
  if (!trip) return;
  trip.owesCurrentStep = true;
  say("trip.found", () =>
    sentences(localize("trip.found"), atmAddress(currentLanguage(), reservation.atm)),
  );
  publish();
}

/** Has the tick look for a reservation that this phone does not know of, for at least this long. */
export function seekOpenReservation(forMs = 0): void {
  const untilMs = Math.max(Date.now() + forMs, search?.untilMs ?? 0);
  search = { dueMs: Date.now() + Math.min(forMs, RETRY_MS), untilMs };
}

export function isSeeking(): boolean {
  return search !== null;
}

export async function continueSearch(nowMs: number): Promise<void> {
  if (hasOngoingTrip() || !isSignedIn()) search = null;
  const ownSearch = search;
  if (!ownSearch || nowMs < ownSearch.dueMs) return;
  ownSearch.dueMs = Infinity;
  try {
    const open = await fetchOpenReservation();
    if (search !== ownSearch) return;
    if (open) resumeFound(open);
    if (open || nowMs >= ownSearch.untilMs) search = null;
  } catch (error) {
    logFailure("look for an open reservation", error);
  }
  ownSearch.dueMs = Date.now() + RETRY_MS;
}

/** While reserving, the answer to that request is the one to act on. */
export function stopSeeking(): void {
  search = null;
}
