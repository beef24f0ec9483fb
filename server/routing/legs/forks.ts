import { bearingDeg, turnBetween, type IPoint } from "@domain/geometry";

import { pointAt, walkwayOf, type IGraph } from "../graph";
import { distance } from "../plane";
import type { TWalkwayKind } from "../walkway";
import type { ICall } from "./calls";
import { bendAt, LOOK_M, placeBeyond, type IStretch, type ITrail } from "./trail";

const SMALLEST_FORK_DEG = 18;
/** A branch this much more to the side than the route is not taken by mistake. */
const CLEARLY_ASIDE_DEG = 15;
const WIDEST_FORK_DEG = 70;
const CLEAR_OF_OTHER_CALLS_M = 15;
const INVITING = new Set<TWalkwayKind>([
  "pavement",
  "assumedPavement",
  "livingStreet",
  "trail",
  "stairs",
]);

/** A point some way along an arc; undefined if the arc is too short to show a direction. */
function lookAlong(graph: IGraph, arc: number, from: IPoint): IPoint | undefined {
  const [low, high] = [graph.firstPoint[arc >> 1], graph.firstPoint[(arc >> 1) + 1] - 1];
  for (let i = 1; i <= high - low; i++) {
    const point = pointAt(graph, arc & 1 ? high - i : low + i);
    if (distance(from, point) >= LOOK_M) return point;
  }
  return undefined;
}

function forkAt(
  graph: IGraph,
  { points }: ITrail,
  before: IStretch,
  after: IStretch,
): ICall | undefined {
  const vertex = graph.arcEnd[before.arc];
  const [firstSlot, endSlot] = [graph.firstArcOut[vertex], graph.firstArcOut[vertex + 1]];
  if (endSlot - firstSlot < 3) return undefined;
  const here = points[after.first];
  const heading = bearingDeg(placeBeyond(points, after.first, -LOOK_M), here);
  const turnDeg = bendAt(points, after.first);
  if (Math.abs(turnDeg) < SMALLEST_FORK_DEG || Math.abs(turnDeg) > WIDEST_FORK_DEG)
    return undefined;
  for (let slot = firstSlot; slot < endSlot; slot++) {
    const arc = graph.arcsOut[slot];
    if (arc === after.arc || !INVITING.has(walkwayOf(graph, arc >> 1).kind)) continue;
    const ahead = lookAlong(graph, arc, here);
    const rivalDeg = ahead ? turnBetween(heading, bearingDeg(here, ahead)) : 180;
    const isOnOtherSide = (turnDeg - rivalDeg) * Math.sign(turnDeg) >= SMALLEST_FORK_DEG;
    if (isOnOtherSide && Math.abs(rivalDeg) < Math.abs(turnDeg) + CLEARLY_ASIDE_DEG) {
      return { point: after.first, turnDeg };
    }
  }
  return undefined;
}

/** Adds the slight turns that matter because another way carries on at least as straight. */
export function withForks(graph: IGraph, trail: ITrail, calls: ICall[]): ICall[] {
  const { points, stretches } = trail;
  const all: ICall[] = [];
  let next = 0;
  let quietFromM = LOOK_M;
  const pass = (call: ICall): void => {
    all.push(call);
    quietFromM = (call.crossing?.toM ?? points[call.point].atM) + CLEAR_OF_OTHER_CALLS_M;
  };
  for (let i = 1; i < stretches.length; i++) {
    const { first, fromM } = stretches[i];
    while (next < calls.length && calls[next].point <= first) pass(calls[next++]);
    const nextCallM = points[calls[next]?.point ?? points.length - 1].atM;
    if (fromM < quietFromM || nextCallM - fromM < CLEAR_OF_OTHER_CALLS_M) continue;
    const fork = forkAt(graph, trail, stretches[i - 1], stretches[i]);
    if (fork) pass(fork);
  }
  return [...all, ...calls.slice(next)];
}
