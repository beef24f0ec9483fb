import { arcBetween, metresAfter, partOf, type IGraph, type ISpot } from "../graph";
import { ATMS_PER_VERTEX, routeAt, rowOf } from "../nearestTable";
import type { IStoredProfile } from "../networkFile";
import type { IAtmOnFoot } from "../walkNetworkTypes";
import { TURN_BACK_COST, turnCost } from "../weights";

/** A walk from a spot to an ATM, with its figures not yet rounded. */
export interface ITableWalk extends IAtmOnFoot {
  cost: number;
  firstArc: number;
  /** The ATM stands on the first arc itself. */
  isDirect: boolean;
}

/**
 * Reads walks from the table's rows at the two ends of the edge that a walker is on. Lists and
 * routes both come from here, so a listed distance is the length of the route that follows.
 */
export class TableWalks {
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

  /** The cheapest walk to each of the cheapest ATMs, cheapest first. */
  from(start: ISpot, arcAhead?: number): ITableWalk[] {
    const walks = (this.atmsOnEdge.get(start.edge) ?? []).map(([atmIndex, spot]) =>
      this.along(arcBetween(start, spot), Math.abs(spot.alongM - start.alongM), atmIndex),
    );
    this.addThroughEnd(walks, start, 2 * start.edge);
    this.addThroughEnd(walks, start, 2 * start.edge + 1);
    const cheapest = new Map<number, ITableWalk>();
    for (const walk of walks) {
      if (arcAhead === (walk.firstArc ^ 1)) walk.cost += TURN_BACK_COST;
      if (walk.cost < (cheapest.get(walk.atmIndex)?.cost ?? Infinity)) {
        cheapest.set(walk.atmIndex, walk);
      }
    }
    // Beyond this many, an ATM may have a cheaper walk that the other end had no room for.
    return [...cheapest.values()].sort((a, b) => a.cost - b.cost).slice(0, ATMS_PER_VERTEX);
  }

  arcsOf({ firstArc, isDirect, atmIndex }: ITableWalk): number[] {
    const { nearest, atmSpots } = this.profile;
    const arcs = [firstArc];
    if (isDirect) return arcs;
    let arc = firstArc;
    do {
      const vertex = this.graph.arcEnd[arc];
      arc = routeAt(this.graph, nearest, rowOf(nearest, vertex, atmIndex)).arc;
      arcs.push(arc);
    } while (arc >> 1 !== atmSpots[atmIndex]?.edge);
    return arcs;
  }

  private along(firstArc: number, metres: number, atmIndex: number): ITableWalk {
    const { graph } = this;
    const edge = firstArc >> 1;
    return {
      atmIndex,
      walkingDistanceM: metres,
      walkingTimeS: partOf(graph, edge, graph.edgeSeconds[edge], metres),
      crossings: 0,
      cost: partOf(graph, edge, this.profile.arcCost[firstArc], metres),
      firstArc,
      isDirect: true,
    };
  }

  private addThroughEnd(walks: ITableWalk[], start: ISpot, arc: number): void {
    const { graph } = this;
    const { nearest } = this.profile;
    const vertex = graph.arcEnd[arc];
    const metres = metresAfter(graph, start, arc);
    for (let i = 0, row = vertex * ATMS_PER_VERTEX; i < nearest.rowCount[vertex]; i++, row++) {
      const onward = routeAt(graph, nearest, row);
      if (onward.arc === (arc ^ 1)) continue;
      const walk = this.along(arc, metres, onward.atm);
      walk.isDirect = false;
      walk.walkingDistanceM += onward.metres;
      walk.walkingTimeS += onward.seconds;
      walk.crossings = onward.crossings;
      walk.cost += onward.cost + turnCost(graph, arc, onward.arc);
      walks.push(walk);
    }
  }
}
