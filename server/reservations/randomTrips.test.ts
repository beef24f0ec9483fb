import { isActive } from "@domain/lifecycle";
import { RefusedError } from "@domain/refusal";
import { MACHINE_ACTIONS, playVisit, VISIT_OUTCOMES, workMachine } from "@sandbox/bank/cashMachine";
import { createRig, LINKS, only, withDatabase, type TLink, type TRig } from "@test/server/rig";
import fc from "fast-check";
import { expect, it } from "vitest";

import type { TWebhook } from "../bank/protocol";
import { reservations, type TReservationRow } from "../db/schema";

const HOUR = 3_600_000;
const RUNS = Number(process.env.MODEL_RUNS ?? 25);
const database = withDatabase();

const atmId = fc.constantFrom("a", "b", "c");
const kind = <TKind extends string>(name: TKind) => fc.constant(name);
const deed = fc.oneof(
  { weight: 5, arbitrary: fc.record({ kind: kind("reserve"), key: fc.nat(12) }) },
  { weight: 2, arbitrary: fc.record({ kind: kind("cancel") }) },
  fc.record({ kind: fc.constantFrom("start", "arrive", "move"), atmId }),
  {
    weight: 2,
    arbitrary: fc.record({ kind: kind("visit"), outcome: fc.constantFrom(...VISIT_OUTCOMES) }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      kind: kind("machine"),
      action: fc.constantFrom(...MACHINE_ACTIONS),
      atmId,
    }),
  },
  fc.record({ kind: kind("wait"), ms: fc.constantFrom(3000, 20_000, HOUR / 2, HOUR) }),
  fc.record({ kind: kind("lateMail"), pick: fc.nat() }),
);
const FAULTS = ["down", "losesAnswer", "deliversTwice", "deliversLate", "serverDies"] as const;
const step = fc.record({
  who: fc.nat(1),
  // The deeds of one step race each other.
  deeds: fc.array(deed, { minLength: 1, maxLength: 3 }),
  fault: fc.option(fc.constantFrom(...FAULTS), { freq: 2 }),
  faultyCalls: fc.constantFrom("", "PUT", "POST"),
  losesWebhook: fc.boolean(),
});
type TValue<T> = T extends fc.Arbitrary<infer TGenerated> ? TGenerated : never;
type TStep = TValue<typeof step>;

/** Two customers' doings, with what each was told. The bank's ledger is the truth about cash. */
class World {
  readonly lateMail: (() => Promise<unknown>)[] = [];
  readonly toldCancelled = new Set<string>();
  readonly toldReserved = new Set<string>();
  readonly askedToCancel = new Set<string>();
  readonly lastSeen = new Map<string, TReservationRow>();
  readonly latest: (string | undefined)[] = [];

  constructor(
    readonly rig: TRig,
    readonly customers: Awaited<ReturnType<TRig["newCustomer"]>>[],
  ) {}

  async play(turn: TStep) {
    let hasDied = false;
    await new Promise<void>((finish, fail) => {
      let left = turn.deeds.length;
      const leave = () => void (--left <= 0 && finish());
      const links: Record<(typeof FAULTS)[number], TLink> = {
        ...LINKS,
        deliversLate: (_call, pass) => (this.lateMail.push(pass), LINKS.down()),
        serverDies: (_call, pass) =>
          pass().then(() => new Promise(() => ((hasDied = true), leave()))),
      };
      // One check can call the bank many times, so time passes with the bank down instead.
      const waits = turn.deeds.some((each) => each.kind === "wait");
      const fault = waits && turn.fault === "serverDies" ? "down" : turn.fault;
      this.rig.link = fault ? only(turn.faultyCalls, links[fault]) : LINKS.sound;
      for (const each of turn.deeds) this.perform(each, turn).then(leave, fail);
    });
    this.rig.link = LINKS.sound;
    if (hasDied) this.rig.server = await this.rig.start();
  }

  private async perform(deed: TStep["deeds"][number], { who, losesWebhook }: TStep) {
    const { rig, lateMail } = this;
    const id = this.latest[who];
    if (deed.kind === "wait") return rig.wait(deed.ms);
    if (deed.kind === "lateMail") return lateMail[deed.pick % lateMail.length]?.();
    if (deed.kind === "reserve") {
      const { status, body } = await this.customers[who].reserve({}, `key ${deed.key}`);
      expect(status).not.toBe(500);
      if (status === 200) this.toldReserved.add((this.latest[who] = body.id));
      return;
    }
    if (!id) return;
    if (deed.kind === "visit" || deed.kind === "machine") {
      try {
        if (deed.kind === "visit") playVisit(rig.ledger, id, deed.outcome);
        else workMachine(rig.ledger, id, deed.action, deed.atmId);
      } catch (error) {
        expect(error).toBeInstanceOf(RefusedError);
      }
      const news: TWebhook = rig.holdNews(id);
      lateMail.push(() => rig.deliver(news));
      // A webhook that the clock overtakes is refused as too old, and so is lost too.
      if (!losesWebhook) expect([204, 401]).toContain((await rig.deliver(news)).status);
      return;
    }
    if (deed.kind === "cancel") this.askedToCancel.add(id);
    const path = `/reservations/${id}/${deed.kind}`;
    const { status, body } = await this.customers[who].ask("POST", path, deed);
    expect(status).not.toBe(500);
    if (body.state === "cancelled") this.toldCancelled.add(id);
  }

  async expectAlwaysTrue() {
    const { ledger } = this.rig;
    const rows = await database().drizzle.select().from(reservations);
    const activeUsers = rows.filter(({ state }) => isActive(state)).map(({ userId }) => userId);
    expect(new Set(activeUsers).size).toBe(activeUsers.length);

    const holders = this.rig.openHolds().map(({ terms }) => terms?.customerId);
    expect(new Set(holders).size).toBe(holders.length);
    for (const { reservationId } of this.rig.openHolds()) {
      expect(rows.find(({ id }) => id === reservationId)?.nextCheckAt).toBeInstanceOf(Date);
    }
    for (const row of rows) {
      const { id, state } = row;
      const before = this.lastSeen.get(id) ?? row;
      this.lastSeen.set(id, row);
      expect(row.holdVersion).toBeGreaterThanOrEqual(before.holdVersion);
      if (!isActive(before.state)) expect([before.state, "completed"]).toContain(state);
      if (state === "completed") expect(ledger.hold(id).state).toBe("dispensed");
      if (state === "cancelled") expect(ledger.hold(id).state).toBe("released");
      if (state === "cancelled") expect(this.askedToCancel).toContain(id);
    }
    for (const id of this.toldCancelled) expect(ledger.hold(id).state).toBe("released");
    return rows;
  }

  /** Once the bank answers again, the two sides agree without anyone asking. */
  async expectSettled() {
    for (const deliver of this.lateMail) await deliver();
    for (const ms of [40_000, 40_000]) await this.rig.wait(ms);
    for (const row of await this.expectAlwaysTrue()) {
      const hold = this.rig.ledger.hold(row.id);
      expect(row.holdState).toBe(hold.state);
      if (hold.state === "held") expect(isActive(row.state)).toBe(true);
      if (hold.state === "held") expect(row.atm.id).toBe(hold.atmId);
      if (this.toldReserved.has(row.id)) expect(row.wasPlaced).toBe(true);
    }
    await this.rig.wait(HOUR);
    expect(this.rig.openHolds()).toEqual([]);
    const rows = await this.expectAlwaysTrue();
    for (const { id, state } of rows) {
      expect(isActive(state)).toBe(false);
      expect(state === "completed").toBe(this.rig.ledger.hold(id).state === "dispensed");
    }
    return rows;
  }
}

it("keeps reservations, holds and cash in agreement through random trips and faults", async () => {
  const endings = new Set<string>();
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 25, maxLength: 25 }),
    async (steps) => {
      const rig = await createRig(database());
      const world = new World(rig, [await rig.newCustomer(), await rig.newCustomer()]);
      for (const turn of steps) {
        await world.play(turn);
        await world.expectAlwaysTrue();
      }
      for (const { state } of await world.expectSettled()) endings.add(state);
    },
  );
  await fc.assert(property, { seed: 7, numRuns: RUNS, endOnFailure: true });
  expect([...endings].sort()).toEqual(["cancelled", "completed", "expired", "failed"]);
}, 600_000);
