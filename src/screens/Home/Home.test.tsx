import { platformDevice } from "@test/fakes/platform";
import {
  bank,
  heard,
  openHome,
  pass,
  say,
  showScreensInEachTest,
  tap,
  title,
  words,
} from "@test/screens";
import {
  metresFromStart,
  setLocationPermission,
  setOff,
  setOnline,
  withdrawOnce,
} from "@test/screenSteps";
import { screen } from "@testing-library/react-native";

showScreensInEachTest();

test("a new customer can withdraw, and has nothing to repeat", async () => {
  await openHome();
  await say("repeat");
  expect(heard()).toContain("Options: Withdraw cash or Settings.");
  await say("withdraw cash");
  expect(title()).toBe(words("nearby.title"));
});

test("a trip is resumed from Home, which does not say its amount", async () => {
  await openHome();
  await setOff();
  heard();
  await say("back");
  const said = heard();
  expect(said).toContain(`${words("home.hasTrip")} Options: Resume the trip or Settings.`);
  expect(said).not.toContain("euros");
  await say("resume the trip");
  await pass(3000);
  expect(title()).toBe(words("guidance.title"));
  expect(heard()).toContain("In 40 steps, turn right");
});

describe("repeating the last withdrawal", () => {
  test("is offered aloud even when the history comes late", async () => {
    await openHome();
    bank.setFault("reservations", { delayMs: 3000 });
    await withdrawOnce();
    await pass(3000);
    expect(heard()).toContain("Options: Withdraw cash, Repeat last withdrawal or Settings.");
  });

  test("gives today's distance and the list's warnings, and reserves on one yes", async () => {
    await openHome({ stepFree: true });
    await withdrawOnce("atm.atm_2", "yes");
    platformDevice.position = metresFromStart(-120, 50);
    heard();
    await say("repeat last withdrawal");
    const said = heard();
    expect(said).toMatch(/50 euros.* 40 metres\. Calle de Toledo 12/);
    expect(said).toContain(words("atm.keypadWarning.no"));
    expect(said).toContain(words("atm.stepFreeWarning.no"));
    await say("yes");
    expect(title()).toBe(words("route.title"));
    const [newest] = await bank.reservations();
    expect(newest).toMatchObject({ state: "reserved", atmId: "atm_2", amountCents: 5000 });
  });

  test("warns of an approximate position, as the list does", async () => {
    await openHome();
    await withdrawOnce();
    await setLocationPermission("approximate");
    await tap("repeatLast");
    expect(heard()).toContain(words("nearby.approximate"));
  });

  test.each([
    ["home.cannotRepeat.unavailable", () => bank.setAtmStatus("atm_1", "noCash")],
    ["home.cannotRepeat.notNearby", () => jest.spyOn(bank, "nearbyAtms").mockResolvedValue([])],
    ["home.cannotRepeat.noAnswer", () => bank.setFault("nearbyAtms", { error: new Error() })],
    ["home.cannotRepeat.noFix", () => setLocationPermission("denied")],
    ["refusal.offline", () => setOnline(false)],
    ["refusal.cardNotEligible", () => jest.spyOn(bank, "cards").mockResolvedValue([])],
  ] as const)("is refused with %s", async (reason, cause) => {
    await openHome();
    await withdrawOnce();
    await cause();
    await tap("repeatLast");
    expect(heard()).toContain(words(reason));
    expect(screen.getByText(words(reason))).toBeTruthy();
    expect(title()).toBe(words("home.title"));
  });
});
