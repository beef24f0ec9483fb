import { planeAround, type Position } from "@domain/geometry";
import { InputError } from "@domain/inputError";
import type { IStreetMap } from "@server/region/osm/streetMap";

import { buildGraph } from "./build/buildGraph";
import { buildProfile } from "./build/profile";
import { summarise } from "./build/summary";
import type { IProfile, IProfileWithAtms } from "./graph";
import { buildNearestTable, MOST_ATMS, type INearestTable } from "./nearestTable";
import { packNetwork, unpackNetwork, type IStoredNetwork } from "./networkFile";
import { indexPieces } from "./pieceIndex";
import { Router } from "./query/router";
import { Snapper } from "./query/snap";
import type { IWalkNetwork } from "./walkNetworkTypes";

export interface IBuiltNetwork {
  bytes: Uint8Array;
  /** Lines for the operator on what was read and left out. */
  summary: string[];
}

/** A network without its two tables of nearest ATMs, which can then be built side by side. */
interface IDraft extends Pick<IStoredNetwork, "graph" | "pieces" | "atms"> {
  ordinary: IProfileWithAtms;
  stepFree: IProfileWithAtms;
  closedWayCount: number;
}

export function draftWalkNetwork(map: IStreetMap, atms: readonly Position[]): IDraft {
  if (atms.length > MOST_ATMS) {
    throw new InputError(`A region holds at most ${MOST_ATMS} ATMs; this one has ${atms.length}.`);
  }
  const { graph, closedWayCount } = buildGraph(map);
  const plane = planeAround(graph.origin);
  const pieces = indexPieces(graph);
  const ordinary = buildProfile(graph, false);
  const snapper = new Snapper(graph, pieces, ordinary);
  const withAtms = (profile: IProfile): IProfileWithAtms => ({
    ...profile,
    atmSpots: atms.map((atm) => snapper.snap(plane.toPoint(atm), profile)),
  });
  return {
    graph,
    pieces,
    atms: atms.map(({ lat, lon }) => ({ lat, lon })),
    ordinary: withAtms(ordinary),
    stepFree: withAtms(buildProfile(graph, true)),
    closedWayCount,
  };
}

export function finishWalkNetwork(
  { closedWayCount, ...draft }: IDraft,
  ordinaryTable: INearestTable,
  stepFreeTable: INearestTable,
): IBuiltNetwork {
  const network = {
    ...draft,
    ordinary: { ...draft.ordinary, nearest: ordinaryTable },
    stepFree: { ...draft.stepFree, nearest: stepFreeTable },
  };
  return { bytes: packNetwork(network), summary: summarise(network, closedWayCount) };
}

export function buildWalkNetwork(map: IStreetMap, atms: readonly Position[]): IBuiltNetwork {
  const draft = draftWalkNetwork(map, atms);
  const { graph, ordinary, stepFree } = draft;
  return finishWalkNetwork(
    draft,
    buildNearestTable(graph, ordinary),
    buildNearestTable(graph, stepFree),
  );
}

export function openWalkNetwork(bytes: Uint8Array): IWalkNetwork {
  return new Router(unpackNetwork(bytes));
}
