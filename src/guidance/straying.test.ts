import { metresBetween } from "@domain/geometry";
import { GuidedWalk } from "@test/guidedWalk";
import {
  CLEAR_SKY,
  fixesOf,
  OPEN_SKY,
  routeOf,
  standing,
  straying,
  TALL_BUILDINGS,
  TOWN,
  walking,
} from "@test/walker";
import { describe, expect, test } from "vitest";

const route = routeOf([
  {
    metres: 100,
    instruction: "right",
    streetName: "Calle Mayor",
    alongName: "Calle Real",
    roadSide: "left",
  },
  { metres: 150, alongName: "Calle Mayor" },
]);
const at = (x: number, y: number) => ({ x, y, alongM: y });
const fixAt = (x: number, y: number, atMs: number) => ({
  ...TOWN.toPosition({ x, y }),
  accuracyM: 5,
  atMs,
});
const underWay = (options = {}) => new GuidedWalk(route, options).start().go(walking(route, 0, 40));
const routeFrom = (x: number, y: number, bearing = 0) =>
  routeOf(
    [{ metres: 70, instruction: "left", streetName: "Calle Nueva" }, { metres: 60 }],
    { x, y },
    bearing,
  );

describe("off route", () => {
  test("acceptance check 6: one accurate fix 30 m off is announced, and a new route loads", () => {
    const walk = underWay();
    walk.feed([fixAt(-30, 40, walk.nowMs + 1000)]).wait(3);
    expect(walk.heard("offRoute")).toMatchObject([
      { speech: "You are off the route. Finding a new route.", pattern: "offRoute" },
    ]);
    expect(walk.view().status).toBe("offRoute");
    expect(walk.replans).toHaveLength(1);
    expect(metresBetween(walk.replans[0].position, TOWN.toPosition(at(-30, 40)))).toBeLessThan(0.1);

    walk.guide.followRoute(routeFrom(-30, 40), walk.nowMs);
    expect(walk.wait(5).said()).toMatch(
      /New route. Face north. In 100 steps, turn left. Calle Nueva.$/,
    );
    expect(walk.view().status).toBe("guiding");
  });

  test("fixes alone raise the alarm, as on a locked phone with no ticks", () => {
    const walk = underWay().go(straying(at(0, 40), 270, 33));
    expect(walk.heard("offRoute")).toHaveLength(1);
    expect(walk.replans[0].hints.headingDeg).toBeCloseTo(270);
  });

  test("a jump of a few seconds is ridden out", () => {
    const walk = underWay().go(walking(route, 41, 44), {
      ...TALL_BUILDINGS,
      deviationM: 0,
      bias: { x: 45, y: 0 },
    });
    walk.go(walking(route, 45, 60));
    expect(walk.heard("offRoute", "weakSignal")).toEqual([]);
    expect(walk.guide.progress().alongM).toBeCloseTo(60, -0.5);
  });

  test("re-plans are 10 s apart at least, however fast the user strays", () => {
    const walk = underWay();
    for (let x = -6; x > -400; x -= 6) {
      walk.feed([{ ...fixAt(x, 40, walk.nowMs + 1000), speedMps: 6, headingDeg: 270 }]);
      walk.guide.replanFailed(walk.nowMs);
    }
    const gapsMs = walk.replans.slice(1).map(({ atMs }, i) => atMs - walk.replans[i].atMs);
    expect(gapsMs.length).toBeGreaterThan(3);
    expect(Math.min(...gapsMs)).toBeGreaterThanOrEqual(10_000);
    expect(walk.heard("offRoute", "replanFailed")).toHaveLength(2);
  });

  test.each([
    [20, 1],
    [30, 1],
    [40, 1],
    [20, null],
    [40, null],
  ])("standing for 2 minutes in %i m of noise (speed %s) never loops", (accuracyM, speedScale) => {
    for (let seed = 1; seed <= 10; seed++) {
      const walk = underWay();
      const sky = { deviationM: accuracyM / 1.5, accuracyM, speedScale };
      for (const fix of fixesOf(standing(at(0, 40), 120), sky, seed, walk.nowMs + 1000)) {
        const asked = walk.replans.length;
        walk.feed([fix]);
        const from = walk.replans[asked] && TOWN.toPoint(walk.replans[asked].position);
        if (from) walk.guide.followRoute(routeFrom(from.x, from.y), walk.nowMs);
      }
      expect(walk.replans.length).toBeLessThanOrEqual(speedScale ? 0 : 2);
    }
  });

  test("a failed re-plan keeps the route, points back to it and does not nag", () => {
    const walk = underWay().go(straying(at(0, 40), 270, 33));
    walk.guide.replanFailed(walk.nowMs);
    walk.go(straying(at(-33, 40), 270, 6)).go(standing(at(-39, 40), 120));
    expect(walk.said()).toMatch(
      /No new route. Keeping the last one. The route is behind you, about \d+ steps away. Take care/,
    );
    expect([walk.replans.length, walk.heard("wayBack").length]).toEqual([1, 1]);

    walk.go(straying(at(-39, 40), 90, 38));
    expect(walk.replans).toHaveLength(1);
    expect(walk.heard("start")[1]).toMatchObject({
      speech: expect.stringMatching(
        /^You are on the route. Turn to your left. Traffic on your left. In 8\d steps, turn right./,
      ),
      pattern: "left",
    });
  });

  test("a re-plan that is never answered counts as failed", () => {
    const walk = underWay()
      .go(straying(at(0, 40), 270, 33))
      .go(standing(at(-33, 40), 30));
    expect(walk.said()).toContain("The route is east, about 47 steps away.");
  });

  test("a route that starts far from the user leads them to it with no alarm and no loop", () => {
    const walk = new GuidedWalk(route).go(standing(at(-60, 0), 2)).start();
    walk.guide.followRoute(route, walk.nowMs);
    walk.go(standing(at(-60, 0), 20)).go(straying(at(-60, 0), 90, 58));
    expect(walk.said()).toContain("You are not on the route yet.");
    expect(walk.said()).toContain("The route is east, about 90 steps away.");
    expect(walk.heard("offRoute")).toEqual([]);
    expect(walk.replans.length).toBeLessThanOrEqual(1);
    expect(walk.view().status).toBe("guiding");
  });

  test("on a parallel street no turn is called", () => {
    const walk = underWay()
      .go(straying(at(0, 40), 270, 35))
      .go(straying(at(-35, 40), 0, 90));
    expect(walk.heard("ahead", "turn")).toEqual([]);
  });
});

describe("turning back", () => {
  test.each([16, 22])(
    "overshooting a turn by %i m says turn round, then the turn from that side",
    (metres) => {
      const walk = underWay()
        .go(walking(route, 41, 100))
        .go(straying(at(0, 100), 0, metres));
      walk.go(standing(at(0, 100 + metres), 3));
      expect(walk.heard("missedTurn")[0].speech).toMatch(/Turn round and go back 2\d steps/);
      walk.go(straying(at(0, 100 + metres), 180, metres));
      expect(walk.heard("start")[1].speech).toMatch(/^You are on the route. Turn to your left./);
      expect(walk.replans).toEqual([]);
    },
  );

  test("overshooting by 30 m asks for the shortest way, not one that carries on", () => {
    const walk = underWay()
      .go(walking(route, 41, 100))
      .go(straying(at(0, 100), 0, 30));
    expect(walk.heard("missedTurn")).toHaveLength(1);
    expect(walk.replans).toMatchObject([{ hints: {} }]);
    expect(walk.replans[0].hints.headingDeg).toBeUndefined();
    walk.guide.followRoute(routeFrom(0, 130, 180), walk.nowMs);
    expect(walk.go(straying(at(0, 130), 0, 4)).said()).toContain("New route. Turn round.");
  });

  test("a good compass turns round somebody who starts facing the wrong way", () => {
    const walk = new GuidedWalk(route);
    walk.guide.compass(180, 0);
    expect(walk.start().heard()[0]).toMatchObject({
      speech: "Turn round. Traffic on your left. In 143 steps, turn right. Calle Mayor.",
      pattern: "offRoute",
    });
  });

  test.each([1, null])("a reversed compass is corrected by walking (speed %s)", (speedScale) => {
    const walk = new GuidedWalk(route);
    const sky = { ...OPEN_SKY, deviationM: 1.5, speedScale };
    walk.guide.compass(0, 0);
    walk
      .start()
      .go(standing(at(0, 0), 5), sky)
      .go(straying(at(0, 0), 180, 19), sky);
    expect(walk.heard("wrongWay")).toMatchObject([{ speech: "Wrong way. Turn round." }]);
    walk.go(straying(at(0, -19), 0, 25), sky);
    expect(walk.view().status).toBe("guiding");
  });

  test("walking back along the route is the wrong way, and its turn is called again", () => {
    const walk = underWay()
      .go(walking(route, 41, 120))
      .go(walking(route, 119, 70));
    expect(walk.heard("wrongWay")[0].alongM).toBeGreaterThan(105);
    walk.go(walking(route, 71, 110));
    expect(walk.heard("turn")).toHaveLength(2);
  });
});

describe("signal", () => {
  test("silence is announced, and so is its end, with the instruction for where the user is", () => {
    const walk = underWay().wait(30);
    expect(walk.heard("weakSignal")).toHaveLength(1);
    expect(walk.view()).toMatchObject({ status: "weakSignal", figure: null });
    walk.go(standing(at(0, 72), 8));
    expect(walk.said()).toMatch(
      /The signal is back. Traffic on your left. In 40 steps, turn right./,
    );
    expect(walk.said().match(/In 40 steps/g)).toHaveLength(1);
  });

  test("fixes too vague to tell are a weak signal, not an alarm", () => {
    const sky = { ...CLEAR_SKY, accuracyM: 20, bias: { x: 32, y: 0 } };
    const walk = underWay().go(walking(route, 41, 70), sky);
    expect(walk.heard("offRoute")).toEqual([]);
    expect(walk.heard("weakSignal")).toHaveLength(1);
  });
});
