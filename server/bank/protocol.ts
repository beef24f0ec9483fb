// The messages between this server and the bank. docs/connecting-a-bank.md explains them.
import { atmStatusSchema } from "@domain/atm";
import { atmSessionEventSchema } from "@domain/atmEvent";
import { languageSchema } from "@domain/user";
import { z } from "zod";

export const MAX_EVENTS = 200;
const MAX_TEXT_LENGTH = 1000;

const id = z.string().min(1).max(128);
const instant = z.iso.datetime({ offset: true });
const version = z.int().min(1);

export const bankCustomerSchema = z.object({ customerId: id, name: z.string().max(200).nullish() });
export type TBankCustomer = z.infer<typeof bankCustomerSchema>;

export const holdRequestSchema = z.object({
  customerId: id,
  cardId: id,
  atmId: id,
  amountCents: z.int().positive(),
  currency: z.literal("EUR"),
  language: languageSchema,
  expiresAt: instant,
});
export type THoldRequest = z.infer<typeof holdRequestSchema>;

export const holdChangeSchema = holdRequestSchema.pick({ atmId: true, language: true }).partial();
export type THoldChange = z.infer<typeof holdChangeSchema>;

const bankEventSchema = atmSessionEventSchema.omit({ reservationId: true }).extend({
  text: z.string().max(MAX_TEXT_LENGTH),
  help: z.string().max(MAX_TEXT_LENGTH).optional(),
  code: id.optional(),
  at: instant,
});
export type TBankEvent = z.infer<typeof bankEventSchema>;

/** All that the bank knows of a hold. Each report is whole, so a lost one leaves no gap. */
export const holdReportSchema = z.object({
  reservationId: id,
  version,
  state: z.enum(["held", "released", "dispensed"]),
  /** Null for a hold that was released before it was placed. */
  atmId: id.nullable(),
  events: z
    .array(bankEventSchema)
    .max(MAX_EVENTS)
    .refine(
      (events) => events.every(({ seq }, index) => seq === index + 1),
      "must hold every event so far, numbered from 1",
    ),
});
export type THoldReport = z.infer<typeof holdReportSchema>;
export type THoldState = THoldReport["state"];

export const atmStatusReportSchema = z.object({
  atmId: id,
  version,
  status: atmStatusSchema,
  at: instant,
});
export type TAtmStatusReport = z.infer<typeof atmStatusReportSchema>;

export const webhookSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("hold"), data: holdReportSchema }),
  z.object({ type: z.literal("atmStatus"), data: atmStatusReportSchema }),
]);
export type TWebhook = z.infer<typeof webhookSchema>;
