import { voiceDevice } from "@test/fakes/voice";
import {
  app,
  heard,
  local,
  reserve,
  setOff,
  standAtMachine,
  trip,
  startAfreshInEachTest,
  wait,
  walkTo,
} from "@test/runningApp";

startAfreshInEachTest();

async function breakAtm(): Promise<void> {
  heard();
  local.setAtmStatus("atm_1", "outOfService");
  await wait(7);
}

describe("an ATM that fails", () => {
  it("acceptance check 8: an ATM that goes out of service en route is replaced on a yes", async () => {
    await setOff();
    const { id } = trip().reservation!;
    await breakAtm();
    expect(heard()).toMatch(
      /out of service.*Calle de Toledo 12.*touchscreen.*Move your reservation there\?/i,
    );
    expect(trip().offer?.alternative?.id).toBe("atm_2");

    await app.acceptOffer();
    await wait(6);
    expect(trip()).toMatchObject({
      phase: "guiding",
      offer: null,
      reservation: { id, atmId: "atm_2" },
    });
    expect(heard()).toMatch(/has moved.*turn left/i);
  });

  it("passes over an ATM with steps for a step-free user", async () => {
    await setOff();
    app.changeSettings({ stepFree: true });
    await breakAtm();
    expect(trip().offer?.alternative?.id).toBe("atm_3");
  });

  it("changes nothing without a yes, and repeats the offer", async () => {
    await setOff();
    await breakAtm();
    await wait(50);
    expect(heard().match(/Move your reservation/g)).toHaveLength(2);
    expect(local.calls).not.toContain("move");
  });

  it("takes no for an answer until the user reaches the broken machine, and does not ask for the card", async () => {
    await setOff();
    await breakAtm();
    app.declineOffer();
    await wait(2);
    heard();
    await walkTo(0, 28);
    await walkTo(45, 28);
    expect(heard()).not.toContain("out of service");
    await walkTo(68, 28);
    const said = heard();
    expect(said).toContain("out of service");
    expect(said).not.toMatch(/insert/i);
  });

  it("withdraws the offer when the ATM works again", async () => {
    await setOff();
    await breakAtm();
    local.setAtmStatus("atm_1", "available");
    await wait(6);
    expect(trip().offer).toBeNull();
    expect(heard()).toContain("available again");
  });

  it("lets a turn cut in, and then makes the offer again", async () => {
    await setOff();
    await walkTo(0, 12);
    voiceDevice.setEngine("held");
    await breakAtm();
    expect(heard()).toMatch(/^Your cash machine is out of service/);
    await walkTo(0, 26);
    expect(heard()).toMatch(/turn right/i);
    voiceDevice.finishSpeech();
    voiceDevice.setEngine("instant");
    await wait(8);
    expect(heard()).toContain("Move your reservation there?");
  });

  it("says when there is no other ATM", async () => {
    await setOff();
    local.setAtmStatus("atm_2", "noCash");
    local.setAtmStatus("atm_3", "outOfService");
    await breakAtm();
    expect(trip().offer).toMatchObject({ alternative: null });
    expect(heard()).toContain("No other cash machine is available");
  });

  it("tells a failed search from an empty one, and keeps looking", async () => {
    await setOff();
    local.setFault("nearbyAtms", { error: new Error("lost") });
    await breakAtm();
    expect(heard()).toMatch(/out of service.*cannot look for another one now/);
    local.setFault("nearbyAtms", null);
    await wait(16);
    expect(trip().offer?.alternative?.id).toBe("atm_2");
  });

  it("offers the next ATM when the one on offer fails too", async () => {
    await setOff();
    await breakAtm();
    local.setAtmStatus("atm_2", "noCash");
    await expect(app.acceptOffer()).rejects.toMatchObject({ code: "atmUnavailable" });
    await wait(2);
    expect(trip().offer?.alternative?.id).toBe("atm_3");
  });

  it("stops guiding to the old ATM when a move went through unanswered", async () => {
    await setOff();
    await breakAtm();
    local.setFault("move", { error: new Error("lost"), isAfterActing: true });
    await expect(app.acceptOffer()).rejects.toBeInstanceOf(app.UnreachableError);
    await wait(3);
    expect(trip()).toMatchObject({
      phase: "reserved",
      route: null,
      offer: null,
      reservation: { atmId: "atm_2" },
    });
  });

  it("goes to Route choice when the user had not set off", async () => {
    await reserve();
    await breakAtm();
    await app.acceptOffer();
    expect(trip()).toMatchObject({ phase: "reserved", reservation: { atmId: "atm_2" } });
  });
});

describe("an ATM that the user cannot use", () => {
  it("is left for the nearest other one, and never offered again", async () => {
    await standAtMachine();
    await app.requestOtherAtm();
    await app.acceptOffer();
    await wait(5);
    expect(trip()).toMatchObject({
      phase: "guiding",
      reservation: { atmId: "atm_2", state: "enRoute" },
    });
    await app.requestOtherAtm();
    expect(trip().offer?.alternative?.id).toBe("atm_3");
  });

  it("is not left while it holds the card", async () => {
    await standAtMachine();
    local.emitStep("enterPin");
    await breakAtm();
    await app.requestOtherAtm();
    await wait(2);
    expect(trip().offer).toBeNull();
    expect(heard()).toContain("Stay at the machine");
  });
});
