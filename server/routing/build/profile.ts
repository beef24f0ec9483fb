import { walkwayOf, type IGraph, type IProfile } from "../graph";
import { costOf } from "../weights";

/** A component with less walkway than this is a fragment, unless the whole map is that small. */
const SMALLEST_NETWORK_M = 3000;
const UNVISITED = 0xffff_ffff;

function costArcs(graph: IGraph, stepFree: boolean): Float32Array {
  const arcCost = new Float32Array(graph.arcEnd.length);
  graph.edgeLengthM.forEach((lengthM, edge) => {
    const walkway = walkwayOf(graph, edge);
    const cost = costOf(walkway, lengthM, stepFree);
    arcCost[2 * edge] = walkway.onlyDirection === "backward" ? Infinity : cost;
    arcCost[2 * edge + 1] = walkway.onlyDirection === "forward" ? Infinity : cost;
  });
  return arcCost;
}

export function buildProfile(graph: IGraph, stepFree: boolean): IProfile {
  const { firstArcOut, arcsOut, arcEnd, edgeLengthM } = graph;
  const arcCost = costArcs(graph, stepFree);
  const component = new Uint32Array(graph.vertexX.length).fill(UNVISITED);
  const sizesM: number[] = [];
  for (let seed = 0; seed < component.length; seed++) {
    if (component[seed] !== UNVISITED) continue;
    component[seed] = sizesM.length;
    const reached = [seed];
    let sizeM = 0;
    for (const vertex of reached) {
      for (let slot = firstArcOut[vertex]; slot < firstArcOut[vertex + 1]; slot++) {
        const arc = arcsOut[slot];
        if (arcCost[arc] === Infinity && arcCost[arc ^ 1] === Infinity) continue;
        sizeM += edgeLengthM[arc >> 1] / 2;
        if (component[arcEnd[arc]] !== UNVISITED) continue;
        component[arcEnd[arc]] = sizesM.length;
        reached.push(arcEnd[arc]);
      }
    }
    sizesM.push(sizeM);
  }
  const largestM = sizesM.reduce((a, b) => Math.max(a, b), 0);
  const leastM = Math.min(SMALLEST_NETWORK_M, largestM / 2);
  return { arcCost, component, isFragment: Uint8Array.from(sizesM, (m) => Number(m < leastM)) };
}
