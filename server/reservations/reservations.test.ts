import { playVisit, workMachine } from "@sandbox/bank/cashMachine";
import { createRig, LINKS, only, withDatabase, type TRig } from "@test/server/rig";
import { beforeEach, describe, expect, it } from "vitest";

import { advance } from "./reservationActions";

const MINUTE = 60_000;
const database = withDatabase();
let rig: TRig;
beforeEach(async () => void (rig = await createRig(database())));

describe("reserving", () => {
  it("acceptance check 2: refuses 350 euros with the maximum of 300", async () => {
    const { body } = await (await rig.newCustomer()).reserve({ amountCents: 35_000 });
    expect(body).toMatchObject({ code: "amountTooHigh", maxAmountCents: 30_000 });
  });

  it("acceptance check 3: refuses 55 euros as not a multiple of 10", async () => {
    const { body } = await (await rig.newCustomer()).reserve({ amountCents: 5500 });
    expect(body).toMatchObject({ code: "amountNotMultiple", maxAmountCents: 30_000 });
  });

  it("acceptance check 4: reserves for 60 minutes, with a hold for the amount", async () => {
    const { read, ask } = await rig.reserved();
    const { state, createdAt, expiresAt, remainingS } = await read();
    expect([state, remainingS]).toEqual(["reserved", 3600]);
    expect(Date.parse(expiresAt) - Date.parse(createdAt)).toBe(60 * MINUTE);
    expect((await ask("GET", "/cards")).body[0].availableToday).toBe(25_000);
  });

  it("lets one of many simultaneous requests stand", async () => {
    const { reserve } = await rig.newCustomer();
    const answers = await Promise.all(Array.from({ length: 10 }, () => reserve()));
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(answers.filter(({ body }) => body.code === "reservationActive")).toHaveLength(9);
    expect(rig.openHolds()).toHaveLength(1);
  });

  it("answers simultaneous repeats of a key with one reservation", async () => {
    const { reserve } = await rig.newCustomer();
    const request = () => reserve({ amountCents: 30_000 }, "key");
    const answers = await Promise.all(Array.from({ length: 5 }, request));
    expect(answers.map(({ body }) => body.id)).toEqual(
      Array(5).fill(rig.openHolds()[0].reservationId),
    );
    expect((await reserve({ amountCents: 2000 }, "key")).body.code).toBe("badRequest");
  });

  it("releases a hold whose answer was lost before it places another", async () => {
    const { reserve, ask } = await rig.newCustomer();
    rig.link = only("PUT", LINKS.losesAnswer);
    expect(await reserve({}, "key")).toMatchObject({
      status: 503,
      body: { code: "bankUnavailable" },
    });
    rig.link = LINKS.sound;
    const { id } = (await reserve({}, "key")).body;
    expect(rig.openHolds()).toMatchObject([{ reservationId: id }]);
    expect((await ask("GET", "/reservations")).body).toMatchObject([{ id }]);
  });

  it("releases the hold of a server that died before hearing the bank", async () => {
    const { reserve } = await rig.newCustomer();
    await new Promise((placed) => {
      rig.link = only("PUT", (_call, pass) =>
        pass()
          .then(placed)
          .then(() => new Promise(() => {})),
      );
      void reserve();
    });
    rig.link = LINKS.sound;
    rig.server = await rig.start();
    expect(rig.openHolds()).toHaveLength(1);
    await rig.wait(15_000);
    await rig.wait(5000);
    expect(rig.openHolds()).toEqual([]);
  });

  it("pages the history, newest first", async () => {
    const { reserve, ask } = await rig.newCustomer();
    const ids: string[] = [];
    for (let count = 0; count < 22; count++) {
      ids.unshift((await reserve()).body.id);
      await ask("POST", `/reservations/${ids[0]}/cancel`);
    }
    const page = async (query: string) =>
      (await ask("GET", `/reservations${query}`)).body.map(({ id }: { id: string }) => id);
    expect(await page("")).toEqual(ids.slice(0, 20));
    expect(await page(`?before=${ids[19]}`)).toEqual(ids.slice(20));
  });
});

describe("on the way", () => {
  it("acceptance check 8: shows that the ATM broke, and carries the hold to another", async () => {
    const { id, read, act } = await rig.reserved();
    await act("start");
    await rig.setStatus("a", "outOfService");
    expect((await read()).atm.status).toBe("outOfService");
    expect((await act("move", { atmId: "a" })).body.code).toBe("atmUnavailable");
    expect((await act("move", { atmId: "b" })).body).toMatchObject({
      atmId: "b",
      state: "enRoute",
    });
    expect(rig.openHolds()).toMatchObject([{ reservationId: id, atmId: "b" }]);
  });

  it("acceptance check 11: expires after 60 minutes and frees the hold, unasked", async () => {
    const { read, act } = await rig.reserved();
    await rig.wait(59 * MINUTE);
    expect(rig.openHolds()).toHaveLength(1);
    await rig.wait(2 * MINUTE);
    expect(rig.openHolds()).toEqual([]);
    expect((await read()).state).toBe("expired");
    expect((await act("start")).body.code).toBe("reservationEnded");
  });

  it("does not say cancelled until the bank has released the hold", async () => {
    const { read, act } = await rig.reserved();
    rig.link = LINKS.down;
    expect((await act("cancel")).status).toBe(503);
    await rig.wait(MINUTE);
    expect((await read()).state).toBe("reserved");
    rig.link = LINKS.sound;
    await rig.wait(5000);
    expect(rig.openHolds()).toEqual([]);
    expect((await read()).state).toBe("cancelled");
  });

  it("turns expired into completed when the bank reports cash afterwards", async () => {
    const { id, read } = await rig.reserved();
    playVisit(rig.ledger, id, "cash");
    rig.link = LINKS.down;
    rig.skip(61 * MINUTE);
    expect((await read()).state).toBe("expired");
    rig.link = LINKS.sound;
    await rig.wait(5000);
    expect((await read()).state).toBe("completed");
  });
});

describe("at the machine", () => {
  it("acceptance check 9: serves the four steps in order, and only the result completes", async () => {
    const { id, read, events, act } = await rig.reserved();
    await rig.work(id, "wake", "insertCard", "enterPin", "takeCard");
    expect((await act("cancel")).body.code).toBe("cashAlreadyTaken");
    expect((await read()).state).toBe("atAtm");
    await rig.work(id, "takeCash");
    expect((await read()).state).toBe("completed");
    expect(await events()).toMatchObject([
      { seq: 1, step: "insertCard", reservationId: id },
      { seq: 2, step: "enterPin" },
      { seq: 3, step: "takeCard" },
      { seq: 4, step: "takeCash" },
      { seq: 5, kind: "result" },
    ]);
    expect(await events(4)).toMatchObject([{ seq: 5 }]);
  });

  it.each([
    ["enterWrongPin", "wrongPin", "withCustomer"],
    ["keepCard", "cardKept", "kept"],
  ] as const)("fails on %s and says where the card is", async (action, code, card) => {
    const { id, read, events } = await rig.reserved();
    await rig.work(id, "insertCard", action);
    expect(await read()).toMatchObject({ state: "failed", failureReason: code });
    expect((await events()).at(-1)).toMatchObject({ kind: "error", code, card });
    expect(rig.openHolds()).toEqual([]);
  });

  it("keeps fetching prompts after a cancellation until the card is back", async () => {
    const { id, act, events } = await rig.reserved();
    await rig.work(id, "insertCard");
    expect((await act("cancel")).body.state).toBe("cancelled");
    expect((await events()).at(-1)).toMatchObject({ step: "takeCard", card: "inMachine" });
    expect(workMachine(rig.ledger, id, "takeCard").dispensed).toBe(false);
    await rig.wait(3000);
    expect((await events()).at(-1)).toMatchObject({ code: "cardReturned", card: "withCustomer" });
  });

  it("follows the card to a neighbouring machine, whatever order the news comes in", async () => {
    const { id, read, events, act } = await rig.reserved();
    workMachine(rig.ledger, id, "wake");
    const older = rig.holdNews(id);
    workMachine(rig.ledger, id, "insertCard", "b");
    for (const news of [rig.holdNews(id), older, rig.holdNews(id)]) await rig.deliver(news);
    expect(await read()).toMatchObject({ atmId: "b", state: "atAtm" });
    expect(await events(1)).toMatchObject([{ code: "movedHere" }, { step: "enterPin" }]);
    expect((await act("move", { atmId: "a" })).body.code).toBe("bankRefused");
  });

  it("speaks the user's latest language, and marks text that shows money", async () => {
    const { id, ask, events } = await rig.reserved();
    await ask("PATCH", "/me", { language: "gl" });
    await rig.work(id, "insertOtherCard", "insertCard", "showBalance");
    expect(await events()).toMatchObject([
      { text: "Introduce a túa tarxeta." },
      { code: "wrongCard" },
      { help: expect.stringContaining("O teclado") },
      { showsMoney: true, text: expect.stringContaining("250 euros") },
    ]);
  });

  it("keeps a completion that overtakes the bank's slow answer to a routine check", async () => {
    const { id, read, events } = await rig.reserved();
    await rig.work(id, "wake", "insertCard");
    rig.link = async (_call, pass) => {
      const answer = await pass();
      await rig.work(id, "enterPin", "takeCard", "takeCash");
      return answer;
    };
    await rig.wait(3000);
    expect((await read()).state).toBe("completed");
    expect(await events()).toHaveLength(5);
  });

  it("keeps the newer ATM when the bank's slow answer to a check names the old one", async () => {
    const { read, act } = await rig.reserved();
    rig.link = only("GET /bank/api/holds", async (_call, pass) => {
      const answer = await pass();
      await act("move", { atmId: "b" });
      return answer;
    });
    await rig.wait(30_000);
    expect((await read()).atmId).toBe("b");
  });

  it("does not let a request that read the reservation earlier undo its completion", async () => {
    const { id, read } = await rig.reserved();
    const { services } = rig.server;
    const earlier = await services.reservations.find(id);
    await rig.work(id, "insertCard", "enterPin", "takeCard", "takeCash");
    await expect(advance(services, earlier!, "start")).rejects.toThrow("has ended");
    expect((await read()).state).toBe("completed");
  });

  it("refuses a cancellation when cash left and the webhook was lost", async () => {
    const { id, read, act } = await rig.reserved();
    playVisit(rig.ledger, id, "cash");
    expect((await act("cancel")).body.code).toBe("cashAlreadyTaken");
    expect((await read()).state).toBe("completed");
  });
});
