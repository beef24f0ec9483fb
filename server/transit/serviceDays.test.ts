import { at } from "@test/regionFixtures";
import { feed, feedTables } from "@test/transitFixtures";
import { calls, DIRECT, HOME, plannerFor } from "@test/transitPlanning";
import { describe, expect, it } from "vitest";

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
