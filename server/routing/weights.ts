import type { Crossing, CrossingControl, HazardKind } from "@domain/route";

import type { IGraph } from "./graph";
import type { ICrossingFacts, IWalkwayFacts, TCrossingPlace, TWalkwayKind } from "./walkway";

// Every cost is in metres of good pavement: a cost of 100 is worth a detour of 100 m to avoid.

/** None is below 1, so a straight line never overestimates a cost. */
const COST_PER_METRE: Record<TWalkwayKind, number> = {
  pavement: 1,
  assumedPavement: 1.05,
  doubledPavement: 1.25,
  livingStreet: 1.15,
  trail: 1.4,
  serviceRoad: 1.35,
  openSpace: 1.25,
  cycleTrack: 1.7,
  streetEdge: 1.6,
  mainRoadEdge: 3,
  median: 4,
  roadEnd: 4,
  stairs: 3,
  escalator: 3,
  lift: 1,
  obstacle: 1,
  crossing: 1,
};

const EXTRA_PER_METRE: Partial<Record<HazardKind, number>> = {
  sharedWithCycles: 0.15,
  steepSlope: 0.3,
  tunnel: 0.2,
};

const COST_TO_ENTER: Partial<Record<TWalkwayKind, number>> = {
  stairs: 25,
  escalator: 40,
  lift: 30,
  obstacle: 3,
  roadEnd: 10,
  openSpace: 5,
};

const COST_TO_CROSS: Record<Crossing["over"], Record<CrossingControl, number>> = {
  street: { sound: 5, signals: 15, marked: 22, unmarked: 550, unknown: 550 },
  mainRoad: { sound: 8, signals: 25, marked: 40, unmarked: 1000, unknown: 1000 },
  tram: { sound: 8, signals: 20, marked: 35, unmarked: 60, unknown: 60 },
  railway: { sound: 40, signals: 60, marked: 100, unmarked: 150, unknown: 150 },
};

/** Scales the cost of a crossing that has neither signals nor a zebra. */
const UNPROTECTED_PLACE_FACTOR: Record<TCrossingPlace, number> = {
  nearSignals: 0.3,
  mapped: 0.95,
  corner: 1,
  midBlock: 1.25,
};

/** So does the traffic: it is easier to judge by ear from one side, and rare in a dead end. */
const UNPROTECTED_TRAFFIC_FACTOR: Record<ICrossingFacts["traffic"], number> = {
  deadEnd: 0.55,
  oneWay: 0.55,
  twoWay: 1,
};

const STEP_FREE_UNKNOWN_KERB_COST = 15;

/** Every turn is an instruction to hear and a chance to go wrong. It counts in full from `fullDeg`. */
const TURN = { cost: 25, freeDeg: 35, fullDeg: 65 };

/** Setting off against the direction of travel, on a re-plan. */
export const TURN_BACK_COST = 40;

/** Added to the distance to a stretch when choosing the one that a position is on. */
export const SNAP_PENALTY_M = {
  kind: {
    doubledPavement: 4,
    median: 8,
    stairs: 3,
    escalator: 10,
    lift: 10,
    cycleTrack: 3,
    serviceRoad: 2,
  } as Partial<Record<TWalkwayKind, number>>,
  aboveGround: 10,
  belowGround: 25,
  acrossTheRoad: 8,
  fragment: 80,
};

const WALKING_MPS = 1.15;
const STAIRS_MPS = 0.5;
const LIFT_WAIT_S = 30;
const KERB_WAIT_S: Record<CrossingControl, number> = {
  sound: 25,
  signals: 25,
  marked: 8,
  unmarked: 12,
  unknown: 12,
};

export function isProtected(control: CrossingControl): boolean {
  return control !== "unmarked" && control !== "unknown";
}

function crossingCost(crossing: ICrossingFacts, stepFree: boolean): number {
  const { over, control, place, traffic, kerb } = crossing;
  const factor = isProtected(control)
    ? 1
    : UNPROTECTED_PLACE_FACTOR[place] * UNPROTECTED_TRAFFIC_FACTOR[traffic];
  const kerbCost = stepFree && kerb === "unknown" ? STEP_FREE_UNKNOWN_KERB_COST : 0;
  const tramCost = crossing.hasTram ? COST_TO_CROSS.tram[control] : 0;
  return (COST_TO_CROSS[over][control] + tramCost) * factor + kerbCost;
}

export function costOf(walkway: IWalkwayFacts, lengthM: number, stepFree: boolean): number {
  if (stepFree && !walkway.isStepFree) return Infinity;
  let perMetre = COST_PER_METRE[walkway.kind];
  for (const hazard of walkway.hazards) perMetre += EXTRA_PER_METRE[hazard] ?? 0;
  const once = walkway.crossing
    ? crossingCost(walkway.crossing, stepFree)
    : (COST_TO_ENTER[walkway.kind] ?? 0);
  return lengthM * perMetre + once;
}

export function turnCost({ arcBearingDeg }: IGraph, fromArc: number, toArc: number): number {
  // Seen from the vertex between them, going straight on puts the arcs 180 degrees apart.
  const turnDeg = Math.abs(180 - Math.abs(arcBearingDeg[fromArc ^ 1] - arcBearingDeg[toArc]));
  const share = (turnDeg - TURN.freeDeg) / (TURN.fullDeg - TURN.freeDeg);
  return share > 0 ? TURN.cost * Math.min(1, share) : 0;
}

export function secondsFor(walkway: IWalkwayFacts, lengthM: number): number {
  if (walkway.kind === "stairs") return lengthM / STAIRS_MPS;
  if (walkway.kind === "lift") return lengthM / WALKING_MPS + LIFT_WAIT_S;
  return lengthM / WALKING_MPS + (walkway.crossing ? KERB_WAIT_S[walkway.crossing.control] : 0);
}
