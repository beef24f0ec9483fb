import type { Hazard, HazardKind } from "@domain/route";

import type { IStretch } from "./trail";

/** Shorter runs are the mouth of a driveway or the width of an island, and not worth a word. */
const SHORTEST_TOLD_M: Partial<Record<HazardKind, number>> = {
  noPavement: 12,
  sharedWithCars: 12,
  sharedWithCycles: 12,
  openSpace: 12,
  bridge: 12,
  tunnel: 8,
};
/** Two runs of a kind this close together are one. Each flight, gate and lift is met on its own. */
const LONGEST_GAP_M = { lasting: 15, other: 6 };
const FLIGHT_END_SLACK_M = 1;

/** Neighbouring stretches that share a hazard. */
interface IRun {
  kind: HazardKind;
  direction: Hazard["direction"];
  stretches: IStretch[];
  fromM: number;
  toM: number;
}

function directionOf(kind: HazardKind, { walkway, arc }: IStretch): Hazard["direction"] {
  const climbs = kind === "stairs" || kind === "escalator" || kind === "steepSlope";
  if (!climbs || !walkway.rise) return undefined;
  return (walkway.rise === "up") === ((arc & 1) === 0) ? "up" : "down";
}

/** Undefined unless every flight has a count and is walked from end to end. */
function countStairs({ stretches }: IRun): number | undefined {
  const unwalkedM = new Map<number, number>();
  let total = 0;
  for (const { walkway, fromM, toM } of stretches) {
    if (!walkway.flight?.stairCount) return undefined;
    const { id, stairCount, lengthM } = walkway.flight;
    if (!unwalkedM.has(id)) total += stairCount;
    unwalkedM.set(id, (unwalkedM.get(id) ?? lengthM) - (toM - fromM));
  }
  return Math.max(...unwalkedM.values()) < FLIGHT_END_SLACK_M ? total : undefined;
}

/** The runs of hazards that are worth telling, in the order that they begin. */
export function hazardRuns(stretches: IStretch[]): IRun[] {
  const runs: IRun[] = [];
  const latest = new Map<HazardKind, IRun>();
  for (const stretch of stretches) {
    for (const kind of stretch.walkway.hazards) {
      const direction = directionOf(kind, stretch);
      const run = latest.get(kind);
      const longestGapM = LONGEST_GAP_M[kind in SHORTEST_TOLD_M ? "lasting" : "other"];
      if (run && run.direction === direction && stretch.fromM - run.toM <= longestGapM) {
        run.stretches.push(stretch);
        run.toM = stretch.toM;
      } else {
        const begun = {
          kind,
          direction,
          stretches: [stretch],
          fromM: stretch.fromM,
          toM: stretch.toM,
        };
        latest.set(kind, begun);
        runs.push(begun);
      }
    }
  }
  return runs.filter(({ kind, fromM, toM }) => toM - fromM >= (SHORTEST_TOLD_M[kind] ?? 0));
}

/**
 * The hazards of the leg between two distances; `toM` is Infinity on the last leg. A run belongs
 * whole to the leg that it begins in, so that it is told once however many turns it has.
 */
export function hazardsBetween(runs: IRun[], fromM: number, toM: number): Hazard[] {
  return runs
    .filter((run) => run.fromM >= fromM && run.fromM < toM)
    .map((run) => {
      const hazard: Hazard = {
        kind: run.kind,
        atM: Math.round(run.fromM - fromM),
        lengthM: Math.round(run.toM - run.fromM),
      };
      const stairCount = run.kind === "stairs" ? countStairs(run) : undefined;
      if (run.direction) hazard.direction = run.direction;
      if (stairCount) hazard.stairCount = stairCount;
      return hazard;
    });
}
