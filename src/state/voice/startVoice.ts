import { onReaderFinished } from "@services/assistive/screenReader";
import { watchLowPowerMode } from "@services/haptics";
import { onFirstTouch } from "@services/speech/firstTouch";
import { AppState } from "react-native";

import { useSettings } from "../settings";
import { onSilence, readerFinished, repeatUnheard } from "./announcer";
import { watchAssistiveSettings } from "./assistive";
import { listenAfter, refreshListening } from "./listening";
import { checkVoiceSupport, useVoiceSupport } from "./support";

let started: Promise<void> | null = null;

function connect(): Promise<void> {
  onSilence(listenAfter);
  onReaderFinished(readerFinished);
  onFirstTouch(repeatUnheard);
  watchLowPowerMode();
  useVoiceSupport.subscribe(refreshListening);
  useSettings.subscribe((settings, before) => {
    if (settings.language !== before.language) void checkVoiceSupport();
    refreshListening();
  });
  AppState.addEventListener("change", (state) => {
    // The user may be back from installing a voice or changing a permission.
    if (state === "active") void checkVoiceSupport();
    refreshListening();
  });
  void checkVoiceSupport();
  return watchAssistiveSettings();
}

/** Settles within milliseconds, once it is known whose voice says the first screen. */
export function startVoice(): Promise<void> {
  return (started ??= connect());
}
