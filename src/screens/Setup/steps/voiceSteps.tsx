import { changeSettings, useSettings } from "@state/settings";
import { requestMicrophone, useVoiceSupport } from "@state/voice/support";

import NoticePage from "../components/NoticePage";
import WayOnPage from "../components/WayOnPage";
import type { IStep } from "../step";

const isSpanish = (): boolean => useSettings.getState().language === "es";
const wantsCommands = (): boolean => useSettings.getState().interactionMode !== "haptic";
const canListen = (): boolean =>
  wantsCommands() && useVoiceSupport.getState().microphone === "granted";

export const missingVoiceStep: IStep = {
  isNeeded: () =>
    useVoiceSupport.getState().voice === "missing" &&
    !isSpanish() &&
    useSettings.getState().language !== "en",
  Screen: (props) => (
    <WayOnPage
      {...props}
      topic="missingVoice"
      icon="account-voice-off"
      onAnswer={(usesSpanishVoice) => changeSettings({ usesSpanishVoice })}
    />
  ),
};

const microphoneStep: IStep = {
  isNeeded: () => wantsCommands() && useVoiceSupport.getState().microphone !== "granted",
  Screen: (props) => (
    <NoticePage {...props} topic="microphone" icon="microphone" ask={requestMicrophone} />
  ),
};

const deniedMicrophoneStep: IStep = {
  isNeeded: () => useVoiceSupport.getState().microphone === "denied",
  Screen: (props) => (
    <WayOnPage
      {...props}
      topic="deniedMicrophone"
      icon="microphone-off"
      onAnswer={(isSpoken) => changeSettings({ interactionMode: isSpoken ? "both" : "haptic" })}
    />
  ),
};

const missingRecogniserStep: IStep = {
  isNeeded: () =>
    canListen() && !isSpanish() && useVoiceSupport.getState().recogniser === "missing",
  Screen: (props) => (
    <WayOnPage
      {...props}
      topic="missingRecogniser"
      icon="ear-hearing-off"
      onAnswer={(usesSpanishCommands) => changeSettings({ usesSpanishCommands })}
    />
  ),
};

const onlineRecogniserStep: IStep = {
  isNeeded: () => {
    const { recogniser, spanishRecogniser } = useVoiceSupport.getState();
    const inUse =
      useSettings.getState().usesSpanishCommands && recogniser === "missing"
        ? spanishRecogniser
        : recogniser;
    return canListen() && inUse === "onlineOnly";
  },
  Screen: (props) => (
    <WayOnPage
      {...props}
      topic="onlineRecogniser"
      icon="cloud-upload-outline"
      onAnswer={(allowsOnlineRecognition) => changeSettings({ allowsOnlineRecognition })}
    />
  ),
};

export const RECOGNISER_STEPS = [missingRecogniserStep, onlineRecogniserStep];
export const COMMAND_STEPS = [microphoneStep, deniedMicrophoneStep, ...RECOGNISER_STEPS];
