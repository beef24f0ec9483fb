import { toTileSpace } from "@domain/mapTile";
import { TOWN_PLANE } from "@sandbox/town/demoStart";
import { buildDemoTown } from "@sandbox/town/demoTown";
import { loadRegion } from "@server/region/loadRegion";
import { scratchFiles } from "@test/regionFixtures";
import { strFromU8, unzipSync } from "fflate";
import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { expect, it } from "vitest";

const files = scratchFiles();

function bundleMap(regionDir: string, archiveFile: string) {
  const script = ["--import", "tsx", "scripts/bundleMap.ts"];
  return spawnSync(process.execPath, [...script, regionDir, archiveFile], { encoding: "utf8" });
}

it("packs the tiles that the server would give, and the blank ones around them", async () => {
  const [regionDir, archiveFile] = [files.path("town"), files.path("tiles.zip")];
  await buildDemoTown(regionDir);
  expect(bundleMap(regionDir, archiveFile).status).toBe(0);

  const archive = unzipSync(readFileSync(archiveFile));
  const region = await loadRegion(regionDir);
  const middle = toTileSpace(TOWN_PLANE.toPosition({ x: 300, y: 0 }));
  const [x, y] = [Math.floor(middle.x), Math.floor(middle.y)];
  const packed = (row: number) => JSON.parse(strFromU8(archive[`${x}/${row}`]));
  expect(packed(y)).toEqual(region.tile(x, y));
  expect(packed(y).mainRoads).not.toBe("");
  expect(packed(y + 3)).toEqual({ mainRoads: "", streets: "", paths: "" });
});

it("explains a folder that holds no region", () => {
  const { status, stderr } = bundleMap(files.path("nothing"), files.path("none.zip"));
  expect([status, stderr]).toEqual([1, expect.stringContaining("There is no region in")]);
});
