import { platformDevice } from "@test/fakes/platform";
import { voiceDevice } from "@test/fakes/voice";
import { bank, heard, pass, showScreensInEachTest, tap, title, words } from "@test/screens";
import {
  answer,
  isOffered,
  machine,
  openAmount,
  POLL_MS,
  reservationState,
  reserve,
  openGuidance,
  takeCash,
  walk,
  WAYS,
} from "@test/tripScreens";
import { pulseCount } from "@voice/queue/pulses";

showScreensInEachTest();
jest.setTimeout(180_000);

describe.each(WAYS)("by %s", (_way, choose) => {
  test("pause, repeat, where am I and resume each get an answer", async () => {
    await openGuidance();
    await choose("pause", "pause");
    expect(heard()).toContain(words("guide.paused"));
    await walk(14, 0);
    expect(heard()).not.toContain("turn right");
    await choose("repeat", "repeat");
    expect(heard()).toMatch(/paused.*In \d+ steps, turn right/);
    await choose("whereAmI", "where am I");
    expect(heard()).toContain("You are on Calle del Arenal");
    await choose("resume", "resume");
    await walk(13, 0);
    expect(heard()).toContain("At the corner, turn right");
  });

  test("the other side and a blocked way each ask for a route that says so", async () => {
    await openGuidance();
    const route = jest.spyOn(bank, "route");
    await choose("otherSide", "I'm on the other side");
    expect(heard()).toMatch(/Finding a new route.*New route/);
    await walk(10, 0);
    await choose("blocked", "the way is blocked");
    expect(heard()).toMatch(/Finding a new route.*New route/);
    const [[first], [second]] = route.mock.calls;
    expect(first.otherSide).toBe(true);
    expect(second.blocked).toHaveLength(1);
  });

  test("only a yes to the question cancels", async () => {
    await openGuidance();
    await choose("back", "back");
    expect(title()).toBe(words("home.title"));
    await choose("resume", "resume");
    for (const [id, refusal] of [
      ["back", "back"],
      ["no", "no, don't cancel"],
      ["no", "don't cancel"],
    ]) {
      await choose("cancel", "cancel");
      expect(heard()).toContain(words("cancel.question"));
      await choose(id, refusal);
      expect(title()).toBe(words("guidance.title"));
      expect(heard()).toContain("turn right");
    }
    expect(bank.calls).not.toContain("cancel");

    await choose("cancel", "cancel the trip");
    await choose("yes", "yes, cancel it");
    expect(heard()).toContain(words("summary.cancelled"));
    expect([await reservationState(), platformDevice.tracking]).toEqual(["cancelled", null]);
  });

  test("a machine that cannot be used is changed only on a yes", async () => {
    await openGuidance();
    await choose("cannotUseAtm", "I can't use this ATM");
    expect(heard()).toMatch(/Toledo 12.*only a touchscreen.*Move your reservation there\?/);
    await choose("no", "no");
    expect(heard()).toContain(words("trip.offer.declined"));
    expect(bank.calls).not.toContain("move");
    await choose("cannotUseAtm", "it's out of order");
    await choose("yes", "yes");
    expect(heard()).toMatch(/has moved to this cash machine: Calle de Toledo 12.*turn left/);
    expect(title()).toBe(words("guidance.title"));
  });
});

test("pause and resume are answered when they are said twice", async () => {
  await openGuidance();
  await answer("resume");
  expect(heard()).toContain("turn right");
  await answer("pause");
  heard();
  await answer("pause");
  expect(heard()).toContain(words("guide.paused"));
  expect(isOffered("resume")).toBe(true);
});

describe("an unanswered question whether to cancel", () => {
  test("gives way to the offer, so that a yes to the offer does not cancel", async () => {
    await openGuidance();
    bank.setAtmStatus("atm_1", "noCash");
    await pass(40_000);
    await answer("cancel");
    heard();
    await pass(30_000);
    expect(heard()).not.toContain(words("trip.offer.question"));
    expect(title()).toBe(words("tripControl.cancel"));

    await pass(20_000);
    expect(heard()).toContain(words("trip.offer.question"));
    await answer("yes");
    expect((await bank.reservations())[0]).toMatchObject({ state: "enRoute", atmId: "atm_2" });
  });

  test("is gone once the user has walked on", async () => {
    await openGuidance();
    await tap("cancel");
    await walk(28, 0);
    expect(title()).toBe(words("tripControl.cancel"));
    await walk(20, 90);
    expect(title()).toBe(words("guidance.title"));
    await answer("OK");
    expect(bank.calls).not.toContain("cancel");
  });
});

test("a cancellation that gets no answer is not called cancelled", async () => {
  await openGuidance();
  bank.setFault("cancel", { error: new Error("No answer") });
  await tap("cancel", "yes");
  expect(heard()).toContain(words("trip.stillOpen"));
  await tap("no");
  expect([title(), await reservationState()]).toEqual([words("guidance.title"), "enRoute"]);
});

describe("when the token is refused on the way", () => {
  beforeEach(async () => {
    await openGuidance();
    bank.revokeTokens();
    await pass(POLL_MS);
  });

  test("directions go on behind Sign-in, and the trip comes back after it", async () => {
    expect(heard()).toContain(words("account.directionsGoOn"));
    await walk(27, 0);
    expect(heard()).toContain("At the corner, turn right");
    await tap("signIn");
    expect([title(), await reservationState()]).toEqual([words("guidance.title"), "enRoute"]);
  });

  test("someone else's sign-in does not end the directions in silence", async () => {
    platformDevice.signsInAs = "Iker";
    await tap("signIn");
    expect(heard()).toContain(words("summary.guidanceStopped"));
    expect(title()).toBe(words("home.title"));
  });
});

test("a user who heeds only the pulses reaches the machine and takes the cash", async () => {
  const feels = (pattern) => voiceDevice.vibrations.includes(pulseCount(pattern));
  const forget = () => (voiceDevice.vibrations.length = 0);
  async function walkUntil(pattern, headingDeg) {
    let metres = 0;
    for (forget(); !feels(pattern) && metres < 100; metres++) await walk(1, headingDeg);
    expect(["left", "offRoute"].filter(feels)).toEqual([]);
    return metres;
  }
  await openAmount({ interactionMode: "haptic" });
  await reserve();
  await tap("walk");
  expect(feels("straight")).toBe(true);
  heard();

  const toCornerM = 28 - (await walkUntil("right", 0));
  expect(toCornerM).toBeGreaterThanOrEqual(0);
  expect(toCornerM).toBeLessThanOrEqual(12);
  await walk(toCornerM, 0);
  expect(await walkUntil("arrival", 90)).toBeLessThan(70);
  expect(heard()).not.toMatch(/turn|steps to/);

  for (const step of ["insertCard", "enterPin", "takeCard", "takeCash"]) {
    await pass(5000);
    forget();
    await machine(step);
    expect(voiceDevice.vibrations).toEqual([pulseCount("atmStep")]);
  }
  await takeCash();
  expect([await reservationState(), voiceDevice.listenings]).toEqual(["completed", []]);
});
