import { metresAfter, partOf, walkwayOf, type IGraph, type IProfile, type ISpot } from "./graph";
import { OfferQueue, type IOffer } from "./offerQueue";
import { turnCost } from "./weights";

/** Routes are chosen by cost and listed by length, so the table holds a few more than are listed. */
export const ATMS_PER_VERTEX = 12;
/** No walk of 5 km that is fit to offer costs more than this. */
export const HIGHEST_TABLE_COST = 12_000;
export const MOST_ATMS = 0xffff;
export const UNITS_PER_METRE = 4;
const LARGEST_BYTE = 0xff;

/**
 * For every vertex, the best routes to its cheapest ATMs, cheapest first.
 * A vertex's rows start at `vertex * ATMS_PER_VERTEX`.
 */
export interface INearestTable {
  rowCount: Uint8Array;
  atm: Uint16Array;
  /** Both in `UNITS_PER_METRE`. */
  cost: Uint16Array;
  length: Uint16Array;
  seconds: Uint16Array;
  crossings: Uint8Array;
  /** Which of the arcs that leave the vertex the route takes. */
  exit: Uint8Array;
}

/** The row of an ATM at a vertex, or -1. */
export function rowOf(table: INearestTable, vertex: number, atm: number): number {
  const first = vertex * ATMS_PER_VERTEX;
  for (let row = first + table.rowCount[vertex] - 1; row >= first; row--) {
    if (table.atm[row] === atm) return row;
  }
  return -1;
}

export function costAt(table: INearestTable, row: number): number {
  return table.cost[row] / UNITS_PER_METRE;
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
  private readonly offers = new OfferQueue(HIGHEST_TABLE_COST);
  private readonly isCrossing: Uint8Array;

  constructor(
    private readonly graph: IGraph,
    private readonly profile: IProfile,
  ) {
    const rows = graph.vertexX.length * ATMS_PER_VERTEX;
    this.table = {
      rowCount: new Uint8Array(graph.vertexX.length),
      atm: new Uint16Array(rows),
      cost: new Uint16Array(rows),
      length: new Uint16Array(rows),
      seconds: new Uint16Array(rows),
      crossings: new Uint8Array(rows),
      exit: new Uint8Array(rows),
    };
    this.isCrossing = new Uint8Array(graph.edgeWalkway.length).map((_, edge) =>
      walkwayOf(graph, edge).crossing ? 1 : 0,
    );
  }

  run(spots: readonly (ISpot | undefined)[]): void {
    const { graph, profile, offers } = this;
    spots.forEach((spot, atm) => {
      if (!spot) return;
      for (const arc of [2 * spot.edge, 2 * spot.edge + 1]) {
        const metres = metresAfter(graph, spot, arc ^ 1);
        const cost = partOf(graph, spot.edge, profile.arcCost[arc], metres);
        const seconds = partOf(graph, spot.edge, graph.edgeSeconds[spot.edge], metres);
        offers.push({ arc, atm, cost, metres, seconds, crossings: 0 });
      }
    });
    offers.drain((offer) => this.accept(offer));
  }

  private wants(vertex: number, atm: number): boolean {
    return this.table.rowCount[vertex] < ATMS_PER_VERTEX && rowOf(this.table, vertex, atm) < 0;
  }

  private accept(offer: IOffer): void {
    const { graph, table } = this;
    const vertex = graph.arcEnd[offer.arc ^ 1];
    if (!this.wants(vertex, offer.atm)) return;
    let exit = 0;
    while (graph.arcsOut[graph.firstArcOut[vertex] + exit] !== offer.arc) exit++;
    if (exit > LARGEST_BYTE) return;
    const row = vertex * ATMS_PER_VERTEX + table.rowCount[vertex]++;
    table.atm[row] = offer.atm;
    table.cost[row] = Math.floor(offer.cost * UNITS_PER_METRE);
    table.length[row] = Math.round(offer.metres * UNITS_PER_METRE);
    table.seconds[row] = Math.round(offer.seconds);
    table.crossings[row] = Math.min(LARGEST_BYTE, offer.crossings);
    table.exit[row] = exit;
    this.spread(vertex, offer);
  }

  private spread(vertex: number, onward: IOffer): void {
    const { graph } = this;
    for (let slot = graph.firstArcOut[vertex]; slot < graph.firstArcOut[vertex + 1]; slot++) {
      const arc = graph.arcsOut[slot] ^ 1;
      if ((arc ^ 1) === onward.arc || !this.wants(graph.arcEnd[arc ^ 1], onward.atm)) continue;
      this.offers.push({
        arc,
        atm: onward.atm,
        cost: onward.cost + this.profile.arcCost[arc] + turnCost(graph, arc, onward.arc),
        metres: onward.metres + graph.edgeLengthM[arc >> 1],
        seconds: onward.seconds + graph.edgeSeconds[arc >> 1],
        crossings: onward.crossings + this.isCrossing[arc >> 1],
      });
    }
  }
}

export function buildNearestTable(
  graph: IGraph,
  profile: IProfile,
  atmSpots: readonly (ISpot | undefined)[],
): INearestTable {
  const search = new TableSearch(graph, profile);
  search.run(atmSpots);
  return search.table;
}
