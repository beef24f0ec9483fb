import { localize } from "@state/localize";
import { useSettings } from "@state/settings";
import { useListening } from "@state/voice/listening";
import { listOf } from "@voice/measures";
import { sentences, type IPhrase } from "@voice/phrase";

import { actionsOf, type IAction, type IScript } from "./script";

function describeOptions(actions: IAction[]): IPhrase | null {
  if (actions.length === 0) return null;
  const labels = actions.map(({ label }) => label);
  const options = listOf(useSettings.getState().language, labels, "or");
  return localize("page.options", { count: actions.length, options });
}

export function introductionOptions(script: IScript): IPhrase | null {
  if (script.isWaiting) return null;
  return describeOptions(actionsOf(script).filter(({ mention = "intro" }) => mention === "intro"));
}

export function helpFor(script: IScript): IPhrase {
  const hasCommands = useListening.getState().status !== "off";
  return sentences(
    script.help,
    describeOptions(actionsOf(script).filter(({ mention }) => mention !== "never")),
    localize(hasCommands ? "page.helpByVoice" : "page.helpByTouch"),
    !hasCommands && script.main && localize("page.mainButton"),
  );
}
