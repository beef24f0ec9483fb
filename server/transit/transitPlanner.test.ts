import { metresBetween, type Position } from "@domain/geometry";
import { legSchema } from "@domain/route";
import { at } from "@test/regionFixtures";
import { feed, feedTables, stop, type TTestTrip } from "@test/transitFixtures";
import { ATM, calls, DIRECT, HOME, MORNING, network, plannerFor } from "@test/transitPlanning";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

const STOPS = feedTables([]).stops;
const position = ([lon, lat]: number[]): Position => ({ lat, lon });

describe("planning by timetable", () => {
  it("walks to the stop, rides, and walks on", async () => {
    const route = (await plannerFor(feed([DIRECT]))).route();
    const call = { line: "1", headsign: "E", vehicle: "bus", access: "unknown" };
    expect(route.legs).toMatchObject([
      { instruction: "board", transit: { ...call, stopName: "A", at: "2025-01-15T09:00:00.000Z" } },
      {
        instruction: "alight",
        transit: { ...call, stopName: "E", clockTime: "10:10", stopsBefore: [{ name: "C" }] },
      },
      { instruction: "arrive", ...ATM },
    ]);
    expect(route.durationS).toBe(20 * 60 + network.route(at(4050, -6), ATM, {}).durationS);
  });

  it("does not count on a bus that the walk would only just catch", async () => {
    const { says } = await plannerFor(feed([["1", "A 09:51, E 10:01"], DIRECT]));
    expect(says()).toBe("1 A 10:00, 1 E 10:10");
  });

  it("judges a stop by the real walk to it, not by air", async () => {
    const behind = { ...stop("Behind", 0), stop_lat: at(0, 66).lat };
    const { says } = await plannerFor(
      feed([["2", "Behind 09:55, E 10:00"], DIRECT], { stops: [...STOPS, behind] }),
    );
    expect(says()).toBe("1 A 10:00, 1 E 10:10");
  });

  it("changes once, with time to do it, and never twice", async () => {
    const first: TTestTrip = ["1", "A 10:00, B 10:05"];
    const once = await plannerFor(
      feed([first, ["2", "B 10:06, E 10:16"], ["2", "B 10:10, E 10:20"]]),
    );
    expect(once.says()).toBe("1 A 10:00, 1 B 10:05, 2 B 10:10, 2 E 10:20");
    const twice = await plannerFor(
      feed([first, ["2", "B 10:10, C 10:15"], ["3", "C 10:20, E 10:25"]]),
    );
    expect(twice.says()).toBe("noTransitRoute");
  });

  it("changes between two operators' feeds", async () => {
    const { says } = await plannerFor(
      feed([["1", "A 10:00, B 10:05"]]),
      feed([["2", "F 10:15, E 10:20"]], { stops: [...STOPS, stop("F", 1150)] }),
    );
    expect(says()).toBe("1 A 10:00, 1 B 10:05, 2 F 10:15, 2 E 10:20");
  });

  it("stays on one bus when a change would save only minutes", async () => {
    const { says } = await plannerFor(
      feed([
        ["1", "A 10:00, B 10:05, E 10:25"],
        ["2", "B 10:10, E 10:20"],
      ]),
    );
    expect(says()).toBe("1 A 10:00, 1 E 10:25");
  });

  it("offers no ride that spares no walking, runs the wrong way or is hours off", async () => {
    const { says } = await plannerFor(
      feed([["1", "A 10:00, F 10:01, E 10:10"]], { stops: [...STOPS, stop("F", 400)] }),
    );
    expect(says({ to: at(200, -6) })).toBe("noTransitRoute");
    expect(says({ from: ATM, to: HOME })).toBe("noTransitRoute");
    expect(says({ when: "2025-01-15T06:00+01:00" })).toBe("noTransitRoute");
  });

  it.each([
    [0, "pickup_type"],
    [2, "drop_off_type"],
  ])("honours a call (%i) whose %s forbids it", async (call, column) => {
    const tables = feedTables([DIRECT]);
    tables.stop_times[call][column] = 1;
    expect((await plannerFor(feed([DIRECT], tables))).says()).toBe("noTransitRoute");
  });

  it("follows the line's shape, also where it doubles back past a stop", async () => {
    const corners = [
      [0, -2],
      [4200, -2],
      [4200, 300],
      [2000, 300],
      [2000, 2],
      [0, 2],
    ];
    const shapes = corners.map(([x, y], index) => ({
      shape_id: "s",
      shape_pt_sequence: index,
      shape_pt_lat: at(x, y).lat,
      shape_pt_lon: at(x, y).lon,
    }));
    const { route } = await plannerFor(
      feed([["1", "A 09:50, E 10:00, B 10:10", { shape_id: "s" }]], { shapes }),
    );
    const ride = route({ from: ATM, to: at(1000, -6) }).legs.find(
      (leg) => leg.instruction === "alight",
    )!;
    expect(ride.distanceM).toBeCloseTo(150 + 302 + 2200 + 298 + 950, -1);
  });

  it("always gives continuous legs that add up, and boards no sooner than the user can", async () => {
    const { route } = await plannerFor(
      feed(
        [
          ["1", "A 10:00, B 10:03, C 10:06"],
          ["2", "C 10:00, D 10:03, E 10:06"],
        ],
        {
          frequencies: [0, 1].map((id) => ({
            trip_id: id,
            start_time: "9:00:00",
            end_time: "12:00:00",
            headway_secs: 420,
          })),
        },
      ),
    );
    const near = (x: number) =>
      fc
        .tuple(fc.integer({ min: x - 300, max: x + 300 }), fc.constantFrom(-6, 6))
        .map(([east, north]) => at(east, north));
    fc.assert(
      fc.property(near(50), fc.oneof(near(2050), near(4050)), (from, to) => {
        const planned = route({ from, to });
        const { legs } = planned;
        legs.forEach((leg, index) => {
          expect(legSchema.parse(leg).index).toBe(index);
          expect(leg.instruction === "arrive").toBe(index === legs.length - 1);
          if (index > 0) expect(leg.path[0]).toEqual(legs[index - 1].path.at(-1));
          if (leg.transit) expect(metresBetween(leg, position(leg.path.at(-1)!))).toBe(0);
        });
        expect(planned.distanceM).toBe(legs.reduce((sum, leg) => sum + leg.distanceM, 0));
        const times = calls(planned).map((call) => Date.parse(call.at));
        expect(times).toEqual([...times].sort());
        const walkS = network.route(
          from,
          legs.find((leg) => leg.transit)!,
          {},
        ).durationS;
        expect(times[0]).toBeGreaterThan(Date.parse(MORNING) + walkS * 1000);
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});

describe("step-free journeys and stations", () => {
  const withAccess = (access: Record<string, number>) =>
    STOPS.map((each) => ({ ...each, wheelchair_boarding: access[String(each.stop_id)] }));

  it("waits for a vehicle that is not marked inaccessible", async () => {
    const { says } = await plannerFor(
      feed([
        ["1", DIRECT[1], { wheelchair_accessible: 2 }],
        ["2", "A 10:20, E 10:30"],
      ]),
    );
    expect(says()).toBe("1 A 10:00, 1 E 10:10");
    expect(says({ stepFree: true })).toBe("2 A 10:20, 2 E 10:30");
  });

  it.each(["A", "C", "E"])(
    "never boards, changes or alights at inaccessible stop %s",
    async (id) => {
      const { says } = await plannerFor(
        feed(
          [
            ["1", "A 10:00, C 10:05"],
            ["2", "C 10:10, E 10:15"],
          ],
          { stops: withAccess({ [id]: 2 }) },
        ),
      );
      expect(says()).toContain("2 E 10:15");
      expect(says({ stepFree: true })).toBe("noTransitRoute");
    },
  );

  it("claims access only when both the stop and the vehicle are marked", async () => {
    const { route } = await plannerFor(
      feed([["1", DIRECT[1], { wheelchair_accessible: 1 }]], { stops: withAccess({ A: 1 }) }),
    );
    expect(calls(route({ stepFree: true })).map(({ access }) => access)).toEqual([
      "yes",
      "unknown",
    ]);
  });

  it("enters a station by an entrance that suits the user, and changes inside another", async () => {
    const inside = (station: string, type: number, access = 0) => ({
      parent_station: station,
      location_type: type,
      wheelchair_boarding: access,
    });
    const stops = [
      ...STOPS,
      stop("Sol", 150, { location_type: 1, wheelchair_boarding: 1 }),
      stop("platform", 150, inside("Sol", 0)),
      stop("stairs", 80, inside("Sol", 2, 2)),
      stop("lift", 220, inside("Sol", 2)),
      stop("Goya", 2000, { location_type: 1 }),
      stop("upper", 1990, inside("Goya", 0)),
      stop("lower", 2030, inside("Goya", 0)),
      stop("door", 2080, inside("Goya", 2)),
    ];
    const { route, says } = await plannerFor(
      feed(
        [
          ["1", "platform 10:00, upper 10:05"],
          ["2", "lower 10:15, E 10:20"],
        ],
        { stops },
      ),
    );
    const boardings = (stepFree: boolean) =>
      route({ stepFree }).legs.filter((leg) => leg.instruction === "board");
    expect(says()).toBe("1 Sol 10:00, 1 Goya 10:05, 2 Goya 10:15, 2 E 10:20");
    expect(metresBetween(boardings(false)[0], at(80, -6))).toBeLessThan(5);
    expect(metresBetween(boardings(true)[0], at(220, -6))).toBeLessThan(5);
    expect(boardings(true)[1].distanceM).toBe(0);
  });
});
