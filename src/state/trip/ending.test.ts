import {
  app,
  heard,
  local,
  phone,
  reserve,
  restartApp,
  setOff,
  skipMinutes,
  standAtMachine,
  trip,
  startAfreshInEachTest,
  wait,
} from "@test/runningApp";

startAfreshInEachTest();

const OFFLINE = { error: new Error("offline") };
const CASH_TAKEN = { kind: "result", code: "cashTaken", card: "withCustomer" } as const;
const summary = () => trip().summary?.message().text;

describe("expiry", () => {
  it("acceptance check 11: at 61 minutes the reservation is expired and guidance stops", async () => {
    await setOff();
    await skipMinutes(61);
    expect(trip()).toMatchObject({
      phase: "ended",
      guide: null,
      reservation: { state: "expired" },
    });
    expect(heard()).toMatch(/has expired.*reserve again.*Guidance has stopped.*Calle del Arenal/);
    expect(phone.tracking).toBeNull();
    await wait(60);
    expect(heard()).toBe("");
  });

  it("warns once at ten minutes and once at two", async () => {
    await reserve();
    await skipMinutes(49);
    expect(heard()).toBe("");
    await wait(60);
    expect(heard()).toBe("Your reservation expires in 10 minutes.");
    await skipMinutes(7);
    await wait(60);
    expect(heard()).toBe("Your reservation expires in 2 minutes.");
  });

  it("knows when a route is longer than the time left", async () => {
    await reserve();
    const route = await app.planRoute("walk");
    expect(app.isRouteLongerThanTimeLeft(route)).toBe(false);
    await skipMinutes(59);
    expect(app.isRouteLongerThanTimeLeft(route)).toBe(true);
  });

  it("stops location offline, and claims nothing about money until the bank answers", async () => {
    await setOff();
    local.setFault("all", OFFLINE);
    await skipMinutes(61);
    expect(summary()).toMatch(/bank cannot be reached.*cannot check whether any cash/);
    expect(phone.tracking).toBeNull();
    local.setFault("all", null);
    await wait(5);
    expect(summary()).toMatch(/has expired.*no cash paid out/);
  });

  it("goes by the server's clock, not the phone's", async () => {
    await setOff();
    const { reservation } = trip();
    jest.spyOn(local, "reservation").mockResolvedValue(reservation!);
    jest.spyOn(local, "events").mockResolvedValue([]);
    await skipMinutes(180);
    expect(trip().phase).toBe("guiding");
    expect(heard()).not.toMatch(/expire/);
  });
});

describe("cancelling", () => {
  it("is not called cancelled before the server says so", async () => {
    await setOff();
    local.setFault("cancel", { delayMs: 5000 });
    void app.cancelTrip();
    await wait(4);
    expect(trip()).toMatchObject({ phase: "guiding", isCancelling: true });
    expect(heard()).not.toContain("cancelled");
    await wait(5);
    expect(heard()).toContain("Your reservation is cancelled");
    expect(phone.tracking).toBeNull();
  });

  it("goes on guiding when the server cannot be reached", async () => {
    await setOff();
    local.setFault("all", OFFLINE);
    await expect(app.cancelTrip()).rejects.toBeInstanceOf(app.UnreachableError);
    await wait(4);
    expect(trip()).toMatchObject({ phase: "guiding", isCancelling: false });
    expect(heard()).toContain("may still be open");
  });

  it("learns of a cancellation whose answer was lost", async () => {
    await setOff();
    local.setFault("cancel", { ...OFFLINE, isAfterActing: true });
    await app.cancelTrip().catch(() => undefined);
    await wait(2);
    expect(trip().summary?.outcome).toBe("cancelled");
  });

  it("is not undone by an older poll that answers late", async () => {
    await setOff();
    local.setFault("reservation", { delayMs: 6000, isAfterActing: true });
    await wait(4);
    await app.cancelTrip();
    await wait(7);
    expect(trip()).toMatchObject({ phase: "ended", reservation: { state: "cancelled" } });
  });

  it("becomes a completed withdrawal when the cash has already left", async () => {
    await standAtMachine();
    local.playWithdrawal();
    await app.cancelTrip();
    await wait(25);
    expect(trip().summary?.outcome).toBe("completed");
    expect(heard()).not.toContain("cancelled");
  });

  it("is refused with the cash in the tray, and the user is told to take it", async () => {
    await standAtMachine();
    local.emitStep("takeCash");
    await wait(4);
    heard();
    await app.cancelTrip();
    await wait(4);
    expect(heard()).toMatch(/^It is too late to cancel.* \| Take your cash\.$/);
    expect(trip().phase).toBe("atAtm");
  });

  it("keeps relaying prompts until the card is back, even one that went in a moment before", async () => {
    await standAtMachine();
    local.emitStep("enterPin");
    await app.cancelTrip();
    await wait(8);
    expect(trip()).toMatchObject({
      phase: "atAtm",
      summary: null,
      machine: { isCardInside: true },
    });
    expect(heard()).toContain("Your reservation is cancelled. Stay at the machine");
    local.emitStep("takeCard");
    await wait(3);
    expect(heard()).toBe("Take your card.");
    local.emit({ kind: "prompt", text: "Goodbye", card: "withCustomer" });
    await wait(3);
    expect(summary()).toMatch(/cancelled.*not holding your card.*no cash paid out/);
  });

  it("does not wait for ever, and then says where the card was last", async () => {
    await standAtMachine();
    local.emitStep("enterPin");
    await app.cancelTrip();
    await wait(65);
    expect(summary()).toMatch(/still in the machine.*call the bank/);
    expect(trip().summary?.offersBankCall).toBe(true);
  });
});

describe("cash that the bank reports late", () => {
  it.each([
    ["a cancellation", () => app.cancelTrip()],
    ["expiry", () => skipMinutes(61)],
  ])("corrects the summary of %s, even a dismissed one", async (_name, end) => {
    await standAtMachine();
    await end();
    app.dismissSummary();
    await wait(90);
    local.emit(CASH_TAKEN);
    await wait(12);
    expect(trip()).toMatchObject({ phase: "ended", summary: { outcome: "completed" } });
    expect(heard()).toContain("An update from the bank: the cash was taken");
  });

  it("is heard of after a restart, and the old summary is not said again", async () => {
    await standAtMachine();
    await app.cancelTrip();
    await wait(4);
    heard();
    await restartApp();
    await wait(4);
    expect([trip().phase, heard()]).toEqual(["none", ""]);
    local.emit(CASH_TAKEN);
    await wait(4);
    expect(trip().summary?.outcome).toBe("completed");
  });

  it("is no longer asked for after five minutes", async () => {
    await reserve();
    await app.cancelTrip();
    await skipMinutes(6);
    const callCount = local.calls.length;
    await wait(30);
    expect(local.calls).toHaveLength(callCount);
  });
});

describe("a failed withdrawal", () => {
  it("speaks the bank's text for a wrong PIN once, and says where card and money are", async () => {
    await standAtMachine();
    local.playWithdrawal("wrongPin");
    await wait(20);
    expect(heard().match(/Incorrect PIN/g)).toHaveLength(1);
    expect(trip().reservation?.state).toBe("failed");
    expect(summary()).toBe(
      "The withdrawal failed. Incorrect PIN. The bank says that the machine is not holding your card. Make sure that you have it before you leave. The bank reports no cash paid out. You can call the bank from here.",
    );
  });

  it("says that the card was kept, and calls the bank", async () => {
    await standAtMachine();
    local.playWithdrawal("cardKept");
    await wait(20);
    expect(heard()).toMatch(/Card retained.*has kept your card/);
    await app.callBank();
    expect(phone.openedUrls).toEqual(["tel:+34900000000"]);
  });

  it("claims nothing about a card or cash that the bank has not accounted for", async () => {
    await standAtMachine();
    local.emit({ kind: "step", step: "enterPin" });
    local.emit({ kind: "step", step: "takeCash" });
    local.emit({ kind: "error", text: "Jam after 50 euros", showsMoney: true });
    await wait(20);
    expect(summary()).toMatch(
      /Make sure that you have your card.*has not confirmed that it was taken/,
    );
    expect(summary() + heard()).not.toMatch(/50|no cash paid out|not holding your card/);
  });
});
