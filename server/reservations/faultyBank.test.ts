import { playVisit, workMachine } from "@sandbox/bank/cashMachine";
import { toReport } from "@sandbox/bank/hold";
import { createRig, LINKS, only, withDatabase, type TRig } from "@test/server/rig";
import { beforeEach, expect, it } from "vitest";

const database = withDatabase();
let rig: TRig;
beforeEach(async () => void (rig = await createRig(database())));

it("lets the customer reserve again when the bank has forgotten an old hold", async () => {
  const { id, read, events, reserve } = await rig.reserved();
  await rig.work(id, "wake");
  const neverSeen = { reservationId: id, version: 1, state: "released", atmId: null, events: [] };
  rig.link = only("POST", (_call, pass) => pass().then(() => Response.json(neverSeen)));
  await rig.wait(2 * 3_600_000);
  expect((await read()).state).toBe("expired");
  expect(await events()).toMatchObject([{ step: "insertCard" }]);
  expect((await reserve()).status).toBe(200);
});

it("does not take an answer about another hold for this one's", async () => {
  const [other, own] = [await rig.reserved(), await rig.reserved()];
  await other.act("cancel");
  playVisit(rig.ledger, own.id, "cash");
  rig.link = async () => Response.json(toReport(rig.ledger.hold(other.id)));
  expect((await own.act("cancel")).body).toMatchObject({
    code: "bankUnavailable",
    message: expect.stringContaining("POST /holds breaks the protocol (reservationId: must be"),
  });
  rig.link = LINKS.sound;
  await rig.wait(5000);
  expect((await own.read()).state).toBe("completed");
});

it("refuses a move when cash is in the tray and its webhook was lost", async () => {
  const { id, act, read } = await rig.reserved();
  for (const action of ["insertCard", "enterPin", "takeCard"] as const) {
    workMachine(rig.ledger, id, action);
  }
  expect((await act("move", { atmId: "b" })).body.code).toBe("cashAlreadyTaken");
  expect(await read()).toMatchObject({ atmId: "a", state: "atAtm" });
});
