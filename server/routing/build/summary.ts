import type { CrossingControl } from "@domain/route";

import { componentOf, walkwayOf } from "../graph";
import type { IStoredNetwork, IStoredProfile } from "../networkFile";
import type { IWalkwayFacts } from "../walkway";

function kilometres(
  { graph }: IStoredNetwork,
  counts: (walkway: IWalkwayFacts, edge: number) => boolean,
): string {
  const metres = graph.edgeLengthM.reduce(
    (sum, lengthM, edge) => sum + (counts(walkwayOf(graph, edge), edge) ? lengthM : 0),
    0,
  );
  return `${(metres / 1000).toFixed(1)} km`;
}

function describeCrossings({ graph }: IStoredNetwork): string {
  const count: Record<CrossingControl, number> = {
    sound: 0,
    signals: 0,
    marked: 0,
    unmarked: 0,
    unknown: 0,
  };
  for (const walkway of graph.edgeWalkway) {
    const { crossing } = graph.walkways[walkway];
    if (crossing) count[crossing.control]++;
  }
  return (
    `Crossings: ${count.sound} with audible signals, ${count.signals} with signals, ` +
    `${count.marked} marked, ${count.unmarked} unmarked, ${count.unknown} where the map shows nothing.`
  );
}

function countUnreachable({ graph }: IStoredNetwork, profile: IStoredProfile): number {
  return profile.atmSpots.filter(
    (spot) => !spot || profile.isFragment[componentOf(graph, profile, spot.edge)],
  ).length;
}

/** Lines for the operator on what the import read and left out. */
export function summarise(network: IStoredNetwork, closedWayCount: number): string[] {
  const { graph, ordinary, stepFree, atms } = network;
  const all = kilometres(network, () => true);
  const assumed = kilometres(network, ({ kind }) => kind === "assumedPavement");
  const bare = kilometres(network, ({ hazards }) => hazards.includes("noPavement"));
  const stepped = kilometres(network, ({ isStepFree }) => !isStepFree);
  const isolated = kilometres(
    network,
    (_, edge) => ordinary.isFragment[componentOf(graph, ordinary, edge)] === 1,
  );
  return [
    `Walkways: ${all}, of which ${assumed} are pavements that the map does not confirm, ` +
      `${bare} have no pavement and ${stepped} are not step-free.`,
    describeCrossings(network),
    `Ways left out as closed to walkers: ${closedWayCount}. Walkways cut off from the rest: ${isolated}.`,
    `ATMs that the streets do not reach: ${countUnreachable(network, ordinary)} of ${atms.length} ` +
      `on foot, ${countUnreachable(network, stepFree)} step-free.`,
  ];
}
