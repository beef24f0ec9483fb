import { describe, expect, it } from "vitest";

import type { TTags } from "@server/region/osm/streetMap";
import { at, eastwards, hazardsOf, SIGNALS, Sketch } from "@test/maps";

const LONG_WAY_ROUND_M = 280;

/** Walks past a barrier between two ways, which a footway 200 m longer goes round. */
function walkPast(before: string, barrier: TTags, after: string, stepFree = false) {
  return new Sketch()
    .footway([-10, 0], [0, 0], [0, 100], [80, 100], [80, 0], [90, 0])
    .way({ highway: before }, [0, 0], [40, 0])
    .way({ highway: after }, [40, 0], [80, 0])
    .node([40, 0], barrier)
    .open()
    .route(at(-10, 0), at(90, 0), { stepFree });
}

describe.each([
  ["on a path", "footway", "footway"],
  ["where a road ends and a path goes on", "residential", "footway"],
  ["across a road", "residential", "residential"],
])("a barrier %s", (_, before, after) => {
  it.each([
    { barrier: "gate", locked: "yes" },
    { barrier: "gate", access: "private" },
    { barrier: "wall" },
  ])("is gone round if it is %j", (barrier) => {
    expect(walkPast(before, barrier, after).distanceM).toBeGreaterThan(LONG_WAY_ROUND_M);
  });

  it("is told of once if it is an open gate", () => {
    const hazards = hazardsOf(walkPast(before, { barrier: "gate" }, after));
    expect(hazards).toMatchObject([{ kind: "gate", lengthM: 0 }]);
  });

  it("is gone round on wheels if it stops them", () => {
    const route = walkPast(before, { barrier: "gate", wheelchair: "no" }, after, true);
    expect(route.distanceM).toBeGreaterThan(LONG_WAY_ROUND_M);
  });
});

it("says where on a leg a gate is", () => {
  expect(hazardsOf(walkPast("footway", { barrier: "gate" }, "footway"))[0].atM).toBe(50);
});

it("passes a locked boom on the pavement without a word", () => {
  const route = walkPast("residential", { barrier: "lift_gate", locked: "yes" }, "residential");
  expect(route.distanceM).toBeLessThan(LONG_WAY_ROUND_M);
  expect(hazardsOf(route)).toEqual([]);
});

describe("a fence drawn as a line", () => {
  const FENCE = { barrier: "fence" };

  it("keeps a walker to the edge of a square", () => {
    const route = new Sketch()
      .square([...eastwards(0, 0, 20, 40), ...eastwards(40, 40, 20, 0)])
      .footway([20, -20], [20, 0])
      .footway([20, 40], [20, 60])
      .way(FENCE, [5, 20], [35, 20])
      .open()
      .route(at(20, -20), at(20, 60), {});
    expect(route.distanceM).toBe(120);
  });

  it("parts two crossings that face each other over an island", () => {
    const oneWay = { highway: "primary", oneway: "yes" };
    const road = new Sketch()
      .way(oneWay, ...eastwards(0, -900, 0, 900))
      .way(oneWay, ...eastwards(16, 900, 0, -900))
      .node([0, 0], SIGNALS)
      .node([0, 16], SIGNALS);
    const across = () => road.open().route(at(0, -6), at(0, 22), {});
    expect(across().distanceM).toBeLessThan(30);
    road.way(FENCE, [-50, 8], [50, 8]);
    expect(across).toThrow("no route");
  });
});
