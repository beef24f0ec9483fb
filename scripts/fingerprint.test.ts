import { mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";

import { fingerprint } from "./fingerprint";

function sourceFolder() {
  const folder = mkdtempSync(join(tmpdir(), "fingerprint-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  mkdirSync(join(folder, "deep"));
  const file = join(folder, "deep", "a.ts");
  writeFileSync(file, "one");
  return { folder, file, before: fingerprint([folder]) };
}

test("an edit asks for a new build", () => {
  const { folder, file, before } = sourceFolder();
  writeFileSync(file, "two");
  expect(fingerprint([folder])).not.toBe(before);
});

test("a renamed file asks for a new build", () => {
  const { folder, file, before } = sourceFolder();
  renameSync(file, join(folder, "deep", "a.web.ts"));
  expect(fingerprint([folder])).not.toBe(before);
});

test("a new test, or a file saved unchanged, does not", () => {
  const { folder, file, before } = sourceFolder();
  writeFileSync(file, "one");
  writeFileSync(join(folder, "a.test.tsx"), "test");
  expect(fingerprint([folder])).toBe(before);
});
