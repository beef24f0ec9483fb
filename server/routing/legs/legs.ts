import { bearingDeg, turnBetween, type IPlane, type IPoint, type Position } from "@domain/geometry";
import type { Crossing, Leg } from "@domain/route";

import type { IGraph } from "../graph";
import { distance } from "../plane";

import { withoutBends } from "./bends";
import { callsAlong, type ICall } from "./calls";
import { withForks } from "./forks";
import { hazardRuns, hazardsBetween } from "./hazards";
import { withStreetChanges } from "./streetChanges";
import { stridesOf } from "./strides";
import { placeBeyond, sideOf, type IStretch, type ITrail } from "./trail";

/** About a centimetre. */
const DEGREE_FRACTIONS = 1e7;
const WIDEST_ISLAND_M = 12;
/** A street is named after a turn by what is walked in this distance beyond it. */
const NAMING_REACH_M = 40;
/** A name or a side is told when it holds for this share of the way. */
const LEAST_SHARE = 0.3;
/** A leg that ends this soon after a crossing is still in the street that was crossed. */
const AT_THE_KERB_M = 5;
const LAST_DIRECTION_M = 6;
const AT_THE_DESTINATION_M = 1;

function nameOf({ name }: IStretch): string {
  return name;
}

/** The value that holds for most of the way between two distances, crossings aside. */
function prevailing<T>(
  stretches: IStretch[],
  fromM: number,
  toM: number,
  valueOf: (stretch: IStretch) => T,
): T | undefined {
  const metresOf = new Map<T, number>();
  let best: T | undefined;
  let bestM = 0;
  let totalM = 0;
  for (const stretch of stretches) {
    const overlapM = Math.min(toM, stretch.toM) - Math.max(fromM, stretch.fromM);
    if (overlapM <= 0 || stretch.walkway.crossing) continue;
    totalM += overlapM;
    const value = valueOf(stretch);
    const metres = (metresOf.get(value) ?? 0) + overlapM;
    metresOf.set(value, metres);
    if (!value || metres <= bestM) continue;
    best = value;
    bestM = metres;
  }
  return bestM >= LEAST_SHARE * totalM ? best : undefined;
}

/** Two carriageways of one road, or a road and its slip road, with little ground between them. */
function leadsToIsland(crossing: IStretch, next: ICall | undefined): boolean {
  if (!next?.crossing || next.crossing.fromM - crossing.toM > WIDEST_ISLAND_M) return false;
  const [name, nextName] = [nameOf(crossing), nameOf(next.crossing)];
  return Math.abs(next.turnDeg) < 60 && (name === nextName || !name || !nextName);
}

function describeCrossing(
  { crossing: stretch, asideM }: ICall,
  next?: ICall,
): Crossing | undefined {
  if (!stretch?.walkway.crossing) return undefined;
  const { control, kerb, tactile, over, hasTram } = stretch.walkway.crossing;
  const lengthM = Math.round(10 * (stretch.toM - stretch.fromM)) / 10;
  const crossing: Crossing = { control, kerb, tactile, over, lengthM };
  if (hasTram) crossing.hasTram = true;
  if (leadsToIsland(stretch, next)) crossing.toIsland = true;
  if (asideM) crossing.asideM = Math.round(asideM);
  return crossing;
}

function arrivalCall({ points }: ITrail, destination: IPoint): ICall {
  const point = points.length - 1;
  const end = points[point];
  if (point === 0 || distance(end, destination) < AT_THE_DESTINATION_M)
    return { point, turnDeg: 0 };
  const heading = bearingDeg(placeBeyond(points, point, -LAST_DIRECTION_M), end);
  return { point, turnDeg: turnBetween(heading, bearingDeg(end, destination)) };
}

function turnOf({ turnDeg }: ICall): Leg["instruction"] {
  if (turnDeg === 0) return "straight";
  return turnDeg < 0 ? "left" : "right";
}

function coordinatesOf(plane: IPlane, point: IPoint): [number, number] {
  const { lat, lon } = plane.toPosition(point);
  return [
    Math.round(lon * DEGREE_FRACTIONS) / DEGREE_FRACTIONS,
    Math.round(lat * DEGREE_FRACTIONS) / DEGREE_FRACTIONS,
  ];
}

/** Cuts a trail into legs at its crossings and turns. */
export function legsOf(graph: IGraph, plane: IPlane, trail: ITrail, destination: Position): Leg[] {
  const { points, stretches } = trail;
  const turns = withForks(graph, trail, withoutBends(trail, callsAlong(points, stridesOf(trail))));
  const calls = withStreetChanges(trail, [
    ...turns,
    arrivalCall(trail, plane.toPoint(destination)),
  ]);
  const runs = hazardRuns(stretches);
  const coordinates = points.map((point) => coordinatesOf(plane, point));

  return calls.map((call, index): Leg => {
    const next = calls.at(index + 1);
    const first = index === 0 ? 0 : calls[index - 1].point;
    const [fromM, toM] = [points[first].atM, points[call.point].atM];
    const crossed = calls[index - 1]?.crossing;
    const isAtFarKerb = crossed && toM - crossed.toM < AT_THE_KERB_M;
    const alongName =
      prevailing(stretches, fromM, toM, nameOf) ?? (isAtFarKerb ? crossed.name : "");
    const leg: Leg = {
      index,
      instruction: turnOf(call),
      lat: coordinates[call.point][1],
      lon: coordinates[call.point][0],
      // Rounding the ends, not the length, makes the legs add up to the whole.
      distanceM: Math.round(toM) - Math.round(fromM),
      streetName: alongName,
      alongName,
      path:
        first === call.point
          ? [coordinates[first], coordinates[first]]
          : coordinates.slice(first, call.point + 1),
      turnDeg: Math.round(call.turnDeg) || 0,
      roadSide: prevailing(stretches, fromM, toM, sideOf) ?? null,
      hazards: hazardsBetween(runs, fromM, next ? toM : Infinity),
    };
    if (!next) return { ...leg, instruction: "arrive", lat: destination.lat, lon: destination.lon };
    if (call.crossing) {
      leg.instruction = "cross";
      leg.streetName = nameOf(call.crossing);
      leg.crossing = describeCrossing(call, next);
    } else {
      const nextM = points[next.point].atM;
      leg.streetName =
        prevailing(stretches, toM, Math.min(nextM, toM + NAMING_REACH_M), nameOf) ??
        prevailing(stretches, toM, nextM, nameOf) ??
        "";
    }
    return leg;
  });
}
