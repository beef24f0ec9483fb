import { dayAt, runsOn, serviceDayStartS } from "./serviceDays";
import type { IPattern, IService, ITiming } from "./timetable";

/** A trip on a given day. Instants are in seconds since 1970. */
export interface IRun {
  startS: number;
  timing: ITiming;
}

/** No journey boards later than this after the user sets off. */
const HORIZON_S = 3 * 3600;
/** A reservation lasts an hour, so a longer wait is of no use. */
const MAX_WAIT_S = 3600;
/** Trips of earlier service days can still be running: GTFS times pass 24:00. */
const DAY_OFFSETS = [-2, -1, 0, 1];

interface IServiceDay {
  startS: number;
  isRunning: (service: number) => boolean;
}

/** The vehicles that run around one instant. It works out only the lines that are asked about. */
export class Departures {
  private readonly runsByPattern = new Map<IPattern, IRun[]>();
  private readonly daysByZone = new Map<string, IServiceDay[]>();

  constructor(
    private readonly services: IService[],
    private readonly nowS: number,
  ) {}

  /** The first vehicle to leave a pattern's call at or after `readyS`. */
  next(pattern: IPattern, call: number, readyS: number): IRun | undefined {
    let first: IRun | undefined;
    let firstLeavesS = readyS + MAX_WAIT_S;
    for (const run of this.runsOf(pattern)) {
      const leavesS = run.startS + run.timing.departuresS[call];
      if (leavesS < readyS || leavesS > firstLeavesS) continue;
      first = run;
      firstLeavesS = leavesS;
    }
    return first;
  }

  private runsOf(pattern: IPattern): IRun[] {
    const known = this.runsByPattern.get(pattern);
    if (known) return known;

    const runs: IRun[] = [];
    for (const day of this.daysIn(pattern.timeZone)) {
      for (const [tripStartS, service, timingIndex] of pattern.trips) {
        const startS = day.startS + tripStartS;
        const timing = pattern.timings[timingIndex];
        const endS = startS + timing.arrivalsS[timing.arrivalsS.length - 1];
        const isInTime = endS >= this.nowS && startS <= this.nowS + HORIZON_S;
        if (isInTime && day.isRunning(service)) runs.push({ startS, timing });
      }
    }
    this.runsByPattern.set(pattern, runs);
    return runs;
  }

  private daysIn(timeZone: string): IServiceDay[] {
    const known = this.daysByZone.get(timeZone);
    if (known) return known;

    const today = dayAt(this.nowS, timeZone);
    const days = DAY_OFFSETS.map((offset) => ({
      startS: serviceDayStartS(today + offset, timeZone),
      isRunning: (service: number) => runsOn(this.services[service], today + offset),
    }));
    this.daysByZone.set(timeZone, days);
    return days;
  }
}
