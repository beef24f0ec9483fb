import { arcBetween, metresAfter, partOf, type IGraph, type ISpot } from "../graph";
import { ATMS_PER_VERTEX, UNITS_PER_METRE } from "../nearestTable";
import type { IStoredProfile } from "../networkFile";
import type { IAtmOnFoot } from "../walkNetworkTypes";

const LISTED_ATMS = 10;
const LONGEST_WALK_M = 5000;

interface IWalk extends IAtmOnFoot {
  cost: number;
}

/** Reads the nearest ATMs from the table's rows at the two ends of the edge that a walker is on. */
export class NearestAtms {
  private readonly atmsOnEdge = new Map<number, [atmIndex: number, spot: ISpot][]>();

  constructor(
    private readonly graph: IGraph,
    private readonly profile: IStoredProfile,
  ) {
    profile.atmSpots.forEach((spot, atmIndex) => {
      if (!spot) return;
      const others = this.atmsOnEdge.get(spot.edge);
      if (others) others.push([atmIndex, spot]);
      else this.atmsOnEdge.set(spot.edge, [[atmIndex, spot]]);
    });
  }

  from(start: ISpot): IAtmOnFoot[] {
    const walks = [
      ...this.alongEdge(start),
      ...this.throughEnd(start, 2 * start.edge),
      ...this.throughEnd(start, 2 * start.edge + 1),
    ];
    // The cheapest walk to an ATM is the route that the user gets, even if another is shorter.
    const cheapest = new Map<number, IWalk>();
    for (const walk of walks) {
      if (walk.cost < (cheapest.get(walk.atmIndex)?.cost ?? Infinity)) {
        cheapest.set(walk.atmIndex, walk);
      }
    }
    // Beyond this many, an ATM may have a cheaper walk that the other end had no room for.
    return [...cheapest.values()]
      .sort((a, b) => a.cost - b.cost)
      .slice(0, ATMS_PER_VERTEX)
      .filter((walk) => walk.walkingDistanceM <= LONGEST_WALK_M)
      .sort((a, b) => a.walkingDistanceM - b.walkingDistanceM)
      .slice(0, LISTED_ATMS)
      .map(({ atmIndex, walkingDistanceM, walkingTimeS, crossings }) => ({
        atmIndex,
        walkingDistanceM: Math.round(walkingDistanceM),
        walkingTimeS: Math.round(walkingTimeS),
        crossings,
      }));
  }

  private partOfArc(atmIndex: number, arc: number, metres: number): IWalk {
    const { graph } = this;
    const edge = arc >> 1;
    return {
      atmIndex,
      walkingDistanceM: metres,
      walkingTimeS: partOf(graph, edge, graph.edgeSeconds[edge], metres),
      crossings: 0,
      cost: partOf(graph, edge, this.profile.arcCost[arc], metres),
    };
  }

  private alongEdge(start: ISpot): IWalk[] {
    return (this.atmsOnEdge.get(start.edge) ?? []).map(([atmIndex, spot]) =>
      this.partOfArc(atmIndex, arcBetween(start, spot), Math.abs(spot.alongM - start.alongM)),
    );
  }

  private throughEnd(start: ISpot, arc: number): IWalk[] {
    const { nearest } = this.profile;
    const vertex = this.graph.arcEnd[arc];
    const toEnd = this.partOfArc(-1, arc, metresAfter(this.graph, start, arc));
    const walks: IWalk[] = [];
    for (let i = 0, row = vertex * ATMS_PER_VERTEX; i < nearest.rowCount[vertex]; i++, row++) {
      walks.push({
        atmIndex: nearest.atm[row],
        walkingDistanceM: toEnd.walkingDistanceM + nearest.length[row] / UNITS_PER_METRE,
        walkingTimeS: toEnd.walkingTimeS + nearest.seconds[row],
        crossings: nearest.crossings[row],
        cost: toEnd.cost + nearest.cost[row],
      });
    }
    return walks;
  }
}
