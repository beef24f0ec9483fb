import type { IStandInOptions } from "@sandbox/demo/standIn/standInTypes";
import type { Browser, BrowserContextOptions, Page } from "playwright-core";
import { expect, onTestFinished } from "vitest";

export const PATIENCE_MS = 45_000;
const NORMAL_FONT_PX = 16;

export type TPageOptions = Partial<IStandInOptions> &
  Pick<BrowserContextOptions, "locale" | "colorScheme" | "viewport" | "reducedMotion"> & {
    /** The system's text size, where 1 is normal. */
    textScale?: number;
  };

export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.screenshot({ path: `test-results/${name.replace(/[^\w-]+/g, "-")}.png` });
}

/** A fresh page that closes with the test, and fails it on a page error or a call to another host. */
export async function openGuardedPage(
  browser: Browser,
  origin: string,
  { locale = "en-GB", colorScheme, viewport, reducedMotion, textScale = 1, ...phone }: TPageOptions,
): Promise<Page> {
  const context = await browser.newContext({ locale, colorScheme, viewport, reducedMotion });
  context.setDefaultTimeout(PATIENCE_MS);
  await context.addInitScript((options) => void (window.standInOptions = options), {
    isMuted: true,
    ...phone,
  });

  const faults: string[] = [];
  context.on("weberror", (fault) => faults.push(`Page error: ${fault.error().stack}`));
  await context.route(
    (url) => url.origin !== origin,
    (route) => {
      faults.push(`Request to another host: ${route.request().url()}`);
      return route.abort();
    },
  );

  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send("Page.setFontSizes", { fontSizes: { standard: NORMAL_FONT_PX * textScale } });
  onTestFinished(async ({ task }) => {
    if (task.result?.state === "fail") await saveScreenshot(page, `failed-${task.name}`);
    await context.close();
    expect(faults).toEqual([]);
  });
  return page;
}
