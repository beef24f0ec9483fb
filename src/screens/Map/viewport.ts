import type { IPoint, Position } from "@domain/geometry";
import { toTileSpace } from "@domain/mapTile";

const MIN_SIDE_TILES = 0.4;
const MAX_SIDE_TILES = 3;
const MARGIN = 1.25;

/** A square in tile numbers. */
export interface IViewport extends IPoint {
  side: number;
}

function squareAround(points: readonly IPoint[]): IViewport {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [west, east] = [Math.min(...xs), Math.max(...xs)];
  const [north, south] = [Math.min(...ys), Math.max(...ys)];
  const side = Math.max(MIN_SIDE_TILES, MARGIN * (east - west), MARGIN * (south - north));
  return { x: (west + east - side) / 2, y: (north + south - side) / 2, side };
}

/** Holds the user and each place in turn, except those that would widen it past a few kilometres. */
export function viewportAround(user: Position, places: readonly Position[]): IViewport {
  const held = [toTileSpace(user)];
  for (const place of places.map(toTileSpace)) {
    if (squareAround([...held, place]).side <= MAX_SIDE_TILES) held.push(place);
  }
  return squareAround(held);
}

export function tilesIn({ x, y, side }: IViewport): IPoint[] {
  const tiles: IPoint[] = [];
  for (let column = Math.floor(x); column <= x + side; column++) {
    for (let row = Math.floor(y); row <= y + side; row++) tiles.push({ x: column, y: row });
  }
  return tiles;
}
