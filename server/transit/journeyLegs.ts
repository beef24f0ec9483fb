import { metresBetween, type Position } from "@domain/geometry";
import type { Leg, TransitCall } from "@domain/route";

import type { IJourney, IRide } from "./journeySearch";
import { ridePath } from "./ridePath";
import { clockTime } from "./serviceDays";
import type { IStop, TAccess } from "./timetable";
import type { TWalkEnd, WalkLink } from "./walkLink";

const toPair = ({ lat, lon }: Position): [number, number] => [lon, lat];
const toPosition = ([lon, lat]: [number, number]): Position => ({ lat, lon });

function legAlong(path: Position[], instruction: Leg["instruction"]): Leg {
  const { lat, lon } = path[path.length - 1];
  const lengthM = path.slice(1).reduce((sum, point, at) => sum + metresBetween(path[at], point), 0);
  return {
    index: 0,
    instruction,
    lat,
    lon,
    distanceM: Math.round(lengthM),
    streetName: "",
    alongName: "",
    path: path.map(toPair),
    turnDeg: 0,
    roadSide: null,
    hazards: [],
  };
}

/** It always ends in `arrive`, even when there is nowhere to walk. */
function walkLegs({ route, to }: WalkLink): Leg[] {
  return route?.legs ?? [legAlong([to, to], "arrive")];
}

function jointAccess(parts: { access?: TAccess }[]): TAccess {
  if (parts.some(({ access }) => access === "no")) return "no";
  return parts.every(({ access }) => access === "yes") ? "yes" : "unknown";
}

function describeCall(
  { pattern, boardCall }: IRide,
  stop: IStop,
  wayIn: TWalkEnd,
  atS: number,
): TransitCall {
  return {
    line: pattern.line,
    headsign: pattern.calls[boardCall].headsign,
    stopName: stop.name,
    at: new Date(atS * 1000).toISOString(),
    clockTime: clockTime(atS, pattern.timeZone),
    vehicle: pattern.vehicle,
    access: jointAccess([pattern, stop, wayIn]),
  };
}

/** The walk to a stop, whose last stretch ends in boarding, and then the ride. */
function rideLegs(ride: IRide, nextWalk: WalkLink, allStops: IStop[]): Leg[] {
  const { pattern, run, boardCall, alightCall } = ride;
  const stops = pattern.calls.map(({ stop }) => allStops[stop]);
  const toStop = walkLegs(ride.walk);
  const lastStretch = toStop[toStop.length - 1];
  const [onward] = walkLegs(nextWalk);
  const boardsAt = toPosition(lastStretch.path[lastStretch.path.length - 1]);
  const path = [
    boardsAt,
    ...ridePath(pattern.shape, stops, boardCall, alightCall),
    toPosition(onward.path[0]),
  ];

  const leavesS = run.startS + run.timing.departuresS[boardCall];
  const arrivesS = run.startS + run.timing.arrivalsS[alightCall];
  const stopsBefore = stops
    .slice(boardCall + 1, alightCall)
    .map(({ name, lat, lon }) => ({ name, lat, lon }));
  return [
    ...toStop.slice(0, -1),
    {
      ...lastStretch,
      ...boardsAt,
      instruction: "board",
      turnDeg: 0,
      transit: describeCall(ride, stops[boardCall], ride.walk.to, leavesS),
    },
    {
      ...legAlong(path, "alight"),
      streetName: onward.alongName,
      transit: { ...describeCall(ride, stops[alightCall], nextWalk.from, arrivesS), stopsBefore },
    },
  ];
}

export function journeyLegs({ rides, lastWalk }: IJourney, stops: IStop[]): Leg[] {
  const legs = [
    ...rides.flatMap((ride, at) => rideLegs(ride, rides[at + 1]?.walk ?? lastWalk, stops)),
    ...walkLegs(lastWalk),
  ];
  return legs.map((leg, index) => ({ ...leg, index }));
}
