import type { IPoint } from "@domain/geometry";

import { cutShare, distance, pointBetween } from "../plane";

const CELL_M = 32;

export interface ILine {
  a: IPoint;
  b: IPoint;
}

interface ICut<T> {
  line: T;
  /** How far along the cutting line, from 0 to 1. */
  share: number;
}

export function pairsOf<T>(line: T[]): [T, T][] {
  const pairs: [T, T][] = [];
  for (let i = 1; i < line.length; i++) {
    if (line[i - 1] !== line[i]) pairs.push([line[i - 1], line[i]]);
  }
  return pairs;
}

function cellOf(metres: number): number {
  return Math.floor(metres / CELL_M);
}

function isOutside(a: number, b: number, low: number, high: number): boolean {
  return (a < low && b < low) || (a > high && b > high);
}

/**
 * Short straight lines by place. The import asks about a million times, so the grid is held in
 * typed arrays: a tree is slower, and so is looking at the lines themselves.
 */
export class LineGrid<T extends ILine> {
  /** The x and y of `a`, then of `b`, for each line. */
  private readonly ends: Float64Array;
  /** The grid wraps around. Cells this many apart share a list, which does no harm. */
  private readonly cellsAcross: number;
  /** A cell's lines are `entries[firstEntry[cell]]` up to the next cell's. */
  private readonly firstEntry: Uint32Array;
  private readonly entries: Uint32Array;
  private readonly lastAsked: Uint32Array;
  private asked = 0;
  /** Filled by `findCells` and `findLines`, and used again so that asking allocates little. */
  private readonly cells: number[] = [];
  private readonly found: number[] = [];

  constructor(private readonly lines: T[]) {
    this.ends = new Float64Array(4 * lines.length);
    this.cellsAcross = 2 ** Math.ceil(Math.log2(4 * lines.length + 1) / 2);
    this.lastAsked = new Uint32Array(lines.length);
    const firstEntry = new Uint32Array(this.cellsAcross ** 2 + 1);
    lines.forEach(({ a, b }, line) => {
      this.ends[4 * line] = a.x;
      this.ends[4 * line + 1] = a.y;
      this.ends[4 * line + 2] = b.x;
      this.ends[4 * line + 3] = b.y;
    });
    this.forEachEntry((cell) => firstEntry[cell]++);
    for (let cell = 1; cell < firstEntry.length; cell++) firstEntry[cell] += firstEntry[cell - 1];
    const entries = new Uint32Array(firstEntry[firstEntry.length - 1]);
    this.forEachEntry((cell, line) => (entries[--firstEntry[cell]] = line));
    this.firstEntry = firstEntry;
    this.entries = entries;
  }

  /** At least the lines that come within `marginM` of a point, each once. */
  near(point: IPoint, marginM: number): T[] {
    const count = this.findLines(point, point, marginM);
    return this.found.slice(0, count).map((line) => this.lines[line]);
  }

  /** The lines that count and are cut on the way from `p` to `q`, in that order. */
  cuts(p: IPoint, q: IPoint, counts: (line: T) => boolean): ICut<T>[] {
    const cuts: ICut<T>[] = [];
    const count = this.findLines(p, q, 0);
    for (let i = 0; i < count; i++) {
      const at = this.found[i];
      const share = cutShare(p, q, this.endAt(4 * at), this.endAt(4 * at + 2));
      if (share !== Infinity && counts(this.lines[at])) cuts.push({ line: this.lines[at], share });
    }
    return cuts.length > 1 ? cuts.sort((a, b) => a.share - b.share) : cuts;
  }

  isCut(p: IPoint, q: IPoint, counts: (line: T) => boolean = () => true): boolean {
    return this.cuts(p, q, counts).length > 0;
  }

  private endAt(at: number): IPoint {
    return { x: this.ends[at], y: this.ends[at + 1] };
  }

  private forEachEntry(visit: (cell: number, line: number) => void): void {
    for (let line = 0; line < this.lines.length; line++) {
      const count = this.findCells(this.endAt(4 * line), this.endAt(4 * line + 2), 0);
      for (let i = 0; i < count; i++) visit(this.cells[i], line);
    }
  }

  /** Finds the lines whose bounds come within `marginM` of this line's, and returns how many. */
  private findLines(p: IPoint, q: IPoint, marginM: number): number {
    const { ends, entries, firstEntry, lastAsked } = this;
    const west = Math.min(p.x, q.x) - marginM;
    const south = Math.min(p.y, q.y) - marginM;
    const east = Math.max(p.x, q.x) + marginM;
    const north = Math.max(p.y, q.y) + marginM;
    const asked = ++this.asked;
    let count = 0;
    for (let i = this.findCells(p, q, marginM) - 1; i >= 0; i--) {
      const cell = this.cells[i];
      for (let entry = firstEntry[cell]; entry < firstEntry[cell + 1]; entry++) {
        const line = entries[entry];
        const at = 4 * line;
        if (isOutside(ends[at], ends[at + 2], west, east)) continue;
        if (isOutside(ends[at + 1], ends[at + 3], south, north)) continue;
        if (lastAsked[line] !== asked) this.found[count++] = line;
        lastAsked[line] = asked;
      }
    }
    return count;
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
