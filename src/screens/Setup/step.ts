import type { ComponentType } from "react";

export interface IStepProps {
  onDone(): void;
  onBack?: () => void;
}

/** One question of the first-run setup. Settings asks the same questions again. */
export interface IStep {
  Screen: ComponentType<IStepProps>;
  /** Asked when the step's turn comes. */
  isNeeded?(): boolean;
}

export function isNeeded(step: IStep): boolean {
  return step.isNeeded?.() ?? true;
}
