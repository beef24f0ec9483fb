import { metresBetween } from "@domain/geometry";
import { GuidedWalk } from "@test/guidedWalk";
import { OPEN_SKY, routeOf, standing, straying, TOWN, walking } from "@test/walker";
import { describe, expect, test } from "vitest";

const route = routeOf([
  { metres: 70, crossing: {}, streetName: "Gran Vía", alongName: "Calle Real", roadSide: "left" },
  { metres: 70, instruction: "right", streetName: "Calle Mayor", alongName: "Calle Real" },
  { metres: 60, alongName: "Calle Mayor", ...TOWN.toPosition({ x: 60, y: 143.5 }) },
]);
const atm = {
  description: "It is left of the bank's door.",
  translations: { ca: { description: "És a l'esquerra de la porta." } },
};
const stoppedAt = (alongM: number) => {
  const way = walking(route, 0, alongM);
  return new GuidedWalk(route, { atm }).start().go([...way, ...standing(way.at(-1)!, 5)]);
};

describe("controls", () => {
  test("pause is silent but keeps track, and resume says what is next from there", () => {
    const walk = stoppedAt(10);
    expect(walk.ask("pause")).toBe("Guidance is paused.");
    const cues = walk.cues.length;
    walk.go(walking(route, 10, 112)).go(standing(walking(route, 112)[0], 3));
    expect([walk.cues.length, walk.view().status]).toEqual([cues, "paused"]);
    expect(walk.ask("resume")).toBe("In 40 steps, turn right. Calle Mayor.");
  });

  test("resuming off the route raises the alarm instead of the old instruction", () => {
    const walk = stoppedAt(10);
    walk.ask("pause");
    walk.go(straying({ x: 0, y: 10, alongM: 10 }, 270, 40));
    expect(walk.replans).toEqual([]);
    expect(walk.ask("resume")).toBe("You are off the route. Finding a new route.");
  });

  test("a route that came during a pause begins with which way to face", () => {
    const walk = stoppedAt(35);
    walk.ask("pause");
    walk.guide.followRoute(routeOf([{ metres: 90 }], { x: 0, y: 35 }, 180), walk.nowMs);
    expect(walk.go(standing({ x: 0, y: 35, alongM: 0 }, 6)).ask("resume")).toMatch(
      /^New route. Face south./,
    );
  });

  test("where am I gives the street and what comes next, also in haptic mode", () => {
    const walk = stoppedAt(35);
    walk.settings.interactionMode = "haptic";
    expect(walk.ask("whereAmI")).toBe(
      "You are on Calle Real. In 50 steps, pedestrian crossing. Gran Vía.",
    );
    expect(stoppedAt(74).guide.whereabouts().text).toBe("You are at a crossing. Gran Vía.");
    expect(stoppedAt(74).view().isInCrossing).toBe(true);
  });

  test("other side re-plans from the route's own pavement, and says if that fails", () => {
    const walk = stoppedAt(35);
    expect(walk.ask("otherSide")).toBe("Finding a new route.");
    expect(walk.replans).toMatchObject([{ hints: { otherSide: true } }]);
    expect(metresBetween(walk.replans[0].position, TOWN.toPosition({ x: 0, y: 35 }))).toBeLessThan(
      1,
    );
    walk.guide.replanFailed(walk.nowMs);
    expect(walk.said()).toContain("These directions are for the opposite pavement.");
  });

  test("other side away from any road asks for nothing", () => {
    const walk = stoppedAt(100);
    expect(walk.ask("otherSide")).toBe("The map shows no road beside this stretch.");
    expect(walk.replans).toEqual([]);
  });

  test("a blockage is just ahead, is remembered, and waits out the 10 s limit", () => {
    const walk = stoppedAt(35);
    walk.ask("blocked");
    walk.guide.followRoute(route, walk.nowMs);
    walk.guide.control("blocked", walk.nowMs);
    expect(walk.replans).toHaveLength(1);
    expect(TOWN.toPoint(walk.replans[0].hints.blocked![0]).y).toBeCloseTo(41, -0.3);
    walk.wait(10);
    expect(walk.replans[1].hints.blocked).toHaveLength(2);
    expect(walk.guide.progress().blocked).toHaveLength(2);
  });

  test("a trip restored after a kill calls nothing until a fix places it", () => {
    const progress = JSON.parse(JSON.stringify(stoppedAt(66).guide.progress()));
    const walk = new GuidedWalk(route, { progress }).start();
    expect(walk.said()).toBe("Finding your position.");
    walk.go(standing(walking(route, 112)[0], 5));
    expect(walk.said(1)).toBe("Face north. In 40 steps, turn right. Calle Mayor.");
  });
});

describe("the last 15 m", () => {
  test("one arrival, then the machine's direction, distance and description, and the card", () => {
    const walk = stoppedAt(200);
    expect(200 - walk.heard("arrived")[0].alongM).toBeCloseTo(15, -0.5);
    expect(walk.heard("machine")[0].speech).toMatch(
      /^The cash machine is on your left, about 5 steps away. It is left of the bank's door. When you find it, insert your card.$/,
    );
    expect([walk.arrivals, walk.view().status]).toEqual([1, "arrived"]);
  });

  test("the machine's description follows a change of language", () => {
    const walk = stoppedAt(200);
    walk.settings.language = "ca";
    expect(walk.ask("repeat")).toContain("És a l'esquerra de la porta.");
  });

  test("jitter around 15 m arrives once, and help continues", () => {
    const walk = stoppedAt(180);
    for (let seed = 1; seed < 6; seed++) {
      walk.go([...walking(route, 181, 188), ...walking(route, 187, 180)], OPEN_SKY, seed);
    }
    walk.go(walking(route, 181));
    expect([walk.arrivals, walk.heard("arrived").length]).toEqual([1, 1]);
    expect(walk.heard("machine")).toHaveLength(1);
    expect(walk.ask("repeat")).toContain("It is left of the bank's door.");
  });

  test("a machine behind a wall is not reached until the route reaches it", () => {
    const hairpin = routeOf([
      { metres: 60, instruction: "right" },
      { metres: 8, instruction: "right" },
      { metres: 55 },
    ]);
    const walk = new GuidedWalk(hairpin).start().go(walking(hairpin), OPEN_SKY);
    expect(walk.heard("arrived")[0].alongM).toBeGreaterThan(100);
  });

  test("a crossing inside the last 15 m is still called", () => {
    const short = routeOf([{ metres: 60, crossing: { lengthM: 5 } }, { metres: 6 }]);
    const kinds = new GuidedWalk(short)
      .start()
      .go(walking(short))
      .wait(8)
      .heard()
      .map(({ kind }) => kind);
    expect(kinds.slice(-3)).toEqual(["arrived", "crossing", "machine"]);
  });

  test("walking past the machine points back at it, and asks for no route", () => {
    const walk = stoppedAt(200).go(straying({ x: 60, y: 140, alongM: 200 }, 90, 40));
    expect(walk.heard("machine")[1].speech).toContain("behind you");
    expect([walk.replans, walk.heard("offRoute")]).toEqual([[], []]);
  });

  test("I'm at the machine arrives from anywhere, and ends the directions", () => {
    const walk = stoppedAt(35);
    expect(walk.ask("atMachine")).toBe("It is left of the bank's door. Insert your card.");
    const cues = walk.cues.length;
    walk.go(walking(route, 35));
    expect([walk.arrivals, walk.cues.length]).toEqual([1, cues]);
  });

  test("a route of no length arrives at once", () => {
    const walk = new GuidedWalk(routeOf([{ metres: 0 }])).start().wait(5);
    expect(walk.heard().map(({ kind }) => kind)).toEqual(["arrived", "machine"]);
  });

  test("a single accurate fix at the machine arrives", () => {
    const walk = new GuidedWalk(route).start();
    walk.feed([{ ...TOWN.toPosition({ x: 52, y: 140 }), accuracyM: 0, atMs: 1000 }]).wait(3);
    expect(walk.arrivals).toBe(1);
  });
});

describe("by hand", () => {
  test("each leg is told in full, forwards and back, up to the machine", () => {
    const walk = new GuidedWalk(route, { isByHand: true, atm }).start().wait(60);
    expect(walk.said()).toContain(
      "Instruction 1 of 3. Calle Real. Traffic on your left. In 100 steps, pedestrian crossing.",
    );
    expect(walk.heard()).toHaveLength(1);
    expect(walk.ask("nextLeg")).toBe(
      "Instruction 2 of 3. This stretch starts with the crossing. In 100 steps, turn right. Calle Mayor.",
    );
    expect(walk.ask("previousLeg")).toContain("Instruction 1 of 3.");
    for (let i = 0; i < 2; i++) walk.ask("nextLeg");
    expect([walk.arrivals, walk.view().legIndex]).toEqual([0, 2]);
    expect(walk.ask("nextLeg")).toContain(
      "on your left, about 5 steps away. It is left of the bank's door.",
    );
    expect(walk.arrivals).toBe(1);
  });

  test("a turn has no pulses, which would be taken a whole leg early", () => {
    const walk = new GuidedWalk(route, { isByHand: true }).start();
    expect(walk.ask("nextLeg")).toContain("turn right");
    expect(walk.heard().filter(({ pattern }) => pattern)).toEqual([]);
  });

  test("the leg survives a restart", () => {
    const walk = new GuidedWalk(route, { isByHand: true }).start();
    walk.ask("nextLeg");
    const progress = walk.guide.progress();
    expect(new GuidedWalk(route, { isByHand: true, progress }).view().legIndex).toBe(1);
  });
});

describe("what is left on arriving", () => {
  const arrivalOn = (plans: Parameters<typeof routeOf>[0]) => {
    const route = routeOf(plans);
    return new GuidedWalk(route).start().go(walking(route)).heard("arrived")[0].speech;
  };

  test("on a clear way, the user is told to keep walking, and how far", () => {
    expect(arrivalOn([{ metres: 60 }])).toMatch(/machine. Keep walking for about 2[01] steps.$/);
  });

  test("with a kerb or stairs still ahead, only the distance is given", () => {
    const stairs = { kind: "stairs", atM: 55, lengthM: 3 } as const;
    const onlyDistance = /machine. There are still about \d+ steps to go.$/;
    expect(arrivalOn([{ metres: 60, crossing: {} }, { metres: 10 }])).toMatch(onlyDistance);
    expect(arrivalOn([{ metres: 60, hazards: [stairs] }])).toMatch(onlyDistance);
  });
});
