import { voiceDevice } from "@test/fakes/voice";
import {
  app,
  heard,
  jumpTo,
  local,
  phone,
  reserve,
  setOff,
  trip,
  startAfreshInEachTest,
  wait,
  walkTo,
} from "@test/runningApp";

startAfreshInEachTest();

const routeCalls = () => local.calls.filter((call) => call === "route").length;

describe("on the way", () => {
  it("acceptance check 5: a leg of 28 m is 40 steps", async () => {
    await setOff();
    expect(heard()).toContain("40 steps");
    expect(trip()).toMatchObject({ phase: "guiding", reservation: { state: "enRoute" } });
    expect(trip().guide?.figure).toEqual({ count: 40, unit: "steps" });
  });

  it("acceptance check 6: 30 m off the route is announced, and a new route loads", async () => {
    await setOff();
    const firstRoute = trip().route;
    heard();
    jumpTo(-30, 5);
    await wait(12);
    expect(heard()).toMatch(/off the route|left the route/i);
    expect(trip().route?.id).not.toBe(firstRoute?.id);
    expect(routeCalls()).toBe(2);
  });

  it("acceptance check 7: with the microphone denied, a right turn is three pulses and no speech", async () => {
    await reserve();
    await voiceDevice.setMicrophone("denied");
    app.changeSettings({ interactionMode: "haptic" });
    await app.startGuidance(await app.planRoute("walk"));
    await walkTo(0, 10);
    heard();
    await walkTo(0, 28);
    await walkTo(5, 28);
    expect(voiceDevice.vibrations).toContain(3);
    expect(voiceDevice.vibrations).not.toContain(2);
    expect(heard()).toBe("");
  });

  it("keeps the last route when a re-plan fails, and asks at most once in 10 s", async () => {
    await setOff();
    const { route } = trip();
    local.setFault("all", { error: new Error("offline") });
    await walkTo(-70, 0);
    expect(trip().route).toBe(route);
    expect(trip().guide?.status).toBe("offRoute");
    expect(routeCalls() - 1).toBeGreaterThan(0);
    expect(routeCalls() - 1).toBeLessThanOrEqual(5);
  });

  it("starts without a connection, and tells the server later", async () => {
    await reserve();
    const route = await app.planRoute("walk");
    local.setFault("all", { error: new Error("offline") });
    await app.startGuidance(route);
    await wait(3);
    expect(trip()).toMatchObject({ phase: "guiding", reservation: { state: "reserved" } });
    local.setFault("all", null);
    await wait(3);
    expect(trip().reservation?.state).toBe("enRoute");
  });

  it("trusts the compass only when the phone is held flat", async () => {
    await reserve();
    const start = async (held: "flat" | "upright") => {
      phone.point(180, held);
      await app.startGuidance(await app.planRoute("walk"));
      await wait(3);
      return heard();
    };
    expect(await start("upright")).toMatch(/north/i);
    expect(await start("flat")).toMatch(/turn round/i);
  });

  it("arrives once, and asks for the card and for the phone to stay unlocked", async () => {
    await setOff();
    await walkTo(0, 28);
    await walkTo(50, 28);
    expect(trip().phase).toBe("guiding");
    await walkTo(68, 28);
    expect(trip()).toMatchObject({ phase: "atAtm", reservation: { state: "atAtm" } });
    const said = heard();
    expect(said).toMatch(/arriving at the cash machine.*Keep your phone unlocked/);
    expect(said.match(/insert your card/gi)).toHaveLength(1);
  });

  it.each(["denied", "approximate"] as const)(
    "goes by hand, with no tracking, when location is %s",
    async (permission) => {
      phone.locationPermission = permission;
      await reserve();
      if (permission === "denied") {
        await expect(app.planRoute("walk")).rejects.toBeInstanceOf(app.NoPositionError);
        app.choosePlace((await app.bank().searchAddresses("arenal"))[0]);
      }
      await app.startGuidance(await app.planRoute("walk"));
      app.controlGuidance("nextLeg");
      expect(trip()).toMatchObject({ isByHand: true, guide: { legIndex: 1 } });
      expect(phone.tracking).toBeNull();
    },
  );

  it("says so and goes by hand when the phone will not give its location", async () => {
    phone.areLocationServicesOn = false;
    await setOff();
    expect(trip().isByHand).toBe(true);
    expect(heard()).toContain("cannot follow you");
  });
});
