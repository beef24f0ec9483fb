import type { AtmStatus } from "@domain/atm";
import type { Position } from "@domain/geometry";
import type { Reservation } from "@domain/reservation";
import type { Route } from "@domain/route";
import type {
  ICustomerOptions,
  IMachineDisplay,
  ISandboxClient,
} from "@sandbox/demo/sandboxClient";
import type { IJourneyOptions, IStandInState } from "@sandbox/demo/standIn/standInTypes";
import type { Page } from "playwright-core";
import { onTestFinished, vi } from "vitest";

import { axeViolations } from "./axe";
import { PATIENCE_MS, saveScreenshot } from "./guardedPage";
import { Transcript } from "./transcript";

const JOURNEY_SPEED = 15;
/** On the page's clock, and longer than the gap between two queued announcements. */
const QUIET_MS = 1500;
const PRESSABLE_ROLES = ["radio", "switch", "checkbox", "link"] as const;

/** Waits on the page's clock, since the app takes a quick second press for a tremor. */
export function waitAfterPress(page: Page): Promise<void> {
  return page.evaluate(() => new Promise((done) => setTimeout(done, 450)));
}

/** The app on its stand-in phone, with a user who listens, speaks and walks. */
export class Phone extends Transcript {
  constructor(
    readonly page: Page,
    private readonly sandbox: ISandboxClient,
  ) {
    super();
  }

  async press(name: string | RegExp): Promise<void> {
    const control = PRESSABLE_ROLES.reduce(
      (found, role) => found.or(this.page.getByRole(role, { name })),
      this.page.getByRole("button", { name }),
    );
    await control.click();
    await waitAfterPress(this.page);
  }

  async openShortcut(customer?: ICustomerOptions): Promise<void> {
    await this.page.goto(await this.sandbox.shortcutLink(customer));
  }

  async signInAtBank(buttonName: string | RegExp): Promise<void> {
    const [bank] = await Promise.all([this.page.waitForEvent("popup"), this.press(buttonName)]);
    await Promise.all([bank.waitForEvent("close"), bank.getByRole("button").click()]);
  }

  /** Restarts the app. The position, the permissions and the clock stay. */
  async reload(): Promise<void> {
    await this.page.reload();
  }

  screenshot(name: string): Promise<void> {
    return saveScreenshot(this.page, name);
  }

  axeViolations(): Promise<string[]> {
    return axeViolations(this.page);
  }

  /** Waits until no button is busy and the screen has what it was fetching. */
  async idle(): Promise<void> {
    const busy = this.page.locator("[aria-busy=true]").filter({ visible: true });
    await busy.first().waitFor({ state: "detached" });
  }

  async quiet(): Promise<void> {
    let lastSpeechMs: number | undefined;
    await vi.waitUntil(
      async () => {
        const { isSpeaking } = await this.state();
        const nowMs = await this.page.evaluate(() => Date.now());
        if (isSpeaking || lastSpeechMs === undefined) lastSpeechMs = nowMs;
        return nowMs - lastSpeechMs >= QUIET_MS;
      },
      { timeout: PATIENCE_MS, interval: 20 },
    );
  }

  /** Waits for the app to listen by itself. */
  async say(text: string): Promise<void> {
    await this.untilHeard(text, () =>
      this.page.evaluate((words) => void window.standIn.say(words), text),
    );
  }

  /** Presses the talk button first. */
  async interrupt(text: string): Promise<void> {
    await this.untilHeard(text, () =>
      this.page.waitForFunction((words) => window.standIn.interrupt(words), text),
    );
  }

  /** Follows the app's route to the ATM or a boarding stop, or for `metres`. */
  walk(options?: IJourneyOptions): Promise<void> {
    return this.travel("walk", options);
  }

  ride(options?: IJourneyOptions): Promise<void> {
    return this.travel("ride", options);
  }

  stop(): Promise<void> {
    return this.page.evaluate(() => window.standIn.stop());
  }

  async jumpOffRoute(metres = 30): Promise<void> {
    await this.route();
    await this.page.evaluate((distance) => window.standIn.jumpOffRoute(distance), metres);
  }

  moveTo({ lat, lon }: Position): Promise<void> {
    return this.page.evaluate((position) => window.standIn.moveTo(position), { lat, lon });
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.page.evaluate((value) => window.standIn.setOffline(value), isOffline);
  }

  setClockSpeed(speed: number): Promise<void> {
    return this.page.evaluate((value) => window.standIn.setClockSpeed(value), speed);
  }

  /** Moves the page's clock, but not the server's. */
  skipTime(ms: number): Promise<void> {
    return this.page.evaluate((value) => window.standIn.skipTime(value), ms);
  }

  state(): Promise<IStandInState> {
    return this.page.evaluate(() => window.standIn.state());
  }

  /** Waits until the app follows one. */
  route(): Promise<Route> {
    return vi.waitUntil(async () => (await this.state()).route, PATIENCE_MS);
  }

  /** The last one that the server sent to the app. */
  reservation(): Promise<Reservation> {
    return vi.waitUntil(async () => (await this.state()).reservation, PATIENCE_MS);
  }

  async machine(action: string, atmId?: string): Promise<IMachineDisplay> {
    return this.sandbox.workMachine((await this.reservation()).id, action, atmId);
  }

  /** Puts the reserved ATM out of use until the test ends. */
  async breakAtm(status: AtmStatus = "outOfService"): Promise<void> {
    const { atmId } = await this.reservation();
    onTestFinished(() => this.sandbox.setAtmStatus(atmId, "available"));
    await this.sandbox.setAtmStatus(atmId, status);
  }

  private async travel(how: "walk" | "ride", options?: IJourneyOptions): Promise<void> {
    await this.route();
    const journey = { how, speed: JOURNEY_SPEED, ...options };
    await this.page.evaluate(({ how: method, ...rest }) => window.standIn[method](rest), journey);
  }

  private async untilHeard(text: string, speak: () => Promise<unknown>): Promise<void> {
    const before = this.events.length;
    await speak();
    await vi.waitFor(() => {
      if (this.events.slice(before).some(({ kind }) => kind === "heard")) return;
      throw new Error(`The app never listened to "${text}".`);
    }, PATIENCE_MS);
  }
}
