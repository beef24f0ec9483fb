import type { IPoint, Position } from "@domain/geometry";

import type { IWalkwayFacts } from "./walkway";

/**
 * The pavement graph. An edge is a line of points between two vertices. It has two arcs:
 * `2 * edge` runs from its first point and `2 * edge + 1` runs back, so `arc ^ 1` reverses an arc.
 */
export interface IGraph {
  origin: Position;
  walkways: IWalkwayFacts[];
  names: string[];
  vertexX: Float32Array;
  vertexY: Float32Array;
  /** The arcs that leave a vertex are `arcsOut[firstArcOut[vertex]]` up to the next vertex's. */
  firstArcOut: Uint32Array;
  arcsOut: Uint32Array;
  arcEnd: Uint32Array;
  /** The compass direction in which an arc sets off; NaN if it is too short to have one. */
  arcBearingDeg: Float32Array;
  edgeWalkway: Uint32Array;
  edgeName: Uint32Array;
  edgeLengthM: Float32Array;
  edgeSeconds: Float32Array;
  firstPoint: Uint32Array;
  pointX: Float32Array;
  pointY: Float32Array;
}

/** The graph as one kind of walker meets it. */
export interface IProfile {
  /** Infinity where the arc cannot be used. */
  arcCost: Float32Array;
  /** By vertex: no walk joins two different components. */
  component: Uint32Array;
  /** By component: 1 if it is a scrap of path that leads nowhere. */
  isFragment: Uint8Array;
}

export interface IProfileWithAtms extends IProfile {
  /** By ATM; undefined where this walker cannot get near it. */
  atmSpots: (ISpot | undefined)[];
}

/** A place on an edge. */
export interface ISpot extends IPoint {
  edge: number;
  /** The spot lies between this point and the next. */
  point: number;
  /** From the edge's first point. */
  alongM: number;
}

export function pointAt(graph: IGraph, point: number): IPoint {
  return { x: graph.pointX[point], y: graph.pointY[point] };
}

export function walkwayOf(graph: IGraph, edge: number): IWalkwayFacts {
  return graph.walkways[graph.edgeWalkway[edge]];
}

/** On a crossing, the road crossed. */
export function nameOfEdge(graph: IGraph, edge: number): string {
  return graph.names[graph.edgeName[edge]];
}

export function componentOf(graph: IGraph, profile: IProfile, edge: number): number {
  return profile.component[graph.arcEnd[2 * edge]];
}

/** The metres of an arc that lie after a spot on it. */
export function metresAfter(graph: IGraph, spot: ISpot, arc: number): number {
  return arc & 1 ? spot.alongM : Math.max(0, graph.edgeLengthM[spot.edge] - spot.alongM);
}

/** The part of a whole edge's cost or time that falls on some metres of it. */
export function partOf(graph: IGraph, edge: number, whole: number, metres: number): number {
  return whole === Infinity ? whole : (whole * metres) / (graph.edgeLengthM[edge] || 1);
}

/** The arc that leads from one spot to another on the same edge. */
export function arcBetween(from: ISpot, to: ISpot): number {
  return 2 * from.edge + (to.alongM < from.alongM ? 1 : 0);
}
