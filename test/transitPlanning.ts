import { RefusedError } from "@domain/refusal";
import { buildWalkNetwork, openWalkNetwork } from "@server/routing/walkNetwork";
import type { IWalkNetwork, TPlannedRoute } from "@server/routing/walkNetworkTypes";
import { importTimetables } from "@server/transit/importTimetables";
import { createTransitPlanner } from "@server/transit/transitPlanner";
import { beforeAll } from "vitest";

import { at, drawStreet, scratchFiles } from "./regionFixtures";
import type { TTestTrip } from "./transitFixtures";

export const HOME = at(0, -6);
export const ATM = at(4100, -6);
/** A Wednesday. */
export const MORNING = "2025-01-15T09:50+01:00";
export const DIRECT: TTestTrip = ["1", "A 10:00, C 10:05, E 10:10"];

const files = scratchFiles();
export let network: IWalkNetwork;

beforeAll(async () => {
  const streetMap = await files.streetMap((map) => {
    drawStreet(map, "Calle Larga", -500, 4500);
    // Near the start by air, and a long way round on foot.
    drawStreet(map, "Calle de Atrás", -500, 500, 60);
    map.way(
      [
        { x: 500, y: 0 },
        { x: 500, y: 60 },
      ],
      { highway: "residential", name: "Callejón" },
    );
  });
  network = openWalkNetwork(buildWalkNetwork(streetMap, []).bytes);
});

export async function plannerFor(...zips: Uint8Array[]) {
  const paths = zips.map((zip) => files.write("feed.zip", zip));
  const { timetable } = await importTimetables(paths, () => true, new Date(MORNING));
  const plan = createTransitPlanner(timetable, network);
  const route = ({ when = MORNING, from = HOME, to = ATM, stepFree = false } = {}) =>
    plan(from, to, new Date(when), { stepFree });
  /** The journey in a few words, or the code that it is refused with. */
  const says = (request?: Parameters<typeof route>[0]) => {
    try {
      return calls(route(request))
        .map((call) => `${call.line} ${call.stopName} ${call.clockTime}`)
        .join(", ");
    } catch (error) {
      if (error instanceof RefusedError) return error.code;
      throw error;
    }
  };
  return { route, says };
}

export const calls = ({ legs }: TPlannedRoute) => legs.flatMap((leg) => leg.transit ?? []);
