import type { Language } from "@domain/user";

import { digitWords, numberWords } from "./numbers/numberWords";

type TAddressLanguage = Exclude<Language, "en">;
type TExpansion = Partial<Record<TAddressLanguage, string>> & { es: string };

interface IAbbreviation {
  /** Written forms, in lower case and without their dots. */
  forms: string;
  means: TExpansion;
  /** Also an initial or a word, so it is a street type only at the start of an address. */
  onlyFirst?: true;
}

const ABBREVIATIONS: readonly IAbbreviation[] = [
  { forms: "c/ cl/", means: { es: "calle", ca: "carrer" } },
  { forms: "c cl cll", means: { es: "calle", ca: "carrer" }, onlyFirst: true },
  { forms: "r/", means: { es: "rúa" } },
  { forms: "r", means: { es: "rúa" }, onlyFirst: true },
  { forms: "av av/ avd avda avda/", means: { es: "avenida", ca: "avinguda", eu: "etorbidea" } },
  { forms: "avgda", means: { es: "avinguda" } },
  { forms: "etorb", means: { es: "etorbidea" } },
  { forms: "pl pz pza plz plza", means: { es: "plaza", ca: "plaça", gl: "praza" } },
  { forms: "pça", means: { es: "plaça" } },
  { forms: "pr", means: { es: "praza" }, onlyFirst: true },
  { forms: "pº p° pso", means: { es: "paseo", ca: "passeig", eu: "pasealekua" } },
  { forms: "ps", means: { es: "paseo", ca: "passeig" }, onlyFirst: true },
  { forms: "pg", means: { es: "passeig" } },
  { forms: "ctra crta", means: { es: "carretera", eu: "errepidea", gl: "estrada" } },
  { forms: "estr", means: { es: "estrada" } },
  { forms: "pje psje", means: { es: "pasaje", ca: "passatge", gl: "pasaxe" } },
  { forms: "ptge", means: { es: "passatge" } },
  { forms: "rbla", means: { es: "rambla" } },
  { forms: "rda", means: { es: "ronda", gl: "rolda" } },
  { forms: "trav trv", means: { es: "travesía", ca: "travessera", eu: "zeharkalea" } },
  { forms: "gta", means: { es: "glorieta" } },
  { forms: "cno", means: { es: "camino", ca: "camí", gl: "camiño" } },
  { forms: "urb", means: { es: "urbanización", ca: "urbanització" } },
  { forms: "edif", means: { es: "edificio", ca: "edifici" } },
  { forms: "cc", means: { es: "centro comercial", ca: "centre comercial" } },
  { forms: "bº", means: { es: "barrio" } },
  { forms: "km", means: { es: "kilómetro", ca: "quilòmetre", gl: "quilómetro" } },
  { forms: "nº n° núm num", means: { es: "número" } },
  { forms: "zk", means: { es: "zenbakia" } },
  { forms: "sta", means: { es: "Santa" } },
  { forms: "sto", means: { es: "Santo" } },
  { forms: "st", means: { es: "Sant" } },
  { forms: "ntra", means: { es: "Nuestra", ca: "Nostra", gl: "Nosa" } },
  { forms: "sra", means: { es: "Señora", ca: "Senyora" } },
  { forms: "dr", means: { es: "Doctor", gl: "Doutor" } },
  { forms: "gral", means: { es: "General", gl: "Xeneral" } },
  { forms: "mª", means: { es: "María", ca: "Maria" } },
  { forms: "fco", means: { es: "Francisco" } },
];

/** Words that give away the language of an address, which need not be the user's. */
const CLUES: readonly (readonly [TAddressLanguage, RegExp])[] = [
  ["eu", /\b(kalea|etorb|enparantza|zk|z\/g)\b|tx|tz/i],
  ["ca", /\b[dl]['’]|\b(dels|les|sant|major|i|carrer|pg|avgda)\b|[àèòç·]|ny/i],
  ["gl", /\b(do|da|das|rúa|praza|xoán|xeneral)\b/i],
  ["es", /\b(los|las|san|mayor|y|calle)\b|[áñ]|ón/i],
];

const WORD = /[a-zà-ÿ]+(?:\.?[ºª°]|\.c\b)?(?:\.?\/)?\.?/gi;
const NO_NUMBER = /,?\s?\b(?:s\/n[º°]?|z\/g)(?![a-z])\.?/gi;
const ROMAN_NUMERAL = /^[IVX]+$/;
/** Not an ordinal ("1º"), a decimal or a part of a longer code. */
const PLAIN_NUMBER = /(^|[^\d.,]|\D[.,])(\d{1,5})(?![\dºª°]|[.,][\dºª]|(?:st|nd|rd|th|er)\b)/g;

export function addressWords(language: Language, raw: string): string {
  const clue = CLUES.find(([, pattern]) => pattern.test(raw))?.[0];
  const addressLanguage = clue ?? (language === "ca" || language === "gl" ? language : "es");
  const address = withoutCapitals(raw.trim().replace(/\s+/g, " ")).replace(NO_NUMBER, "");
  return address
    .replace(/\bK\.(?= ?(?:,|\d|$))/i, "kalea")
    .replace(/(\S )St\b\.?(?= ?(?:,|\d|$))/, "$1Street")
    .replace(WORD, (word, at: number) =>
      // "C-31" is a road's code, not a "calle".
      expand(word, at === 0 && address[word.length] !== "-", addressLanguage),
    )
    .replace(/(\d) ?- ?(?=\d)/g, "$1, ")
    .replace(/([A-Z])-(?=\d)/g, "$1 ")
    .replace(PLAIN_NUMBER, (_match, before: string, digits: string, at: number, all: string) => {
      const isBeforeLetter = /[a-z]/i.test(all.charAt(at + before.length + digits.length));
      const gap = /[a-z,]/i.test(before.slice(-1)) ? " " : "";
      return before + gap + houseNumber(language, digits) + (isBeforeLetter ? " " : "");
    })
    .replace(/ +(?=[ ,])/g, "")
    .trim();
}

/** Engines spell out short words in capitals, which is how banks often list addresses. */
function withoutCapitals(address: string): string {
  if (address !== address.toUpperCase()) return address;
  return address.replace(/[A-ZÀ-Þ]{2,}/g, (word) =>
    ROMAN_NUMERAL.test(word) ? word : word[0] + word.slice(1).toLowerCase(),
  );
}

function expand(word: string, isFirst: boolean, language: TAddressLanguage): string {
  const form = word.toLowerCase().replace(/\./g, "");
  const found = ABBREVIATIONS.find(
    ({ forms, onlyFirst }) => (isFirst || !onlyFirst) && ` ${forms} `.includes(` ${form} `),
  );
  return found ? `${found.means[language] ?? found.means.es} ` : word;
}

function houseNumber(language: Language, digits: string): string {
  const isPostcode = digits.length === 5;
  return isPostcode ? digitWords(language, digits) : numberWords(language, Number(digits), "alone");
}
