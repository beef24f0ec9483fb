import { z } from "zod";

export const ATM_STEPS = ["insertCard", "enterPin", "takeCard", "takeCash"] as const;
export type AtmStep = (typeof ATM_STEPS)[number];

/** Codes that the app translates. Any other event is spoken in the bank's own `text`. */
export const ATM_PROMPT_CODES = ["pleaseWait", "wrongCard", "movedHere"] as const;

export const cardWhereaboutsSchema = z.enum(["withCustomer", "inMachine", "kept"]);
export type CardWhereabouts = z.infer<typeof cardWhereaboutsSchema>;

export const atmSessionEventSchema = z.object({
  reservationId: z.string(),
  seq: z.int().min(1),
  kind: z.enum(["prompt", "step", "result", "error"]),
  step: z.enum(ATM_STEPS).nullable(),
  text: z.string(),
  at: z.string(),
  /** One of ATM_PROMPT_CODES, or the bank's own, such as `cashTaken`, `wrongPin` or `cardKept`. */
  code: z.string().optional(),
  /** The text shows a balance or an amount, so it is read only on request. */
  showsMoney: z.boolean().optional(),
  /** Where the slot, keypad, confirm key or tray is, in the bank's words. */
  help: z.string().optional(),
  /** Where the card is as of this event; absent when the bank does not say. */
  card: cardWhereaboutsSchema.optional(),
});
export type AtmSessionEvent = z.infer<typeof atmSessionEventSchema>;
