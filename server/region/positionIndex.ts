import {
  METRES_PER_DEGREE,
  metresBetween,
  RADIANS_PER_DEGREE,
  type Position,
} from "@domain/geometry";
import Flatbush from "flatbush";

/** Indices of the positions within `maxM` in a straight line, nearest first. */
export type TNearestSearch = (from: Position, maxM: number, maxCount: number) => number[];

const EARTH_RADIUS_M = METRES_PER_DEGREE / RADIANS_PER_DEGREE;

/** Mercator keeps shapes, so the nearest on it is the nearest on the ground at any latitude. */
function toMercator({ lat, lon }: Position): [x: number, y: number] {
  return [lon * METRES_PER_DEGREE, Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) * EARTH_RADIUS_M];
}

/** Covers the change in Mercator's scale across a search. */
const SCALE_MARGIN = 1.05;

export function indexPositions(positions: readonly Position[]): TNearestSearch {
  if (positions.length === 0) return () => [];
  const tree = new Flatbush(positions.length);
  for (const position of positions) tree.add(...toMercator(position));
  tree.finish();

  return (from, maxM, maxCount) => {
    const reach = (maxM * SCALE_MARGIN) / Math.cos(from.lat * RADIANS_PER_DEGREE);
    return tree
      .neighbors(...toMercator(from), maxCount, reach)
      .filter((index) => metresBetween(from, positions[index]) <= maxM);
  };
}
