import { expect, test } from "vitest";

import { control, customerAtHome, heading, spoken, tap, withdraw } from "./customer";
import { useDemo } from "./support/demo";
import { waitAfterPress, type Phone } from "./support/phone";

const demo = useDemo();

const MOST_TABS = 40;

/** As with two switches: one moves on, the other presses. */
async function pressByKeys(phone: Phone, ...ids: string[]) {
  for (const id of ids) {
    const wanted = control(phone, new RegExp(`^${id}`));
    await wanted.click({ trial: true });
    await phone.idle();
    for (let tabs = 0; !(await wanted.evaluate((found) => found.matches(":focus"))); tabs++) {
      expect(tabs, `${id} can be reached`).toBeLessThan(MOST_TABS);
      await phone.page.keyboard.press("Tab");
    }
    const ring = await wanted.evaluate((found) => getComputedStyle(found).outlineStyle);
    expect(ring, `${id} shows its focus`).not.toBe("none");
    await phone.page.keyboard.press("Space");
    await waitAfterPress(phone.page);
  }
}

/** The second touch lands on whatever the first one has put under the finger. */
async function tapTwice(phone: Phone, ...ids: (string | RegExp)[]) {
  for (const id of ids) {
    await control(phone, id).click({ trial: true });
    await phone.idle();
    // The page's clock all but stops, so that a slow machine cannot stretch the gap.
    await phone.setClockSpeed(0.01);
    const box = (await control(phone, id).boundingBox())!;
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    await phone.page.mouse.click(x, y);
    await phone.skipTime(200);
    await phone.page.mouse.click(x + 6, y - 6);
    await phone.setClockSpeed(4);
    await waitAfterPress(phone.page);
  }
}

const holdsOf = async (phone: Phone) => {
  const { id } = await phone.reservation();
  return (await demo.holds()).filter(({ reservationId }) => reservationId === id);
};

test("a withdrawal and a change of setting by Tab and Space alone", async () => {
  const phone = await customerAtHome(demo);
  await pressByKeys(phone, "settings", "distanceUnit", "metres");
  expect(await control(phone, "metres").getAttribute("aria-checked")).toBe("true");
  await pressByKeys(phone, "continue", "back", "withdraw", "choose", "otherAmount");
  await pressByKeys(phone, "key.6", "key.0$", "continue", "card", "yes", "walk");
  await phone.hears(/\d+ metres/);
  expect(await holdsOf(phone)).toMatchObject([{ amountCents: 6000 }]);
  await pressByKeys(phone, "atMachine");
  await withdraw(phone);
  await pressByKeys(phone, "done");
  await control(phone, "repeatLast").waitFor();
});

test("with every touch doubled, each counts once and nothing is reserved or cancelled unasked", async () => {
  const phone = await customerAtHome(demo);
  await tapTwice(phone, "withdraw", "choose", "otherAmount", "key.6", "key.0", "continue", /^card/);
  await phone.hears(spoken("en", "reserve.question"));
  expect((await phone.state()).reservation).toBeNull();

  await tapTwice(phone, "yes", "walk", "pause");
  await control(phone, "resume").waitFor();
  await tapTwice(phone, "cancel");
  await phone.hears(spoken("en", "cancel.question"));
  expect(await holdsOf(phone)).toMatchObject([{ amountCents: 6000 }]);

  await tapTwice(phone, "no", "atMachine");
  await withdraw(phone);
  await tapTwice(phone, "done");
  expect(await heading(phone).innerText()).toBe(spoken("en", "home.title"));
});

test.each([
  { reducedMotion: "no-preference", shakes: true },
  { reducedMotion: "reduce", shakes: false },
] as const)(
  "a refused amount shakes unless motion is reduced: $reducedMotion",
  async ({ reducedMotion, shakes }) => {
    const phone = await customerAtHome(demo, { reducedMotion });
    await tap(phone, "withdraw", "choose", "otherAmount", "key.5", "key.5");
    await phone.setClockSpeed(0.2);
    const moves = await phone.page.evaluateHandle(() => {
      const transforms: string[] = [];
      new MutationObserver((changes) =>
        transforms.push(...changes.map(({ target }) => (target as HTMLElement).style.transform)),
      ).observe(document.body, { subtree: true, attributeFilter: ["style"] });
      return transforms;
    });
    await tap(phone, "continue");
    await phone.setClockSpeed(4);
    await phone.hears("multiple of 10");
    expect((await moves.jsonValue()).some((move) => /translateX\(-?[1-9]/.test(move))).toBe(shakes);
  },
);
