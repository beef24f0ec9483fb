import type { Position } from "@domain/geometry";
import { buildNearestTable } from "@server/routing/nearestTable";
import {
  draftWalkNetwork,
  finishWalkNetwork,
  openWalkNetwork,
  type IBuiltNetwork,
} from "@server/routing/walkNetwork";

import { createAddressLookup } from "./atms/atmAddresses";
import { atmsInRegion } from "./atms/atmsInRegion";
import type { TListedAtm } from "./atms/listedAtm";
import { findMapAtms } from "./atms/mapAtms";
import { readAtmList } from "./atms/readAtmList";
import { createCoverage } from "./coverage";
import { THIS_THREAD, type IHelper } from "./helperThread";
import { readStreetMap } from "./osm/readStreetMap";
import type { IStreetMap } from "./osm/streetMap";
import type { TRegionAtms } from "./region";
import { checkRegionFolder, toJsonPart, writeRegionFile } from "./regionFile";
import { counted } from "./text";

export interface IImportOptions {
  osmFile: string;
  gtfsFiles?: string[];
  atmsFile?: string;
  outDir: string;
  isDemoTown?: boolean;
  /** Shares the work. Without it the import is slower, and the same. */
  helper?: IHelper;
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

async function buildWalkWith(
  helper: IHelper,
  map: IStreetMap,
  atms: Position[],
): Promise<IBuiltNetwork> {
  const draft = draftWalkNetwork(map, atms);
  const stepFreeTable = helper.start("buildNearestTable", draft.graph, draft.stepFree);
  return finishWalkNetwork(
    draft,
    buildNearestTable(draft.graph, draft.ordinary),
    await stepFreeTable(),
  );
}

/** Nothing is written until every input has been read, so a failure leaves `outDir` as it was. */
export async function importRegion(options: IImportOptions): Promise<void> {
  const { osmFile, gtfsFiles = [], atmsFile, outDir, isDemoTown = false, report } = options;
  const helper = options.helper ?? THIS_THREAD;
  await checkRegionFolder(outDir);
  const bankList = atmsFile === undefined ? undefined : await readAtmList(atmsFile);

  report?.(`Reading ${[osmFile, ...gtfsFiles].join(", ")}`);
  const map = await readStreetMap(osmFile);
  const sideParts = helper.start("buildSideParts", map, gtfsFiles);
  const covers = createCoverage(map);
  const list = bankList ?? findMapAtms(map);
  const inside = bankList ? atmsInRegion(list.atms, covers) : list.atms.filter(covers);

  report?.("Building pavements and crossings");
  const walk = await buildWalkWith(helper, map, inside);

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
  const side = await sideParts();

  const size = await writeRegionFile(outDir, {
    atms: toJsonPart(regionAtms),
    walk: walk.bytes,
    ...side.parts,
  });

  const outside = (list.atms.length - inside.length).toLocaleString("en");
  const summary = [
    describeMap(map),
    ...walk.summary,
    `ATMs: ${inside.length.toLocaleString("en")} in the region; ${outside} outside it, left out.`,
    ...[addressed.summary, ...list.notes].map((line) => `  ${line}`),
    ...side.summary,
    `Wrote ${outDir}: ${(size / 1e6).toFixed(1)} MB.`,
  ];
  for (const line of ["", ...summary]) report?.(line);
}
