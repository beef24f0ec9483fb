import type { IPoint, Position } from "@domain/geometry";
import { toTileSpace } from "@domain/mapTile";

const MIN_SIDE_TILES = 0.4;
const MAX_SIDE_TILES = 3;
const MARGIN = 1.25;

/** A square in tile numbers. */
export interface IViewport extends IPoint {
  side: number;
}

/** Centred on the user, and wide enough for the given places within a few kilometres. */
export function viewportAround(centre: Position, places: readonly Position[]): IViewport {
  const middle = toTileSpace(centre);
  const reaches = places
    .map(toTileSpace)
    .map(({ x, y }) => Math.max(Math.abs(x - middle.x), Math.abs(y - middle.y)));
  const side = Math.min(
    MAX_SIDE_TILES,
    Math.max(MIN_SIDE_TILES, ...reaches.map((reach) => 2 * MARGIN * reach)),
  );
  return { x: middle.x - side / 2, y: middle.y - side / 2, side };
}

export function tilesIn({ x, y, side }: IViewport): IPoint[] {
  const tiles: IPoint[] = [];
  for (let column = Math.floor(x); column <= x + side; column++) {
    for (let row = Math.floor(y); row <= y + side; row++) tiles.push({ x: column, y: row });
  }
  return tiles;
}
