import type { IAction } from "@components/page/script";
import { DISTANCE_UNITS, HAPTIC_STRENGTHS, INTERACTION_MODES, LANGUAGES } from "@domain/user";
import { localize } from "@state/localize";
import { useSettings } from "@state/settings";
import { tryPattern } from "@state/voice/announcer";
import { phrase, type IPhrase } from "@voice/phrase";

interface IOption extends Pick<IAction, "label" | "detail" | "names" | "commands"> {
  value: string | boolean;
}

export interface IChoiceSetting {
  name: "language" | "interactionMode" | "hapticStrength" | "stepFree" | "distanceUnit";
  options(): IOption[];
  /** Lets the user feel the new value while it is read back. */
  demonstrate?(readBack: IPhrase): void;
}

export function chosenOption({ name, options }: IChoiceSetting): IOption {
  const all = options();
  return all.find(({ value }) => value === useSettings.getState()[name]) ?? all[0];
}

export const LANGUAGE: IChoiceSetting = {
  name: "language",
  options: () =>
    LANGUAGES.map((value) => {
      // Each language is shown by its own name, for those who cannot read the current one.
      const ownName = phrase(value, `settings.language.${value}`);
      const name = localize(`settings.language.${value}`);
      return { value, label: { text: ownName.text, speech: name.speech } };
    }),
};

export const INTERACTION_MODE: IChoiceSetting = {
  name: "interactionMode",
  options: () =>
    INTERACTION_MODES.map((value) => ({
      value,
      label: localize(`settings.interactionMode.${value}`),
      detail: localize(`settings.interactionMode.detail.${value}`),
    })),
};

export const HAPTIC_STRENGTH: IChoiceSetting = {
  name: "hapticStrength",
  options: () =>
    HAPTIC_STRENGTHS.map((value) => ({
      value,
      label: localize(`settings.hapticStrength.${value}`),
    })),
  demonstrate: (readBack) => tryPattern("left", readBack),
};

export const STEP_FREE: IChoiceSetting = {
  name: "stepFree",
  options: () => [
    { value: true, label: localize("settings.stepFree.yes"), commands: ["yes"] },
    { value: false, label: localize("settings.stepFree.no"), commands: ["no"] },
  ],
};

export const DISTANCE_UNIT: IChoiceSetting = {
  name: "distanceUnit",
  options: () =>
    DISTANCE_UNITS.map((value) => ({ value, label: localize(`settings.distanceUnit.${value}`) })),
};
