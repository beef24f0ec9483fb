import { zipTables } from "@sandbox/town/busFeed";
import type { TCsvRow } from "@sandbox/town/csv";

import { at } from "./regionFixtures";

type TTables = Record<string, TCsvRow[]>;

export function stop(id: string, x: number, more: TCsvRow = {}): TCsvRow {
  const { lat, lon } = at(x, -6);
  return { stop_id: id, stop_name: id, stop_lat: lat, stop_lon: lon, ...more };
}

/** A trip is its line, its calls as `"A 10:00, B 10:05"`, and other columns of trips.txt. */
export type TTestTrip = [line: string, calls: string, more?: TCsvRow];

/** Stops A to E a kilometre apart along one street, served on the weekdays of 2025. */
export function feedTables(trips: TTestTrip[]): TTables {
  return {
    agency: [{ agency_timezone: "Europe/Madrid" }],
    calendar: [
      {
        service_id: "weekdays",
        ...{ monday: 1, tuesday: 1, wednesday: 1, thursday: 1, friday: 1, saturday: 0, sunday: 0 },
        start_date: 20250101,
        end_date: 20251231,
      },
    ],
    stops: [..."ABCDE"].map((id, index) => stop(id, 50 + index * 1000)),
    routes: trips.map(([line]) => ({ route_id: line, route_short_name: line, route_type: 3 })),
    trips: trips.map(([line, , more], id) => ({
      route_id: line,
      service_id: "weekdays",
      trip_id: id,
      ...more,
    })),
    stop_times: trips.flatMap(([, calls], id) =>
      calls.split(", ").map((call, sequence) => {
        const [stopId, time] = call.split(" ");
        const clock = time && `${time}:00`;
        return {
          trip_id: id,
          stop_id: stopId,
          stop_sequence: sequence,
          arrival_time: clock,
          departure_time: clock,
        };
      }),
    ),
  };
}

export const feed = (trips: TTestTrip[], tables: TTables = {}) =>
  zipTables({ ...feedTables(trips), ...tables });
