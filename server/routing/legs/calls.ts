import { turnBetween } from "@domain/geometry";

import { leftness } from "../plane";
import type { IStride } from "./strides";
import type { IStretch, ITrailPoint } from "./trail";

/** Something to tell the walker at a point of the trail. */
export interface ICall {
  point: number;
  turnDeg: number;
  crossing?: IStretch;
  /** How far the crossing is to the right of the line walked so far. */
  asideM?: number;
}

const SMALLEST_TURN_DEG = 40;
/** A stride shorter than this is part of the turn around it. */
const SHORTEST_STRIDE_M = 6;
const SHORTEST_END_STRIDE_M = 3;
/** A crossing set back by up to this much is told as one crossing, with no turns around it. */
const LONGEST_SIDESTEP_M = 10;
const SHORTEST_SIDESTEP_M = 3;
/** A corner that is cut or rounded over up to this length is one turn. */
const LONGEST_CHAMFER_M = 14;
const WIDEST_CHAMFER_DEG = 135;
const LONGEST_TURN_M = 18;

function isNextToCrossing(strides: IStride[], i: number): boolean {
  return [-1, 1].some((step) => {
    const next = strides[i + step];
    return next?.crossing ?? (next?.lengthM < SHORTEST_STRIDE_M && strides[i + 2 * step]?.crossing);
  });
}

/** Whether the walker follows a stride as a direction of its own. */
function standsAlone(strides: IStride[], i: number): boolean {
  const { crossing, lengthM, bendDeg: into } = strides[i];
  if (crossing || lengthM > LONGEST_CHAMFER_M) return true;
  if (i === 0 || i === strides.length - 1) return lengthM >= SHORTEST_END_STRIDE_M;
  if (lengthM < SHORTEST_STRIDE_M) return false;
  const outOf = strides[i + 1].bendDeg;
  if (into * outOf > 0) {
    // The turn onto a crossing is made at its kerb, so a real turn before it is told apart.
    const isRealTurn = strides[i + 1].crossing && Math.abs(into) >= SMALLEST_TURN_DEG;
    return Boolean(isRealTurn) || Math.abs(into + outOf) > WIDEST_CHAMFER_DEG;
  }
  const isSidestep = Math.min(Math.abs(into), Math.abs(outOf)) >= SMALLEST_TURN_DEG / 2;
  return !(isSidestep && lengthM <= LONGEST_SIDESTEP_M && isNextToCrossing(strides, i));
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
function turnCall(strides: IStride[], from: number, to: number): ICall | undefined {
  const bends = strides.slice(from + 1, to + 1);
  const netDeg = bends.reduce((sum, { bendDeg }) => sum + bendDeg, 0);
  const shortWayDeg = turnBetween(0, netDeg);
  // A hairpin of a little over 180 degrees keeps its side.
  const isHairpin = Math.abs(netDeg) > 180 && Math.abs(netDeg) < 225;
  const turnDeg = isHairpin ? Math.sign(netDeg) * 180 : shortWayDeg;
  if (Math.abs(turnDeg) < SMALLEST_TURN_DEG) return undefined;
  const sharpest = bends.reduce((a, b) => (b.bendDeg * turnDeg > a.bendDeg * turnDeg ? b : a));
  return { point: sharpest.first, turnDeg };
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
    const call = strides[i].crossing
      ? crossCall(points, strides[i], strides[before])
      : before >= 0 && turnCall(strides, before, i);
    if (call) calls.push(call);
    before = i;
  }
  return calls;
}
