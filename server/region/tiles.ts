import type { IPoint } from "@domain/geometry";
import { TILE_EXTENT, toTileSpace, type MapTile } from "@domain/mapTile";

import { positionOf } from "./osm/features";
import type { IStreetMap } from "./osm/streetMap";

/** Only the tiles with something on them, by `x/y`. */
export type TTileSet = Record<string, MapTile | undefined>;

type TLayer = keyof MapTile;

const LAYERS: [TLayer, RegExp][] = [
  ["mainRoads", /^(motorway|trunk|primary|secondary)(_link)?$/],
  ["streets", /^(tertiary(_link)?|residential|unclassified|living_street|pedestrian|road)$/],
  ["paths", /^(service|footway|path|steps|cycleway|track)$/],
];
const EMPTY_TILE: MapTile = { mainRoads: "", streets: "", paths: "" };
/** A line this near a tile is drawn on it too, so that its width is not cut at the edge. */
const MARGIN = 12;
/** A single stretch across more tiles than this is a fault in the map. */
const MAX_TILES_ACROSS = 16;

const keyOf = (x: number, y: number): string => `${x}/${y}`;

function tileSpan(a: number, b: number): [first: number, last: number] {
  return [
    Math.floor((Math.min(a, b) - MARGIN) / TILE_EXTENT),
    Math.floor((Math.max(a, b) + MARGIN) / TILE_EXTENT),
  ];
}

class TileDrawing {
  private readonly commands: Record<TLayer, string[]> = { mainRoads: [], streets: [], paths: [] };
  private pen?: IPoint;

  constructor(private readonly corner: IPoint) {}

  line(layer: TLayer, from: IPoint, to: IPoint): void {
    const move = this.pen === from ? " " : `M${from.x - this.corner.x} ${from.y - this.corner.y}l`;
    this.commands[layer].push(`${move}${to.x - from.x} ${to.y - from.y}`);
    this.pen = to;
  }

  toTile(): MapTile {
    const { mainRoads, streets, paths } = this.commands;
    return { mainRoads: mainRoads.join(""), streets: streets.join(""), paths: paths.join("") };
  }
}

export function buildTiles(map: IStreetMap): TTileSet {
  const drawings = new Map<string, TileDrawing>();

  const toPoint = (node: number): IPoint => {
    const { x, y } = toTileSpace(positionOf(map, node));
    return { x: Math.round(x * TILE_EXTENT), y: Math.round(y * TILE_EXTENT) };
  };

  const drawLine = (layer: TLayer, from: IPoint, to: IPoint): void => {
    const [west, east] = tileSpan(from.x, to.x);
    const [north, south] = tileSpan(from.y, to.y);
    if (Math.max(east - west, south - north) > MAX_TILES_ACROSS) return;
    for (let x = west; x <= east; x++) {
      for (let y = north; y <= south; y++) {
        const key = keyOf(x, y);
        const drawing =
          drawings.get(key) ?? new TileDrawing({ x: x * TILE_EXTENT, y: y * TILE_EXTENT });
        drawing.line(layer, from, to);
        drawings.set(key, drawing);
      }
    }
  };

  for (const { nodes, tags } of map.ways) {
    const layer = LAYERS.find(([, highways]) => highways.test(tags.highway ?? ""))?.[0];
    if (!layer) continue;
    const points = nodes.map(toPoint);
    for (let at = 1; at < points.length; at++) drawLine(layer, points[at - 1], points[at]);
  }
  return Object.fromEntries([...drawings].map(([key, drawing]) => [key, drawing.toTile()]));
}

export function tileAt(tiles: TTileSet, x: number, y: number): MapTile {
  return tiles[keyOf(x, y)] ?? EMPTY_TILE;
}
