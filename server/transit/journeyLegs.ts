import { metresBetween, type Position } from "@domain/geometry";
import type { Leg, TransitCall } from "@domain/route";

import type { IJourney, IRide } from "./journeySearch";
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
  { pattern, run, boardCall }: IRide,
  call: number,
  stop: IStop,
  wayIn: TWalkEnd,
): TransitCall {
  const atS = run.startS + run.timing[call === boardCall ? "departuresS" : "arrivalsS"][call];
  return {
    line: pattern.line,
    headsign: pattern.calls[boardCall].headsign,
    stopName: stop.name,
    at: new Date(atS * 1000).toISOString(),
    clockTime: clockTime(atS, pattern.timeZone),
    isEstimate: pattern.calls[call].isEstimate,
    vehicle: pattern.vehicle,
    access: jointAccess([pattern, stop, wayIn]),
  };
}

/** The points that a vehicle passes between two of its calls, without the two stops themselves. */
function ridePath({ pattern, boardCall, alightCall }: IRide, stops: Position[]): Position[] {
  const points = pattern.calls.slice(boardCall, alightCall + 1).map((call) => call.shapePoint);
  return points.every((point) => point !== undefined)
    ? pattern.shape.slice(points[0] + 1, points[points.length - 1] + 1).map(toPosition)
    : stops.slice(boardCall + 1, alightCall);
}

/** The walk to a stop, whose last stretch ends in boarding, and then the ride. */
function rideLegs(ride: IRide, nextWalk: WalkLink, allStops: IStop[]): Leg[] {
  const { pattern, boardCall, alightCall } = ride;
  const stops = pattern.calls.map(({ stop }) => allStops[stop]);
  const toStop = walkLegs(ride.walk);
  const lastStretch = toStop[toStop.length - 1];
  const [onward] = walkLegs(nextWalk);
  const boardsAt = toPosition(lastStretch.path[lastStretch.path.length - 1]);
  const path = [boardsAt, ...ridePath(ride, stops), toPosition(onward.path[0])];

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
      transit: describeCall(ride, boardCall, stops[boardCall], ride.walk.to),
    },
    {
      ...legAlong(path, "alight"),
      streetName: onward.alongName,
      transit: { ...describeCall(ride, alightCall, stops[alightCall], nextWalk.from), stopsBefore },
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
