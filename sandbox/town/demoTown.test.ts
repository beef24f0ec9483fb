import { CROSSING_CONTROLS } from "@domain/route";
import { loadRegion } from "@server/region/loadRegion";
import type { IRegion } from "@server/region/region";
import { scratchFiles } from "@test/regionFixtures";
import { beforeAll, describe, expect, it } from "vitest";

import { DEMO_START } from "./demoStart";
import { buildDemoTown } from "./demoTown";

const files = scratchFiles();
let town: IRegion;
const atm = (id: string) => town.atms.find((each) => each.id === id)!;

beforeAll(async () => {
  const folder = files.path("town");
  await buildDemoTown(folder);
  town = await loadRegion(folder);
});

describe("the demo town", () => {
  it("says that it is a demo", () => {
    expect(town.isDemoTown).toBe(true);
  });

  it("starts a right turn and an audible crossing away from a working ATM with a keypad", () => {
    const [first] = town.walk.nearestAtms(DEMO_START, false);
    const nearest = town.atms[first.atmIndex];
    expect(nearest).toMatchObject({ status: "available", hasPhysicalKeypad: true });
    expect(Math.abs(first.walkingDistanceM - 150)).toBeLessThan(25);
    expect(town.walk.route(DEMO_START, nearest, {}).legs).toMatchObject([
      { instruction: "right", streetName: "Calle Mayor" },
      { instruction: "cross", crossing: { control: "sound" } },
      { instruction: "arrive" },
    ]);
  });

  it("has ATMs of every kind", () => {
    for (const kind of [
      { status: "outOfService" },
      { status: "noCash" },
      { hasPhysicalKeypad: false, unknown: [] },
      { stepFree: false, unknown: [] },
      { indoor: true, hours: expect.any(String) },
      { unknown: ["hasPhysicalKeypad", "stepFree", "indoor"] },
      { description: expect.any(String) },
    ]) {
      expect(town.atms).toContainEqual(expect.objectContaining(kind));
    }
    expect(town.atms.some(({ indoor, hours }) => indoor && !hours)).toBe(true);
  });

  it("has every kind of crossing, a square and stairs on the ways between its ATMs", () => {
    const legs = town.atms.flatMap((from) =>
      town.atms.flatMap((to) => town.walk.route(from, to, {}).legs),
    );
    expect(legs.map((leg) => leg.crossing?.control)).toEqual(
      expect.arrayContaining([...CROSSING_CONTROLS]),
    );
    const hazards = legs.flatMap((leg) => leg.hazards.map(({ kind }) => kind));
    expect(hazards).toEqual(expect.arrayContaining(["stairs", "openSpace"]));
    expect(() => town.walk.route(DEMO_START, atm("mirador"), { stepFree: true })).toThrow(
      expect.objectContaining({ code: "noStepFreeRoute" }),
    );
  });

  it.each(["2023-02-22T09:00Z", "2025-10-25T22:10Z", "2026-03-29T01:00Z", "2071-12-25T03:30Z"])(
    "has a bus that beats the walk to the far ATM at %s",
    (instant) => {
      const walk = town.walk.route(DEMO_START, atm("estacion"), {});
      const byBus = town.planTransit(DEMO_START, atm("estacion"), new Date(instant), {
        stepFree: true,
      });
      expect(walk.distanceM).toBeGreaterThan(1200);
      expect(byBus.durationS).toBeLessThan(walk.durationS * 0.6);
    },
  );

  it("has its ATMs at their addresses", () => {
    for (const { address } of town.atms.filter(({ id }) => !["fuente", "mirador"].includes(id))) {
      const [place] = town.searchAddresses(address);
      expect(town.atms[town.nearestAtmByAir(place, 15)!]?.address).toBe(address);
    }
  });
});
