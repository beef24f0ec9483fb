import type { IPoint } from "@domain/geometry";
import type { TTags } from "@server/region/osm/streetMap";

import { CROSSINGS } from "./crossingTags";
import { TOWN_PLANE } from "./demoStart";
import { OsmDrawing } from "./osmDrawing";

const TOWN_NAME = "Valdeprueba";

/** Streets that run north, by metres east. */
const NORTHWARD = new Map([
  [0, "Camino de la Ermita"],
  [110, "Calle del Horno"],
  [200, "Calle del Olmo"],
  [290, "Calle de Cervantes"],
  [400, "Calle del Mercado"],
  [520, "Calle de la Iglesia"],
  [640, "Calle de Rosalía de Castro"],
  [760, "Calle de los Tejedores"],
  [880, "Calle del Doctor Fleming"],
  [1000, "Calle de las Escuelas"],
  [1120, "Calle del Molino"],
  [1240, "Calle de San Roque"],
  [1360, "Calle de los Almendros"],
  [1480, "Calle de la Cañada"],
  [1600, "Paseo de la Estación"],
  [1720, "Calle del Silo"],
]);

/** Streets that run east, by metres north. */
const EASTWARD = new Map([
  [-240, "Ronda del Río"],
  [-120, "Calle de las Huertas"],
  [0, "Avenida de la Constitución"],
  [120, "Calle Mayor"],
  [240, "Calle Alta"],
]);

const AVENUE_Y = 0;
const HIGH_STREET_Y = 120;
const AUDIBLE_JUNCTIONS = ["290 120", "200 0", "520 0", "1000 0", "1600 0"];
const CROSSING_SETBACK_M = 8;
const DOOR_SETBACK_M = 8;
const DOORS_AT = [0.3, 0.7];

const at = (x: number, y: number): IPoint => ({ x, y });

/** What the arms of a junction have. Off the two main streets, most have nothing mapped. */
function crossingAt({ x, y }: IPoint): TTags | undefined {
  if (AUDIBLE_JUNCTIONS.includes(`${x} ${y}`)) return CROSSINGS.audible;
  if (y === AVENUE_Y) return CROSSINGS.signals;
  if (y === HIGH_STREET_Y) return x === 760 ? CROSSINGS.zebraWithKerb : CROSSINGS.zebra;
  return y === -120 ? CROSSINGS.unmarked : undefined;
}

/** One way for each block, with a node in its middle for paths to join, and odd numbers left. */
function drawStreet(map: OsmDrawing, name: string, highway: string, corners: IPoint[]): void {
  corners.slice(1).forEach((to, block) => {
    const from = corners[block];
    const lengthM = Math.hypot(to.x - from.x, to.y - from.y);
    const [east, north] = [(to.x - from.x) / lengthM, (to.y - from.y) / lengthM];
    const point = (alongM: number, leftM = 0): IPoint =>
      at(from.x + east * alongM - north * leftM, from.y + north * alongM + east * leftM);

    const [first, last] = [point(CROSSING_SETBACK_M), point(lengthM - CROSSING_SETBACK_M)];
    map.node(first, crossingAt(from));
    map.node(last, crossingAt(to));
    map.way([from, first, point(lengthM / 2), last, to], { highway, name, sidewalk: "both" });

    DOORS_AT.forEach((share, door) => {
      const odd = (block * DOORS_AT.length + door) * 2 + 1;
      for (const [number, leftM] of [
        [odd, DOOR_SETBACK_M],
        [odd + 1, -DOOR_SETBACK_M],
      ]) {
        map.node(point(lengthM * share, leftM), {
          "addr:street": name,
          "addr:housenumber": String(number),
          "addr:city": TOWN_NAME,
        });
      }
    });
  });
}

function drawSquare(map: OsmDrawing): void {
  const [south, east, north, west] = [at(460, 135), at(505, 180), at(460, 225), at(415, 180)];
  map.way(
    [south, at(505, 135), east, at(505, 225), north, at(415, 225), west, at(415, 135), south],
    { highway: "pedestrian", area: "yes", name: "Plaza de la Fuente" },
  );
  map.way([at(460, 120), south], { highway: "footway" });
  map.way([at(520, 180), east], { highway: "footway" });
  map.way([at(460, 240), north], { highway: "footway" });
  map.way([at(400, 180), west], { highway: "footway" });
}

/** A short cut that has a step-free way round, and a viewpoint that has none. */
function drawStairs(map: OsmDrawing): void {
  const climb = (x: number, fromY: number, toY: number, name: string, count: string): void => {
    const [foot, top] = [at(x, fromY + 30), at(x, fromY + 42)];
    map.way([at(x, fromY), foot], { highway: "footway", name });
    map.way([foot, top], { highway: "steps", name, incline: "up", step_count: count });
    map.way([top, at(x, toY)], { highway: "footway", name });
  };
  climb(155, 120, 240, "Cuesta del Castillo", "18");
  climb(700, 240, 340, "Subida al Mirador", "32");
}

export function drawTown(): OsmDrawing {
  const map = new OsmDrawing(TOWN_PLANE);
  for (const [x, name] of NORTHWARD) {
    drawStreet(
      map,
      name,
      "residential",
      [...EASTWARD.keys()].map((y) => at(x, y)),
    );
  }
  for (const [y, name] of EASTWARD) {
    const highway = y === AVENUE_Y ? "secondary" : "residential";
    drawStreet(
      map,
      name,
      highway,
      [...NORTHWARD.keys()].map((x) => at(x, y)),
    );
  }
  drawSquare(map);
  drawStairs(map);
  map.node(at(460, 60), { place: "town", name: TOWN_NAME });
  map.node(at(412, 45), { amenity: "marketplace", name: "Mercado de Abastos" });
  map.node(at(892, -45), { amenity: "clinic", name: "Centro de Salud" });
  map.node(at(1612, -60), { railway: "station", name: `Estación de ${TOWN_NAME}` });
  return map;
}
