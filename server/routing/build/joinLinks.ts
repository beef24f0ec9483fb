import { bearingDeg, type Position } from "@domain/geometry";

import type { IGraph } from "../graph";
import { distance } from "../plane";
import { hasSameFacts, type IWalkway, type IWalkwayFacts } from "../walkway";
import { secondsFor } from "../weights";
import type { ILink } from "./links";
import type { IFooting } from "./streets";

const BEARING_LOOK_M = 6;
const SHORTEST_WITH_BEARING_M = 0.5;

interface IEdge {
  walkway: IWalkway;
  points: IFooting[];
}

/** Stores each distinct kind of walkway, and each name, once. */
function numberWalkways(
  edges: IEdge[],
): Pick<IGraph, "walkways" | "names" | "edgeWalkway" | "edgeName"> {
  const walkways: IWalkwayFacts[] = [];
  const alike = new Map<string | number, number[]>();
  const names = new Map<string, number>();
  const edgeWalkway = new Uint32Array(edges.length);
  const edgeName = new Uint32Array(edges.length);
  edges.forEach(({ walkway }, edge) => {
    const key = walkway.flight?.id ?? walkway.crossing?.place ?? walkway.kind;
    const candidates = alike.get(key) ?? [];
    let known = candidates.find((other) => hasSameFacts(walkways[other], walkway));
    if (known === undefined) {
      const { name: _, ...facts } = walkway;
      known = walkways.push(facts) - 1;
      alike.set(key, [...candidates, known]);
    }
    edgeWalkway[edge] = known;
    edgeName[edge] = names.get(walkway.name) ?? names.size;
    if (edgeName[edge] === names.size) names.set(walkway.name, names.size);
  });
  return { walkways, names: [...names.keys()], edgeWalkway, edgeName };
}

function numberFootings(links: ILink[]): number {
  let count = 0;
  for (const { from, to } of links) {
    if (from.id < 0) from.id = count++;
    if (to.id < 0) to.id = count++;
  }
  return count;
}

function isOneWalkway(a: IWalkway, b: IWalkway): boolean {
  return !a.crossing && (a === b || (a.name === b.name && hasSameFacts(a, b)));
}

/** Strings together like links that meet with no choice between them. */
function chainLinks(links: ILink[], footingCount: number): IEdge[] {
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
    leaving[id] >= 0 &&
    arriving[id] >= 0 &&
    isOneWalkway(links[leaving[id]].walkway, links[arriving[id]].walkway);

  // A closed loop that nothing joins has no first link, and is rightly left out.
  const edges: IEdge[] = [];
  for (const { from, to, walkway } of links) {
    if (runsThrough(from)) continue;
    const points = [from, to];
    for (let end = to; runsThrough(end); points.push(end)) end = links[leaving[end.id]].to;
    edges.push({ walkway, points });
  }
  return edges;
}

function lengthOf({ points }: IEdge): number {
  let metres = 0;
  for (let i = 1; i < points.length; i++) metres += distance(points[i - 1], points[i]);
  return metres;
}

function bearingOfArc(edges: IEdge[], arc: number): number {
  const { points } = edges[arc >> 1];
  const step = arc & 1 ? -1 : 1;
  const first = arc & 1 ? points.length - 1 : 0;
  let ahead = first + step;
  const last = points.length - 1 - first;
  while (ahead !== last && distance(points[first], points[ahead]) < BEARING_LOOK_M) ahead += step;
  const isTooShort = distance(points[first], points[ahead]) < SHORTEST_WITH_BEARING_M;
  return isTooShort ? NaN : bearingDeg(points[first], points[ahead]);
}

function packPoints(edges: IEdge[]): Pick<IGraph, "firstPoint" | "pointX" | "pointY"> {
  const firstPoint = new Uint32Array(edges.length + 1);
  edges.forEach((edge, i) => (firstPoint[i + 1] = firstPoint[i] + edge.points.length));
  const pointX = new Float32Array(firstPoint[edges.length]);
  const pointY = new Float32Array(pointX.length);
  let point = 0;
  for (const { points } of edges) {
    for (const { x, y } of points) {
      pointX[point] = x;
      pointY[point++] = y;
    }
  }
  return { firstPoint, pointX, pointY };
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
  const footingCount = numberFootings(links);
  const edges = chainLinks(links, footingCount);
  const [vertices, arcEnd] = numberVertices(edges, footingCount);
  const edgeLengthM = new Float32Array(edges.map(lengthOf));
  return {
    origin,
    ...numberWalkways(edges),
    vertexX: new Float32Array(vertices.map(({ x }) => x)),
    vertexY: new Float32Array(vertices.map(({ y }) => y)),
    ...groupArcs(arcEnd, vertices.length),
    arcEnd,
    arcBearingDeg: new Float32Array(arcEnd.length).map((_, arc) => bearingOfArc(edges, arc)),
    edgeLengthM,
    edgeSeconds: edgeLengthM.map((metres, edge) => secondsFor(edges[edge].walkway, metres)),
    ...packPoints(edges),
  };
}
