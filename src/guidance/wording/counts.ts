import { stepsFor } from "@domain/route";
import { spokenAddress } from "@voice/measures";
import { phrase, type IPhrase } from "@voice/phrase";

import type { TGuideSettings } from "../guideTypes";

export interface ICount {
  count: number;
  unit: "steps" | "metres";
  phrase: IPhrase;
}

/** A distance in the user's unit. A `rough` one above fifty is said to the nearest ten. */
export function countOf(
  { language, distanceUnit: unit, stepLengthM }: TGuideSettings,
  metres: number,
  precision: "exact" | "rough" = "exact",
): ICount {
  const exact = Math.max(1, unit === "steps" ? stepsFor(metres, stepLengthM) : Math.round(metres));
  const count = precision === "rough" && exact > 50 ? Math.round(exact / 10) * 10 : exact;
  const key = unit === "steps" ? "guide.steps" : "measure.metres";
  return { count, unit, phrase: phrase(language, key, { count }) };
}

export function stepsIn(count: ICount | null): number | undefined {
  return count?.unit === "steps" ? count.count : undefined;
}

export function placeName({ language }: TGuideSettings, name: string): IPhrase | null {
  return name ? spokenAddress(language, name) : null;
}
