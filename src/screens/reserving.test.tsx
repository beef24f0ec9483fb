import { RefusedError } from "@domain/refusal";
import { LOCAL_CARDS } from "@services/bank/localTown";
import { platformDevice } from "@test/fakes/platform";
import {
  bank,
  heard,
  openHome,
  pass,
  showScreensInEachTest,
  tap,
  title,
  words,
} from "@test/screens";
import {
  answer,
  isOffered,
  openAmount,
  POLL_MS,
  reservationState,
  reserve,
  openGuidance,
  WAYS,
} from "@test/tripScreens";
import { setOnline } from "@test/screenSteps";

showScreensInEachTest();
jest.setTimeout(180_000);

const keys = (digits) => [...digits].map((digit) => `key.${digit}`);

describe("another amount", () => {
  const REFUSED = [
    ["5", "five", "refusal.amountTooLow"],
    ["55", "fifty five euros", "refusal.amountNotMultiple"],
    ["350", "three hundred and fifty", "refusal.amountTooHigh"],
  ];

  test.each([
    ["keypad", (digits) => tap(...keys(digits), "continue")],
    ["voice", (_digits, utterance) => answer(utterance)],
  ])("by %s: each refusal gives its reason and the maximum", async (way, enter) => {
    await openAmount();
    await tap("otherAmount");
    for (const [digits, utterance, reason] of REFUSED) {
      await enter(digits, utterance);
      const maximum = words("refusal.maximum", { amount: "300 euros" });
      expect(heard()).toContain(`${words(reason)} ${maximum}`);
      if (way === "keypad") await tap(...keys(digits).map(() => "delete"));
    }
    await enter("70", "seventy");
    await tap("card.debit", "yes");
    expect((await bank.reservations())[0].amountCents).toBe(7000);
  });

  test("a fifth digit is refused, and the four are kept", async () => {
    await openAmount();
    await tap("otherAmount", "key.1", "key.2", "key.00", "key.5");
    expect(heard()).toContain(words("amount.tooLong"));
    await tap("delete");
    expect(heard()).toBe("120 euros");
  });
});

test.each(WAYS)("by %s: a card that cannot cover the amount says so", async (_way, choose) => {
  await openAmount();
  await choose("preset.300", "three hundred");
  expect(heard()).toMatch(/Credit card.*cannot cover this amount.*200 euros.*Option: Debit card/);
  await choose("card.credit", "credit");
  expect(heard()).toContain("maximum 200 euros");
  await choose("card.debit", "debit");
  expect(title()).toBe(words("reserve.title"));
});

test("a customer without a usable card is not told to choose another", async () => {
  jest.spyOn(bank, "cards").mockResolvedValue([{ ...LOCAL_CARDS[0], eligible: false }]);
  await openAmount();
  await tap("preset.20");
  expect(heard()).toBe(words("card.none"));
});

test("offline, the confirmation sends nothing and says why", async () => {
  await openAmount();
  await tap("preset.50", "card.debit");
  await setOnline(false);
  await tap("yes");
  expect(heard()).toContain(words("refusal.offline"));
  expect(bank.calls).not.toContain("reserve");
});

test("a machine that broke before the confirmation leads back to the list in one step", async () => {
  await openAmount();
  bank.setAtmStatus("atm_1", "outOfService");
  await reserve();
  expect(heard()).toContain(words("refusal.atmUnavailable"));
  await answer("another machine");
  expect(title()).toBe(words("nearby.title"));
});

test("Home to guidance takes 6 touches, and 3 when the last withdrawal is repeated", async () => {
  await openHome();
  for (const touches of [
    ["withdraw", "choose", "preset.50", "card.debit", "yes", "walk"],
    ["repeatLast", "yes", "walk"],
  ]) {
    await tap(...touches);
    expect(title()).toBe(words("guidance.title"));
    expect(heard()).toContain("In 40 steps, turn right");
    bank.playWithdrawal();
    await pass(POLL_MS);
    await tap("done");
  }
});

test("after expiry, reserving again opens the list once, with Home behind it", async () => {
  await openGuidance();
  jest.setSystemTime(Date.now() + 61 * 60_000);
  await pass(2 * POLL_MS);
  await answer("reserve again");
  expect(title()).toBe(words("nearby.title"));
  await tap("back");
  expect(title()).toBe(words("home.title"));
  await tap("withdraw", "choose");
  await reserve();
  expect([title(), await reservationState()]).toEqual([words("route.title"), "reserved"]);
});

describe("Route choice", () => {
  test("says once why there is no public transport, and keeps the walk on offer", async () => {
    await openAmount();
    await reserve();
    expect(heard()).toContain(words("refusal.noTimetable"));
    bank.setFault("route", { delayMs: 1000, error: new Error("No answer") });
    await pass(70_000);
    expect(heard()).not.toContain("Your cash is reserved");
    expect([isOffered("walk"), isOffered("transit")]).toEqual([true, false]);
  });

  test("withdraws public transport once the last bus has gone", async () => {
    const onFoot = bank.route;
    const route = jest.spyOn(bank, "route").mockImplementation(async (request) => ({
      ...(await onFoot({ ...request, mode: "walk" })),
      mode: request.mode,
    }));
    await openAmount();
    await reserve();
    expect(isOffered("transit")).toBe(true);
    route.mockImplementation((request) =>
      request.mode === "walk"
        ? onFoot(request)
        : Promise.reject(new RefusedError("noTransitRoute", "No bus")),
    );
    await pass(61_000);
    expect(heard()).toContain(words("refusal.noTransitRoute"));
    expect(isOffered("transit")).toBe(false);
  });

  test("without a step-free route, offers another machine", async () => {
    bank.setFault("route", { error: new RefusedError("noStepFreeRoute", "Stairs") });
    await openAmount({ stepFree: true });
    await reserve();
    expect(heard()).toMatch(/no step-free way.*Options: Try again, I can't use this machine/);
    bank.setFault("route", null);
    await answer("another machine");
    expect(heard()).toContain("Gran Vía 30");
    await answer("yes");
    expect([title(), isOffered("walk")]).toEqual([words("route.title"), true]);
  });

  test("counts the time left down without a connection", async () => {
    await openAmount();
    await reserve();
    bank.setFault("all", { error: new Error("No answer") });
    jest.setSystemTime(Date.now() + 20 * 60_000);
    await tap("cancel", "no");
    expect(heard()).toContain("Time left: 40 minutes");
  });

  test("without a position, plans from an address", async () => {
    await openAmount();
    platformDevice.position = null;
    await reserve();
    await pass(10_000);
    expect(heard()).toContain(words("refusal.noPosition"));
    await answer("search for an address");
    await answer("Arenal");
    await tap("place.0", "walk");
    expect(heard()).toContain(words("guide.hand.intro"));
  });
});
