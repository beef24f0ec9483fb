import type { Hazard } from "@domain/route";
import { capitalised, phrase, sentences, type IPhrase } from "@voice/phrase";

import type { TGuideSettings } from "../guideTypes";
import { isObstacle } from "../walking/waypoints";
import { countOf } from "./counts";
import { inDistance } from "./manoeuvres";

const BY_DIRECTION = {
  stairs: { up: "stairsUp", down: "stairsDown", unknown: "stairs" },
  steepSlope: { up: "steepUp", down: "steepDown", unknown: "steep" },
} as const;

/** `aheadM` is null when an obstacle's distance cannot be counted. */
export function describeHazard(
  settings: TGuideSettings,
  { kind, direction, lengthM, stairCount }: Hazard,
  aheadM: number | null,
): IPhrase {
  const { language } = settings;
  const hasDirection = kind === "stairs" || kind === "steepSlope";
  const name = hasDirection ? BY_DIRECTION[kind][direction ?? "unknown"] : kind;
  const distance = countOf(settings, lengthM, "rough").phrase;
  const action = phrase(language, `guide.hazard.${name}`, { distance });
  if (!isObstacle(kind)) return action;
  const stairs = stairCount && phrase(language, "guide.hazard.stairCount", { count: stairCount });
  return sentences(
    aheadM === null
      ? phrase(language, "guide.call.nearHere", { action })
      : inDistance(language, countOf(settings, aheadM).phrase, action),
    stairs ? capitalised(stairs) : null,
  );
}
