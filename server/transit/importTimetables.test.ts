import { randomBytes } from "node:crypto";

import { InputError } from "@domain/inputError";
import { zipTables } from "@sandbox/town/busFeed";
import { scratchFiles } from "@test/regionFixtures";
import { feed, feedTables, type TTestTrip } from "@test/transitFixtures";
import fc from "fast-check";
import { unzipSync, zipSync } from "fflate";
import { describe, expect, it } from "vitest";

import { importTimetables } from "./importTimetables";

const files = scratchFiles();
const TRIP: TTestTrip = ["1", "A 10:00, B 10:05"];

async function imported(zip: Uint8Array, { now = "2025-06-01", covers = true } = {}) {
  const file = files.write("feed.zip", zip);
  const { timetable, summary } = await importTimetables([file], () => covers, new Date(now));
  return { timetable, summary: summary.join("\n") };
}

describe("importing a timetable", () => {
  it("reports what it read and until when it runs", async () => {
    const { summary } = await imported(feed([TRIP]));
    expect(summary).toMatch(/1 line, 5 stops and 1 trip.*not known at 5 stops.*until 2025-12-31/s);
  });

  it("warns about a feed that has expired or serves somewhere else", async () => {
    expect((await imported(feed([TRIP]), { now: "2026-01-02" })).summary).toContain(
      "expired on 2025-12-31",
    );
    expect((await imported(feed([TRIP]), { covers: false })).summary).toContain(
      "none of its trips serves this region",
    );
  });

  it("leaves out and counts the trips that it cannot trust", async () => {
    const { timetable, summary } = await imported(
      feed([
        TRIP,
        ["2", "A 10:00, Z 10:05"],
        ["3", "A 23:58, B 00:03"],
        ["4", "A 10:00, B"],
        ["5", TRIP[1], { service_id: "?" }],
      ]),
    );
    expect(timetable.patterns.map(({ line }) => line)).toEqual(["1"]);
    expect(summary).toContain("Left out 4 trips");
  });

  it("reads a feed that was zipped with its folder", async () => {
    const entries = Object.entries(unzipSync(feed([TRIP])));
    const zip = zipSync(
      Object.fromEntries(entries.map(([name, bytes]) => [`gtfs/${name}`, bytes])),
    );
    expect((await imported(zip)).timetable.patterns).toHaveLength(1);
  });

  it.each<[Uint8Array, RegExp]>([
    [feed([]), /It has no trips/],
    [zipSync({ "readme.txt": Buffer.from("hello") }), /not a GTFS feed/],
    [feed([TRIP], { calendar: [] }), /None of its trips/],
    [
      feed([TRIP], { agency: [{ agency_timezone: "Madrid" }] }),
      /agency.txt. Row 2: .* not a time zone/,
    ],
    [feed([["1", "A 10:00, B 10:75"]]), /stop_times.txt. Row 3: arrival_time is "10:75:00"/],
    [
      feed([TRIP], { stops: [{ stop_id: "A" }] }),
      /stops.txt. Row 1: the column stop_lat is missing/,
    ],
    [
      feed([TRIP], {
        calendar_dates: [{ service_id: "weekdays", date: 20250230, exception_type: 2 }],
      }),
      /date is "20250230"/,
    ],
    [
      feed([TRIP], {
        frequencies: [{ trip_id: 0, start_time: "6:00:00", end_time: "7:00:00", headway_secs: 0 }],
      }),
      /headway_secs is "0"/,
    ],
    [
      feed([TRIP], { calendar: [{ ...feedTables([]).calendar[0], monday: "yes" }] }),
      /monday is "yes", which is not 0 or 1/,
    ],
    [zipSync({ "agency.txt": Buffer.from("agency_name;agency_timezone") }), /needs commas/],
  ])("refuses broken feed %# with its cause", async (zip, message) => {
    await expect(imported(zip)).rejects.toThrow(message);
  });

  it("refuses a table that would unpack past the limit, without unpacking it", async () => {
    const zip = Buffer.from(
      zipTables({ agency: [{ agency_name: randomBytes(1e6).toString("hex") }] }),
    );
    const UNPACKED_SIZE_AT = 24;
    zip.writeUInt32LE(600e6, zip.lastIndexOf("PK\u0001\u0002") + UNPACKED_SIZE_AT);
    await expect(imported(zip)).rejects.toThrow(/agency.txt is larger than/);
  });

  it("answers any value in any cell with a sound timetable or a message about the feed", async () => {
    const value = fc.oneof(fc.constantFrom("", "-1", "1e99", "99:59:59", "00000000"), fc.string());
    await fc.assert(
      fc.asyncProperty(fc.nat(), value, async (choice, text) => {
        const tables = feedTables([["1", "A 10:00, B, C 10:05"]]);
        const rows = Object.values(tables).flat();
        const cells = rows.flatMap((row) => Object.keys(row).map((key) => ({ row, key })));
        const { row, key } = cells[choice % cells.length];
        row[key] = text;
        const outcome = await imported(zipTables(tables)).catch((error) => error);
        // JSON turns NaN into null. A cause that is not an InputError is a crash in disguise.
        if (outcome instanceof Error) expect(outcome.cause).toBeInstanceOf(InputError);
        else expect(JSON.stringify(outcome.timetable)).not.toMatch(/[:,[]null/);
      }),
      { seed: 1, numRuns: 400 },
    );
  });
});
