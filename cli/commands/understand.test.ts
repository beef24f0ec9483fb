import { spawnSync } from "node:child_process";
import { expect, it } from "vitest";

function run(input: string) {
  const args = ["--import", "tsx", "cli/main.ts", "understand"];
  return spawnSync(process.execPath, args, { input, encoding: "utf8" });
}

it("answers each line in order, and names the line that it cannot read", () => {
  const { stdout, stderr, status } = run(
    "eu\tberrogeita hamabost\r\nca\tde nou\nen\t\nfr\tvingt\n",
  );
  expect(stdout.trim().split("\n")).toEqual([
    '{"intent":"amount","euros":55}',
    '{"intent":"repeat"}',
    '{"intent":"unknown"}',
  ]);
  expect(stderr).toContain("Line 4: expected a language");
  expect(status).toBe(1);
});
