import { CENTS_PER_EURO } from "@domain/amount";
import type { TScreenProps } from "@nav/routes";
import { useLocalize } from "@state/localize";
import { refuse } from "@state/page/feedback";
import { useSettings } from "@state/settings";
import {
  eligibleCardsQuery,
  highestAmountCents,
  loadEligibleCards,
  requireCovered,
} from "@state/withdrawal/cards";
import { useQuery } from "@tanstack/react-query";
import { euros } from "@voice/measures";
import type { IPhrase } from "@voice/phrase";

interface IAmountEntry {
  /** What the best card allows today, once the bank has said. */
  limit: IPhrase | null;
  submit(amountEuros: number): Promise<void>;
}

export function useAmountEntry({
  navigation,
  route,
}: TScreenProps<"Amount"> | TScreenProps<"OtherAmount">): IAmountEntry {
  const say = useLocalize();
  const language = useSettings((settings) => settings.language);
  const cards = useQuery(eligibleCardsQuery).data;
  return {
    limit: cards
      ? say("amount.limit", { amount: euros(language, highestAmountCents(cards)) })
      : null,
    submit: async (amountEuros) => {
      const amountCents = Math.round(amountEuros * CENTS_PER_EURO);
      const eligible = await loadEligibleCards();
      if (eligible.length === 0) return refuse(say("card.none"));
      requireCovered(amountCents, eligible);
      if (navigation.isFocused()) navigation.navigate("Card", { ...route.params, amountCents });
    },
  };
}
