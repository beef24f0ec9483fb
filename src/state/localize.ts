import { phrase, type IPhrase, type TPhraseKey, type TPhraseValues } from "@voice/phrase";

import { useSettings } from "./settings";

/** A phrase in the user's current language. */
export function localize(key: TPhraseKey, values?: TPhraseValues): IPhrase {
  return phrase(useSettings.getState().language, key, values);
}

/** `localize` for a component, which then follows a change of language. */
export function useLocalize(): typeof localize {
  useSettings((settings) => settings.language);
  return localize;
}
