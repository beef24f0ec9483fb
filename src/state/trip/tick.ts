import type { IFix } from "@guidance/guideTypes";
import { enforceDeadlines } from "@services/deadline";

import { tickAnnouncer } from "../voice/announcer";
import { watchMachine } from "./atMachine";
import { awaitsNews, settle, warnOfExpiry } from "./ending";
import { watchAtm } from "./offers";
import { continueSearch, isSeeking } from "./openReservation";
import { isPollDue, pollServer } from "./polling";
import { inBackground, publish } from "./publish";
import { currentTrip, setCurrentTrip, type ITrip } from "./trip";

const TICK_MS = 500;

let metronome: ReturnType<typeof setInterval> | undefined;

function decide(trip: ITrip, nowMs: number): void {
  if (trip !== currentTrip()) return;
  settle(trip, nowMs);
  if (trip.ending) return;
  watchAtm(trip, nowMs);
  watchMachine(trip, nowMs);
  warnOfExpiry(trip, nowMs);
}

function advance(trip: ITrip, nowMs: number): void {
  trip.guide?.tick(nowMs);
  decide(trip, nowMs);
  if (!awaitsNews(trip, nowMs)) {
    if (!trip.summary) setCurrentTrip(null);
  } else if (isPollDue(trip, nowMs)) {
    inBackground(
      trip,
      pollServer(trip, nowMs).then(() => decide(trip, Date.now())),
    );
  }
}

/** Timers run only while the app is awake, so they are one of three sources of ticks. */
function keepTime(isNeeded: boolean): void {
  if (isNeeded) {
    metronome ??= setInterval(() => tick(Date.now()), TICK_MS);
  } else {
    clearInterval(metronome);
    metronome = undefined;
  }
}

/**
 * Drives everything that depends on time by comparing timestamps. Location fixes, an interval and
 * the return to the app all call it, so a trip runs on a locked phone whose timers are frozen.
 */
export function tick(nowMs: number): void {
  enforceDeadlines(nowMs);
  tickAnnouncer(nowMs);
  const trip = currentTrip();
  if (trip) advance(trip, nowMs);
  void continueSearch(nowMs);
  publish();
  const remaining = currentTrip();
  keepTime(isSeeking() || (remaining !== null && awaitsNews(remaining, nowMs)));
}

/** Fixes may come in a batch, and out of order. */
export function receivePositions(fixes: IFix[], nowMs: number): void {
  const trip = currentTrip();
  if (!trip || trip.ending || trip.isByHand) return;
  for (const fix of [...fixes].sort((a, b) => a.atMs - b.atMs)) {
    trip.lastFix = fix;
    trip.guide?.fix(fix, nowMs);
  }
}

/** Resolves once the trip's requests, and any that they lead to, have settled. */
export async function whenRequestsSettle(): Promise<void> {
  const work = currentTrip()?.work;
  while (work?.size) await Promise.all(work);
}
