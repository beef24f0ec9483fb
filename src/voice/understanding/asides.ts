import type { Language } from "@domain/user";

import { LEXICONS } from "./lexicon";
import { perLanguage } from "./perLanguage";
import { isArticle, isPolite, type TSegment } from "./segments";
import { wordsOf } from "./tokens";

/** "Taxirako" is "for the taxi", and "ordaintzeko" "to pay". */
const BASQUE_PURPOSE = /..(?:rako|tz?eko)$/;

const openers = perLanguage((language) => new Set(wordsOf(LEXICONS[language].asides)));

/** The utterance without what the money is for, which says nothing about how much it is. */
export function withoutAsides(language: Language, said: readonly TSegment[]): readonly TSegment[] {
  if (language === "eu") {
    return said.map((part) =>
      part.kind === "unknown" && BASQUE_PURPOSE.test(part.words[0])
        ? { kind: "filler", words: part.words }
        : part,
    );
  }
  const numberAt = said.findIndex((part) => part.kind === "number" && !isArticle(part));
  const start = said.findIndex(
    ({ words }, at) => at > numberAt && words.length === 1 && openers(language).has(words[0]),
  );
  const aside = said.slice(start + 1);
  const isAside = start >= 0 && aside.some(isPlainWord) && aside.every(changesNothing);
  return isAside ? said.slice(0, start) : said;
}

function isPlainWord({ kind, words }: TSegment): boolean {
  return kind === "link" || (kind === "unknown" && /^[a-z]/.test(words[0]));
}

function changesNothing(part: TSegment, at: number, aside: readonly TSegment[]): boolean {
  // "Para un taxi" has an article, but "para la una" is a time.
  if (isArticle(part)) return at < aside.length - 1;
  return isPlainWord(part) || isPolite(part) || part.kind === "pause";
}
