import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { InputError } from "@domain/inputError";
import { fixesOf, OPEN_SKY, routeOf, walking } from "@test/walker";
import { afterAll, afterEach, expect, test, vi } from "vitest";

import { runReplay } from "./replay";

const folder = mkdtempSync(join(tmpdir(), "replay-"));
afterAll(() => rmSync(folder, { recursive: true }));
afterEach(() => vi.restoreAllMocks());

const route = routeOf([{ metres: 28, instruction: "right" }, { metres: 40 }]);
const fixes = fixesOf(walking(route), OPEN_SKY);
const walkIn = (interactionMode: string) =>
  JSON.stringify({ route, fixes, settings: { language: "en", interactionMode } });

async function replay(...lines: string[]) {
  const file = join(folder, "walks.jsonl");
  writeFileSync(file, lines.join("\n"));
  const write = vi.spyOn(process.stdout, "write").mockReturnValue(true);
  await runReplay(file);
  return write.mock.calls.map(([line]) => JSON.parse(String(line)));
}

test("prints one array of cues for each walk", async () => {
  const [spoken, felt] = await replay(walkIn("voice"), "", walkIn("haptic"));
  expect(spoken[0]).toMatchObject({ atMs: 0, legs: [0], steps: 40 });
  expect(felt).toContainEqual(expect.objectContaining({ legs: [0], pulses: 3 }));
});

test("names the line and the field that it cannot read", async () => {
  await expect(replay(walkIn("both"), "{")).rejects.toThrow("line 2: not JSON");
  await expect(replay(walkIn("loud"))).rejects.toThrow("line 1: settings.interactionMode");
  await expect(runReplay(join(folder, "missing"))).rejects.toBeInstanceOf(InputError);
});
