import ca from "@assets/translations/ca.json";
import en from "@assets/translations/en.json";
import es from "@assets/translations/es.json";
import eu from "@assets/translations/eu.json";
import gl from "@assets/translations/gl.json";
import type { Language } from "@domain/user";
import { I18n } from "i18n-js";

import { numberDigits, numberWords, type TNumberForm } from "./numbers/numberWords";

/** One message, written for the eye and for the ear. */
export interface IPhrase {
  text: string;
  speech: string;
}

type TKeysOf<TGroup> = {
  [TName in keyof TGroup & string]: TGroup[TName] extends string | { one: string; other: string }
    ? TName
    : `${TName}.${TKeysOf<TGroup[TName]>}`;
}[keyof TGroup & string];

export type TPhraseKey = TKeysOf<typeof en>;
export type TPhraseValues = Record<string, number | string | IPhrase>;

const translations = new I18n({ ca, en, es, eu, gl });
// Placeholders are filled below in one pass, so that a street's name is never read as a template.
translations.interpolate = (_i18n, template) => template;

const PLACEHOLDER = /%\{(\w+)(:f)?\}/g;

/** A following word that is not a link ("uno de tres") is the noun that the number counts. */
const COUNTED_NOUN =
  /^ (?!(?:de|del|a|al|en|y|i|o|es|és|con|amb|sin|sense|por|per|para)\s|d')[a-zà-ÿ]/;

/** Texts put a plural article before a time, and one o'clock alone takes the singular. */
const ONE_O_CLOCK: Partial<Record<Language, readonly [RegExp, string]>> = {
  es: [/\b([Ll])as (?=una )/g, "$1a "],
  ca: [/\b([Ll])es (?=una )/g, "$1a "],
  gl: [/((?:^| )d?[aáAÁ])s (?=unha )/g, "$1 "],
};

export function phrase(language: Language, key: TPhraseKey, values: TPhraseValues = {}): IPhrase {
  const count = typeof values.count === "number" ? values.count : undefined;
  const template = translations.t(key, { locale: language, count });
  const fill = (form: keyof IPhrase): string =>
    template.replace(PLACEHOLDER, (placeholder, name: string, feminine, at: number) => {
      const value = values[name];
      if (typeof value === "object") return value[form];
      if (typeof value !== "number") return value;
      if (form === "text") return numberDigits(language, value);
      const following = template.slice(at + placeholder.length);
      return numberWords(language, value, feminine ? "feminine" : formBefore(following));
    });
  const article = ONE_O_CLOCK[language];
  const speech = fill("speech");
  return { text: fill("text"), speech: article ? speech.replace(...article) : speech };
}

function formBefore(following: string): TNumberForm {
  return COUNTED_NOUN.test(following) ? "masculine" : "alone";
}

/** Text from the bank or the map, shown and spoken as it came. */
export function verbatim(text: string): IPhrase {
  return { text, speech: text };
}

/** Whole sentences, one after another. One that lacks its full stop gets it. */
export function sentences(...parts: (IPhrase | null | undefined | false)[]): IPhrase {
  const join = (form: keyof IPhrase): string =>
    parts
      .flatMap((part) => (part && part[form] ? [part[form].replace(/([^.?!…:])$/, "$1.")] : []))
      .join(" ");
  return { text: join("text"), speech: join("speech") };
}

/** For a sentence that opens with a number word or a noun that is also used inside others. */
export function capitalised({ text, speech }: IPhrase): IPhrase {
  const raise = (form: string): string => form.charAt(0).toUpperCase() + form.slice(1);
  return { text: raise(text), speech: raise(speech) };
}
