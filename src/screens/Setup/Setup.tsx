import { changeSettings } from "@state/settings";
import type { ReactElement } from "react";

import { languageStep, modeStep, stepFreeStep } from "./steps/choiceSteps";
import { speechRateStep } from "./steps/levelSteps";
import {
  backgroundLocationStep,
  locationStep,
  lockedPhoneStep,
  notificationsStep,
} from "./steps/locationSteps";
import { pulsesStep } from "./steps/pulsesStep";
import { COMMAND_STEPS, missingVoiceStep } from "./steps/voiceSteps";
import StepSequence from "./StepSequence";

// The microphone comes early, so that the rest can be answered by voice.
const STEPS = [
  languageStep,
  missingVoiceStep,
  modeStep,
  ...COMMAND_STEPS,
  speechRateStep,
  stepFreeStep,
  locationStep,
  notificationsStep,
  backgroundLocationStep,
  pulsesStep,
  lockedPhoneStep,
];

export default function Setup(): ReactElement {
  return <StepSequence steps={STEPS} onFinish={() => changeSettings({ isSetUp: true })} />;
}
