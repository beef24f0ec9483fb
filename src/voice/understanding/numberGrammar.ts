import type { Language } from "@domain/user";

import type { INumberPart } from "./numberLexicon";

type TParts = readonly INumberPart[];

/** The parts of "bederatzi mila bederatzi ehun eta laurogei ta hemeretzi". */
const LONGEST_GROUP = 8;

/**
 * The one number that the parts make, or null. Nothing is guessed: "twenty fifty", "one fifty"
 * and "a hundred and" are no number.
 *
 *     number   = [hundreds] "thousand" [["and"] hundreds] | hundreds
 *     hundreds = ([tens] "hundred" | "doscientos") [["and"] tens] | tens
 *     tens     = "twenty" [["and"] unit] | unit | figure
 */
export function parseNumber(language: Language, parts: TParts): number | null {
  if (parts.length === 1 && !parts[0].needs) {
    return parts[0].kind === "and" || Number.isNaN(parts[0].value) ? null : parts[0].value;
  }
  const at = parts.findIndex((part) => part.kind === "word" && part.value === 1000);
  // English alone counts hundreds past nine: "fifteen hundred".
  if (at < 0) return hundreds(language, parts, language === "en" ? 99 : 9);
  const multiplier = at === 0 ? 1 : hundreds(language, parts.slice(0, at), 9);
  const rest = remainder(language, parts.slice(at + 1), (tail) => hundreds(language, tail, 9));
  return multiplier === null || rest === null ? null : multiplier * 1000 + rest;
}

function hundreds(language: Language, parts: TParts, maxMultiplier: number): number | null {
  const at = parts.findIndex((part) => part.kind === "word" && part.value >= 100);
  if (at < 0) return parts.length === 1 ? within(parts[0].value, 999) : tens(language, parts);
  const { value, needs } = parts[at];
  const tail = parts.slice(at + 1);
  if (value >= 1000 || (at > 0 && value !== 100)) return null;
  if (at === 0 && (needs === "multiplier" || (needs === "rest" && tail.length === 0))) return null;
  const multiplier = at === 0 ? 1 : within(tens(language, parts.slice(0, at)), maxMultiplier);
  const rest = remainder(language, tail, (words) => tens(language, words));
  // "twenty hundred" is more likely two amounts than 2,000.
  if (multiplier === null || multiplier % 10 === 0 || rest === null) return null;
  return multiplier * value + rest;
}

function tens(language: Language, parts: TParts): number | null {
  const [first, ...tail] = parts;
  if (!first || first.needs) return null;
  if (tail.length === 0) return within(first.value, 99);
  const isBasque = language === "eu";
  const base = isBasque && first.value % 20 === 0 ? 20 : 10;
  if (first.kind !== "word" || first.value < 20 || first.value % base !== 0) return null;
  const isJoined = tail[0].kind === "and";
  // Basque twenties always take "ta", and English tens never take "and".
  if (isBasque ? !isJoined : isJoined && language === "en") return null;
  const units = tail.slice(isJoined ? 1 : 0);
  const unit = units.length === 1 ? within(units[0].value, base - 1) : null;
  return unit === null ? null : within(first.value + unit, 99);
}

/** What follows "hundred" or "thousand": 0 when nothing does. */
function remainder(
  language: Language,
  parts: TParts,
  parse: (parts: TParts) => number | null,
): number | null {
  if (parts.length === 0) return 0;
  if (parts[0].kind === "and") return parse(parts.slice(1));
  // Without "eta", Basque "ehun bat" is "about a hundred".
  return language === "eu" && parts.length === 1 && parts[0].value === 1 ? null : parse(parts);
}

function within(value: number | null, max: number): number | null {
  return value !== null && value >= 1 && value <= max ? value : null;
}

/** A card's digits however they are grouped: "one two three four", "twelve thirty-four", "12 34". */
export function digitsOf(language: Language, parts: TParts): string {
  let digits = "";
  for (let start = 0; start < parts.length;) {
    let end = Math.min(parts.length, start + LONGEST_GROUP);
    while (end > start + 1 && parseNumber(language, parts.slice(start, end)) === null) end--;
    const written = end === start + 1 ? parts[start].digits?.replace(/\D/g, "") : undefined;
    digits += written ?? parseNumber(language, parts.slice(start, end)) ?? "";
    start = end;
  }
  return digits;
}
