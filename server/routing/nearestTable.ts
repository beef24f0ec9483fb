import { metresAfter, partOf, walkwayOf, type IGraph, type IProfileWithAtms } from "./graph";
import { OfferQueue, type IOffer } from "./offerQueue";
import { turnCost } from "./weights";

/** Routes are chosen by cost and listed by length, so the table holds a few more than are listed. */
export const ATMS_PER_VERTEX = 12;
/** No walk of 5 km that is fit to offer costs more than this. */
export const HIGHEST_TABLE_COST = 12_000;
export const MOST_ATMS = 0xffff;
const UNITS_PER_METRE = 4;
const LARGEST_BYTE = 0xff;

/** The fields of a row. Cost and length are in `UNITS_PER_METRE`; the last two share one number. */
const [ATM, COST, LENGTH, SECONDS, CROSSINGS_AND_EXIT] = [0, 1, 2, 3, 4];
const ROW_SIZE = 5;

/**
 * For every vertex, the best routes to its cheapest ATMs, cheapest first.
 * A vertex's rows start at `vertex * ATMS_PER_VERTEX`. Their fields lie side by side, because
 * on a large map each further array to visit is a wait for memory.
 */
export interface INearestTable {
  rowCount: Uint8Array;
  rows: Uint16Array;
}

/** The row of an ATM at a vertex, or -1. */
export function rowOf(table: INearestTable, vertex: number, atm: number): number {
  const first = vertex * ATMS_PER_VERTEX;
  for (let row = first + table.rowCount[vertex] - 1; row >= first; row--) {
    if (table.rows[row * ROW_SIZE + ATM] === atm) return row;
  }
  return -1;
}

export function costAt({ rows }: INearestTable, row: number): number {
  return rows[row * ROW_SIZE + COST] / UNITS_PER_METRE;
}

/** The route that a row holds, from its vertex on. */
export function routeAt(graph: IGraph, table: INearestTable, row: number): IOffer {
  const { rows } = table;
  const at = row * ROW_SIZE;
  const exit = rows[at + CROSSINGS_AND_EXIT] & LARGEST_BYTE;
  return {
    arc: graph.arcsOut[graph.firstArcOut[Math.floor(row / ATMS_PER_VERTEX)] + exit],
    atm: rows[at + ATM],
    cost: costAt(table, row),
    metres: rows[at + LENGTH] / UNITS_PER_METRE,
    seconds: rows[at + SECONDS],
    crossings: rows[at + CROSSINGS_AND_EXIT] >> 8,
  };
}

function bitOf(atm: number): number {
  return 1 << (atm % 32);
}

/**
 * One search outwards from all ATMs at once, in which a vertex accepts only its first few.
 * It keeps one route per vertex and ATM, whatever the way in, so turns are weighed nearly, not exactly.
 */
class TableSearch {
  readonly table: INearestTable;
  private readonly offers = new OfferQueue(HIGHEST_TABLE_COST);
  private readonly isCrossing: Uint8Array;
  /** By vertex: a clear bit shows that an ATM has no row there, without reading the rows. */
  private readonly atmBits: Int32Array;

  constructor(
    private readonly graph: IGraph,
    private readonly profile: IProfileWithAtms,
  ) {
    this.table = {
      rowCount: new Uint8Array(graph.vertexX.length),
      rows: new Uint16Array(graph.vertexX.length * ATMS_PER_VERTEX * ROW_SIZE),
    };
    this.atmBits = new Int32Array(graph.vertexX.length);
    this.isCrossing = new Uint8Array(graph.edgeWalkway.length).map((_, edge) =>
      walkwayOf(graph, edge).crossing ? 1 : 0,
    );
  }

  run(): void {
    const { graph, profile, offers } = this;
    profile.atmSpots.forEach((spot, atm) => {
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
    if (this.table.rowCount[vertex] === ATMS_PER_VERTEX) return false;
    return !(this.atmBits[vertex] & bitOf(atm)) || rowOf(this.table, vertex, atm) < 0;
  }

  private accept(offer: IOffer): void {
    const { graph, table } = this;
    const vertex = graph.arcEnd[offer.arc ^ 1];
    if (!this.wants(vertex, offer.atm)) return;
    // The exit is which of the vertex's arcs the route takes.
    let exit = 0;
    while (graph.arcsOut[graph.firstArcOut[vertex] + exit] !== offer.arc) exit++;
    if (exit > LARGEST_BYTE) return;
    this.atmBits[vertex] |= bitOf(offer.atm);
    const { rows } = table;
    const at = (vertex * ATMS_PER_VERTEX + table.rowCount[vertex]++) * ROW_SIZE;
    rows[at + ATM] = offer.atm;
    rows[at + COST] = Math.floor(offer.cost * UNITS_PER_METRE);
    rows[at + LENGTH] = Math.round(offer.metres * UNITS_PER_METRE);
    rows[at + SECONDS] = Math.round(offer.seconds);
    rows[at + CROSSINGS_AND_EXIT] = (Math.min(LARGEST_BYTE, offer.crossings) << 8) | exit;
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

export function buildNearestTable(graph: IGraph, profile: IProfileWithAtms): INearestTable {
  const search = new TableSearch(graph, profile);
  search.run();
  return search.table;
}
