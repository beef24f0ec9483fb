import { isActive } from "@domain/lifecycle";
import { duration } from "@voice/measures";
import { sentences, type IPhrase } from "@voice/phrase";

import { localize } from "../localize";
import { HOLD_MS } from "./atMachine";
import { stopGuide } from "./guiding";
import { holdsCardOrCash } from "./rules/machineSession";
import { describeEnding, endingKey, offersBankCall, type IEndingFacts } from "./rules/summary";
import { isInCrossing, type ITrip } from "./trip";
import type { TOutcome } from "./tripStore";
import { currentLanguage, say, sayAside, unsay } from "./tripVoice";

const MINUTE_MS = 60_000;
const WARNINGS_LEFT_MS = [2 * MINUTE_MS, 10 * MINUTE_MS];
/** Time for the server's own word on expiry to arrive. */
const EXPIRY_GRACE_MS = 20_000;
/** For this long after any other ending, the bank may still report that cash was taken. */
const LATE_NEWS_MS = 5 * MINUTE_MS;
/** This long after its expiry a trip is history, and is not brought up again. */
const FORGOTTEN_AFTER_MS = 60 * MINUTE_MS;

export function sayTimeLeft(trip: ITrip): void {
  sayAside("trip.timeLeft", () => {
    const minutes = Math.max(1, Math.round((trip.expiresAtMs - Date.now()) / MINUTE_MS));
    return localize("trip.timeLeft", { time: duration(currentLanguage(), minutes * 60) });
  });
}

export function warnOfExpiry(trip: ITrip, nowMs: number): void {
  const leftMs = trip.expiresAtMs - nowMs;
  const warningMs = WARNINGS_LEFT_MS.find((thresholdMs) => leftMs <= thresholdMs) ?? Infinity;
  if (warningMs >= trip.warnedLeftMs || leftMs <= 0 || !isActive(trip.reservation.state)) return;
  if (holdsCardOrCash(trip.machine) || isInCrossing(trip, nowMs)) return;
  trip.warnedLeftMs = warningMs;
  sayTimeLeft(trip);
}

function outcomeOf(trip: ITrip, nowMs: number): TOutcome | null {
  const { state } = trip.reservation;
  if (state === "completed" || state === "cancelled" || state === "expired" || state === "failed")
    return state;
  // With no server to ask, the phone's clock ends the trip, or location would run for ever.
  const overdueMs = trip.expiresAtMs + EXPIRY_GRACE_MS;
  const isOverdue = trip.ending ? nowMs >= overdueMs : trip.poll.lastFailedMs >= overdueMs;
  return isOverdue ? "expired" : null;
}

/** True while the summary waits: for the card or the cash, a missing event, or the far kerb. */
function isHeld(trip: ITrip, outcome: TOutcome, nowMs: number): boolean {
  const isAtWork = holdsCardOrCash(trip.machine);
  if (trip.holdUntilMs === null) {
    trip.holdUntilMs = nowMs + HOLD_MS;
    const isNews =
      (outcome === "cancelled" || outcome === "expired") && !isActive(trip.reservation.state);
    if (isAtWork && isNews) {
      say("trip.held", () =>
        sentences(localize(`summary.${outcome}`), localize("machine.help.stay")),
      );
    }
  }
  if (nowMs >= trip.holdUntilMs) return false;
  return (
    isAtWork ||
    trip.poll.gapSinceMs !== null ||
    (outcome === "expired" && isInCrossing(trip, nowMs))
  );
}

function finish(trip: ITrip, facts: IEndingFacts, nowMs: number): void {
  const isOnTheWay = trip.stage === "guiding" && !trip.isByHand && facts.outcome !== "completed";
  const whereabouts = isOnTheWay ? trip.guide?.whereabouts() : null;
  const describe = (givesReason: boolean): IPhrase =>
    sentences(
      describeEnding(currentLanguage(), facts, givesReason),
      whereabouts && localize("summary.guidanceStopped"),
      whereabouts,
    );
  stopGuide(trip);
  unsay("trip.", "machine.silent", "machine.outage", "machine.help");
  trip.offer = null;
  trip.wait = "none";
  trip.ending = { key: endingKey(facts), atMs: nowMs };
  trip.summary = {
    outcome: facts.outcome,
    message: () => describe(true),
    offersBankCall: offersBankCall(facts),
  };
  const givesReason = !trip.wasErrorSaid;
  say("trip.summary", () => describe(givesReason), {
    sound: facts.outcome === "completed" ? "success" : "alert",
    pattern: "atmStep",
  });
}

function reopen(trip: ITrip): void {
  trip.ending = null;
  trip.summary = null;
  if (trip.stage === "guiding") trip.stage = "reserved";
}

/** Ends the trip when the reservation is over, and tells the user again if the facts then change. */
export function settle(trip: ITrip, nowMs: number): void {
  const outcome = outcomeOf(trip, nowMs);
  if (outcome === null) trip.holdUntilMs = null;
  if (outcome === null || isHeld(trip, outcome, nowMs)) {
    // The machine has taken the card after all, or the phone's clock had jumped.
    if (trip.ending && (outcome === null || holdsCardOrCash(trip.machine))) reopen(trip);
    return;
  }
  const facts: IEndingFacts = {
    outcome,
    isConfirmed: !isActive(trip.reservation.state),
    isCorrection: outcome === "completed" && trip.ending !== null,
    machine: trip.machine,
  };
  if (endingKey(facts) !== trip.ending?.key) finish(trip, facts, nowMs);
}

export function isLongPast(trip: Pick<ITrip, "expiresAtMs">, nowMs: number): boolean {
  return nowMs > trip.expiresAtMs + FORGOTTEN_AFTER_MS;
}

/** False once nothing more can be learned. A phone that slept through the wait asks one last time. */
export function awaitsNews(trip: ITrip, nowMs: number): boolean {
  if (!trip.ending) return true;
  if (trip.reservation.state === "completed" || isLongPast(trip, nowMs)) return false;
  return trip.poll.isUnderWay || trip.poll.answeredMs < trip.ending.atMs + LATE_NEWS_MS;
}
