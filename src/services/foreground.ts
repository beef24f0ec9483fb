import { attempt } from "@config/logger";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState } from "react-native";

const KEEP_AWAKE_TAG = "trip";

export function isInBackground(): boolean {
  return AppState.currentState === "background";
}

/** Unlocking or switching back. A system dialog on iOS only makes the app inactive, and does not count. */
export function onReturnToApp(listener: () => void): void {
  let wasAway = isInBackground();
  AppState.addEventListener("change", (state) => {
    if (state === "background") wasAway = true;
    if (state !== "active" || !wasAway) return;
    wasAway = false;
    listener();
  });
}

export function keepScreenAwake(isAwake: boolean): void {
  const change = isAwake ? activateKeepAwakeAsync : deactivateKeepAwake;
  void attempt("change keep-awake", change(KEEP_AWAKE_TAG));
}
