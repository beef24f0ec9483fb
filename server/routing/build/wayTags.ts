import type { Crossing, HazardKind } from "@domain/route";
import type { TTags } from "@server/region/osm/streetMap";

import { oppositeSide, type IWalkway, type TSide, type TWalkwayKind } from "../walkway";
import { pavementTag, tagsOfSide } from "./sideTags";

/** A road or a track: it divides the ground, so that getting to its other side is a crossing. */
export interface ICarriageway {
  over: Crossing["over"];
  /** From the centreline to the middle of a pavement. */
  halfWidthM: number;
  /** The direction of the traffic along the way; 0 for both. */
  flow: -1 | 0 | 1;
  /** It may be crossed only where the map shows a crossing. */
  isFenced: boolean;
  left?: IWalkway;
  right?: IWalkway;
}

export interface IWayFacts {
  tags: TTags;
  name: string;
  level: number;
  carriageway?: ICarriageway;
  /** Set on ways that are walked along their own line. */
  path?: IWalkway;
}

const ROAD_HALF_WIDTH_M = new Map([
  ["motorway", 7],
  ["trunk", 6.5],
  ["primary", 5.5],
  ["secondary", 5],
  ["tertiary", 4.5],
  ["busway", 4],
  ["unclassified", 4],
  ["residential", 4],
  ["road", 4],
]);
const PATH_KINDS = new Map<string | undefined, TWalkwayKind>([
  ["footway", "pavement"],
  ["pedestrian", "pavement"],
  ["corridor", "pavement"],
  ["platform", "pavement"],
  ["path", "trail"],
  ["track", "trail"],
  ["bridleway", "trail"],
  ["living_street", "livingStreet"],
  ["service", "serviceRoad"],
  ["cycleway", "cycleTrack"],
  ["steps", "stairs"],
  ["elevator", "lift"],
]);
const HAZARD_OF_KIND: Partial<Record<TWalkwayKind, HazardKind>> = {
  livingStreet: "sharedWithCars",
  serviceRoad: "sharedWithCars",
  cycleTrack: "sharedWithCycles",
  streetEdge: "noPavement",
  mainRoadEdge: "noPavement",
  median: "noPavement",
  stairs: "stairs",
  escalator: "escalator",
  lift: "lift",
  openSpace: "openSpace",
};
const MAX_STEP_FREE_SLOPE_PERCENT = 8;
const FAST_TRAFFIC_KMH = 60;
export const WIDEST_HALF_ROAD_M = 10;
const NARROWEST_HALF_ROAD_M = 3;
const RAIL_HALF_WIDTH_M = 2;
const LANE_WIDTH_M = 3;
const KERB_TO_WALKER_M = 1.2;
const ROUGH_SURFACE =
  /^(unpaved|ground|dirt|earth|grass|gravel|pebblestone|sand|mud|rock|woodchips|stepping_stones|unhewn_cobblestone)$/;
const PAVED_SURFACE = /^(paved|asphalt|concrete|paving_stones|sett|wood|metal)/;

export function has(value: string | undefined, pattern: RegExp): boolean {
  return value !== undefined && pattern.test(value);
}

function isSet(value: string | undefined): boolean {
  return value !== undefined && value !== "no";
}

export function isClosedToWalkers(tags: TTags): boolean {
  return has(tags.foot ?? tags.access, /^(no|private|use_sidepath|military|permit)$/);
}

function levelOf(tags: TTags): number {
  const layer = Number.parseInt(tags.layer ?? "", 10);
  if (layer) return layer;
  if (isSet(tags.bridge)) return 1;
  if (isSet(tags.tunnel) && tags.tunnel !== "building_passage") return -1;
  return isSet(tags.indoor) || tags.highway === "corridor"
    ? Number.parseInt(tags.level ?? "", 10) || 0
    : 0;
}

/** Positive uphill; NaN when the map gives no figure. */
function slopePercent(incline = ""): number {
  const value = Number.parseFloat(incline.replace(",", "."));
  return incline.includes("°") ? 100 * Math.tan((value * Math.PI) / 180) : value;
}

function riseOf({ incline }: TTags): IWalkway["rise"] {
  if (incline === "up" || slopePercent(incline) > 0) return "up";
  return incline === "down" || slopePercent(incline) < 0 ? "down" : undefined;
}

function isSteep({ incline }: TTags): boolean {
  return incline === "steep" || Math.abs(slopePercent(incline)) > MAX_STEP_FREE_SLOPE_PERCENT;
}

function stopsWheels(tags: TTags): boolean {
  if (tags.wheelchair === "no" || isSteep(tags)) return true;
  if (has(tags.wheelchair, /^(yes|designated)$/)) return false;
  return (
    has(tags.surface, ROUGH_SURFACE) ||
    has(tags.smoothness, /^(very_bad|horrible|very_horrible|impassable)$/) ||
    has(tags.tracktype, /^grade[3-5]$/) ||
    isSet(tags.sac_scale)
  );
}

function isStepped(kind: TWalkwayKind): boolean {
  return kind === "stairs" || kind === "escalator";
}

export function walkwayFrom(tags: TTags, kind: TWalkwayKind, roadSide: TSide | null): IWalkway {
  const level = levelOf(tags);
  const isSlope = !isStepped(kind) && isSteep(tags);
  const hazards: (HazardKind | false | undefined)[] = [
    HAZARD_OF_KIND[kind],
    isSet(tags.bridge) && "bridge",
    isSet(tags.tunnel) && level < 0 && "tunnel",
    isSlope && "steepSlope",
  ];
  return {
    kind,
    name: tags.name ?? "",
    roadSide,
    level,
    hazards: hazards.filter((hazard) => typeof hazard === "string"),
    isStepFree: !isStepped(kind) && !stopsWheels(tags),
    rise: isStepped(kind) || isSlope ? riseOf(tags) : undefined,
  };
}

function sideKind(tags: TTags, side: TSide, isMain: boolean): TWalkwayKind | undefined {
  const mapped = pavementTag(tags, side);
  if (mapped === "yes") return "pavement";
  if (mapped === "separate") return "doubledPavement";
  const isBuiltForSpeed =
    has(tags.highway, /^trunk/) || Number.parseInt(tags.maxspeed ?? "", 10) >= FAST_TRAFFIC_KMH;
  const isUnderground = isSet(tags.tunnel) && levelOf(tags) < 0;
  if (isMain && isUnderground && !isSet(tags.foot)) return undefined;
  if (has(mapped, /^(no|none)$/) || isBuiltForSpeed || isUnderground) {
    return isMain ? "mainRoadEdge" : "streetEdge";
  }
  return "assumedPavement";
}

function sideOfRoad(tags: TTags, side: TSide, isMain: boolean): IWalkway | undefined {
  const kind = sideKind(tags, side, isMain);
  if (!kind) return undefined;
  const own = tagsOfSide(tags, side, kind === "pavement" || kind === "doubledPavement");
  const walkway = walkwayFrom(own, kind, oppositeSide(side));
  walkway.name ||= tags.ref ?? "";
  if (has(own.bicycle, /^(yes|designated)$/)) walkway.hazards.push("sharedWithCycles");
  return walkway;
}

export function asMedian(side: IWalkway): IWalkway {
  const hazards = side.hazards.filter((hazard) => hazard !== "noPavement");
  return { ...side, kind: "median", hazards: [...hazards, "noPavement"] };
}

function isRoundabout(tags: TTags): boolean {
  return has(tags.junction, /^(roundabout|circular)$/);
}

function flowOf(tags: TTags): ICarriageway["flow"] {
  if (tags.oneway === "-1") return -1;
  return has(tags.oneway, /^(yes|1|true)$/) || isRoundabout(tags) ? 1 : 0;
}

function halfWidthOf(tags: TTags, usualM: number): number {
  const widthM = Number.parseFloat(tags.width ?? "") || Number(tags.lanes) * LANE_WIDTH_M;
  if (!widthM) return usualM;
  const halfWidthM = widthM / 2 + KERB_TO_WALKER_M;
  return Math.min(WIDEST_HALF_ROAD_M, Math.max(NARROWEST_HALF_ROAD_M, halfWidthM));
}

function readRoad(tags: TTags, roadClass: string, usualHalfWidthM: number): ICarriageway {
  const isMain = /^(motorway|trunk|primary|secondary|tertiary)$/.test(roadClass);
  const isMotorway = roadClass === "motorway" || tags.motorroad === "yes";
  const road: ICarriageway = {
    over: isMain ? "mainRoad" : "street",
    halfWidthM: halfWidthOf(tags, usualHalfWidthM),
    flow: flowOf(tags),
    isFenced: isMotorway,
  };
  if (isMotorway || isClosedToWalkers(tags)) return road;
  road.left = sideOfRoad(tags, "left", isMain);
  road.right = sideOfRoad(tags, "right", isMain);
  // Traffic keeps right, so the island of a roundabout is on its left.
  if (road.left && isRoundabout(tags)) road.left = asMedian(road.left);
  return road;
}

function pathKind(tags: TTags): TWalkwayKind | undefined {
  const kind = PATH_KINDS.get(tags.highway);
  if (kind === "stairs" && isSet(tags.conveying)) return "escalator";
  const isForWalkers = has(tags.foot, /^(yes|designated)$/);
  if (kind === "cycleTrack" && isForWalkers) return "pavement";
  const isBuilt = tags.foot === "designated" || has(tags.surface, PAVED_SURFACE);
  return tags.highway === "path" && isBuilt ? "pavement" : kind;
}

function readPath(tags: TTags, id: number): IWalkway | undefined {
  const kind = pathKind(tags);
  const isClimb = has(tags.sac_scale, /alpine|demanding/);
  if (!kind || isClimb || isClosedToWalkers(tags)) return undefined;
  const path = walkwayFrom(tags, kind, null);
  const hasCycles = tags.highway === "cycleway" || tags.bicycle === "designated";
  if (hasCycles && kind === "pavement" && tags.segregated !== "yes") {
    path.hazards.push("sharedWithCycles");
  }
  if (isStepped(kind)) {
    const stairCount = Number(tags.step_count);
    path.flight = { id, lengthM: 0 };
    if (Number.isInteger(stairCount) && stairCount > 0) path.flight.stairCount = stairCount;
  }
  if (tags.conveying === "forward" || tags.conveying === "backward") {
    path.onlyDirection = tags.conveying;
  }
  return path;
}

/** Undefined for a way that is neither walked nor crossed. */
export function readWay(tags: TTags, id: number): IWayFacts | undefined {
  const facts: IWayFacts = { tags, name: tags.name ?? "", level: levelOf(tags) };
  const roadClass = tags.highway?.replace(/_link$/, "") ?? "";
  const halfWidthM = ROAD_HALF_WIDTH_M.get(roadClass);
  if (halfWidthM) {
    if (tags.area === "yes") return undefined;
    facts.name ||= tags.ref ?? "";
    facts.carriageway = readRoad(tags, roadClass, halfWidthM);
  } else if (PATH_KINDS.has(tags.highway)) {
    facts.path = readPath(tags, id);
  } else if (has(tags.railway, /^(rail|light_rail|narrow_gauge|tram)$/)) {
    const over = tags.railway === "tram" ? "tram" : "railway";
    facts.name = "";
    facts.carriageway = { over, halfWidthM: RAIL_HALF_WIDTH_M, flow: 0, isFenced: false };
  }
  return facts.path || facts.carriageway ? facts : undefined;
}

export function isRoad({ carriageway }: IWayFacts): boolean {
  return carriageway?.over === "street" || carriageway?.over === "mainRoad";
}

export function isCrossingWay({ tags }: IWayFacts): boolean {
  return tags.footway === "crossing" || tags.path === "crossing" || tags.cycleway === "crossing";
}
