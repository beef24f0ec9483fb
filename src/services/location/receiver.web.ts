import { logFailure } from "@config/logger";
import type { IFix } from "@guidance/guideTypes";

import { toFix, type TFixListener } from "./fix";

// expo-location is bypassed here: on the web it accepts a cached position of any age, and it
// cancels a watch whose browser id differs from its own.
const OPTIONS: PositionOptions = { enableHighAccuracy: true, maximumAge: 5000 };

let onFixes: TFixListener | undefined;
let watchId: number | undefined;

export function currentFix(): Promise<IFix> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      (position) => resolve(toFix(position)),
      reject,
      OPTIONS,
    ),
  );
}

export function receiveFixes(listener: TFixListener): void {
  onFixes = listener;
}

export async function startFixes(): Promise<void> {
  watchId ??= navigator.geolocation.watchPosition(
    (position) => void onFixes?.([toFix(position)]),
    (error) => logFailure("receive a position", error),
    OPTIONS,
  );
}

export async function stopFixes(): Promise<void> {
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  watchId = undefined;
}
