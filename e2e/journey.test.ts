import { LANGUAGES } from "@domain/user";
import { euros } from "@voice/measures";
import { pulseCount } from "@voice/queue/pulses";
import { describe, expect, test } from "vitest";

import {
  control,
  customerAtHome,
  finishSetup,
  LOCALES,
  openNearby,
  reserve,
  spoken,
  startWalking,
  tap,
  withdraw,
} from "./customer";
import { useDemo } from "./support/demo";

describe("the demo town", () => {
  const demo = useDemo();

  test("acceptance checks 1 to 5 and 9: from the bank's sign-in to the cash", async () => {
    const phone = await demo.openPhone();
    await control(phone, "signIn").waitFor();
    await phone.screenshot("1-sign-in");
    await phone.signInAtBank(spoken("en", "signIn.action"));
    await control(phone, "continue").waitFor();
    await phone.screenshot("2-setup");
    await finishSetup(phone);
    await phone.screenshot("3-home");

    await openNearby(phone);
    await phone.hears(/metres\. Calle Mayor 14\. Available/);
    const labels = await phone.page
      .getByTestId(/^atm\./)
      .evaluateAll((rows) => rows.map((row) => row.ariaLabel ?? ""));
    const metres = labels.slice(0, 3).map((label) => parseInt(label));
    expect(metres).toHaveLength(3);
    expect(metres).toEqual([...metres].sort((a, b) => a - b));
    await phone.screenshot("4-nearby");

    await tap(phone, "choose");
    await phone.screenshot("5-amount");
    await tap(phone, "otherAmount", "key.3", "key.5", "key.0", "continue");
    await phone.hears("maximum 300");
    await phone.screenshot("6-keypad");
    await tap(phone, "delete", "delete", "delete", "key.5", "key.5", "continue");
    await phone.hears("multiple of 10");
    await tap(phone, "delete", "key.0", "continue");
    await phone.screenshot("7-card");
    await tap(phone, /^card\./);
    await phone.screenshot("8-confirm");
    await tap(phone, "yes");
    const { state, createdAt, expiresAt } = await phone.reservation();
    expect([state, Date.parse(expiresAt) - Date.parse(createdAt)]).toEqual(["reserved", 3_600_000]);
    await control(phone, "walk").waitFor();
    await phone.screenshot("9-route");

    await tap(phone, "walk");
    const [firstLeg] = (await phone.route()).legs;
    await phone.hears(`${Math.round(firstLeg.distanceM / 0.7)} steps`);
    await phone.screenshot("a-guidance");
    await phone.walk();
    await phone.feels(3);
    await phone.screenshot("b-at-atm");
    await withdraw(phone);
    await phone.screenshot("c-summary");
    expect((await phone.reservation()).state).toBe("completed");
  });

  test("acceptance check 6: 30 m off the route is announced and a new route loads", async () => {
    const phone = await customerAtHome(demo);
    await startWalking(phone);
    await phone.walk({ metres: 20 });
    const first = await phone.route();
    await phone.jumpOffRoute(30);
    await phone.hears(spoken("en", "guide.astray.offRoute"));
    await expect.poll(async () => (await phone.route()).id).not.toBe(first.id);
  });

  test("acceptance check 7: without a microphone a right turn is three pulses, unspoken", async () => {
    const phone = await demo.openPhone({ microphone: "willDeny" });
    await phone.openShortcut();
    await tap(phone, "continue", "continue", "continue", "no");
    await finishSetup(phone);
    await startWalking(phone);
    await phone.walk({ speed: 6 });
    for (const pattern of ["right", "kerb", "arrival"] as const)
      await phone.feels(pulseCount(pattern));
    expect(phone.spoken().filter((text) => /turn right/i.test(text))).toEqual([]);

    for (const action of ["wake", "insertCard", "enterPin", "takeCard", "takeCash"]) {
      await phone.machine(action);
      await phone.feels(pulseCount("atmStep"));
    }
    await expect.poll(async () => (await phone.reservation()).state).toBe("completed");
  });

  test("acceptance check 8: a machine that breaks on the way is replaced on a yes", async () => {
    const phone = await customerAtHome(demo);
    await startWalking(phone);
    const { atmId } = await phone.reservation();
    await phone.breakAtm();
    await phone.hears(spoken("en", "trip.offer.outOfService"));
    await tap(phone, "yes");
    await expect.poll(async () => (await phone.reservation()).atmId).not.toBe(atmId);
  });

  test("acceptance check 10: offline, the saved list is read with its age and reserving is blocked", async () => {
    const phone = await customerAtHome(demo);
    await openNearby(phone);
    await phone.hears("Calle Mayor 14");
    await tap(phone, "back");
    await phone.setOffline(true);
    await phone.skipTime(5 * 60_000);
    await openNearby(phone);
    await phone.hears(/saved \d+ minutes ago.*Calle Mayor 14/);
    await tap(phone, "choose");
    await phone.hears(spoken("en", "refusal.offline"));
  });

  test("acceptance check 12: after choosing Galician, prompts are in Galician", async () => {
    const phone = await customerAtHome(demo);
    await tap(phone, "settings", "language", "gl");
    await tap(phone, "continue");
    await tap(phone, "back");
    phone.forget();
    await startWalking(phone);
    await phone.hears("pasos");
    const tags = phone.events.flatMap((event) => (event.kind === "speech" ? [event.lang] : []));
    expect(new Set(tags)).toEqual(new Set(["gl-ES"]));
  });

  test("a withdrawal by bus", async () => {
    const phone = await customerAtHome(demo);
    await openNearby(phone);
    await reserve(phone, "atm.fleming");
    await tap(phone, "transit");
    await phone.walk();
    await phone.hears("Take bus");
    await phone.ride();
    await phone.walk();
    await withdraw(phone);
    expect((await phone.reservation()).state).toBe("completed");
  });

  test.each(LANGUAGES)("the journey by voice alone, in %s", async (language) => {
    const phone = await customerAtHome(demo, { locale: LOCALES[language] });
    const say = async (words: string, answer: string) => {
      await phone.interrupt(words);
      await phone.hears(answer);
    };
    await say(spoken(language, "home.withdraw"), spoken(language, "atm.status.available"));
    await say(spoken(language, "nearby.choose"), spoken(language, "amount.question"));
    await say(euros(language, 5000).speech, spoken(language, "card.question"));
    await say(
      { es: "débito", ca: "dèbit", eu: "zordunketa", gl: "débito", en: "debit" }[language],
      spoken(language, "reserve.question"),
    );
    await say(spoken(language, "reserve.yes"), spoken(language, "route.walk"));
    await phone.interrupt(spoken(language, "route.walk"));
    await phone.walk();
    await phone.hears(spoken(language, "sandboxBank.onFacade"));
    await withdraw(phone, language);
    expect(await phone.reservation()).toMatchObject({ state: "completed", amountCents: 5000 });
  });
});

describe.skipIf(!process.env.CITY_OSM)("a real city", () => {
  const demo = useDemo({ osmFile: process.env.CITY_OSM });

  test("the whole journey", async () => {
    const phone = await customerAtHome(demo);
    await startWalking(phone);
    await phone.hears(/\d+ steps/);
    await phone.walk();
    await withdraw(phone);
    expect(phone.vibrations().length).toBeGreaterThan(0);
    expect((await phone.reservation()).state).toBe("completed");
  });
});
