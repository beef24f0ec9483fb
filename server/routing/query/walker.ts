import Flatbush from "flatbush";

import { componentOf, type IGraph, type ISpot } from "../graph";
import { traceTrail, type ITrail } from "../legs/trail";
import { ATMS_PER_VERTEX } from "../nearestTable";
import type { IStoredProfile } from "../networkFile";
import type { IAtmOnFoot } from "../walkNetworkTypes";
import type { IJourney, Search } from "./search";
import { TableWalks, type ITableWalk } from "./tableWalks";

const LISTED_ATMS = 10;
const LONGEST_WALK_M = 5000;
/** Bounds the searches that one lookup may add to the table's answer. */
const MOST_EXTRA_SEARCHES = 4;
const EXTRA_SEARCH_COST_MARGIN = 2000;

function byDistance(a: IAtmOnFoot, b: IAtmOnFoot): number {
  return a.walkingDistanceM - b.walkingDistanceM;
}

function indexSpots(spots: (ISpot | undefined)[]): { tree?: Flatbush; atms: number[] } {
  const placed = spots.flatMap((spot, atm) => (spot ? [{ spot, atm }] : []));
  if (placed.length === 0) return { atms: [] };
  const tree = new Flatbush(placed.length);
  for (const { spot } of placed) tree.add(spot.x, spot.y);
  tree.finish();
  return { tree, atms: placed.map(({ atm }) => atm) };
}

/** Finds walks for one profile: from the table where it has them, and by searching otherwise. */
export class Walker {
  private readonly table: TableWalks;
  private readonly byAir: ReturnType<typeof indexSpots>;

  constructor(
    private readonly graph: IGraph,
    readonly profile: IStoredProfile,
    private readonly search: Search,
  ) {
    this.table = new TableWalks(graph, profile);
    this.byAir = indexSpots(profile.atmSpots);
  }

  trailOf(journey: IJourney): ITrail | undefined {
    const { graph, profile, table } = this;
    const { start, end, atm, arcAhead, blocked } = journey;
    if (componentOf(graph, profile, start.edge) !== componentOf(graph, profile, end.edge)) {
      return undefined;
    }
    const isTabled = atm >= 0 && blocked.length === 0;
    const walk = isTabled && table.from(start, arcAhead).find(({ atmIndex }) => atmIndex === atm);
    const arcs = walk ? table.arcsOf(walk) : this.search.cheapestArcs(journey);
    return arcs && traceTrail(graph, arcs, start, end);
  }

  nearestAtms(start: ISpot): IAtmOnFoot[] {
    const walks = this.table.from(start);
    return [...walks, ...this.nearButCostly(start, walks)]
      .filter(({ walkingDistanceM }) => walkingDistanceM <= LONGEST_WALK_M)
      .sort(byDistance)
      .slice(0, LISTED_ATMS)
      .map(({ atmIndex, walkingDistanceM, walkingTimeS, crossings }) => ({
        atmIndex,
        walkingDistanceM: Math.round(walkingDistanceM),
        walkingTimeS: Math.round(walkingTimeS),
        crossings,
      }));
  }

  /** Where ATMs are dense, the very nearest can cost too much for the table: it is across a road. */
  private nearButCostly(start: ISpot, walks: ITableWalk[]): IAtmOnFoot[] {
    const { tree, atms } = this.byAir;
    if (!tree || walks.length < ATMS_PER_VERTEX) return [];
    const shortestM = Math.min(...walks.map(({ walkingDistanceM }) => walkingDistanceM));
    const isUnlisted = (item: number): boolean =>
      walks.every(({ atmIndex }) => atmIndex !== atms[item]);
    const highestCost = walks[walks.length - 1].cost + EXTRA_SEARCH_COST_MARGIN;
    return tree
      .neighbors(start.x, start.y, MOST_EXTRA_SEARCHES, shortestM, isUnlisted)
      .flatMap((item) => this.searchFor(start, atms[item], highestCost) ?? []);
  }

  private searchFor(start: ISpot, atm: number, highestCost: number): IAtmOnFoot | undefined {
    const { profile } = this;
    const end = profile.atmSpots[atm];
    const trail = end && this.trailOf({ profile, start, end, atm, blocked: [], highestCost });
    return (
      trail && {
        atmIndex: atm,
        walkingDistanceM: trail.points[trail.points.length - 1].atM,
        walkingTimeS: trail.seconds,
        crossings: trail.stretches.filter(({ walkway }) => walkway.crossing).length,
      }
    );
  }
}
