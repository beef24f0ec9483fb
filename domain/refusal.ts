import { z } from "zod";

/** Every reason the server can refuse with. The app speaks its own translation of each. */
export const REFUSAL_CODES = [
  "badRequest",
  "unauthorized",
  "signInRefused",
  "notFound",
  "tooLarge",
  "tooManyRequests",
  "amountTooLow",
  "amountNotMultiple",
  "amountTooHigh",
  "cardNotEligible",
  "atmUnknown",
  "atmUnavailable",
  "reservationActive",
  "reservationEnded",
  "cashAlreadyTaken",
  "bankRefused",
  "bankUnavailable",
  "outsideMap",
  "noRoute",
  "noStepFreeRoute",
  "noTimetable",
  "timetableExpired",
  "noTransitRoute",
  "serverError",
] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

export const refusalSchema = z.object({
  code: z.enum(REFUSAL_CODES),
  message: z.string(),
  /** The highest allowed amount, on a refused amount. */
  maxAmountCents: z.int().optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

export class RefusedError extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly maxAmountCents?: number,
  ) {
    super(message);
  }
}
