import { attempt } from "@config/logger";
import type { Position } from "@domain/geometry";
import type { ReplanHints, Route, TravelMode } from "@domain/route";
import { createGuide } from "@guidance/guide";
import type { IFix, IGuideProgress } from "@guidance/guideTypes";

import { bank } from "../account/bank";
import { NoPositionError } from "../failure";
import { localize } from "../localize";
import { canBeFollowed, locate } from "../position";
import { useSettings } from "../settings";
import { announce } from "../voice/announcer";
import { inBackground } from "./publish";
import { newMachineSession } from "./rules/machineSession";
import { startTracking } from "./tracking";
import { isOngoing, type ITrip } from "./trip";
import { say, sayAside, unsay } from "./tripVoice";

const FRESH_FIX_MS = 10_000;

export function freshFix({ lastFix }: ITrip): IFix | null {
  return lastFix && Date.now() - lastFix.atMs < FRESH_FIX_MS ? lastFix : null;
}

/** Where the user is now, as well as can be told. */
export async function whereUserIs(trip: ITrip): Promise<Position | null> {
  const fix = freshFix(trip);
  if (fix) return fix;
  // Indoors there is no fix, and a searched address is where the user was at the start.
  if (trip.stage === "atAtm") return trip.reservation.atm;
  return locate();
}

export function requestRoute(
  trip: ITrip,
  mode: TravelMode,
  position: Position | null,
  hints: ReplanHints = {},
): Promise<Route> {
  if (!position) return Promise.reject(new NoPositionError());
  return bank().route({
    ...hints,
    reservationId: trip.reservation.id,
    mode,
    position: { lat: position.lat, lon: position.lon },
    stepFree: useSettings.getState().stepFree,
  });
}

export function outlastsReservation(trip: ITrip, route: Route): boolean {
  return Date.now() + route.durationS * 1000 > trip.expiresAtMs;
}

export function warnIfTooLong(trip: ITrip, route: Route): void {
  if (outlastsReservation(trip, route))
    sayAside("trip.tooLong", () => localize("trip.routeTooLong"));
}

async function replan(trip: ITrip, position: Position, hints: ReplanHints): Promise<void> {
  const { guide, route: lastRoute } = trip;
  if (!guide || !lastRoute) return;
  // Once the last ride is behind the user, the rest is a walk.
  const legsLeft = lastRoute.legs.slice(guide.view(Date.now()).legIndex);
  const mode = legsLeft.some(({ transit }) => transit) ? "transit" : "walk";
  const route =
    (await attempt("re-plan", requestRoute(trip, mode, position, hints))) ??
    (mode === "transit"
      ? await attempt("re-plan on foot", requestRoute(trip, "walk", position, hints))
      : null);
  if (trip.guide !== guide) return;
  if (!route) return guide.replanFailed(Date.now());
  trip.route = route;
  if (route.mode !== mode) say("trip.onFoot", () => localize("trip.onFoot"));
  guide.followRoute(route, Date.now());
  if (!outlastsReservation(trip, lastRoute)) warnIfTooLong(trip, route);
}

export function stopGuide(trip: ITrip): void {
  trip.guide = null;
  unsay("guide");
}

export function reachMachine(trip: ITrip, nowMs: number): void {
  if (trip.stage === "atAtm") return;
  trip.stage = "atAtm";
  trip.quietSinceMs = nowMs;
  trip.poll.dueMs = nowMs;
}

/** Back to Route choice, with nothing left of the way so far or of what a machine has said. */
export function chooseRouteAgain(trip: ITrip): void {
  stopGuide(trip);
  unsay("machine.", "trip.stayUnlocked");
  Object.assign(trip, {
    stage: "reserved",
    route: null,
    machine: newMachineSession(trip.machine.lastSeq),
    hiddenText: null,
    wasCardInvited: false,
    wasToldNotToLock: false,
    wait: "none",
  } satisfies Partial<ITrip>);
}

export function followRoute(trip: ITrip, route: Route, progress?: IGuideProgress): void {
  stopGuide(trip);
  trip.route = route;
  trip.guide = createGuide({
    route,
    progress,
    atm: trip.reservation.atm,
    isByHand: trip.isByHand,
    settings: useSettings.getState,
    announce: (announcement) => announce(announcement),
    requestReplan: (position, hints) =>
      // Deferred, because the guide is in the middle of a turn when it asks.
      inBackground(
        trip,
        Promise.resolve().then(() => replan(trip, position, hints)),
      ),
    onArrival: () => reachMachine(trip, Date.now()),
  });
  // Knowing where the user is and faces, it leads them to the route instead of raising an alarm.
  const fix = trip.isByHand ? null : freshFix(trip);
  if (fix) trip.guide.fix(fix, Date.now());
  if (trip.lastHeading) trip.guide.compass(trip.lastHeading.deg, trip.lastHeading.atMs);
  trip.guide.start(Date.now());
}

/** Starts location and the guide. Without exact fixes, the user steps through the route by hand. */
export async function setOff(trip: ITrip, route: Route): Promise<void> {
  const expectsFixes = canBeFollowed();
  // The stage changes first, or a tick during the wait would stop location again.
  stopGuide(trip);
  trip.stage = "guiding";
  trip.route = route;
  trip.isByHand = !expectsFixes || !(await startTracking());
  if (!isOngoing(trip) || trip.stage !== "guiding" || trip.route !== route) return;
  if (expectsFixes && trip.isByHand) say("trip.noFixes", () => localize("trip.noFixes"));
  followRoute(trip, route);
}
