import { attempt } from "@config/logger";
import {
  languageSchema,
  preferencesSchema,
  type Language,
  type Preferences,
  type User,
} from "@domain/user";
import { storedValue } from "@storage/storedValue";
import { getLocales } from "expo-localization";
import { z } from "zod";
import { shallow } from "zustand/shallow";

import { changeSettings, DEFAULT_SETTINGS, settingsSchema, useSettings } from "../settings";
import { bank } from "./bank";
import { isSignedIn, useSession } from "./sessionStore";

// Partial, so that a setting added later takes its default and the others are kept.
const storedSettings = storedValue(
  "settings",
  z.object({ settings: settingsSchema.partial(), isUnsent: z.boolean() }),
);

/** The server has not yet heard of the latest change, so the phone's preferences win. */
let isUnsent = false;
let isSending = false;

const currentPreferences = (): Preferences => preferencesSchema.parse(useSettings.getState());

function phoneLanguage(): Language {
  const spoken = getLocales().flatMap(
    ({ languageCode }) => languageSchema.safeParse(languageCode).data ?? [],
  );
  return spoken[0] ?? DEFAULT_SETTINGS.language;
}

function save(hasUnsentChanges: boolean): void {
  isUnsent = hasUnsentChanges;
  void storedSettings.write({ settings: useSettings.getState(), isUnsent });
}

/** One request at a time, so that an older change cannot overtake a newer one. */
async function sendPreferences(): Promise<void> {
  if (isSending) return;
  isSending = true;
  while (isUnsent && isSignedIn()) {
    const sent = currentPreferences();
    if (!(await attempt("save the preferences", bank().savePreferences(sent)))) break;
    if (shallow(sent, currentPreferences())) save(false);
  }
  isSending = false;
}

export async function restoreSettings(): Promise<void> {
  const stored = await storedSettings.read();
  isUnsent = stored?.isUnsent ?? false;
  changeSettings({ language: phoneLanguage(), ...stored?.settings });
  useSettings.subscribe((settings, previous) => {
    const haveChanged = !shallow(
      preferencesSchema.parse(settings),
      preferencesSchema.parse(previous),
    );
    save(isUnsent || (haveChanged && useSession.getState().user !== null));
    void sendPreferences();
  });
}

/** Takes the server's preferences, or gives it the phone's when it has none or older ones. */
export function reconcilePreferences(user: User): void {
  if (!user.hasSavedPreferences) save(true);
  if (isUnsent) void sendPreferences();
  else changeSettings(preferencesSchema.parse(user));
}

/** So that one user's changes are never sent to the next user's account. */
export function forgetUnsentPreferences(): void {
  save(false);
}
