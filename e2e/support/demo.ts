import { createSandboxClient, type ISandboxClient } from "@sandbox/demo/sandboxClient";
import type { TPhoneEvent } from "@sandbox/demo/standIn/standInTypes";
import type { Page } from "playwright-core";
import { afterAll, beforeAll, onTestFailed } from "vitest";

import { openGuardedPage, type TPageOptions } from "./guardedPage";
import { Phone } from "./phone";
import { openStage, type IStage, type IStageOptions } from "./stage";

const PHONE: TPageOptions = { viewport: { width: 390, height: 844 }, clockSpeed: 4 };
const DESKTOP: TPageOptions = { viewport: { width: 1440, height: 900 }, clockSpeed: 4 };

export interface IDemo extends ISandboxClient {
  url: string;
  /** The app alone, on a phone that has never run it. */
  openPhone(options?: TPageOptions): Promise<Phone>;
  openDemoPage(options?: TPageOptions): Promise<Page>;
}

function demoOn({ url, browser }: IStage): IDemo {
  const sandbox = createSandboxClient(url);
  return {
    ...sandbox,
    url,
    async openPhone(options) {
      const page = await openGuardedPage(browser, url, { ...PHONE, ...options });
      const phone = new Phone(page, sandbox);
      await page.exposeFunction("onPhoneEvent", (event: TPhoneEvent) => phone.events.push(event));
      onTestFailed(() => console.error(phone.describe()));
      await page.goto(`${url}/app/`);
      return phone;
    },
    async openDemoPage(options) {
      const page = await openGuardedPage(browser, url, { ...DESKTOP, ...options });
      await page.goto(url);
      return page;
    },
  };
}

/** One sandbox and one browser for the enclosing file or `describe`, ready once its tests run. */
export function useDemo(options?: IStageOptions): IDemo {
  const demo = {} as IDemo;
  let stage: IStage | undefined;
  beforeAll(async () => {
    stage = await openStage(options);
    Object.assign(demo, demoOn(stage));
  });
  afterAll(() => stage?.close());
  return demo;
}
