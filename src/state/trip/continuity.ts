import { useSession } from "../account/sessionStore";
import { localize } from "../localize";
import { choosePlace, usePosition } from "../position";
import { isLongPast } from "./ending";
import { followRoute, stopGuide } from "./guiding";
import { sayOffer } from "./offers";
import { seekOpenReservation, stopSeeking } from "./openReservation";
import { pollSoon } from "./polling";
import { tick } from "./tick";
import { isTracking, startTracking, stopTracking } from "./tracking";
import { currentTrip, newTrip, setCurrentTrip, type ITrip } from "./trip";
import { readTrip, type TTripRecord } from "./tripRecord";
import { say, unsay } from "./tripVoice";

function resumeGuide(trip: ITrip, progress: TTripRecord["progress"]): void {
  // Directions to a reservation that has run out would be withdrawn by the first poll.
  if (trip.route && Date.now() < trip.expiresAtMs) {
    trip.isByHand ||= usePosition.getState().permission !== "granted";
    if (!trip.isByHand) void startTracking();
    if (!progress && trip.stage === "atAtm") return;
    say("trip.resumed", () => localize("trip.resumed"));
    followRoute(trip, trip.route, progress);
  } else if (trip.stage === "guiding") {
    trip.stage = "reserved";
  }
}

/** Picks up the trip that was under way when the app was killed. Needs no connection. */
export async function restoreTrip(): Promise<void> {
  const record = await readTrip();
  const isTheirs = record?.reservation.userId === useSession.getState().ownerId;
  if (record && isTheirs && !isLongPast(record, Date.now())) {
    const { progress, chosenPlace, ...facts } = record;
    const trip: ITrip = { ...newTrip(record.reservation, Date.now()), ...facts };
    setCurrentTrip(trip);
    if (trip.ending) {
      trip.holdUntilMs = 0;
    } else {
      choosePlace(chosenPlace);
      trip.owesCurrentStep = true;
      trip.wasToldNotToLock = trip.stage === "atAtm";
      if (trip.stage !== "reserved") resumeGuide(trip, progress);
    }
  }
  // The system keeps a location task running after the app that started it has died.
  if (!isTracking()) void stopTracking();
  tick(Date.now());
}

/** Asks the server now: after a sign-in, a reconnection or a return to the app. */
export function catchUp(): void {
  const trip = currentTrip();
  if (trip) pollSoon(trip);
  seekOpenReservation();
  tick(Date.now());
}

/** Unlocking repeats the current instruction. At the machine, that waits for fresh news. */
export function welcomeBack(): void {
  const trip = currentTrip();
  if (trip && !trip.ending) {
    // Android may have ended the service meanwhile, and only a visible app can start it again.
    if (isTracking()) void startTracking();
    trip.owesCurrentStep = true;
    trip.guide?.control("repeat", Date.now());
    if (trip.offer) sayOffer(trip);
  }
  catchUp();
}

/** On sign-out. The reservation stays with the bank, and is found again at the next sign-in. */
export function forgetTrip(): void {
  const trip = currentTrip();
  const wasGuiding = Boolean(trip?.guide);
  if (trip) stopGuide(trip);
  setCurrentTrip(null);
  stopSeeking();
  unsay("trip.", "machine.");
  if (wasGuiding) say("trip.stopped", () => localize("summary.guidanceStopped"));
  tick(Date.now());
}
