import { attempt } from "@config/logger";
import type { Language } from "@domain/user";
import { getLocales } from "expo-localization";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";

import { findTag, LANGUAGE_TAGS } from "../speech/languageTags";

export interface IRecogniser {
  /** `onDevice` only where the phone has said that audio stays on it. */
  status: "onDevice" | "onlineOnly" | "missing";
  tag: string;
}

/** iOS reports on-device support for the phone's own language alone, and uploads the others. */
async function findOnIphone(language: Language): Promise<IRecogniser> {
  const { locales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  const tag = findTag(locales, language);
  if (!tag) return { status: "missing", tag: LANGUAGE_TAGS[language] };

  const { languageCode, languageTag: phoneTag } = getLocales()[0];
  const isOnDevice =
    languageCode === language &&
    locales.includes(phoneTag) &&
    ExpoSpeechRecognitionModule.supportsOnDeviceRecognition();
  return isOnDevice ? { status: "onDevice", tag: phoneTag } : { status: "onlineOnly", tag };
}

/** Android 13 lists its downloaded models. Older versions list none, and a few reject the call. */
async function findAndroidModel(language: Language): Promise<string | undefined> {
  const support = await attempt("list models", ExpoSpeechRecognitionModule.getSupportedLocales({}));
  return findTag(support?.installedLocales ?? [], language);
}

export async function findRecogniser(language: Language): Promise<IRecogniser> {
  if (Platform.OS === "ios") return findOnIphone(language);
  const model = Platform.OS === "android" ? await findAndroidModel(language) : undefined;
  if (model) return { status: "onDevice", tag: model };
  // Neither Android nor a browser says which languages its online service has until one is tried.
  const status = ExpoSpeechRecognitionModule.isRecognitionAvailable() ? "onlineOnly" : "missing";
  return { status, tag: LANGUAGE_TAGS[language] };
}
