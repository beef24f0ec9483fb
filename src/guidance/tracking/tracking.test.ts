import { GuidedWalk } from "@test/guidedWalk";
import {
  CLEAR_SKY,
  fixesOf,
  lineOf,
  OPEN_SKY,
  randomRoute,
  routeOf,
  seededRandom,
  TALL_BUILDINGS,
  TOWN,
  walking,
  type ISky,
} from "@test/walker";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { metresApart, RouteLine } from "./routeLine";

function errorsM(route: ReturnType<typeof routeOf>, sky: ISky, seed = 1, paceMps?: number) {
  const walk = new GuidedWalk(route).start();
  const truth = walking(route, 0, undefined, paceMps);
  const errors = fixesOf(truth, sky, seed).map((fix, i) =>
    Math.abs(walk.feed([fix]).guide.progress().alongM - truth[i].alongM),
  );
  errors.sort((a, b) => a - b);
  return { walk, median: errors[errors.length >> 1], worst: errors.at(-1)! };
}

const city = randomRoute(seededRandom(7), 14);

describe("tracking", () => {
  test.each<[string, ISky, number, number?]>([
    ["open sky", OPEN_SKY, 1.5],
    ["tall buildings", TALL_BUILDINGS, 2],
    ["no speed or heading", { ...OPEN_SKY, speedScale: null }, 2.5],
    ["no speed, at a slow pace", { ...OPEN_SKY, speedScale: null }, 2.5, 0.6],
    ["no speed, in a powered chair", { ...OPEN_SKY, speedScale: null }, 2.5, 2.2],
    ["a speed that reads a fifth low", { ...OPEN_SKY, speedScale: 0.8 }, 2.1],
    ["a speed that reads a fifth high", { ...OPEN_SKY, speedScale: 1.2 }, 2],
    ["a speed stuck at zero", { ...OPEN_SKY, speedScale: 0 }, 4],
  ])("follows a walker with %s", (_name, sky, medianM, paceMps) => {
    const { walk, median } = errorsM(city, sky, 1, paceMps);
    expect(median).toBeLessThan(medianM);
    expect(walk.heard("offRoute", "wrongWay", "missedTurn")).toEqual([]);
    expect(walk.arrivals).toBe(1);
  });

  test.each([12, -12])("a steady bias of %i m to the side does not hurry turns 8 m apart", (x) => {
    const jog = routeOf([
      { metres: 100, instruction: "right" },
      { metres: 8, instruction: "left" },
      { metres: 80 },
    ]);
    for (const speedScale of [1, null]) {
      const { walk, worst } = errorsM(jog, {
        ...OPEN_SKY,
        deviationM: 1,
        bias: { x, y: 0 },
        speedScale,
      });
      expect(worst).toBeLessThan(speedScale ? 4 : 8);
      expect(walk.heard("turn").map(({ legs }) => legs?.[0])).toEqual([0, 1]);
      expect(walk.heard("offRoute", "missedTurn")).toEqual([]);
    }
  });

  test("an out-and-back route is not skipped, even with fixes on the way back", () => {
    const hairpin = routeOf([
      { metres: 120, instruction: "right" },
      { metres: 9, instruction: "right" },
      { metres: 120 },
    ]);
    for (const speedScale of [1, null]) {
      expect(
        errorsM(hairpin, { ...OPEN_SKY, bias: { x: 7, y: 0 }, speedScale }).worst,
      ).toBeLessThan(12);
    }
  });

  test("a gap of two minutes is bridged", () => {
    const truth = walking(city);
    const fixes = fixesOf(truth, OPEN_SKY);
    const walk = new GuidedWalk(city)
      .start()
      .feed([...fixes.slice(0, 100), ...fixes.slice(212, 225)]);
    expect(Math.abs(walk.guide.progress().alongM - truth[224].alongM)).toBeLessThan(7);
    expect(walk.heard("offRoute")).toEqual([]);
  });

  test("broken, stale and repeated fixes change nothing", () => {
    const walk = new GuidedWalk(city).start().go(walking(city, 0, 50));
    const before = walk.guide.progress();
    const far = { ...TOWN.toPosition({ x: 500, y: 0 }), accuracyM: 3, atMs: walk.nowMs };
    for (const flaw of [
      { lat: NaN },
      { accuracyM: -1 },
      { atMs: 0 },
      { atMs: walk.nowMs - 5000 },
    ]) {
      walk.guide.fix({ ...far, ...flaw }, walk.nowMs);
    }
    expect(walk.guide.progress()).toEqual(before);
    expect(walk.wait(8).heard("offRoute")).toEqual([]);
  });

  test.each([-90_000, 90_000])("a phone whose clock is %i ms off is still guided", (skewMs) => {
    const walk = new GuidedWalk(city).start();
    for (const fix of fixesOf(walking(city), CLEAR_SKY)) {
      walk.waitUntil(fix.atMs, false);
      walk.guide.fix({ ...fix, atMs: fix.atMs + skewMs }, fix.atMs);
    }
    expect([walk.arrivals, walk.heard("weakSignal")]).toEqual([1, []]);
  });

  test("the nearest place on a line is never beaten by another on it", () => {
    const point = fc.record({
      x: fc.integer({ min: -200, max: 200 }),
      y: fc.integer({ min: -200, max: 200 }),
    });
    const property = fc.property(
      fc.array(point, { minLength: 1, maxLength: 30 }),
      point,
      (path, from) => {
        const line = new RouteLine([path]);
        const { alongM, offsetM } = line.nearest(from);
        expect(metresApart(line.pointAt(alongM), from)).toBeCloseTo(offsetM);
        let bestM = Infinity;
        for (let m = 0; m <= line.lengthM; m += 2)
          bestM = Math.min(bestM, metresApart(line.pointAt(m), from));
        expect(offsetM).toBeLessThan(bestM + 0.05);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe("on any route", () => {
  test("every manoeuvre is called in the 50 m before it, with one arrival and no alarm", () => {
    const skies = fc.constantFrom(OPEN_SKY, TALL_BUILDINGS);
    const property = fc.property(fc.nat(), skies, (seed, sky) => {
      const route = randomRoute(seededRandom(seed), 8);
      const walk = new GuidedWalk(route).start().go(walking(route), sky, seed);
      const calls = walk.heard();
      lineOf(route)
        .endsM.slice(0, -1)
        .forEach((endM, leg) => {
          const aheadM = calls
            .filter(({ legs }) => legs?.includes(leg))
            .map(({ alongM }) => endM - alongM);
          expect(aheadM.some((metres) => metres >= 0 && metres <= 50)).toBe(true);
        });
      expect(walk.heard("offRoute", "wrongWay", "missedTurn")).toEqual([]);
      expect(walk.arrivals).toBe(1);
    });
    fc.assert(property, { seed: 1, numRuns: 25 });
  });

  test("the turns and kerbs can be read back from the pulses alone", () => {
    const property = fc.property(fc.nat(), (seed) => {
      const route = randomRoute(seededRandom(seed), 8);
      const walk = new GuidedWalk(route, { interactionMode: "haptic" })
        .start()
        .go(walking(route), OPEN_SKY, seed);
      const felt = walk
        .heard()
        .map(({ pattern }) => pattern)
        .filter((pattern) => pattern && pattern !== "straight");
      const patterns = { cross: "kerb", arrive: "arrival" } as Record<string, string>;
      expect(felt).toEqual(
        route.legs.map(({ instruction }) => patterns[instruction] ?? instruction),
      );
    });
    fc.assert(property, { seed: 1, numRuns: 15 });
  });

  test("no run of fixes, ticks and controls breaks the view or the re-plan limit", () => {
    const metres = fc.double({ min: -300, max: 300, noNaN: true });
    const maybe = (max: number) => fc.option(fc.double({ min: -1, max }));
    const event = fc.record({
      afterMs: fc.constantFrom(0, 200, 1000, 1000, 3000, 9000, 120_000),
      place: fc.oneof(
        fc.record({ x: metres, y: metres }),
        fc.nat(300).map((m) => lineOf(city).pointAt(m)),
      ),
      fix: fc.record({
        accuracyM: fc.constantFrom(0, 5, 20, 50, 3000),
        speedMps: maybe(40),
        headingDeg: maybe(360),
      }),
      control: fc.option(
        fc.constantFrom(
          "pause",
          "resume",
          "repeat",
          "whereAmI",
          "otherSide",
          "blocked",
          "boarded",
          "alighted",
          "nextLeg",
        ),
        { freq: 2 },
      ),
    });
    const property = fc.property(fc.array(event, { minLength: 10, maxLength: 50 }), (events) => {
      const walk = new GuidedWalk(city).start();
      for (const { afterMs, place, fix, control } of events) {
        walk.waitUntil(walk.nowMs + afterMs);
        walk.guide.fix({ ...TOWN.toPosition(place), ...fix, atMs: walk.nowMs }, walk.nowMs);
        if (control) walk.guide.control(control, walk.nowMs);
        expect(walk.view().remainingM).toBeGreaterThanOrEqual(0);
        expect(walk.view().instruction.text).not.toMatch(/NaN|undefined|missing/);
      }
      expect(walk.said()).not.toMatch(/NaN|undefined|missing/);
      expect(walk.arrivals).toBeLessThanOrEqual(1);
      walk.replans
        .slice(1)
        .forEach(({ atMs }, i) =>
          expect(atMs - walk.replans[i].atMs).toBeGreaterThanOrEqual(10_000),
        );
    });
    fc.assert(property, { seed: 1, numRuns: 150 });
  });
});
