import { distance, pointBetween } from "../plane";
import type { ICrossingFacts, IWalkway, TCrossingPlace } from "../walkway";
import { footingAt, type IFooting, type ISegment, type IStreets } from "./streets";
import { isRoad, type IWayFacts } from "./wayTags";

/** A straight stretch between two footings. */
export interface ILink {
  from: IFooting;
  to: IFooting;
  walkway: IWalkway;
}

/** What a place to cross adds to the facts of the road itself. */
export type TPlaceFacts = Omit<ICrossingFacts, "over" | "traffic">;

export function unmappedPlace(place: TCrossingPlace): TPlaceFacts {
  return { control: "unknown", kerb: "unknown", tactile: "unknown", place };
}

export function crossingOf(way: IWayFacts, facts: TPlaceFacts, isStepFree: boolean): IWalkway {
  const { over = "street", flow } = way.carriageway ?? {};
  const { control, kerb, tactile, place } = facts;
  const traffic = flow ? "oneWay" : "twoWay";
  return {
    kind: "crossing",
    name: way.name,
    roadSide: null,
    level: way.level,
    hazards: [],
    isStepFree: isStepFree && kerb !== "raised",
    crossing: { control, kerb, tactile, place, over, traffic },
  };
}

function isInTheWay({ level, roadSide }: IWalkway, { way }: ISegment): boolean {
  // Tram tracks beside a pavement are inside its road, whose width is only a guess.
  return way.level === level && (roadSide ? isRoad(way) : way.carriageway !== undefined);
}

function isImpassable(walkway: IWalkway, segment: ISegment): boolean {
  const { isFenced, over } = segment.way.carriageway ?? {};
  return isFenced === true || over === "railway" || walkway.flight !== undefined;
}

/**
 * Adds a link. Where it cuts a road that the map does not join it to, that part becomes a crossing,
 * so that nobody is led over a road without a word.
 */
export function addWalk(streets: IStreets, links: ILink[], link: ILink): void {
  const { from, to, walkway } = link;
  const cuts = streets.grid.cuts(from, to, (segment) => isInTheWay(walkway, segment));
  if (cuts.some(({ line }) => isImpassable(walkway, line))) return;
  let reached = from;
  cuts.forEach(({ line: { way }, share }, i) => {
    const halfShare = (way.carriageway?.halfWidthM ?? 0) / distance(from, to);
    const earliest = i === 0 ? 0 : (cuts[i - 1].share + share) / 2;
    const latest = i === cuts.length - 1 ? 1 : (share + cuts[i + 1].share) / 2;
    const nearKerb = footingAt(pointBetween(from, to, Math.max(earliest, share - halfShare)));
    const farKerb = footingAt(pointBetween(from, to, Math.min(latest, share + halfShare)));
    links.push(
      { from: reached, to: nearKerb, walkway },
      {
        from: nearKerb,
        to: farKerb,
        walkway: crossingOf(way, unmappedPlace("midBlock"), walkway.isStepFree),
      },
    );
    reached = farKerb;
  });
  links.push({ from: reached, to, walkway });
}
