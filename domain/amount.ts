import type { Card } from "./card";

export const CENTS_PER_EURO = 100;
export const AMOUNT_STEP_CENTS = 1000;
export const PRESET_AMOUNTS_EUROS = [20, 50, 100, 200, 300] as const;

export type TAmountFault = "amountTooLow" | "amountNotMultiple" | "amountTooHigh";

/** The most that a card can withdraw today, in whole notes. */
export function maxAmountCents(card: Card): number {
  if (!card.eligible) return 0;
  const limitCents = Math.max(0, Math.min(card.availableToday, card.dailyLimit));
  return limitCents - (limitCents % AMOUNT_STEP_CENTS);
}

/** Why an amount cannot be withdrawn, or null when it can. */
export function findAmountFault(amountCents: number, maxCents: number): TAmountFault | null {
  if (amountCents < AMOUNT_STEP_CENTS) return "amountTooLow";
  if (amountCents > maxCents) return "amountTooHigh";
  if (amountCents % AMOUNT_STEP_CENTS !== 0) return "amountNotMultiple";
  return null;
}
