import FlatQueue from "flatqueue";

import { arcBetween, metresAfter, partOf, type IGraph, type ISpot } from "../graph";
import { ATMS_PER_VERTEX, costAt, HIGHEST_TABLE_COST, rowOf } from "../nearestTable";
import type { IStoredProfile } from "../networkFile";
import { TURN_BACK_COST, turnCost } from "../weights";

export interface IJourney {
  profile: IStoredProfile;
  start: ISpot;
  end: ISpot;
  /** The ATM that stands at `end`, or -1. */
  atm: number;
  /** The arc of the start's edge that the walker is already following, if known. */
  arcAhead?: number;
  blocked: ISpot[];
  /** The search gives up on walks that cost more. */
  highestCost: number;
}

/** A block this close to the walker is taken to be just ahead of them. */
const AT_THE_BLOCK_M = 2;
const FROM_START = -1;

/** A* over the graph. Its arrays last between searches: a stamp tells which entries are current. */
export class Search {
  private readonly queue = new FlatQueue<number>();
  private readonly stamp: Uint32Array;
  private readonly settledStamp: Uint32Array;
  private readonly blockedStamp: Uint32Array;
  private readonly cost: Float64Array;
  private readonly arrivedBy: Uint32Array;
  private readonly previous: Int32Array;
  private current = 0;

  constructor(private readonly graph: IGraph) {
    const vertexCount = graph.vertexX.length;
    this.stamp = new Uint32Array(vertexCount);
    this.settledStamp = new Uint32Array(vertexCount);
    this.blockedStamp = new Uint32Array(graph.edgeLengthM.length);
    this.cost = new Float64Array(vertexCount);
    this.arrivedBy = new Uint32Array(vertexCount);
    this.previous = new Int32Array(vertexCount);
  }

  /** The arcs of the cheapest walk. The first begins at the start, and the last stops at the end. */
  cheapestArcs(journey: IJourney): number[] | undefined {
    const { graph, queue } = this;
    const { start, end } = journey;
    this.begin(journey);
    let bestCost = journey.highestCost;
    let best: number[] | undefined;
    if (start.edge === end.edge) {
      const arc = arcBetween(start, end);
      const cost = this.costToLeave(journey, arc, Math.abs(end.alongM - start.alongM));
      if (cost < bestCost) [bestCost, best] = [cost, [arc]];
    }
    while (queue.length > 0 && (queue.peekValue() ?? 0) < bestCost) {
      const vertex = queue.pop() ?? 0;
      if (this.settledStamp[vertex] === this.current) continue;
      this.settledStamp[vertex] = this.current;
      for (let slot = graph.firstArcOut[vertex]; slot < graph.firstArcOut[vertex + 1]; slot++) {
        const arc = graph.arcsOut[slot];
        const soFar = this.cost[vertex] + turnCost(graph, this.arrivedBy[vertex], arc);
        if (arc >> 1 === end.edge) {
          const cost = soFar + this.costToFinish(journey, arc);
          if (cost < bestCost) [bestCost, best] = [cost, [...this.arcsTo(vertex), arc]];
        }
        if (this.blockedStamp[arc >> 1] === this.current) continue;
        this.reach(journey, arc, vertex, soFar + journey.profile.arcCost[arc]);
      }
    }
    return best;
  }

  private begin(journey: IJourney): void {
    this.current++;
    this.queue.clear();
    for (const { edge } of journey.blocked) this.blockedStamp[edge] = this.current;
    const { start } = journey;
    for (const arc of [2 * start.edge, 2 * start.edge + 1]) {
      const cost = this.costToLeave(journey, arc, metresAfter(this.graph, start, arc));
      this.reach(journey, arc, FROM_START, cost);
    }
  }

  private costToLeave(journey: IJourney, arc: number, metres: number): number {
    const { profile, start, arcAhead, blocked } = journey;
    const meetsBlock = blocked.some(({ edge, alongM }) => {
      if (edge !== start.edge) return false;
      const aheadM = (alongM - start.alongM) * (arc & 1 ? -1 : 1);
      if (Math.abs(aheadM) < AT_THE_BLOCK_M && arcAhead !== undefined) return arc === arcAhead;
      return aheadM > 0 && aheadM <= metres;
    });
    if (meetsBlock) return Infinity;
    const turnBack = arcAhead === (arc ^ 1) ? TURN_BACK_COST : 0;
    return partOf(this.graph, start.edge, profile.arcCost[arc], metres) + turnBack;
  }

  private costToFinish({ profile, end, blocked }: IJourney, arc: number): number {
    const metres = metresAfter(this.graph, end, arc ^ 1);
    const meetsBlock = blocked.some(
      (block) => block.edge === end.edge && metresAfter(this.graph, block, arc ^ 1) < metres,
    );
    return meetsBlock ? Infinity : partOf(this.graph, end.edge, profile.arcCost[arc], metres);
  }

  private reach(journey: IJourney, arc: number, from: number, cost: number): void {
    const vertex = this.graph.arcEnd[arc];
    const isKnown = this.stamp[vertex] === this.current;
    if (cost >= (isKnown ? this.cost[vertex] : Infinity)) return;
    if (this.settledStamp[vertex] === this.current) return;
    this.stamp[vertex] = this.current;
    this.cost[vertex] = cost;
    this.arrivedBy[vertex] = arc;
    this.previous[vertex] = from;
    this.queue.push(vertex, cost + this.leastCostLeft(journey, vertex));
  }

  /**
   * The table of nearest ATMs gives the cost left where it lists the destination, so the search
   * then walks straight there. Elsewhere the destination costs more than any ATM that is listed.
   */
  private leastCostLeft({ profile: { nearest }, end, atm }: IJourney, vertex: number): number {
    const dx = this.graph.vertexX[vertex] - end.x;
    const dy = this.graph.vertexY[vertex] - end.y;
    const straightM = Math.sqrt(dx * dx + dy * dy);
    if (atm < 0) return straightM;
    const row = rowOf(nearest, vertex, atm);
    if (row >= 0) return costAt(nearest, row);
    const isFull = nearest.rowCount[vertex] === ATMS_PER_VERTEX;
    const lastRow = (vertex + 1) * ATMS_PER_VERTEX - 1;
    return Math.max(straightM, isFull ? costAt(nearest, lastRow) : HIGHEST_TABLE_COST);
  }

  private arcsTo(last: number): number[] {
    const arcs: number[] = [];
    for (let vertex = last; vertex !== FROM_START; vertex = this.previous[vertex]) {
      arcs.push(this.arrivedBy[vertex]);
    }
    return arcs.reverse();
  }
}
