import type { IArm, INode, ISegment } from "./streets";
import { isRoad, type IWayFacts } from "./wayTags";

const LONGEST_SLIP_ROAD_M = 120;
/** The cosine of the widest angle at which one road still carries on from another. */
const CARRIES_ON = 0.7;

/** A slip road or bridge may branch off its road. Any other way must carry on where that ends. */
function canTakeNameAt(node: INode, { tags, carriageway }: IWayFacts): boolean {
  return node.dividers.length === 2 || carriageway?.flow !== 0 || tags.bridge !== undefined;
}

function straightness(arm: IArm, other: IArm): number {
  return -Math.cos(arm.angle - other.angle);
}

/** A short unnamed piece of road takes the name of the road that runs straight into it. */
export function nameSlipRoads(segments: ISegment[]): void {
  const found = new Map<IWayFacts, { lengthM: number; name: string; straightness: number }>();
  for (const segment of segments) {
    const { way, a, b, fromA, fromB } = segment;
    if (!isRoad(way) || way.name || way.tags.noname === "yes") continue;
    const best = found.get(way) ?? { lengthM: 0, name: "", straightness: CARRIES_ON };
    found.set(way, best);
    best.lengthM += segment.lengthM;
    for (const [node, arm] of [[a, fromA] as const, [b, fromB] as const]) {
      if (!canTakeNameAt(node, way)) continue;
      for (const other of node.dividers) {
        if (!other.segment.way.name || straightness(arm, other) <= best.straightness) continue;
        best.name = other.segment.way.name;
        best.straightness = straightness(arm, other);
      }
    }
  }
  for (const [way, { lengthM, name }] of found) {
    if (lengthM > LONGEST_SLIP_ROAD_M) continue;
    way.name = name;
    for (const side of [way.carriageway?.left, way.carriageway?.right]) if (side) side.name = name;
  }
}
