import { mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import type { IPoint } from "@domain/geometry";
import { TILE_EXTENT, toTileSpace } from "@domain/mapTile";
import { toCsv } from "@sandbox/town/csv";
import { at, drawStreet, scratchFiles } from "@test/regionFixtures";
import { beforeAll, describe, expect, it } from "vitest";

import { importRegion, type IImportOptions } from "./importRegion";
import { loadRegion } from "./loadRegion";

const files = scratchFiles();
const list = (...rows: object[]) => files.write("atms.csv", toCsv(rows.map((row) => ({ ...row }))));
const ATM = { id: "a", ...at(100, 6), address: "Calle Real 1" };
let osmFile: string;

beforeAll(async () => {
  osmFile = await files.drawMap((map) => {
    drawStreet(map, "Calle Real", 0, 3000);
    map.node({ x: 502, y: 8 }, { "addr:street": "Calle Real", "addr:housenumber": "9" });
    map.node({ x: 900, y: 7 }, { amenity: "atm", wheelchair: "yes" });
    map.node(
      { x: 1200, y: 7 },
      { amenity: "bank", atm: "yes", opening_hours: "Mo-Fr 08:00-14:00" },
    );
    map.node({ x: 1500, y: 7 }, { amenity: "bank" });
  });
});

async function imported(options: Partial<IImportOptions> = {}) {
  const outDir = options.outDir ?? files.path("region");
  const lines: string[] = [];
  await importRegion({
    osmFile,
    atmsFile: list(ATM),
    outDir,
    report: (line) => lines.push(line),
    ...options,
  });
  return { outDir, report: lines.join("\n"), region: await loadRegion(outDir) };
}

describe("importing a region", () => {
  it("counts the ATMs outside the map, and takes missing addresses from it", async () => {
    const atmsFile = list(
      ATM,
      { id: "door", ...at(500, 6) },
      { id: "street", ...at(560, 6) },
      { id: "away", ...at(500, 5000) },
    );
    const { region, report } = await imported({ atmsFile });
    expect(region.atmSource).toBe("bankList");
    expect(region.atms.map(({ address }) => address)).toEqual([
      "Calle Real 1",
      "Calle Real 9",
      "Calle Real",
    ]);
    expect(report).toContain("ATMs: 3 in the region; 1 outside it, left out.");
    expect(report).toContain("2 addresses taken from the map");
  });

  it("takes the map's ATMs when there is no list, claiming only what is mapped", async () => {
    const { region } = await imported({ atmsFile: undefined });
    expect(region.atmSource).toBe("map");
    expect(region.atms).toMatchObject([
      { stepFree: true, unknown: ["hasPhysicalKeypad", "indoor"] },
      { stepFree: false, unknown: ["hasPhysicalKeypad", "stepFree", "indoor"] },
    ]);
    expect(region.atms[1].hours).toBeUndefined();
  });

  it("finds the nearest ATM by air, within a limit", async () => {
    const { region } = await imported({ atmsFile: list(ATM, { id: "b", ...at(2900, 6) }) });
    expect(region.nearestAtmByAir(at(3000, 49_000), 50_000)).toBe(1);
    expect(region.nearestAtmByAir(at(3000, 51_000), 50_000)).toBeUndefined();
    expect(region.nearestAtmByAir({ lat: 90, lon: 0 }, 50_000)).toBeUndefined();
    expect(region.nearestAtmByAir({ lat: -90, lon: 180 }, 50_000)).toBeUndefined();
  });

  it("draws a street where it lies, from edge to edge of the tiles that it crosses", async () => {
    const { region } = await imported();
    const { x, y } = toTileSpace(at(1500, 0));
    const tile = region.tile(Math.floor(x), Math.floor(y));
    const numbers = tile.streets.match(/-?\d+/g)!.map(Number);
    const points: IPoint[] = [];
    for (let index = 0; index < numbers.length; index += 2) {
      const last = points.at(-1) ?? { x: 0, y: 0 };
      points.push({ x: last.x + numbers[index], y: last.y + numbers[index + 1] });
    }
    expect(points[0].x).toBeLessThan(0);
    expect(points.at(-1)!.x).toBeGreaterThan(TILE_EXTENT);
    for (const point of points) expect(point.y).toBe(Math.round((y % 1) * TILE_EXTENT));
    expect(tile.mainRoads).toBe("");
    expect(region.tile(0, 0)).toEqual({ mainRoads: "", streets: "", paths: "" });
  });

  it("replaces a region, and leaves other files beside it alone", async () => {
    const { outDir } = await imported();
    writeFileSync(join(outDir, "notes.txt"), "mine");
    const { region } = await imported({ outDir, atmsFile: list({ ...ATM, id: "newer" }) });
    expect(region.atms.map(({ id }) => id)).toEqual(["newer"]);
    expect(readdirSync(outDir).sort()).toEqual(["notes.txt", "region.bin"]);
  });

  it.each<[string, () => Partial<IImportOptions>, RegExp]>([
    ["a missing map", () => ({ osmFile: files.path("gone.osm.pbf") }), /does not exist/],
    ["a broken map", () => ({ osmFile: files.write("cut.osm", "<osm><node") }), /cut short/],
    [
      "a broken timetable",
      () => ({ gtfsFiles: [files.write("bus.zip", "not a zip")] }),
      /timetable .*bus.zip/,
    ],
    [
      "a list for another city",
      () => ({ atmsFile: list({ id: "a", lat: 43, lon: -8 }) }),
      /all outside the map/,
    ],
  ])("leaves the previous region whole after %s", async (_, options, message) => {
    const { outDir } = await imported();
    const before = readFileSync(join(outDir, "region.bin"));
    await expect(imported({ outDir, ...options() })).rejects.toThrow(message);
    expect(readdirSync(outDir)).toEqual(["region.bin"]);
    expect(readFileSync(join(outDir, "region.bin")).equals(before)).toBe(true);
  });

  it("catches swapped coordinates outside Spain, by the map", async () => {
    const aachen = `<osm><node id="1" lat="50.775" lon="6.08"/><node id="2" lat="50.776" lon="6.08"/>
      <way id="1"><nd ref="1"/><nd ref="2"/><tag k="highway" v="residential"/></way></osm>`;
    const atmsFile = list({ id: "a", lat: 6.08, lon: 50.775 });
    await expect(imported({ osmFile: files.write("map.osm", aachen), atmsFile })).rejects.toThrow(
      /ATM "a" are swapped/,
    );
  });

  it("never writes into a folder that is not a region, or over a file", async () => {
    const outDir = files.path("documents");
    mkdirSync(outDir);
    writeFileSync(join(outDir, "letter.txt"), "mine");
    await expect(imported({ outDir })).rejects.toThrow(/is not a region/);
    await expect(imported({ outDir: join(outDir, "letter.txt") })).rejects.toThrow(/Cannot write/);
    expect(readdirSync(outDir)).toEqual(["letter.txt"]);
  });
});

describe("loading a region", () => {
  it.each<[string, (bytes: Buffer) => Buffer, RegExp]>([
    ["cut short", (bytes) => bytes.subarray(0, -1), /is damaged. Import it again/],
    ["changed", (bytes) => bytes.fill("x", 1100, 1110), /is damaged. Import it again/],
    ["empty", () => Buffer.alloc(0), /is damaged. Import it again/],
    ["of another format", (bytes) => bytes.fill("0", 17, 18), /has format 0.*Import it again/],
  ])("refuses a file that is %s", async (_, change, message) => {
    const { outDir } = await imported();
    const file = join(outDir, "region.bin");
    writeFileSync(file, change(readFileSync(file)));
    await expect(loadRegion(outDir)).rejects.toThrow(message);
  });

  it("says how to get a region when there is none", async () => {
    await expect(loadRegion(files.path("nothing"))).rejects.toThrow(/no region .* import command/);
  });
});
