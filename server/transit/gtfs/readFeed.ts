import type { TCoverage } from "@server/region/coverage";
import { InputError } from "@domain/inputError";

import type { ICall, IPattern, IStop, ITimetable, ITiming } from "../timetable";
import { FeedTables } from "./feedTables";
import { readLines, readShapes, readTimeZone } from "./readLines";
import { readServices } from "./readServices";
import { readStops } from "./readStops";
import { readTrips, type IFeedTrip } from "./readTrips";
import { timeTrip } from "./tripTiming";

export interface IFeedCounts {
  trips: number;
  outsideRegion: number;
  faulty: number;
}

/** Appends a feed's records to a list that other feeds share, and returns each id's index. */
function append<T>(list: T[], records: Map<string, T>): Map<string, number> {
  return new Map([...records].map(([id, record]) => [id, list.push(record) - 1]));
}

function callsOf(trip: IFeedTrip, stopIndices: number[], lastStop: IStop): ICall[] {
  return trip.stopTimes.map(({ headsign, canBoard, canAlight }, at) => ({
    stop: stopIndices[at],
    headsign: headsign || trip.headsign || lastStop.name,
    canBoard,
    canAlight,
  }));
}

/** Gathers trips into patterns, which hold each distinct timing once. */
class PatternSet {
  private readonly byKey = new Map<string, { pattern: IPattern; timings: Map<string, number> }>();

  constructor(private readonly patterns: IPattern[]) {}

  add(key: string, blank: IPattern, timing: ITiming, service: number, startsS: number[]): void {
    const entry = this.byKey.get(key) ?? { pattern: blank, timings: new Map<string, number>() };
    if (entry.pattern === blank) this.patterns.push(blank);
    this.byKey.set(key, entry);

    const { pattern, timings } = entry;
    const timingKey = JSON.stringify(timing);
    const timingIndex = timings.get(timingKey) ?? pattern.timings.push(timing) - 1;
    timings.set(timingKey, timingIndex);
    for (const startS of startsS) pattern.trips.push([startS, service, timingIndex]);
  }
}

/** Adds the trips that serve the region to `timetable`. */
export function readFeed(zip: Uint8Array, covers: TCoverage, timetable: ITimetable): IFeedCounts {
  const feed = new FeedTables(zip);
  const timeZone = readTimeZone(feed);
  const trips = readTrips(feed);
  if (trips.length === 0)
    throw new InputError("It has no trips. Ask the operator for a full feed.");
  const stopIndexOf = append(timetable.stops, readStops(feed, covers));
  const serviceIndexOf = append(timetable.services, readServices(feed));
  const lines = readLines(feed);
  const shapes = readShapes(feed);
  const patterns = new PatternSet(timetable.patterns);

  const addTrip = (trip: IFeedTrip): keyof IFeedCounts => {
    const { routeId, shapeId, access, stopTimes } = trip;
    const line = lines.get(routeId);
    const service = serviceIndexOf.get(trip.serviceId);
    const stopIndices = stopTimes.flatMap(({ stopId }) => stopIndexOf.get(stopId) ?? []);
    const hasStops = stopTimes.length > 1 && stopIndices.length === stopTimes.length;
    if (!line || service === undefined || !hasStops) return "faulty";

    const stops = stopIndices.map((index) => timetable.stops[index]);
    const timed = timeTrip(stopTimes, stops);
    if (!timed) return "faulty";
    if (stops.filter((stop) => stop.isInRegion).length < 2) return "outsideRegion";

    const calls = callsOf(trip, stopIndices, stops[stops.length - 1]);
    const shape = shapes.get(shapeId) ?? [];
    patterns.add(
      JSON.stringify([routeId, shapeId, access, calls]),
      { ...line, access, calls, shape, timeZone, timings: [], trips: [] },
      timed.timing,
      service,
      trip.startsS.length > 0 ? trip.startsS : [timed.startS],
    );
    return "trips";
  };

  const counts: IFeedCounts = { trips: 0, outsideRegion: 0, faulty: 0 };
  for (const trip of trips) counts[addTrip(trip)]++;
  if (counts.faulty === trips.length) {
    throw new InputError(
      "None of its trips has a line, a calendar, known stops and times in order.",
    );
  }
  return counts;
}
