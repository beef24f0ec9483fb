import { bearingDeg, turnBetween } from "@domain/geometry";

import { distance, leftness } from "../plane";
import type { IStride } from "./strides";
import { bendAt, type IStretch, type ITrailPoint } from "./trail";

/** Something to tell the walker at a point of the trail. */
export interface ICall {
  point: number;
  turnDeg: number;
  crossing?: IStretch;
  /** How far the crossing is to the right of the line walked so far. */
  asideM?: number;
}

export const SMALLEST_TURN_DEG = 40;
const TURN_BACK_DEG = 160;
/** A stride shorter than this is part of the turn around it. */
const SHORTEST_STRIDE_M = 6;
const SHORTEST_END_STRIDE_M = 3;
/** A crossing set back by up to this much is told as one crossing, with no turns around it. */
const LONGEST_SIDESTEP_M = 14;
const SHORTEST_SIDESTEP_M = 3;
const WIDEST_CARRY_ON_DEG = 50;
/** A corner that is cut or rounded over up to this length is one turn. */
const LONGEST_CHAMFER_M = 14;
const WIDEST_CHAMFER_DEG = 135;
const LONGEST_TURN_M = 18;

/** The index of the crossing just before (-1) or after (1) a stride, looking past one scrap; or -1. */
function crossingBeside(strides: IStride[], i: number, step: -1 | 1): number {
  if (strides[i + step]?.crossing) return i + step;
  const isPastScrap = strides[i + step]?.lengthM < SHORTEST_STRIDE_M;
  return isPastScrap && strides[i + 2 * step]?.crossing ? i + 2 * step : -1;
}

function angleBetween(a: IStride, b: IStride): number {
  return Math.abs(turnBetween(a.bearingDeg, b.bearingDeg));
}

/** Whether a stride only steps aside to a crossing that carries on the way the walker was going. */
function stepsAside(strides: IStride[], i: number): boolean {
  const crossing = strides[crossingBeside(strides, i, 1)];
  if (i < 1 || !crossing || strides[i].crossing) return false;
  const carriesOn = angleBetween(strides[i - 1], crossing) < WIDEST_CARRY_ON_DEG;
  return carriesOn && strides[i].lengthM <= LONGEST_SIDESTEP_M;
}

/** Whether a stride only undoes, after a crossing, the step aside that was made before it. */
function stepsBack(strides: IStride[], i: number): boolean {
  const crossing = crossingBeside(strides, i, -1);
  if (crossing < 0 || strides[i].lengthM > LONGEST_SIDESTEP_M + SHORTEST_STRIDE_M) return false;
  const carriesOn = angleBetween(strides[crossing], strides[i + 1]) < WIDEST_CARRY_ON_DEG;
  return (
    carriesOn &&
    [crossing - 1, crossing - 2].some(
      (aside) =>
        stepsAside(strides, aside) &&
        angleBetween(strides[aside], strides[i]) > 90 &&
        Math.abs(strides[aside].lengthM - strides[i].lengthM) < SHORTEST_STRIDE_M,
    )
  );
}

/** Whether the walker follows a stride as a direction of its own. */
function standsAlone(strides: IStride[], i: number): boolean {
  const { crossing, lengthM, bendDeg: into } = strides[i];
  if (crossing) return true;
  if (i === 0 || i === strides.length - 1) return lengthM >= SHORTEST_END_STRIDE_M;
  if (lengthM < SHORTEST_STRIDE_M || stepsAside(strides, i) || stepsBack(strides, i)) return false;
  if (lengthM > LONGEST_CHAMFER_M) return true;
  const { bendDeg: outOf, crossing: crossingNext } = strides[i + 1];
  // The turn onto a crossing is made at its kerb, so a real turn before it is told apart.
  if (crossingNext) return Math.abs(into) >= SMALLEST_TURN_DEG;
  if (into * outOf > 0) return Math.abs(into + outOf) > WIDEST_CHAMFER_DEG;
  return Math.min(Math.abs(into), Math.abs(outOf)) >= SMALLEST_TURN_DEG / 2;
}

/** Keeps the longest strides of a run of short ones, until no turn is spread over too long a way. */
function splitLongTurn(strides: IStride[], first: number, last: number, kept: number[]): void {
  let longest = first;
  let lengthM = 0;
  for (let i = first; i <= last; i++) {
    lengthM += strides[i].lengthM;
    if (strides[i].lengthM > strides[longest].lengthM) longest = i;
  }
  if (lengthM <= LONGEST_TURN_M) return;
  splitLongTurn(strides, first, longest - 1, kept);
  kept.push(longest);
  splitLongTurn(strides, longest + 1, last, kept);
}

function mainStrides(strides: IStride[]): number[] {
  const kept: number[] = [];
  for (let i = 0; i <= strides.length; i++) {
    if (i < strides.length && !standsAlone(strides, i)) continue;
    splitLongTurn(strides, (kept.at(-1) ?? -1) + 1, i - 1, kept);
    if (i < strides.length) kept.push(i);
  }
  return kept;
}

/** The net turn between two main strides, told where most of it happens. */
function turnCall(
  points: ITrailPoint[],
  strides: IStride[],
  from: number,
  to: number,
): ICall | undefined {
  const bends = strides.slice(from + 1, to + 1);
  const netDeg = bends.reduce((sum, { bendDeg }) => sum + bendDeg, 0);
  const shortWayDeg = turnBetween(0, netDeg);
  // A hairpin of a little over 180 degrees keeps its side.
  const isHairpin = Math.abs(netDeg) > 180 && Math.abs(netDeg) < 225;
  const turnDeg = isHairpin ? Math.sign(netDeg) * 180 : shortWayDeg;
  if (Math.abs(turnDeg) < SMALLEST_TURN_DEG) return undefined;
  const sharpest = bends.reduce((a, b) => (b.bendDeg * turnDeg > a.bendDeg * turnDeg ? b : a));
  const point = sharpest.first;
  if (Math.abs(turnDeg) < TURN_BACK_DEG) return { point, turnDeg };
  // Either hand turns a walker back; the one to tell is the side that the way back lies on.
  const seenDeg = bendAt(points, point);
  return {
    point,
    turnDeg: Math.abs(seenDeg) > 90 ? Math.sign(seenDeg) * Math.abs(turnDeg) : turnDeg,
  };
}

/** A wide hairpin, as round the end of a road, is two turns: one sharp turn would cut across it. */
function splitHairpin(
  points: ITrailPoint[],
  into: IStride,
  outOf: IStride,
  { turnDeg }: ICall,
): ICall[] | undefined {
  const [from, to] = [points[into.last], points[outOf.first]];
  if (Math.abs(turnDeg) < TURN_BACK_DEG || distance(from, to) < SHORTEST_STRIDE_M) return undefined;
  const acrossDeg = bearingDeg(from, to);
  const halves = [
    { point: into.last, turnDeg: turnBetween(into.bearingDeg, acrossDeg) },
    { point: outOf.first, turnDeg: turnBetween(acrossDeg, outOf.bearingDeg) },
  ];
  const areTurns = halves.every((half) => half.turnDeg * Math.sign(turnDeg) >= SMALLEST_TURN_DEG);
  return areTurns ? halves : undefined;
}

function crossCall(points: ITrailPoint[], stride: IStride, approach?: IStride): ICall {
  const { first: point, crossing } = stride;
  if (!approach) return { point, turnDeg: 0, crossing };
  const turnDeg = turnBetween(approach.bearingDeg, stride.bearingDeg);
  const leftM = leftness(points[approach.first], points[approach.last], points[point]);
  const asideM = -leftM / (approach.lengthM || 1);
  const isAside = Math.abs(asideM) >= SHORTEST_SIDESTEP_M;
  return { point, turnDeg, crossing, asideM: isAside ? asideM : undefined };
}

/** The crossings and turns of a walk, in order. The turn onto a crossing is part of that crossing. */
export function callsAlong(points: ITrailPoint[], strides: IStride[]): ICall[] {
  const calls: ICall[] = [];
  let before = -1;
  for (const i of mainStrides(strides)) {
    if (strides[i].crossing) calls.push(crossCall(points, strides[i], strides[before]));
    else if (before >= 0) {
      const turn = turnCall(points, strides, before, i);
      if (turn) calls.push(...(splitHairpin(points, strides[before], strides[i], turn) ?? [turn]));
    }
    before = i;
  }
  return calls;
}
