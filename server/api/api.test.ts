import { nearbyAtmSchema } from "@domain/atm";
import { refusalSchema } from "@domain/refusal";
import { reservationSchema } from "@domain/reservation";
import { userSchema } from "@domain/user";
import { ATMS, fakeRegion } from "@test/server/fakeRegion";
import { createRig, LINKS, withDatabase, type TRig } from "@test/server/rig";
import { POSTGRES_URL } from "@test/server/scratchDatabase";
import fc from "fast-check";
import { Client } from "pg";
import { beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";

import { later } from "../clock";
import { claimDatabase } from "../db/database";

const NEARBY = "/atms?lat=40&lon=-3";
const JSON_TYPE = { "content-type": "application/json" };
const database = withDatabase();
let rig: TRig;
beforeEach(async () => void (rig = await createRig(database())));

describe("accounts", () => {
  it("takes a shortcut code once", async () => {
    const { code } = await rig.newCustomer();
    const again = await rig.send("POST", "/auth/exchange", { code });
    expect(again).toMatchObject({ status: 401, body: { code: "signInRefused" } });
  });

  it("tells a bank that is down from a refused code", async () => {
    rig.link = LINKS.down;
    expect((await rig.send("POST", "/auth/exchange", { code: "any" })).status).toBe(503);
  });

  it("keeps a token through a restart, until sign-out or 12 hours", async () => {
    const [first, second] = [await rig.newCustomer(), await rig.newCustomer()];
    expect((await first.ask("POST", "/auth/sign-out")).status).toBe(204);
    expect((await first.ask("GET", NEARBY)).status).toBe(401);
    rig.server = await rig.start();
    expect((await first.ask("GET", NEARBY)).status).toBe(401);
    rig.skip(11 * 3_600_000);
    expect((await second.ask("GET", NEARBY)).status).toBe(200);
    rig.skip(3_600_000);
    expect((await second.ask("GET", NEARBY)).body.code).toBe("unauthorized");
  });

  it("saves preferences one by one, within their ranges", async () => {
    const { ask } = await rig.newCustomer();
    expect((await ask("GET", "/me")).body.hasSavedPreferences).toBe(false);
    await ask("PATCH", "/me", { language: "eu" });
    await ask("PATCH", "/me", { stepLengthM: 0.6, bankCustomerId: "someone else" });
    expect((await ask("PATCH", "/me", { speechRate: 9 })).status).toBe(400);
    const user = userSchema.strict().parse((await ask("GET", "/me")).body);
    expect(user).toMatchObject({ language: "eu", stepLengthM: 0.6, hasSavedPreferences: true });
    expect(user.bankCustomerId).not.toBe("someone else");
  });

  it("hides a reservation from other customers", async () => {
    const { id } = await rig.reserved();
    const { ask } = await rig.newCustomer();
    const route = { reservationId: id, mode: "walk", position: { lat: 40, lon: -3 } };
    const answers = await Promise.all([
      ask("GET", `/reservations/${id}`),
      ask("GET", `/reservations/${id}/events`),
      ask("GET", `/reservations?before=${id}`),
      ask("POST", `/reservations/${id}/cancel`, {}),
      ask("POST", "/routes", route),
    ]);
    expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
  });
});

describe("ATMs and routes", () => {
  it("lists ATMs on foot, else the nearest by air, else none", async () => {
    const { ask } = await rig.newCustomer();
    const list = async (lat: number) =>
      nearbyAtmSchema
        .strict()
        .array()
        .parse((await ask("GET", `/atms?lat=${lat}&lon=-3`)).body);
    expect(await list(40)).toMatchObject([
      { id: "a", walkingDistanceM: 111 },
      { id: "b" },
      { id: "c" },
    ]);
    expect(await list(40.2)).toMatchObject([{ id: "c", walkingDistanceM: null }]);
    expect(await list(0)).toEqual([]);
  });

  it("routes to the ATM that the reservation has moved to", async () => {
    const { id, ask, act } = await rig.reserved();
    const plan = (mode: string) =>
      ask("POST", "/routes", { reservationId: id, mode, position: { lat: 40, lon: -3 } });
    await act("move", { atmId: "c" });
    expect((await plan("walk")).body).toMatchObject({ reservationId: id, distanceM: 334 });
    expect(await plan("transit")).toMatchObject({ status: 422, body: { code: "noTimetable" } });
    await act("cancel");
    expect((await plan("walk")).body.code).toBe("reservationEnded");
  });

  it("keeps live status and past reservations when a newer list is imported", async () => {
    const { ask, act, read } = await rig.reserved();
    await act("cancel");
    await rig.setStatus("b", "noCash");
    const updatedAt = "2031-01-01T00:00:00.000Z";
    rig.server = await rig.start(fakeRegion([{ ...ATMS[1], address: "Plaza Nueva 1", updatedAt }]));
    expect((await ask("GET", NEARBY)).body).toMatchObject([
      { id: "b", status: "noCash", address: "Plaza Nueva 1" },
    ]);
    const past = reservationSchema.strict().parse(await read());
    expect(past.atm).toMatchObject({ id: "a", address: "Calle Mayor 1" });
  });

  it.runIf(POSTGRES_URL)("answers a route, a lookup and a poll with one query each", async () => {
    const { id, ask, events } = await rig.reserved();
    const query = vi.spyOn(Client.prototype, "query");
    onTestFinished(() => query.mockRestore());
    const route = { reservationId: id, mode: "walk", position: { lat: 40, lon: -3 } };
    expect((await ask("POST", "/routes", route)).status).toBe(200);
    expect((await ask("GET", NEARBY)).status).toBe(200);
    expect(await events()).toEqual([]);
    expect(query).toHaveBeenCalledTimes(3);
  });

  it.runIf(POSTGRES_URL)("shows a status and a sign-out at once on another process", async () => {
    const [first, second] = [rig.server, await rig.start()];
    const { ask } = await rig.newCustomer();
    await rig.setStatus("a", "noCash");
    rig.server = second;
    expect((await ask("GET", NEARBY)).body[0].status).toBe("noCash");
    await ask("POST", "/auth/sign-out");
    rig.server = first;
    expect((await ask("GET", NEARBY)).status).toBe(401);
  });
});

describe("webhooks", () => {
  const statusOfFirst = async () =>
    (await (await rig.newCustomer()).ask("GET", NEARBY)).body[0].status;

  it("refuses one that is unsigned, wrongly signed or old", async () => {
    const news = { type: "atmStatus", data: rig.ledger.setAtmStatus("a", "noCash") } as const;
    const answers = [
      await rig.send("POST", "/webhooks/bank", news),
      await rig.send("POST", "/webhooks/bank", JSON.stringify(news), {
        "content-type": "text/plain",
      }),
      await rig.deliver(news, "another secret"),
      await rig.deliver(news, undefined, later(rig.clock(), -301_000)),
    ];
    expect(answers.map(({ status }) => status)).toEqual([401, 401, 401, 401]);
    expect(await statusOfFirst()).toBe("available");
  });

  it("ignores a status that is replayed or overtaken", async () => {
    const older = rig.ledger.setAtmStatus("a", "noCash");
    const newer = rig.ledger.setAtmStatus("a", "outOfService");
    for (const data of [older, newer, older]) await rig.deliver({ type: "atmStatus", data });
    expect(await statusOfFirst()).toBe("outOfService");
  });

  it("refuses a report with a gap in its events", async () => {
    const { id } = await rig.reserved();
    await rig.work(id, "wake", "insertCard");
    const hold = rig.ledger.hold(id);
    const data = { ...hold, version: 99, events: hold.events.slice(1) };
    expect((await rig.deliver({ type: "hold", data })).status).toBe(400);
  });

  it("keeps the bank's text as it was sent", async () => {
    const { id, events } = await rig.reserved();
    const text = '<b>\'; %{x} \u0000 \\ "é"';
    const event = {
      seq: 1,
      kind: "prompt",
      step: null,
      text,
      at: rig.clock().toISOString(),
    } as const;
    await rig.deliver({
      type: "hold",
      data: { ...rig.ledger.hold(id), version: 9, events: [event] },
    });
    rig.server = await rig.start();
    expect(await events()).toMatchObject([{ text }]);
  });
});

describe("bad requests", () => {
  it.each([
    ["GET", "/atms?lat=91&lon=0", undefined, 400],
    ["GET", "/atms?lat=&lon=0", undefined, 400],
    ["GET", "/atms?lat=north&lon=0", undefined, 400],
    ["GET", "/reservations/%00", undefined, 404],
    ["GET", "/reservations/%zz", undefined, 400],
    ["GET", "/tiles/-1/0", undefined, 400],
    ["GET", "/nothing", undefined, 404],
    ["POST", "/reservations", "{", 400],
    ["POST", "/reservations", "[".repeat(8000) + "]".repeat(8000), 400],
    ["POST", "/reservations", JSON.stringify({ atmId: "a".repeat(20_000) }), 413],
  ] as const)("%s %s gets one clear refusal", async (method, url, body, status) => {
    const answer = await (await rig.newCustomer()).ask(method, url, body, body && JSON_TYPE);
    expect(answer.status).toBe(status);
    expect(refusalSchema.parse(answer.body).message).not.toBe("");
  });

  it("refuses any body that is not a reservation, and holds nothing", async () => {
    const { ask, reserve } = await rig.newCustomer();
    const field = fc.constantFrom("atmId", "cardId", "amountCents");
    const odd = fc.oneof(fc.jsonValue(), fc.string({ unit: "binary", minLength: 2 }));
    const property = fc.asyncProperty(field, odd, async (name, value) => {
      const answers = [
        await reserve({ [name]: value }),
        await ask("POST", "/reservations", JSON.stringify(value), JSON_TYPE),
      ];
      for (const { status } of answers) expect([400, 422]).toContain(status);
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
    expect(rig.openHolds()).toEqual([]);
  });

  it("limits each user, and sign-ins from each address", async () => {
    rig = await createRig(database(), { RATE_LIMIT_PER_MINUTE: "10" });
    const [busy, calm] = [await rig.newCustomer(), await rig.newCustomer()];
    for (let count = 0; count < 10; count++)
      expect((await busy.ask("GET", NEARBY)).status).toBe(200);
    expect((await busy.ask("GET", NEARBY)).body.code).toBe("tooManyRequests");
    expect((await calm.ask("GET", NEARBY)).status).toBe(200);
    expect((await rig.send("POST", "/auth/exchange", { code: "any" })).status).toBe(429);
  });
});

it("describes its calls in OpenAPI, from the schemas", async () => {
  const { paths } = (await rig.send("GET", "/openapi.json")).body;
  const { schema } = paths["/reservations"].post.requestBody.content["application/json"];
  expect(schema.required).toEqual(["atmId", "cardId", "amountCents"]);
  expect(Object.keys(paths)).toEqual(
    expect.arrayContaining(["/atms", "/routes", "/webhooks/bank"]),
  );
});

it("keeps the sandbox out of a production database", async () => {
  await claimDatabase(database(), false);
  await expect(claimDatabase(database(), true)).rejects.toThrow("belongs to a production server");
});
