import { describe, expect, it } from "vitest";

import type { TTags } from "@server/region/osm/streetMap";
import {
  at,
  eastwards,
  hazardsOf,
  instructionsOf,
  pointsOf,
  Sketch,
  ZEBRA,
  type TXy,
} from "@test/maps";

const SHORT_CUT_M = 100;

/** A straight way with the given tags, and a footway round it that is 200 m longer. */
function withShortCut(tags: TTags): Sketch {
  return new Sketch()
    .footway([-10, 0], [0, 0], [0, 100], [80, 100], [80, 0], [90, 0])
    .way(tags, ...eastwards(0, 0, 40, 80));
}

function walkPast(sketch: Sketch) {
  return sketch.open().route(at(-10, 0), at(90, 0), {});
}

describe("pavements", () => {
  it("keeps to the side that the walker is on, and says where the traffic is", () => {
    const network = new Sketch().street("Calle Sol", [-900, 0], [900, 0]).open();
    for (const [y, roadSide] of [
      [5, "right"],
      [-5, "left"],
    ] as const) {
      const { legs } = network.route(at(0, y), at(100, y), {});
      expect(legs).toMatchObject([{ roadSide, alongName: "Calle Sol", distanceM: 100 }]);
      expect(pointsOf(legs).map((point) => Math.round(point.y))).toEqual([y * 0.8, y * 0.8]);
    }
  });

  it("names a separately drawn pavement after its street", () => {
    const { legs } = new Sketch()
      .way(
        { highway: "secondary", name: "Gran Vía", sidewalk: "separate" },
        ...eastwards(0, -900, 0, 900),
      )
      .way({ highway: "footway", footway: "sidewalk" }, ...eastwards(9, 200, 50, 0))
      .footway([0, 9], [0, 0])
      .footway([50, 9], [50, 80])
      .open()
      .route(at(50, 80), at(200, 9), {});
    expect(legs).toMatchObject([
      { instruction: "left", streetName: "Gran Vía", roadSide: null },
      { instruction: "arrive", streetName: "Gran Vía", roadSide: "right" },
    ]);
  });

  it.each([
    ["a very wide road", { lanes: "6" }, { footway: "sidewalk" }, 25, "Gran Vía"],
    ["a bridge that only the road has", { bridge: "yes" }, { footway: "sidewalk" }, 8, "Gran Vía"],
    ["a bridge that it may run under", { bridge: "yes" }, {}, 8, ""],
  ])("names a footway, or not, beside %s", (_, road, footway, y, alongName) => {
    const { legs } = new Sketch()
      .way({ highway: "primary", name: "Gran Vía", foot: "no", ...road }, [0, 0], [200, 0])
      .way({ highway: "footway", ...footway }, [0, y], [200, y])
      .open()
      .route(at(0, y), at(200, y), {});
    expect(legs).toMatchObject([{ alongName }]);
  });

  it("calls only the roads crossed where pavements are drawn in many pieces", () => {
    const sketch = new Sketch().street("Calle Larga", ...eastwards(0, -50, 200, 400, 650));
    for (let x = 0; x < 600; x += 10) {
      const [y, nextY] = [x, x + 10].map((along) => 7 + (along % 30) / 40);
      sketch.way({ highway: "footway", footway: "sidewalk" }, [x, y], [x + 10, nextY]);
      if (x % 200 !== 0) sketch.footway([x, y], [x, 20]);
      else if (x > 0) sketch.street(`Calle ${x}`, [x, 0], [x, y], [x, 900]).node([x, y], ZEBRA);
    }
    const route = sketch.open().route(at(0, 7), at(600, 7), {});
    expect(instructionsOf(route)).toEqual(["cross", "cross", "arrive"]);
  });

  it("crosses to the only pavement of a main road, and says where there is none", () => {
    const route = new Sketch()
      .way({ highway: "primary", sidewalk: "left" }, ...eastwards(0, -900, 30, 500, 900))
      .node([30, 0], ZEBRA)
      .node([500, 0], ZEBRA)
      .open()
      .route(at(0, -5), at(500, -5), {});
    expect(hazardsOf(route)).toEqual([{ kind: "noPavement", atM: 0, lengthM: 30 }]);
    expect(route.safety).toMatchObject({ noPavementM: 30, crossings: { marked: 2 } });
  });

  it("says when a cycle track is shared", () => {
    const route = walkPast(withShortCut({ highway: "cycleway", foot: "designated" }));
    expect(hazardsOf(route)).toEqual([{ kind: "sharedWithCycles", atM: 10, lengthM: 80 }]);
  });
});

describe("closed ways", () => {
  it.each([
    { highway: "motorway" },
    { highway: "trunk", motorroad: "yes" },
    { highway: "primary", foot: "no" },
    { highway: "footway", access: "private" },
    { highway: "construction" },
  ])("never walks along %j", (tags) => {
    expect(walkPast(withShortCut(tags)).distanceM).toBeGreaterThan(SHORT_CUT_M + 150);
  });
});

describe("stairs", () => {
  const network = new Sketch()
    .footway([0, 0], [50, 0])
    .way({ highway: "steps", incline: "up", step_count: "24" }, ...eastwards(0, 50, 55, 62))
    .footway([62, 0], [100, 0])
    .open();

  it("gives their direction and count", () => {
    expect(hazardsOf(network.route(at(0, 0), at(100, 0), {}))).toEqual([
      { kind: "stairs", atM: 50, lengthM: 12, direction: "up", stairCount: 24 },
    ]);
    expect(hazardsOf(network.route(at(100, 0), at(0, 0), {}))).toMatchObject([
      { direction: "down" },
    ]);
  });

  it("gives no count for a part of a flight", () => {
    const [stairs] = hazardsOf(network.route(at(56, 0), at(100, 0), {}));
    expect(stairs).toEqual({ kind: "stairs", atM: 0, lengthM: 6, direction: "up" });
  });

  it("takes an escalator only the way that it runs", () => {
    const escalator = new Sketch()
      .footway([-10, 0], [0, 0], [0, 150], [10, 150], [10, 0], [20, 0])
      .way({ highway: "steps", conveying: "forward" }, [0, 0], [10, 0])
      .open();
    expect(escalator.route(at(-10, 0), at(20, 0), {}).distanceM).toBe(30);
    expect(escalator.route(at(20, 0), at(-10, 0), {}).distanceM).toBe(330);
  });
});

describe("turns", () => {
  it("gives a slight turn at a fork, and none where the path only bends", () => {
    const bend = new Sketch().footway([0, -100], [0, 0], [50, 100]);
    expect(instructionsOf(bend.open().route(at(0, -100), at(50, 100), {}))).toEqual(["arrive"]);
    const fork = bend.footway([0, 0], [-20, 100]).open().route(at(0, -100), at(50, 100), {});
    expect(fork.legs[0]).toMatchObject({ instruction: "right", turnDeg: 27, distanceM: 100 });
  });

  it("tells the arms of a five-way junction apart by their angles", () => {
    const ends: TXy[] = [
      [70, 70],
      [98, -17],
      [-40, -90],
      [0, 100],
    ];
    const sketch = new Sketch().footway([0, -100], [0, 0]);
    for (const end of ends) sketch.footway([0, 0], end);
    const network = sketch.open();
    const turns = ends.map((end) => network.route(at(0, -100), at(...end), {}).legs[0]);
    expect(turns.map(({ instruction, turnDeg }) => `${instruction} ${turnDeg}`)).toEqual([
      "right 45",
      "right 100",
      "left -156",
      "arrive 0",
    ]);
  });

  it("points from the last step to the ATM", () => {
    const { legs } = new Sketch().footway([0, 0], [100, 0]).open().route(at(0, 0), at(60, 6), {});
    expect(legs).toMatchObject([
      { instruction: "arrive", distanceM: 60, turnDeg: -90, ...at(60, 6) },
    ]);
  });
});

describe("squares", () => {
  const OUTLINE: TXy[] = [
    [0, 0],
    [0, 200],
    [16, 200],
    [40, 200],
    [40, 0],
    [40, -200],
    [0, -200],
  ];
  const plaza = (...holes: TXy[][]) =>
    new Sketch()
      .square(OUTLINE, ...holes)
      .footway([-20, 0], [0, 0])
      .footway([40, 0], [60, 0]);

  it("goes straight across, and announces the open space", () => {
    const route = plaza().open().route(at(-20, 0), at(60, 0), {});
    expect(route.distanceM).toBe(80);
    expect(hazardsOf(route)).toEqual([{ kind: "openSpace", atM: 20, lengthM: 40 }]);
  });

  it("goes round a fountain, not through it and not round the whole square", () => {
    const route = plaza([
      [15, -5],
      [15, 5],
      [25, 5],
      [25, -5],
    ])
      .open()
      .route(at(-20, 0), at(60, 0), {});
    expect(route.distanceM).toBeGreaterThan(80);
    expect(route.distanceM).toBeLessThan(100);
  });

  it("leads no step-free route over a square that has stairs inside it", () => {
    const route = plaza()
      .way({ highway: "steps" }, [18, 3], [22, 3])
      .open()
      .route(at(-20, 0), at(60, 0), { stepFree: true });
    expect(hazardsOf(route)).toEqual([]);
    expect(route.distanceM).toBe(480);
  });
});

describe("names along the way", () => {
  it("says straight on where a long leg passes into another street", () => {
    const { legs } = new Sketch()
      .street("Calle Sol", [-900, 0], [0, 0])
      .street("Puente Viejo", [0, 0], [20, 0])
      .street("Calle Luna", [20, 0], [900, 0])
      .open()
      .route(at(-200, 4), at(200, 4), {});
    expect(legs).toMatchObject([
      { instruction: "straight", distanceM: 220, alongName: "Calle Sol", streetName: "Calle Luna" },
      { instruction: "arrive", distanceM: 180, alongName: "Calle Luna" },
    ]);
  });

  it("says straight on where the traffic changes sides", () => {
    const { legs } = new Sketch()
      .way({ highway: "primary", foot: "no" }, [-900, 7], [0, 7])
      .way({ highway: "primary", foot: "no" }, [0, -7], [900, -7])
      .footway([-900, 0], [0, 0], [900, 0])
      .open()
      .route(at(-200, 0), at(200, 0), {});
    expect(legs).toMatchObject([
      { instruction: "straight", roadSide: "left" },
      { instruction: "arrive", roadSide: "right" },
    ]);
  });

  it("names a pavement after the living street beside it, and claims no traffic side", () => {
    const { legs } = new Sketch()
      .way({ highway: "living_street", name: "Calle Sol" }, [0, 0], [300, 0])
      .footway([0, 5], [300, 5])
      .open()
      .route(at(10, 5), at(200, 5), {});
    expect(legs).toMatchObject([{ alongName: "Calle Sol", roadSide: null }]);
  });

  it("carries a name on to a short unnamed piece of the street, but not into a side street", () => {
    const unnamed = { highway: "residential" };
    const network = new Sketch()
      .street("Calle Sol", [-900, 0], [-500, 0], [0, 0])
      .way(unnamed, [0, 0], [100, 0])
      .way(unnamed, [-500, 0], [-420, 60])
      .open();
    expect(network.route(at(20, 4), at(90, 4), {}).legs[0].alongName).toBe("Calle Sol");
    expect(network.route(at(-462, 33), at(-430, 57), {}).legs[0].alongName).toBe("");
  });

  it("knows the street on a leg that only crosses it", () => {
    const { legs } = new Sketch()
      .street("Calle Sol", ...eastwards(0, -900, 0, 900))
      .node([0, 0], ZEBRA)
      .open()
      .route(at(-50, 4), at(50, -4), {});
    expect(legs.map(({ alongName }) => alongName)).toEqual(Array(3).fill("Calle Sol"));
  });

  it("warns once of shared space that a few metres of footway interrupt", () => {
    const route = new Sketch()
      .way({ highway: "service" }, [0, 0], [50, 0])
      .footway([50, 0], [60, 0])
      .way({ highway: "service" }, [60, 0], [100, 0])
      .open()
      .route(at(0, 0), at(100, 0), {});
    expect(hazardsOf(route)).toEqual([{ kind: "sharedWithCars", atM: 0, lengthM: 100 }]);
  });
});
