import { z } from "zod";

import { atmSchema } from "./atm";
import { cardTypeSchema } from "./card";

export const RESERVATION_LIFETIME_MS = 60 * 60_000;

export const reservationStateSchema = z.enum([
  "draft",
  "reserved",
  "enRoute",
  "atAtm",
  "completed",
  "cancelled",
  "expired",
  "failed",
]);
export type ReservationState = z.infer<typeof reservationStateSchema>;

export const reservationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  atmId: z.string(),
  cardId: z.string(),
  amountCents: z.int(),
  currency: z.literal("EUR"),
  state: reservationStateSchema,
  createdAt: z.string(),
  expiresAt: z.string(),
  failureReason: z.string().nullable(),
  /** Seconds until expiry by the server's clock, so that a wrong phone clock does not matter. */
  remainingS: z.int(),
  /** The ATM with its live status. */
  atm: atmSchema,
  cardType: cardTypeSchema,
  cardLast4: z.string(),
});
export type Reservation = z.infer<typeof reservationSchema>;

export const reservationRequestSchema = z.object({
  atmId: z.string().min(1).max(128),
  cardId: z.string().min(1).max(128),
  amountCents: z.int(),
});
export type ReservationRequest = z.infer<typeof reservationRequestSchema>;

/** `GET /reservations?before=ID` continues after that reservation; a shorter page is the last. */
export const HISTORY_PAGE_SIZE = 20;
