import { scratchFiles } from "@test/regionFixtures";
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

  it("names the options that are missing", async () => {
    await expect(runImport({ dryRun: true })).rejects.toThrow("--atms");
    await expect(runImport({ osm: "city.osm" })).rejects.toThrow("--out");
  });
});
