import type { Card } from "@domain/card";
import type { Language } from "@domain/user";

import { spokenDigits } from "../measures";
import { phrase, type IPhrase } from "../phrase";

export function describeCard(
  language: Language,
  { type, last4 }: Pick<Card, "type" | "last4">,
): IPhrase {
  return phrase(language, `card.${type}`, { digits: spokenDigits(language, last4) });
}
