import { InputError } from "@domain/inputError";
import { roundPosition } from "@server/region/osm/features";
import { tidy } from "@server/region/text";

import { dayAt } from "../serviceDays";
import type { IPattern } from "../timetable";
import { numberIn, positionIn } from "./cells";
import { badCell, type FeedTables } from "./feedTables";

type TLine = Pick<IPattern, "line" | "vehicle">;

/** The basic route types, then the extended ones, which come in hundreds. */
const VEHICLES: [IPattern["vehicle"], RegExp][] = [
  ["bus", /^(3|11|[278]\d\d)$/],
  ["tram", /^(0|5|9\d\d)$/],
  ["metro", /^(1|12|[456]\d\d)$/],
  ["train", /^(2|[13]\d\d)$/],
];

/** GTFS requires all the agencies of a feed to share one. */
export function readTimeZone(feed: FeedTables): string {
  let timeZone: string | undefined;
  feed.forEachRow("agency.txt", ["agency_timezone"], (row) => {
    timeZone ??= row("agency_timezone");
    try {
      dayAt(0, timeZone);
    } catch {
      throw badCell(row, "agency_timezone", "a time zone such as Europe/Madrid");
    }
  });
  if (!timeZone) throw new InputError("It has no agency.txt, so it is not a GTFS feed.");
  return timeZone;
}

export function readLines(feed: FeedTables): Map<string, TLine> {
  const lines = new Map<string, TLine>();
  feed.forEachRow("routes.txt", ["route_id", "route_type"], (row) => {
    lines.set(row("route_id"), {
      line: tidy(row("route_short_name") || row("route_long_name") || row("route_id")),
      vehicle: VEHICLES.find(([, types]) => types.test(row("route_type")))?.[0] ?? "other",
    });
  });
  return lines;
}

export function readShapes(feed: FeedTables): Map<string, IPattern["shape"]> {
  const points = new Map<string, [sequence: number, lon: number, lat: number][]>();
  feed.forEachRow("shapes.txt", ["shape_id"], (row) => {
    const { lat, lon } = roundPosition(positionIn(row, "shape_pt"));
    const shape = points.get(row("shape_id")) ?? [];
    shape.push([numberIn(row, "shape_pt_sequence"), lon, lat]);
    points.set(row("shape_id"), shape);
  });
  return new Map(
    [...points].map(([id, shape]) => [
      id,
      shape.sort(([a], [b]) => a - b).map(([, lon, lat]) => [lon, lat]),
    ]),
  );
}
