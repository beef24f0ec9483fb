import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { planeAround } from "@domain/geometry";
import { OsmDrawing } from "@sandbox/town/osmDrawing";
import { readStreetMap } from "@server/region/osm/readStreetMap";
import { afterAll } from "vitest";

const PLANE = planeAround({ lat: 40, lon: -3 });

/** A position, from metres east and north. */
export const at = (x: number, y: number) => PLANE.toPosition({ x, y });

/** A folder for one test file, removed after it. */
export function scratchFiles() {
  const folder = mkdtempSync(join(tmpdir(), "region-test-"));
  afterAll(() => rmSync(folder, { recursive: true }));
  let count = 0;
  const path = (name: string) => join(folder, `${count++}-${name}`);

  const write = (name: string, content: string | Uint8Array) => {
    const file = path(name);
    writeFileSync(file, content);
    return file;
  };

  const drawMap = async (draw: (map: OsmDrawing) => void) => {
    const [map, file] = [new OsmDrawing(PLANE), path("map.osm")];
    draw(map);
    await map.save(file);
    return file;
  };

  const streetMap = async (draw: (map: OsmDrawing) => void) => readStreetMap(await drawMap(draw));
  return { path, write, drawMap, streetMap };
}

/** A street that runs east, with a node every 100 m. */
export function drawStreet(map: OsmDrawing, name: string, fromX: number, toX: number, y = 0) {
  const points = Array.from({ length: (toX - fromX) / 100 + 1 }, (_, node) => ({
    x: fromX + node * 100,
    y,
  }));
  map.way(points, { highway: "residential", name });
}
