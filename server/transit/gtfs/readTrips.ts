import { InputError } from "@domain/inputError";
import { tidy } from "@server/region/text";

import type { TAccess } from "../timetable";
import { accessIn, numberIn, timeIn } from "./cells";
import { badCell, type FeedTables, type TRow } from "./feedTables";

const MIN_HEADWAY_S = 30;
const MAX_REPEATED_TRIPS = 2_000_000;
/** Never, or only after a phone call to the operator. */
const NO_SERVICE = new Set(["1", "2"]);

export interface IStopTime {
  sequence: number;
  stopId: string;
  /** Both are absent between the stops that the operator times. */
  arrivalS?: number;
  departureS?: number;
  headsign: string;
  canBoard: boolean;
  canAlight: boolean;
  isEstimate: boolean;
}

export interface IFeedTrip {
  routeId: string;
  serviceId: string;
  shapeId: string;
  headsign: string;
  access: TAccess;
  stopTimes: IStopTime[];
  /** From frequencies.txt; empty for a trip that runs once. */
  startsS: number[];
  /** The operator promises only how often it runs. */
  isByFrequency: boolean;
}

function toStopTime(row: TRow): IStopTime {
  const [arrival, departure] = [row("arrival_time"), row("departure_time")];
  const arrivalS = arrival ? timeIn(row, "arrival_time") : undefined;
  const departureS = departure && departure !== arrival ? timeIn(row, "departure_time") : arrivalS;
  return {
    sequence: numberIn(row, "stop_sequence"),
    stopId: row("stop_id"),
    arrivalS: arrivalS ?? departureS,
    departureS,
    headsign: row("stop_headsign") && tidy(row("stop_headsign")),
    canBoard: !NO_SERVICE.has(row("pickup_type")),
    canAlight: !NO_SERVICE.has(row("drop_off_type")),
    isEstimate: departureS === undefined || row("timepoint") === "0",
  };
}

function addFrequencies(feed: FeedTables, trips: Map<string, IFeedTrip>): void {
  let count = 0;
  feed.forEachRow("frequencies.txt", ["trip_id"], (row) => {
    const headwayS = numberIn(row, "headway_secs");
    if (headwayS < MIN_HEADWAY_S) throw badCell(row, "headway_secs", `${MIN_HEADWAY_S} or more`);
    const endS = timeIn(row, "end_time");
    const trip = trips.get(row("trip_id"));
    if (trip && row("exact_times") !== "1") trip.isByFrequency = true;
    for (let startS = timeIn(row, "start_time"); startS < endS; startS += headwayS) {
      if (++count > MAX_REPEATED_TRIPS) {
        throw new InputError(`it repeats trips more than ${MAX_REPEATED_TRIPS} times.`);
      }
      trip?.startsS.push(startS);
    }
  });
}

export function readTrips(feed: FeedTables): IFeedTrip[] {
  const trips = new Map<string, IFeedTrip>();
  feed.forEachRow("trips.txt", ["route_id", "service_id", "trip_id"], (row) => {
    trips.set(row("trip_id"), {
      routeId: row("route_id"),
      serviceId: row("service_id"),
      shapeId: row("shape_id"),
      headsign: tidy(row("trip_headsign")),
      access: accessIn(row, "wheelchair_accessible"),
      stopTimes: [],
      startsS: [],
      isByFrequency: false,
    });
  });
  feed.forEachRow("stop_times.txt", ["trip_id", "stop_id", "stop_sequence"], (row) => {
    trips.get(row("trip_id"))?.stopTimes.push(toStopTime(row));
  });
  addFrequencies(feed, trips);
  for (const { stopTimes } of trips.values()) stopTimes.sort((a, b) => a.sequence - b.sequence);
  return [...trips.values()];
}
