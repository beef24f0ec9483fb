import type { Language } from "@domain/user";

import type { TCommand, TUnderstanding } from "../command";
import { withoutAsides } from "./asides";
import { numberParts } from "./numberLexicon";
import { isArticle, isPolite, means, type TSegment } from "./segments";

const COMMANDS_WITH_AMOUNT: readonly TCommand[] = ["withdraw", "yes", "choose", "otherAmount"];
/** Words that may stand somewhere around "I want fifty euros" without being known. */
const MAX_STRAY_WORDS = 2;
/** A sentence that ends in one of these was cut short: "fifty euros and". */
const UNFINISHED = /^(?:and|y|i|e|eta|con|amb|with|to|for)$/;
/** What an English recogniser writes for "two" and "four". */
const SOUNDS_LIKE_DIGIT = /^(?:to|for)$/;
/** A noun in "cancela la reserva", but an order before a sum. */
const RESERVE = "reserva";
/** "Con veinte me vale": twenty will do. */
const WITH = /^(?:con|amb)$/;

/**
 * The sum of euros that was asked for, or null when the utterance is not about one. A wrong
 * amount is worse than none, so any doubt is asked again.
 */
export function findAmount(language: Language, heard: readonly TSegment[]): TUnderstanding | null {
  const all = withoutAsides(language, heard).filter(
    (part, at, parts) => !isEchoed(part, parts[at + 1], parts[at + 2]),
  );
  const said: TSegment[] = all.filter((part) => part.kind !== "pause");
  const isBeside = (part: TSegment, kind: TSegment["kind"]): boolean =>
    [-1, 1].some((side) => said[said.indexOf(part) + side]?.kind === kind);
  const isCounting = (part: TSegment): boolean =>
    !isArticle(part) || said.length === 1 || isBeside(part, "euro") || isBeside(part, "number");
  const numbers = said.filter((part) => part.kind === "number" && isCounting(part));
  const [number] = numbers;
  if (number?.kind !== "number") return null;
  if (numbers.length > 1 || number.value === null) return { intent: "ambiguous" };

  if (!fitsSentence(number, said, isBeside(number, "euro"))) return null;
  // Basque puts its verb last, so what precedes the sum is no clue.
  if (language !== "eu" && followsUnknownVerb(said.slice(0, said.indexOf(number)))) return null;
  if (mayHaveLostPart(language, all, all.indexOf(number))) return { intent: "ambiguous" };
  return { intent: "amount", euros: number.value };
}

/** "Sixty, sixty euros" says one number twice. */
function isEchoed(part: TSegment, gap?: TSegment, echo?: TSegment): boolean {
  if (part.kind !== "number" || gap?.kind !== "pause" || echo?.kind !== "number") return false;
  return part.words.join() === echo.words.join();
}

/** Unknown words need both "euros" and a request, or "he owes me fifty euros" would be an amount. */
function fitsSentence(number: TSegment, said: readonly TSegment[], saysEuros: boolean): boolean {
  const rest = said.filter(
    (part) => part !== number && !isWrapping(part) && !(saysEuros && isCardType(part)),
  );
  if (rest.length === 0) return true;
  if (!said.some(isRequest)) return false;
  if (saysEuros) return areHarmless(rest);
  const previous: TSegment | undefined = said[said.indexOf(number) - 1];
  return rest.length === 1 && rest[0] === previous && WITH.test(previous.words[0]);
}

/** The verb nearest the sum decides: "I want to return the fifty euros" asks for nothing. */
function followsUnknownVerb(before: readonly TSegment[]): boolean {
  return (
    before.filter((part) => part.kind === "unknown" || isRequest(part)).pop()?.kind === "unknown"
  );
}

function isRequest(part: TSegment): boolean {
  return part.kind === "request" || means(part, "withdraw") || part.words[0] === RESERVE;
}

function isWrapping(part: TSegment): boolean {
  // "With my debit card" goes with an amount, but "debit 4320" names a card.
  if (isCardType(part)) return part.words.length > 1;
  if (part.kind === "command") return COMMANDS_WITH_AMOUNT.includes(part.senses[0]);
  return isPolite(part) || isRequest(part) || part.kind === "euro" || isArticle(part);
}

function isCardType(part: TSegment): boolean {
  return means(part, "debit") || means(part, "credit");
}

function areHarmless(rest: readonly TSegment[]): boolean {
  const strays = rest.filter((part) => part.kind !== "link");
  const isPlainWord = ({ kind, words }: TSegment): boolean =>
    (kind === "unknown" || kind === "without") && /^[a-z]/.test(words[0]);
  return strays.length <= MAX_STRAY_WORDS && strays.every(isPlainWord);
}

/** Whether a neighbouring word could be a misheard or cut-off piece of the number. */
function mayHaveLostPart(language: Language, all: readonly TSegment[], at: number): boolean {
  const before = all.slice(0, at).filter((part) => part.kind !== "euro");
  const previous = before[before.length - 1];
  const next: TSegment | undefined = all[at + 1];
  const previousWord = previous?.words[previous.words.length - 1];

  if (previous?.kind === "unknown" || previous?.kind === "without") return true;
  // "Dos mil gracias" may hold a thousand, but the "y" of "y ya está" joins no number.
  const following = next && numberParts(language, next.words[0]);
  if (next?.kind === "unknown" || following?.some(({ kind }) => kind !== "and")) return true;
  // "… y cinco" is the tail of a number whose head was lost or not understood.
  const head: TSegment | undefined = before[before.length - 2];
  const followsNumberWord = previous && numberParts(language, previousWord);
  if (followsNumberWord && (!head || head.kind === "unknown")) return true;
  if (language === "en" && hasHomophone(before, all[at].words[0], next)) return true;
  const last = all.filter((part) => part.kind !== "pause").pop();
  return last?.words.length === 1 && UNFINISHED.test(last.words[0]);
}

/** "To hundred" is two hundred, "to fifty" 250, and "forty to euros" forty-two. */
function hasHomophone(before: readonly TSegment[], first: string, next?: TSegment): boolean {
  const previous = before[before.length - 1]?.words.join(" ") ?? "";
  if (/\b(?:to|for)$/.test(previous) && /^(?:hundred|thousand)$/.test(first)) return true;
  if (previous === "to" || (previous === "for" && before.length === 1)) return true;
  return SOUNDS_LIKE_DIGIT.test(next?.words.join(" ") ?? "");
}
