import { AMOUNT_STEP_CENTS } from "@domain/amount";
import type { Language } from "@domain/user";

import type { IListeningContext, TCommand } from "../command";
import { euros } from "../measures";
import { LEXICONS, patternsOf } from "./lexicon";

/** Apple advises no more than this many phrases. */
const MAX_PHRASES = 100;
const HINTED_AMOUNTS = 30;

/** The wording to tell the user, and the one that a recogniser should expect. */
export function commandWord(language: Language, command: TCommand): string {
  return patternsOf(LEXICONS[language].commands[command])[0];
}

/** What the user is likely to say on a screen, likeliest first, to bias the recogniser. */
export function vocabulary(language: Language, context: IListeningContext): string[] {
  const { choices, acceptsAmount } = context;
  const commands = choices.flatMap((choice) => choice.commands ?? []);
  const ordinals = choices.flatMap(({ position = 0 }) => {
    const forms = LEXICONS[language].ordinals[position - 1];
    return forms ? patternsOf(forms)[0] : [];
  });
  const amounts = Array.from(
    { length: acceptsAmount ? HINTED_AMOUNTS : 0 },
    (_, index) => euros(language, (index + 1) * AMOUNT_STEP_CENTS).speech,
  );
  const phrases = [
    ...commands.map((command) => commandWord(language, command)),
    ...ordinals,
    ...choices.flatMap((choice) => choice.names),
    ...amounts,
  ];
  return [...new Set(phrases)].slice(0, MAX_PHRASES);
}
