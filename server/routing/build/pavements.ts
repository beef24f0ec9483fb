import { pointBetween, pointFrom } from "../plane";
import { SIDES, type IWalkway, type TSide } from "../walkway";
import { addWalk, type ILink } from "./links";
import {
  alignment,
  footingAt,
  isParallel,
  sideEnds,
  type INode,
  type ISegment,
  type IStreets,
} from "./streets";
import { asMedian, isCrossingWay, isRoad } from "./wayTags";

const WIDEST_MEDIAN_M = 22;
/** How far beyond an assumed pavement a drawn footway is taken to be the same pavement. */
const SAME_PAVEMENT_M = 6;

function isDrawnPavement({ way }: ISegment): boolean {
  return way.path?.kind === "pavement" && way.tags.area !== "yes" && !isCrossingWay(way);
}

function isOtherCarriageway(road: ISegment, other: ISegment, side: TSide): boolean {
  const flow = road.way.carriageway?.flow ?? 0;
  const otherFlow = other.way.carriageway?.flow ?? 0;
  const isOffside = side === (flow > 0 ? "left" : "right");
  const isSameStreet = road.way.name === other.way.name || !road.way.name || !other.way.name;
  return isOffside && isSameStreet && flow * otherFlow * alignment(road, other) < 0;
}

/** Looks sideways from a road for what its tags leave out: a twin carriageway or a drawn pavement. */
function lookBeside(
  streets: IStreets,
  road: ISegment,
  side: TSide,
): "median" | "drawn" | undefined {
  const middle = pointBetween(road.a, road.b, 0.5);
  const angle = road.fromA.angle + (side === "left" ? Math.PI : -Math.PI) / 2;
  const [cut] = streets.grid.cuts(
    middle,
    pointFrom(middle, angle, WIDEST_MEDIAN_M),
    (other) =>
      other !== road &&
      other.way.level === road.way.level &&
      (isRoad(other.way) || isDrawnPavement(other)) &&
      isParallel(road, other),
  );
  if (!cut) return undefined;
  const gapM = cut.share * WIDEST_MEDIAN_M - (road.way.carriageway?.halfWidthM ?? 0);
  const { carriageway } = cut.line.way;
  if (!carriageway) return gapM < SAME_PAVEMENT_M ? "drawn" : undefined;
  const hasNoRoom = gapM < carriageway.halfWidthM / 2;
  return hasNoRoom || isOtherCarriageway(road, cut.line, side) ? "median" : undefined;
}

function walkwayBeside(streets: IStreets, road: ISegment, side: TSide): IWalkway | undefined {
  const tagged = road.way.carriageway?.[side];
  if (tagged?.kind !== "assumedPavement" && tagged?.kind !== "pavement") return tagged;
  const found = lookBeside(streets, road, side);
  if (found === "drawn") return { ...tagged, kind: "doubledPavement" };
  if (found !== "median") return tagged;
  // `sidewalk=both` is often copied onto both carriageways, so it is avoided but not contradicted.
  return tagged.kind === "pavement" ? { ...tagged, kind: "median" } : asMedian(tagged);
}

/** Joins the two pavements of a road around its end. */
function addRoadEnd(streets: IStreets, links: ILink[], node: INode): void {
  const [road] = node.dividers;
  const side = road.segment.way.carriageway?.left ?? road.segment.way.carriageway?.right;
  if (!side) return;
  const ahead = node.arms.find(({ left }) => left !== road.left && left !== road.right);
  const to = ahead?.left ?? footingAt(pointFrom(node, road.angle + Math.PI, 1));
  const walkway: IWalkway = { ...side, kind: "roadEnd", roadSide: null };
  for (const from of [road.left, road.right]) addWalk(streets, links, { from, to, walkway });
}

export function addPavements(streets: IStreets, links: ILink[]): void {
  for (const road of streets.segments) {
    if (!road.way.carriageway) continue;
    for (const side of SIDES) {
      const walkway = walkwayBeside(streets, road, side);
      if (!walkway) continue;
      const [from, to] = sideEnds(road, side);
      addWalk(streets, links, { from, to, walkway });
    }
  }
}

export function addRoadEnds(streets: IStreets, links: ILink[]): void {
  for (const node of streets.nodes) {
    if (node.dividers.length === 1) addRoadEnd(streets, links, node);
  }
}
