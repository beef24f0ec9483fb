import { metresBetween } from "@domain/geometry";
import type { TTags } from "@server/region/osm/streetMap";
import { at, scratchFiles } from "@test/regionFixtures";
import { feed, stop, type TTestTrip } from "@test/transitFixtures";
import { describe, expect, it } from "vitest";

import { moveStopsToDoorSide } from "./doorSide";
import { importTimetables } from "./importTimetables";

const files = scratchFiles();
const EASTBOUND: TTestTrip = ["1", "A 10:00, B 10:05, C 10:10"];
const WESTBOUND: TTestTrip = ["2", "C 10:00, B 10:05, A 10:10"];
const STREET = { highway: "residential" };

interface ICase {
  trips?: TTestTrip[];
  /** Roads that are drawn eastwards, by their metres north. */
  roads?: [number, TTags][];
  tables?: Parameters<typeof feed>[1];
}

/** How far north stop B ends up, when the feed puts it at `y`. */
async function northOfB(
  y: number,
  { trips = [EASTBOUND], roads = [[0, STREET]], tables }: ICase = {},
) {
  const map = await files.streetMap((drawing) => {
    for (const [north, tags] of roads)
      drawing.way(
        [
          { x: 0, y: north },
          { x: 2000, y: north },
        ],
        tags,
      );
  });
  const stops = [stop("A", 50), stop("B", 1000, { stop_lat: at(0, y).lat }), stop("C", 1950)];
  const zip = files.write("feed.zip", feed(trips, { stops, ...tables }));
  const { timetable } = await importTimetables([zip], () => true, new Date());
  moveStopsToDoorSide(timetable, map);
  const b = timetable.stops[1];
  return Math.round(metresBetween(b, at(1000, -100))) - 100;
}

describe("a bus stop", () => {
  it("moves from across the road, or from the centreline, to where the doors open", async () => {
    expect(await northOfB(5)).toBe(-4);
    expect(await northOfB(0)).toBe(-4);
    expect(await northOfB(-5, { trips: [WESTBOUND] })).toBe(4);
  });

  it("stays where it is on the right side already", async () => {
    expect(await northOfB(-7)).toBe(-7);
  });

  it("stays on an island between the bus's road and another", async () => {
    const oneWay = { ...STREET, oneway: "yes" };
    expect(
      await northOfB(-4, {
        roads: [
          [0, oneWay],
          [-10, oneWay],
        ],
      }),
    ).toBe(-4);
  });

  it("takes its road from the line's shape, where there is one", async () => {
    const shapes = [0, 2000].map((x) => ({
      shape_id: "s",
      shape_pt_sequence: x,
      shape_pt_lat: at(x, 0).lat,
      shape_pt_lon: at(x, 0).lon,
    }));
    const roads: ICase["roads"] = [
      [0, STREET],
      [16, STREET],
    ];
    const trips: TTestTrip[] = [["1", EASTBOUND[1], { shape_id: "s" }]];
    expect(await northOfB(11, { roads })).toBe(11);
    expect(await northOfB(11, { roads, trips, tables: { shapes } })).toBe(-4);
  });

  it.each<[string, ICase]>([
    ["buses call in both directions", { trips: [EASTBOUND, WESTBOUND] }],
    ["it is a terminus", { trips: [["1", "A 10:00, B 10:05"]] }],
    ["the bus runs against a one-way road", { roads: [[0, { ...STREET, oneway: "-1" }]] }],
    [
      "it is in a bus station",
      {
        roads: [
          [0, STREET],
          [8, { highway: "service" }],
        ],
      },
    ],
    ["it is a tram's", { tables: { routes: [{ route_id: "1", route_type: 0 }] } }],
  ])("stays when %s", async (_, given) => {
    expect(await northOfB(5, given)).toBe(5);
  });
});
