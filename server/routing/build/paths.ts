import { distance, distanceToLine, leftness, pointBetween } from "../plane";
import type { IWalkway } from "../walkway";
import { addWalk, type ILink } from "./links";
import { barsWalkers, obstacleAt } from "./nodeTags";
import { isParallel } from "./pavements";
import { footingAt, isRoadOn, sideEnds, type INode, type ISegment, type IStreets } from "./streets";
import { isCrossingWay } from "./wayTags";

/** How far from a road's own pavement a footway still runs along that road. */
const BESIDE_ROAD_M = { sidewalk: 16, other: 8 };
const WIDEST_HALF_ROAD_M = 7;

function roadBeside(streets: IStreets, path: ISegment): ISegment | undefined {
  const reachM = BESIDE_ROAD_M[path.way.tags.footway === "sidewalk" ? "sidewalk" : "other"];
  const middle = pointBetween(path.a, path.b, 0.5);
  let nearest: ISegment | undefined;
  let nearestM = reachM;
  for (const road of streets.grid.near(middle, middle, reachM + WIDEST_HALF_ROAD_M)) {
    if (!isRoadOn(path.way.level, road) || !isParallel(path, road)) continue;
    const gapM = distanceToLine(road.a, road.b, middle) - (road.way.carriageway?.halfWidthM ?? 0);
    if (gapM < nearestM) [nearest, nearestM] = [road, gapM];
  }
  return nearest;
}

/** A footway along a road takes that road's name, and knows which side the traffic is on. */
function walkwayAlong(streets: IStreets, segment: ISegment, path: IWalkway): IWalkway {
  const canBePavement = path.kind !== "serviceRoad" && path.kind !== "livingStreet";
  const road = canBePavement && !isCrossingWay(segment.way) && roadBeside(streets, segment);
  if (!road) return path;
  const isOnRoadsLeft = leftness(road.a, road.b, pointBetween(segment.a, segment.b, 0.5)) > 0;
  const runsWithRoad = Math.cos(segment.fromA.angle - road.fromA.angle) > 0;
  const roadSide = isOnRoadsLeft === runsWithRoad ? "right" : "left";
  return { ...path, name: path.name || road.way.name, roadSide };
}

/** Parts the paths at a barrier, and joins them again through it if it can be passed. */
function addObstacle(links: ILink[], node: INode): void {
  const isBarred = barsWalkers(node.tags);
  const walkway = obstacleAt(node.tags);
  if (!isBarred && !walkway) return;
  const centre = footingAt(node);
  for (const arm of node.arms) {
    arm.left = arm.right = footingAt(node);
    if (walkway && !isBarred) links.push({ from: arm.left, to: centre, walkway });
  }
}

export function addPaths(streets: IStreets, links: ILink[]): void {
  for (const node of streets.nodes) {
    if (node.dividers.length === 0) addObstacle(links, node);
  }
  for (const segment of streets.segments) {
    if (!segment.way.path) continue;
    const walkway = walkwayAlong(streets, segment, segment.way.path);
    const [from, to] = sideEnds(segment, "left");
    if (walkway.flight) walkway.flight.lengthM += distance(from, to);
    addWalk(streets, links, { from, to, walkway });
  }
}
