import { readFile } from "node:fs/promises";
import { basename } from "node:path";

import type { TCoverage } from "@server/region/coverage";
import { readInputFile } from "@server/region/inputFile";
import { counted } from "@server/region/text";

import { readFeed, type IFeedCounts } from "./gtfs/readFeed";
import { dateOfDay, dayAt, lastDayOf } from "./serviceDays";
import type { ITimetable } from "./timetable";

const MAX_FEED_MB = 200;

function describeFeed(feed: ITimetable, counts: IFeedCounts, now: Date): string[] {
  const leftOut = [
    counts.outsideRegion > 0
      ? `  Left out ${counted(counts.outsideRegion, "trip")} outside the map.`
      : [],
    counts.faulty > 0
      ? `  Left out ${counted(counts.faulty, "trip")} with an unknown line, calendar or stop, or with times out of order.`
      : [],
  ].flat();
  if (counts.trips === 0) return ["  Warning: none of its trips serves this region.", ...leftOut];

  const stops = feed.stops.filter((stop) => stop.isInRegion);
  const lineCount = new Set(feed.patterns.map(({ line }) => line)).size;
  const unknownCount = stops.filter(({ access }) => access === "unknown").length;
  const lastDay = lastDayOf(feed.services);
  const hasExpired = lastDay < dayAt(now.getTime() / 1000, feed.patterns[0].timeZone);
  return [
    `  ${counted(lineCount, "line")}, ${counted(stops.length, "stop")} and ${counted(counts.trips, "trip")}.`,
    `  Wheelchair access is not known at ${counted(unknownCount, "stop")}.`,
    ...leftOut,
    hasExpired
      ? `  Warning: it expired on ${dateOfDay(lastDay)}. Its lines will not be offered after that day.`
      : `  It runs until ${dateOfDay(lastDay)}.`,
  ];
}

export async function importTimetables(
  files: string[],
  covers: TCoverage,
  now: Date,
): Promise<{ timetable: ITimetable; summary: string[] }> {
  const timetable: ITimetable = { stops: [], services: [], patterns: [] };
  const { stops, services, patterns } = timetable;
  const summary = files.length === 0 ? ["No timetable: only walking routes will be offered."] : [];

  for (const path of files) {
    const [stopCount, serviceCount, patternCount] = [
      stops.length,
      services.length,
      patterns.length,
    ];
    const counts = await readInputFile({ kind: "timetable", path, maxMb: MAX_FEED_MB }, async () =>
      readFeed(await readFile(path), covers, timetable),
    );
    const added = {
      stops: stops.slice(stopCount),
      services: services.slice(serviceCount),
      patterns: patterns.slice(patternCount),
    };
    summary.push(`Timetable ${basename(path)}:`, ...describeFeed(added, counts, now));
  }
  return { timetable, summary };
}
