import { platformDevice } from "@test/fakes/platform";
import { voiceDevice } from "@test/fakes/voice";
import { bank, heard, pass, showScreensInEachTest, tap, title, words } from "@test/screens";
import {
  answer,
  isOffered,
  machine,
  POLL_MS,
  report,
  reservationState,
  openGuidance,
  standAtMachine,
  takeCash,
  untilQuiet,
  walk,
  WAYS,
} from "@test/tripScreens";
import { act, screen } from "@testing-library/react-native";

showScreensInEachTest();
jest.setTimeout(180_000);

const shows = (text) => screen.queryByText(text, { exact: false }) !== null;

describe.each(WAYS)("by %s", (_way, choose) => {
  test("30 s of silence offers to wait or cancel, and cancels nothing", async () => {
    await standAtMachine();
    expect(shows(words("machine.insertCard.debit"))).toBe(true);
    await pass(30_000);
    expect(heard()).toContain("Waiting for the cash machine. You can keep waiting, or cancel.");
    await choose("keepWaiting", "keep waiting");
    expect(heard()).toContain(words("machine.keepWaiting"));
    expect([isOffered("keepWaiting"), await reservationState()]).toEqual([false, "atAtm"]);
  });

  test("text that shows money is named, and read only on request", async () => {
    await standAtMachine();
    await machine("takeCard");
    await report({ kind: "prompt", text: "Balance: 1234 euros", showsMoney: true });
    const told = heard();
    expect(told).toContain(words("atAtm.readScreen"));
    expect([told.includes("1234"), shows("1234")]).toEqual([false, false]);
    await choose("readScreen", "read the screen");
    expect(heard()).toContain("Balance: 1234 euros");
  });

  test("a kept card is told, and the bank can be called", async () => {
    await standAtMachine();
    bank.playWithdrawal("cardKept");
    await pass(POLL_MS);
    await untilQuiet();
    expect(heard()).toMatch(/Card retained.*has kept your card.*no cash paid out/);
    await choose("callBank", "call the bank");
    expect(platformDevice.openedUrls).toEqual(["tel:+34900000000"]);
    await choose("done", "done");
    expect([title(), await reservationState()]).toEqual([words("home.title"), "failed"]);
  });

  test("a mistaken arrival leads back to the directions, and they end at the machine", async () => {
    await standAtMachine();
    await choose("guideMe", "guide me there");
    await pass(2 * POLL_MS);
    await choose("walk", "walk");
    await walk(28, 0);
    expect([title(), heard()]).toEqual([
      words("guidance.title"),
      expect.stringMatching(/turn right/),
    ]);
    await machine("enterPin");
    expect([title(), isOffered("guideMe")]).toEqual([words("atAtm.title"), false]);
  });

  test("in the last metres the user can ask the way, and say that they have found it", async () => {
    await openGuidance();
    await walk(28, 0);
    await walk(58, 90);
    expect(title()).toBe(words("atAtm.title"));
    heard();
    await choose("whereAmI", "where am I");
    expect(heard()).toContain("Calle Mayor");
    await choose("atMachine", "I'm at the machine");
    expect(heard()).toContain("On the wall, left of the door. Insert your card.");
    expect(isOffered("atMachine")).toBe(false);
  });
});

test("a wrong PIN is told in the bank's words, and nobody leaves without checking for the card", async () => {
  await standAtMachine();
  bank.playWithdrawal("wrongPin");
  await pass(POLL_MS);
  await untilQuiet();
  expect(heard()).toMatch(/Incorrect PIN.*failed.*Make sure that you have it.*no cash paid out/);
  expect([title(), await reservationState()]).toEqual([words("outcome.failed"), "failed"]);
});

test("help at each step says what the bank has said, and no more", async () => {
  await standAtMachine();
  await answer("help");
  expect(heard()).toContain("Insert your debit card. On the wall, left of the door.");
  await report({ kind: "step", step: "enterPin", text: "PIN", help: "The keypad is below." });
  await tap("talk", "help");
  expect(heard()).toMatch(/Never say it aloud.*The keypad is below\./);
  for (const step of ["takeCard", "takeCash"]) {
    await report({ kind: "step", step, text: step, help: `Where to ${step}.` });
    await answer("help");
    expect(heard()).toContain(`${words(`machine.${step}`)} Where to ${step}.`);
  }
});

test("a reminder to take the card does not cut help short, or help would never end", async () => {
  await standAtMachine();
  await machine("takeCard");
  voiceDevice.setEngine("held");
  await tap("help");
  act(voiceDevice.finishSpeech);
  await pass(12_000);
  expect(heard()).toMatch(/repeat, back or help\.$/);
  act(voiceDevice.finishSpeech);
  await pass(1000);
  expect(heard()).toBe(words("machine.takeCard"));
});

test("a machine that is known not to work never asks for the card", async () => {
  await standAtMachine();
  bank.setAtmStatus("atm_1", "outOfService");
  await pass(2 * POLL_MS);
  await tap("no");
  for (const id of ["repeat", "help"]) {
    heard();
    await tap(id);
    expect(heard()).toMatch(/^Your cash machine is out of service\.($| \| Options)/);
  }
  expect(shows("Insert")).toBe(false);
});

test("without a connection nothing is promised, and afterwards the current step is said", async () => {
  await standAtMachine();
  await machine("enterPin");
  bank.setFault("all", { error: new Error("No answer") });
  await machine("takeCard", "takeCash", "takeCash");
  expect(heard()).toContain(words("machine.noConnection"));
  expect(shows(words("atAtm.wait.offline"))).toBe(true);
  await tap("keepWaiting");
  expect(heard()).toBe(words("machine.keepTrying"));
  bank.setFault("all", null);
  await pass(POLL_MS);
  expect(heard()).toBe(`${words("machine.reconnected")} | ${words("machine.takeCash")}`);
});

describe("cancelling at the machine", () => {
  test("with the card inside, the prompts go on and there is nothing more to cancel", async () => {
    await standAtMachine();
    await machine("enterPin");
    await tap("cancel", "yes");
    await machine("takeCard");
    expect(heard()).toMatch(/is cancelled\. Stay at the machine.*Take your card/);
    expect([title(), isOffered("cancel")]).toEqual([words("atAtm.title"), false]);
    await answer("done");
    expect(heard()).toContain(words("summary.card.inMachine"));
    expect(isOffered("callBank")).toBe(true);
  });

  test("a yes that comes after the cash is too late, and never called cancelled", async () => {
    await standAtMachine();
    await machine("takeCard");
    await tap("cancel");
    bank.emitStep("takeCash");
    bank.setFault("events", { delayMs: 2000 });
    await tap("yes");
    await pass(2 * POLL_MS);
    bank.setFault("events", null);
    await takeCash();
    const told = heard();
    expect(told).toMatch(/too late to cancel.*Take your cash.*Withdrawal complete/);
    expect(told).not.toContain(words("summary.cancelled"));
  });

  test("the question gives way to the machine, so that an OK does not cancel", async () => {
    await standAtMachine();
    await machine("enterPin");
    await tap("cancel");
    await machine("takeCard");
    await answer("OK");
    expect([title(), await reservationState()]).toEqual([words("atAtm.title"), "atAtm"]);
  });

  test("is not suggested while the cash is in the tray", async () => {
    await standAtMachine();
    await machine("takeCash");
    await pass(35_000);
    const told = heard();
    expect(told).toContain(words("machine.waiting"));
    expect(told).not.toMatch(/cancel/i);
  });
});
