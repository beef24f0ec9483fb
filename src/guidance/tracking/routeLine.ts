import { bearingDeg, type IPoint } from "@domain/geometry";

export interface INearest {
  alongM: number;
  offsetM: number;
}

interface IPiece {
  from: IPoint;
  /** A unit vector along the piece. */
  direction: IPoint;
  bearingDeg: number;
  startM: number;
  endM: number;
}

/** Shorter pieces have no direction worth the name. */
const MIN_PIECE_M = 0.01;

export function metresApart(a: IPoint, b: IPoint): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** The first item that passes a test which, once passed, all later items pass; else the last. */
export function firstIndexWhere<T>(items: readonly T[], passes: (item: T) => boolean): number {
  let [low, high] = [0, items.length - 1];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(items[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Paths laid end to end and measured in metres. Beyond either end it carries straight on. */
export class RouteLine {
  readonly lengthM: number;
  /** Where each path ends. */
  readonly endsM: number[] = [];
  private readonly pieces: IPiece[] = [];

  constructor(paths: readonly IPoint[][]) {
    let from = paths[0][0];
    let lengthM = 0;
    for (const path of paths) {
      for (const to of path) {
        const pieceM = metresApart(from, to);
        if (pieceM < MIN_PIECE_M) continue;
        const direction = { x: (to.x - from.x) / pieceM, y: (to.y - from.y) / pieceM };
        const span = { startM: lengthM, endM: lengthM + pieceM };
        this.pieces.push({ from, direction, bearingDeg: bearingDeg(from, to), ...span });
        [from, lengthM] = [to, span.endM];
      }
      this.endsM.push(lengthM);
    }
    if (this.pieces.length === 0) {
      this.pieces.push({ from, direction: { x: 0, y: 1 }, bearingDeg: 0, startM: 0, endM: 0 });
    }
    this.lengthM = lengthM;
  }

  pointAt(alongM: number): IPoint {
    return pointOn(this.pieces[this.indexAt(alongM)], alongM);
  }

  bearingAt(alongM: number): number {
    return this.pieces[this.indexAt(alongM)].bearingDeg;
  }

  /** The general direction of a stretch, which small jogs in it do not change. */
  bearingOver(fromM: number, toM: number): number {
    if (toM - fromM < MIN_PIECE_M) return this.bearingAt(fromM);
    return bearingDeg(this.pointAt(fromM), this.pointAt(toM));
  }

  /** The earliest of the nearest places between two distances along the line. */
  nearest(point: IPoint, fromM = 0, toM = this.lengthM): INearest {
    const [firstM, lastM] = [clamp(fromM, 0, this.lengthM), clamp(toM, 0, this.lengthM)];
    let best: INearest = { alongM: firstM, offsetM: Infinity };
    for (let index = this.indexAt(firstM); ;) {
      const piece = this.pieces[index];
      const { from, direction, startM, endM } = piece;
      const footM = startM + (point.x - from.x) * direction.x + (point.y - from.y) * direction.y;
      const alongM = clamp(footM, Math.max(startM, firstM), Math.min(endM, lastM));
      const offsetM = metresApart(point, pointOn(piece, alongM));
      if (offsetM < best.offsetM - MIN_PIECE_M) best = { alongM, offsetM };
      // The line cannot come closer faster than it runs, so far stretches are skipped whole.
      const resumeM = Math.max(endM, alongM + offsetM - best.offsetM);
      if (resumeM >= lastM) return best;
      index = Math.max(index + 1, this.indexAt(resumeM));
    }
  }

  private indexAt(alongM: number): number {
    return firstIndexWhere(this.pieces, (piece) => piece.endM > alongM);
  }
}

function pointOn({ from, direction, startM }: IPiece, alongM: number): IPoint {
  return {
    x: from.x + direction.x * (alongM - startM),
    y: from.y + direction.y * (alongM - startM),
  };
}
