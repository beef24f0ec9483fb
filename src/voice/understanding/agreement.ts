import type { Language } from "@domain/user";

import { LEXICONS } from "./lexicon";
import { perLanguage } from "./perLanguage";
import { means, type TSegment } from "./segments";
import { wordsOf } from "./tokens";

const wordSets = perLanguage((language) => {
  const { aroundYes, hedges, puzzled } = LEXICONS[language];
  const setOf = (list: string): Set<string> => new Set(wordsOf(list));
  return {
    before: setOf(aroundYes.before),
    after: setOf(aroundYes.after),
    hedges: setOf(hedges),
    puzzled: setOf(puzzled),
  };
});

function isWithin(words: ReadonlySet<string>, part: TSegment): boolean {
  return part.kind === "pause" || part.words.every((word) => words.has(word));
}

function isYes(part: TSegment): boolean {
  return part.kind === "command" && part.senses.includes("yes");
}

/** A yes with nothing around it but hesitation and politeness. */
export function isPlainYes(language: Language, said: readonly TSegment[]): boolean {
  const { before, after } = wordSets(language);
  const at = said.findIndex(isYes);
  return (
    at >= 0 &&
    said.every(
      (part, index) =>
        index === at || means(part, "yes") || isWithin(index < at ? before : after, part),
    )
  );
}

/**
 * A word for yes that is part of a question or an "if", which a recogniser may not punctuate:
 * "is it okay to cancel", "y si cancelo". A real one opens or closes the sentence.
 */
export function isHedgedYes(language: Language, all: readonly TSegment[]): boolean {
  const { before, hedges } = wordSets(language);
  const said = all.filter(({ kind }) => kind !== "pause");
  const at = said.findIndex(isYes);
  if (at < 0) return false;
  const opens = said.slice(0, at).every((part) => isWithin(before, part));
  const isAsking = said.some((part) => !isYes(part) && hedges.has(part.words[0]));
  return isAsking || !(opens || at === said.length - 1);
}

/** "What?", "¿Cómo?" */
export function isPuzzled(language: Language, said: readonly TSegment[]): boolean {
  const { puzzled } = wordSets(language);
  return said.some(({ kind }) => kind !== "pause") && said.every((part) => isWithin(puzzled, part));
}
