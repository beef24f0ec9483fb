import { planeAround, type IPoint, type Position } from "@domain/geometry";

import type { IPattern } from "./timetable";

/** A shape that misses a stop by more than this belongs to some other variant of the line. */
const MAX_STOP_TO_SHAPE_M = 100;

function distanceToSegment(point: IPoint, a: IPoint, b: IPoint): number {
  const [dx, dy] = [b.x - a.x, b.y - a.y];
  const along = ((point.x - a.x) * dx + (point.y - a.y) * dy) / (dx * dx + dy * dy || 1);
  const share = Math.min(1, Math.max(0, along));
  return Math.sqrt((a.x + dx * share - point.x) ** 2 + (a.y + dy * share - point.y) ** 2);
}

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
      const [a, b] = [line[segment], line[segment + 1]];
      const isAhead = isAheadOf(stop, stops[call - 1] ?? stop, a, b);
      origins[segment] = isAhead && before[segment] < before[best] ? segment : best;
      totals[segment] = before[origins[segment]] + distanceToSegment(stop, a, b);
      if (segment === 0 && !isAhead) totals[segment] = Infinity;
      if (before[segment] < before[best]) best = segment;
    }
    return origins;
  });

  const segments = [totals.reduce((best, total, at) => (total < totals[best] ? at : best), 0)];
  for (let call = stops.length - 1; call > 0; call--) segments.unshift(cameFrom[call][segments[0]]);
  return segments;
}

/** The points that a vehicle passes between two of its calls, without the two stops themselves. */
export function ridePath(
  shape: IPattern["shape"],
  stops: Position[],
  boardCall: number,
  alightCall: number,
): Position[] {
  const stopToStop = stops.slice(boardCall + 1, alightCall);
  if (shape.length < 2) return stopToStop;

  const { toPoint } = planeAround(stops[boardCall]);
  const positions = shape.map(([lon, lat]) => ({ lat, lon }));
  const [points, line] = [stops.map(toPoint), positions.map(toPoint)];
  const segments = matchInOrder(points, line);
  const fits = segments.every(
    (segment, call) =>
      call < boardCall ||
      call > alightCall ||
      distanceToSegment(points[call], line[segment], line[segment + 1]) <= MAX_STOP_TO_SHAPE_M,
  );
  return fits ? positions.slice(segments[boardCall] + 1, segments[alightCall] + 1) : stopToStop;
}
