import { z } from "zod";

import { positionSchema } from "./geometry";

export const CROSSING_CONTROLS = ["sound", "signals", "marked", "unmarked", "unknown"] as const;
export type CrossingControl = (typeof CROSSING_CONTROLS)[number];

export const crossingSchema = z.object({
  control: z.enum(CROSSING_CONTROLS),
  kerb: z.enum(["flush", "lowered", "raised", "unknown"]),
  tactile: z.enum(["yes", "no", "unknown"]),
  over: z.enum(["street", "mainRoad", "tram", "railway"]),
  /** Tram tracks run along inside the road that is crossed. */
  hasTram: z.boolean().optional(),
  /** Kerb to kerb: the next leg's path starts with this much of crossing. */
  lengthM: z.number(),
  /** The crossing lies this far to one side of the line walked so far; positive is to the right. */
  asideM: z.number().optional(),
  /** The far kerb is an island, with another carriageway beyond it. */
  toIsland: z.boolean().optional(),
});
export type Crossing = z.infer<typeof crossingSchema>;

export const HAZARD_KINDS = [
  "stairs",
  "escalator",
  "lift",
  "noPavement",
  "sharedWithCycles",
  "sharedWithCars",
  "openSpace",
  "bridge",
  "tunnel",
  "gate",
  "bollards",
  "steepSlope",
] as const;
export type HazardKind = (typeof HAZARD_KINDS)[number];

export const hazardSchema = z.object({
  kind: z.enum(HAZARD_KINDS),
  /** From the start of the leg. */
  atM: z.number(),
  lengthM: z.number(),
  direction: z.enum(["up", "down"]).optional(),
  stairCount: z.int().optional(),
});
export type Hazard = z.infer<typeof hazardSchema>;

export const transitCallSchema = z.object({
  line: z.string(),
  headsign: z.string(),
  stopName: z.string(),
  /** The scheduled instant, and the same as `HH:MM` in the operator's time zone. */
  at: z.string(),
  clockTime: z.string(),
  /** The operator publishes no exact time: the line has only a frequency, or the stop is untimed. */
  isEstimate: z.boolean().optional(),
  vehicle: z.enum(["bus", "tram", "metro", "train", "other"]),
  /** Wheelchair access to both the stop and the vehicle. */
  access: z.enum(["yes", "no", "unknown"]),
  /** On `alight`: the stops between boarding and alighting, in order. */
  stopsBefore: z.array(positionSchema.extend({ name: z.string() })).optional(),
});
export type TransitCall = z.infer<typeof transitCallSchema>;

/** Travel `distanceM` along `path`, then do `instruction` at `lat`, `lon`. */
export const legSchema = positionSchema.extend({
  index: z.int(),
  instruction: z.enum(["straight", "left", "right", "cross", "board", "alight", "arrive"]),
  distanceM: z.int(),
  /** The road crossed on `cross`, otherwise the street that follows; empty when it has no name. */
  streetName: z.string(),
  /** The street that this leg runs along; empty when it has no name. */
  alongName: z.string(),
  /** `[lon, lat]` pairs, starting where the last leg ended. */
  path: z.array(z.tuple([z.number(), z.number()])),
  /** The change of direction at the leg's end; positive is to the right. */
  turnDeg: z.number(),
  /** Where the traffic is along this leg; null away from roads. */
  roadSide: z.enum(["left", "right"]).nullable(),
  hazards: z.array(hazardSchema),
  crossing: crossingSchema.optional(),
  transit: transitCallSchema.optional(),
});
export type Leg = z.infer<typeof legSchema>;

export const routeSafetySchema = z.object({
  crossings: z.record(z.enum(CROSSING_CONTROLS), z.int()),
  /** Main roads crossed where the map shows neither signals nor a zebra. */
  unprotectedMainRoads: z.int(),
  unknownKerbs: z.int(),
  stairs: z.int(),
  noPavementM: z.int(),
});
export type RouteSafety = z.infer<typeof routeSafetySchema>;

export const travelModeSchema = z.enum(["walk", "transit"]);
export type TravelMode = z.infer<typeof travelModeSchema>;

export const routeSchema = z.object({
  id: z.string(),
  reservationId: z.string(),
  mode: travelModeSchema,
  durationS: z.int(),
  distanceM: z.int(),
  legs: z.array(legSchema).min(1),
  safety: routeSafetySchema,
});
export type Route = z.infer<typeof routeSchema>;

/** What a re-plan knows beyond the position. */
export const replanHintsSchema = z.object({
  /** The direction of travel, so that the new route carries on where that costs little. */
  headingDeg: z.number().min(0).max(360).optional(),
  /** Start on the pavement across the road from the one that `position` lies on. */
  otherSide: z.boolean().optional(),
  /** Points on stretches that the user could not pass. */
  blocked: z.array(positionSchema).max(20).optional(),
});
export type ReplanHints = z.infer<typeof replanHintsSchema>;

export const routeRequestSchema = replanHintsSchema.extend({
  reservationId: z.string().min(1).max(128),
  mode: travelModeSchema,
  position: positionSchema,
  stepFree: z.boolean().optional(),
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;

export function stepsFor(distanceM: number, stepLengthM: number): number {
  return Math.round(distanceM / stepLengthM);
}
