import type { Crossing, CrossingControl, HazardKind } from "@domain/route";
import type { TTags } from "@server/region/osm/streetMap";

import type { IWalkway } from "../walkway";
import { has, isClosedToWalkers } from "./wayTags";

const GATE = /^(gate|wicket_gate|swing_gate|lift_gate|sliding_gate|kissing_gate|.*stile|chain)$/;
const POSTS = /^(bollard|block|cycle_barrier|motorcycle_barrier|planter|jersey_barrier)$/;
const SOLID = /(wall|fence|hedge|rail|railing|ditch)(;|$)/;
const TOO_TIGHT_FOR_WHEELS = /^(kissing_gate|.*stile|step)$/;

export function forbidsCrossing(tags: TTags): boolean {
  return has(tags.crossing, /^(no|none|impossible)$/);
}

/** Undefined when the tags describe no crossing. */
export function controlOf(tags: TTags): CrossingControl | undefined {
  const isCrossing = tags.highway === "crossing" || tags.crossing !== undefined;
  if (!isCrossing || forbidsCrossing(tags) || tags.crossing === "separate") return undefined;
  const hasSignals = tags["crossing:signals"] === "yes" || has(tags.crossing, /traffic_signals/);
  if (hasSignals) return has(tags["traffic_signals:sound"], /^(yes|walk)/) ? "sound" : "signals";
  const markings = tags["crossing:markings"];
  if (has(tags.crossing, /^(unmarked|informal)$/) || markings === "no") return "unmarked";
  const isMarked = !tags.crossing || has(tags.crossing, /\b(marked|zebra|uncontrolled)\b/);
  return isMarked || markings ? "marked" : "unknown";
}

export function kerbOf(tags: TTags): Crossing["kerb"] {
  if (has(tags.kerb, /^(flush|no|none)$/)) return "flush";
  if (tags.kerb === "lowered") return "lowered";
  return has(tags.kerb, /^(raised|regular|normal|rolled)$/) ? "raised" : "unknown";
}

export function tactileOf(tags: TTags): Crossing["tactile"] {
  if (has(tags.tactile_paving, /^(yes|contrasted)$/)) return "yes";
  return has(tags.tactile_paving, /^(no|incorrect)$/) ? "no" : "unknown";
}

export function isSolidBarrier(tags: TTags): boolean {
  return has(tags.barrier, SOLID);
}

/** On a road, booms, chains and bollards stand only in the way of vehicles. */
export function spansPavements(tags: TTags): boolean {
  return isSolidBarrier(tags) || has(tags.barrier, /^(gate|sliding_gate)$/);
}

export function barsWalkers(tags: TTags): boolean {
  if (tags.barrier === undefined && tags.entrance === undefined) return false;
  if (tags.locked === "yes" || tags.entrance === "emergency") return true;
  if (has(tags.foot, /^(yes|designated|permissive)$/)) return false;
  // On bollards and booms, `access` is nearly always meant for vehicles.
  const isForVehicles = has(tags.barrier, POSTS) || tags.barrier === "lift_gate";
  return isSolidBarrier(tags) || (isForVehicles ? tags.foot === "no" : isClosedToWalkers(tags));
}

function hazardAt(tags: TTags): HazardKind | undefined {
  if (tags.highway === "elevator") return "lift";
  if (tags.highway === "steps" || tags.barrier === "step") return "stairs";
  if (has(tags.barrier, GATE)) return "gate";
  return has(tags.barrier, POSTS) ? "bollards" : undefined;
}

/** What a walker has to get past at a point on a path, if anything. */
export function obstacleAt(tags: TTags): IWalkway | undefined {
  const hazard = hazardAt(tags);
  const stopsWheels =
    hazard === "stairs" ||
    kerbOf(tags) === "raised" ||
    (tags.wheelchair === "no" && (tags.barrier ?? tags.entrance ?? hazard) !== undefined) ||
    (has(tags.barrier, TOO_TIGHT_FOR_WHEELS) && tags.wheelchair !== "yes");
  if (!hazard && !stopsWheels) return undefined;
  return {
    kind: hazard === "lift" ? "lift" : "obstacle",
    name: "",
    roadSide: null,
    level: 0,
    hazards: hazard ? [hazard] : [],
    isStepFree: !stopsWheels,
  };
}
