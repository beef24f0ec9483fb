import type { Leg } from "@domain/route";

import { asideM, crossingSide, sideOf, type TSide } from "../wording/manoeuvres";
import type { IWaypoint } from "./waypoints";

/**
 * A crossing that is set back from its corner is one sentence in speech. Pulses have no counts, so
 * by them the way to it and back from it are turns of their own.
 */
export interface IJog {
  atM: number;
  side: TSide;
}

/** Any less is within the width of the crossing. */
const SHORTEST_JOG_M = 5;

/** The turn at the corner, towards the crossing. */
export function jogBefore({ leg, atM }: IWaypoint): IJog | null {
  const rightM = asideM(leg);
  if (Math.abs(rightM) < SHORTEST_JOG_M) return null;
  return { atM: atM - Math.abs(rightM), side: sideOf(rightM) };
}

/** The turns from the far kerb back to the pavement that the route follows. */
export function jogsAfter({ clearM, sidestepM }: IWaypoint): IJog[] {
  if (Math.abs(sidestepM) < SHORTEST_JOG_M) return [];
  return [
    { atM: clearM, side: sideOf(sidestepM) },
    { atM: clearM + Math.abs(sidestepM), side: sideOf(-sidestepM) },
  ];
}

/** Once the corner is turned, the crossing lies to the other side. */
export function legAsTold(leg: Leg, { isByPulses }: { isByPulses: boolean }): Leg {
  const rightM = asideM(leg);
  if (!isByPulses || !leg.crossing || Math.abs(rightM) < SHORTEST_JOG_M) return leg;
  const crossing = { ...leg.crossing, asideM: undefined };
  return { ...leg, turnDeg: -90 * Math.sign(rightM), crossing };
}

/** The side whose pulses come before a crossing's kerb pattern. */
export function sideFelt(leg: Leg, mode: { isByPulses: boolean }): TSide | null {
  if (leg.instruction !== "cross") return null;
  const rightM = mode.isByPulses ? 0 : asideM(leg);
  return crossingSide(legAsTold(leg, mode)) ?? (rightM === 0 ? null : sideOf(rightM));
}
