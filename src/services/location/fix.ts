import type { IFix } from "@guidance/guideTypes";
import type { LocationObject } from "expo-location";

export type TFixListener = (fixes: IFix[]) => Promise<void>;

/** The text of Android's foreground service notification. */
export interface ITrackingNotice {
  title: string;
  body: string;
}

// A fix that does not state its accuracy is treated as too poor to turn by.
const UNSTATED_ACCURACY_M = 100;

/** For "not known", iOS reports -1, Android 0, and browsers null or NaN. */
const known = (value: number | null): number | null => (value !== null && value > 0 ? value : null);

export function toFix({ coords, timestamp }: LocationObject): IFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    atMs: timestamp,
    accuracyM: known(coords.accuracy) ?? UNSTATED_ACCURACY_M,
    speedMps: coords.speed === 0 ? 0 : known(coords.speed),
    // The guide tells Android's "not known" from rest by both being zero.
    headingDeg: coords.speed === 0 && coords.heading === 0 ? 0 : known(coords.heading),
  };
}
