import type { Language } from "@domain/user";
import * as Speech from "expo-speech";

import { voiceOptions } from "./voices";

interface ISpeechRequest {
  text: string;
  voiceLanguage: Language;
  rate: number;
  onStart(): void;
  /** May never come. An iPhone can also report a stop as `done`. */
  onEnd(how: "done" | "stopped" | "failed"): void;
}

export function speak({ text, voiceLanguage, rate, onStart, onEnd }: ISpeechRequest): void {
  // Android throws away overlong text without any callback.
  Speech.speak(text.slice(0, Speech.maxSpeechInputLength), {
    ...voiceOptions(voiceLanguage),
    rate,
    onStart,
    onDone: () => onEnd("done"),
    onStopped: () => onEnd("stopped"),
    onError: () => onEnd("failed"),
  });
}

export function stopSpeaking(): void {
  void Speech.stop();
}
