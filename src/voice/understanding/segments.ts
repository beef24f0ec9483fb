import type { Language } from "@domain/user";

import type { TCommand } from "../command";
import { phraseTree, type IPhraseNode, type TMeaning } from "./lexicon";
import { digitsOf, parseNumber } from "./numberGrammar";
import { numberParts, type INumberPart } from "./numberLexicon";
import { respell } from "./respell";
import { PAUSE, tokenise } from "./tokens";

export interface INumber {
  kind: "number";
  /** Null when the words make no single whole number. */
  value: number | null;
  digits: string;
}

/** A stretch of the utterance with one meaning. */
export type TSegment = (TMeaning | INumber | { kind: "pause" } | { kind: "unknown" }) & {
  words: string[];
};

export function segment(language: Language, utterance: string): TSegment[] {
  const tokens = tokenise(respell(language, utterance));
  const segments: TSegment[] = [];
  for (let at = 0; at < tokens.length;) {
    const known = longestPhrase(language, tokens, at);
    const number = known && known.words.length > 1 ? null : numberAt(language, tokens, at);
    const kind = tokens[at] === PAUSE ? "pause" : "unknown";
    const next: TSegment = number ?? known ?? { kind, words: [tokens[at]] };
    segments.push(next);
    at += next.words.length;
  }
  return segments;
}

function longestPhrase(language: Language, tokens: string[], start: number): TSegment | null {
  let found: TSegment | null = null;
  let node: IPhraseNode | undefined = phraseTree(language);
  for (let at = start; node && at < tokens.length; at++) {
    node = node.next?.get(tokens[at]);
    if (node?.meaning) found = { ...node.meaning, words: tokens.slice(start, at + 1) };
  }
  return found;
}

/** All the number words in a row, so that a slip in one of them spoils the whole. */
function numberAt(language: Language, tokens: string[], start: number): TSegment | null {
  const parts: INumberPart[] = [];
  let end = start;
  for (; end < tokens.length; end++) {
    if (tokens[end] === PAUSE && continuesAfterPause(language, parts, tokens[end + 1])) continue;
    const isSpokenZero = language === "en" && tokens[end] === "oh" && end > start;
    const more = numberParts(language, isSpokenZero ? "zero" : tokens[end]);
    if (!more || (end === start && more[0].kind === "and")) break;
    // "mil gracias" is thanks.
    if (end > start && (longestPhrase(language, tokens, end)?.words.length ?? 0) > 1) break;
    parts.push(...more);
  }
  if (parts.length === 0) return null;
  return {
    kind: "number",
    value: parseNumber(language, parts),
    digits: digitsOf(language, parts),
    words: tokens.slice(start, end),
  };
}

/** "One thousand, two hundred" and "three hundred, and twenty" are one number each. */
function continuesAfterPause(language: Language, parts: INumberPart[], next = ""): boolean {
  const previous = parts[parts.length - 1];
  const following = numberParts(language, next)?.[0];
  if (language !== "en" || previous?.kind !== "word" || !following) return false;
  return previous.value === 1000 || (previous.value === 100 && following.kind === "and");
}

export function has(segments: readonly TSegment[], kind: TSegment["kind"]): boolean {
  return segments.some((part) => part.kind === kind);
}

/** "Un", "bat" and "one" are more often an article or a pronoun than a number. */
export function isArticle(part: TSegment): boolean {
  return part.kind === "number" && part.value === 1 && !/\d/.test(part.words[0]);
}

export function isPolite(part: TSegment): boolean {
  return part.kind === "filler" || part.kind === "request";
}

export function means(part: TSegment, command: TCommand): boolean {
  return part.kind === "command" && part.senses[0] === command;
}

export function isNegative(part: TSegment): boolean {
  return part.kind === "negation" || means(part, "no");
}
