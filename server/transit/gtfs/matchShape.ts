import { planeAround, type IPoint } from "@domain/geometry";
import { distanceToLine } from "@server/routing/plane";

import type { IPattern, IStop } from "../timetable";

/** A shape that misses a stop by more than this belongs to some other variant of the line. */
const MAX_STOP_TO_SHAPE_M = 100;

/** Whether a point comes no earlier than another, travelling from `a` to `b`. */
function isAheadOf(point: IPoint, other: IPoint, a: IPoint, b: IPoint): boolean {
  return (point.x - other.x) * (b.x - a.x) + (point.y - other.y) * (b.y - a.y) >= 0;
}

/**
 * The segment of the line that each stop is on. Lines loop and double back, so the nearest will
 * not do: it takes the assignment in travelling order with the least distance in total.
 */
function matchInOrder(stops: IPoint[], line: IPoint[]): number[] {
  const segmentCount = line.length - 1;
  let totals = new Float64Array(segmentCount);
  const cameFrom = stops.map((stop, call) => {
    const before = totals;
    const origins = new Uint32Array(segmentCount);
    totals = new Float64Array(segmentCount);
    let best = 0;
    for (let segment = 0; segment < segmentCount; segment++) {
      const a = line[segment];
      const b = line[segment + 1];
      const isAhead = isAheadOf(stop, stops[call - 1] ?? stop, a, b);
      origins[segment] = isAhead && before[segment] < before[best] ? segment : best;
      totals[segment] = before[origins[segment]] + distanceToLine(a, b, stop);
      if (segment === 0 && !isAhead) totals[segment] = Infinity;
      if (before[segment] < before[best]) best = segment;
    }
    return origins;
  });

  const segments = [totals.reduce((best, total, at) => (total < totals[best] ? at : best), 0)];
  for (let call = stops.length - 1; call > 0; call--) segments.unshift(cameFrom[call][segments[0]]);
  return segments;
}

/** Sets `shapePoint` on each call that the pattern's shape passes. */
export function matchCallsToShape({ calls, shape }: IPattern, stops: IStop[]): void {
  if (shape.length < 2) return;
  const { toPoint } = planeAround(stops[calls[0].stop]);
  const points = calls.map(({ stop }) => toPoint(stops[stop]));
  const line = shape.map(([lon, lat]) => toPoint({ lat, lon }));
  matchInOrder(points, line).forEach((segment, call) => {
    const awayM = distanceToLine(line[segment], line[segment + 1], points[call]);
    if (awayM <= MAX_STOP_TO_SHAPE_M) calls[call].shapePoint = segment;
  });
}
