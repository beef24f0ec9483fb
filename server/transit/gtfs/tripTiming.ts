import { metresBetween, type Position } from "@domain/geometry";

import type { ITiming } from "../timetable";
import type { IStopTime } from "./readTrips";

export interface ITimedTrip {
  startS: number;
  timing: ITiming;
}

/** Shares the time between two timed stops among those in between, by distance. */
function fillGap(timing: ITiming, stops: Position[], from: number, to: number): void {
  const reachedM = [0];
  for (let at = from; at < to; at++) {
    reachedM.push(reachedM[at - from] + metresBetween(stops[at], stops[at + 1]));
  }
  const leftS = timing.departuresS[from];
  const secondsPerM = (timing.arrivalsS[to] - leftS) / (reachedM[to - from] || 1);
  for (let at = from + 1; at < to; at++) {
    const passesS = leftS + Math.floor(reachedM[at - from] * secondsPerM);
    timing.arrivalsS[at] = passesS;
    timing.departuresS[at] = passesS;
  }
}

/** Undefined when the first or last stop has no time, or the times run backwards. */
export function timeTrip(stopTimes: IStopTime[], stops: Position[]): ITimedTrip | undefined {
  const startS = stopTimes[0].departureS ?? NaN;
  const timing = {
    arrivalsS: stopTimes.map(({ arrivalS = NaN }) => arrivalS - startS),
    departuresS: stopTimes.map(({ departureS = NaN }) => departureS - startS),
  };

  let lastTimed = 0;
  stopTimes.forEach(({ arrivalS }, at) => {
    if (arrivalS === undefined) return;
    if (at - lastTimed > 1) fillGap(timing, stops, lastTimed, at);
    lastTimed = at;
  });

  const runsForwards = timing.arrivalsS.every(
    (arrivalS, at) =>
      arrivalS <= timing.departuresS[at] && (at === 0 || timing.departuresS[at - 1] <= arrivalS),
  );
  return runsForwards ? { startS, timing } : undefined;
}
