import { attempt, logFailure } from "@config/logger";
import { isActive } from "@domain/lifecycle";
import type { Reservation } from "@domain/reservation";
import { isRefusal } from "@services/bank/bankApi";
import { atmAddress } from "@voice/describe/atm";
import { sentences } from "@voice/phrase";

import { bank } from "../account/bank";
import { isSignedIn } from "../account/sessionStore";
import { localize } from "../localize";
import { receiveEvents } from "./atMachine";
import { chooseRouteAgain, reachMachine, stopGuide } from "./guiding";
import { currentTrip, expiryByPhoneClock, type ITrip } from "./trip";
import { currentLanguage, say, unsay } from "./tripVoice";

const POLL_MS = 2000;
/** The reservation carries the ATM's status. It is fetched with every second poll, and after any event. */
const RESERVATION_POLL_MS = 3000;
const SLOW_POLL_MS = 10_000;
const SLOWS_AFTER_ENDING_MS = 60_000;

async function fetchEvents(trip: ITrip): Promise<boolean> {
  const events = await bank().events(trip.reservation.id, trip.machine.lastSeq);
  return trip === currentTrip() && receiveEvents(trip, events, Date.now());
}

/** The route, the offer and the machine's words were all about the ATM that has been left. */
function leaveAtm(trip: ITrip, moved: Reservation): void {
  trip.leftAtmIds.push(trip.reservation.atmId);
  trip.offer = null;
  stopGuide(trip);
  unsay("trip.offer");
  const isAtNeighbour = moved.state === "atAtm" || !isActive(moved.state);
  if (isAtNeighbour) return;
  chooseRouteAgain(trip);
  say("trip.moved", () =>
    sentences(localize("trip.moved"), atmAddress(currentLanguage(), moved.atm)),
  );
}

/** Takes the server's word on the reservation. Only cash taken can follow an ending. */
export function adoptReservation(trip: ITrip, reservation: Reservation): void {
  const isStale = !isActive(trip.reservation.state) && reservation.state !== "completed";
  if (trip !== currentTrip() || isStale) return;
  if (reservation.atmId !== trip.reservation.atmId) leaveAtm(trip, reservation);
  // Only as news: the user may since have said that they are not there after all.
  if (reservation.state === "atAtm" && trip.reservation.state !== "atAtm")
    reachMachine(trip, Date.now());
  trip.reservation = reservation;
  trip.expiresAtMs = isActive(reservation.state)
    ? expiryByPhoneClock(reservation, Date.now())
    : trip.expiresAtMs;
}

/** An ending is told together with all that the machine said before it: the card may be inside. */
export async function fetchEventsBeforeEnding(
  trip: ITrip,
  reservation: Reservation,
): Promise<void> {
  const hasJustEnded = !isActive(reservation.state) && reservation.state !== trip.reservation.state;
  if (hasJustEnded) await attempt("fetch the last events", fetchEvents(trip));
}

/** What the user has done and the server has not heard yet, perhaps for lack of a connection. */
function owedCall({ stage, reservation: { state } }: ITrip): "start" | "arrive" | null {
  if (stage === "atAtm" && (state === "reserved" || state === "enRoute")) return "arrive";
  return stage === "guiding" && state === "reserved" ? "start" : null;
}

async function fetchReservation(trip: ITrip): Promise<void> {
  const { poll, reservation: known } = trip;
  const changeCount = poll.changeCount;
  const isOvertaken = (): boolean => poll.changesUnderWay > 0 || poll.changeCount !== changeCount;
  if (isOvertaken()) return;
  const owed = owedCall(trip);
  const reservation =
    (owed && (await attempt("report progress", bank()[owed](known.id)))) ??
    (await bank().reservation(known.id));
  await fetchEventsBeforeEnding(trip, reservation);
  if (!isOvertaken()) adoptReservation(trip, reservation);
}

async function ask(trip: ITrip, nowMs: number): Promise<void> {
  const { poll } = trip;
  const hasNews = await fetchEvents(trip);
  poll.answeredMs = Date.now();
  poll.failingSinceMs = null;
  if (hasNews || owedCall(trip)) poll.reservationDueMs = nowMs;
  if (nowMs < poll.reservationDueMs) return;
  await fetchReservation(trip);
  poll.reservationDueMs = nowMs + RESERVATION_POLL_MS;
}

export function isPollDue({ poll }: ITrip, nowMs: number): boolean {
  // A due time far ahead means that the phone's clock was set back.
  return !poll.isUnderWay && (nowMs >= poll.dueMs || poll.dueMs - nowMs > SLOW_POLL_MS);
}

export function pollSoon({ poll }: ITrip): void {
  poll.dueMs = 0;
  poll.reservationDueMs = 0;
}

export async function pollServer(trip: ITrip, nowMs: number): Promise<void> {
  const { poll, ending } = trip;
  if (poll.dueMs > nowMs) poll.reservationDueMs = nowMs;
  poll.dueMs =
    nowMs + (ending && nowMs - ending.atMs > SLOWS_AFTER_ENDING_MS ? SLOW_POLL_MS : POLL_MS);
  if (!isSignedIn()) {
    poll.failingSinceMs ??= nowMs;
    poll.lastFailedMs = nowMs;
    return;
  }
  poll.isUnderWay = true;
  try {
    await ask(trip, nowMs);
  } catch (error) {
    logFailure("poll", error);
    poll.lastFailedMs = nowMs;
    if (poll.answeredMs < nowMs) poll.failingSinceMs ??= nowMs;
    // Otherwise a reservation that the server has lost could never be cancelled.
    if (isRefusal(error, "notFound"))
      adoptReservation(trip, { ...trip.reservation, state: "failed" });
  } finally {
    poll.isUnderWay = false;
    if (poll.failingSinceMs !== null) poll.gapSinceMs = null;
  }
}

/** Runs a cancel or a move. Polls that overlap it may hold older news, and are ignored. */
export async function whileChanging(trip: ITrip, change: () => Promise<void>): Promise<void> {
  trip.poll.changeCount++;
  trip.poll.changesUnderWay++;
  try {
    await change();
  } finally {
    trip.poll.changeCount++;
    trip.poll.changesUnderWay--;
    pollSoon(trip);
  }
}
