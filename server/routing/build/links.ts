import { distance, pointBetween } from "../plane";
import type { ICrossingFacts, IWalkway } from "../walkway";
import { firstCut, footingAt, type IFooting, type ISegment, type IStreets } from "./streets";
import { isRoad, type IWayFacts } from "./wayTags";

/** A straight stretch between two footings. */
export interface ILink {
  from: IFooting;
  to: IFooting;
  walkway: IWalkway;
}

export function crossingOf(way: IWayFacts, crossing: ICrossingFacts, isStepFree = true): IWalkway {
  return {
    kind: "crossing",
    name: way.name,
    roadSide: null,
    level: way.level,
    hazards: [],
    isStepFree: isStepFree && crossing.kerb !== "raised",
    crossing,
  };
}

function isInTheWay({ level, roadSide }: IWalkway, { way }: ISegment): boolean {
  // Tram tracks beside a pavement are inside its road, whose width is only a guess.
  return way.level === level && (roadSide ? isRoad(way) : way.carriageway !== undefined);
}

/**
 * Adds a link. Where it cuts a road that the map does not join it to, that part becomes a crossing,
 * so that nobody is led over a road without a word.
 */
export function addWalk(streets: IStreets, links: ILink[], link: ILink): void {
  const { to, walkway } = link;
  const passed: ISegment[] = [];
  let { from } = link;
  for (;;) {
    const cut = firstCut(streets, from, to, (s) => isInTheWay(walkway, s) && !passed.includes(s));
    const carriageway = cut?.segment.way.carriageway;
    if (!cut || !carriageway) break;
    const { over, halfWidthM, isFenced } = carriageway;
    if (isFenced || over === "railway" || walkway.flight) return;
    const halfShare = halfWidthM / distance(from, to);
    const nearKerb = footingAt(pointBetween(from, to, Math.max(0, cut.share - halfShare)));
    const beyond = pointBetween(from, to, Math.min(1, cut.share + halfShare));
    passed.push(cut.segment);
    const next = firstCut(
      streets,
      from,
      beyond,
      (s) => isInTheWay(walkway, s) && !passed.includes(s),
    );
    const farKerb = footingAt(
      next
        ? pointBetween(
            pointBetween(from, to, cut.share),
            pointBetween(from, beyond, next.share),
            0.5,
          )
        : beyond,
    );
    const crossing = crossingOf(
      cut.segment.way,
      { control: "unknown", kerb: "unknown", tactile: "unknown", over, place: "midBlock" },
      walkway.isStepFree,
    );
    links.push({ from, to: nearKerb, walkway }, { from: nearKerb, to: farKerb, walkway: crossing });
    from = farKerb;
  }
  links.push({ from, to, walkway });
}
