import type { HapticStrength } from "@domain/user";
import type { THapticPattern } from "@voice/announcement";
import { buzzGapsMs, IPHONE_BUZZ_MS, vibrationMs } from "@voice/queue/pulses";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { AppState, Platform, Vibration } from "react-native";

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

function tap(gapsMs: number[]): void {
  void impactAsync(ImpactFeedbackStyle.Heavy);
  if (gapsMs.length > 0) setTimeout(() => tap(gapsMs.slice(1)), gapsMs[0]);
}

/**
 * Taps need the app in front and stop in Low Power Mode, so only the low strength relies on them:
 * low is taps, medium is the system's buzz, and high is both.
 */
function playOnIphone(pattern: THapticPattern, strength: HapticStrength): number {
  const gapsMs = buzzGapsMs(pattern);
  const taps = strength !== "medium" && AppState.currentState === "active";
  if (taps) tap(gapsMs);
  if (!taps || strength === "high") Vibration.vibrate([0, ...gapsMs]);
  return sum(gapsMs) + IPHONE_BUZZ_MS;
}

/**
 * Plays a whole pattern and returns how long it lasts. There is no way to stop one, because
 * "right" cut short is "left".
 */
export function playPattern(pattern: THapticPattern, strength: HapticStrength): number {
  if (Platform.OS === "ios") return playOnIphone(pattern, strength);
  const steps = vibrationMs(pattern, strength);
  // Android's array starts with a wait, and a browser's with a pulse.
  Vibration.vibrate(Platform.OS === "android" ? [0, ...steps] : steps);
  return sum(steps);
}
