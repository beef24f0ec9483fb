import { voiceDevice } from "@test/fakes/voice";
import {
  app,
  heard,
  killApp,
  local,
  lockAndFreezeTimers,
  phone,
  reserve,
  restartApp,
  session,
  setOff,
  settle,
  skipMinutes,
  trip,
  startAfreshInEachTest,
  wait,
  walkTo,
} from "@test/runningApp";

startAfreshInEachTest();

describe("with the screen locked", () => {
  it("runs a whole trip through the background task alone, with timers frozen", async () => {
    await setOff();
    expect(phone.isScreenKeptAwake).toBe(true);
    lockAndFreezeTimers();
    heard();
    await walkTo(0, 28);
    await walkTo(69, 28);
    for (const step of ["insertCard", "enterPin", "takeCard", "takeCash"] as const) {
      local.emitStep(step);
      await wait(5);
    }
    local.emit({ kind: "result", code: "cashTaken", card: "withCustomer" });
    await wait(10);
    expect(heard()).toMatch(
      /turn right.*arriving.*Insert your debit card.*Enter your PIN.*Take your card.*Take your cash.*Withdrawal complete/i,
    );
    expect(trip()).toMatchObject({ phase: "ended", reservation: { state: "completed" } });
    expect(phone.tracking).toBeNull();
    expect(phone.isScreenKeptAwake).toBe(false);
  });

  it("gives up on a request that hangs, although no timer runs", async () => {
    await setOff();
    lockAndFreezeTimers();
    local.setFault("events", { delayMs: 3_600_000 });
    await wait(3);
    local.setFault("events", null);
    local.setAtmStatus("atm_1", "noCash");
    await wait(15);
    expect(heard()).toMatch(/run out of cash.*stop and open the app/);
  });

  it("asks for every fix, under a notification in the user's language that names no amount or place", async () => {
    phone.languages = ["gl"];
    await setOff();
    expect(phone.tracking).toMatchObject({
      distanceInterval: 0,
      timeInterval: 1000,
      pausesUpdatesAutomatically: false,
      foregroundService: {
        notificationTitle: "Guía en marcha",
        notificationBody: "Úsase a túa localización ata que remate o traxecto.",
      },
    });
  });

  it("repeats the instruction on unlocking, and not after a system dialog", async () => {
    await setOff();
    await wait(5);
    heard();
    phone.setAppState("inactive");
    phone.setAppState("active");
    await wait(3);
    expect(heard()).toBe("");
    phone.setAppState("background");
    phone.setAppState("active");
    await wait(3);
    expect(heard()).toMatch(/turn right/i);
  });

  it("repeats the instruction after a phone call", async () => {
    await setOff();
    voiceDevice.setInCall(true);
    await walkTo(0, 22);
    heard();
    voiceDevice.setInCall(false);
    await wait(6);
    expect(heard()).toMatch(/turn right/i);
  });

  it("keeps location on until the last words have been said", async () => {
    await setOff();
    voiceDevice.setEngine("held");
    await app.cancelTrip();
    await wait(3);
    expect(phone.tracking).not.toBeNull();
    voiceDevice.finishSpeech();
    await wait(2);
    expect(phone.tracking).toBeNull();
  });
});

describe("after the app is killed", () => {
  it("plans from the searched address when location is denied", async () => {
    phone.locationPermission = "denied";
    await reserve();
    app.choosePlace((await app.bank().searchAddresses("arenal"))[0]);
    await wait(1);
    await restartApp();
    expect((await app.planRoute("walk")).distanceM).toBe(98);
  });

  it("is woken by the location task and guides on from where the user is, offline", async () => {
    await setOff();
    await walkTo(0, 28);
    await walkTo(20, 28);
    lockAndFreezeTimers();
    local.setFault("all", { error: new Error("offline") });
    killApp();
    heard();
    await walkTo(66, 28);
    const said = heard();
    expect(said).toMatch(/Your trip goes on.*arriving at the cash machine/);
    expect(said).not.toMatch(/turn right/i);
    expect(trip().phase).toBe("atAtm");
  });

  it("stops a location task that has no trip", async () => {
    await setOff();
    phone.storage.delete("atmfinder.trip");
    lockAndFreezeTimers();
    killApp();
    await wait(5);
    expect(phone.tracking).toBeNull();
  });

  it("gives no directions for a reservation that ran out meanwhile", async () => {
    await setOff();
    killApp();
    jest.setSystemTime(Date.now() + 70 * 60_000);
    heard();
    await app.boot();
    await wait(3);
    expect(heard()).toBe(
      "Your reservation has expired. The bank reports no cash paid out. You can reserve again.",
    );
    expect(phone.tracking).toBeNull();
  });

  it("does not bring up yesterday's trip", async () => {
    await setOff();
    jest.setSystemTime(Date.now() + 24 * 3_600_000);
    heard();
    await restartApp();
    expect(trip().phase).toBe("none");
    expect(heard()).toBe("");
    expect(phone.storage.has("atmfinder.trip")).toBe(false);
  });
});

describe("when the token expires on the way", () => {
  it("keeps guiding from the downloaded route, and resumes after signing in", async () => {
    await setOff();
    local.revokeTokens();
    await wait(3);
    expect(session().status).toBe("signedOut");
    expect(session().notice?.().text).toMatch(/session has ended.*Directions go on/);
    await walkTo(0, 28);
    await walkTo(68, 28);
    expect(heard()).toMatch(/turn right.*Sign in again to hear/i);

    await app.signInWithBank();
    await wait(3);
    expect(trip()).toMatchObject({
      phase: "atAtm",
      reservation: { state: "atAtm" },
      machine: { wait: "none" },
    });
  });

  it("still ends the trip and location when time runs out", async () => {
    await setOff();
    local.revokeTokens();
    await wait(3);
    await skipMinutes(61);
    await wait(5);
    expect(trip().summary?.outcome).toBe("expired");
    expect(phone.tracking).toBeNull();
  });

  it("does not hand the trip to someone else who signs in", async () => {
    await setOff();
    local.revokeTokens();
    await wait(3);
    phone.signsInAs = "Berta";
    await app.signInWithBank();
    await settle();
    await wait(3);
    expect(trip().phase).toBe("none");
    expect(phone.tracking).toBeNull();
  });
});
