import type { Route } from "@domain/route";
import { GuidedWalk } from "@test/guidedWalk";
import {
  CLEAR_SKY,
  lineOf,
  OPEN_SKY,
  routeOf,
  standing,
  TALL_BUILDINGS,
  TOWN,
  walking,
  type ISky,
} from "@test/walker";
import { describe, expect, test } from "vitest";

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];
const KERB_M = 60;
const NO_SPEED: ISky = { ...OPEN_SKY, speedScale: null };
const BLANK_AT_REST: ISky = { ...OPEN_SKY, isBlankAtRest: true };

function turnBeyond(lengthM: number, pavementM = 0): Route {
  return routeOf([
    { metres: KERB_M, crossing: { lengthM } },
    { metres: lengthM + pavementM, instruction: "left" },
    { metres: 80 },
  ]);
}

/** By pulses to the kerb, then a wait there in which the fixes drift. */
function waitAtKerb(route: Route, sky: ISky, seed: number): GuidedWalk {
  const toKerb = walking(route, 0, KERB_M - 0.5);
  return new GuidedWalk(route, { interactionMode: "haptic" })
    .start()
    .go(toKerb, { ...sky, deviationM: 0, jumpsPerMinute: 0 })
    .go(standing(toKerb[toKerb.length - 1], 90), sky, seed);
}

function crossAfterWait(route: Route, sky: ISky, seed: number): GuidedWalk {
  const onward = walking(route, KERB_M + 0.5, KERB_M + 30);
  return waitAtKerb(route, sky, seed).go(onward, { ...sky, deviationM: 0 });
}

/** With no speed, the fixes drift 10 m on from the kerb and back. Then the user crosses. */
function crossAfterDrift(route: Route): GuidedWalk {
  const out = walking(route, KERB_M, KERB_M + 10.5).map((place) => ({ ...place, alongM: KERB_M }));
  const drift = [...out, ...[...out].reverse()];
  const truth = [...walking(route, 0, KERB_M), ...drift, ...walking(route, KERB_M, KERB_M + 30)];
  const walk = new GuidedWalk(route, { interactionMode: "haptic" });
  return walk.start().go(truth, { ...CLEAR_SKY, speedScale: null });
}

function lastFelt(walk: GuidedWalk): string | undefined {
  return walk.heard().findLast(({ pattern }) => pattern)?.pattern;
}

describe("during a long wait at a kerb", () => {
  test.each<[string, ISky]>([
    ["no speed", NO_SPEED],
    ["no speed at rest", BLANK_AT_REST],
    ["no speed between tall buildings", { ...TALL_BUILDINGS, speedScale: null }],
    ["no speed at rest between tall buildings", { ...TALL_BUILDINGS, isBlankAtRest: true }],
  ])("with %s, drift brings no pulses for the far side", (_name, sky) => {
    for (const seed of SEEDS) {
      const felt = waitAtKerb(turnBeyond(3 + (seed % 4)), sky, seed).heard();
      const sinceKerb = felt.slice(felt.findIndex(({ pattern }) => pattern === "kerb"));
      expect(sinceKerb.flatMap(({ pattern }) => pattern ?? [])).toEqual(["kerb"]);
    }
  });

  test("noise in the speed is not taken for setting off", () => {
    const walks = Array.from({ length: 30 }, (_, seed) =>
      waitAtKerb(turnBeyond(3), { ...OPEN_SKY, bias: { x: 0, y: 1.5 } }, seed),
    );
    expect(new Set(walks.map(lastFelt))).toEqual(new Set(["kerb"]));
  });

  test("a turn beyond the far kerb is placed after the crossing, and not at this corner", () => {
    const calls = SEEDS.flatMap((seed) =>
      waitAtKerb(turnBeyond(3, 6), NO_SPEED, seed).heard("turn"),
    );
    expect(new Set(calls.map(({ speech }) => speech))).toEqual(
      new Set(["After crossing, go straight on. At the corner, turn left."]),
    );
  });

  test("repeat and where am I tell of the crossing, wherever the fixes have drifted", () => {
    const route = turnBeyond(3);
    const walk = new GuidedWalk(route, { interactionMode: "haptic" }).start();
    const drifted = { ...lineOf(route).pointAt(KERB_M + 7), alongM: KERB_M };
    const truth = [...walking(route, 0, KERB_M + 7), ...standing(drifted, 10)];
    walk.go(truth, { ...CLEAR_SKY, speedScale: null });
    expect(walk.ask("repeat")).toMatch(
      /stop at the kerb\. Pedestrian .* After crossing, turn left\.$/,
    );
    expect(lastFelt(walk)).toBe("kerb");
    expect(walk.ask("whereAmI")).toBe("You are at a crossing.");
  });

  test("a machine across the lane is pointed to only as being across it", () => {
    const route = routeOf([{ metres: KERB_M, crossing: { lengthM: 3 } }, { metres: 5 }]);
    Object.assign(route.legs[1], TOWN.toPosition({ x: -4, y: KERB_M + 5 }));
    const pointings = SEEDS.flatMap((seed) => waitAtKerb(route, NO_SPEED, seed).heard("machine"));
    expect(pointings.length).toBeGreaterThan(0);
    for (const pointing of pointings) {
      expect(pointing.speech).toMatch(/^After crossing, the cash machine\./);
      expect(pointing.pattern).toBeUndefined();
    }
  });
});

describe("on crossing after the wait", () => {
  test("a phone that gives its speed again gives the turn's pulses by the far kerb", () => {
    for (const seed of SEEDS) {
      const walk = crossAfterWait(turnBeyond(6), BLANK_AT_REST, seed);
      const turns = walk.heard("turn");
      expect(turns).toMatchObject([{ pattern: "left", speech: undefined }]);
      expect(turns[0].alongM).toBeGreaterThan(KERB_M);
      expect(turns[0].alongM).toBeLessThan(KERB_M + 6);
    }
  });

  test("with no speed at all, the turn was said with the kerb pattern, in haptic mode too", () => {
    for (const seed of SEEDS) {
      expect(waitAtKerb(turnBeyond(3), NO_SPEED, seed).heard("crossing")).toMatchObject([
        { pattern: "kerb", speech: "Pedestrian crossing. After crossing, turn left." },
      ]);
    }
  });

  test("a turn that drift had foretold gets its pulses once the user is further than drift goes", () => {
    const turns = crossAfterDrift(turnBeyond(4, 12)).heard("turn");
    expect(turns.map(({ pattern }) => pattern)).toEqual([undefined, "left"]);
    expect(turns[1].alongM).toBeLessThan(KERB_M + 16);
  });

  test("a second kerb that drift had foretold gets its stop again on the way to it", () => {
    const route = routeOf([
      { metres: KERB_M, crossing: { lengthM: 4 } },
      { metres: 14, crossing: {} },
      { metres: 80 },
    ]);
    const stops = crossAfterDrift(route)
      .heard()
      .filter(({ pattern }) => pattern === "kerb");
    expect(stops).toHaveLength(3);
    expect(stops[2].alongM).toBeGreaterThan(KERB_M + 4);
    expect(stops[2].alongM).toBeLessThan(KERB_M + 14);
  });

  test("a turn that was foretold gets no pulses once the user may have made it", () => {
    const route = turnBeyond(12);
    const walk = new GuidedWalk(route, { interactionMode: "haptic" }).start();
    walk.go(walking(route, 0, KERB_M + 30), {
      ...CLEAR_SKY,
      speedScale: null,
      bias: { x: 0, y: -2 },
    });
    expect(walk.heard("turn")).toMatchObject([{ pattern: undefined }]);
  });

  test("a phone that loses its speed at a kerb for good is still followed", () => {
    const route = turnBeyond(6, 40);
    const walk = waitAtKerb(route, BLANK_AT_REST, 1);
    const [turn] = walk.go(walking(route, KERB_M, KERB_M + 60), NO_SPEED).heard("turn");
    expect(turn.pattern).toBe("left");
    expect(turn.alongM).toBeLessThan(KERB_M + 46);
  });
});

test("fixes that run ahead of the user bring no far-side pulses before the kerb", () => {
  const walk = waitAtKerb(turnBeyond(4), { ...CLEAR_SKY, bias: { x: 0, y: 3 } }, 1);
  expect(lastFelt(walk)).toBe("kerb");
});

test("somebody who resumes just past a kerb that was never called is told to stop", () => {
  const route = turnBeyond(8);
  const walk = new GuidedWalk(route).start().go(walking(route, 0, 40));
  walk.ask("pause");
  const toKerb = walking(route, 41, KERB_M + 2);
  walk.go([
    ...toKerb.filter((place, i) => place !== toKerb[i - 1]),
    ...standing(toKerb.at(-1)!, 5),
  ]);
  expect(walk.ask("resume")).toMatch(/^Stop at the kerb./);
});

test("across a lane taken without a stop, the turn is said before it, with no pulses", () => {
  const route = turnBeyond(3);
  const truth = walking(route).filter((place, i, all) => place !== all[i - 1]);
  const turns = new GuidedWalk(route).start().go(truth).heard("turn");
  expect(turns).toMatchObject([{ speech: "After crossing, turn left.", pattern: undefined }]);
  expect(turns[0].alongM).toBeLessThan(KERB_M + 2);
});

test("a turn well beyond the far kerb is not said as if it were on it", () => {
  const route = turnBeyond(8, 12);
  const [call] = new GuidedWalk(route).start().go(walking(route)).heard("crossing");
  expect(call.speech).toMatch(/After crossing, go straight on. At the corner, turn left.$/);
});

describe("setting off at a kerb", () => {
  const route = routeOf([{ metres: 0.5, crossing: {} }, { metres: 80 }]);
  const atKerb = standing({ x: 0, y: 0, alongM: 0 }, 10);

  test("somebody who already faces the road is not told to go ahead", () => {
    const walk = new GuidedWalk(route);
    walk.guide.compass(0, 0);
    expect(walk.start().said()).toMatch(/^Stop at the kerb./);
  });

  test.each([
    [0, "Stop at the kerb."],
    [90, "Turn to your left. Stop at the kerb."],
  ])("a late compass reading of %i degrees still ends in stop", (headingDeg, words) => {
    const walk = new GuidedWalk(route).start().go(atKerb);
    const before = walk.cues.length;
    walk.guide.compass(headingDeg, walk.nowMs);
    expect(walk.go(atKerb).said(before)).toBe(words);
    expect(lastFelt(walk)).toBe("kerb");
  });
});
