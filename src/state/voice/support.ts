import type { Language } from "@domain/user";
import {
  askForMicrophone,
  microphonePermission,
  type TMicrophone,
} from "@services/listening/microphone";
import { findRecogniser, type IRecogniser } from "@services/listening/recognisers";
import { loadVoices, voiceStatus, type TVoiceStatus } from "@services/speech/voices";
import { create } from "zustand";

import { localize } from "../localize";
import { changeSettings, useSettings } from "../settings";
import { announce } from "./announcer";

type TRecogniserStatus = "unknown" | IRecogniser["status"];

/** What this phone has for the current language. */
interface IVoiceSupport {
  voice: TVoiceStatus;
  recogniser: TRecogniserStatus;
  /** What `usesSpanishCommands` would listen with. */
  spanishRecogniser: TRecogniserStatus;
  microphone: TMicrophone;
}

export const useVoiceSupport = create<IVoiceSupport>(() => ({
  voice: "unknown",
  recogniser: "unknown",
  spanishRecogniser: "unknown",
  microphone: "unasked",
}));

const recognisers: Partial<Record<Language, IRecogniser>> = {};
const refusedOnline = new Set<Language>();
let languageWarnedAbout: Language | null = null;

/** Setup explains a missing voice. This covers one deleted since, or a language set elsewhere. */
function warnOfMissingVoice(): void {
  const { language, isSetUp, usesSpanishVoice } = useSettings.getState();
  if (voiceStatus(language) !== "missing" || languageWarnedAbout === language) return;
  if (!isSetUp || (usesSpanishVoice && language !== "es" && language !== "en")) return;
  languageWarnedAbout = language;
  announce({
    topic: "missingVoice",
    priority: "screen",
    channel: "trip",
    repeatsIfCut: true,
    compose: () =>
      useSettings.getState().language === language
        ? { phrase: localize("system.voiceMissing") }
        : null,
  });
}

function publish(): void {
  const { language } = useSettings.getState();
  useVoiceSupport.setState({
    voice: voiceStatus(language),
    recogniser: recognisers[language]?.status ?? "unknown",
    spanishRecogniser: recognisers.es?.status ?? "unknown",
  });
  warnOfMissingVoice();
}

export async function checkMicrophone(): Promise<void> {
  useVoiceSupport.setState({ microphone: await microphonePermission() });
}

async function checkRecogniser(language: Language): Promise<void> {
  const found = await findRecogniser(language);
  const isRefused = found.status === "onlineOnly" && refusedOnline.has(language);
  recognisers[language] = isRefused ? { ...found, status: "missing" } : found;
  publish();
}

/** Settles without the voices, which some browsers never list. What fails stays "unknown". */
export async function checkVoiceSupport(): Promise<void> {
  publish();
  loadVoices().then(publish, publish);
  const languages = new Set<Language>([useSettings.getState().language, "es"]);
  await Promise.allSettled([checkMicrophone(), ...[...languages].map(checkRecogniser)]);
}

/** Asks without touching the mode, so that a refusal on the way never silences directions. */
export async function askMicrophonePermission(): Promise<boolean> {
  const isGranted = await askForMicrophone();
  useVoiceSupport.setState({ microphone: isGranted ? "granted" : "denied" });
  return isGranted;
}

/** For setup: a refusal turns commands off and leaves touch and vibration. */
export async function requestMicrophone(): Promise<boolean> {
  const isGranted = await askMicrophonePermission();
  if (!isGranted) changeSettings({ interactionMode: "haptic" });
  return isGranted;
}

/** An online recogniser admits that it lacks a language only when it is tried. */
export function markRecogniserMissing(language: Language): void {
  const known = recognisers[language];
  if (known?.status === "onlineOnly") refusedOnline.add(language);
  if (known) recognisers[language] = { ...known, status: "missing" };
  publish();
}

interface ICommandRecogniser {
  language: Language;
  recogniser: IRecogniser;
}

/** What the user has agreed to be heard by, or why there is nothing. */
export function commandRecogniser(): ICommandRecogniser | "needsConsent" | "missing" | "unknown" {
  const settings = useSettings.getState();
  const languages: Language[] = [settings.language];
  if (settings.usesSpanishCommands) languages.push("es");
  const candidates = languages.flatMap((language) => {
    const recogniser = recognisers[language];
    return recogniser && recogniser.status !== "missing" ? [{ language, recogniser }] : [];
  });
  const allowed = candidates.find(
    ({ recogniser }) => recogniser.status === "onDevice" || settings.allowsOnlineRecognition,
  );
  if (allowed) return allowed;
  if (candidates.length > 0) return "needsConsent";
  return recognisers[settings.language] ? "missing" : "unknown";
}
