import type { Leg, Route } from "@domain/route";
import { GuidedWalk } from "@test/guidedWalk";
import { OPEN_SKY, rightTurn, routeOf, standing, straying, walking } from "@test/walker";
import { describe, expect, test } from "vitest";

const byPulses = (route: Route) => new GuidedWalk(route, { interactionMode: "haptic" });

describe("pulses", () => {
  test("acceptance check 7: in haptic mode a right turn is three pulses, with no speech", () => {
    const route = rightTurn(28);
    const walk = byPulses(route);
    walk.guide.compass(0, 0);
    walk.start().go(walking(route, 0, 50));
    expect(walk.heard().map(({ pulses }) => pulses)).toEqual([1, 3, 1]);
    expect(walk.said()).toBe("");
  });

  test("a turn's pulses come only at its corner, since they are taken at once", () => {
    const route = rightTurn(100);
    const walk = byPulses(route).start().go(walking(route));
    const turns = walk.heard().filter(({ pulses }) => pulses === 3);
    expect(turns).toHaveLength(1);
    expect(100 - turns[0].alongM).toBeLessThan(8);
  });

  test("the last thing felt before a road is stop, also when it lies to the side", () => {
    const route = routeOf([{ metres: 60, crossing: {}, turnDeg: -90 }, { metres: 80 }]);
    const walk = byPulses(route)
      .start()
      .go(walking(route, 0, 67));
    expect(
      walk
        .heard()
        .map(({ pattern }) => pattern)
        .slice(-2),
    ).toEqual(["left", "kerb"]);
  });

  test("straight on does not follow a turn's pulses before the turn can have been made", () => {
    const route = routeOf([{ metres: 60, instruction: "right", turnDeg: 45 }, { metres: 80 }]);
    for (let seed = 1; seed <= 12; seed++) {
      const felt = byPulses(route)
        .start()
        .go(walking(route, 0, 60), OPEN_SKY, seed)
        .heard();
      expect(felt.at(-1)?.pattern).toBe("right");
    }
  });

  test("the way back from a set-back crossing is felt before a turn that follows soon", () => {
    const { legs, ...route } = routeOf([
      { metres: 68, instruction: "left" },
      { metres: 6, instruction: "right" },
      { metres: 7, instruction: "right" },
      { metres: 60 },
    ]);
    const [cross] = routeOf([{ metres: 60, crossing: { asideM: 3 } }]).legs;
    const path = [cross.path[1], ...legs.slice(0, 3).map((leg) => leg.path[1])];
    const setBack = { ...route, legs: [cross, { ...legs[2], path }, legs[3]] };
    const felt = byPulses(setBack)
      .start()
      .go(walking(setBack, 0, 81))
      .heard("turn");
    expect(felt.map(({ pattern }) => pattern)).toEqual(["left", "right", "right"]);
  });

  test("voice mode has no pulses", () => {
    const route = rightTurn(60);
    const walk = new GuidedWalk(route, { interactionMode: "voice" }).start().go(walking(route));
    expect(walk.heard().filter(({ pattern }) => pattern)).toEqual([]);
    expect(walk.said()).toContain("At the corner, turn right.");
  });

  test("a crossing set back from its corner is reached by turns, and so is the way on", () => {
    const { legs, ...route } = routeOf([
      { metres: 60, instruction: "right" },
      { metres: 12, instruction: "left" },
      { metres: 8, instruction: "left" },
      { metres: 12, instruction: "right" },
      { metres: 80 },
    ]);
    const [cross] = routeOf([{ metres: 72, crossing: { asideM: 12 } }]).legs;
    const pathOf = (parts: Leg[]) => parts.flatMap(({ path }) => path);
    const setBack = {
      ...route,
      legs: [
        { ...cross, path: pathOf(legs.slice(0, 2)) },
        { ...legs[4], path: pathOf(legs.slice(2)) },
      ],
    };
    const felt = byPulses(setBack)
      .start()
      .go(walking(setBack, 0, 95))
      .heard();
    const atCrossing = felt.filter(({ alongM }) => alongM > 45 && alongM < 92);
    expect(atCrossing.map(({ pattern }) => pattern)).toEqual([
      "right",
      "left",
      "kerb",
      "left",
      "right",
    ]);
    const placesM = [60, 72, 72, 80, 92];
    expect(atCrossing.filter(({ alongM }, i) => alongM > placesM[i])).toEqual([]);
  });

  test("when the way the user faces is not known, it is said, since one pulse would mean straight on", () => {
    const route = routeOf([{ metres: 100, roadSide: "left" }]);
    const [first] = byPulses(route).start().wait(1).heard();
    expect(first).toMatchObject({
      speech: "Face north. Traffic on your left.",
      pattern: undefined,
    });
  });

  test.each(["found", "failed"])("a re-plan that is %s waits for the user to turn round", (how) => {
    const route = rightTurn(200);
    const walk = byPulses(route)
      .start()
      .go(walking(route, 0, 40));
    let place = { x: 0, y: 40, alongM: 40 };
    while (walk.replans.length === 0) walk.go([(place = straying(place, 270, 1)[0])]);
    expect(walk.replans[0].hints.headingDeg).toBeCloseTo(90);
    if (how === "failed") walk.guide.replanFailed(walk.nowMs);
    else walk.guide.followRoute(routeOf([{ metres: 100 }], place, 90), walk.nowMs);
    walk.go(standing(place, 4)).go(straying(place, 90, 10));
    const patterns = walk.heard().flatMap(({ pattern }) => pattern ?? []);
    expect(patterns.slice(patterns.indexOf("offRoute"))).toEqual(["offRoute", "straight"]);
  });
});
