import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { importRegion } from "@server/region/importRegion";

import { busFeed, type IBusRun } from "./busFeed";
import { TOWN_PLANE } from "./demoStart";
import { townAtmList } from "./townAtms";
import { drawTown } from "./townStreets";

const BUS_HEADWAY_S = 300;
const KERB_M = 7;
/** Along the avenue, by metres east. */
const BUS_STOPS: [number, string][] = [
  [245, "El Olmo"],
  [570, "Iglesia"],
  [920, "Centro de Salud"],
  [1270, "San Roque"],
  [1570, "Estación"],
];

function busRuns(): IBusRun[] {
  const stopsOn = (y: number): IBusRun["stops"] =>
    BUS_STOPS.map(([x, name]) => ({ name, ...TOWN_PLANE.toPosition({ x, y }) }));
  return [
    { line: "1", stops: stopsOn(-KERB_M) },
    { line: "1", stops: stopsOn(KERB_M).reverse() },
  ];
}

/** Writes the invented town as the three files that a bank would have, and imports them. */
export async function buildDemoTown(outDir: string): Promise<void> {
  const sources = await mkdtemp(join(tmpdir(), "demo-town-"));
  const [osmFile, atmsFile, gtfsFile] = ["town.osm", "atms.csv", "buses.zip"].map((name) =>
    join(sources, name),
  );
  try {
    await drawTown().save(osmFile);
    await writeFile(atmsFile, townAtmList());
    await writeFile(gtfsFile, busFeed(busRuns(), BUS_HEADWAY_S));
    await importRegion({ osmFile, atmsFile, gtfsFiles: [gtfsFile], outDir, isDemoTown: true });
  } finally {
    await rm(sources, { recursive: true });
  }
}
