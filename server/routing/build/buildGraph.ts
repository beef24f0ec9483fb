import { planeAround, type Position } from "@domain/geometry";
import { InputError } from "@domain/inputError";
import type { IStreetMap } from "@server/region/osm/streetMap";

import type { IGraph } from "../graph";
import { placeCorners } from "./corners";
import { addCrossings, markStreetTrams } from "./crossings";
import { addIslands } from "./islands";
import { joinLinks } from "./joinLinks";
import type { ILink } from "./links";
import { addObstacles } from "./obstacles";
import { addPaths } from "./paths";
import { addPavements, addRoadEnds } from "./pavements";
import { nameSlipRoads } from "./slipRoads";
import { addSquares } from "./squares";
import { readStreets } from "./streets";

/** The median, which a few far-off nodes of a long way do not move. */
function middleOf(values: Float64Array): number {
  const stride = Math.ceil(values.length / 1000);
  const length = Math.ceil(values.length / stride);
  return Float64Array.from({ length }, (_, i) => values[i * stride]).sort()[length >> 1];
}

export function buildGraph(map: IStreetMap): { graph: IGraph; closedWayCount: number } {
  const origin: Position = { lat: middleOf(map.lat), lon: middleOf(map.lon) };
  const streets = readStreets(map, planeAround(origin));
  nameSlipRoads(streets.segments);
  placeCorners(streets);
  const links: ILink[] = [];
  // Road ends join the footings that obstacles then part from their arms.
  addRoadEnds(streets, links);
  addObstacles(streets, links);
  addPavements(streets, links);
  addPaths(streets, links);
  addCrossings(streets, links);
  addIslands(streets, links);
  addSquares(streets, links);
  markStreetTrams(streets, links);
  const graph = joinLinks(links, origin);
  if (graph.edgeLengthM.length === 0) {
    throw new InputError("The map has no streets or paths that can be walked.");
  }
  return { graph, closedWayCount: streets.closedWayCount };
}
