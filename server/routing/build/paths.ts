import { distance, distanceToLine, leftness, pointBetween } from "../plane";
import type { IWalkway, TSide } from "../walkway";
import { addWalk, type ILink } from "./links";
import { alignment, isParallel, sideEnds, type ISegment, type IStreets } from "./streets";
import { has, isCrossingWay, isRoad, WIDEST_HALF_ROAD_M } from "./wayTags";

/** How far from a road's own pavement a footway still runs along that road. */
const BESIDE_ROAD_M = { sidewalk: 16, other: 8 };
const SHARED_STREET = /^(living_street|pedestrian|service)$/;

/** Roads, and the streets that are walked along their middle. */
function isStreet({ way }: ISegment): boolean {
  return isRoad(way) || (way.name !== "" && has(way.tags.highway, SHARED_STREET));
}

function isSidewalk({ way }: ISegment): boolean {
  return way.tags.footway === "sidewalk";
}

/** The streets on a level that a path runs along, nearest first. */
function streetsBeside(streets: IStreets, path: ISegment, level: number): ISegment[] {
  const reachM = BESIDE_ROAD_M[isSidewalk(path) ? "sidewalk" : "other"];
  const middle = pointBetween(path.a, path.b, 0.5);
  const beside: { street: ISegment; gapM: number }[] = [];
  for (const street of streets.grid.near(middle, reachM + WIDEST_HALF_ROAD_M)) {
    if (street.way === path.way || street.way.level !== level) continue;
    if (!isStreet(street) || !isParallel(path, street)) continue;
    const halfWidthM = street.way.carriageway?.halfWidthM ?? 0;
    const gapM = distanceToLine(street.a, street.b, middle) - halfWidthM;
    if (gapM < reachM) beside.push({ street, gapM });
  }
  return beside.sort((p, q) => p.gapM - q.gapM).map(({ street }) => street);
}

function sideOfRoad(path: ISegment, road: ISegment): TSide {
  const isOnRoadsLeft = leftness(road.a, road.b, pointBetween(path.a, path.b, 0.5)) > 0;
  const runsWithRoad = alignment(path, road) > 0;
  return isOnRoadsLeft === runsWithRoad ? "right" : "left";
}

/** A footway along a street takes that street's name, and knows which side the traffic is on. */
function walkwayAlong(streets: IStreets, segment: ISegment, path: IWalkway): IWalkway {
  const canBePavement = path.kind !== "serviceRoad" && path.kind !== "livingStreet";
  if (!canBePavement || isCrossingWay(segment.way)) return path;
  let beside = streetsBeside(streets, segment, path.level);
  // A pavement belongs to some street, and a bridge is often tagged on the road alone.
  if (beside.length === 0 && path.level === 0 && isSidewalk(segment)) {
    beside = streetsBeside(streets, segment, 1);
  }
  if (beside.length === 0) return path;
  const road = beside.find(({ way }) => isRoad(way));
  const name = path.name || (beside.find(({ way }) => way.name)?.way.name ?? "");
  return { ...path, name, roadSide: road ? sideOfRoad(segment, road) : null };
}

export function addPaths(streets: IStreets, links: ILink[]): void {
  for (const segment of streets.segments) {
    if (!segment.way.path) continue;
    const walkway = walkwayAlong(streets, segment, segment.way.path);
    const [from, to] = sideEnds(segment, "left");
    if (walkway.flight) walkway.flight.lengthM += distance(from, to);
    addWalk(streets, links, { from, to, walkway });
  }
}
