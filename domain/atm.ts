import { z } from "zod";

import { positionSchema } from "./geometry";
import { languageSchema, type Language } from "./user";

export const atmStatusSchema = z.enum(["available", "outOfService", "noCash"]);
export type AtmStatus = z.infer<typeof atmStatusSchema>;

export const ATM_FACTS = ["hasPhysicalKeypad", "stepFree", "indoor"] as const;
export type AtmFact = (typeof ATM_FACTS)[number];

/** What the bank says in its own words. `description` is where the machine and its parts are. */
const bankTextsSchema = z.object({
  hours: z.string().optional(),
  description: z.string().optional(),
});
export const BANK_TEXTS = bankTextsSchema.keyof().options;
export type BankText = (typeof BANK_TEXTS)[number];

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
  ...bankTextsSchema.shape,
  translations: z.partialRecord(languageSchema, bankTextsSchema).optional(),
  updatedAt: z.string(),
});
export type Atm = z.infer<typeof atmSchema>;

export type AtmTexts = Pick<Atm, BankText | "translations">;

/** In this language if the bank gave it so, and otherwise as the bank wrote it. */
export function bankText(atm: AtmTexts, name: BankText, language: Language): string | undefined {
  return atm.translations?.[language]?.[name] ?? atm[name];
}

/** The three figures are null when no walk of 5 km or less reaches the ATM. */
export const nearbyAtmSchema = atmSchema.extend({
  walkingDistanceM: z.int().nullable(),
  walkingTimeS: z.int().nullable(),
  crossings: z.int().nullable(),
});
export type NearbyAtm = z.infer<typeof nearbyAtmSchema>;
