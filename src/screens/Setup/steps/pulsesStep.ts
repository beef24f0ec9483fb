import { useSettings } from "@state/settings";

import PulsesPage from "../components/PulsesPage";
import type { IStep } from "../step";

export const pulsesStep: IStep = {
  isNeeded: () => useSettings.getState().interactionMode !== "voice",
  Screen: PulsesPage,
};
