import { planeAround, type Position } from "@domain/geometry";
import { InputError } from "@domain/inputError";
import type { IStreetMap } from "@server/region/osm/streetMap";

import { buildGraph } from "./build/buildGraph";
import { buildProfile } from "./build/profile";
import { summarise } from "./build/summary";
import type { IProfile } from "./graph";
import { buildNearestTable, MOST_ATMS } from "./nearestTable";
import { packNetwork, unpackNetwork, type IStoredProfile } from "./networkFile";
import { indexPieces } from "./pieceIndex";
import { Router } from "./query/router";
import { Snapper } from "./query/snap";
import type { IWalkNetwork } from "./walkNetworkTypes";

/** `summary` is lines for the operator on what was read and left out. */
export function buildWalkNetwork(
  map: IStreetMap,
  atms: readonly Position[],
): { bytes: Uint8Array; summary: string[] } {
  if (atms.length > MOST_ATMS) {
    throw new InputError(`A region holds at most ${MOST_ATMS} ATMs; this one has ${atms.length}.`);
  }
  const { graph, closedWayCount } = buildGraph(map);
  const plane = planeAround(graph.origin);
  const pieces = indexPieces(graph);
  const ordinary = buildProfile(graph, false);
  const snapper = new Snapper(graph, pieces, ordinary);
  const withAtms = (profile: IProfile): IStoredProfile => {
    const atmSpots = atms.map((atm) => snapper.snap(plane.toPoint(atm), profile));
    return { ...profile, atmSpots, nearest: buildNearestTable(graph, profile, atmSpots) };
  };
  const network = {
    graph,
    pieces,
    atms: atms.map(({ lat, lon }) => ({ lat, lon })),
    ordinary: withAtms(ordinary),
    stepFree: withAtms(buildProfile(graph, true)),
  };
  return { bytes: packNetwork(network), summary: summarise(network, closedWayCount) };
}

export function openWalkNetwork(bytes: Uint8Array): IWalkNetwork {
  return new Router(unpackNetwork(bytes));
}
