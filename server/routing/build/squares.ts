import type { IPoint } from "@domain/geometry";

import { cutShare, distance, distanceToLine, leftness, pointBetween } from "../plane";
import type { ILink } from "./links";
import type { IFooting, INode, ISegment, ISquare, IStreets } from "./streets";
import { walkwayFrom } from "./wayTags";

/** These bound the work on a square with very many ways in. */
const MOST_STATIONS = 200;
const LINES_PER_STATION = 16;
/** Lines are tested this far short of their ends, which lie on the outline. */
const END_MARGIN_M = 0.3;

interface IStation {
  node: INode;
  footing: IFooting;
  /** Set on a corner: the nodes before and after it. */
  neighbours?: INode[];
}

function isInside({ outline }: ISquare, p: IPoint): boolean {
  let isIn = false;
  for (const [a, b] of outline) {
    const spans = a.y > p.y !== b.y > p.y;
    if (spans && p.x < a.x + ((p.y - a.y) / (b.y - a.y)) * (b.x - a.x)) isIn = !isIn;
  }
  return isIn;
}

/** A line of steps stands for a change of level whose width the map does not give. */
function hasStairsInside(streets: IStreets, square: ISquare, level: number): boolean {
  const [low, high] = [Math.min, Math.max].map((pick) =>
    square.outline.reduce<IPoint>(
      (bound, [a]) => ({ x: pick(bound.x, a.x), y: pick(bound.y, a.y) }),
      square.outline[0][1],
    ),
  );
  const centre = pointBetween(low, high, 0.5);
  return streets.grid
    .near(centre, Math.max(high.x - centre.x, high.y - centre.y))
    .some(
      ({ way, a, b }) =>
        way.path?.flight && way.level === level && isInside(square, pointBetween(a, b, 0.5)),
    );
}

function neighboursOnOutline({ outline }: ISquare): Map<INode, INode[]> {
  const neighbours = new Map<INode, INode[]>();
  for (const [a, b] of outline) {
    neighbours.set(a, [...(neighbours.get(a) ?? []), b]);
    neighbours.set(b, [...(neighbours.get(b) ?? []), a]);
  }
  return neighbours;
}

/** Whether the outline juts into the square at a node, as at the corner of a fountain. */
function jutsIn(square: ISquare, node: INode, [before, after]: INode[]): boolean {
  if (!after || distanceToLine(before, after, node) < END_MARGIN_M) return false;
  const between = pointBetween(before, after, 0.5);
  return !isInside(square, pointBetween(node, between, END_MARGIN_M / 2 / distance(node, between)));
}

/** The places where a line across may begin: the entrances first, then the corners to get round. */
function stationsOf(square: ISquare): IStation[] {
  const entrances: IStation[] = [];
  const corners: IStation[] = [];
  for (const [node, neighbours] of neighboursOnOutline(square)) {
    const arm = node.arms.find(({ to, segment }) => neighbours.includes(to) && segment.way.path);
    if (!arm) continue;
    if (node.arms.length > 2) entrances.push({ node, footing: arm.left });
    else if (corners.length < MOST_STATIONS && jutsIn(square, node, neighbours)) {
      corners.push({ node, footing: arm.left, neighbours });
    }
  }
  return entrances.length < 2 ? [] : [...entrances, ...corners].slice(0, MOST_STATIONS);
}

/** A shortest walk only ever grazes a corner. */
function canLeave({ node, neighbours }: IStation, towards: INode): boolean {
  if (!neighbours) return true;
  return leftness(node, towards, neighbours[0]) * leftness(node, towards, neighbours[1]) >= 0;
}

function shortened(from: IPoint, to: IPoint): [IPoint, IPoint] {
  const margin = Math.min(0.01, END_MARGIN_M / distance(from, to));
  return [pointBetween(from, to, margin), pointBetween(to, from, margin)];
}

function isClear(streets: IStreets, square: ISquare, from: IStation, to: IStation): boolean {
  const [p, q] = shortened(from.node, to.node);
  const walked = shortened(from.footing, to.footing);
  return (
    isInside(square, pointBetween(p, q, 0.5)) &&
    square.outline.every(([a, b]) => cutShare(p, q, a, b) === Infinity) &&
    !streets.grid.isCut(...walked, isInTheWay) &&
    !streets.walls.isCut(...walked)
  );
}

/** Roads, tracks and stairs are; paths are not. */
function isInTheWay({ way }: ISegment): boolean {
  return way.level >= 0 && (!way.path || way.path.flight !== undefined);
}

function addLinesAcross(streets: IStreets, links: ILink[], square: ISquare): void {
  const walkway = walkwayFrom(square.tags, "openSpace", null);
  const stations = stationsOf(square);
  if (stations.length === 0 || hasStairsInside(streets, square, walkway.level)) return;
  stations.forEach((from, i) => {
    const { node } = from;
    const visible = stations
      .slice(i + 1)
      .filter((to) => distance(node, to.node) > 1 && node.arms.every((arm) => arm.to !== to.node))
      .filter((to) => canLeave(from, to.node) && canLeave(to, node))
      .sort((p, q) => distance(node, p.node) - distance(node, q.node))
      .slice(0, 2 * LINES_PER_STATION)
      .filter((to) => isClear(streets, square, from, to))
      .slice(0, LINES_PER_STATION);
    for (const to of visible) links.push({ from: from.footing, to: to.footing, walkway });
  });
}

/** A square's outline is a path already; this adds the straight lines between its entrances. */
export function addSquares(streets: IStreets, links: ILink[]): void {
  for (const square of streets.squares) addLinesAcross(streets, links, square);
}
