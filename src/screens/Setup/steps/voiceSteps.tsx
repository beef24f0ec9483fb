import { changeSettings, useSettings } from "@state/settings";
import { requestMicrophone, useVoiceSupport } from "@state/voice/support";
import { useState, type ReactElement } from "react";

import NoticePage from "../components/NoticePage";
import WayOnPage from "../components/WayOnPage";
import { isNeeded, type IStep, type IStepProps } from "../step";

const wantsCommands = (): boolean => useSettings.getState().interactionMode !== "haptic";
const canListen = (): boolean =>
  wantsCommands() && useVoiceSupport.getState().microphone === "granted";

export const missingVoiceStep: IStep = {
  isNeeded: () =>
    useVoiceSupport.getState().voice === "missing" &&
    !["es", "en"].includes(useSettings.getState().language),
  Screen: (props) => (
    <WayOnPage
      {...props}
      topic="missingVoice"
      icon="account-voice-off"
      onAnswer={(usesSpanishVoice) => changeSettings({ usesSpanishVoice })}
    />
  ),
};

/** Explains the prompt, unless the phone will no longer show it. A refusal gets a way on. */
function MicrophonePages({ onDone, onBack }: IStepProps): ReactElement {
  // Remembered, because Android reports a first refusal as "not asked yet".
  const [isRefused, setIsRefused] = useState(useVoiceSupport.getState().microphone === "denied");
  if (isRefused) {
    return (
      <WayOnPage
        topic="deniedMicrophone"
        icon="microphone-off"
        onAnswer={(isSpoken) => changeSettings({ interactionMode: isSpoken ? "both" : "haptic" })}
        onDone={onDone}
        onBack={onBack}
      />
    );
  }
  return (
    <NoticePage
      topic="microphone"
      icon="microphone"
      ask={requestMicrophone}
      onDone={() => (canListen() ? onDone() : setIsRefused(true))}
      onBack={onBack}
    />
  );
}

const microphoneStep: IStep = {
  isNeeded: () => wantsCommands() && !canListen(),
  Screen: MicrophonePages,
};

const lacksRecogniser = (): boolean =>
  canListen() && useVoiceSupport.getState().recogniser === "missing";
const lacksSpanishToo = (): boolean => useVoiceSupport.getState().spanishRecogniser === "missing";

const noRecogniserStep: IStep = {
  isNeeded: () => lacksRecogniser() && lacksSpanishToo(),
  Screen: (props) => <NoticePage {...props} topic="noRecogniser" icon="ear-hearing-off" />,
};

const spanishCommandsStep: IStep = {
  isNeeded: () => lacksRecogniser() && !lacksSpanishToo(),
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

const firstConsentStep: IStep = {
  ...onlineRecogniserStep,
  isNeeded: () => isNeeded(onlineRecogniserStep) && !useSettings.getState().allowsOnlineRecognition,
};

/** Asks for consent even where it was given, so that it can be taken back. */
export const RECOGNISER_REVIEW_STEPS = [
  noRecogniserStep,
  spanishCommandsStep,
  onlineRecogniserStep,
];
export const RECOGNISER_STEPS = [noRecogniserStep, spanishCommandsStep, firstConsentStep];
export const COMMAND_STEPS = [microphoneStep, ...RECOGNISER_STEPS];
