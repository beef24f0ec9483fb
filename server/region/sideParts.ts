import { moveStopsToDoorSide } from "@server/transit/doorSide";
import { importTimetables } from "@server/transit/importTimetables";

import { buildGazetteer } from "./addresses/gazetteer";
import { createCoverage } from "./coverage";
import type { IStreetMap } from "./osm/streetMap";
import { toJsonPart } from "./regionFile";
import { counted } from "./text";
import { buildTiles } from "./tiles";

interface ISideParts {
  parts: Record<"timetable" | "addresses" | "tiles", Uint8Array>;
  summary: string[];
}

/** The parts of a region that do not need the walking network. */
export async function buildSideParts(map: IStreetMap, gtfsFiles: string[]): Promise<ISideParts> {
  const { timetable, summary } = await importTimetables(gtfsFiles, createCoverage(map), new Date());
  const movedCount = moveStopsToDoorSide(timetable, map);
  if (movedCount > 0) {
    summary.push(
      `Moved ${counted(movedCount, "bus stop")} to the pavement that the doors open on.`,
    );
  }
  const gazetteer = buildGazetteer(map);
  const doorCount = gazetteer.reduce((sum, { doors }) => sum + doors.length, 0);
  const tiles = buildTiles(map);
  return {
    parts: {
      timetable: toJsonPart(timetable),
      addresses: toJsonPart(gazetteer),
      tiles: toJsonPart(tiles),
    },
    summary: [
      ...summary,
      `Search: ${counted(gazetteer.length, "name")} and ${counted(doorCount, "house number")}.`,
      `Drew ${counted(Object.keys(tiles).length, "map tile")}.`,
    ],
  };
}
