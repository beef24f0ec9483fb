import LevelPage from "../components/LevelPage";
import { SPEECH_RATE, STEP_LENGTH, type ILevelSetting } from "../levels";
import type { IStep } from "../step";

function levelStep(setting: ILevelSetting): IStep {
  return { Screen: (props) => <LevelPage {...props} setting={setting} /> };
}

export const speechRateStep = levelStep(SPEECH_RATE);
export const stepLengthStep = levelStep(STEP_LENGTH);
