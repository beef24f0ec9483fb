import { RADIANS_PER_DEGREE, turnBetween } from "@domain/geometry";
import type { Hazard, HazardKind, Leg } from "@domain/route";

import { firstIndexWhere, type RouteLine } from "../tracking/routeLine";

/** The end of a leg, placed on its walk. */
export interface IWaypoint {
  leg: Leg;
  /** The leg's place in the whole route. */
  legIndex: number;
  atM: number;
  /** Where the manoeuvre is over: the far kerb of a crossing. */
  clearM: number;
  /** After a crossing: how far to the right the way carries on, when it does so with no turn. */
  sidestepM: number;
  /** Those on the way to it, with `atM` from the start of the walk. */
  hazards: Hazard[];
}

/** Things met at one spot, which are called ahead. The rest are said on entering them. */
const OBSTACLES = ["stairs", "escalator", "lift", "gate", "bollards"] as const;
type TObstacle = (typeof OBSTACLES)[number];

/** The same condition resuming within this is one stretch, and is said once. */
const SAME_STRETCH_M = 25;
/** A waypoint stays the current one until the user is this far past it. */
const PASSED_M = 1.5;
/** A manoeuvre within this of the far kerb happens on reaching the pavement. */
const AT_FAR_KERB_M = 4;
const SIDESTEP_M = { min: 3, max: 20 };

export function isObstacle(kind: HazardKind): kind is TObstacle {
  return (OBSTACLES as readonly HazardKind[]).includes(kind);
}

export function isEndOfWalk({ instruction }: Leg): boolean {
  return instruction === "arrive" || instruction === "board" || instruction === "alight";
}

export function placeWaypoints(
  legs: readonly Leg[],
  firstLegIndex: number,
  line: RouteLine,
): IWaypoint[] {
  const { endsM } = line;
  const stretches = new Map<string, Hazard>();
  const isNew = (hazard: Hazard): boolean => {
    const key = `${hazard.kind} ${hazard.direction}`;
    const last = stretches.get(key);
    const joinsM = isObstacle(hazard.kind) ? 2 : SAME_STRETCH_M;
    if (!last || hazard.atM > last.atM + last.lengthM + joinsM) {
      stretches.set(key, hazard);
      return true;
    }
    last.lengthM = hazard.atM + hazard.lengthM - last.atM;
    last.stairCount =
      last.stairCount && hazard.stairCount ? last.stairCount + hazard.stairCount : undefined;
    return false;
  };
  return legs.map((leg, i) => ({
    leg,
    legIndex: firstLegIndex + i,
    atM: endsM[i],
    clearM: Math.min(endsM[i] + (leg.crossing?.lengthM ?? 0), endsM[i + 1] ?? endsM[i]),
    sidestepM: leg.crossing?.asideM ? sidestepAfter(line, i, leg.crossing.lengthM) : 0,
    hazards: leg.hazards
      .map((hazard) => ({ ...hazard, atM: (endsM[i - 1] ?? 0) + hazard.atM }))
      .sort((a, b) => a.atM - b.atM)
      .filter(isNew),
  }));
}

/** A crossing set back from its corner leaves the user to one side of the pavement they follow. */
function sidestepAfter(line: RouteLine, index: number, crossingM: number): number {
  const [kerbM, nextM] = [line.endsM[index], line.endsM[index + 1]];
  const settledM = Math.min(kerbM + crossingM + SIDESTEP_M.max, nextM - 4);
  if (!(settledM >= kerbM + crossingM + SIDESTEP_M.min)) return 0;
  const onwardDeg = line.bearingOver(settledM, settledM + 4);
  if (Math.abs(turnBetween(line.bearingOver(kerbM, kerbM + crossingM), onwardDeg)) > 40) return 0;
  const [farKerb, settled] = [line.pointAt(kerbM + crossingM), line.pointAt(settledM)];
  const angle = onwardDeg * RADIANS_PER_DEGREE;
  const asideM =
    (settled.x - farKerb.x) * Math.cos(angle) - (settled.y - farKerb.y) * Math.sin(angle);
  return Math.abs(asideM) >= SIDESTEP_M.min ? asideM : 0;
}

export function isAtFarKerb(waypoints: readonly IWaypoint[], index: number): boolean {
  const before = waypoints[index - 1];
  return !!before?.leg.crossing && waypoints[index].atM - before.clearM <= AT_FAR_KERB_M;
}

export function currentIndex(waypoints: readonly IWaypoint[], alongM: number): number {
  return firstIndexWhere(waypoints, (waypoint) => waypoint.atM + PASSED_M > alongM);
}

/** The crossing whose roadway holds this place, if any. */
export function crossingAt(waypoints: readonly IWaypoint[], alongM: number): IWaypoint | null {
  const waypoint = waypoints[firstIndexWhere(waypoints, ({ clearM }) => clearM > alongM)];
  return waypoint.atM < alongM && alongM < waypoint.clearM ? waypoint : null;
}
