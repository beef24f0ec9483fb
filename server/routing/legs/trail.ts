import { bearingDeg, turnBetween, type IPoint } from "@domain/geometry";

import { nameOfEdge, partOf, pointAt, walkwayOf, type IGraph, type ISpot } from "../graph";
import { distance, pointBetween } from "../plane";
import { oppositeSide, type IWalkwayFacts, type TSide } from "../walkway";

export interface ITrailPoint extends IPoint {
  /** From the start of the walk. */
  atM: number;
}

/** The part of a walk that is on one arc. */
export interface IStretch {
  arc: number;
  walkway: IWalkwayFacts;
  name: string;
  /** Indices into the trail's points. */
  first: number;
  last: number;
  fromM: number;
  toM: number;
}

/** A walk as one line, before it is cut into legs. */
export interface ITrail {
  points: ITrailPoint[];
  stretches: IStretch[];
  seconds: number;
}

/** A direction is judged over this distance. */
export const LOOK_M = 12;
const SAME_POINT_M = 0.05;

/** Where the traffic is, in the direction walked. */
export function sideOf({ walkway: { roadSide }, arc }: IStretch): TSide | null {
  return roadSide && arc & 1 ? oppositeSide(roadSide) : roadSide;
}

export function stretchesBetween(stretches: IStretch[], fromM: number, toM: number): IStretch[] {
  return stretches.filter((stretch) => stretch.toM > fromM && stretch.fromM < toM);
}

function extend(points: ITrailPoint[], { x, y }: IPoint): void {
  const last = points[points.length - 1];
  const point = { x, y, atM: 0 };
  const stepM = distance(last, point);
  point.atM = last.atM + stepM;
  if (stepM > SAME_POINT_M) points.push(point);
}

export function traceTrail(graph: IGraph, arcs: number[], start: ISpot, end: ISpot): ITrail {
  const points: ITrailPoint[] = [{ x: start.x, y: start.y, atM: 0 }];
  const stretches: IStretch[] = [];
  let seconds = 0;
  arcs.forEach((arc, i) => {
    const edge = arc >> 1;
    const [isFirst, isLast] = [i === 0, i === arcs.length - 1];
    const [low, high] = [graph.firstPoint[edge], graph.firstPoint[edge + 1] - 1];
    const first = points.length - 1;
    if (arc & 1) {
      const stop = isLast ? end.point + 1 : low;
      for (let p = isFirst ? start.point : high - 1; p >= stop; p--)
        extend(points, pointAt(graph, p));
    } else {
      const stop = isLast ? end.point : high;
      for (let p = (isFirst ? start.point : low) + 1; p <= stop; p++)
        extend(points, pointAt(graph, p));
    }
    if (isLast) extend(points, end);
    const last = points.length - 1;
    const [fromM, toM] = [points[first].atM, points[last].atM];
    const whole = graph.edgeSeconds[edge];
    seconds += isFirst || isLast ? partOf(graph, edge, whole, toM - fromM) : whole;
    const [walkway, name] = [walkwayOf(graph, edge), nameOfEdge(graph, edge)];
    stretches.push({ arc, walkway, name, first, last, fromM, toM });
  });
  return { points, stretches, seconds };
}

/** The place some metres after a point of the trail, or before it if negative; it stops at the ends. */
export function placeBeyond(points: ITrailPoint[], index: number, metres: number): IPoint {
  const step = metres < 0 ? -1 : 1;
  const wantedM = points[index].atM + metres;
  for (let i = index; i + step >= 0 && i + step < points.length; i += step) {
    const [near, far] = [points[i], points[i + step]];
    const share = (wantedM - near.atM) / (far.atM - near.atM);
    if (share <= 1) return pointBetween(near, far, share);
  }
  return points[step < 0 ? 0 : points.length - 1];
}

/** The change of direction at a point, seen a little way back and ahead; positive is to the right. */
export function bendAt(points: ITrailPoint[], index: number): number {
  const here = points[index];
  return turnBetween(
    bearingDeg(placeBeyond(points, index, -LOOK_M), here),
    bearingDeg(here, placeBeyond(points, index, LOOK_M)),
  );
}
