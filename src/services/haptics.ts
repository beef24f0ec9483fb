import type { HapticStrength } from "@domain/user";
import type { THapticPattern } from "@voice/announcement";
import { buzzGapsMs, IPHONE_BUZZ_MS, vibrationMs } from "@voice/queue/pulses";
import { addLowPowerModeListener, isLowPowerModeEnabledAsync } from "expo-battery";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { AppState, Platform, Vibration } from "react-native";

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

let isSavingPower = false;

export function watchLowPowerMode(): void {
  if (Platform.OS !== "ios") return;
  addLowPowerModeListener(({ lowPowerMode }) => (isSavingPower = lowPowerMode));
  void isLowPowerModeEnabledAsync().then((isOn) => (isSavingPower = isOn));
}

/** An iPhone's taps need the app in front, and stop in Low Power Mode. Its buzz needs neither. */
const canTap = (): boolean => AppState.currentState === "active" && !isSavingPower;

const buzz = (gapsMs: number[]): void => Vibration.vibrate([0, ...gapsMs]);

/** Hands the rest to `otherwise` if taps stop working, as when the phone is locked half way. */
function tap(gapsMs: number[], otherwise?: (gapsMs: number[]) => void): void {
  if (!canTap()) return otherwise?.(gapsMs);
  void impactAsync(ImpactFeedbackStyle.Heavy);
  if (gapsMs.length > 0) setTimeout(() => tap(gapsMs.slice(1), otherwise), gapsMs[0]);
}

/** Low is taps, medium is the system's buzz, and high is both. */
function playOnIphone(pattern: THapticPattern, strength: HapticStrength): number {
  const gapsMs = buzzGapsMs(pattern);
  if (strength === "low") tap(gapsMs, buzz);
  else buzz(gapsMs);
  if (strength === "high") tap(gapsMs);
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
