import { phrase, type IPhrase, type TPhraseKey, type TPhraseValues } from "@voice/phrase";

import { useSettings } from "./settings";

/** A phrase in the user's current language. */
export function localize(key: TPhraseKey, values?: TPhraseValues): IPhrase {
  return phrase(useSettings.getState().language, key, values);
}
