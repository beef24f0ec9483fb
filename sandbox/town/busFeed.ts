import { metresBetween, type Position } from "@domain/geometry";
import { zipSync } from "fflate";

import { toCsv, type TCsvRow } from "./csv";

const BUS_SPEED_MPS = 6;
const EVERY_DAY = {
  service_id: "always",
  ...{ monday: 1, tuesday: 1, wednesday: 1, thursday: 1, friday: 1, saturday: 1, sunday: 1 },
  start_date: "19700101",
  end_date: "99991231",
};

/** One direction of a line. */
export interface IBusRun {
  line: string;
  stops: (Position & { name: string })[];
}

export function zipTables(tables: Record<string, TCsvRow[]>): Uint8Array {
  const files = Object.entries(tables).map(([name, rows]) => [
    `${name}.txt`,
    Buffer.from(toCsv(rows)),
  ]);
  return zipSync(Object.fromEntries(files));
}

function stopTimes({ stops }: IBusRun, run: number): TCsvRow[] {
  let minutes = 0;
  return stops.map((stop, at) => {
    if (at > 0) minutes += Math.ceil(metresBetween(stops[at - 1], stop) / BUS_SPEED_MPS / 60);
    const time = new Date(minutes * 60_000).toISOString().slice(11, 19);
    const stopId = `${run}_${at}`;
    return {
      trip_id: run,
      stop_id: stopId,
      stop_sequence: at,
      arrival_time: time,
      departure_time: time,
    };
  });
}

/** A GTFS feed of low-floor buses that run day and night, on any date. */
export function busFeed(runs: IBusRun[], headwayS: number): Uint8Array {
  const lines = [...new Set(runs.map(({ line }) => line))];
  return zipTables({
    agency: [
      {
        agency_name: "Autobuses de prueba",
        agency_url: "https://example.org",
        agency_timezone: "Europe/Madrid",
      },
    ],
    calendar: [EVERY_DAY],
    routes: lines.map((line) => ({ route_id: line, route_short_name: line, route_type: 3 })),
    stops: runs.flatMap(({ stops }, run) =>
      stops.map(({ name, lat, lon }, at) => ({
        stop_id: `${run}_${at}`,
        stop_name: name,
        stop_lat: lat,
        stop_lon: lon,
        wheelchair_boarding: 1,
      })),
    ),
    trips: runs.map(({ line }, run) => ({
      route_id: line,
      service_id: EVERY_DAY.service_id,
      trip_id: run,
      wheelchair_accessible: 1,
    })),
    stop_times: runs.flatMap(stopTimes),
    // One day of the year has 25 hours.
    frequencies: runs.map((_, run) => ({
      trip_id: run,
      start_time: "00:00:00",
      end_time: "25:00:00",
      headway_secs: headwayS,
      exact_times: 1,
    })),
  });
}
