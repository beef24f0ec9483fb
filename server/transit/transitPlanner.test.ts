import { metresBetween, type Position } from "@domain/geometry";
import { RefusedError } from "@domain/refusal";
import { legSchema } from "@domain/route";
import { buildWalkNetwork, openWalkNetwork } from "@server/routing/walkNetwork";
import type { IWalkNetwork, TPlannedRoute } from "@server/routing/walkNetworkTypes";
import { at, drawStreet, scratchFiles } from "@test/regionFixtures";
import { feed, feedTables, stop, type TTestTrip } from "@test/transitFixtures";
import fc from "fast-check";
import { beforeAll, describe, expect, it } from "vitest";

import { importTimetables } from "./importTimetables";
import { createTransitPlanner } from "./transitPlanner";

const files = scratchFiles();
const HOME = at(0, -6);
const ATM = at(4100, -6);
/** A Wednesday. */
const MORNING = "2025-01-15T09:50+01:00";
const DIRECT: TTestTrip = ["1", "A 10:00, C 10:05, E 10:10"];
const STOPS = feedTables([]).stops;
let network: IWalkNetwork;

beforeAll(async () => {
  const streetMap = await files.streetMap((map) => {
    drawStreet(map, "Calle Larga", -500, 4500);
    // Near the start by air, and a long way round on foot.
    drawStreet(map, "Calle de Atrás", -500, 500, 60);
    map.way(
      [
        { x: 500, y: 0 },
        { x: 500, y: 60 },
      ],
      { highway: "residential", name: "Callejón" },
    );
  });
  network = openWalkNetwork(buildWalkNetwork(streetMap, []).bytes);
});

async function plannerFor(...zips: Uint8Array[]) {
  const paths = zips.map((zip) => files.write("feed.zip", zip));
  const { timetable } = await importTimetables(paths, () => true, new Date(MORNING));
  const plan = createTransitPlanner(timetable, network);
  const route = ({ when = MORNING, from = HOME, to = ATM, stepFree = false } = {}) =>
    plan(from, to, new Date(when), { stepFree });
  /** The journey in a few words, or the code that it is refused with. */
  const says = (request?: Parameters<typeof route>[0]) => {
    try {
      return calls(route(request))
        .map((call) => `${call.line} ${call.stopName} ${call.clockTime}`)
        .join(", ");
    } catch (error) {
      if (error instanceof RefusedError) return error.code;
      throw error;
    }
  };
  return { route, says };
}

const calls = ({ legs }: TPlannedRoute) => legs.flatMap((leg) => leg.transit ?? []);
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

describe("calendars and clocks", () => {
  it("honours weekdays, holidays and extra days", async () => {
    const exceptions = [
      { service_id: "weekdays", date: 20250106, exception_type: 2 },
      { service_id: "weekdays", date: 20250118, exception_type: 1 },
    ];
    const { says } = await plannerFor(feed([DIRECT], { calendar_dates: exceptions }));
    const runsOn = (day: string) =>
      says({ when: `2025-01-${day}T09:50+01:00` }) !== "noTransitRoute";
    expect(["06", "07", "11", "12", "13", "18"].filter(runsOn)).toEqual(["07", "13", "18"]);
  });

  it("finds Friday's last bus after midnight, and Monday's first before it", async () => {
    const { says } = await plannerFor(
      feed([
        ["N", "A 24:30, E 24:40"],
        ["1", "A 00:05, E 00:15"],
      ]),
    );
    expect(says({ when: "2025-01-18T00:20+01:00" })).toBe("N A 00:30, N E 00:40");
    expect(says({ when: "2025-01-19T23:55+01:00" })).toBe("1 A 00:05, 1 E 00:15");
    expect(says({ when: "2025-01-19T00:20+01:00" })).toBe("noTransitRoute");
  });

  it.each([
    ["Europe/Madrid", "2025-03-30", "08:00"],
    ["Europe/Madrid", "2025-10-26", "09:00"],
    ["Atlantic/Canary", "2025-01-15", "10:00"],
    ["America/Los_Angeles", "2025-01-15", "18:00"],
  ])("keeps the operator's clock in %s on %s", async (zone, date, utc) => {
    const { route } = await plannerFor(
      feed([DIRECT], {
        agency: [{ agency_timezone: zone }],
        calendar: [],
        calendar_dates: [
          { service_id: "weekdays", date: date.replaceAll("-", ""), exception_type: 1 },
        ],
      }),
    );
    const leaves = new Date(`${date}T${utc}Z`);
    const [board] = calls(route({ when: new Date(+leaves - 600_000).toISOString() }));
    expect(board).toMatchObject({ clockTime: "10:00", at: leaves.toISOString() });
  });

  it("repeats a trip by its frequency, up to but not at the end time", async () => {
    const frequencies = [
      { trip_id: 0, start_time: "6:00:00", end_time: "10:20:00", headway_secs: 1200 },
    ];
    const { says } = await plannerFor(feed([["1", "A 03:00, E 03:10"]], { frequencies }));
    expect(says()).toBe("1 A 10:00, 1 E 10:10");
    expect(says({ when: "2025-01-15T10:05+01:00" })).toBe("noTransitRoute");
  });

  it("times an untimed stop by its distance", async () => {
    const { says } = await plannerFor(feed([["1", "A 10:00, B, E 10:22"]]));
    expect(says({ from: at(1000, -6) })).toBe("1 B 10:05, 1 E 10:22");
  });

  it("marks as estimates the times that the operator does not publish", async () => {
    const estimates = async (zip: Uint8Array, from = HOME) =>
      calls((await plannerFor(zip)).route({ from })).map(({ isEstimate }) => isEstimate);
    const repeated = (exact: number) => ({
      frequencies: [
        {
          trip_id: 0,
          start_time: "6:00:00",
          end_time: "22:00:00",
          headway_secs: 600,
          exact_times: exact,
        },
      ],
    });
    const approximate = feedTables([DIRECT]);
    approximate.stop_times.forEach((row, call) => (row.timepoint = call === 2 ? 0 : 1));

    expect(await estimates(feed([DIRECT]))).toEqual([false, false]);
    expect(await estimates(feed([DIRECT], repeated(1)))).toEqual([false, false]);
    expect(await estimates(feed([DIRECT], repeated(0)))).toEqual([true, true]);
    expect(await estimates(feed([DIRECT], approximate))).toEqual([false, true]);
    expect(await estimates(feed([["1", "A 10:00, B, E 10:22"]]), at(1000, -6))).toEqual([
      true,
      false,
    ]);
  });

  it("says why when there is no timetable, or it has expired", async () => {
    expect((await plannerFor()).says()).toBe("noTimetable");
    expect((await plannerFor(feed([DIRECT]))).says({ when: "2026-01-14T09:50+01:00" })).toBe(
      "timetableExpired",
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
