import { expect, test } from "vitest";

import { control, finishSetup, heading, openNearby, tap, withdraw } from "./customer";
import { useDemo } from "./support/demo";
import type { Phone } from "./support/phone";

const demo = useDemo();

async function faultsOnScreen(phone: Phone): Promise<string[]> {
  const title = await heading(phone).innerText();
  const layoutFaults = await phone.page
    .locator("[role=button], [role=radio]")
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls.flatMap((element) => {
        const { width, height, right } = element.getBoundingClientRect();
        if (!element.ariaLabel) return ["a control has no label"];
        if (Math.min(width, height) < 63.5) return [`${element.ariaLabel} is too small`];
        return right > innerWidth ? [`${element.ariaLabel} is clipped`] : [];
      }),
    );
  return [...layoutFaults, ...(await phone.axeViolations())].map((fault) => `${title}: ${fault}`);
}

test.each(["light", "dark"] as const)(
  "the journey's screens are accessible: %s",
  async (colorScheme) => {
    const phone = await demo.openPhone({ colorScheme, viewport: { width: 320, height: 640 } });
    const faults: string[] = [];
    const inspect = async () => void faults.push(...(await faultsOnScreen(phone)));
    const visit = async (...ids: (string | RegExp)[]) => {
      for (const id of ids) {
        await tap(phone, id);
        await inspect();
      }
    };

    await control(phone, "signIn").waitFor();
    await inspect();
    await phone.openShortcut();
    await finishSetup(phone, inspect);
    await inspect();
    await visit("settings", "back");
    await openNearby(phone);
    await visit(
      "map",
      "back",
      "searchAddress",
      "back",
      "choose",
      "otherAmount",
      "continue",
      "back",
    );
    await visit("preset.50", /^card\./, "yes", "walk", "cancel", "no", "atMachine");
    await withdraw(phone);
    await inspect();
    await visit("done", "settings", "history");
    expect(faults).toEqual([]);
  },
);
