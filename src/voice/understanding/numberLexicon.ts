import type { Language } from "@domain/user";

import { NUMBER_NAMES } from "../numbers/numberNames";
import { numberWords } from "../numbers/numberWords";
import { perLanguage } from "./perLanguage";
import { wordsOf } from "./tokens";

/** One element of a spoken number. */
export interface INumberPart {
  kind: "word" | "figure" | "and";
  /** NaN for a figure that is not a whole number, such as "20.50" or "10:30". */
  value: number;
  /** As written, for figures. */
  digits?: string;
  /** "ciento" is not complete without what follows, nor "cientos" without what precedes. */
  needs?: "rest" | "multiplier";
}

const ENGLISH = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen twenty`;

/** Regional, colloquial and often misspelt forms that the app itself never says. */
const VARIANTS: Record<Language, Record<string, number>> = {
  en: {
    thirty: 30,
    forty: 40,
    fourty: 40,
    fifty: 50,
    sixty: 60,
    seventy: 70,
    eighty: 80,
    ninety: 90,
    ninty: 90,
    hundred: 100,
    thousand: 1000,
  },
  es: { veinti: 20, venti: 20, trenta: 30, sien: 100, trecientos: 300, seicientos: 600 },
  ca: {
    huit: 8,
    desset: 17,
    dihuit: 18,
    devuit: 18,
    denou: 19,
    deneu: 19,
    coranta: 40,
    cinquenta: 50,
    xixanta: 60,
    sixanta: 60,
    huitanta: 80,
  },
  eu: {
    iru: 3,
    laur: 4,
    bortz: 5,
    amar: 10,
    hameka: 11,
    hamabortz: 15,
    hamazortzi: 18,
    hogoi: 20,
    ogei: 20,
    berrogoi: 40,
    hiruogei: 60,
    hirurogoi: 60,
    lauogei: 80,
    laurogoi: 80,
    larogei: 80,
    eun: 100,
    larehun: 400,
    milla: 1000,
  },
  gl: {
    dezases: 16,
    dazaseis: 16,
    dazasete: 17,
    dazaoito: 18,
    dazanove: 19,
    carenta: 40,
    coarenta: 40,
    cincoenta: 50,
    quinentos: 500,
    quinentas: 500,
  },
};

const AND: Record<Language, string> = { en: "and &", es: "y i", ca: "i", eu: "eta ta", gl: "e" };
const HUNDREDS: Partial<Record<Language, string>> = {
  es: "cientos cientas",
  ca: "cents centes",
  gl: "centos centas",
};

/** Shorter words are too close to ordinary ones to be matched by sound: "sen" is not "cen". */
const SHORTEST_BY_SOUND = 5;
const LONGEST_COMPOUND = 48;
/** Basque "the" and "the one of": hogeia, hogeikoa, berrogeita hamarreko billetea. */
const BASQUE_SUFFIX = /e?koa?$|a$/;

interface INumberTables {
  exact: Map<string, INumberPart>;
  bySound: Map<string, INumberPart>;
}

const tables = perLanguage((language): INumberTables => {
  // Speakers of the other languages of Spain, and their recognisers, slip into Spanish numbers.
  const spanish = language === "en" || language === "es" ? [] : entriesOf("es");
  const exact = new Map([...spanish, ...entriesOf(language)]);
  const bySound = new Map([...exact].map(([word, part]) => [soundOf(word), part]));
  return { exact, bySound };
});

function entriesOf(language: Language): [string, INumberPart][] {
  const named = [...Object.entries(VARIANTS[language]), ...spokenNames(language)];
  const entries = named.map(([word, value]): [string, INumberPart] => [
    word,
    { kind: "word", value },
  ]);
  const add = (list: string, part: INumberPart): void =>
    wordsOf(list).forEach((word) => entries.push([word, part]));
  add(AND[language], { kind: "and", value: 0 });
  add(HUNDREDS[language] ?? "", { kind: "word", value: 100, needs: "multiplier" });
  if (language === "es" || language === "gl") {
    add(NUMBER_NAMES[language].hundreds[0], { kind: "word", value: 100, needs: "rest" });
  }
  return entries;
}

/** Every one-word number that the app says, in each gender. */
function spokenNames(language: Language): [string, number][] {
  if (language === "en") return wordsOf(ENGLISH).map((word, value) => [word, value]);
  const upTo = (count: number, step: number): number[] =>
    Array.from({ length: count + 1 }, (_, index) => index * step);
  return [...upTo(29, 1), ...upTo(9, 10), ...upTo(10, 100)].flatMap((value) =>
    (["alone", "masculine", "feminine"] as const).flatMap((form): [string, number][] => {
      const words = wordsOf(numberWords(language, value, form));
      return words.length === 1 ? [[words[0], value]] : [];
    }),
  );
}

/** Merges the spellings that sound alike across Spain: b and v, a silent h, seseo. */
function soundOf(word: string): string {
  return word
    .replace(/h/g, "")
    .replace(/v/g, "b")
    .replace(/z|c(?=[ei])/g, "s")
    .replace(/[qc]/g, "k")
    .replace(/(.)\1/g, "$1");
}

/** The parts of a number that a token holds, or null when it is an ordinary word. */
export function numberParts(language: Language, token: string): INumberPart[] | null {
  if (/^\d/.test(token)) return [{ kind: "figure", value: figureValue(token), digits: token }];
  const { exact, bySound } = tables(language);
  const known = exact.get(token);
  if (known) return [known];
  if (token.length < SHORTEST_BY_SOUND || token.length > LONGEST_COMPOUND) return null;
  const compound = splitCompound(token, exact);
  if (compound || language === "en") return compound;
  // In speech, "hogeita hamar" wears down to "hogeitamar" and "hogetamar".
  const sound = soundOf(token)
    .replace(/oge(?=ta)/, "ogei")
    .replace(/ita(?=m[ae])/, "itaa");
  const parts = splitCompound(sound, bySound);
  if (parts || language !== "eu" || token === "ehuneko") return parts;
  return splitCompound(sound.replace(BASQUE_SUFFIX, ""), bySound);
}

/** Number words run together: "vintecinco", "huitcents", "berrogeitahamar". */
function splitCompound(word: string, table: Map<string, INumberPart>): INumberPart[] | null {
  const splitsFrom: (INumberPart[] | undefined)[] = [];
  splitsFrom[word.length] = [];
  for (let start = word.length - 1; start >= 0; start--) {
    for (let end = word.length; end > start && !splitsFrom[start]; end--) {
      const rest = splitsFrom[end];
      const part = rest && table.get(word.slice(start, end));
      if (rest && part) splitsFrom[start] = [part, ...rest];
    }
  }
  const parts = splitsFrom[0];
  return parts && (parts.length === 1 || parts[0].value > 1) ? parts : null;
}

/** Either mark may group thousands or begin decimals, and only zero decimals leave a whole number. */
function figureValue(figure: string): number {
  const match = /^(0|[1-9]\d{0,8}|[1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})?)(?:([.,])00?)?$/.exec(figure);
  if (!match || (match[2] && match[2] === match[3])) return NaN;
  return Number(match[1].replace(/\D/g, ""));
}
