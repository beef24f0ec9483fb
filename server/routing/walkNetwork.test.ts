import { describe, expect, it } from "vitest";

import { InputError } from "@domain/inputError";
import { at, crossingsOf, eastwards, instructionsOf, pointsOf, Sketch, ZEBRA } from "@test/maps";

import { openWalkNetwork } from "./walkNetwork";

const refusal = (code: string) => expect.objectContaining({ code });

describe("where a walk starts and ends", () => {
  it("is on the street, not in the tunnel under it or on a scrap of path beside it", () => {
    const { legs } = new Sketch()
      .street("Calle Sol", [-900, 0], [900, 0])
      .way({ highway: "footway", tunnel: "yes" }, [-900, 0], [0, 10], [900, 0])
      .footway([90, 20], [110, 20])
      .open()
      .route(at(0, 10), at(100, 20), {});
    expect(pointsOf(legs).map(({ y }) => Math.round(y))).toEqual([4, 4]);
  });

  it("is refused outside the map, and between unconnected places", () => {
    const network = new Sketch().footway([0, 0], [500, 0]).footway([0, 900], [500, 900]).open();
    expect(() => network.route({ lat: 0, lon: 0 }, at(0, 0), {})).toThrow(refusal("outsideMap"));
    expect(() => network.route(at(0, 0), at(0, 900), {})).toThrow(refusal("noRoute"));
    expect(() => network.route(at(0, 0), at(0, 900), { stepFree: true })).toThrow(
      refusal("noRoute"),
    );
    expect(network.nearestAtms({ lat: 0, lon: 0 }, false)).toEqual([]);
  });

  it("can be the same place", () => {
    const { legs } = new Sketch()
      .footway([0, 0], [500, 0])
      .open([at(9, 0)])
      .route(at(9, 0), at(9, 0), {});
    expect(legs).toMatchObject([{ instruction: "arrive", distanceM: 0 }]);
  });

  it("has the name of the nearest street", () => {
    const network = new Sketch()
      .street("Calle Sol", [0, 0], [500, 0])
      .footway([0, 30], [500, 30])
      .open();
    expect(network.streetNear(at(100, 31))).toBe("Calle Sol");
    expect(network.streetNear(at(100, 900))).toBe("");
  });
});

describe.each([
  ["an ATM", true],
  ["any other place", false],
])("re-planning to %s", (_, isAtm) => {
  const to = at(50, 100);
  const block = new Sketch()
    .footway([0, 0], [100, 0], [100, 100], [0, 100], [0, 0])
    .footway([0, 0], [-50, 0])
    .footway([100, 100], [150, 100])
    .open(isAtm ? [to] : []);

  it("carries on in the direction of travel where that costs little", () => {
    expect(block.route(at(45, 0), to, { headingDeg: 90 }).distanceM).toBe(205);
    expect(block.route(at(45, 0), to, { headingDeg: 270 }).distanceM).toBe(195);
    expect(block.route(at(5, 0), to, { headingDeg: 90 }).distanceM).toBe(155);
  });

  it("goes round a blocked stretch, wherever on the route it is", () => {
    for (const blocked of [at(10, 0), at(0, 50), at(20, 100)]) {
      expect(block.route(at(20, 0), to, { blocked: [blocked] }).distanceM).toBe(230);
    }
  });

  it("turns back from a block that the walker stands at", () => {
    expect(block.route(at(20, 0), to, { blocked: [at(20, 0)], headingDeg: 270 }).distanceM).toBe(
      230,
    );
  });

  it("is refused when every way is blocked", () => {
    const blocked = [at(0, 50), at(100, 50)];
    expect(() => block.route(at(20, 0), to, { blocked })).toThrow(refusal("noRoute"));
  });

  it("starts across the road for a walker who is on the other side", () => {
    const network = new Sketch()
      .street("Calle Sol", ...eastwards(96, -900, 0, 900))
      .node([0, 96], ZEBRA)
      .open(isAtm ? [to] : []);
    expect(instructionsOf(network.route(at(-50, 100), to, {}))).toEqual(["arrive"]);
    const route = network.route(at(-50, 100), to, { otherSide: true });
    expect(route.legs[0]).toMatchObject({ instruction: "cross", roadSide: "left", distanceM: 50 });
  });
});

describe("nearest ATMs", () => {
  it("are ordered by the walk, not by the straight line", () => {
    const network = new Sketch()
      .way({ highway: "primary" }, ...eastwards(0, -2000, 100, 2000))
      .node([100, 0], ZEBRA)
      .open([at(0, 6), at(-120, -6)]);
    expect(network.nearestAtms(at(0, -6), false)).toEqual([
      { atmIndex: 1, walkingDistanceM: 120, walkingTimeS: 104, crossings: 0 },
      { atmIndex: 0, walkingDistanceM: 211, walkingTimeS: 192, crossings: 1 },
    ]);
  });

  it("are at most ten, and within 5 km", () => {
    const atms = Array.from({ length: 15 }, (_, i) => at(100 * (15 - i), 0));
    const network = new Sketch().footway([0, 0], [7000, 0]).open(atms);
    expect(network.nearestAtms(at(0, 0), false).map(({ atmIndex }) => atmIndex)).toEqual([
      14, 13, 12, 11, 10, 9, 8, 7, 6, 5,
    ]);
    expect(network.nearestAtms(at(6350, 0), false).map(({ atmIndex }) => atmIndex)).toEqual([0, 1]);
  });

  it("begin with one just across a main road, however many are easier to reach", () => {
    const thisSide = Array.from({ length: 15 }, (_, i) => at(100 + i, -6));
    const network = new Sketch()
      .way({ highway: "primary" }, ...eastwards(0, -2000, 0, 2000))
      .footway([0, 0], [0, -50])
      .open([...thisSide, at(10, 6)]);
    const [first] = network.nearestAtms(at(10, -6), false);
    const route = network.route(at(10, -6), at(10, 6), {});
    expect(first).toMatchObject({ atmIndex: 15, walkingDistanceM: route.distanceM, crossings: 1 });
    expect(crossingsOf(route)).toHaveLength(1);
  });
});

describe("the network file", () => {
  const { bytes, summary } = new Sketch()
    .street("Calle Sol", ...eastwards(0, 0, 100, 1000))
    .node([100, 0], ZEBRA)
    .way({ highway: "footway", access: "private" }, [0, 50], [100, 50])
    .build([at(50, 5), at(50, 5000)]);

  it("comes with a summary of what was read and left out", () => {
    expect(summary.join("\n")).toMatch(
      /Walkways: 2\.0 km[^]*1 marked[^]*closed to walkers: 1\.[^]*1 of 2/,
    );
  });

  it("opens from any place in a buffer", () => {
    const shifted = new Uint8Array(bytes.length + 1);
    shifted.set(bytes, 1);
    expect(openWalkNetwork(shifted.subarray(1)).nearestAtms(at(0, 5), false)).toHaveLength(1);
  });

  it.each([
    ["is something else", new Uint8Array(3), /not a walking network/],
    ["has another format", bytes.map((byte, i) => (i === 4 ? 99 : byte)), /has format 99/],
    ["is cut short", bytes.subarray(0, -10), /damaged/],
  ])("is refused when it %s", (_, bad, message) => {
    expect(() => openWalkNetwork(bad)).toThrow(InputError);
    expect(() => openWalkNetwork(bad)).toThrow(message);
  });

  it("is not built from a map with nowhere to walk", () => {
    expect(() => new Sketch().build()).toThrow(InputError);
    expect(() => new Sketch().way({ highway: "motorway" }, [0, 0], [9, 0]).build()).toThrow(
      InputError,
    );
  });
});
