import type { Position } from "@domain/geometry";

const CELLS_PER_ROW = 1_000_000;

/** What to add to a cell's number to get itself and each of the eight cells around it. */
export const CELLS_AROUND = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => row * CELLS_PER_ROW + column),
);

export function cellOf({ lat, lon }: Position, cellDegrees: number): number {
  return Math.floor(lat / cellDegrees) * CELLS_PER_ROW + Math.floor(lon / cellDegrees);
}
