import type { IPoint } from "@domain/geometry";

import { distance, pointBetween } from "../plane";

const CELL_M = 32;
const NONE = -1;

function cellOf(metres: number): number {
  return Math.floor(metres / CELL_M);
}

/**
 * Short straight lines by place. The import asks about a million times, so the grid is held in
 * typed arrays: a tree is slower, and so is looking at the lines themselves.
 */
export class LineGrid<T extends { a: IPoint; b: IPoint }> {
  /** West, south, east and north of each line. */
  private readonly boxes: Float64Array;
  /** The grid wraps around. Cells this many apart share a list, which does no harm. */
  private readonly cellsAcross: number;
  private readonly firstEntry: Int32Array;
  /** Linked lists. An entry is two numbers: a line, and the cell's next entry. */
  private readonly entries: number[] = [];
  private readonly lastAsked: Uint32Array;
  private asked = 0;
  /** Filled by `findCells`, and used again so that asking allocates next to nothing. */
  private readonly cells: number[] = [];

  constructor(private readonly lines: T[]) {
    this.boxes = new Float64Array(4 * lines.length);
    this.cellsAcross = 2 ** Math.ceil(Math.log2(4 * lines.length + 1) / 2);
    this.firstEntry = new Int32Array(this.cellsAcross ** 2).fill(NONE);
    this.lastAsked = new Uint32Array(lines.length);
    for (let line = 0; line < lines.length; line++) this.add(line);
  }

  /** At least the lines that come within `marginM` of the line from `p` to `q`, each once. */
  near(p: IPoint, q: IPoint, marginM: number): T[] {
    const { boxes, entries, lastAsked } = this;
    const west = Math.min(p.x, q.x) - marginM;
    const south = Math.min(p.y, q.y) - marginM;
    const east = Math.max(p.x, q.x) + marginM;
    const north = Math.max(p.y, q.y) + marginM;
    const found: T[] = [];
    const asked = ++this.asked;
    for (let i = this.findCells(p, q, marginM) - 1; i >= 0; i--) {
      for (let entry = this.firstEntry[this.cells[i]]; entry !== NONE; entry = entries[entry + 1]) {
        const line = entries[entry];
        const box = 4 * line;
        if (boxes[box] > east || boxes[box + 1] > north) continue;
        if (boxes[box + 2] < west || boxes[box + 3] < south || lastAsked[line] === asked) continue;
        lastAsked[line] = asked;
        found.push(this.lines[line]);
      }
    }
    return found;
  }

  private add(line: number): void {
    const { a, b } = this.lines[line];
    this.boxes[4 * line] = Math.min(a.x, b.x);
    this.boxes[4 * line + 1] = Math.min(a.y, b.y);
    this.boxes[4 * line + 2] = Math.max(a.x, b.x);
    this.boxes[4 * line + 3] = Math.max(a.y, b.y);
    for (let i = this.findCells(a, b, 0) - 1; i >= 0; i--) {
      const cell = this.cells[i];
      this.firstEntry[cell] = this.entries.push(line, this.firstEntry[cell]) - 2;
    }
  }

  /**
   * Returns how many cells it found. A long line is taken in pieces, so that its cells grow with
   * its length and not with its bounds.
   */
  private findCells(p: IPoint, q: IPoint, marginM: number): number {
    const wrap = this.cellsAcross - 1;
    const pieces = Math.ceil(distance(p, q) / (2 * CELL_M)) || 1;
    let count = 0;
    for (let piece = 1, from = p; piece <= pieces; piece++) {
      const to = piece === pieces ? q : pointBetween(p, q, piece / pieces);
      const lastColumn = cellOf(Math.max(from.x, to.x) + marginM);
      const lastRow = cellOf(Math.max(from.y, to.y) + marginM);
      for (let column = cellOf(Math.min(from.x, to.x) - marginM); column <= lastColumn; column++) {
        for (let row = cellOf(Math.min(from.y, to.y) - marginM); row <= lastRow; row++) {
          this.cells[count++] = (column & wrap) * this.cellsAcross + (row & wrap);
        }
      }
      from = to;
    }
    return count;
  }
}
