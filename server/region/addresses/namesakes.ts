import type { Position } from "@domain/geometry";

/** About 400 m. Parts with one name that leave a whole cell between them are different places. */
const CELL_DEGREES = 0.004;

/** Splits things that share a name into the separate places that they form. */
export function separateNamesakes<T extends Position>(parts: T[]): T[][] {
  const cells = new Map<string, { row: number; column: number; parts: T[] }>();
  for (const part of parts) {
    const row = Math.floor(part.lat / CELL_DEGREES);
    const column = Math.floor(part.lon / CELL_DEGREES);
    const cell = cells.get(`${row}/${column}`) ?? { row, column, parts: [] };
    cell.parts.push(part);
    cells.set(`${row}/${column}`, cell);
  }

  const places: T[][] = [];
  for (const [key, first] of cells) {
    cells.delete(key);
    const joined = [first];
    for (const { row, column } of joined) {
      for (const north of [-1, 0, 1]) {
        for (const east of [-1, 0, 1]) {
          const nextKey = `${row + north}/${column + east}`;
          const next = cells.get(nextKey);
          if (next) joined.push(next);
          cells.delete(nextKey);
        }
      }
    }
    places.push(joined.flatMap((cell) => cell.parts));
  }
  return places;
}
