import { z } from "zod";

import { RADIANS_PER_DEGREE, type IPoint, type Position } from "./geometry";

/** Tiles follow the usual Web Mercator numbering, at this one zoom level. */
export const TILE_ZOOM = 15;
/** The side of a tile in its own drawing units. */
export const TILE_EXTENT = 1024;

/** One SVG path per layer, empty when the tile has nothing of that kind. */
export const mapTileSchema = z.object({
  mainRoads: z.string(),
  streets: z.string(),
  paths: z.string(),
});
export type MapTile = z.infer<typeof mapTileSchema>;

/** A position in tile numbers: the whole part names the tile, the fraction is the place in it. */
export function toTileSpace({ lat, lon }: Position): IPoint {
  const tilesAcross = 2 ** TILE_ZOOM;
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / Math.PI;
  return { x: ((lon + 180) / 360) * tilesAcross, y: ((1 - mercatorY) / 2) * tilesAcross };
}
