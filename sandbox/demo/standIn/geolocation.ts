import { override } from "./browser";
import type { IClock } from "./clock";
import type { IFootstep } from "./footsteps";
import { ask, type TPermissions } from "./permissions";

const ACCURACY_M = 4;
const DENIAL = { code: 1, PERMISSION_DENIED: 1, message: "User denied Geolocation" };

type TOnFix = (fix: { coords: object; timestamp: number }) => void;
type TOnDenial = (denial: typeof DENIAL) => void;

/** Returns the function that sends a fresh fix to everything that watches the position. */
export function installGeolocation(
  clock: IClock,
  permissions: TPermissions,
  whereNow: () => IFootstep,
): () => void {
  const watchers = new Map<number, TOnFix>();
  let lastWatchId = 0;

  function sendFix(onFix: TOnFix): void {
    const { lat, lon, speedMps, headingDeg } = whereNow();
    const coords = {
      latitude: lat,
      longitude: lon,
      accuracy: ACCURACY_M,
      speed: speedMps,
      heading: speedMps > 0 ? headingDeg : null,
      altitude: null,
      altitudeAccuracy: null,
    };
    onFix({ coords, timestamp: Date.now() });
  }

  function getCurrentPosition(onFix: TOnFix, onDenial?: TOnDenial): void {
    clock.after(0, () => (ask(permissions, "geolocation") ? sendFix(onFix) : onDenial?.(DENIAL)));
  }

  override(navigator, "geolocation", {
    getCurrentPosition,
    watchPosition(onFix: TOnFix, onDenial?: TOnDenial) {
      lastWatchId++;
      if (ask(permissions, "geolocation")) watchers.set(lastWatchId, onFix);
      getCurrentPosition(onFix, onDenial);
      return lastWatchId;
    },
    clearWatch: (id: number) => watchers.delete(id),
  });
  return () => watchers.forEach(sendFix);
}
