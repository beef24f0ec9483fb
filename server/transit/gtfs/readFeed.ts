import type { TCoverage } from "@server/region/coverage";
import { InputError } from "@domain/inputError";

import type { ICall, IPattern, IStop, ITimetable } from "../timetable";
import { FeedTables } from "./feedTables";
import { matchCallsToShape } from "./matchShape";
import { readLines, readShapes, readTimeZone } from "./readLines";
import { readServices } from "./readServices";
import { readStops } from "./readStops";
import { readTrips, type IFeedTrip } from "./readTrips";
import { timeTrip, type ITimedTrip } from "./tripTiming";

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
  return trip.stopTimes.map(({ headsign, canBoard, canAlight, isEstimate }, at) => ({
    stop: stopIndices[at],
    headsign: headsign || trip.headsign || lastStop.name,
    canBoard,
    canAlight,
    isEstimate: isEstimate || trip.isByFrequency,
  }));
}

function isSameCall(a: ICall, b: ICall): boolean {
  return (
    a.stop === b.stop &&
    a.headsign === b.headsign &&
    a.canBoard === b.canBoard &&
    a.canAlight === b.canAlight &&
    a.isEstimate === b.isEstimate
  );
}

interface IPatternEntry {
  pattern: IPattern;
  timings: Map<string, number>;
}

/** Gathers trips into patterns, which hold each distinct timing once. */
class PatternSet {
  private readonly byKey = new Map<string, IPatternEntry[]>();

  constructor(private readonly timetable: ITimetable) {}

  add(trip: IFeedTrip, blank: IPattern, timed: ITimedTrip, service: number): void {
    const { pattern, timings } = this.entryFor(trip, blank);
    const timingKey = JSON.stringify(timed.timing);
    const timingIndex = timings.get(timingKey) ?? pattern.timings.push(timed.timing) - 1;
    timings.set(timingKey, timingIndex);
    const startsS = trip.startsS.length > 0 ? trip.startsS : [timed.startS];
    for (const startS of startsS) pattern.trips.push([startS, service, timingIndex]);
  }

  private entryFor({ routeId, shapeId, access }: IFeedTrip, blank: IPattern): IPatternEntry {
    const key = JSON.stringify([routeId, shapeId, access, blank.calls.length]);
    const alike = this.byKey.get(key) ?? [];
    const known = alike.find(({ pattern }) =>
      pattern.calls.every((call, at) => isSameCall(call, blank.calls[at])),
    );
    if (known) return known;

    const entry = { pattern: blank, timings: new Map<string, number>() };
    this.byKey.set(key, [...alike, entry]);
    this.timetable.patterns.push(blank);
    matchCallsToShape(blank, this.timetable.stops);
    return entry;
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
  const patterns = new PatternSet(timetable);

  const addTrip = (trip: IFeedTrip): keyof IFeedCounts => {
    const { routeId, shapeId, access, stopTimes } = trip;
    const line = lines.get(routeId);
    const service = serviceIndexOf.get(trip.serviceId);
    const stopIndices = stopTimes
      .map(({ stopId }) => stopIndexOf.get(stopId))
      .filter((index) => index !== undefined);
    const hasStops = stopTimes.length > 1 && stopIndices.length === stopTimes.length;
    if (!line || service === undefined || !hasStops) return "faulty";

    const stops = stopIndices.map((index) => timetable.stops[index]);
    const timed = timeTrip(stopTimes, stops);
    if (!timed) return "faulty";
    if (stops.filter((stop) => stop.isInRegion).length < 2) return "outsideRegion";

    const calls = callsOf(trip, stopIndices, stops[stops.length - 1]);
    const shape = shapes.get(shapeId) ?? [];
    const { line: name, vehicle } = line;
    const blank = { line: name, vehicle, access, calls, shape, timeZone, timings: [], trips: [] };
    patterns.add(trip, blank, timed, service);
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
