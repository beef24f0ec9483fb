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
  withdraw,
} from "./customer";
import { useDemo } from "./support/demo";

describe("beside the main journey", () => {
  const demo = useDemo();

  test("without location: an address, then the directions by hand", async () => {
    const phone = await demo.openPhone({ location: "willDeny" });
    await phone.openShortcut();
    await finishSetup(phone);
    await tap(phone, "withdraw");
    await phone.hears(spoken("en", "nearby.noLocation"));
    await tap(phone, "searchAddress");
    await phone.page.getByRole("textbox").fill("calle alta");
    await tap(phone, "search", "place.0");
    await phone.hears("Distances are from this address");
    await reserve(phone);
    await tap(phone, "walk");
    await phone.hears(spoken("en", "guide.hand.intro"));
    await tap(phone, "next");
    await phone.hears("Instruction 2");
  });

  test("the list moves by button and swipe, and a broken machine cannot be chosen", async () => {
    const phone = await customerAtHome(demo);
    await openNearby(phone);
    await phone.hears("Calle Mayor 14");
    await tap(phone, "next");
    await phone.hears("Out of service");
    const box = (await control(phone, "currentAtm").boundingBox())!;
    await phone.page.mouse.move(box.x + 300, box.y + 60);
    await phone.page.mouse.down();
    await phone.page.mouse.move(box.x + 60, box.y + 60, { steps: 8 });
    await phone.page.mouse.up();
    await phone.hears("No cash");
    await tap(phone, "choose");
    await phone.hears(spoken("en", "nearby.nextAvailable"));
  });

  test("the last withdrawal is repeated in three touches, and a cancellation frees its hold", async () => {
    const phone = await customerAtHome(demo);
    await startWalking(phone);
    await phone.hears(/\d+ steps/);
    await tap(phone, "atMachine");
    await withdraw(phone);
    await tap(phone, "done", "repeatLast", "yes", "walk");
    await phone.hears(/\d+ steps/);
    const { id } = await phone.reservation();
    await tap(phone, "cancel", "yes");
    await phone.hears(spoken("en", "summary.cancelled"));
    await tap(phone, "done");
    await control(phone, "withdraw").waitFor();
    const heldIds = async () => (await demo.holds()).map((hold) => hold.reservationId);
    await expect.poll(heldIds).not.toContain(id);
  });

  // Last, because the server's clock stays moved.
  test("acceptance check 11: at 61 minutes it expires, and offers to reserve again", async () => {
    const phone = await customerAtHome(demo);
    await startWalking(phone);
    await phone.hears(/\d+ steps/);
    await demo.setClock(new Date(Date.now() + 61 * 60_000));
    await phone.hears(spoken("en", "summary.guidanceStopped"));
    expect((await phone.reservation()).state).toBe("expired");
    await tap(phone, "reserveAgain");
    await phone.hears(/metres\. Calle Mayor 14/);
  });
});
