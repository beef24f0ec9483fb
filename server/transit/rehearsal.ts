import { RefusedError } from "@domain/refusal";
import type { IRegion } from "@server/region/region";

import { runsOn, serviceDayStartS } from "./serviceDays";
import type { ITimetable } from "./timetable";

const WEEK = [0, 1, 2, 3, 4, 5, 6];
const REHEARSED_LINES = 3;
const BEFORE_DEPARTURE_S = 600;

/**
 * Plans a few journeys and throws them away. Code that has never run is many times slower,
 * and the first user should not be the one who waits for that.
 */
export function rehearse(plan: IRegion["planTransit"], timetable: ITimetable): void {
  for (const { calls, trips, timeZone } of timetable.patterns.slice(0, REHEARSED_LINES)) {
    const [[startS, serviceIndex]] = trips;
    const service = timetable.services[serviceIndex];
    const days = [...service.addedDays, ...WEEK.map((offset) => service.firstDay + offset)];
    const day = days.find((each) => runsOn(service, each));
    if (day === undefined) continue;
    const stops = calls.map(({ stop }) => timetable.stops[stop]).filter((stop) => stop.isInRegion);
    const leaveAtS = serviceDayStartS(day, timeZone) + startS - BEFORE_DEPARTURE_S;
    try {
      plan(stops[0], stops[stops.length - 1], new Date(leaveAtS * 1000), {});
    } catch (error) {
      if (!(error instanceof RefusedError)) throw error;
    }
  }
}
