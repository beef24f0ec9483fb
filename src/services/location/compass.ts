import { attempt } from "@config/logger";
import { watchHeadingAsync, type LocationHeadingObject } from "expo-location";
import { Accelerometer, type AccelerometerMeasurement } from "expo-sensors";

const SAMPLE_MS = 500;
/** On expo-location's scale of 0 to 3: within 35 degrees. */
const LEAST_ACCURACY = 2;
/** The share of gravity through the screen at a tilt of 45 degrees. */
const FLAT_SHARE = 0.7;
const STILL_WITHIN_G = 0.08;

/** In a pocket or at the ear, the phone's top does not point where the user faces. */
function isFlatAndStill({ x, y, z }: AccelerometerMeasurement): boolean {
  const totalG = Math.hypot(x, y, z);
  return Math.abs(totalG - 1) <= STILL_WITHIN_G && Math.abs(z) >= FLAT_SHARE * totalG;
}

/** Reports the heading only while it can be trusted. Returns the function that stops it. */
export function watchCompass(onHeading: (headingDeg: number) => void): () => void {
  let latest: LocationHeadingObject | undefined;
  const headings = attempt(
    "read the compass",
    watchHeadingAsync((heading) => (latest = heading)),
  );
  Accelerometer.setUpdateInterval(SAMPLE_MS);
  const samples = Accelerometer.addListener((sample) => {
    if (!latest || latest.accuracy < LEAST_ACCURACY || latest.trueHeading < 0) return;
    if (isFlatAndStill(sample)) onHeading(latest.trueHeading);
  });
  return () => {
    samples.remove();
    void headings.then((subscription) => subscription?.remove());
  };
}
