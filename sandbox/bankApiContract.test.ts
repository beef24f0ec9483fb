import { randomUUID } from "node:crypto";

import type { AtmStatus } from "@domain/atm";
import { atmSessionEventSchema } from "@domain/atmEvent";
import type { Position } from "@domain/geometry";
import { RefusedError } from "@domain/refusal";
import { reservationSchema } from "@domain/reservation";
import { routeSchema } from "@domain/route";
import { DEFAULT_PREFERENCES } from "@domain/user";
import type { BankApi } from "@services/bank/bankApi";
import { createHttpBankApi } from "@services/bank/httpBankApi";
import { createLocalBankApi, type TLocalOutcome } from "@services/bank/localBankApi";
import { LOCAL_START } from "@services/bank/localTown";
import { afterAll, beforeAll, beforeEach, describe, expect, it } from "vitest";

import { startSandbox } from "./startSandbox";
import { DEMO_START } from "./town/demoStart";

/** A BankApi, and the things that happen at its bank. */
interface IWorld {
  api: BankApi;
  start: Position;
  knownStreet: string;
  newCode(): Promise<string>;
  setAtmStatus(atmId: string, status: AtmStatus): Promise<unknown>;
  withdraw(reservationId: string, outcome: TLocalOutcome): Promise<unknown>;
  close(): Promise<unknown>;
}

async function localWorld(): Promise<IWorld> {
  const api = createLocalBankApi();
  let customers = 0;
  return {
    api,
    start: LOCAL_START,
    knownStreet: "Arenal",
    newCode: async () => `local-Customer${++customers}-code`,
    setAtmStatus: async (atmId, status) => api.setAtmStatus(atmId, status),
    withdraw: async (_id, outcome) => api.playWithdrawal(outcome),
    close: async () => undefined,
  };
}

async function httpWorld(): Promise<IWorld> {
  const { url, close } = await startSandbox({ port: 0 });
  async function control(method: string, path: string, body: object) {
    const headers = { "content-type": "application/json" };
    const response = await fetch(`${url}/sandbox/${path}`, {
      method,
      headers,
      body: JSON.stringify(body),
    });
    expect(response.ok).toBe(true);
    return response.json();
  }
  return {
    api: createHttpBankApi(url),
    start: DEMO_START,
    knownStreet: "Olmo",
    newCode: async () => (await control("POST", "customers", { availableTodayCents: 30_000 })).code,
    setAtmStatus: (atmId, status) => control("PUT", `atms/${atmId}`, { status }),
    withdraw: (reservationId, outcome) =>
      control("POST", "withdrawals", { reservationId, outcome }),
    close,
  };
}

const refusalOf = (call: Promise<unknown>) =>
  call.then(
    () => "accepted",
    (error) => (error instanceof RefusedError ? error.code : error),
  );

describe.each([
  ["the local stand-in", localWorld],
  ["HTTP and the sandbox", httpWorld],
])("BankApi over %s", (_name, createWorld) => {
  let world: IWorld;
  let api: BankApi;
  let token: string;

  async function signInAsNewCustomer() {
    ({ token } = await api.signIn({ code: await world.newCode() }));
    api.setToken(token);
  }

  const workingAtms = async () =>
    (await api.nearbyAtms(world.start, false)).filter(({ status }) => status === "available");

  async function fiftyEuros() {
    const [[atm], cards] = await Promise.all([workingAtms(), api.cards()]);
    return {
      atmId: atm.id,
      cardId: cards.find(({ type }) => type === "debit")!.id,
      amountCents: 5000,
    };
  }

  const reserve = async () => api.reserve(await fiftyEuros(), randomUUID());

  beforeAll(async () => {
    world = await createWorld();
    api = world.api;
  }, 120_000);
  beforeEach(signInAsNewCustomer);
  afterAll(() => world.close());

  it("accepts a code once, and a token until it is revoked", async () => {
    const code = await world.newCode();
    await api.signIn({ code });
    expect(await refusalOf(api.signIn({ code }))).toBe("signInRefused");
    expect(await refusalOf(api.me())).toBe("accepted");
    await api.signOut(token);
    expect(await refusalOf(api.me())).toBe("unauthorized");
    expect((await api.serviceInfo()).isSandbox).toBe(true);
    expect(await api.tile(0, 0)).toEqual({ mainRoads: "", streets: "", paths: "" });
  });

  it("keeps the user's preferences", async () => {
    expect((await api.me()).hasSavedPreferences).toBe(false);
    await api.savePreferences({ ...DEFAULT_PREFERENCES, language: "eu" });
    expect(await api.me()).toMatchObject({ language: "eu", hasSavedPreferences: true });
  });

  it("lists ATMs by walking distance, and finds addresses", async () => {
    const distances = (await api.nearbyAtms(world.start, true)).flatMap(
      (atm) => atm.walkingDistanceM ?? [],
    );
    expect(distances.length).toBeGreaterThanOrEqual(3);
    expect(distances).toEqual([...distances].sort((a, b) => a - b));
    expect((await api.searchAddresses(world.knownStreet))[0].name).toContain(world.knownStreet);
    expect(await api.searchAddresses("zzzz&q=#")).toEqual([]);
  });

  it("reserves for 60 minutes, once for each key, and one at a time", async () => {
    const [request, key] = [await fiftyEuros(), randomUUID()];
    const reservation = reservationSchema.parse(await api.reserve(request, key));
    expect(reservation).toMatchObject({ ...request, state: "reserved", cardType: "debit" });
    expect(Date.parse(reservation.expiresAt) - Date.parse(reservation.createdAt)).toBe(3_600_000);
    expect((await api.reserve(request, key)).id).toBe(reservation.id);
    expect(await refusalOf(reserve())).toBe("reservationActive");
  });

  it.each([
    [35_000, "amountTooHigh"],
    [5500, "amountNotMultiple"],
    [500, "amountTooLow"],
  ])("refuses %i cents with the highest allowed amount", async (amountCents, code) => {
    const reserving = api.reserve({ ...(await fiftyEuros()), amountCents }, randomUUID());
    await expect(reserving).rejects.toMatchObject({ code, maxAmountCents: 30_000 });
  });

  it("routes to the ATM, and follows the trip through to the cash", async () => {
    const { id, atm } = await reserve();
    const route = routeSchema.parse(
      await api.route({ reservationId: id, mode: "walk", position: world.start }),
    );
    expect(route.legs.at(-1)?.instruction).toBe("arrive");
    expect(route.legs.at(-1)?.lat).toBeCloseTo(atm.lat, 5);
    expect((await api.start(id)).state).toBe("enRoute");
    expect((await api.arrive(id)).state).toBe("atAtm");

    await world.withdraw(id, "cash");
    const events = atmSessionEventSchema.array().parse(await api.events(id, 0));
    expect(events.map(({ seq, kind, step, card }) => [seq, step ?? kind, card])).toEqual([
      [1, "insertCard", "withCustomer"],
      [2, "enterPin", "inMachine"],
      [3, "takeCard", "inMachine"],
      [4, "takeCash", "withCustomer"],
      [5, "result", "withCustomer"],
    ]);
    expect(await api.events(id, 4)).toMatchObject([{ code: "cashTaken" }]);
    expect((await api.reservation(id)).state).toBe("completed");
    expect(await refusalOf(api.cancel(id))).toBe("cashAlreadyTaken");
  });

  it.each([
    ["wrongPin", "withCustomer"],
    ["cardKept", "kept"],
  ] as const)("fails the reservation on %s", async (outcome, card) => {
    const { id } = await reserve();
    await world.withdraw(id, outcome);
    expect((await api.events(id, 0)).at(-1)).toMatchObject({ kind: "error", code: outcome, card });
    expect(await api.reservation(id)).toMatchObject({ state: "failed", failureReason: outcome });
  });

  it("shows a failed ATM on the reservation, and moves it only to one that works", async () => {
    const { id, atmId } = await reserve();
    await api.arrive(id);
    await world.setAtmStatus(atmId, "outOfService");
    expect((await api.reservation(id)).atm.status).toBe("outOfService");
    const [other] = await workingAtms();
    expect(await api.move(id, other.id)).toMatchObject({ id, atmId: other.id, state: "enRoute" });
    expect(await refusalOf(api.move(id, atmId))).toBe("atmUnavailable");
    await world.setAtmStatus(atmId, "available");
  });

  it("cancels for good, and pages the history newest first", async () => {
    const first = await reserve();
    expect((await api.cancel(first.id)).state).toBe("cancelled");
    expect((await api.cancel(first.id)).state).toBe("cancelled");
    expect(await refusalOf(api.start(first.id))).toBe("reservationEnded");
    const second = await reserve();
    expect((await api.reservations()).map(({ id }) => id)).toEqual([second.id, first.id]);
    expect((await api.reservations(second.id)).map(({ id }) => id)).toEqual([first.id]);
  });

  it("hides one customer's reservation from another", async () => {
    const { id } = await reserve();
    await signInAsNewCustomer();
    for (const call of [api.reservation(id), api.events(id, 0), api.cancel(id)].map(refusalOf)) {
      expect(await call).toBe("notFound");
    }
  });
});
