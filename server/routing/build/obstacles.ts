import { NO_TAGS } from "@server/region/osm/streetMap";

import type { IWalkway } from "../walkway";
import type { ILink } from "./links";
import { barsWalkers, obstacleAt, spansPavements } from "./nodeTags";
import { footingAt, type IArm, type IFooting, type INode, type IStreets } from "./streets";
import { isRoad } from "./wayTags";

/** The arms that have to get past whatever stands at a node. */
function armsHeldUp({ arms, dividers, tags }: INode): readonly IArm[] {
  if (!dividers.every(({ segment }) => isRoad(segment.way))) return [];
  if (dividers.length < 2) return arms.filter(({ segment }) => segment.way.path);
  return dividers.length === 2 && spansPavements(tags) ? arms : [];
}

/** A new footing in the same place, joined to the old one only by the way through, if any. */
function partFrom(links: ILink[], to: IFooting, walkway?: IWalkway): IFooting {
  const from = footingAt(to);
  if (walkway) links.push({ from, to, walkway });
  return from;
}

/** Parts the ways at each barrier, and joins them again through it if it can be passed. */
export function addObstacles(streets: IStreets, links: ILink[]): void {
  for (const node of streets.nodes) {
    if (node.tags === NO_TAGS) continue;
    const isBarred = barsWalkers(node.tags);
    const wayThrough = isBarred ? undefined : obstacleAt(node.tags);
    if (!isBarred && !wayThrough) continue;
    for (const arm of armsHeldUp(node)) {
      arm.left = partFrom(links, arm.left, wayThrough);
      arm.right = arm.segment.way.path ? arm.left : partFrom(links, arm.right, wayThrough);
    }
  }
}
