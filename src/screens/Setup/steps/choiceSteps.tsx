import {
  DISTANCE_UNIT,
  HAPTIC_STRENGTH,
  INTERACTION_MODE,
  LANGUAGE,
  STEP_FREE,
  type IChoiceSetting,
} from "../choices";
import ChoicePage from "../components/ChoicePage";
import type { IStep } from "../step";

function choiceStep(setting: IChoiceSetting): IStep {
  return { Screen: (props) => <ChoicePage {...props} setting={setting} /> };
}

export const languageStep = choiceStep(LANGUAGE);
export const modeStep = choiceStep(INTERACTION_MODE);
export const strengthStep = choiceStep(HAPTIC_STRENGTH);
export const stepFreeStep = choiceStep(STEP_FREE);
export const distanceUnitStep = choiceStep(DISTANCE_UNIT);
