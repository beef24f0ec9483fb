import type { Crossing, HazardKind } from "@domain/route";

export const SIDES = ["left", "right"] as const;
export type TSide = (typeof SIDES)[number];

export type TWalkwayKind =
  /** A pavement or footway that the map shows. */
  | "pavement"
  /** Beside a town street whose map entry says nothing about pavements. */
  | "assumedPavement"
  /** The road's own copy of a pavement that is also drawn as a separate line. */
  | "doubledPavement"
  | "trail"
  | "livingStreet"
  | "serviceRoad"
  | "cycleTrack"
  | "openSpace"
  | "streetEdge"
  | "mainRoadEdge"
  /** Between two carriageways, or inside a roundabout. */
  | "median"
  | "roadEnd"
  | "stairs"
  | "escalator"
  | "lift"
  /** A gate, bollard or kerb: a stretch of no length. */
  | "obstacle"
  | "crossing";

export type TCrossingPlace = "mapped" | "nearSignals" | "corner" | "midBlock";

export interface ICrossingFacts extends Pick<
  Crossing,
  "control" | "kerb" | "tactile" | "over" | "hasTram"
> {
  place: TCrossingPlace;
  traffic: "deadEnd" | "oneWay" | "twoWay";
}

/** What a stretch is like. Sides and directions are those of walking it from its first point. */
export interface IWalkwayFacts {
  kind: TWalkwayKind;
  roadSide: TSide | null;
  /** Zero on the ground, negative below it. */
  level: number;
  hazards: HazardKind[];
  isStepFree: boolean;
  rise?: "up" | "down";
  /** `id` keeps two like flights apart, and the parts of one flight together. */
  flight?: { id: number; lengthM: number; stairCount?: number };
  onlyDirection?: "forward" | "backward";
  crossing?: ICrossingFacts;
}

export interface IWalkway extends IWalkwayFacts {
  /** On a crossing, the road crossed. */
  name: string;
}

function isSameCrossing(a?: ICrossingFacts, b?: ICrossingFacts): boolean {
  if (!a || !b) return a === b;
  return (
    a.place === b.place &&
    a.control === b.control &&
    a.over === b.over &&
    a.hasTram === b.hasTram &&
    a.traffic === b.traffic &&
    a.kerb === b.kerb &&
    a.tactile === b.tactile
  );
}

/** Compares every field of `IWalkwayFacts`; a general deep comparison would slow the import. */
export function hasSameFacts(a: IWalkwayFacts, b: IWalkwayFacts): boolean {
  return (
    a.kind === b.kind &&
    a.roadSide === b.roadSide &&
    a.level === b.level &&
    a.isStepFree === b.isStepFree &&
    a.rise === b.rise &&
    a.flight === b.flight &&
    a.onlyDirection === b.onlyDirection &&
    isSameCrossing(a.crossing, b.crossing) &&
    a.hazards.length === b.hazards.length &&
    a.hazards.every((hazard) => b.hazards.includes(hazard))
  );
}

export function oppositeSide(side: TSide): TSide {
  return side === "left" ? "right" : "left";
}
