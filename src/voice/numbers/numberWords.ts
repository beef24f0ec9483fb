import type { Language } from "@domain/user";

import { NUMBER_NAMES, type TSpelledLanguage } from "./numberNames";

/** Alone ("veintiuno"), or before a masculine ("veintiún") or feminine ("veintiuna") noun. */
export type TNumberForm = "alone" | "masculine" | "feminine";

type TRomanceLanguage = Exclude<TSpelledLanguage, "eu">;
type TEndings = readonly (readonly [RegExp, string])[];

const LARGEST_SPELLED = 999_999;

const INFLECTIONS: Record<TRomanceLanguage, Partial<Record<TNumberForm, TEndings>>> = {
  es: {
    masculine: [
      [/veintiuno$/, "veintiún"],
      [/uno$/, "un"],
    ],
    feminine: [
      [/uno$/, "una"],
      [/ientos/, "ientas"],
    ],
  },
  ca: {
    masculine: [[/\bu$/, "un"]],
    feminine: [
      [/\bu$/, "una"],
      [/\bdos\b/g, "dues"],
      [/cents/, "centes"],
    ],
  },
  gl: {
    feminine: [
      [/\bun$/, "unha"],
      [/dous$/, "dúas"],
      [/douscentos/, "duascentas"],
      [/centos/, "centas"],
    ],
  },
};

/** A number for the eye, to two decimals at most. */
export function numberDigits(language: Language, value: number): string {
  const digits = String(Math.round(value * 100) / 100);
  return language === "en" ? digits : digits.replace(".", ",");
}

/** A number for the ear. Engines do not inflect digits, and a stand-in voice misreads them. */
export function numberWords(language: Language, value: number, form: TNumberForm): string {
  const digits = numberDigits(language, value);
  if (language === "en" || !(Math.abs(value) <= LARGEST_SPELLED)) return digits;
  const { small, minus, decimalMark } = NUMBER_NAMES[language];
  if (digits.startsWith("-")) return `${minus} ${numberWords(language, -value, form)}`;

  const [whole, decimals] = digits.split(",");
  if (!decimals) return spell(language, Number(whole), form);
  const zero = decimals.startsWith("0") ? `${small[0]} ` : "";
  const fraction = spell(language, Number(decimals), form);
  return `${spell(language, Number(whole), "alone")} ${decimalMark} ${zero}${fraction}`;
}

export function digitWords(language: Language, digits: string): string {
  return (digits.match(/\d/g) ?? [])
    .map((digit) => numberWords(language, Number(digit), "alone"))
    .join(" ");
}

function spell(language: TSpelledLanguage, value: number, form: TNumberForm): string {
  if (value === 0) return NUMBER_NAMES[language].small[0];
  return language === "eu" ? spellBasque(value) : spellRomance(language, value, form);
}

function spellRomance(language: TRomanceLanguage, value: number, form: TNumberForm): string {
  const thousands = Math.floor(value / 1000);
  const multiplierForm = form === "alone" ? "masculine" : form;
  return [
    thousands > 1 && romanceGroup(language, thousands, multiplierForm),
    thousands > 0 && NUMBER_NAMES[language].thousand,
    romanceGroup(language, value % 1000, form),
  ]
    .filter(Boolean)
    .join(" ");
}

/** Up to 999; nothing for 0. */
function romanceGroup(language: TRomanceLanguage, value: number, form: TNumberForm): string {
  const { hundreds, bareHundred } = NUMBER_NAMES[language];
  if (value === 100) return bareHundred;
  const plain = [
    value > 100 && hundreds[Math.floor(value / 100) - 1],
    value % 100 > 0 && romanceTens(language, value % 100),
  ]
    .filter(Boolean)
    .join(" ");
  const endings = INFLECTIONS[language][form] ?? [];
  return endings.reduce((words, [ending, inflected]) => words.replace(ending, inflected), plain);
}

function romanceTens(language: TRomanceLanguage, value: number): string {
  const { small, tens } = NUMBER_NAMES[language];
  if (value < small.length) return small[value];
  const ten = tens[Math.floor(value / 10) - 2];
  if (value % 10 === 0) return ten;
  const joint = { es: " y ", gl: " e ", ca: value < 30 ? "-i-" : "-" }[language];
  return ten + joint + small[value % 10];
}

/** "eta" comes before the last part only: mila eta berrehun, but mila berrehun eta bat. */
function spellBasque(value: number): string {
  const { hundreds, thousand } = NUMBER_NAMES.eu;
  const thousands = Math.floor(value / 1000);
  const parts = [
    thousands > 1 ? `${spellBasque(thousands)} ${thousand}` : thousands === 1 && thousand,
    value % 1000 >= 100 && hundreds[Math.floor((value % 1000) / 100) - 1],
    value % 100 > 0 && basqueTwenties(value % 100),
  ].filter(Boolean);
  const last = parts.pop();
  return parts.length > 0 ? `${parts.join(" ")} eta ${last}` : `${last}`;
}

function basqueTwenties(value: number): string {
  const { small, tens } = NUMBER_NAMES.eu;
  if (value < 20) return small[value];
  const twenties = tens[Math.floor(value / 20) - 1];
  return value % 20 === 0 ? twenties : `${twenties}ta ${small[value % 20]}`;
}
