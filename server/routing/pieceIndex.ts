import Flatbush from "flatbush";

import type { IPoint } from "@domain/geometry";

import { pointAt, type IGraph, type ISpot } from "./graph";
import { distanceToLine } from "./plane";

/** Most edges have fewer, and so take one entry. */
const PIECES_PER_RUN = 8;
const TREE_NODE_SIZE = 16;

/** A spatial index of the straight pieces of all edges. An entry is a short run of one edge's. */
export interface IPieceIndex {
  tree: Uint8Array;
  edge: Uint32Array;
  firstPoint: Uint32Array;
}

type TPiece = Pick<ISpot, "edge" | "point">;

function lastPointOfRun(graph: IGraph, edge: number, first: number): number {
  return Math.min(first + PIECES_PER_RUN, graph.firstPoint[edge + 1] - 1);
}

export function indexPieces(graph: IGraph): IPieceIndex {
  const edges: number[] = [];
  const firstPoints: number[] = [];
  for (let edge = 0; edge < graph.edgeLengthM.length; edge++) {
    const last = graph.firstPoint[edge + 1] - 1;
    for (let first = graph.firstPoint[edge]; first < last; first += PIECES_PER_RUN) {
      edges.push(edge);
      firstPoints.push(first);
    }
  }
  const tree = new Flatbush(edges.length, TREE_NODE_SIZE, Float32Array);
  firstPoints.forEach((first, run) => {
    let { x: west, y: south } = pointAt(graph, first);
    let [east, north] = [west, south];
    for (let point = lastPointOfRun(graph, edges[run], first); point > first; point--) {
      west = Math.min(west, graph.pointX[point]);
      south = Math.min(south, graph.pointY[point]);
      east = Math.max(east, graph.pointX[point]);
      north = Math.max(north, graph.pointY[point]);
    }
    tree.add(west, south, east, north);
  });
  tree.finish();
  return {
    tree: new Uint8Array(tree.data),
    edge: new Uint32Array(edges),
    firstPoint: new Uint32Array(firstPoints),
  };
}

export class PieceFinder {
  private readonly tree: Flatbush;

  constructor(
    private readonly graph: IGraph,
    private readonly index: IPieceIndex,
  ) {
    this.tree = Flatbush.from(index.tree.buffer, index.tree.byteOffset);
  }

  /** The pieces within `radiusM`, each by the point that it starts at. */
  near(position: IPoint, radiusM: number): TPiece[] {
    const { graph, index } = this;
    const { x, y } = position;
    const pieces: TPiece[] = [];
    for (const run of this.tree.search(x - radiusM, y - radiusM, x + radiusM, y + radiusM)) {
      const edge = index.edge[run];
      const last = lastPointOfRun(graph, edge, index.firstPoint[run]);
      for (let point = index.firstPoint[run]; point < last; point++) {
        const awayM = distanceToLine(pointAt(graph, point), pointAt(graph, point + 1), position);
        if (awayM <= radiusM) pieces.push({ edge, point });
      }
    }
    return pieces;
  }
}
