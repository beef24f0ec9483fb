import type { Leg, RouteSafety } from "@domain/route";

import { isProtected } from "./weights";

export function summariseSafety(legs: Leg[]): RouteSafety {
  const safety: RouteSafety = {
    crossings: { sound: 0, signals: 0, marked: 0, unmarked: 0, unknown: 0 },
    unprotectedMainRoads: 0,
    unknownKerbs: 0,
    stairs: 0,
    noPavementM: 0,
  };
  for (const { crossing, hazards } of legs) {
    for (const { kind, lengthM } of hazards) {
      if (kind === "stairs" || kind === "escalator") safety.stairs++;
      if (kind === "noPavement") safety.noPavementM += Math.round(lengthM);
    }
    if (!crossing) continue;
    safety.crossings[crossing.control]++;
    if (crossing.kerb === "unknown") safety.unknownKerbs++;
    if (crossing.over === "mainRoad" && !isProtected(crossing.control)) {
      safety.unprotectedMainRoads++;
    }
  }
  return safety;
}
