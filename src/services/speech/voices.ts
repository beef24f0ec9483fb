import type { Language } from "@domain/user";
import { getAvailableVoicesAsync, type SpeechOptions, type Voice } from "expo-speech";
import { Platform } from "react-native";

import { isInLanguage, isPreferredTag, LANGUAGE_TAGS } from "./languageTags";

let installed: Voice[] = [];

/** In a browser with no voices this never settles, so nothing may wait for it. */
export async function loadVoices(): Promise<void> {
  // Android also lists voices that need a connection, and so fall silent in a tunnel.
  installed = (await getAvailableVoicesAsync()).filter(
    (voice) => !voice.identifier.includes("network"),
  );
}

function bestVoice(language: Language): Voice | undefined {
  // Android's "es-ES-language" stands for the voice that the user picked in the phone's settings.
  const merit = (voice: Voice): number =>
    (isPreferredTag(voice.language, language) ? 2 : 0) +
    (voice.identifier.endsWith("-language") ? 1 : 0);
  return installed
    .filter((voice) => isInLanguage(voice.language, language))
    .sort((a, b) => merit(b) - merit(a))[0];
}

export type TVoiceStatus = "unknown" | "installed" | "missing";

export function voiceStatus(language: Language): TVoiceStatus {
  if (installed.length === 0) return "unknown";
  return bestVoice(language) ? "installed" : "missing";
}

export function voiceOptions(language: Language): Pick<SpeechOptions, "language" | "voice"> {
  const voice = bestVoice(language);
  // Android reads "es-ES" as an unknown language and falls back to the phone's own.
  if (Platform.OS === "android") return { language, voice: voice?.identifier };
  // Elsewhere a tag alone gives the user's favourite voice, and cannot name a deleted one.
  return { language: voice?.language.replace("_", "-") ?? LANGUAGE_TAGS[language] };
}
