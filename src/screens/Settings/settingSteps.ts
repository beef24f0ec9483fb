import {
  distanceUnitStep,
  languageStep,
  modeStep,
  stepFreeStep,
  strengthStep,
} from "@screens/Setup/steps/choiceSteps";
import { speechRateStep, stepLengthStep } from "@screens/Setup/steps/levelSteps";
import { pulsesStep } from "@screens/Setup/steps/pulsesStep";
import {
  COMMAND_STEPS,
  missingVoiceStep,
  RECOGNISER_REVIEW_STEPS,
  RECOGNISER_STEPS,
} from "@screens/Setup/steps/voiceSteps";

/** Each setting's own step, then those that a change of it can call for. */
export const SETTING_STEPS = {
  language: [languageStep, missingVoiceStep, ...RECOGNISER_STEPS],
  interactionMode: [modeStep, ...COMMAND_STEPS],
  speechRate: [speechRateStep],
  hapticStrength: [strengthStep],
  commands: RECOGNISER_REVIEW_STEPS,
  pulses: [{ Screen: pulsesStep.Screen }],
  stepFree: [stepFreeStep],
  distanceUnit: [distanceUnitStep],
  stepLengthM: [stepLengthStep],
};

export type TSettingName = keyof typeof SETTING_STEPS;
