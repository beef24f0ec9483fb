import { metresAfter, partOf, walkwayOf, type IGraph, type IProfile, type ISpot } from "./graph";
import { turnCost } from "./weights";

/** Routes are chosen by cost and listed by length, so the table holds a few more than are listed. */
export const ATMS_PER_VERTEX = 12;
/** No walk of 5 km that is fit to offer costs more than this. */
export const HIGHEST_TABLE_COST = 12_000;
export const MOST_ATMS = 0xffff;
export const UNITS_PER_METRE = 4;
const MOST_CROSSINGS = 0xff;

/**
 * For every vertex, the best routes to its cheapest ATMs, cheapest first.
 * A vertex's rows start at `vertex * ATMS_PER_VERTEX`.
 */
export interface INearestTable {
  rowCount: Uint8Array;
  atm: Uint16Array;
  cost: Float32Array;
  /** In `UNITS_PER_METRE`. */
  length: Uint16Array;
  seconds: Uint16Array;
  crossings: Uint8Array;
  /** Which of the arcs that leave the vertex the route takes. */
  exit: Uint16Array;
}

/** The row of an ATM at a vertex, or -1. */
export function rowOf(table: INearestTable, vertex: number, atm: number): number {
  const first = vertex * ATMS_PER_VERTEX;
  for (let row = first + table.rowCount[vertex] - 1; row >= first; row--) {
    if (table.atm[row] === atm) return row;
  }
  return -1;
}

export function nextArcOf(
  graph: IGraph,
  table: INearestTable,
  vertex: number,
  row: number,
): number {
  return graph.arcsOut[graph.firstArcOut[vertex] + table.exit[row]];
}

/**
 * One search outwards from all ATMs at once, in which a vertex accepts only its first few.
 * It keeps one route per vertex and ATM, whatever the way in, so turns are weighed nearly, not exactly.
 */
class TableSearch {
  readonly table: INearestTable;
  private readonly exactM: Float32Array;
  private readonly exactS: Float32Array;
  /**
   * Waiting offers by whole unit of cost, which is order enough and far quicker than a heap.
   * An offer is three numbers: an arc to walk, the row to go on from, and the cost.
   */
  private readonly offers = Array.from({ length: HIGHEST_TABLE_COST + 1 }, (): number[] => []);
  private readonly isCrossing: Uint8Array;

  constructor(
    private readonly graph: IGraph,
    private readonly profile: IProfile,
    private readonly spots: readonly (ISpot | undefined)[],
  ) {
    const rows = graph.vertexX.length * ATMS_PER_VERTEX;
    this.table = {
      rowCount: new Uint8Array(graph.vertexX.length),
      atm: new Uint16Array(rows),
      cost: new Float32Array(rows),
      length: new Uint16Array(rows),
      seconds: new Uint16Array(rows),
      crossings: new Uint8Array(rows),
      exit: new Uint16Array(rows),
    };
    this.exactM = new Float32Array(rows);
    this.exactS = new Float32Array(rows);
    this.isCrossing = new Uint8Array(graph.edgeWalkway.length).map((_, edge) =>
      walkwayOf(graph, edge).crossing ? 1 : 0,
    );
  }

  run(): void {
    const { graph, profile } = this;
    this.spots.forEach((spot, atm) => {
      if (!spot) return;
      for (const arc of [2 * spot.edge, 2 * spot.edge + 1]) {
        const metres = metresAfter(graph, spot, arc ^ 1);
        this.offer(arc, ~atm, partOf(graph, spot.edge, profile.arcCost[arc], metres));
      }
    });
    for (const bucket of this.offers) {
      for (let i = 0; i < bucket.length; i += 3)
        this.accept(bucket[i], bucket[i + 1], bucket[i + 2]);
      bucket.length = 0;
    }
  }

  /** A negative `row` is the complement of an ATM that stands on the arc itself. */
  private offer(arc: number, row: number, cost: number): void {
    if (cost <= HIGHEST_TABLE_COST) this.offers[Math.floor(cost)].push(arc, row, cost);
  }

  private wants(vertex: number, atm: number): boolean {
    return this.table.rowCount[vertex] < ATMS_PER_VERTEX && rowOf(this.table, vertex, atm) < 0;
  }

  private accept(arc: number, onward: number, cost: number): void {
    const { graph, table, exactM, exactS } = this;
    const vertex = graph.arcEnd[arc ^ 1];
    const atm = onward < 0 ? ~onward : table.atm[onward];
    if (!this.wants(vertex, atm)) return;
    const edge = arc >> 1;
    const row = vertex * ATMS_PER_VERTEX + table.rowCount[vertex]++;
    const spot = onward < 0 ? this.spots[atm] : undefined;
    if (spot) {
      exactM[row] = metresAfter(graph, spot, arc ^ 1);
      exactS[row] = partOf(graph, edge, graph.edgeSeconds[edge], exactM[row]);
    } else {
      exactM[row] = exactM[onward] + graph.edgeLengthM[edge];
      exactS[row] = exactS[onward] + graph.edgeSeconds[edge];
      table.crossings[row] = Math.min(
        MOST_CROSSINGS,
        table.crossings[onward] + this.isCrossing[edge],
      );
    }
    table.atm[row] = atm;
    table.cost[row] = cost;
    table.length[row] = Math.round(exactM[row] * UNITS_PER_METRE);
    table.seconds[row] = Math.round(exactS[row]);
    this.spread(vertex, row, arc, cost);
  }

  private spread(vertex: number, row: number, exitArc: number, cost: number): void {
    const { graph, table } = this;
    const firstSlot = graph.firstArcOut[vertex];
    for (let slot = firstSlot; slot < graph.firstArcOut[vertex + 1]; slot++) {
      const out = graph.arcsOut[slot];
      if (out === exitArc) table.exit[row] = slot - firstSlot;
      else if (this.wants(graph.arcEnd[out], table.atm[row])) {
        const into = out ^ 1;
        this.offer(into, row, cost + this.profile.arcCost[into] + turnCost(graph, into, exitArc));
      }
    }
  }
}

export function buildNearestTable(
  graph: IGraph,
  profile: IProfile,
  atmSpots: readonly (ISpot | undefined)[],
): INearestTable {
  const search = new TableSearch(graph, profile, atmSpots);
  search.run();
  return search.table;
}
