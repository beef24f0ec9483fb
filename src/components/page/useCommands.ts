import { perform } from "@state/page/feedback";
import { setVoiceTarget } from "@state/voice/listening";
import type { IChoice } from "@voice/command";
import { useEffect, type RefObject } from "react";
import { BackHandler, Platform } from "react-native";

import { actionsOf, type IAction, type IScript } from "./script";
import { standingActions } from "./standingActions";

function everyAction(script: IScript): IAction[] {
  return [...actionsOf(script), ...Object.values(standingActions(script))];
}

function toChoice({ id, label, names = [label], commands, position, digits }: IAction): IChoice {
  return {
    id,
    names: names.flatMap(({ text, speech }) => [text, speech]),
    commands,
    position,
    digits,
  };
}

/** Lets the voice and Android's back key reach the actions of the screen in front. */
export function useCommands(latest: RefObject<IScript>, script: IScript, isActive: boolean): void {
  // Guidance draws again each second; the recogniser hears of it only when the choices change.
  const signature = JSON.stringify(everyAction(script).map(toChoice));

  useEffect(() => {
    if (!isActive) return;
    const { onAmount, onDictation } = latest.current;
    setVoiceTarget({
      choices: everyAction(latest.current).map(toChoice),
      onChoice: (id) => {
        const action = everyAction(latest.current).find((candidate) => candidate.id === id);
        if (action) void perform(id, action.run);
      },
      onAmount:
        onAmount && ((euros) => void perform("amount", () => latest.current.onAmount?.(euros))),
      onDictation: onDictation && ((text) => latest.current.onDictation?.(text)),
    });
  }, [isActive, latest, signature]);

  useEffect(() => (isActive ? () => setVoiceTarget(null) : undefined), [isActive]);

  useEffect(() => {
    if (!isActive || Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      const { onBack } = latest.current;
      if (onBack) onBack();
      return Boolean(onBack);
    });
    return () => subscription.remove();
  }, [isActive, latest]);
}
