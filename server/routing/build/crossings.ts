import type { Crossing, CrossingControl } from "@domain/route";
import { NO_TAGS, type TTags } from "@server/region/osm/streetMap";

import type { TCrossingPlace } from "../walkway";
import { crossingOf, unmappedPlace, type ILink, type TPlaceFacts } from "./links";
import { controlOf, forbidsCrossing, kerbOf, tactileOf } from "./nodeTags";
import type { IArm, IFooting, INode, IStreets } from "./streets";
import { isCrossingWay, isRoad } from "./wayTags";

/** Within this distance of a mapped crossing, that crossing is the only one. */
const MAPPED_CROSSING_REACH_M = 15;
const SIGNALS_REACH_M = 12;
const FURTHEST_KERB_M = 15;
const LONGEST_DEAD_END_M = 200;
/** A long road with no junction can be crossed about this often. */
const MID_BLOCK_SPACING_M = 150;

/** The nodes ahead on a road or path, up to a distance or to where it branches. */
function nodesAhead(from: INode, first: IArm, reachM: number): INode[] {
  const nodes: INode[] = [];
  let [previous, arm, walkedM] = [from, first, first.segment.lengthM];
  while (walkedM <= reachM && arm.to !== from) {
    const node = arm.to;
    const onward = first.segment.way.path ? node.arms : node.dividers;
    if (first.segment.way.path && node.dividers.length > 0) break;
    nodes.push(node);
    if (onward.length !== 2) break;
    arm = onward[onward[0].to === previous ? 1 : 0];
    previous = node;
    walkedM += arm.segment.lengthM;
  }
  return nodes;
}

/** Along one arm of a junction, and otherwise both ways. */
function nodesAlongRoad(node: INode, arm: IArm, reachM: number): INode[] {
  if (node.dividers.length > 2) return nodesAhead(node, arm, reachM);
  const [first, second] = node.dividers;
  return nodesAhead(node, first, reachM).concat(nodesAhead(node, second, reachM));
}

function pathsFrom(node: INode, footing: IFooting): IArm[] {
  return node.arms.filter((arm) => arm.segment.way.path && arm.left === footing);
}

function drawnCrossings(node: INode): IArm[] {
  return node.arms.filter(({ segment }) => segment.way.path && isCrossingWay(segment.way));
}

function mappedControl(node: INode): CrossingControl | undefined {
  const drawn = drawnCrossings(node);
  if (drawn.length === 0) return controlOf(node.tags);
  const own = controlOf(node.tags) ?? "unknown";
  // A bare `highway=crossing` leaves the kind to the way that is drawn through it.
  const isBare = own === "marked" && node.tags.crossing === undefined;
  if (!isBare && own !== "unknown") return own;
  return drawn.map((arm) => controlOf(arm.segment.way.tags)).find(Boolean) ?? own;
}

/** The tags that describe one end of a crossing, the most particular first. */
function tagsOfKerb(node: INode, footing: IFooting): TTags[] {
  const paths = pathsFrom(node, footing);
  return [
    ...paths.flatMap((arm) => nodesAhead(node, arm, FURTHEST_KERB_M).map(({ tags }) => tags)),
    node.tags,
    ...paths
      .map(({ segment }) => segment.way)
      .filter(isCrossingWay)
      .map(({ tags }) => tags),
  ];
}

/** What holds for both ends of a crossing: the worse of the two, by a list from worst to best. */
function worseEnd<T extends string>(ends: TTags[][], read: (tags: TTags) => T, order: T[]): T {
  const values = ends.map((end) => end.map(read).find((value) => value !== "unknown") ?? "unknown");
  return order.find((value) => values.includes(value)) ?? order[0];
}

function factsOf(node: INode, arm: IArm, place: TCrossingPlace): TPlaceFacts {
  const isUndescribed = node.tags === NO_TAGS && node.arms.length === node.dividers.length;
  if (isUndescribed) return unmappedPlace(place);
  const ends = [arm.left, arm.right].map((footing) => tagsOfKerb(node, footing));
  return {
    control: mappedControl(node) ?? "unknown",
    kerb: worseEnd<Crossing["kerb"]>(ends, kerbOf, ["raised", "unknown", "lowered", "flush"]),
    tactile: worseEnd<Crossing["tactile"]>(ends, tactileOf, ["no", "unknown", "yes"]),
    place,
  };
}

function hasTrafficLights(node: INode): boolean {
  return node.tags.highway === "traffic_signals";
}

function joinsFootways(node: INode, arm: IArm): boolean {
  return [arm.left, arm.right].every((footing) =>
    pathsFrom(node, footing).some(({ segment }) => segment.way.path?.kind !== "serviceRoad"),
  );
}

/** What sort of place this is to cross a road; undefined if it is none. */
function placeToCross(node: INode, arm: IArm, isDue: boolean): TCrossingPlace | undefined {
  const isPlainBend = node.arms.length === 2 && node.tags === NO_TAGS;
  if ((isPlainBend && !isDue) || forbidsCrossing(node.tags)) return undefined;
  if (mappedControl(node)) return "mapped";
  if (arm.segment.way.carriageway?.isFenced) return undefined;
  const isJunction = node.dividers.length > 2;
  if (!isJunction && !isDue && node.arms.length === 2 && !hasTrafficLights(node)) return undefined;

  const nearby = nodesAlongRoad(node, arm, MAPPED_CROSSING_REACH_M).filter(
    ({ dividers }) => dividers.length === 2,
  );
  if (nearby.some(mappedControl)) return undefined;
  if (isJunction && nearby.some(({ tags }) => forbidsCrossing(tags))) return undefined;
  // Lights for the traffic say nothing of lights for walkers: they are preferred, not announced.
  if (hasTrafficLights(node) || nodesAlongRoad(node, arm, SIGNALS_REACH_M).some(hasTrafficLights))
    return "nearSignals";
  return isJunction || joinsFootways(node, arm) ? "corner" : "midBlock";
}

function nodesDueACrossing(streets: IStreets): Set<INode> {
  const due = new Set<INode>();
  let sinceLastM = 0;
  for (const { way, a, b, lengthM } of streets.segments) {
    if (!isRoad(way) || way.level !== 0) continue;
    sinceLastM = (a.arms.length === 2 && !due.has(a) ? sinceLastM : 0) + lengthM;
    if (sinceLastM >= MID_BLOCK_SPACING_M) due.add(b);
  }
  return due;
}

/** Whether a side street soon ends, with no way on for cars. */
function isDeadEnd(node: INode, arm: IArm): boolean {
  if (arm.segment.way.carriageway?.over !== "street") return false;
  const end = nodesAhead(node, arm, LONGEST_DEAD_END_M).at(-1);
  return (
    end?.dividers.length === 1 &&
    end.arms.every(({ segment }) => !segment.way.path?.hazards.includes("sharedWithCars"))
  );
}

function addCrossing(links: ILink[], node: INode, arm: IArm, isDue: boolean): void {
  const { way } = arm.segment;
  if (arm.left === arm.right) return;
  const place = isRoad(way) ? placeToCross(node, arm, isDue) : "mapped";
  if (!place) return;
  const walkway = crossingOf(way, factsOf(node, arm, place), node.tags.wheelchair !== "no");
  if (walkway.crossing && place === "corner" && isDeadEnd(node, arm))
    walkway.crossing.traffic = "deadEnd";
  links.push({ from: arm.left, to: arm.right, walkway });
}

/** Joins neighbouring wedges across the road or track that parts them. */
export function addCrossings(streets: IStreets, links: ILink[]): void {
  const due = nodesDueACrossing(streets);
  for (const node of streets.nodes) {
    if (node.dividers.length < 2) continue;
    // Two arms part only two wedges, so one crossing does for both.
    const arms = node.dividers.length === 2 ? [busierOf(node.dividers)] : node.dividers;
    for (const arm of arms) addCrossing(links, node, arm, due.has(node));
  }
}

function busynessOf({ segment: { way } }: IArm): number {
  const isFenced = way.carriageway?.isFenced === true;
  return (
    4 * Number(isFenced) +
    2 * Number(way.carriageway?.over === "mainRoad") +
    Number(way.name !== "")
  );
}

function busierOf(dividers: readonly IArm[]): IArm {
  return dividers[busynessOf(dividers[1]) > busynessOf(dividers[0]) ? 1 : 0];
}

/** Notes which crossings of a road also pass over tram tracks in it. */
export function markStreetTrams({ streetTrams }: IStreets, links: ILink[]): void {
  for (const { from, to, walkway } of links) {
    if (walkway.crossing && streetTrams.isCut(from, to, ({ way }) => way.level === walkway.level))
      walkway.crossing.hasTram = true;
  }
}
