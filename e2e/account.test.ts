import { describe, expect, test } from "vitest";

import { control, customerAtHome, finishSetup, spoken, startWalking, tap } from "./customer";
import { useDemo } from "./support/demo";

describe("the account, on the real server", () => {
  const demo = useDemo();

  test("a shortcut works once, and leaves no code in the address", async () => {
    const link = await demo.shortcutLink({ name: "Maite" });
    const phone = await demo.openPhone();
    await phone.page.goto(link);
    await phone.hears("Signed in as Maite");
    expect(phone.page.url()).toBe(`${demo.url}/app/`);

    const otherPhone = await demo.openPhone();
    await otherPhone.page.goto(link);
    await otherPhone.hears(spoken("en", "account.shortcutRefused"));
    await control(otherPhone, "signIn").waitFor();
  });

  test("another customer's shortcut starts the app mid-trip: a no keeps the trip, a yes ends it", async () => {
    const phone = await customerAtHome(demo);
    await startWalking(phone);
    await phone.hears(/\d+ steps/);

    await phone.openShortcut({ name: "Berta" });
    await phone.hears(spoken("en", "switchAccount.endsGuidance"));
    await tap(phone, "no");
    await control(phone, "pause").waitFor();

    await phone.openShortcut({ name: "Carme" });
    await phone.hears("in this name: Carme");
    await tap(phone, "yes");
    await phone.hears("Signed in as Carme");
    await control(phone, "withdraw").waitFor();
  });

  test("settings survive a restart and follow the user to a second phone", async () => {
    const signIn = spoken("en", "signIn.action");
    const phone = await demo.openPhone();
    await phone.signInAtBank(signIn);
    await finishSetup(phone);
    await tap(phone, "settings", "stepLengthM", "less", "continue", "stepFree", "true", "continue");
    const saved = phone.page.waitForResponse(
      (answer) => answer.request().postData()?.includes('"language":"ca"') ?? false,
    );
    await tap(phone, "language", "ca");
    await saved;

    const secondPhone = await demo.openPhone();
    // The sandbox bank's page knows its customer by this cookie.
    const cookies = await phone.page.context().cookies();
    await secondPhone.page
      .context()
      .addCookies(cookies.filter(({ name }) => name === "demo_customer"));
    await secondPhone.signInAtBank(signIn);
    await finishSetup(secondPhone);
    await phone.page.route("**/me", (call) => call.abort());
    await phone.reload();
    for (const each of [phone, secondPhone]) {
      await tap(each, "settings");
      expect(await control(each, "stepLengthM").innerText()).toContain("65");
      expect(await control(each, "stepFree").innerText()).toContain(
        spoken("ca", "settings.stepFree.yes"),
      );
    }

    await tap(phone, "signOut", "yes");
    await phone.reload();
    await phone.hears(spoken("ca", "signIn.purpose"));
  });
});
