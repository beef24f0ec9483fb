import { CENTS_PER_EURO } from "@domain/amount";
import type { Language } from "@domain/user";

import { addressWords } from "./addressWords";
import { digitWords, numberDigits, numberWords } from "./numbers/numberWords";
import { phrase, verbatim, type IPhrase, type TPhraseKey } from "./phrase";

/** A position is never sure enough for "0 metres". */
export const FEW_METRES = 5;

const CONJUNCTIONS: Record<Language, { and: string; or: string }> = {
  es: { and: "y", or: "o" },
  ca: { and: "i", or: "o" },
  eu: { and: "eta", or: "edo" },
  gl: { and: "e", or: "ou" },
  en: { and: "and", or: "or" },
};

const MONTHS = [
  "measure.date.january",
  "measure.date.february",
  "measure.date.march",
  "measure.date.april",
  "measure.date.may",
  "measure.date.june",
  "measure.date.july",
  "measure.date.august",
  "measure.date.september",
  "measure.date.october",
  "measure.date.november",
  "measure.date.december",
] as const;

const BASQUE_HOURS = [
  "ordu bata",
  "ordu biak",
  "hirurak",
  "laurak",
  "bostak",
  "seiak",
  "zazpiak",
  "zortziak",
  "bederatziak",
  "hamarrak",
  "hamaikak",
  "hamabiak",
];

/** A street, address or stop name: shown as it came, and said without abbreviations. */
export function spokenAddress(language: Language, raw: string): IPhrase {
  return { text: raw, speech: addressWords(language, raw) };
}

/** Said one digit at a time, as a card's last four are. */
export function spokenDigits(language: Language, digits: string): IPhrase {
  return { text: digits, speech: digitWords(language, digits) };
}

/** Shown as "14:05" and said as people say it. The article ("a las") belongs to the sentence. */
export function spokenClockTime(language: Language, time: string): IPhrase {
  const match = /^(\d{1,2}):([0-5]\d)/.exec(time);
  if (!match) return verbatim(time);
  const hourOfDay = Number(match[1]) % 24;
  const onDial = hourOfDay % 12 || 12;
  const hour =
    language === "eu" ? BASQUE_HOURS[onDial - 1] : numberWords(language, onDial, "feminine");
  const minute = minuteOnClock(language, onDial, match[2]);
  const onClock =
    match[2] === "00" ? hour : phrase(language, "measure.clock.pastHour", { hour, minute });
  return { text: time, speech: phrase(language, partOfDay(hourOfDay), { time: onClock }).speech };
}

/** Without its noun, "diez y seis" would be heard as sixteen. */
function minuteOnClock(
  language: Language,
  hour: number,
  digits: string,
): IPhrase | number | string {
  if (language === "en") return digits;
  const count = Number(digits);
  return hour === 10 && count < 10 ? phrase(language, "measure.minutes", { count }) : count;
}

function partOfDay(hour: number): TPhraseKey {
  if (hour === 0 || hour >= 21) return "measure.clock.night";
  if (hour < 6) return "measure.clock.smallHours";
  if (hour < 12) return "measure.clock.morning";
  if (hour === 12) return "measure.clock.midday";
  return hour < 19 ? "measure.clock.afternoon" : "measure.clock.evening";
}

export function euros(language: Language, cents: number): IPhrase {
  const whole = phrase(language, "measure.euros", { count: Math.floor(cents / CENTS_PER_EURO) });
  const rest = cents % CENTS_PER_EURO;
  const digits = numberDigits(language, cents / CENTS_PER_EURO);
  const text = `${rest > 0 && rest % 10 === 0 ? `${digits}0` : digits} €`;
  if (rest === 0) return { text, speech: whole.speech };
  const parts = { euros: whole, cents: phrase(language, "measure.cents", { count: rest }) };
  return { text, speech: phrase(language, "measure.eurosAndCents", parts).speech };
}

/** Rounded as a walker would: to the metre, then to ten metres, then to a tenth of a kilometre. */
export function walkingDistance(language: Language, metres: number): IPhrase {
  if (metres < FEW_METRES) return phrase(language, "measure.fewMetres");
  const rounded = metres < 100 ? Math.round(metres) : Math.round(metres / 10) * 10;
  if (rounded < 1000) return phrase(language, "measure.metres", { count: rounded });
  const kilometres = metres < 10_000 ? Math.round(metres / 100) / 10 : Math.round(metres / 1000);
  return phrase(language, "measure.kilometres", { count: kilometres });
}

export function duration(language: Language, seconds: number): IPhrase {
  const wholeSeconds = Math.max(0, Math.round(seconds));
  if (wholeSeconds < 60) return phrase(language, "measure.seconds", { count: wholeSeconds });
  const allMinutes = Math.round(wholeSeconds / 60);
  const minutes = phrase(language, "measure.minutes", { count: allMinutes % 60 });
  if (allMinutes < 60) return minutes;
  const hours = phrase(language, "measure.hours", { count: Math.floor(allMinutes / 60) });
  return allMinutes % 60 === 0 ? hours : listOf(language, [hours, minutes], "and");
}

/** "5 minutes ago", in the largest unit that fits. */
export function age(language: Language, ms: number): IPhrase {
  const minutes = Math.floor(ms / 60_000);
  if (minutes < 1) return phrase(language, "measure.underAMinuteAgo");
  const ago = (unit: TPhraseKey, count: number): IPhrase =>
    phrase(language, "measure.ago", { time: phrase(language, unit, { count }) });
  const hours = Math.floor(minutes / 60);
  if (hours < 1) return ago("measure.minutes", minutes);
  return hours < 24 ? ago("measure.hours", hours) : ago("measure.days", Math.floor(hours / 24));
}

/** Day and month, in the phone's time zone. */
export function calendarDate(language: Language, date: Date): IPhrase {
  return phrase(language, MONTHS[date.getMonth()], { day: date.getDate() });
}

export function listOf(
  language: Language,
  phrases: readonly IPhrase[],
  kind: "and" | "or",
): IPhrase {
  if (phrases.length < 2) return phrases[0] ?? verbatim("");
  const last = phrases[phrases.length - 1];
  const conjunction = conjunctionBefore(language, kind, last.speech);
  const join = (form: keyof IPhrase): string => {
    const others = phrases.slice(0, -1).map((item) => item[form]);
    return `${others.join(", ")} ${conjunction} ${last[form]}`;
  };
  return { text: join("text"), speech: join("speech") };
}

/** Spanish avoids saying the same vowel twice: "ayuda e historial", "siete u ocho". */
function conjunctionBefore(language: Language, kind: "and" | "or", next: string): string {
  if (language === "es" && kind === "and" && /^h?[ií](?![aeo])/i.test(next)) return "e";
  if (language === "es" && kind === "or" && /^h?[oó]/i.test(next)) return "u";
  return CONJUNCTIONS[language][kind];
}
