import { phrase, type IPhrase } from "@voice/phrase";

import type { ICue, TGuideSettings } from "../guideTypes";
import { sidestep, type TPlace } from "../wording/manoeuvres";
import { isEitherSide, type IMoment } from "./moment";
import { isAtFarKerb, type IWaypoint } from "./waypoints";

interface IPlacing {
  leadIn: IPhrase | null;
  place: TPlace;
}

/** Places a manoeuvre by the one before it, for a user who has yet to leave `fromM`. */
export function placeAfter(
  settings: TGuideSettings,
  waypoints: readonly IWaypoint[],
  index: number,
  fromM: number,
): IPlacing {
  const before = waypoints[index - 1];
  if (!before.leg.crossing) return { leadIn: null, place: "furtherOn" };
  const isSecond = before.atM > fromM || isAtFarKerb(waypoints, index - 1);
  const across = isSecond ? "afterSecondCrossing" : "afterCrossing";
  if (isAtFarKerb(waypoints, index)) return { leadIn: null, place: across };
  // "After crossing, turn left" is done on the far kerb, however far on the turn lies.
  const { language } = settings;
  const action = phrase(language, "guide.move.straight");
  const straightOn = phrase(language, `guide.call.${across}`, { action });
  const place = waypoints[index].leg.crossing ? "furtherOn" : "atCorner";
  return { leadIn: sidestep(settings, before.sidestepM) ?? straightOn, place };
}

/** Pulses are taken at once and cannot say "once across", so only the kerb's are left in. */
export function fitForEitherSide(cue: ICue, moment: IMoment): ICue {
  const isSpokenInDoubt = moment.doubtedKerbM !== null && !moment.isByPulses;
  if (!isSpokenInDoubt && !isEitherSide(moment)) return cue;
  return { ...cue, pattern: cue.pattern === "kerb" ? "kerb" : undefined, isAlwaysSaid: true };
}
