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

/**
 * The segment of the line that each stop is on. Lines loop and double back, so the nearest will
 * not do: it takes the assignment in travelling order with the least distance in total.
 */
function matchInOrder(stops: IPoint[], line: IPoint[]): number[] {
  const segmentCount = line.length - 1;
  const totals: Float32Array[] = [];
  for (const stop of stops) {
    const before = totals.at(-1);
    const row = new Float32Array(segmentCount);
    let bestBefore = before ? Infinity : 0;
    for (let segment = 0; segment < segmentCount; segment++) {
      if (before) bestBefore = Math.min(bestBefore, before[segment]);
      row[segment] = bestBefore + distanceToSegment(stop, line[segment], line[segment + 1]);
    }
    totals.push(row);
  }

  const segments: number[] = [];
  let last = segmentCount - 1;
  for (const row of totals.reverse()) {
    for (let segment = last - 1; segment >= 0; segment--)
      if (row[segment] < row[last]) last = segment;
    segments.push(last);
  }
  return segments.reverse();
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
