import { isActive } from "@domain/lifecycle";
import { RefusedError } from "@domain/refusal";
import type { Route, TravelMode } from "@domain/route";
import type { TGuideControl } from "@guidance/guideTypes";
import { isRefusal } from "@services/bank/bankApi";
import { dial } from "@services/dialler";
import { sentences, verbatim } from "@voice/phrase";

import { bank } from "../account/bank";
import { useSession } from "../account/sessionStore";
import { describeFailure } from "../failure";
import { localize } from "../localize";
import { canBeFollowed, fixWithin } from "../position";
import { inviteCard, sayCurrentStep, sayOutage } from "./atMachine";
import { sayTimeLeft } from "./ending";
import {
  chooseRouteAgain,
  freshFix,
  outlastsReservation,
  reachMachine,
  requestRoute,
  setOff,
  whereUserIs,
} from "./guiding";
import { closeOffer, findAlternative, makeOffer, moveTo, sayOffer } from "./offers";
import { adoptReservation, fetchEventsBeforeEnding, pollSoon, whileChanging } from "./polling";
import { publish } from "./publish";
import { describeHelp } from "./rules/machinePhrases";
import { holdsCardOrCash } from "./rules/machineSession";
import { tick } from "./tick";
import { currentTrip, isOngoing, type ITrip } from "./trip";
import { goNextTo } from "./tripStore";
import { currentLanguage, say, sayAside, unsay } from "./tripVoice";

export { reserveCash } from "./reserving";

const FIRST_FIX_WAIT_MS = 2000;

function ongoingTrip(): ITrip {
  const trip = currentTrip();
  if (!trip || trip.ending) throw new RefusedError("reservationEnded", "There is no trip");
  return trip;
}

/** For a press that may come just after the trip has gone. */
function withTrip(act: (trip: ITrip) => void): void {
  const trip = currentTrip();
  if (trip) act(trip);
  tick(Date.now());
}

async function thenTick(work: Promise<void>): Promise<void> {
  try {
    await work;
  } finally {
    tick(Date.now());
  }
}

export async function planRoute(mode: TravelMode): Promise<Route> {
  const trip = ongoingTrip();
  return requestRoute(trip, mode, await whereUserIs(trip));
}

/** By the phone's clock, so that it also runs down without a connection. */
export function secondsLeft(): number {
  return Math.max(0, ((currentTrip()?.expiresAtMs ?? 0) - Date.now()) / 1000);
}

export function isRouteLongerThanTimeLeft(route: Route): boolean {
  const trip = currentTrip();
  return trip !== null && outlastsReservation(trip, route);
}

/** Needs no connection: the server hears of the start with the next poll that gets through. */
export async function startGuidance(route: Route): Promise<void> {
  const trip = ongoingTrip();
  if (canBeFollowed() && !freshFix(trip)) trip.lastFix = await fixWithin(FIRST_FIX_WAIT_MS);
  const isStarted = trip.stage === "guiding" && trip.route === route;
  if (!isOngoing(trip) || trip.stage === "atAtm" || isStarted) return;
  await thenTick(setOff(trip, route).then(() => pollSoon(trip)));
}

export function controlGuidance(control: TGuideControl): void {
  withTrip((trip) => {
    trip.guide?.control(control, Date.now());
    if (control !== "atMachine" || !isOngoing(trip)) return;
    // The guide is let go, and its last words, which ask for the card, are still said.
    trip.wasCardInvited = trip.guide !== null;
    trip.guide = null;
    reachMachine(trip, Date.now());
  });
}

/** For a user who is not at the machine after all, or cannot find it. */
export function leaveMachine(): void {
  withTrip((trip) => {
    if (isOngoing(trip) && !holdsCardOrCash(trip.machine)) chooseRouteAgain(trip);
  });
}

async function cancelOnServer(trip: ITrip): Promise<void> {
  const { id } = trip.reservation;
  try {
    const cancelled = await bank().cancel(id);
    await fetchEventsBeforeEnding(trip, cancelled);
    adoptReservation(trip, cancelled);
  } catch (error) {
    if (isRefusal(error, "cashAlreadyTaken")) {
      // The cash may still be in the tray. The next poll says so, or completes the trip.
      trip.owesCurrentStep = true;
      return say("machine.tooLate", () => describeFailure(error));
    }
    if (isOngoing(trip)) sayAside("trip.stillOpen", () => localize("trip.stillOpen"));
    throw error;
  }
}

/** Nothing changes, and nothing is called cancelled, until the server says so. */
export async function cancelTrip(): Promise<void> {
  const trip = ongoingTrip();
  if (trip.isCancelling || !isActive(trip.reservation.state)) return;
  trip.isCancelling = true;
  publish();
  await thenTick(
    whileChanging(trip, () => cancelOnServer(trip)).finally(() => (trip.isCancelling = false)),
  );
}

/** The reservation is over, and the user will not wait for the machine to say that the card is back. */
export function stopWaiting(): void {
  withTrip((trip) => {
    if (trip.holdUntilMs !== null) trip.holdUntilMs = 0;
  });
}

export async function requestOtherAtm(): Promise<void> {
  const trip = ongoingTrip();
  if (holdsCardOrCash(trip.machine))
    return say("machine.help", () => localize("machine.help.stay"));
  await thenTick(findAlternative(trip).then((found) => makeOffer(trip, "asked", found)));
}

export async function acceptOffer(): Promise<void> {
  const trip = ongoingTrip();
  const alternative = trip.offer?.alternative;
  if (alternative && trip.poll.changesUnderWay === 0) await thenTick(moveTo(trip, alternative));
}

export function declineOffer(): void {
  withTrip((trip) => {
    if (!trip.offer) return;
    closeOffer(trip);
    sayAside("trip.kept", () => localize("trip.offer.declined"));
  });
}

export function keepWaiting(): void {
  withTrip((trip) => {
    trip.quietSinceMs = Date.now();
    if (trip.wait === "silent") trip.wait = "none";
    unsay("machine.silent");
    const answer = trip.wait === "offline" ? "machine.keepTrying" : "machine.keepWaiting";
    sayAside("machine.keepWaiting", () => localize(answer));
  });
}

export function repeatTripMessage(): void {
  withTrip((trip) => {
    const { summary } = trip;
    if (trip.ending) return void (summary && say("trip.summary", summary.message));
    if (trip.offer) return sayOffer(trip);
    if (trip.guide) trip.guide.control("repeat", Date.now());
    if (trip.stage === "reserved") sayTimeLeft(trip);
    if (trip.stage !== "atAtm") return;
    if (trip.wait === "offline") sayOutage(trip);
    else if (trip.machine.latest) sayCurrentStep(trip);
    else if (!trip.guide) inviteCard(trip);
  });
}

/** Back from another screen, the user hears where the trip stands. Route choice says so itself. */
export function returnToTrip(): void {
  const trip = currentTrip();
  if (trip && (trip.offer || trip.stage !== "reserved")) repeatTripMessage();
}

export function sayMachineHelp(): void {
  withTrip((trip) =>
    say("machine.help", () => describeHelp(currentLanguage(), trip.machine, trip.reservation)),
  );
}

/** The only way that the machine's amounts and balances reach the loudspeaker. */
export function readHiddenText(): void {
  withTrip(({ hiddenText }) =>
    say("machine.hidden", () =>
      hiddenText === null
        ? localize("machine.nothingHidden")
        : sentences(localize("machine.showed"), verbatim(hiddenText)),
    ),
  );
}

export async function callBank(): Promise<void> {
  const service = useSession.getState().service ?? (await bank().serviceInfo());
  await dial(service.bankPhone);
}

export function dismissSummary(): void {
  withTrip((trip) => {
    trip.summary = null;
    unsay("trip.summary");
  });
}

export function reserveAgain(): void {
  goNextTo("nearby");
  dismissSummary();
}
