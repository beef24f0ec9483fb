import { localize } from "@state/localize";
import { retellPage } from "@state/page/feedback";

import type { IAction } from "./script";

/** "Previous" and "next", for the two sides of the dock. */
export function stepActions(step: (by: 1 | -1) => void): [IAction, IAction] {
  return [
    {
      id: "previous",
      label: localize("page.previous"),
      icon: "chevron-left",
      commands: ["previous"],
      mention: "help",
      run: () => step(-1),
    },
    {
      id: "next",
      label: localize("page.next"),
      icon: "chevron-right",
      commands: ["next"],
      run: () => step(1),
    },
  ];
}

export function continueAction(run: () => unknown): IAction {
  return {
    id: "continue",
    label: localize("page.continue"),
    icon: "arrow-right",
    commands: ["resume", "next", "yes", "choose"],
    run,
  };
}

export function retryAction(reload: () => Promise<unknown>): IAction {
  return {
    id: "retry",
    label: localize("page.retry"),
    icon: "refresh",
    commands: ["retry"],
    // The outcome is said even when it is the same as before, so that a retry is never silent.
    run: () => reload().then(retellPage),
  };
}
