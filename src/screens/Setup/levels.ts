import { SPEECH_RATE_RANGE, STEP_LENGTH_RANGE_M } from "@domain/user";
import { localize } from "@state/localize";
import { useSettings } from "@state/settings";
import type { IPhrase } from "@voice/phrase";

/** A setting that goes up and down. It is shown in hundredths: per cent, or centimetres. */
export interface ILevelSetting {
  name: "speechRate" | "stepLengthM";
  range: { min: number; max: number };
  stepHundredths: number;
}

export const SPEECH_RATE: ILevelSetting = {
  name: "speechRate",
  range: SPEECH_RATE_RANGE,
  stepHundredths: 25,
};

export const STEP_LENGTH: ILevelSetting = {
  name: "stepLengthM",
  range: STEP_LENGTH_RANGE_M,
  stepHundredths: 5,
};

function hundredthsOf({ name }: ILevelSetting): number {
  return Math.round(useSettings.getState()[name] * 100);
}

export function describeLevel(setting: ILevelSetting): IPhrase {
  return localize(`settings.${setting.name}.value`, { value: hundredthsOf(setting) });
}

export function levelAfter(setting: ILevelSetting, by: 1 | -1): number {
  const wanted = (hundredthsOf(setting) + by * setting.stepHundredths) / 100;
  return Math.min(setting.range.max, Math.max(setting.range.min, wanted));
}
