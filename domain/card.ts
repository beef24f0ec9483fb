import { z } from "zod";

export const cardTypeSchema = z.enum(["debit", "credit"]);

export const cardSchema = z.object({
  id: z.string(),
  type: cardTypeSchema,
  last4: z.string().regex(/^\d{4}$/),
  dailyLimit: z.int(),
  availableToday: z.int(),
  eligible: z.boolean(),
});
export type Card = z.infer<typeof cardSchema>;
