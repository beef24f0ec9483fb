import { voiceDevice } from "@test/fakes/voice";
import {
  app,
  heard,
  local,
  phone,
  reserve,
  restartApp,
  standAtMachine,
  trip,
  startAfreshInEachTest,
  wait,
} from "@test/runningApp";

startAfreshInEachTest();

const OFFLINE = { error: new Error("offline") };
const notice = (seq: number, text: string) => local.emit({ kind: "prompt", seq, text });

describe("at the machine", () => {
  it("acceptance check 9: the four steps are spoken in order and the reservation completes", async () => {
    await standAtMachine();
    local.playWithdrawal();
    await wait(25);
    expect(heard().split(" | ")).toEqual([
      "Insert your debit card.",
      "Enter your PIN on the machine. Do not say it aloud.",
      "Take your card.",
      "Take your cash.",
      "Withdrawal complete. The bank confirms that the cash was taken. The bank says that the machine is not holding your card. Make sure that you have it before you leave.",
    ]);
    expect(trip()).toMatchObject({
      reservation: { state: "completed" },
      summary: { offersBankCall: false },
    });
    app.dismissSummary();
    await wait(1);
    expect(trip().phase).toBe("none");
    expect(phone.storage.has("atmfinder.trip")).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
  });

  it("asks for the card when the user says, with no route, that they are at the machine", async () => {
    await reserve();
    app.controlGuidance("atMachine");
    await wait(5);
    expect(heard()).toMatch(/^Insert your debit card\. \| Keep your phone unlocked/);
    expect(trip().reservation?.state).toBe("atAtm");
    expect(phone.isScreenKeptAwake).toBe(true);
  });

  it("polls every 2 s, also before setting off, and follows a card that goes in unannounced", async () => {
    await reserve();
    const polls = () => local.calls.filter((call) => call === "events").length;
    const before = polls();
    await wait(20);
    expect(polls() - before).toBe(10);
    local.emitStep("enterPin");
    await wait(2);
    expect(trip()).toMatchObject({
      phase: "atAtm",
      machine: { step: "enterPin", isCardInside: true },
    });
  });

  it("speaks events in order and once, and waits for a missing one", async () => {
    await standAtMachine();
    notice(3, "Third");
    notice(1, "First");
    notice(1, "First");
    await wait(4);
    expect(heard()).toBe("First.");
    notice(2, "Second");
    await wait(14);
    expect(heard()).toBe("Second. | Third.");
  });

  it("does not hold back 'take your card' for an event that never comes", async () => {
    await standAtMachine();
    local.emit({ kind: "step", step: "takeCard", seq: 2 });
    await wait(9);
    expect(heard()).toBe("Take your card.");
  });

  it("repeats take-card and take-cash until done, and only the result completes", async () => {
    await standAtMachine();
    local.emitStep("takeCard");
    await wait(24);
    expect(heard()).toBe("Take your card. | Take your card. | Take your card.");
    local.emitStep("takeCash");
    await wait(16);
    expect(heard()).toBe("Take your cash. | Take your cash.");
    expect(trip()).toMatchObject({ phase: "atAtm", summary: null });
  });

  it("says 'Waiting for the cash machine' after 30 s, and never cancels by itself", async () => {
    await standAtMachine();
    await wait(25);
    expect(trip().machine.wait).toBe("none");
    await wait(4);
    expect(heard()).toContain("Waiting for the cash machine. You can keep waiting, or cancel.");
    expect(trip().machine.wait).toBe("silent");
    app.keepWaiting();
    await wait(25);
    expect(trip().machine.wait).toBe("none");
    await wait(120);
    expect(local.calls).not.toContain("cancel");
  });

  it("tells a lost connection from a silent machine, and then says only the current step", async () => {
    await standAtMachine();
    local.setFault("all", OFFLINE);
    (["insertCard", "enterPin", "takeCard"] as const).forEach(local.emitStep);
    await wait(45);
    const said = heard();
    expect(said).toContain("The connection to the bank is lost");
    expect(said).not.toContain("Waiting for the cash machine");
    expect(trip().machine.wait).toBe("offline");
    local.setFault("all", null);
    await wait(4);
    expect(heard()).toBe("Connected to the bank again. | Take your card.");
  });

  it("does not mention one failed poll", async () => {
    await standAtMachine();
    local.setFault("events", OFFLINE);
    await wait(2);
    local.setFault("events", null);
    await wait(6);
    expect(heard()).toBe("");
  });

  it("says only the current step after a restart", async () => {
    await standAtMachine();
    local.emitStep("insertCard");
    await wait(3);
    heard();
    local.emitStep("enterPin");
    local.emitStep("takeCard");
    await restartApp();
    await wait(6);
    expect(heard()).toBe("Take your card.");
  });

  it("catches up on unlocking, without calling the time asleep silence", async () => {
    await standAtMachine();
    phone.setAppState("background");
    local.emitStep("insertCard");
    local.emitStep("enterPin");
    jest.setSystemTime(Date.now() + 90_000);
    phone.setAppState("active");
    await wait(6);
    expect(heard()).toBe("Enter your PIN on the machine. Do not say it aloud.");
  });

  it("never listens during PIN entry", async () => {
    await standAtMachine();
    app.changeSettings({ allowsOnlineRecognition: true });
    local.emitStep("enterPin");
    await wait(3);
    app.setVoiceTarget({ choices: [], onChoice: jest.fn() });
    app.pressTalk();
    await wait(10);
    expect(voiceDevice.listenings).toEqual([]);
    local.emitStep("takeCard");
    await wait(4);
    app.pressTalk();
    await wait(3);
    expect(voiceDevice.listenings).not.toEqual([]);
  });

  it("reads money only on request, and never stores it", async () => {
    await standAtMachine();
    local.emit({ kind: "prompt", text: "Balance: 1234 euros", showsMoney: true });
    await wait(4);
    app.repeatTripMessage();
    app.sayMachineHelp();
    await wait(8);
    expect(heard()).toMatch(/^\D*only if you ask\D*$/);
    expect(trip().machine.prompt?.().text).not.toContain("1234");
    expect([...phone.storage.values()].join()).not.toContain("Balance");
    app.readHiddenText();
    await wait(2);
    expect(heard()).toContain("Balance: 1234 euros");
  });

  it("helps with the bank's words, and says when the bank has given none", async () => {
    await standAtMachine();
    const help = async () => {
      await wait(4);
      heard();
      app.sayMachineHelp();
      await wait(1);
      return heard();
    };
    expect(await help()).toBe("Insert your debit card. On the wall, left of the door.");
    local.emit({ kind: "step", step: "enterPin", help: "Confirm is bottom right" });
    expect(await help()).toMatch(/Enter your PIN.*Confirm is bottom right\..*raised dot/);
    local.emitStep("takeCash");
    expect(await help()).not.toContain("Confirm");
  });

  it("explains a wrong card and a neighbouring machine, without the card's digits", async () => {
    await standAtMachine();
    local.emit({ kind: "prompt", code: "wrongCard", text: "WRONG CARD" });
    local.emit({ kind: "prompt", code: "movedHere", text: "MOVED" }, "atm_3");
    await wait(8);
    expect(heard()).toMatch(/^That is not the card\D*debit card\D*has moved here\.$/);
    expect(trip()).toMatchObject({ phase: "atAtm", reservation: { atmId: "atm_3" } });
  });

  it("speaks the steps in the user's language and the bank's other text as sent", async () => {
    await standAtMachine();
    app.changeSettings({ language: "gl" });
    local.emitStep("insertCard");
    local.emit({ kind: "prompt", code: "bankSpecial", text: "%{name} <b>Ola</b>" });
    await wait(8);
    expect(heard()).toBe("Introduce a túa tarxeta de débito. | %{name} <b>Ola</b>.");
  });
});
