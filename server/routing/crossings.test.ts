import { describe, expect, it } from "vitest";

import type { TTags } from "@server/region/osm/streetMap";
import {
  at,
  AUDIBLE_SIGNALS,
  crossingsOf,
  eastwards,
  hazardsOf,
  instructionsOf,
  northwards,
  pointsOf,
  SIGNALS,
  Sketch,
  ZEBRA,
  type TXy,
} from "@test/maps";

const MAIN = { highway: "primary", name: "Gran Vía" };

/** A road to be crossed, with a crossing 20 m to each side of the walker. */
function crossBetween(west: TTags, east: TTags) {
  const route = new Sketch()
    .way(MAIN, ...eastwards(0, -900, -20, 20, 900))
    .node([-20, 0], west)
    .node([20, 0], east)
    .open()
    .route(at(0, -5), at(0, 5), {});
  return crossingsOf(route).map(({ crossing }) => crossing?.control);
}

describe("choosing where to cross", () => {
  it.each([
    [AUDIBLE_SIGNALS, SIGNALS, "sound"],
    [SIGNALS, ZEBRA, "signals"],
    [ZEBRA, { highway: "crossing", crossing: "unmarked" }, "marked"],
  ])("prefers %j to %j", (better, worse, control) => {
    expect(crossBetween(better, worse)).toEqual([control]);
    expect(crossBetween(worse, better)).toEqual([control]);
  });

  it("walks a long way to a zebra rather than cross a main road at a corner", () => {
    const route = new Sketch()
      .way(MAIN, ...eastwards(0, -900, 0, 250, 900))
      .street("Calle Sol", [0, 0], [0, -900])
      .node([250, 0], ZEBRA)
      .open()
      .route(at(20, -5), at(20, 5), {});
    expect(route.safety).toMatchObject({ unprotectedMainRoads: 0, crossings: { marked: 1 } });
  });

  it("states an unmarked main road when there is no other way", () => {
    const route = new Sketch()
      .way(MAIN, ...eastwards(0, -900, 0, 900))
      .street("Calle Sol", [0, 0], [0, -900])
      .open()
      .route(at(20, -5), at(20, 5), {});
    expect(crossingsOf(route)[0].crossing).toMatchObject({ over: "mainRoad", control: "unknown" });
    expect(route.safety.unprotectedMainRoads).toBe(1);
  });

  it.each(["no", "impossible"])("never crosses at crossing=%s", (crossing) => {
    expect(
      crossBetween(
        { crossing, highway: "traffic_signals" },
        { highway: "crossing", crossing: "unmarked" },
      ),
    ).toEqual(["unmarked"]);
  });

  it("does not pass off lights for the traffic as lights for walkers", () => {
    expect(crossBetween({ highway: "traffic_signals" }, {})).toEqual(["unknown"]);
  });

  it.each([
    [{ highway: "traffic_signals", crossing: "unmarked" }, "unmarked"],
    [{ highway: "traffic_signals", crossing: "uncontrolled" }, "marked"],
    [{ highway: "traffic_signals", crossing: "separate" }, "unknown"],
    [{ highway: "crossing", crossing: "island" }, "unknown"],
    [{ highway: "crossing", crossing: "island", "crossing:markings": "zebra" }, "marked"],
  ])("claims no more than %j says", (tags, control) => {
    expect(crossBetween(tags, {})).toEqual([control]);
  });
});

describe("crossing legs", () => {
  it("gives three set-back crossings in 600 m as three calls and no turns", () => {
    const sketch = new Sketch().street("Calle Larga", ...eastwards(0, -900, 150, 300, 450, 1500));
    for (const [x, setBack] of [
      [150, 7],
      [300, 10],
      [450, 15],
    ]) {
      sketch.street(`Calle ${x}`, ...northwards(x, 0, setBack, 900)).node([x, setBack], ZEBRA);
    }
    const route = sketch.open().route(at(0, 4), at(600, 4), {});
    expect(instructionsOf(route)).toEqual(["cross", "cross", "cross", "arrive"]);
    expect(crossingsOf(route).map(({ turnDeg }) => Math.abs(turnDeg) < 10)).toEqual([
      true,
      true,
      true,
    ]);
    expect(crossingsOf(route)[2].crossing?.asideM).toBe(-11);
  });

  it("gives each crossing its street and type, or says that it is unknown", () => {
    const route = new Sketch()
      .way({ ...MAIN, sidewalk: "left" }, ...eastwards(0, -2000, 100, 200, 2000))
      .street("Calle Luna", ...northwards(100, 0, 6, 900))
      .street("Calle Sol", ...northwards(200, 0, 900))
      .node([100, 6], { ...AUDIBLE_SIGNALS, kerb: "lowered", tactile_paving: "yes" })
      .open()
      .route(at(0, 5), at(300, 5), {});
    expect(crossingsOf(route)).toMatchObject([
      { streetName: "Calle Luna", crossing: { control: "sound", kerb: "lowered", tactile: "yes" } },
      {
        streetName: "Calle Sol",
        crossing: { control: "unknown", kerb: "unknown", tactile: "unknown" },
      },
    ]);
    expect(route.safety).toMatchObject({ unknownKerbs: 1, crossings: { sound: 1, unknown: 1 } });
  });

  it("ends at the near kerb, and tells the turn at the far one when changing sides", () => {
    const route = new Sketch()
      .street("Calle Larga", ...eastwards(0, -900, 100, 900))
      .node([100, 0], ZEBRA)
      .open()
      .route(at(0, -5), at(200, 5), {});
    expect(route.legs).toMatchObject([
      {
        instruction: "cross",
        distanceM: 100,
        turnDeg: -90,
        roadSide: "left",
        crossing: { lengthM: 8 },
      },
      { instruction: "right", distanceM: 8, streetName: "Calle Larga" },
      { instruction: "arrive", distanceM: 100, roadSide: "right", ...at(200, 5) },
    ]);
  });

  it("crosses a dual carriageway straight over its island", () => {
    const oneWay = { ...MAIN, oneway: "yes" };
    const route = new Sketch()
      .way(oneWay, ...eastwards(0, -900, 0, 900))
      .way(oneWay, ...eastwards(16, 900, 0, -900))
      .node([0, 0], SIGNALS)
      .node([0, 16], SIGNALS)
      .open()
      .route(at(-50, -6), at(-50, 22), {});
    expect(crossingsOf(route).map(({ crossing }) => crossing?.toIsland)).toEqual([true, undefined]);
    expect(route.distanceM).toBeLessThan(130);
    expect(hazardsOf(route)).toEqual([]);
  });

  it("gives a roundabout as crossings and turns, and keeps off its island", () => {
    const ring = Array.from({ length: 17 }, (_, i): TXy => [
      Math.round(20 * Math.cos((i * Math.PI) / 8)),
      Math.round(20 * Math.sin((i * Math.PI) / 8)),
    ]);
    const route = new Sketch()
      .way({ highway: "tertiary", junction: "roundabout" }, ...ring)
      .street("Oeste", [-900, 0], [-20, 0])
      .street("Este", [20, 0], [900, 0])
      .street("Sur", [0, -20], [0, -900])
      .street("Norte", ...northwards(0, 20, 30, 900))
      .node([0, 30], ZEBRA)
      .open()
      .route(at(-100, 5), at(100, 5), {});
    expect(crossingsOf(route).map(({ streetName }) => streetName)).toEqual(["Norte"]);
    expect(route.legs.length).toBeLessThanOrEqual(5);
    expect(Math.min(...pointsOf(route.legs).map(({ x, y }) => Math.hypot(x, y)))).toBeGreaterThan(
      22,
    );
  });

  it.each([
    ["tram", "tram"],
    ["rail", "railway"],
  ])("crosses a pair of %s tracks in one call", (railway, over) => {
    const route = new Sketch()
      .footway(...eastwards(0, 0, 50, 54, 100))
      .way({ railway }, ...northwards(50, -100, 0, 100))
      .way({ railway }, ...northwards(54, -100, 0, 100))
      .open()
      .route(at(0, 0), at(100, 0), {});
    expect(crossingsOf(route)).toMatchObject([{ crossing: { over, lengthM: 8 } }]);
  });

  describe("tram tracks that run inside a street", () => {
    const network = new Sketch()
      .street("Calle Real", ...eastwards(0, -100, 0, 50, 100))
      .street("Calle Sol", ...northwards(0, 0, 1.5, 100))
      .way({ railway: "tram" }, ...eastwards(1.5, -100, 0, 50, 100))
      .way({ railway: "tram" }, ...eastwards(-1.5, -100, 50, 100))
      .way({ highway: "footway", footway: "crossing" }, ...northwards(50, -6, -1.5, 0, 1.5, 6))
      .node([50, 0], ZEBRA)
      .open();

    it("are not crossed by somebody who goes round the corner", () => {
      const route = network.route(at(4, 80), at(30, 4), {});
      expect(instructionsOf(route)).toEqual(["left", "arrive"]);
    });

    it("are crossed with the street, from kerb to kerb", () => {
      expect(crossingsOf(network.route(at(70, 4), at(70, -4), {}))).toMatchObject([
        { streetName: "Calle Real", crossing: { over: "street", hasTram: true, lengthM: 8 } },
      ]);
    });
  });

  it("announces a road that a footway is drawn over without joining it", () => {
    const route = new Sketch()
      .footway([0, -100], [0, 100])
      .street("Calle Sol", [-20, 0], [20, 0])
      .open()
      .route(at(0, -100), at(0, 100), {});
    expect(crossingsOf(route)).toMatchObject([{ streetName: "Calle Sol", distanceM: 96 }]);
  });

  it("has no crossing on a bridge over the road", () => {
    const route = new Sketch()
      .footway([0, -100], [0, -15])
      .way({ highway: "footway", bridge: "yes" }, [0, -15], [0, 15])
      .footway([0, 15], [0, 100])
      .way({ highway: "motorway" }, [-900, 0], [900, 0])
      .open()
      .route(at(0, -100), at(0, 100), {});
    expect(route.legs).toMatchObject([{ hazards: [{ kind: "bridge", atM: 85, lengthM: 30 }] }]);
  });
});

describe("dead ends", () => {
  const withDeadEnd = (lengthM: number) =>
    new Sketch()
      .way({ highway: "primary" }, ...eastwards(0, -2000, 0, 2000))
      .street("Callejón", [0, 0], [0, lengthM])
      .open()
      .route(at(-100, 6), at(100, 6), {});

  it("are crossed at the mouth, not walked round, when they are long", () => {
    expect(instructionsOf(withDeadEnd(150))).toEqual(["cross", "arrive"]);
  });

  it("are walked round with a turn at each corner, so that no turn points over the road", () => {
    const route = withDeadEnd(30);
    expect(instructionsOf(route)).toEqual(["left", "right", "right", "left", "arrive"]);
    expect(route.legs[2].distanceM).toBe(8);
  });
});
