import { findAmountFault, maxAmountCents } from "@domain/amount";
import type { Card } from "@domain/card";
import { RefusedError } from "@domain/refusal";
import { bank } from "@state/account/bank";
import { queryClient } from "@state/queryClient";
import { queryOptions } from "@tanstack/react-query";

export const eligibleCardsQuery = queryOptions({
  queryKey: ["cards"],
  queryFn: async (): Promise<Card[]> => (await bank().cards()).filter(({ eligible }) => eligible),
});

export function highestAmountCents(cards: readonly Card[]): number {
  return Math.max(0, ...cards.map(maxAmountCents));
}

/** Throws the refusal that the server would give, unless one of the cards covers the amount. */
export function requireCovered(amountCents: number, cards: readonly Card[]): void {
  if (cards.length === 0) throw new RefusedError("cardNotEligible", "No card can withdraw cash.");
  const maxCents = highestAmountCents(cards);
  const fault = findAmountFault(amountCents, maxCents);
  if (fault) throw new RefusedError(fault, "The amount cannot be withdrawn.", maxCents);
}

export function loadEligibleCards(): Promise<Card[]> {
  return queryClient.ensureQueryData(eligibleCardsQuery);
}
