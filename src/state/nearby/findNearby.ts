import type { NearbyAtm } from "@domain/atm";
import { metresBetween, type Position } from "@domain/geometry";
import { bank } from "@state/account/bank";
import { useConnection } from "@state/connection";
import { locate } from "@state/position";
import { storedAtmList } from "@storage/atmList";

export type TNearbyTrouble = "offline" | "noAnswer" | "noFix";

/** Where the saved list was measured from, compared with where the user is now. */
type TSavedOrigin = "here" | "elsewhere" | "unknown";

export interface INearby {
  atms: NearbyAtm[];
  /** Where the distances were measured from. */
  centre: Position | null;
  /** Set when the list is the saved one and not a fresh one. */
  saved: { atMs: number; origin: TSavedOrigin; ignoresStepFree: boolean } | null;
  trouble: TNearbyTrouble | null;
}

export const NO_LIST: INearby = { atms: [], centre: null, saved: null, trouble: null };

const ELSEWHERE_M = 150;

function originOf(centre: Position, here: Position | null): TSavedOrigin {
  if (!here) return "unknown";
  return metresBetween(here, centre) > ELSEWHERE_M ? "elsewhere" : "here";
}

export async function readSavedNearby(stepFree: boolean, here: Position | null): Promise<INearby> {
  const list = await storedAtmList.read();
  if (!list) return NO_LIST;
  const centre = { lat: list.centerLat, lon: list.centerLon };
  const saved = {
    atMs: Date.parse(list.fetchedAt),
    origin: originOf(centre, here),
    ignoresStepFree: stepFree && !list.stepFree,
  };
  return { atms: list.atms, centre, saved, trouble: null };
}

async function fetchAndSave(centre: Position, stepFree: boolean): Promise<INearby> {
  const atms = await bank().nearbyAtms(centre, stepFree);
  if (atms.length > 0) {
    const fetchedAt = new Date().toISOString();
    void storedAtmList.write({
      fetchedAt,
      centerLat: centre.lat,
      centerLon: centre.lon,
      stepFree,
      atms,
    });
  }
  return { atms, centre, saved: null, trouble: null };
}

/** The fresh list, or else the saved one with the reason why. */
export async function findNearby(stepFree: boolean): Promise<INearby> {
  const here = await locate();
  const fallBack = async (trouble: TNearbyTrouble): Promise<INearby> => ({
    ...(await readSavedNearby(stepFree, here)),
    trouble,
  });
  if (!useConnection.getState().isOnline) return fallBack("offline");
  if (!here) return fallBack("noFix");
  return fetchAndSave(here, stepFree).catch(() => fallBack("noAnswer"));
}
