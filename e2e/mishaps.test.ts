import { describe, expect, test } from "vitest";

import {
  control,
  customerAtHome,
  finishSetup,
  openNearby,
  reserve,
  spoken,
  startWalking,
  tap,
} from "./customer";
import { useDemo } from "./support/demo";
import type { Phone } from "./support/phone";

const CALL = /In \d+ steps/;

describe("when things go wrong, against the real server", () => {
  const demo = useDemo();
  const isHeld = async (id: string) => (await demo.holds()).some((h) => h.reservationId === id);

  async function customerAtMachine(): Promise<Phone> {
    const phone = await customerAtHome(demo);
    await openNearby(phone);
    await reserve(phone);
    await tap(phone, "atMachine");
    await phone.hears(spoken("en", "machine.insertCard.debit"));
    return phone;
  }

  test("a restart in each phase comes back to it, and says only what is current", async () => {
    const phone = await customerAtHome(demo);
    async function restart(thenSays: string | RegExp, andOffers: string): Promise<void> {
      // Whatever the old page was saying must not pass for the new one's words.
      const { origin } = new URL(phone.page.url());
      await phone.page.goto(`${origin}/service`);
      phone.forget();
      await phone.page.goto(`${origin}/app/`);
      await phone.hears(thenSays);
      await control(phone, andOffers).waitFor();
    }
    await openNearby(phone);
    await reserve(phone);
    await control(phone, "walk").waitFor();
    await restart("Your cash is reserved", "walk");

    await tap(phone, "walk");
    await phone.walk({ metres: 10 });
    await restart(CALL, "pause");
    await tap(phone, "pause");
    await restart(spoken("en", "guide.paused"), "resume");
    await tap(phone, "resume");

    await phone.breakAtm();
    await phone.hears(spoken("en", "trip.offer.question"));
    await restart(spoken("en", "trip.offer.question"), "yes");
    await tap(phone, "yes");
    await phone.hears(spoken("en", "trip.moved"));

    await phone.machine("insertCard");
    await phone.hears(spoken("en", "machine.enterPin"));
    await restart(spoken("en", "machine.enterPin"), "cancel");
    await phone.machine("enterPin");
    await phone.machine("takeCard");
    await phone.hears(spoken("en", "machine.takeCash"));
    await restart(spoken("en", "machine.takeCash"), "cancel");
    expect(phone.spoken().join()).not.toMatch(/PIN|Take your card/);

    await phone.machine("takeCash");
    await phone.hears(spoken("en", "summary.completed"));
    await restart(spoken("en", "home.withdraw"), "repeatLast");
    expect(phone.spoken().join()).not.toContain(spoken("en", "summary.completed"));
  });

  test("a mistaken arrival leads back to the directions", async () => {
    const phone = await customerAtMachine();
    await expect.poll(async () => (await phone.reservation()).state).toBe("atAtm");
    await tap(phone, "guideMe", "walk");
    await phone.hears(CALL);
    await control(phone, "pause").waitFor();
  });

  test("another card, a neighbouring machine and a balance, then a wrong PIN", async () => {
    const phone = await customerAtMachine();
    await phone.machine("insertOtherCard");
    await phone.hears(spoken("en", "machine.wrongCard.debit"));
    await phone.machine("insertCard", "alta");
    await phone.hears(spoken("en", "machine.movedHere"));
    await expect.poll(async () => (await phone.reservation()).atmId).toBe("alta");

    await phone.machine("showBalance");
    await phone.hears(spoken("en", "machine.showsMoney"));
    expect(phone.spoken().join()).not.toContain("250 euros");
    await tap(phone, "readScreen");
    await phone.hears("250 euros");

    await phone.machine("enterWrongPin");
    await phone.hears(spoken("en", "sandboxBank.wrongPin"));
    await phone.hears(spoken("en", "summary.money.noneReported"));
    const { id, state } = await phone.reservation();
    expect([state, await isHeld(id)]).toEqual(["failed", false]);
  });

  test("a cancellation with the card inside is not over until the card is back", async () => {
    const phone = await customerAtMachine();
    await phone.machine("insertCard");
    await phone.hears(spoken("en", "machine.enterPin"));
    await tap(phone, "cancel", "yes");
    await phone.hears(spoken("en", "machine.help.stay"));
    expect((await phone.machine("takeCard")).dispensed).toBe(false);
    await phone.hears(/is cancelled.*not holding your card.*no cash paid out/);
  });

  test("a cancellation with the cash in the tray is refused, and the cash is taken", async () => {
    const phone = await customerAtMachine();
    for (const action of ["insertCard", "enterPin", "takeCard"]) await phone.machine(action);
    await phone.hears(spoken("en", "machine.takeCash"));
    await tap(phone, "cancel", "yes");
    await phone.hears(spoken("en", "refusal.cashAlreadyTaken"));
    await phone.machine("takeCash");
    await phone.hears(spoken("en", "summary.completed"));
    expect(phone.spoken().join()).not.toContain(spoken("en", "summary.cancelled"));
  });

  test("a token refused on the way: directions go on, and the trip is there after signing in", async () => {
    const phone = await demo.openPhone();
    await phone.signInAtBank(spoken("en", "signIn.action"));
    await finishSetup(phone);
    await startWalking(phone);
    await phone.hears(CALL);
    const { id } = await phone.reservation();

    await phone.page.route("**/reservations/**", (call) =>
      call.continue({ headers: { ...call.request().headers(), authorization: "Bearer expired" } }),
    );
    await phone.hears(spoken("en", "account.directionsGoOn"));
    await phone.page.unroute("**/reservations/**");
    await phone.walk({ metres: 60, speed: 4 });
    await phone.hears("turn right");

    await phone.signInAtBank(spoken("en", "signIn.action"));
    await control(phone, "pause").waitFor();
    expect(await isHeld(id)).toBe(true);
  });

  test.each([
    ["touch", (phone: Phone, id: string) => tap(phone, id)],
    ["voice", (phone: Phone, _id: string, words: string) => phone.interrupt(words)],
  ])("getting on and off unseen by the satellites, by %s", async (_way, choose) => {
    const phone = await customerAtHome(demo);
    await openNearby(phone);
    await reserve(phone, "atm.fleming");
    await tap(phone, "transit");
    await phone.walk();
    await phone.hears("Take bus");
    await choose(phone, "boarded", "I'm on");
    await phone.hears(/Get off in \d+ stops/);
    await control(phone, "alighted").waitFor();
    expect(await control(phone, /^(boarded|otherSide|blocked)$/).count()).toBe(0);
    await choose(phone, "alighted", "I'm off");
    await control(phone, "blocked").waitFor();
    expect(await control(phone, "alighted").count()).toBe(0);
  });
});
