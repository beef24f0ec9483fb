import type { IPoint } from "@domain/geometry";

import { cutShare, distance, pointBetween } from "../plane";
import type { ILink } from "./links";
import { barsWalkers, obstacleAt } from "./nodeTags";
import { firstCut, type IFooting, type INode, type ISquare, type IStreets } from "./streets";
import { walkwayFrom } from "./wayTags";

/** These bound the work on a square with very many ways in. */
const MOST_ENTRANCES = 200;
const LINES_PER_ENTRANCE = 16;
/** Lines are tested this far short of their ends, which lie on the outline. */
const END_MARGIN_M = 0.3;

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
  return streets
    .near(low, high, 0)
    .some(
      ({ way, a, b }) =>
        way.path?.flight && way.level === level && isInside(square, pointBetween(a, b, 0.5)),
    );
}

/** The outline's nodes where other ways meet it, each with its footing on the square. */
function entrancesOf({ outline }: ISquare): Map<INode, IFooting> {
  const entrances = new Map<INode, IFooting>();
  for (const [a, b] of outline) {
    for (const [node, along] of [
      [a, b],
      [b, a],
    ]) {
      const arm = node.arms.find(({ to, segment }) => to === along && segment.way.path);
      const isOpen = !barsWalkers(node.tags) && !obstacleAt(node.tags);
      if (arm && (node.arms.length > 2 || !isOpen)) entrances.set(node, arm.left);
    }
  }
  return entrances;
}

function isClear(streets: IStreets, square: ISquare, from: IPoint, to: IPoint): boolean {
  const margin = END_MARGIN_M / distance(from, to);
  const [p, q] = [pointBetween(from, to, margin), pointBetween(to, from, margin)];
  return (
    isInside(square, pointBetween(p, q, 0.5)) &&
    square.outline.every(([a, b]) => cutShare(p, q, a, b) === Infinity) &&
    !firstCut(streets, p, q, ({ way }) => way.level >= 0 && (!way.path || !!way.path.flight))
  );
}

function addLinesAcross(streets: IStreets, links: ILink[], square: ISquare): void {
  const walkway = walkwayFrom(square.tags, "openSpace", null);
  const entrances = [...entrancesOf(square)].slice(0, MOST_ENTRANCES);
  if (entrances.length < 2 || hasStairsInside(streets, square, walkway.level)) return;
  entrances.forEach(([node, from], i) => {
    const visible = entrances
      .slice(i + 1)
      .filter(([other]) => distance(node, other) > 1 && node.arms.every(({ to }) => to !== other))
      .sort(([p], [q]) => distance(node, p) - distance(node, q))
      .slice(0, 2 * LINES_PER_ENTRANCE)
      .filter(
        ([other, to]) => isClear(streets, square, node, other) && !cutsRoad(streets, from, to),
      )
      .slice(0, LINES_PER_ENTRANCE);
    for (const [, to] of visible) links.push({ from, to, walkway });
  });
}

function cutsRoad(streets: IStreets, from: IPoint, to: IPoint): boolean {
  return (
    firstCut(streets, from, to, ({ way }) => way.level >= 0 && !!way.carriageway) !== undefined
  );
}

/** A square's outline is a path already; this adds the straight lines between its entrances. */
export function addSquares(streets: IStreets, links: ILink[]): void {
  for (const square of streets.squares) addLinesAcross(streets, links, square);
}
