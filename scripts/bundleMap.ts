// Packs a region's map tiles into the asset that phone builds carry.
// Usage: npx tsx scripts/bundleMap.ts REGION_DIR [ARCHIVE]
import { InputError } from "@domain/inputError";
import { fromJsonPart, readRegionFile, toJsonPart } from "@server/region/regionFile";
import { tileAt, type TTileSet } from "@server/region/tiles";
import { zipSync } from "fflate";
import { writeFile } from "node:fs/promises";

const AROUND = [-3, -2, -1, 0, 1, 2, 3];

/** Blank tiles within a screen of a street are packed too, or the sea would count as missing. */
function withSurroundings(tiles: TTileSet): TTileSet {
  const entries = Object.keys(tiles).flatMap((key) => {
    const [x, y] = key.split("/").map(Number);
    return AROUND.flatMap((east) =>
      AROUND.map((south) => [`${x + east}/${y + south}`, tileAt(tiles, x + east, y + south)]),
    );
  });
  return Object.fromEntries(entries);
}

const [regionDir, archiveFile = "assets/map/tiles.zip"] = process.argv.slice(2);

try {
  if (!regionDir) throw new InputError("Name the folder of an imported region.");
  const tiles = fromJsonPart<TTileSet>((await readRegionFile(regionDir)).tiles);
  const files = Object.entries(withSurroundings(tiles)).map(([key, tile]) => [
    key,
    toJsonPart(tile),
  ]);
  const archive = zipSync(Object.fromEntries(files), { level: 9 });
  await writeFile(archiveFile, archive);
  console.log(`${archiveFile}: ${files.length} tiles, ${Math.ceil(archive.length / 1000)} kB`);
} catch (error) {
  if (!(error instanceof InputError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
