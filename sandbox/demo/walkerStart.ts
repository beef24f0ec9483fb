import { metresBetween, planeAround, type Position } from "@domain/geometry";
import { InputError } from "@domain/inputError";
import type { IRegion } from "@server/region/region";

import { DEMO_START } from "../town/demoStart";

const WANTED_WALK_M = 300;
const ATMS_TRIED = 10;
const DIRECTIONS = Array.from({ length: 8 }, (_, index) => (index * Math.PI) / 4);

function median(values: number[]): number {
  return values.sort((a, b) => a - b)[values.length >> 1];
}

function placesAround(centre: Position): Position[] {
  const plane = planeAround(centre);
  return DIRECTIONS.map((angle) =>
    plane.toPosition({ x: Math.sin(angle) * WANTED_WALK_M, y: Math.cos(angle) * WANTED_WALK_M }),
  );
}

function centralAtms({ atms }: IRegion): Position[] {
  const centre = { lat: median(atms.map((a) => a.lat)), lon: median(atms.map((a) => a.lon)) };
  return atms
    .filter(({ status }) => status === "available")
    .sort((a, b) => metresBetween(a, centre) - metresBetween(b, centre))
    .slice(0, ATMS_TRIED);
}

/** Where the demo's user stands: on a pavement, a few hundred metres from an available ATM. */
export function chooseWalkerStart(region: IRegion): Position {
  if (region.isDemoTown) return DEMO_START;
  const [best] = centralAtms(region)
    .flatMap(placesAround)
    .flatMap((from) => {
      const [nearest] = region.walk.nearestAtms(from, false);
      const atm = nearest && region.atms[nearest.atmIndex];
      if (atm?.status !== "available") return [];
      return { from, atm, missM: Math.abs(nearest.walkingDistanceM - WANTED_WALK_M) };
    })
    .sort((a, b) => a.missM - b.missM);
  if (!best) throw new InputError("The demo needs an available ATM that can be reached on foot.");
  const [lon, lat] = region.walk.route(best.from, best.atm, {}).legs[0].path[0];
  return { lat, lon };
}
