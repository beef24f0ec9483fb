import { describe, expect, test } from "vitest";

import { control, customerAtHome, openNearby, spoken, tap } from "./customer";
import { useDemo } from "./support/demo";
import type { Phone } from "./support/phone";

const CITY_OSM = process.env.CITY_OSM;

/** The length of the streets drawn, and how many markers lie wholly inside the map. */
function measureMap(phone: Phone) {
  return control(phone, "map.plan").evaluate((plan) => {
    const frame = plan.getBoundingClientRect();
    const all = (id: string) => [...plan.querySelectorAll<SVGPathElement>(`[data-testid="${id}"]`)];
    const inView = (id: string) =>
      all(id)
        .map((marker) => marker.getBoundingClientRect())
        .filter(({ left, right }) => left >= frame.left && right <= frame.right)
        .filter(({ top, bottom }) => top >= frame.top && bottom <= frame.bottom).length;
    return {
      hasStreets: all("map.streets").some((street) => street.getTotalLength() > 0),
      atms: inView("map.atm"),
      starts: inView("map.start"),
    };
  });
}

describe.each([["the demo town", undefined], ...(CITY_OSM ? [["real streets", CITY_OSM]] : [])])(
  "the map of %s",
  (name, osmFile) => {
    const demo = useDemo({ osmFile });

    test("draws the streets, the start, every machine in the list and the credit", async () => {
      const phone = await customerAtHome(demo);
      await openNearby(phone);
      await phone.hears(/metres\. /);
      const atms = await phone.page.getByTestId(/^atm\./).count();
      await tap(phone, "map");
      await expect
        .poll(() => measureMap(phone), { timeout: 45_000 })
        .toEqual({ hasStreets: true, atms, starts: 1 });
      expect(await phone.page.getByText("© OpenStreetMap contributors").isVisible()).toBe(true);
      await phone.screenshot(`map of ${name}`);
    });
  },
);

describe("the nearby list, on the real server", () => {
  const demo = useDemo();

  test("a double tap on the card chooses the machine", async () => {
    const phone = await customerAtHome(demo);
    await openNearby(phone);
    await phone.hears("Calle Mayor 14");
    // The gap between the two taps is measured on the page's clock.
    await phone.setClockSpeed(0.1);
    await control(phone, "currentAtm").dblclick();
    await control(phone, "preset.50").waitFor();
    await phone.setClockSpeed(4);
    await phone.hears("Cash machine: Calle Mayor 14");
  });

  test("far from any machine, a spoken address with a typo gives a list", async () => {
    const phone = await customerAtHome(demo);
    await phone.moveTo({ lat: 60, lon: 10 });
    await tap(phone, "withdraw");
    await phone.hears(spoken("en", "nearby.notCovered"));
    await phone.interrupt("search by address");
    await phone.hears(spoken("en", "address.prompt"));
    await phone.interrupt("avda constitusion");
    await phone.hears("Avenida de la Constitución");
    await phone.interrupt("the first one");
    await phone.hears(/from this address: Avenida de la Constitución.* metres\./);
  });
});
