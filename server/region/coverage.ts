import type { Position } from "@domain/geometry";

import { cellOf, CELLS_AROUND } from "./gridCells";
import type { IStreetMap } from "./osm/streetMap";

/** About 200 m. */
const CELL_DEGREES = 0.002;
/** A stretch between two nodes that is longer than this many cells is a fault in the map. */
const MAX_STRETCH_CELLS = 100;

export type TCoverage = (position: Position) => boolean;

/** A position is in the region if its cell or a neighbouring one has a street. */
export function createCoverage({ ways, lat, lon }: IStreetMap): TCoverage {
  const cells = new Set<number>();

  const addStretch = (from: number, to: number): void => {
    const [north, east] = [lat[to] - lat[from], lon[to] - lon[from]];
    const steps = Math.ceil(Math.max(Math.abs(north), Math.abs(east)) / CELL_DEGREES) || 1;
    if (steps > MAX_STRETCH_CELLS) return;
    for (let step = 0; step <= steps; step++) {
      const share = step / steps;
      const position = { lat: lat[from] + north * share, lon: lon[from] + east * share };
      cells.add(cellOf(position, CELL_DEGREES));
    }
  };

  for (const { nodes, tags } of ways) {
    if (!tags.highway) continue;
    for (let at = 1; at < nodes.length; at++) addStretch(nodes[at - 1], nodes[at]);
  }
  return (position) => {
    const cell = cellOf(position, CELL_DEGREES);
    return CELLS_AROUND.some((offset) => cells.has(cell + offset));
  };
}
