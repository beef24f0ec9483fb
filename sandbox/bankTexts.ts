import ca from "@assets/translations/ca.json";
import en from "@assets/translations/en.json";
import es from "@assets/translations/es.json";
import eu from "@assets/translations/eu.json";
import gl from "@assets/translations/gl.json";
import type { Language } from "@domain/user";

export type TBankText = keyof typeof en.sandboxBank;

const TRANSLATIONS = { ca, en, es, eu, gl };

export function bankTexts(language: Language): Record<TBankText, string> {
  return TRANSLATIONS[language].sandboxBank;
}
