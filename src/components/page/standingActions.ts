import { localize } from "@state/localize";
import { refuse, sayMessage } from "@state/page/feedback";
import { sentences } from "@voice/phrase";

import { helpFor, introductionOptions } from "./narration";
import type { IAction, IScript } from "./script";

export interface IStandingActions {
  back: IAction;
  repeat: IAction;
  help: IAction;
}

/** The three actions that every screen has. */
export function standingActions(script: IScript): IStandingActions {
  const sayAgain = (): void =>
    sayMessage(() => sentences(script.title, script.message, introductionOptions(script)));
  return {
    back: {
      id: "back",
      label: localize("page.back"),
      icon: "arrow-left",
      commands: ["back"],
      run: script.onBack || (() => refuse(localize("page.noWayBack"))),
    },
    repeat: {
      id: "repeat",
      label: localize("page.repeat"),
      icon: "replay",
      commands: ["repeat"],
      run: script.onRepeat ?? sayAgain,
    },
    help: {
      id: "help",
      label: localize("page.help"),
      icon: "help",
      commands: ["help"],
      run: () => {
        script.onHelp?.();
        sayMessage(() => helpFor(script));
      },
    },
  };
}
