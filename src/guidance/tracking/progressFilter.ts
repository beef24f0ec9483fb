import { RADIANS_PER_DEGREE, type IPoint } from "@domain/geometry";

import { clamp, type RouteLine } from "./routeLine";

/** `astray` is moving, but not along the route. */
const GAITS = ["forward", "backward", "still", "astray"] as const;
export type TGait = (typeof GAITS)[number];
const [FORWARD, BACKWARD, STILL, ASTRAY] = [0, 1, 2, 3];

/** The chance of each change of gait between two fixes: rows are from, columns are to. */
const GAIT_CHANGES = [
  [0.974, 0.002, 0.02, 0.004],
  [0.02, 0.946, 0.03, 0.004],
  [0.07, 0.005, 0.92, 0.005],
  [0.06, 0.01, 0.03, 0.7],
];
/** People stop at kerbs most. Any higher, and a pause a few steps short is taken for the kerb. */
const KERB_STOP_ODDS = 5;
const CELL_M = 0.5;
const MAX_CELLS = 200;
const NEGLIGIBLE = 1e-7;
/** Room before the start, for somebody who sets off the wrong way. */
const FIRST_CELL = -30 / CELL_M;

/** What happened between two fixes. */
export interface IStride {
  /** How far the user went if they were walking, and the error of that. */
  distanceM: number;
  spreadM: number;
  speedMps: number | null;
  briskness: number;
  headingDeg: number | null;
  /** Null when there is no position to go by. */
  sighting: ISighting | null;
}

/**
 * A fix's error is mostly that of the fix before. So the evidence is the fix less `memory` times
 * the previous one, whose error is fresh, with `variance` on each axis.
 */
export interface ISighting {
  point: IPoint;
  memory: number;
  variance: number;
}

export interface IEstimate {
  alongM: number;
  deviationM: number;
  gait: TGait;
}

/**
 * A hidden Markov model over half-metre cells of the route and the user's gait. Only the cells
 * that are still likely are kept, so a fix costs the same on any length of route.
 */
export class ProgressFilter {
  private firstCell = 0;
  /** For each gait, the chance of each cell from `firstCell` on. */
  private chances: number[][] = [];
  private readonly lastCell: number;
  private readonly kerbCells: Set<number>;

  constructor(
    private readonly line: RouteLine,
    kerbsM: readonly number[],
  ) {
    this.lastCell = Math.ceil((line.lengthM + 10) / CELL_M);
    const cellsBefore = (kerbM: number): number[] =>
      [0, 1, 2].map((back) => Math.round(kerbM / CELL_M) - back);
    this.kerbCells = new Set(kerbsM.flatMap(cellsBefore));
  }

  seed(alongM: number, deviationM: number): void {
    const spread = bellAround(alongM, Math.min(deviationM, 12));
    this.firstCell = spread.firstCell;
    this.chances = [0.4, 0.05, 0.5, 0.05].map((share) => spread.weights.map((w) => w * share));
  }

  advance(stride: IStride): IEstimate {
    const { distanceM, spreadM } = stride;
    const moves = [
      bellAround(distanceM, spreadM),
      bellAround(-distanceM, spreadM),
      { firstCell: 0, weights: [1] },
      bellAround(0, Math.max(spreadM, 0.6 * distanceM)),
    ];
    const reach = Math.max(...moves.map((move) => -move.firstCell));
    const count = this.chances[0].length + 2 * reach;
    const points: IPoint[] = [];
    for (let i = 0; i < count; i++)
      points.push(this.line.pointAt((this.firstCell - reach + i) * CELL_M));
    this.chances = moves.map((move, gait) => this.spread(gait, move, stride, points, reach));
    this.firstCell -= reach;
    return this.normalise();
  }

  private spread(
    gait: number,
    move: IBell,
    stride: IStride,
    points: IPoint[],
    reach: number,
  ): number[] {
    const { sighting } = stride;
    const next = new Array<number>(points.length).fill(0);
    const wander = wanderOf(stride);
    const variance = (sighting?.variance ?? 1) + (gait === ASTRAY ? wander.variance : 0);
    for (let cell = 0; cell < this.chances[0].length; cell++) {
      const chance = this.chanceOfTaking(gait, cell);
      if (chance < NEGLIGIBLE / 100) continue;
      const from = cell + reach;
      for (let i = 0; i < move.weights.length; i++) {
        const to = from + move.firstCell + i;
        let fit = 1;
        if (sighting) {
          const [here, before] = [points[to], points[gait === ASTRAY ? to : from]];
          const aside = gait === ASTRAY ? wander : ORIGIN;
          const dx = sighting.point.x - here.x + sighting.memory * before.x - aside.x;
          const dy = sighting.point.y - here.y + sighting.memory * before.y - aside.y;
          fit = heavyTailedFit(dx * dx + dy * dy, variance);
        }
        next[to] += chance * move.weights[i] * fit;
      }
    }
    const paceFit = speedFit(stride, gait === STILL);
    for (let i = 0; i < next.length; i++) {
      if (next[i] > 0)
        next[i] *= paceFit * this.courseFit(gait, this.firstCell - reach + i, stride);
    }
    return next;
  }

  private chanceOfTaking(gait: number, cell: number): number {
    const isKerbStop = gait === STILL && this.kerbCells.has(this.firstCell + cell);
    let chance = 0;
    for (let from = 0; from < GAITS.length; from++) {
      const odds = isKerbStop && from === FORWARD ? KERB_STOP_ODDS : 1;
      chance += this.chances[from][cell] * GAIT_CHANGES[from][gait] * odds;
    }
    return chance;
  }

  private courseFit(gait: number, cell: number, { headingDeg, distanceM }: IStride): number {
    const isOffLine = cell < FIRST_CELL || cell > this.lastCell;
    const fit = isOffLine ? NEGLIGIBLE : 1;
    if (headingDeg === null || gait >= STILL) return fit;
    const sign = gait === BACKWARD ? -1 : 1;
    const bearing = this.line.bearingAt(cell * CELL_M - (sign * distanceM) / 2);
    const alignment = sign * Math.cos((headingDeg - bearing) * RADIANS_PER_DEGREE);
    // About 25 degrees of error, and one heading in eight that means nothing.
    return fit * (0.12 + 4.9 * Math.exp(5.2 * (alignment - 1)));
  }

  private normalise(): IEstimate {
    const [forward, backward, still, astray] = this.chances;
    const byCell = forward.map((chance, i) => chance + backward[i] + still[i] + astray[i]);
    const total = sum(byCell);
    const mean = sum(byCell.map((chance, i) => chance * i)) / total;
    const variance = sum(byCell.map((chance, i) => chance * (i - mean) ** 2)) / total;
    const byGait = this.chances.map(sum);
    const alongM = (this.firstCell + mean) * CELL_M;

    const peak = byCell.indexOf(Math.max(...byCell));
    let from = Math.max(0, peak - MAX_CELLS / 2);
    let to = Math.min(byCell.length - 1, peak + MAX_CELLS / 2);
    while (byCell[from] < total * NEGLIGIBLE) from++;
    while (byCell[to] < total * NEGLIGIBLE) to--;
    this.chances = this.chances.map((row) => row.slice(from, to + 1).map((c) => c / total));
    this.firstCell += from;
    const gait = GAITS[byGait.indexOf(Math.max(...byGait))];
    return { alongM, deviationM: Math.sqrt(variance) * CELL_M, gait };
  }
}

interface IBell {
  firstCell: number;
  weights: number[];
}

const ORIGIN: IPoint = { x: 0, y: 0 };

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function bellAround(meanM: number, deviationM: number): IBell {
  const [mean, deviation] = [meanM / CELL_M, Math.max(0.55, deviationM / CELL_M)];
  const firstCell = Math.ceil(mean - 3.2 * deviation);
  const weights: number[] = [];
  for (let cell = firstCell; cell <= mean + 3.2 * deviation; cell++) {
    weights.push(Math.exp(-0.5 * ((cell - mean) / deviation) ** 2));
  }
  const total = sum(weights);
  return { firstCell, weights: weights.map((weight) => weight / total) };
}

/** The stride of somebody who has left the route: along their heading, or anywhere. */
function wanderOf({ distanceM, headingDeg }: IStride): IPoint & { variance: number } {
  if (headingDeg === null) return { ...ORIGIN, variance: distanceM ** 2 / 2 };
  const angle = headingDeg * RADIANS_PER_DEGREE;
  const variance = distanceM ** 2 / 8;
  return { x: distanceM * Math.sin(angle), y: distanceM * Math.cos(angle), variance };
}

/** Student's t with six degrees of freedom, so that one wild fix decides nothing. */
function heavyTailedFit(squaredError: number, variance: number): number {
  const root = 1 / (1 + squaredError / (6 * variance));
  return (root * root * root * root) / variance;
}

function speedFit(stride: IStride, isStill: boolean): number {
  if (stride.speedMps === null) return 1;
  const speedMps = stride.speedMps * stride.briskness;
  if (isStill) return 0.002 + 2.6 * Math.exp(-0.5 * (speedMps / 0.28) ** 2);
  return clamp(2 * (speedMps - 0.25), 0.02, 0.8);
}
