import type { Language } from "@domain/user";
import { describe, expect, test } from "vitest";

import { control, heading, LOCALES } from "./customer";
import { useDemo } from "./support/demo";
import type { TPageOptions } from "./support/guardedPage";
import { layoutFaults } from "./support/layoutFaults";
import type { Phone } from "./support/phone";
import { TOURS, type IVisit } from "./tour";

const demo = useDemo();

const DISPLAYS: Record<string, TPageOptions & { language: Language }> = {
  light: { language: "en", colorScheme: "light" },
  dark: { language: "es", colorScheme: "dark" },
  large: { language: "eu", textScale: 2, viewport: { width: 320, height: 568 } },
};

function rememberFocusedHeading() {
  addEventListener("focusin", ({ target }) => {
    if (target instanceof HTMLHeadingElement)
      document.body.dataset.focusedHeading = target.ariaLabel!;
  });
}

const faultsOn = async (phone: Phone) => [
  ...(await layoutFaults(phone.page)),
  ...(await phone.axeViolations()),
];

describe.each(Object.keys(DISPLAYS))("every screen is accessible: %s", (display) => {
  test.each(Object.keys(TOURS))("%s", async (tourName) => {
    const { options, run } = TOURS[tourName];
    const { language, ...screen } = DISPLAYS[display];
    const phone = await demo.openPhone({ locale: LOCALES[language], ...screen, ...options });
    await phone.page.addInitScript(rememberFocusedHeading);
    await phone.reload();
    let lastTitle = "";
    let saidBefore = 0;

    const look: IVisit["look"] = async (name, awaited = "talk") => {
      await control(phone, awaited).waitFor();
      await phone.idle();
      const title = (await heading(phone).getAttribute("aria-label"))!;
      if (title !== lastTitle) {
        const saidSince = () => phone.spoken().slice(saidBefore);
        await expect.poll(saidSince, { message: `${name}: the title is said` }).toContain(title);
        const focused = () => phone.page.evaluate(() => document.body.dataset.focusedHeading);
        await expect.poll(focused, { message: `${name}: the heading takes focus` }).toBe(title);
      }
      lastTitle = title;
      saidBefore = phone.spoken().length;
      await phone.screenshot(`${display}-${name}`);
      // Polled, because the screen can change in the middle of an inspection.
      await expect.poll(() => faultsOn(phone), { message: name }).toEqual([]);
    };

    await run({ demo, phone, language, look });
  });
});
