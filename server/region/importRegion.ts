import type { Position } from "@domain/geometry";
import { buildWalkNetwork, openWalkNetwork } from "@server/routing/walkNetwork";
import { moveStopsToDoorSide } from "@server/transit/doorSide";
import { importTimetables } from "@server/transit/importTimetables";

import { buildGazetteer } from "./addresses/gazetteer";
import { createAddressLookup } from "./atms/atmAddresses";
import { atmsInRegion } from "./atms/atmsInRegion";
import type { TListedAtm } from "./atms/listedAtm";
import { findMapAtms } from "./atms/mapAtms";
import { readAtmList } from "./atms/readAtmList";
import { createCoverage } from "./coverage";
import { readStreetMap } from "./osm/readStreetMap";
import type { IStreetMap } from "./osm/streetMap";
import type { TRegionAtms } from "./region";
import { checkRegionFolder, toJsonPart, writeRegionFile } from "./regionFile";
import { counted } from "./text";
import { buildTiles } from "./tiles";

export interface IImportOptions {
  osmFile: string;
  gtfsFiles?: string[];
  atmsFile?: string;
  outDir: string;
  isDemoTown?: boolean;
  /** Gets each line of progress, and then of the summary. */
  report?(line: string): void;
}

function describeMap({ lat, ways, incompleteWayCount = 0 }: IStreetMap): string {
  const kept = `${counted(ways.length, "way")} and ${counted(lat.length, "node")}`;
  return `Map: ${kept} kept; ${counted(incompleteWayCount, "way")} cut at missing nodes.`;
}

function fillAddresses(
  atms: TListedAtm[],
  addressAt: (position: Position) => string,
): { atms: TListedAtm[]; summary: string } {
  const filled = atms.map((atm) => ({ ...atm, address: atm.address || addressAt(atm) }));
  const countBlank = (list: TListedAtm[]): number => list.filter((atm) => !atm.address).length;
  const taken = counted(countBlank(atms) - countBlank(filled), "address", "addresses");
  const blank = counted(countBlank(filled), "ATM");
  return { atms: filled, summary: `${taken} taken from the map; ${blank} without one.` };
}

/** Nothing is written until every input has been read, so a failure leaves `outDir` as it was. */
export async function importRegion(options: IImportOptions): Promise<void> {
  const { osmFile, gtfsFiles = [], atmsFile, outDir, isDemoTown = false, report } = options;
  await checkRegionFolder(outDir);
  const bankList = atmsFile === undefined ? undefined : await readAtmList(atmsFile);

  report?.(`Reading ${osmFile}`);
  const map = await readStreetMap(osmFile);
  const covers = createCoverage(map);
  const list = bankList ?? findMapAtms(map);
  const inside = bankList ? atmsInRegion(list.atms, covers) : list.atms.filter(covers);

  if (gtfsFiles.length > 0) report?.(`Reading ${gtfsFiles.join(", ")}`);
  const transit = await importTimetables(gtfsFiles, covers, new Date());
  const movedStopCount = moveStopsToDoorSide(transit.timetable, map);

  report?.("Building pavements and crossings");
  const walk = buildWalkNetwork(map, inside);

  report?.("Indexing addresses and drawing the map");
  const network = openWalkNetwork(walk.bytes);
  const addressAt = createAddressLookup(map, (position) => network.streetNear(position));
  const addressed = fillAddresses(inside, addressAt);
  const updatedAt = new Date().toISOString();
  const regionAtms: TRegionAtms = {
    isDemoTown,
    atmSource: bankList ? "bankList" : "map",
    atms: addressed.atms.map((atm) => ({ ...atm, updatedAt })),
  };
  const gazetteer = buildGazetteer(map);
  const tiles = buildTiles(map);

  const size = await writeRegionFile(outDir, {
    atms: toJsonPart(regionAtms),
    walk: walk.bytes,
    timetable: toJsonPart(transit.timetable),
    addresses: toJsonPart(gazetteer),
    tiles: toJsonPart(tiles),
  });

  const outside = (list.atms.length - inside.length).toLocaleString("en");
  const doorCount = gazetteer.reduce((sum, { doors }) => sum + doors.length, 0);
  const summary = [
    describeMap(map),
    ...walk.summary,
    `ATMs: ${inside.length.toLocaleString("en")} in the region; ${outside} outside it, left out.`,
    ...[addressed.summary, ...list.notes].map((line) => `  ${line}`),
    ...transit.summary,
    ...(movedStopCount > 0
      ? [`Moved ${counted(movedStopCount, "bus stop")} to the pavement that the doors open on.`]
      : []),
    `Search: ${counted(gazetteer.length, "name")} and ${counted(doorCount, "house number")}.`,
    `Wrote ${outDir}: ${(size / 1e6).toFixed(1)} MB, with ${counted(Object.keys(tiles).length, "map tile")}.`,
  ];
  for (const line of ["", ...summary]) report?.(line);
}
