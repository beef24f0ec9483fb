import { bearingDeg, type Position } from "@domain/geometry";

import type { IGraph } from "../graph";
import { distance } from "../plane";
import type { IWalkway } from "../walkway";
import { secondsFor } from "../weights";
import type { ILink } from "./links";
import type { IFooting } from "./streets";

const BEARING_LOOK_M = 6;
const SHORTEST_WITH_BEARING_M = 0.5;

interface IEdge {
  walkway: number;
  points: IFooting[];
}

/** Stores each distinct walkway once. */
function numberWalkways(links: ILink[]): { walkways: IWalkway[]; ofLink: Uint32Array } {
  const walkways: IWalkway[] = [];
  const byText = new Map<string, number>();
  const ofLink = new Uint32Array(links.length);
  links.forEach(({ walkway }, i) => {
    if (i > 0 && walkway === links[i - 1].walkway) {
      ofLink[i] = ofLink[i - 1];
      return;
    }
    const text = JSON.stringify(walkway);
    const known = byText.get(text);
    ofLink[i] = known ?? walkways.push(walkway) - 1;
    if (known === undefined) byText.set(text, ofLink[i]);
  });
  return { walkways, ofLink };
}

function numberFootings(links: ILink[]): number {
  let count = 0;
  for (const { from, to } of links) {
    if (from.id < 0) from.id = count++;
    if (to.id < 0) to.id = count++;
  }
  return count;
}

/** Strings together like links that meet with no choice between them. */
function chainLinks(links: ILink[], ofLink: Uint32Array, footingCount: number): IEdge[] {
  const degree = new Uint32Array(footingCount);
  const leaving = new Int32Array(footingCount).fill(-1);
  const arriving = new Int32Array(footingCount).fill(-1);
  links.forEach(({ from, to }, i) => {
    degree[from.id]++;
    degree[to.id]++;
    leaving[from.id] = arriving[to.id] = i;
  });
  const runsThrough = ({ id }: IFooting): boolean =>
    degree[id] === 2 &&
    ofLink[leaving[id]] === (ofLink[arriving[id]] ?? -1) &&
    !links[leaving[id]].walkway.crossing;

  // A closed loop that nothing joins has no first link, and is rightly left out.
  const edges: IEdge[] = [];
  links.forEach(({ from, to }, i) => {
    if (runsThrough(from)) return;
    const points = [from, to];
    for (let end = to; runsThrough(end); points.push(end)) end = links[leaving[end.id]].to;
    edges.push({ walkway: ofLink[i], points });
  });
  return edges;
}

function lengthOf({ points }: IEdge): number {
  let metres = 0;
  for (let i = 1; i < points.length; i++) metres += distance(points[i - 1], points[i]);
  return metres;
}

function bearingsOfArcs(edges: IEdge[]): Float32Array {
  return new Float32Array(2 * edges.length).map((_, arc) => {
    const { points } = edges[arc >> 1];
    const [first, last, step] = arc & 1 ? [points.length - 1, 0, -1] : [0, points.length - 1, 1];
    let ahead = first + step;
    while (ahead !== last && distance(points[first], points[ahead]) < BEARING_LOOK_M) ahead += step;
    const isTooShort = distance(points[first], points[ahead]) < SHORTEST_WITH_BEARING_M;
    return isTooShort ? NaN : bearingDeg(points[first], points[ahead]);
  });
}

function numberVertices(edges: IEdge[], footingCount: number): [IFooting[], Uint32Array] {
  const vertices: IFooting[] = [];
  const vertexOf = new Int32Array(footingCount).fill(-1);
  const arcEnd = new Uint32Array(2 * edges.length);
  for (let arc = 0; arc < arcEnd.length; arc++) {
    const { points } = edges[arc >> 1];
    const end = points[arc & 1 ? 0 : points.length - 1];
    if (vertexOf[end.id] < 0) vertexOf[end.id] = vertices.push(end) - 1;
    arcEnd[arc] = vertexOf[end.id];
  }
  return [vertices, arcEnd];
}

function groupArcs(
  arcEnd: Uint32Array,
  vertexCount: number,
): Pick<IGraph, "firstArcOut" | "arcsOut"> {
  const firstArcOut = new Uint32Array(vertexCount + 1);
  for (const vertex of arcEnd) firstArcOut[vertex + 1]++;
  for (let vertex = 0; vertex < vertexCount; vertex++)
    firstArcOut[vertex + 1] += firstArcOut[vertex];
  const nextSlot = firstArcOut.slice();
  const arcsOut = new Uint32Array(arcEnd.length);
  for (let arc = 0; arc < arcEnd.length; arc++) arcsOut[nextSlot[arcEnd[arc ^ 1]]++] = arc;
  return { firstArcOut, arcsOut };
}

export function joinLinks(links: ILink[], origin: Position): IGraph {
  const { walkways, ofLink } = numberWalkways(links);
  const footingCount = numberFootings(links);
  const edges = chainLinks(links, ofLink, footingCount);
  const [vertices, arcEnd] = numberVertices(edges, footingCount);
  const points: IFooting[] = [];
  for (const edge of edges) for (const point of edge.points) points.push(point);
  const firstPoint = new Uint32Array(edges.length + 1);
  edges.forEach((edge, i) => (firstPoint[i + 1] = firstPoint[i] + edge.points.length));
  const edgeLengthM = new Float32Array(edges.map(lengthOf));
  return {
    origin,
    walkways,
    vertexX: new Float32Array(vertices.map(({ x }) => x)),
    vertexY: new Float32Array(vertices.map(({ y }) => y)),
    ...groupArcs(arcEnd, vertices.length),
    arcEnd,
    arcBearingDeg: bearingsOfArcs(edges),
    edgeWalkway: new Uint32Array(edges.map((edge) => edge.walkway)),
    edgeLengthM,
    edgeSeconds: edgeLengthM.map((metres, i) => secondsFor(walkways[edges[i].walkway], metres)),
    firstPoint,
    pointX: new Float32Array(points.map(({ x }) => x)),
    pointY: new Float32Array(points.map(({ y }) => y)),
  };
}
