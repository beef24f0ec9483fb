import type { IPoint } from "@domain/geometry";

import { distance, pointBetween } from "../plane";

const CELL_M = 40;
/** Keeps cell numbers small integers. Cells this far apart share a list, which does no harm. */
const CELLS_ACROSS = 2 ** 15;

function cellOf(metres: number): number {
  return Math.floor(metres / CELL_M);
}

function keyOf(column: number, row: number): number {
  return (column & (CELLS_ACROSS - 1)) * CELLS_ACROSS + (row & (CELLS_ACROSS - 1));
}

/** Short straight lines by place. The import asks about a million times, and a tree is slower. */
export class LineGrid<T extends { a: IPoint; b: IPoint }> {
  private readonly cells = new Map<number, number[]>();
  private readonly lastAsked: Uint32Array;
  private asked = 0;

  constructor(private readonly lines: T[]) {
    this.lastAsked = new Uint32Array(lines.length);
    lines.forEach(({ a, b }, line) => {
      for (const key of keysAlong(a, b, 0)) {
        const cell = this.cells.get(key);
        if (!cell) this.cells.set(key, [line]);
        else if (cell[cell.length - 1] !== line) cell.push(line);
      }
    });
  }

  /** At least the lines that come within `marginM` of the line from `p` to `q`, each once. */
  near(p: IPoint, q: IPoint, marginM: number): T[] {
    const found: T[] = [];
    this.asked++;
    for (const key of keysAlong(p, q, marginM)) {
      const cell = this.cells.get(key);
      if (!cell) continue;
      for (const line of cell) {
        if (this.lastAsked[line] === this.asked) continue;
        this.lastAsked[line] = this.asked;
        found.push(this.lines[line]);
      }
    }
    return found;
  }
}

/** A long line is taken in pieces, so that its cells grow with its length and not with its bounds. */
function keysAlong(p: IPoint, q: IPoint, marginM: number): number[] {
  const keys: number[] = [];
  const pieces = Math.ceil(distance(p, q) / (2 * CELL_M)) || 1;
  for (let piece = 1, from = p; piece <= pieces; piece++) {
    const to = piece === pieces ? q : pointBetween(p, q, piece / pieces);
    const lastColumn = cellOf(Math.max(from.x, to.x) + marginM);
    const lastRow = cellOf(Math.max(from.y, to.y) + marginM);
    for (let column = cellOf(Math.min(from.x, to.x) - marginM); column <= lastColumn; column++) {
      for (let row = cellOf(Math.min(from.y, to.y) - marginM); row <= lastRow; row++) {
        keys.push(keyOf(column, row));
      }
    }
    from = to;
  }
  return keys;
}
