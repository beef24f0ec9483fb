import type { Atm } from "@domain/atm";
import { metresBetween } from "@domain/geometry";
import { RefusedError } from "@domain/refusal";
import type { IRegion } from "@server/region/region";
import { summariseSafety } from "@server/routing/safety";

export const ATMS: Atm[] = ["a", "b", "c"].map((id, index) => ({
  id,
  lat: 40 + (index + 1) / 1000,
  lon: -3,
  address: `Calle Mayor ${index + 1}`,
  status: "available",
  hasPhysicalKeypad: id !== "c",
  stepFree: true,
  indoor: false,
  unknown: [],
  updatedAt: "2030-01-01T00:00:00.000Z",
}));

/** A region in which people walk in straight lines. */
export function fakeRegion(atms = ATMS): IRegion {
  const within = (from: { lat: number; lon: number }, maxM: number) =>
    atms
      .map((atm, atmIndex) => ({
        atmIndex,
        walkingDistanceM: Math.round(metresBetween(from, atm)),
      }))
      .filter(({ walkingDistanceM }) => walkingDistanceM <= maxM)
      .sort((a, b) => a.walkingDistanceM - b.walkingDistanceM);
  return {
    isDemoTown: false,
    atmSource: "bankList",
    atms,
    walk: {
      route(from, to) {
        const distanceM = Math.round(metresBetween(from, to));
        return { distanceM, durationS: distanceM, legs: [], safety: summariseSafety([]) };
      },
      nearestAtms: (from) =>
        within(from, 5000).map((atm) => ({ ...atm, walkingTimeS: 60, crossings: 0 })),
      streetNear: () => "",
    },
    nearestAtmByAir: (from, maxM) => within(from, maxM).at(0)?.atmIndex,
    planTransit() {
      throw new RefusedError("noTimetable", "There is no timetable.");
    },
    searchAddresses: (name) => [{ name, locality: "", lat: 40, lon: -3 }],
    tile: (x, y) => ({ mainRoads: `M${x} ${y}`, streets: "", paths: "" }),
  };
}
