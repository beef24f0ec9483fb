import type { Position } from "@domain/geometry";
import { InputError } from "@domain/inputError";

import { positionOf } from "../osm/features";
import type { IStreetMap } from "../osm/streetMap";
import { counted, quoted } from "../text";
import { swapped } from "./coordinates";
import type { TListedAtm } from "./listedAtm";

/** About 200 m. A position is in the region if its cell or a neighbouring one has a street. */
const CELL_DEGREES = 0.002;
const CELLS_PER_ROW = 1_000_000;
const NEIGHBOURS = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => row * CELLS_PER_ROW + column),
);

function cellOf({ lat, lon }: Position): number {
  return Math.floor(lat / CELL_DEGREES) * CELLS_PER_ROW + Math.floor(lon / CELL_DEGREES);
}

export function createCoverage(map: IStreetMap): (position: Position) => boolean {
  const cells = new Set<number>();
  for (const { nodes, tags } of map.ways) {
    if (!tags.highway) continue;
    nodes.forEach((node, index) => {
      const [from, to] = [positionOf(map, nodes[index - 1] ?? node), positionOf(map, node)];
      const [north, east] = [to.lat - from.lat, to.lon - from.lon];
      const steps = Math.max(1, Math.ceil(Math.hypot(north, east) / CELL_DEGREES));
      for (let step = 1; step <= steps; step++) {
        const share = step / steps;
        cells.add(cellOf({ lat: from.lat + north * share, lon: from.lon + east * share }));
      }
    });
  }
  return (position) => NEIGHBOURS.some((offset) => cells.has(cellOf(position) + offset));
}

export function atmsInRegion(
  atms: TListedAtm[],
  covers: (position: Position) => boolean,
): TListedAtm[] {
  const mirrored = atms.find((atm) => !covers(atm) && covers(swapped(atm)));
  if (mirrored) {
    throw new InputError(`The latitude and longitude of ATM ${quoted(mirrored.id)} are swapped.`);
  }
  const inside = atms.filter(covers);
  if (inside.length === 0) {
    const listed = counted(atms.length, "ATM");
    throw new InputError(`The list has ${listed}, all outside the map. Is it the right map?`);
  }
  return inside;
}
