import Flatbush from "flatbush";

import { bearingDeg, turnBetween, type IPoint } from "@domain/geometry";

import { distance } from "../plane";
import type { IWalkway } from "../walkway";
import type { ILink } from "./links";
import type { IFooting, IStreets } from "./streets";

const WIDEST_ISLAND_M = 14;
/** Kerbs this close share one refuge, whichever way it lies. */
const SAME_REFUGE_M = 4;
const WIDEST_SKEW_DEG = 60;

interface IKerb {
  footing: IFooting;
  /** The direction in which a walker steps off the crossing. */
  onwardDeg: number;
  crossing: IWalkway;
}

function faces({ footing, onwardDeg }: IKerb, target: IPoint): boolean {
  return Math.abs(turnBetween(onwardDeg, bearingDeg(footing, target))) < WIDEST_SKEW_DEG;
}

function shareAnIsland(streets: IStreets, p: IKerb, q: IKerb): boolean {
  const gapM = distance(p.footing, q.footing);
  const { level } = p.crossing;
  return (
    level === q.crossing.level &&
    Math.abs(turnBetween(p.onwardDeg, q.onwardDeg)) > 90 &&
    (gapM < SAME_REFUGE_M || (faces(p, q.footing) && faces(q, p.footing))) &&
    !streets.grid.isCut(p.footing, q.footing, ({ way }) => way.level === level && !way.path) &&
    (level !== 0 || !streets.walls.isCut(p.footing, q.footing))
  );
}

/** The kerbs of mapped crossings of one-way roads, where no drawn path says how to go on. */
function looseKerbs(streets: IStreets, links: ILink[]): IKerb[] {
  const onPaths = new Set<IFooting>();
  for (const { way, fromA, fromB } of streets.segments) {
    if (way.path) onPaths.add(fromA.left).add(fromB.left);
  }
  return links
    .filter(
      ({ walkway: { crossing } }) => crossing?.place === "mapped" && crossing.traffic === "oneWay",
    )
    .flatMap(({ from, to, walkway }) => [
      { footing: to, onwardDeg: bearingDeg(from, to), crossing: walkway },
      { footing: from, onwardDeg: bearingDeg(to, from), crossing: walkway },
    ])
    .filter(({ footing }) => !onPaths.has(footing));
}

/** Joins two crossings that face each other across an island, so that nobody is sent round its tip. */
export function addIslands(streets: IStreets, links: ILink[]): void {
  const kerbs = looseKerbs(streets, links);
  if (kerbs.length === 0) return;
  const index = new Flatbush(kerbs.length);
  for (const { footing } of kerbs) index.add(footing.x, footing.y);
  index.finish();
  kerbs.forEach((kerb, i) => {
    const { footing: from, crossing } = kerb;
    for (const j of index.neighbors(from.x, from.y, Infinity, WIDEST_ISLAND_M)) {
      if (j <= i || !shareAnIsland(streets, kerb, kerbs[j])) continue;
      const walkway: IWalkway = { ...crossing, kind: "assumedPavement", crossing: undefined };
      links.push({ from, to: kerbs[j].footing, walkway });
    }
  });
}
