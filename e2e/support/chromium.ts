import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { chromium, type Browser } from "playwright-core";

const PROGRAM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findOnPath(): string {
  const folders = (process.env.PATH ?? "").split(delimiter);
  const program = PROGRAM_NAMES.flatMap((name) => folders.map((dir) => join(dir, name))).find(
    (path) => existsSync(path),
  );
  if (!program) throw new Error("Put Chromium on PATH, or name its program in CHROMIUM.");
  return program;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: process.env.CHROMIUM ?? findOnPath(),
    args: ["--disable-gpu", "--disable-quic"],
  });
}
