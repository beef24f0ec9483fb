import type { Language } from "@domain/user";

import type { IChoice, TCommand, TUnderstanding } from "../command";
import { LEXICONS } from "./lexicon";
import { perLanguage } from "./perLanguage";
import { means, type TSegment } from "./segments";
import { wordsOf } from "./tokens";

/** Asked instead of stated, these are "where am I". */
const REPORTS: readonly TCommand[] = ["atMachine", "boarded", "alighted"];

const wordSets = perLanguage((language) => {
  const { aroundYes, puzzled } = LEXICONS[language];
  const setOf = (list: string): Set<string> => new Set(wordsOf(list));
  return {
    before: setOf(aroundYes.before),
    after: setOf(aroundYes.after),
    puzzled: setOf(puzzled),
  };
});

function isWithin(words: ReadonlySet<string>, part: TSegment): boolean {
  return part.kind === "pause" || part.words.every((word) => words.has(word));
}

/** A yes with nothing around it but hesitation and politeness. */
export function isPlainYes(language: Language, said: readonly TSegment[]): boolean {
  const { before, after } = wordSets(language);
  const at = said.findIndex((part) => part.kind === "command" && part.senses.includes("yes"));
  return said.every(
    (part, index) =>
      index === at || means(part, "yes") || isWithin(index < at ? before : after, part),
  );
}

/** "What?", "¿Cómo?" */
export function isPuzzled(language: Language, said: readonly TSegment[]): boolean {
  const { puzzled } = wordSets(language);
  return said.some(({ kind }) => kind !== "pause") && said.every((part) => isWithin(puzzled, part));
}

/** The command that a question stands for, where it cannot mean what the same words would state. */
export function asQuestion(
  meaning: TUnderstanding,
  choices: readonly IChoice[],
): "ambiguous" | "whereAmI" | null {
  const chosen = meaning.intent === "choice" && choices.find(({ id }) => id === meaning.id);
  const command = chosen ? chosen.commands?.[0] : meaning.intent;
  if (command === "yes") return "ambiguous";
  return REPORTS.some((report) => report === command) ? "whereAmI" : null;
}
