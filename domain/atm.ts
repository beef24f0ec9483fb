import { z } from "zod";

import { positionSchema } from "./geometry";

export const atmStatusSchema = z.enum(["available", "outOfService", "noCash"]);
export type AtmStatus = z.infer<typeof atmStatusSchema>;

export const ATM_FACTS = ["hasPhysicalKeypad", "stepFree", "indoor"] as const;
export type AtmFact = (typeof ATM_FACTS)[number];

export const atmSchema = positionSchema.extend({
  id: z.string(),
  /** Empty when neither the bank's list nor the map names the street. */
  address: z.string(),
  status: atmStatusSchema,
  hasPhysicalKeypad: z.boolean(),
  stepFree: z.boolean(),
  indoor: z.boolean(),
  /** Facts that are false above only because the bank has not said. */
  unknown: z.array(z.enum(ATM_FACTS)),
  hours: z.string().optional(),
  /** Where the machine and its parts are, in the bank's words. */
  description: z.string().optional(),
  updatedAt: z.string(),
});
export type Atm = z.infer<typeof atmSchema>;

/** The three figures are null when no walk of 5 km or less reaches the ATM. */
export const nearbyAtmSchema = atmSchema.extend({
  walkingDistanceM: z.int().nullable(),
  walkingTimeS: z.int().nullable(),
  crossings: z.int().nullable(),
});
export type NearbyAtm = z.infer<typeof nearbyAtmSchema>;
