import { InputError } from "@domain/inputError";
import { importRegion } from "@server/region/importRegion";
import { readRegionFile } from "@server/region/regionFile";
import { drawStreet, scratchFiles } from "@test/regionFixtures";
import { feed } from "@test/transitFixtures";
import { afterEach, describe, expect, it, vi } from "vitest";

import { runImport } from "./import";

const files = scratchFiles();
afterEach(() => vi.restoreAllMocks());

describe("the import command", () => {
  it("prints only ATMs on a dry run, one a line, with notes kept apart", async () => {
    const output = vi.spyOn(console, "log").mockImplementation(() => undefined);
    const notes = vi.spyOn(console, "error").mockImplementation(() => undefined);
    await runImport({
      atms: files.write("atms.csv", "id;lat;lon\na;40,1;-3\nb;41;2"),
      dryRun: true,
    });

    const atms = output.mock.calls
      .join("\n")
      .split("\n")
      .map((line) => JSON.parse(line));
    expect(atms).toMatchObject([{ id: "a", lat: 40.1, lon: -3, status: "available" }, { id: "b" }]);
    expect(atms[0]).not.toHaveProperty("updatedAt");
    expect(notes).toHaveBeenCalledWith(expect.stringContaining("not known"));
  });

  it("builds the same region with its second thread as without", { timeout: 120_000 }, async () => {
    vi.spyOn(console, "log").mockImplementation(() => undefined);
    const osm = await files.drawMap((map) => {
      drawStreet(map, "Calle Larga", 0, 2000);
      map.node({ x: 300, y: 5 }, { amenity: "atm" });
    });
    const gtfs = [files.write("feed.zip", feed([["1", "A 10:00, B 10:05"]]))];
    const [out, outDir] = [files.path("shared"), files.path("alone")];
    await runImport({ osm, gtfs, out });
    await importRegion({ osmFile: osm, gtfsFiles: gtfs, outDir });

    // The ATMs carry the time of the import.
    const [shared, alone] = [await readRegionFile(out), await readRegionFile(outDir)];
    expect({ ...shared, atms: null }).toEqual({ ...alone, atms: null });

    const failure = runImport({ osm, gtfs: [files.write("feed.zip", feed([]))], out });
    await expect(failure).rejects.toThrow(InputError);
    await expect(failure).rejects.toThrow("It has no trips");
  });

  it("names the options that are missing", async () => {
    await expect(runImport({ dryRun: true })).rejects.toThrow("--atms");
    await expect(runImport({ osm: "city.osm" })).rejects.toThrow("--out");
  });
});
