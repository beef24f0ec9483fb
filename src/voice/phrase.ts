import ca from "@assets/translations/ca.json";
import en from "@assets/translations/en.json";
import es from "@assets/translations/es.json";
import eu from "@assets/translations/eu.json";
import gl from "@assets/translations/gl.json";
import type { Language } from "@domain/user";
import { I18n } from "i18n-js";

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

export function phrase(language: Language, key: TPhraseKey, values: TPhraseValues = {}): IPhrase {
  const count = typeof values.count === "number" ? values.count : undefined;
  const template = translations.t(key, { locale: language, count });
  const fill = (form: keyof IPhrase): string =>
    template.replace(PLACEHOLDER, (_placeholder, name: string) => {
      const value = values[name];
      return typeof value === "object" ? value[form] : String(value);
    });
  return { text: fill("text"), speech: fill("speech") };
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
