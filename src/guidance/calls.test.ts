import { LANGUAGES } from "@domain/user";
import { GuidedWalk } from "@test/guidedWalk";
import {
  CLEAR_SKY,
  fixesOf,
  OPEN_SKY,
  rightTurn,
  routeOf,
  standing,
  TALL_BUILDINGS,
  walking,
} from "@test/walker";
import { describe, expect, test } from "vitest";

describe("counts", () => {
  test("acceptance check 5: a leg of 28 m with steps of 0.7 m is shown and spoken as 40 steps", () => {
    const route = rightTurn(28);
    const walk = new GuidedWalk(route).start().go(standing(walking(route)[0], 15));
    expect(walk.view()).toMatchObject({
      figure: { count: 40, unit: "steps" },
      instruction: { text: "In 40 steps, turn right." },
      detail: { text: "Calle Mayor" },
    });
    expect(walk.said()).toBe("Face north. In 40 steps, turn right. Calle Mayor.");
  });

  test("the count holds while a phone that gives no speed lies still", () => {
    const route = rightTurn(28);
    const walk = new GuidedWalk(route).start();
    walk.go(standing(walking(route)[0], 60), { ...CLEAR_SKY, speedScale: null });
    expect(walk.view().figure?.count).toBe(40);
  });

  test("a change of step length, unit or language takes effect mid-trip", () => {
    const walk = new GuidedWalk(rightTurn(28), { stepLengthM: 0.5 }).start();
    expect(walk.said()).toContain("In 56 steps");
    Object.assign(walk.settings, { distanceUnit: "metres", language: "gl" });
    expect(walk.ask("repeat")).toContain("En vinte e oito metros, xira á dereita. Calle Mayor.");
  });

  test("a count is worked out when its speech starts, not when it was queued", () => {
    const route = rightTurn(120);
    const walk = new GuidedWalk(route).start().go(walking(route, 0, 60));
    walk.guide.control("whereAmI", walk.nowMs);
    walk.guide.control("repeat", walk.nowMs);
    const askedAtMs = walk.nowMs;
    const [repeated] = walk.go(walking(route, 61, 75)).heard("ahead");
    expect(repeated.atMs - askedAtMs).toBeGreaterThan(4000);
    expect(Math.abs(repeated.steps! - (120 - repeated.alongM) / 0.7)).toBeLessThan(2.5);
  });

  test("repeat gives the distance as it is now", () => {
    const route = rightTurn(70);
    const walk = new GuidedWalk(route).start().go(walking(route, 0, 35));
    walk.go(standing(walking(route, 35, 36)[0], 5));
    expect(walk.ask("repeat")).toBe("In 50 steps, turn right. Calle Mayor.");
  });

  test("a count to a nameless way has the corner as its landmark", () => {
    const route = routeOf([{ metres: 28, instruction: "left" }, { metres: 80 }]);
    expect(new GuidedWalk(route).start().said()).toContain("In 40 steps, turn left at the corner.");
  });
});

describe("timing", () => {
  test("a turn is called as its leg begins, 40 steps ahead and at the corner", () => {
    const route = routeOf([
      { metres: 20, instruction: "left" },
      { metres: 60, instruction: "right" },
      { metres: 60 },
    ]);
    const walk = new GuidedWalk(route).start().go(walking(route, 0, 80));
    const calls = walk.heard().filter(({ alongM }) => alongM > 20);
    expect(calls.map(({ kind }) => kind)).toEqual(["begin", "ahead", "turn"]);
    expect(80 - calls[1].alongM).toBeCloseTo(28, -0.6);
    expect(80 - calls[2].alongM).toBeGreaterThanOrEqual(5);
    expect(80 - calls[2].alongM).toBeLessThanOrEqual(12);
  });

  test("300 m straight on never goes 45 m without a word", () => {
    const route = rightTurn(300);
    const places = new GuidedWalk(route).start().go(walking(route), OPEN_SKY).heard();
    const gapsM = places.slice(1).map(({ alongM }, i) => alongM - places[i].alongM);
    expect(Math.max(...gapsM)).toBeLessThan(45);
  });

  test("no call says now, and none counts while the position is too vague", () => {
    const route = rightTurn(100);
    const walk = new GuidedWalk(route).start().go(walking(route, 0, 30), TALL_BUILDINGS);
    walk.go(walking(route, 31, 110), { deviationM: 12, accuracyM: 40 });
    expect(walk.said()).not.toMatch(/\bnow\b/i);
    const vague = walk.heard().filter(({ alongM }) => alongM > 45);
    expect(vague.map(({ speech }) => speech).join(" ")).not.toMatch(/steps/);
    expect(walk.heard("turn")).toMatchObject([{ speech: "Somewhere near here, turn right." }]);
    expect(walk.view()).toMatchObject({ status: "weakSignal", figure: null });
  });

  test("close manoeuvres share a sentence", () => {
    const route = routeOf([
      { metres: 50, instruction: "left" },
      { metres: 9, instruction: "right" },
      { metres: 60 },
    ]);
    const [first] = new GuidedWalk(route).start().go(walking(route)).heard("turn");
    expect(first).toMatchObject({
      speech: "At the corner, turn left. Then, turn right.",
      legs: [0, 1],
    });
  });

  test("a turn call that is cut short is said again", () => {
    const route = rightTurn(60);
    const walk = new GuidedWalk(route).start();
    for (const place of walking(route)) if (walk.heard("turn").length === 0) walk.go([place]);
    walk.interrupt();
    expect(walk.heard("turn").map(({ speech }) => speech)).toEqual(
      Array(2).fill("At the corner, turn right."),
    );
  });

  test("of a batch of late fixes, only the newest decides what is said", () => {
    const route = routeOf([{ metres: 20, instruction: "left" }, { metres: 200 }]);
    const walk = new GuidedWalk(route).start();
    const batch = fixesOf(walking(route, 0, 28), CLEAR_SKY);
    walk.waitUntil(batch.at(-1)!.atMs, false);
    for (const fix of batch) walk.guide.fix(fix, walk.nowMs);
    expect(walk.heard().map(({ kind }) => kind)).toEqual(["start", "begin"]);
  });
});

describe("wording", () => {
  test("the 45 and the 100 degree arms of a junction are worded differently", () => {
    const callFor = (turnDeg: number) => {
      const route = routeOf([{ metres: 50, instruction: "right", turnDeg }, { metres: 60 }]);
      return new GuidedWalk(route).start().go(walking(route)).heard("turn")[0].speech;
    };
    expect([45, 100, 150].map(callFor)).toEqual([
      "At the corner, bear right. Towards your 2 o'clock.",
      "At the corner, turn right.",
      "At the corner, turn sharp right. Towards your 5 o'clock.",
    ]);
  });

  const SIDES = {
    es: [/izquierda/, /derecha/],
    ca: [/esquerra/, /dreta/],
    eu: [/ezker/, /eskuin/],
    gl: [/esquerda/, /dereita/],
    en: [/left/, /right/],
  };

  test.each(LANGUAGES)("left is never right in %s", (language) => {
    for (const [side, sign] of [-1, 1].entries()) {
      const instruction = sign < 0 ? "left" : "right";
      const route = routeOf([
        ...[45, 90, 150].map((deg) => ({ metres: 200, instruction, turnDeg: sign * deg }) as const),
        { metres: 60, crossing: {}, turnDeg: sign * 90 },
        { metres: 60, crossing: { asideM: sign * 6 } },
        { metres: 60 },
      ]);
      const calls = new GuidedWalk(route, { language })
        .start()
        .go(walking(route))
        .heard("turn", "crossing");
      expect(calls).toHaveLength(5);
      const [toCrossing, atKerb] = calls[4].speech!.split(". ");
      for (const speech of [...calls.slice(0, 4).map((call) => call.speech), toCrossing]) {
        expect(speech).toMatch(SIDES[language][side]);
        expect(speech).not.toMatch(SIDES[language][1 - side]);
      }
      expect(atKerb).toMatch(SIDES[language][1 - side]);
    }
  });
});

describe("crossings and hazards", () => {
  const crossingRoute = (crossing: object) =>
    routeOf([{ metres: 70, crossing, streetName: "Gran Vía" }, { metres: 120 }]);
  const heardFor = (crossing: object, stepFree = false) => {
    const route = crossingRoute(crossing);
    return new GuidedWalk(route, { stepFree }).start().go(walking(route));
  };

  test.each([
    ["sound", "Traffic light with sound."],
    ["signals", "Traffic light."],
    ["marked", "Pedestrian crossing."],
    ["unmarked", "Unmarked crossing."],
    ["unknown", "Crossing of unknown type."],
  ])("a %s crossing is named as mapped, and never ordered or called safe", (control, name) => {
    const walk = heardFor({ control });
    expect(walk.heard("crossing")[0].speech).toBe(`Stop at the kerb. ${name}`);
    expect(walk.said()).not.toMatch(/safe|\bcross\b/i);
  });

  test("tram tracks in a road are told with its crossing", () => {
    expect(heardFor({ over: "mainRoad", hasTram: true }).said()).toContain(
      "Main road. Tram tracks.",
    );
  });

  test("an unknown kerb is disclosed to a step-free user, and to anybody who asks", () => {
    expect(heardFor({}, true).said()).toContain("Kerb height not known.");
    expect(heardFor({}).said()).not.toContain("Kerb height");
    expect(new GuidedWalk(crossingRoute({})).start().ask("repeat")).toContain(
      "Kerb height not known.",
    );
  });

  test("a flush kerb, which a cane cannot find, is said again at the kerb", () => {
    expect(heardFor({ kerb: "flush" }).heard("crossing")[0].speech).toContain(
      "level with the road",
    );
  });

  test("nothing is said in the roadway", () => {
    const walk = heardFor({ lengthM: 45 });
    expect(walk.heard().filter(({ alongM }) => alongM > 70 && alongM < 115)).toEqual([]);
  });

  test("a turn at the far kerb is said before the crossing, and not after it has been made", () => {
    const route = routeOf([
      { metres: 60, crossing: {} },
      { metres: 8, instruction: "left" },
      { metres: 60 },
    ]);
    const walk = new GuidedWalk(route).start().go(walking(route));
    expect(walk.heard("crossing")[0].speech).toContain("After crossing, turn left.");
    expect(walk.heard("turn")).toMatchObject([{ speech: "Once across, turn left." }]);
    expect(walk.heard("turn")[0].alongM).toBeLessThan(68);
  });

  test("a crossing that is set back is called before the corner, with the way to it", () => {
    const calls = heardFor({ asideM: -7 }).heard("crossing", "kerb");
    expect(calls).toMatchObject([
      {
        speech:
          "At the corner, turn left and walk 10 steps. Then, turn right and stop at the kerb.",
        pattern: "left",
      },
      { speech: "Pedestrian crossing.", pattern: "kerb" },
    ]);
    expect(calls[0].alongM).toBeLessThan(70 - 7 - 4);
  });

  test("the kerb pattern of a crossing at the side does not wait for its description", () => {
    const route = routeOf([
      { metres: 60, crossing: {} },
      { metres: 14, turnDeg: -90, crossing: { over: "mainRoad" }, streetName: "Paseo de Lugo" },
      { metres: 100 },
    ]);
    const [stop] = new GuidedWalk(route).start().go(walking(route)).heard("kerb");
    expect(stop.speech).toBe("Pedestrian crossing. Paseo de Lugo. Main road. 11 steps across.");
    expect(stop.alongM).toBeLessThan(73);
  });

  test("stairs are called ahead, and a stretch with no pavement once for all its legs", () => {
    const noPavement = { kind: "noPavement", lengthM: 14 } as const;
    const stairs = {
      kind: "stairs",
      atM: 50,
      lengthM: 4,
      direction: "down",
      stairCount: 12,
    } as const;
    const route = routeOf([
      { metres: 100, instruction: "left", hazards: [stairs, { ...noPavement, atM: 86 }] },
      { metres: 80, hazards: [{ ...noPavement, atM: 0 }] },
    ]);
    const hazards = new GuidedWalk(route).start().go(walking(route)).heard("hazard");
    expect(hazards).toMatchObject([
      { speech: expect.stringMatching(/^In 1\d steps, stairs down. 12 stairs.$/), pattern: "kerb" },
      { speech: "There may be no pavement for 40 steps." },
    ]);
  });
});
