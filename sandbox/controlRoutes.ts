import { atmStatusSchema } from "@domain/atm";
import type { TApi } from "@server/api/api";
import { z } from "zod";

import { MACHINE_ACTIONS, playVisit, VISIT_OUTCOMES, workMachine } from "./bank/cashMachine";
import { isPlaced, toReport } from "./bank/hold";
import type { Ledger } from "./bank/ledger";
import type { TSendWebhook } from "./bank/sendWebhook";

const id = z.string().min(1).max(128);
const customerSchema = z
  .object({
    name: z
      .string()
      .regex(/^\P{Cc}{1,100}$/u)
      .optional(),
    availableTodayCents: z.int().min(0).max(100_000_000).optional(),
  })
  .nullish();
const withdrawalSchema = z.object({ reservationId: id, outcome: z.enum(VISIT_OUTCOMES) });
const machineSchema = z.object({
  reservationId: id,
  action: z.enum(MACHINE_ACTIONS),
  atmId: id.optional(),
});
const clockSchema = z.object({ now: z.iso.datetime({ offset: true }) });

interface ISandboxControls {
  ledger: Ledger;
  sendWebhook: TSendWebhook;
  /** Resolves when what has fallen due is dealt with. */
  moveClock(time: Date): Promise<void>;
}

/** What a person would do at the bank or at its machines, for the demo and for tests. */
export function addControlRoutes(app: TApi, controls: ISandboxControls): void {
  const { ledger, sendWebhook, moveClock } = controls;

  async function reportHold(reservationId: string): Promise<void> {
    const hold = ledger.holds.get(reservationId);
    if (hold) await sendWebhook({ type: "hold", data: toReport(hold) });
  }

  app.post("/sandbox/customers", { schema: { body: customerSchema } }, ({ body }) => ({
    code: ledger.issueShortcutCode(ledger.addCustomer(body ?? {})),
  }));

  app.get("/sandbox/atms", () => ledger.atms());

  app.put(
    "/sandbox/atms/:id",
    { schema: { params: z.object({ id }), body: z.object({ status: atmStatusSchema }) } },
    async ({ params, body }) => {
      await sendWebhook({ type: "atmStatus", data: ledger.setAtmStatus(params.id, body.status) });
      return ledger.atm(params.id);
    },
  );

  app.post("/sandbox/withdrawals", { schema: { body: withdrawalSchema } }, async ({ body }) => {
    const dispensed = playVisit(ledger, body.reservationId, body.outcome);
    await reportHold(body.reservationId);
    return { dispensed };
  });

  app.post("/sandbox/machine", { schema: { body: machineSchema } }, async ({ body }) => {
    const view = workMachine(ledger, body.reservationId, body.action, body.atmId);
    await reportHold(body.reservationId);
    return view;
  });

  app.get("/sandbox/holds", () =>
    ledger.holds
      .all()
      .filter(isPlaced)
      .filter(({ state }) => state === "held")
      .map(({ reservationId, terms }) => ({ reservationId, amountCents: terms.amountCents })),
  );

  app.put("/sandbox/clock", { schema: { body: clockSchema } }, async ({ body }) => {
    await moveClock(new Date(body.now));
    return { now: ledger.clock().toISOString() };
  });
}
