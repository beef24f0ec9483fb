import type { IFix } from "@guidance/guideTypes";
import { GuidedWalk } from "@test/guidedWalk";
import {
  CLEAR_SKY,
  fixesOf,
  lineOf,
  OPEN_SKY,
  randomRoute,
  rightTurn,
  routeOf,
  seededRandom,
  standing,
  straying,
  TALL_BUILDINGS,
  TOWN,
  walking,
} from "@test/walker";
import { describe, expect, test } from "vitest";

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];

/** Only every so many fixes, with the ticks between them, as a phone at rest sends. */
function feedSparsely(walk: GuidedWalk, fixes: IFix[], everyS: number): void {
  for (const fix of fixes.filter((_, second) => second % everyS === 0)) {
    walk.waitUntil(fix.atMs);
    walk.feed([fix]);
  }
}

describe("before setting off", () => {
  test("repeat says again which way to face, and no longer once under way", () => {
    const route = rightTurn(100);
    const walk = new GuidedWalk(route).start().go(standing(walking(route)[0], 10));
    expect(walk.ask("repeat")).toMatch(/^Face north. In 143 steps/);
    expect(walk.go(walking(route, 0, 20)).ask("repeat")).toMatch(/^In 11\d steps/);
  });

  test("a compass that comes after the compass point turns the user, once", () => {
    const route = rightTurn(100);
    const walk = new GuidedWalk(route).start().go(standing(walking(route)[0], 10));
    for (let second = 0; second < 10; second++) {
      walk.guide.compass(90, walk.nowMs);
      walk.go(standing(walking(route)[0], 1));
    }
    expect(walk.heard().slice(1)).toMatchObject([
      { speech: "Turn to your left.", pattern: "left" },
    ]);
  });

  test("the side of the traffic follows the way to face, even on a short first stretch", () => {
    const route = routeOf([{ metres: 15, instruction: "left", roadSide: "right" }, { metres: 50 }]);
    expect(new GuidedWalk(route).start().said()).toMatch(/^Face north. Traffic on your right. In /);
  });
});

describe("waiting", () => {
  const route = routeOf([
    { metres: 100, crossing: {} },
    { metres: 8, instruction: "left" },
    { metres: 100 },
  ]);
  const toKerb = walking(route, 0, 99);
  const waitAtKerb = (seed: number, everyS: number, change: Partial<IFix> = {}) => {
    const walk = new GuidedWalk(route).start().go(toKerb);
    const fixes = fixesOf(
      standing(toKerb[toKerb.length - 1], 300),
      OPEN_SKY,
      seed,
      walk.nowMs + 1000,
    );
    feedSparsely(
      walk,
      fixes.map((fix) => ({ ...fix, ...change })),
      everyS,
    );
    return walk;
  };

  test.each([12, 25])("at a kerb with a fix every %i s, drift calls nothing", (everyS) => {
    for (const seed of SEEDS) {
      const walk = waitAtKerb(seed, everyS);
      expect(walk.heard("turn")).toEqual([]);
      expect(walk.heard("crossing")).toHaveLength(1);
      expect(walk.heard("weakSignal", "signalBack").length).toBeLessThanOrEqual(3);
    }
  });

  test("Android's zero speed and heading are rest, from a phone that has given speeds", () => {
    const walks = SEEDS.map((seed) => waitAtKerb(seed, 1, { speedMps: 0, headingDeg: 0 }));
    expect(walks.flatMap((walk) => walk.heard("turn", "wrongWay"))).toEqual([]);
  });

  test("on an island, drift brings no go-on pulse, even from a phone that gives no speed", () => {
    const twoParts = routeOf([
      { metres: 60, crossing: { lengthM: 10 } },
      { metres: 12, turnDeg: -90, crossing: { lengthM: 3 } },
      { metres: 130 },
    ]);
    const toIsland = walking(twoParts, 0, 71.5);
    const truth = [...toIsland, ...standing(toIsland[toIsland.length - 1], 45)];
    for (const seed of SEEDS) {
      const walk = new GuidedWalk(twoParts).start();
      walk.go(truth, { ...OPEN_SKY, speedScale: null }, seed);
      expect(walk.heard().at(-1)?.pattern).toBe("kerb");
    }
  });

  test("at a narrow lane, the turn on its far side is not called at the kerb", () => {
    const lane = routeOf([
      { metres: 60, crossing: { lengthM: 3 } },
      { metres: 3, instruction: "left" },
      { metres: 100 },
    ]);
    const toLane = walking(lane, 0, 60.3);
    const walk = new GuidedWalk(lane).start();
    walk.go([...toLane, ...standing(toLane[toLane.length - 1], 45)]);
    expect(walk.heard("turn")).toEqual([]);
    expect(walk.go(walking(lane, 61, 63)).heard("turn")).toHaveLength(1);
  });

  test("the turn is still called when the user crosses after the wait", () => {
    const walk = waitAtKerb(1, 25).go(walking(route, 99, 125), OPEN_SKY);
    expect(walk.heard("turn")).toHaveLength(1);
    expect(walk.heard("weakSignal", "signalBack").at(-1)?.kind).toBe("signalBack");
  });

  test.each([1, null])(
    "far from any pavement, a new route raises no second alarm (speed %s)",
    (speedScale) => {
      const away = [...walking(route, 0, 40), ...straying({ x: 0, y: 40, alongM: 40 }, 90, 34)];
      const truth = [...away, ...standing(away[away.length - 1], 300)];
      for (const seed of SEEDS) {
        const walk = new GuidedWalk(route).start();
        for (const fix of fixesOf(truth, { ...OPEN_SKY, speedScale }, seed)) {
          const asked = walk.replans.length;
          const from = walk.feed([fix]).replans[asked]?.position;
          const start = from && { x: 8, y: TOWN.toPoint(from).y };
          if (start) walk.guide.followRoute(routeOf([{ metres: 150 }], start), walk.nowMs);
        }
        expect(walk.heard("offRoute")).toHaveLength(1);
        expect(walk.said()).toContain("You are not on the route yet.");
      }
    },
  );

  test("between tall buildings, drift with no speed repeats neither alarm nor way back", () => {
    const sky = { ...TALL_BUILDINGS, speedScale: null };
    const away = [...walking(route, 0, 40), ...straying({ x: 0, y: 40, alongM: 40 }, 90, 38)];
    for (const seed of SEEDS) {
      const walk = new GuidedWalk(route).start().go(away, { ...sky, deviationM: 0 });
      walk.guide.followRoute(routeOf([{ metres: 150 }], { x: 14, y: 40 }), walk.nowMs);
      walk.go(standing(away[away.length - 1], 300), sky, seed);
      expect(walk.heard("offRoute", "wayBack")).toHaveLength(1);
    }
  });

  test.each([1, null])(
    "somebody who rejoins and strays again is told again (speed %s)",
    (speedScale) => {
      const sky = { ...CLEAR_SKY, speedScale };
      const onRoute = { x: 0, y: 40, alongM: 40 };
      const out = straying(onRoute, 90, 33);
      const walk = new GuidedWalk(route).start().go([...walking(route, 0, 40), ...out], sky);
      walk.guide.replanFailed(walk.nowMs);
      walk.go([...[...out].reverse(), onRoute, ...out], sky);
      expect(walk.heard("offRoute")).toHaveLength(2);
    },
  );
});

describe("walking so slowly that it looks like standing", () => {
  const PACE_MPS = 0.35;

  test("every turn is called before it", () => {
    for (const seed of SEEDS) {
      const route = randomRoute(seededRandom(seed), 6);
      const { endsM } = lineOf(route);
      const walk = new GuidedWalk(route)
        .start()
        .go(walking(route, 0, undefined, PACE_MPS), OPEN_SKY, seed);
      const calls = walk.heard("turn", "crossing");
      const isMissed = (endM: number, leg: number) =>
        !calls.some(({ legs, alongM }) => legs?.[0] === leg && alongM <= endM);
      expect(endsM.slice(0, -1).filter(isMissed)).toEqual([]);
    }
  });

  test("leaving the route is noticed on vague fixes too", () => {
    const route = rightTurn(200);
    const away = Array.from({ length: 110 }, (_, second) => ({
      x: -PACE_MPS * second,
      y: 30,
      alongM: 30,
    }));
    const truth = [...walking(route, 0, 30, PACE_MPS), ...away];
    const walk = new GuidedWalk(route).start().go(truth, { deviationM: 0, accuracyM: 12 });
    expect(walk.heard("offRoute")).toHaveLength(1);
  });
});
