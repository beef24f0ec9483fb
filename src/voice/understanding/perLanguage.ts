import type { Language } from "@domain/user";

/** Builds a language's table on first use, so that start-up pays for none. */
export function perLanguage<T>(build: (language: Language) => T): (language: Language) => T {
  const built: Partial<Record<Language, T>> = {};
  return (language) => (built[language] ??= build(language));
}
