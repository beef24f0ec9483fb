import { bearingDeg, type IPoint } from "@domain/geometry";
import { phrase, sentences } from "@voice/phrase";

import type { ICue, TGuideSettings } from "../guideTypes";
import type { IStageContext } from "../stages/stage";
import { metresApart } from "../tracking/routeLine";
import { whereItLies } from "../wording/bearings";
import { countOf } from "../wording/counts";

/** Any nearer, and a direction would be only the map's own error. */
const WITHIN_REACH_M = 2;

export interface IStance {
  point: IPoint;
  facingDeg: number | null;
}

/** The direction and distance of something, as the crow flies. */
function pointAt(
  settings: TGuideSettings,
  key: "guide.astray.routeIs" | "guide.machine.at",
  { point, facingDeg }: IStance,
  target: IPoint,
): Pick<ICue, "phrase" | "pattern"> {
  const { language } = settings;
  const { phrase: direction, pattern } = whereItLies(
    language,
    facingDeg,
    bearingDeg(point, target),
  );
  const distance = countOf(settings, metresApart(point, target), "rough").phrase;
  return { phrase: phrase(language, key, { direction, distance }), pattern };
}

export function pointBackToRoute(settings: TGuideSettings, stance: IStance, route: IPoint): ICue {
  const { phrase: words, pattern } = pointAt(settings, "guide.astray.routeIs", stance, route);
  return { kind: "wayBack", phrase: words, pattern, isAlwaysSaid: !pattern };
}

export function pointToMachine(
  { settings, describeMachine }: Pick<IStageContext, "settings" | "describeMachine">,
  stance: IStance | null,
  machine: IPoint,
  isDescribed: boolean,
): ICue {
  const pointing =
    stance && metresApart(stance.point, machine) >= WITHIN_REACH_M
      ? pointAt(settings(), "guide.machine.at", stance, machine)
      : { phrase: phrase(settings().language, "guide.machine.close") };
  const words = sentences(
    pointing.phrase,
    isDescribed && describeMachine(),
    isDescribed && phrase(settings().language, "guide.machine.card"),
  );
  return { kind: "machine", ...pointing, phrase: words };
}
