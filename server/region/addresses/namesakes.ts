import type { Position } from "@domain/geometry";

import { cellOf, CELLS_AROUND } from "../gridCells";
import { groupBy } from "../groupBy";

/** About 400 m. Parts with one name that leave a whole cell between them are different places. */
const CELL_DEGREES = 0.004;

/** Splits things that share a name into the separate places that they form. */
export function separateNamesakes<T extends Position>(parts: T[]): T[][] {
  const partsByCell = groupBy(parts, (part) => cellOf(part, CELL_DEGREES));
  const unvisited = new Set(partsByCell.keys());
  const places: T[][] = [];
  for (const first of unvisited) {
    unvisited.delete(first);
    const joined = [first];
    for (const cell of joined) {
      for (const offset of CELLS_AROUND) {
        if (unvisited.delete(cell + offset)) joined.push(cell + offset);
      }
    }
    places.push(joined.flatMap((cell) => partsByCell.get(cell) ?? []));
  }
  return places;
}
