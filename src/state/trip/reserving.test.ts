import {
  app,
  FIFTY_EUROS,
  heard,
  local,
  phone,
  reserve,
  restartApp,
  signIn,
  trip,
  startAfreshInEachTest,
  wait,
} from "@test/runningApp";

startAfreshInEachTest();

const failureOf = (work: Promise<unknown>) =>
  work.then(
    () => "no failure",
    (error) => app.describeFailure(error).speech,
  );
const reservations = () => app.bank().reservations();

describe("reserving", () => {
  it("acceptance check 4: a valid amount and a debit card give a reservation for 60 minutes", async () => {
    await reserve();
    const { phase, reservation } = trip();
    expect(phase).toBe("reserved");
    expect(reservation).toMatchObject({ ...FIFTY_EUROS, state: "reserved", cardType: "debit" });
    expect(Date.parse(reservation!.expiresAt) - Date.parse(reservation!.createdAt)).toBe(3_600_000);
    expect(phone.tracking).toBeNull();
  });

  it("gives the reason and the highest allowed amount", async () => {
    await signIn();
    expect(await failureOf(app.reserveCash({ ...FIFTY_EUROS, amountCents: 35_000 }))).toContain(
      "maximum 300",
    );
    expect(await failureOf(app.reserveCash({ ...FIFTY_EUROS, amountCents: 5500 }))).toMatch(
      /multiple of 10.*maximum 300/,
    );
    expect(trip().phase).toBe("none");
  });

  it("has words for every refusal", async () => {
    await app.boot();
    const texts = app.REFUSAL_CODES.map(
      (code) => app.describeFailure(new app.RefusedError(code, "secret")).text,
    );
    expect(new Set(texts).size).toBe(texts.length);
    expect(texts.join()).not.toMatch(/missing|secret|undefined/);
  });

  it("sends nothing while offline, and says why", async () => {
    await signIn();
    phone.setOnline(false);
    expect(await failureOf(app.reserveCash(FIFTY_EUROS))).toContain("You are offline");
    expect(local.calls).not.toContain("reserve");
  });

  it("makes one reservation from a doubled press", async () => {
    await signIn();
    await Promise.all([app.reserveCash(FIFTY_EUROS), app.reserveCash(FIFTY_EUROS)]);
    expect(await reservations()).toHaveLength(1);
  });

  it("finds the reservation when the answer times out", async () => {
    await signIn();
    local.setFault("reserve", { delayMs: 20_000, isAfterActing: true });
    const reserving = failureOf(app.reserveCash(FIFTY_EUROS));
    await wait(9);
    expect(await reserving).toBe("no failure");
    expect(trip().phase).toBe("reserved");
  });

  it("announces a reservation that the server made after the app had given up", async () => {
    await signIn();
    local.setFault("reserve", { delayMs: 20_000 });
    const reserving = failureOf(app.reserveCash(FIFTY_EUROS));
    await wait(9);
    expect(await reserving).toContain("did not answer");
    await wait(18);
    expect(trip().phase).toBe("reserved");
    expect(heard()).toContain("You have a reservation at this cash machine: Calle Mayor 4");
  });

  it("reuses its key when the user tries again", async () => {
    await signIn();
    const sent = jest.spyOn(local, "reserve");
    local.setFault("all", { error: new Error("lost"), isAfterActing: true });
    await failureOf(app.reserveCash(FIFTY_EUROS));
    local.setFault("all", null);
    await app.reserveCash(FIFTY_EUROS);
    expect(sent.mock.calls[1][1]).toBe(sent.mock.calls[0][1]);
    expect(await reservations()).toHaveLength(1);
  });

  it("makes a new reservation for the same request after a cancellation", async () => {
    await reserve();
    await app.cancelTrip();
    await app.reserveCash(FIFTY_EUROS);
    await wait(3);
    expect(trip()).toMatchObject({ phase: "reserved", summary: null });
    expect((await reservations()).map(({ state }) => state)).toEqual(["reserved", "cancelled"]);
  });

  it("refuses a second reservation, and takes up the one that another phone made", async () => {
    await signIn();
    await app.bank().reserve({ ...FIFTY_EUROS, amountCents: 2000 }, "other phone");
    expect(await failureOf(app.reserveCash(FIFTY_EUROS))).toContain("already have a reservation");
    expect(trip().reservation?.amountCents).toBe(2000);
  });

  it("finds the active reservation after a restart with nothing stored", async () => {
    await reserve();
    phone.storage.delete("atmfinder.trip");
    await restartApp();
    expect(trip()).toMatchObject({ phase: "reserved", reservation: FIFTY_EUROS });
  });
});
