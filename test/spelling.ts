import type { Language } from "@domain/user";
import { loadModule } from "hunspell-asm";
import { readFileSync } from "node:fs";

/** Correct words that a dictionary lacks. A real mistake is mended, never listed here. */
const ACCEPTED: Record<Language | "all", readonly string[]> = {
  all: ["PIN", "GPS", "OpenStreetMap"],
  es: ["isleta", "Reintentar"],
  ca: [],
  eu: ["PINa"],
  gl: ["bolardos", "chip", "novecentas"],
  en: ["Galician"],
};

/** The Spanish dictionary lacks imperatives with a pronoun attached: "confírmalo" is "confirma". */
function withoutPronoun(word: string): string {
  const verb = /^(.*[áéíóú][^aeiou]*u?[aeiou]*[^aeiou]*[ae])(?:me|te|l[aeo]s?)$/.exec(word)?.[1];
  return (
    verb
      ?.normalize("NFD")
      .replace(/\u0301/g, "")
      .normalize() ?? word
  );
}

/** The words of some texts that Hunspell rejects. */
export async function findMisspellings(language: Language, texts: string[]): Promise<string[]> {
  const folder = `node_modules/dictionary-${language === "en" ? "en-gb" : language}`;
  const hunspell = await loadModule();
  const checker = hunspell.create(
    hunspell.mountBuffer(readFileSync(`${folder}/index.aff`), "words.aff"),
    hunspell.mountBuffer(readFileSync(`${folder}/index.dic`), "words.dic"),
  );
  const prose = texts.join(" ").replace(/%\{.*?\}/g, " ");
  const words = new Set(prose.match(/\p{L}+(?:['’·-]\p{L}+)*/gu));
  const accepted = [...ACCEPTED.all, ...ACCEPTED[language]];
  const isCorrect = (word: string): boolean =>
    accepted.includes(word) ||
    checker.spell(word) ||
    (language === "es" && checker.spell(withoutPronoun(word)));
  const misspelt = [...words].filter((word) => !isCorrect(word));
  checker.dispose();
  return misspelt;
}
