import type { IPoint } from "@domain/geometry";

export const MARKER_RADIUS = 18;
const SPACING = 2 * MARKER_RADIUS + 4;
const DIRECTIONS = 12;
const RINGS = 6;

/** The spot itself, then ever wider rings around it. */
const OFFSETS: IPoint[] = Array.from({ length: 1 + RINGS * DIRECTIONS }, (_, index) => {
  const reach = Math.ceil(index / DIRECTIONS) * SPACING;
  const angle = (2 * Math.PI * index) / DIRECTIONS;
  return { x: reach * Math.cos(angle), y: reach * Math.sin(angle) };
});

/**
 * Where to draw each marker on a square canvas, so that none covers the user or another marker.
 * Earlier spots have first choice, and one that is off the canvas stays there.
 */
export function spreadMarkers(user: IPoint, spots: readonly IPoint[], side: number): IPoint[] {
  const taken = [user];
  const isWithin = ({ x, y }: IPoint, margin: number): boolean =>
    Math.min(x, y, side - x, side - y) >= margin;
  const isFree = (place: IPoint): boolean =>
    isWithin(place, MARKER_RADIUS) &&
    taken.every(({ x, y }) => Math.hypot(place.x - x, place.y - y) >= 2 * MARKER_RADIUS);
  return spots.map((spot) => {
    if (!isWithin(spot, 0)) return spot;
    const place =
      OFFSETS.map(({ x, y }) => ({ x: spot.x + x, y: spot.y + y })).find(isFree) ?? spot;
    taken.push(place);
    return place;
  });
}
