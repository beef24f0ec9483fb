import type { AtmSessionEvent } from "@domain/atmEvent";
import { isActive } from "@domain/lifecycle";
import { sentences, type IPhrase } from "@voice/phrase";

import { isSignedIn } from "../account/sessionStore";
import { localize } from "../localize";
import { reachMachine, stopGuide } from "./guiding";
import { describeCurrent, describeIdle, describeReport } from "./rules/machinePhrases";
import { afterEvent, eventsInOrder, toReport } from "./rules/machineSession";
import { hasTurnsLeft, isInCrossing, type ITrip } from "./trip";
import { currentLanguage, say, sayAside, unsay } from "./tripVoice";

const SILENCE_MS = 30_000;
const REMINDER_MS = 10_000;
/** A missing event is refetched for this long. After that, the ones behind it matter more. */
const GAP_PATIENCE_MS = 6000;
/** One failed poll is not yet a lost connection. */
const OUTAGE_PATIENCE_MS = 4000;
/** With no answer for this long, the app does not know what the machine is doing. */
const UP_TO_DATE_MS = 5000;
/** Events that piled up for this long are history, and only the current step is said. */
const BACKLOG_MS = 12_000;
/** How long after the machine's last word the summary waits for the card or the cash. */
export const HOLD_MS = 60_000;

export function sayCurrentStep(trip: ITrip, speak = say): void {
  const { machine } = trip;
  if (machine.latest?.kind === "error") trip.wasErrorSaid = true;
  trip.reminderDueMs = Date.now() + REMINDER_MS;
  speak(
    "machine.current",
    () =>
      trip.machine === machine
        ? describeCurrent(currentLanguage(), machine, trip.reservation)
        : null,
    { pattern: "atmStep" },
  );
}

function sayEvent(trip: ITrip, event: AtmSessionEvent): void {
  if (event.kind === "error") trip.wasErrorSaid = true;
  say(
    `machine.event.${event.seq}`,
    () => describeReport(currentLanguage(), toReport(event), trip.reservation),
    {
      pattern: "atmStep",
    },
  );
}

function noteEvents(trip: ITrip, events: AtmSessionEvent[], nowMs: number): void {
  const wasApproaching = trip.stage === "atAtm";
  trip.machine = events.reduce(afterEvent, trip.machine);
  trip.hiddenText = events.filter(({ showsMoney }) => showsMoney).pop()?.text ?? trip.hiddenText;
  trip.quietSinceMs = nowMs;
  trip.reminderDueMs = nowMs + REMINDER_MS;
  if (trip.holdUntilMs !== null) trip.holdUntilMs = nowMs + HOLD_MS;
  if (trip.wait === "silent") trip.wait = "none";
  reachMachine(trip, nowMs);
  unsay("machine.current", "machine.silent", "machine.help", "machine.invitation");
  // A machine may ask for the card while the last crossing is still to be called.
  const isOnlyInviting = events.every(({ kind, step }) => kind === "step" && step === "insertCard");
  if (!wasApproaching || !isOnlyInviting) stopGuide(trip);
}

/** Takes one answer to a poll. True when it held anything new. */
export function receiveEvents(trip: ITrip, events: AtmSessionEvent[], nowMs: number): boolean {
  const { poll } = trip;
  const skipsGaps = poll.gapSinceMs !== null && nowMs - poll.gapSinceMs >= GAP_PATIENCE_MS;
  const { ready, hasGap } = eventsInOrder(events, trip.machine.lastSeq, skipsGaps);
  poll.gapSinceMs = hasGap ? (poll.gapSinceMs ?? nowMs) : null;
  if (ready.length > 0) noteEvents(trip, ready, nowMs);

  const wasOffline = trip.wait === "offline";
  if (wasOffline) regainConnection(trip, nowMs);
  const isBacklog = ready.length > 0 && nowMs - poll.answeredMs > BACKLOG_MS;
  if (trip.owesCurrentStep || wasOffline || isBacklog) sayCurrentStep(trip);
  else ready.forEach((event) => sayEvent(trip, event));
  trip.owesCurrentStep = false;
  return ready.length > 0;
}

function regainConnection(trip: ITrip, nowMs: number): void {
  trip.wait = "none";
  trip.quietSinceMs = nowMs;
  unsay("machine.outage");
  say("machine.reconnected", () => localize("machine.reconnected"));
}

export function sayOutage(trip: ITrip): void {
  trip.quietSinceMs = Date.now();
  const describe = (): IPhrase =>
    sentences(
      localize(isSignedIn() ? "machine.noConnection" : "machine.signedOut"),
      localize("machine.dontLeaveCard"),
    );
  sayAside("machine.outage", describe, { sound: "alert" });
}

function saySilence(trip: ITrip, nowMs: number): void {
  trip.wait = "silent";
  trip.quietSinceMs = nowMs;
  const mayCancel = isActive(trip.reservation.state) && !trip.machine.wasCashOffered;
  sayAside("machine.silent", () =>
    sentences(localize("machine.waiting"), mayCancel && localize("machine.waitOrCancel")),
  );
}

/** A machine says nothing until it has a card. Where there is a guide, the guide asks for it. */
export function inviteCard(trip: ITrip): void {
  trip.wasCardInvited = trip.reservation.atm.status === "available";
  say("machine.invitation", () =>
    trip.machine.latest ? null : describeIdle(currentLanguage(), trip.reservation),
  );
}

function greet(trip: ITrip, nowMs: number): void {
  if (trip.offer || trip.reservation.atm.status !== "available" || hasTurnsLeft(trip, nowMs))
    return;
  if (!trip.guide && !trip.wasCardInvited) inviteCard(trip);
  if (trip.wasToldNotToLock) return;
  trip.wasToldNotToLock = true;
  sayAside("trip.stayUnlocked", () => localize("trip.stayUnlocked"));
}

/** Tells a quiet machine from a lost connection, and repeats what must not be left behind. */
export function watchMachine(trip: ITrip, nowMs: number): void {
  if (trip.stage !== "atAtm" || trip.poll.changesUnderWay > 0 || isInCrossing(trip, nowMs)) return;
  const { failingSinceMs, answeredMs } = trip.poll;
  const isQuiet = nowMs - trip.quietSinceMs >= SILENCE_MS;
  greet(trip, nowMs);
  if (failingSinceMs !== null) {
    const isDue = trip.wait === "offline" ? isQuiet : nowMs - failingSinceMs >= OUTAGE_PATIENCE_MS;
    if (!isDue) return;
    trip.wait = "offline";
    return sayOutage(trip);
  }
  if (nowMs - answeredMs > UP_TO_DATE_MS) return;
  if (isQuiet && !trip.offer) saySilence(trip, nowMs);
  const { step } = trip.machine;
  const isOwed = step === "takeCard" || step === "takeCash";
  // A reminder waits its turn. If it cut in, anything longer than the interval would never end.
  if (isOwed && nowMs >= trip.reminderDueMs) sayCurrentStep(trip, sayAside);
}
