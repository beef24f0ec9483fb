import type { IPoint } from "@domain/geometry";

import { distance, pointBetween, pointFrom } from "../plane";
import { SIDES } from "../walkway";
import {
  footingAt,
  isRoadOn,
  sideEnds,
  type IArm,
  type IFooting,
  type INode,
  type ISegment,
  type IStreets,
} from "./streets";
import { isCrossingWay, isRoad } from "./wayTags";

const FULL_TURN = 2 * Math.PI;
/** A wedge wider than this has no corner to speak of. */
const WIDEST_CORNER = (5 * Math.PI) / 6;
const LONGEST_MITRE_IN_WIDTHS = 2.5;
const NEAREST_TO_CENTRELINE_M = 1;
const REPAIR_PASSES = 3;

function anticlockwise(from: IArm, to: IArm): number {
  return (to.angle - from.angle + FULL_TURN) % FULL_TURN;
}

function halfWidthOf(arm: IArm): number {
  return arm.segment.way.carriageway?.halfWidthM ?? 0;
}

/** Where the pavements of two neighbouring arms meet. */
function mitre(node: INode, first: IArm, second: IArm): IPoint {
  const opening = anticlockwise(first, second);
  const [near, far] = [halfWidthOf(first), halfWidthOf(second)];
  if (opening > WIDEST_CORNER || opening === 0) {
    const stretch = Math.min(1.4, 1 / Math.sin(opening / 2));
    return pointFrom(node, first.angle + opening / 2, ((near + far) / 2) * stretch);
  }
  const alongM = (far + near * Math.cos(opening)) / Math.sin(opening);
  const angle = Math.min(0.8 * opening, Math.max(0.2 * opening, Math.atan2(near, alongM)));
  const reachM = Math.min(Math.hypot(alongM, near), LONGEST_MITRE_IN_WIDTHS * Math.max(near, far));
  return pointFrom(node, first.angle + angle, reachM);
}

/** A drawn crossing shows where the kerb is, and no corner lies beyond a path's next node. */
function fitToPaths(node: INode, corner: IPoint, paths: IArm[]): IPoint {
  const shortestM = Math.min(...paths.map((arm) => arm.segment.lengthM));
  const fullM = distance(node, corner);
  const reachM = Math.min(fullM, Math.max(NEAREST_TO_CENTRELINE_M, shortestM));
  const crossing = paths.find((arm) => isCrossingWay(arm.segment.way));
  if (crossing && node.dividers.length === 2) return pointFrom(node, crossing.angle, reachM);
  return pointBetween(node, corner, reachM / fullM);
}

/** Stops halfway to any other road, so that a footing is never on that road's far side. */
function keepClear(streets: IStreets, node: INode, wanted: IPoint): IFooting {
  const { level } = node.dividers[0].segment.way;
  const [cut] = streets.grid.cuts(
    node,
    pointBetween(node, wanted, 2),
    (segment) => segment.a !== node && segment.b !== node && isRoadOn(level, segment),
  );
  return footingAt(cut ? pointBetween(node, wanted, cut.share) : wanted);
}

function standOn(arms: readonly IArm[], footing: IFooting): void {
  for (const arm of arms) arm.left = arm.right = footing;
}

function placeWedges(streets: IStreets, node: INode, paths: IArm[]): void {
  // Roads that lie on top of each other leave no wedge for a path.
  if (paths.length > 0) standOn(paths, footingAt(node));
  node.dividers.forEach((first, i) => {
    const second = node.dividers[(i + 1) % node.dividers.length];
    const opening = anticlockwise(first, second);
    const inside = paths.filter((path) => anticlockwise(first, path) < opening);
    const corner = mitre(node, first, second);
    const wanted = inside.length > 0 ? fitToPaths(node, corner, inside) : corner;
    first.left = second.right = keepClear(streets, node, wanted);
    standOn(inside, first.left);
  });
}

/** Both pavements run to the road's end, and paths carry on from just beyond it. */
function placeRoadEnd(streets: IStreets, node: INode, paths: IArm[]): void {
  const [road] = node.dividers;
  const widthM = halfWidthOf(road);
  road.left = keepClear(streets, node, pointFrom(node, road.angle + Math.PI / 2, widthM));
  road.right = keepClear(streets, node, pointFrom(node, road.angle - Math.PI / 2, widthM));
  const beyond = footingAt(pointFrom(node, road.angle + Math.PI, NEAREST_TO_CENTRELINE_M));
  for (const path of paths) {
    const angle = anticlockwise(road, path);
    const isAhead = Math.abs(angle - Math.PI) < Math.PI / 3;
    standOn([path], isAhead ? beyond : road[angle < Math.PI ? "left" : "right"]);
  }
}

function placeAround(streets: IStreets, node: INode): void {
  const paths = node.arms.filter((arm) => arm.segment.way.path);
  const hasRoad = node.dividers.some((arm) => isRoad(arm.segment.way));
  if (node.dividers.length > 1 && (hasRoad || paths.length > 0)) placeWedges(streets, node, paths);
  else if (hasRoad) placeRoadEnd(streets, node, paths);
  else standOn(node.arms, footingAt(node));
}

function moveTo(footing: IFooting, { x, y }: IPoint): void {
  footing.x = x;
  footing.y = y;
}

/** A node close to a junction lies behind the corner, which would make its pavement run backwards. */
function straighten(segment: ISegment): void {
  const { a, b } = segment;
  for (const side of SIDES) {
    const [p, q] = sideEnds(segment, side);
    if ((q.x - p.x) * (b.x - a.x) + (q.y - p.y) * (b.y - a.y) >= 0) continue;
    const meeting = pointBetween(p, q, (1 + Math.sign(b.dividers.length - a.dividers.length)) / 2);
    moveTo(p, meeting);
    moveTo(q, meeting);
  }
}

/** Draws a pavement towards its own road for as long as it cuts a road. */
function untangle(streets: IStreets, segment: ISegment): void {
  for (const side of SIDES) {
    const [p, q] = sideEnds(segment, side);
    for (let pass = 0; pass < REPAIR_PASSES; pass++) {
      if (!streets.grid.isCut(p, q, (other) => isRoadOn(segment.way.level, other))) break;
      moveTo(p, pointBetween(segment.a, p, 0.6));
      moveTo(q, pointBetween(segment.b, q, 0.6));
    }
  }
}

/** Gives every arm its footings: one in each wedge between neighbouring roads around a node. */
export function placeCorners(streets: IStreets): void {
  for (const node of streets.nodes) placeAround(streets, node);
  const roads = streets.segments.filter((segment) => isRoad(segment.way));
  for (let pass = 0; pass < REPAIR_PASSES; pass++) roads.forEach(straighten);
  for (const road of roads) untangle(streets, road);
}
