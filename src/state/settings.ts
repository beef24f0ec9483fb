import { DEFAULT_PREFERENCES, preferencesSchema } from "@domain/user";
import { z } from "zod";
import { create } from "zustand";

/** The preferences follow the user to other phones; the rest describe this phone alone. */
export const settingsSchema = preferencesSchema.extend({
  isSetUp: z.boolean(),
  usesSpanishVoice: z.boolean(),
  usesSpanishCommands: z.boolean(),
  allowsOnlineRecognition: z.boolean(),
});
export type TSettings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: TSettings = {
  ...DEFAULT_PREFERENCES,
  isSetUp: false,
  usesSpanishVoice: false,
  usesSpanishCommands: false,
  allowsOnlineRecognition: false,
};

export const useSettings = create<TSettings>(() => DEFAULT_SETTINGS);

export function changeSettings(changes: Partial<TSettings>): void {
  useSettings.setState(changes);
}
