import { startDemo } from "@sandbox/demo/startDemo";
import { importRegion } from "@server/region/importRegion";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Browser } from "playwright-core";

import { launchChromium } from "./chromium";

/** Without a map, the streets are the demo town's. */
export interface IStageOptions {
  osmFile?: string;
  gtfsFiles?: string[];
}

export interface IStage {
  url: string;
  browser: Browser;
  close(): Promise<void>;
}

/** Starts a browser, and the demo's server on a free port unless DEMO_URL names a running one. */
export async function openStage({ osmFile, gtfsFiles }: IStageOptions = {}): Promise<IStage> {
  const browser = await launchChromium();
  const url = process.env.DEMO_URL;
  if (url) return { url, browser, close: () => browser.close() };

  const scratchDir = await mkdtemp(join(tmpdir(), "atm-e2e-"));
  const outDir = join(scratchDir, "region");
  if (osmFile) await importRegion({ osmFile, gtfsFiles, outDir });
  const server = await startDemo({ port: 0, regionDir: osmFile && outDir });
  return {
    url: server.url,
    browser,
    async close() {
      await browser.close();
      await server.close();
      await rm(scratchDir, { recursive: true });
    },
  };
}
