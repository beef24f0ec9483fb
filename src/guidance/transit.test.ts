import type { TransitCall } from "@domain/route";
import { GuidedWalk } from "@test/guidedWalk";
import { CLEAR_SKY, OPEN_SKY, routeOf, standing, straying, TOWN, walking } from "@test/walker";
import { describe, expect, test } from "vitest";

const boarding: TransitCall = {
  line: "12",
  headsign: "Puerto",
  stopName: "Teatro",
  at: "2027-01-06T14:05:00Z",
  clockTime: "14:05",
  vehicle: "bus",
  access: "unknown",
};
const stopsBefore = [460, 860].map((y) => ({ ...TOWN.toPosition({ x: 0, y }), name: `Stop ${y}` }));
const alighting = { ...boarding, stopName: "Mercado", at: "2027-01-06T14:11:00Z", stopsBefore };
const route = routeOf([
  { metres: 60, instruction: "board", transit: boarding },
  { metres: 1200, instruction: "alight", transit: alighting },
  { metres: 50, instruction: "left", streetName: "Calle Mayor" },
  { metres: 40 },
]);
const waitAt = (alongM: number, seconds: number) => standing({ x: 0, y: alongM, alongM }, seconds);
const riding = (fromM: number, toM: number) => walking(route, fromM, toM, 8);
const atStop = (options = {}) =>
  new GuidedWalk(route, options).start().go([...walking(route, 0, 60), ...waitAt(60, 30)]);

describe("public transport", () => {
  test("the stop, line, direction and time are named, and unknown access to a step-free user", () => {
    const walk = atStop();
    expect(walk.heard("atStop")[0].speech).toMatch(
      /^You are at the stop: Teatro. Take bus 12. Direction: Puerto. Scheduled time: 2.05/,
    );
    expect(walk.view().status).toBe("atStop");
    expect(walk.said()).not.toContain("access");
    expect(atStop({ stepFree: true }).said()).toContain("Step-free access is not known.");
  });

  test.each([1, null])("a whole ride needs no touch (speed %s)", (speedScale) => {
    const walk = atStop().go(
      [
        ...riding(60, 860),
        ...waitAt(860, 30),
        ...riding(860, 1260),
        ...waitAt(1260, 15),
        ...walking(route, 1260),
      ],
      { ...OPEN_SKY, speedScale },
    );
    const kinds = walk.heard("riding", "stopNext", "reaching", "turn", "arrived", "offRoute");
    expect(kinds.map(({ kind }) => kind)).toEqual([
      "riding",
      "stopNext",
      "reaching",
      "turn",
      "arrived",
    ]);
  });

  test("the warning comes one stop early, with a vibration, once the stop before is left", () => {
    const walk = atStop().go([...riding(60, 860), ...waitAt(860, 30)]);
    expect(walk.view()).toMatchObject({ status: "riding", figure: { count: 2, unit: "stops" } });
    const [warning] = walk.go(riding(860, 1100)).heard("stopNext");
    expect(warning).toMatchObject({
      speech:
        "Get off at the next stop. Your stop: Mercado. Press the stop button, or tell the driver.",
      pattern: "kerb",
    });
    expect(warning.alongM).toBeLessThan(920);
  });

  test("while riding there are no steps and no 25 m rule", () => {
    const walk = atStop();
    const before = walk.cues.length;
    walk.ask("boarded");
    walk.go(riding(60, 1100), { ...CLEAR_SKY, bias: { x: 90, y: 0 } });
    expect(walk.cues.slice(before).map(({ speech }) => speech)).toEqual([
      "Get off in 3 stops. Your stop: Mercado.",
      "Next stop: Stop 860. Get off in 2 stops.",
      expect.stringMatching(/^Get off at the next stop./),
    ]);
    expect(walk.replans).toEqual([]);
  });

  test("underground, the timetable warns, and I'm on and I'm off move the trip on", () => {
    const walk = atStop().wait(300);
    walk.ask("boarded");
    expect(walk.wait(200).heard("byTimetable")).toEqual([]);
    expect(walk.view().figure).toBeNull();
    expect(walk.wait(60).heard("byTimetable")).toMatchObject([{ pattern: "kerb" }]);
    expect(walk.ask("alighted")).toContain("Further on, turn left. Calle Mayor.");
    expect(walk.go(walking(route, 1260)).arrivals).toBe(1);
  });

  test("staying on past the stop is said, and getting off there re-plans", () => {
    const walk = atStop().go([
      ...riding(60, 1260),
      ...[...Array(50).keys()].flatMap((i) => waitAt(1260 + 8 * i, 1)),
    ]);
    expect(walk.heard("passed")).toHaveLength(1);
    walk.go(waitAt(1660, 5)).ask("alighted");
    expect(walk.go(waitAt(1660, 2)).replans).toHaveLength(1);
  });

  test("a vehicle that goes the other way is questioned, once", () => {
    const away = Array.from({ length: 150 }, (_, second) => waitAt(60 - 8 * second, 1)[0]);
    expect(atStop().go(away).heard("offLine")).toMatchObject([
      { speech: expect.stringContaining("seems to be going another way") },
    ]);
  });

  test("an estimated time is not called scheduled", () => {
    const legs = route.legs.map((leg) => ({
      ...leg,
      transit: leg.transit && { ...leg.transit, isEstimate: true },
    }));
    const said = new GuidedWalk({ ...route, legs })
      .start()
      .go(walking(route, 0, 60))
      .said();
    expect(said).toMatch(
      /Estimated time: about 2.05 in the afternoon. The operator gives no exact time./,
    );
    expect(said).not.toContain("Scheduled");
  });

  test("walking away from the stop is not boarding", () => {
    const walk = atStop().go(straying(waitAt(60, 1)[0], 90, 120));
    expect(walk.heard("riding")).toEqual([]);
    expect(walk.replans).toHaveLength(1);
  });

  test("I'm on changes nothing once the last ride is over", () => {
    const walk = atStop();

    for (const control of ["boarded", "alighted", "boarded"] as const) walk.ask(control);
    expect(walk.view().legIndex).toBe(2);
  });

  test("a ride survives a restart", () => {
    const progress = atStop().go(riding(60, 600)).guide.progress();
    expect(new GuidedWalk(route, { progress }).start().said()).toContain("Get off in 2 stops.");
  });
});
