import { describe, expect, it } from "vitest";

import type { TTags } from "@server/region/osm/streetMap";
import { at, crossingsOf, eastwards, hazardsOf, northwards, Sketch, ZEBRA } from "@test/maps";

const STEP_FREE = { stepFree: true };

function lengthsPast(wayTags: TTags, nodeTags: TTags = {}) {
  const network = new Sketch()
    .footway([-10, 0], [0, 0], [0, 100], [10, 100], [10, 0], [20, 0])
    .way({ highway: "footway", ...wayTags }, ...eastwards(0, 0, 5, 10))
    .node([5, 0], nodeTags)
    .open();
  return [{}, STEP_FREE].map((options) => network.route(at(-10, 0), at(20, 0), options).distanceM);
}

/** A zebra drawn as its own way, with a node at each kerb, and a plain zebra 100 m on. */
function crossWithKerbs(south: TTags, north: TTags) {
  const route = new Sketch()
    .street("Calle Sol", ...eastwards(0, -900, 0, 100, 900))
    .way({ highway: "footway", footway: "crossing" }, ...northwards(0, -3, 0, 3))
    .node([0, 0], ZEBRA)
    .node([100, 0], ZEBRA)
    .node([0, -3], south)
    .node([0, 3], north)
    .open()
    .route(at(-20, -5), at(-20, 5), STEP_FREE);
  return { ...route, kerb: crossingsOf(route)[0].crossing?.kerb };
}

describe("step-free routes", () => {
  it.each([
    { highway: "steps" },
    { incline: "12%" },
    { incline: "-8,5 %" },
    { incline: "6°" },
    { surface: "sand" },
    { smoothness: "very_bad" },
    { wheelchair: "no" },
  ])("avoid a way with %j", (tags) => {
    expect(lengthsPast(tags)).toEqual([30, 230]);
  });

  it.each([{ kerb: "raised" }, { barrier: "turnstile" }, { barrier: "kissing_gate" }])(
    "avoid a point with %j",
    (tags) => {
      expect(lengthsPast({}, tags)).toEqual([30, 230]);
    },
  );

  it("take gentle slopes and lifts", () => {
    expect(lengthsPast({ incline: "8%" })).toEqual([30, 30]);
    expect(lengthsPast({}, { highway: "elevator" })).toEqual([30, 30]);
  });

  it("leave out a crossing with one raised kerb, and disclose the unknown kerb of the next", () => {
    const route = crossWithKerbs({ kerb: "lowered" }, { kerb: "raised" });
    expect(route.distanceM).toBeGreaterThan(200);
    expect(route).toMatchObject({ kerb: "unknown", safety: { unknownKerbs: 1 } });
  });

  it("call a kerb lowered only when both ends are known", () => {
    expect(crossWithKerbs({ kerb: "lowered" }, { kerb: "flush" })).toMatchObject({
      kerb: "lowered",
      distanceM: 46,
    });
    expect(crossWithKerbs({ kerb: "lowered" }, {}).kerb).toBe("unknown");
  });

  describe("with an ATM at the top of stairs", () => {
    const [above, level] = [at(80, 0), at(-300, 0)];
    const network = new Sketch()
      .footway([-400, 0], [50, 0])
      .way({ highway: "steps" }, [50, 0], [60, 0])
      .footway([60, 0], [400, 0])
      .open([above, level]);

    it("say that there is none, and list another ATM", () => {
      expect(() => network.route(at(0, 0), above, STEP_FREE)).toThrow(
        expect.objectContaining({ code: "noStepFreeRoute" }),
      );
      expect(network.nearestAtms(at(0, 0), true)).toMatchObject([{ atmIndex: 1 }]);
    });

    it("leave the stairs to those who can take them", () => {
      expect(hazardsOf(network.route(at(0, 0), above, {}))).toMatchObject([{ kind: "stairs" }]);
      expect(network.nearestAtms(at(0, 0), false)).toMatchObject([
        { atmIndex: 0 },
        { atmIndex: 1 },
      ]);
    });
  });

  it("do not end below a terrace and call it arrival", () => {
    const network = new Sketch()
      .footway(...eastwards(0, -400, 0, 400))
      .way({ highway: "steps" }, [0, 0], [0, 20])
      .footway([0, 20], [40, 20])
      .open();
    expect(() => network.route(at(-100, 0), at(30, 21), STEP_FREE)).toThrow(
      expect.objectContaining({ code: "noStepFreeRoute" }),
    );
  });
});
