import type { Language } from "@domain/user";

export const LANGUAGE_TAGS: Record<Language, string> = {
  es: "es-ES",
  ca: "ca-ES",
  eu: "eu-ES",
  gl: "gl-ES",
  en: "en-GB",
};

const normalise = (tag: string): string => tag.toLowerCase().replace("_", "-");

export function isInLanguage(tag: string, language: Language): boolean {
  return normalise(tag).split("-")[0] === language;
}

/** Whether it is the regional form that the app is written in. */
export function isPreferredTag(tag: string, language: Language): boolean {
  return normalise(tag) === normalise(LANGUAGE_TAGS[language]);
}

/** The preferred tag if it is there, or else another region's. */
export function findTag(tags: string[], language: Language): string | undefined {
  return (
    tags.find((tag) => isPreferredTag(tag, language)) ??
    tags.find((tag) => isInLanguage(tag, language))
  );
}
