import { bearingDeg, turnBetween } from "@domain/geometry";

import { distance, distanceToLine } from "../plane";
import type { IStretch, ITrail, ITrailPoint } from "./trail";

/** A part of the trail that is straight enough to walk without a word. */
export interface IStride {
  first: number;
  last: number;
  lengthM: number;
  bearingDeg: number;
  /** The turn into it from the stride before. */
  bendDeg: number;
  /** Set when the stride is a crossing: the first of its stretches. */
  crossing?: IStretch;
}

/** A pavement is about twice this wide, so smaller wobbles are not felt. */
const WOBBLE_M = 1.5;
/** Tracks this close together are crossed in one go. */
const SAME_TRACK_BED_M = 6;

/** Douglas and Peucker's simplification: adds the points that matter after `first`, up to `last`. */
function addCorners(points: ITrailPoint[], first: number, last: number, corners: number[]): void {
  let furthest = -1;
  let furthestM = WOBBLE_M;
  for (let i = first + 1; i < last; i++) {
    const awayM = distanceToLine(points[first], points[last], points[i]);
    if (awayM <= furthestM) continue;
    furthest = i;
    furthestM = awayM;
  }
  if (furthest >= 0) {
    addCorners(points, first, furthest, corners);
    addCorners(points, furthest, last, corners);
  } else if (last > first) {
    corners.push(last);
  }
}

function crossingsOf({ stretches }: ITrail): IStretch[] {
  const crossings: IStretch[] = [];
  for (const stretch of stretches) {
    const over = stretch.walkway.crossing?.over;
    if (!over) continue;
    const before = crossings.at(-1);
    const isNextTrack =
      (over === "tram" || over === "railway") &&
      before?.walkway.crossing?.over === over &&
      stretch.fromM - before.toM < SAME_TRACK_BED_M;
    if (isNextTrack)
      crossings[crossings.length - 1] = { ...before, last: stretch.last, toM: stretch.toM };
    else crossings.push(stretch);
  }
  return crossings;
}

function addStride(
  strides: IStride[],
  points: ITrailPoint[],
  last: number,
  crossing?: IStretch,
): void {
  const before = strides.at(-1);
  const first = before?.last ?? 0;
  const bearing =
    first === last && before ? before.bearingDeg : bearingDeg(points[first], points[last]);
  strides.push({
    first,
    last,
    lengthM: distance(points[first], points[last]),
    bearingDeg: bearing,
    bendDeg: before ? turnBetween(before.bearingDeg, bearing) : 0,
    crossing,
  });
}

function addWalk(strides: IStride[], points: ITrailPoint[], last: number): void {
  const corners: number[] = [];
  addCorners(points, strides.at(-1)?.last ?? 0, last, corners);
  for (const corner of corners) addStride(strides, points, corner);
}

export function stridesOf(trail: ITrail): IStride[] {
  const strides: IStride[] = [];
  for (const crossing of crossingsOf(trail)) {
    addWalk(strides, trail.points, crossing.first);
    addStride(strides, trail.points, crossing.last, crossing);
  }
  addWalk(strides, trail.points, trail.points.length - 1);
  return strides;
}
