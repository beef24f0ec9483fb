import { RefusedError } from "@domain/refusal";
import type { TApi } from "@server/api/api";
import { holdChangeSchema, holdRequestSchema } from "@server/bank/protocol";
import { z } from "zod";

import { BANK_API_PATH } from "../sandboxSettings";
import { toReport } from "./hold";
import type { Ledger } from "./ledger";

const params = z.object({ id: z.string() });

/** The bank's end of the protocol in docs/connecting-a-bank.md. */
export async function addBankRoutes(app: TApi, ledger: Ledger, apiKey: string): Promise<void> {
  async function routes(api: TApi): Promise<void> {
    api.addHook("onRequest", async ({ headers }) => {
      if (headers.authorization === `Bearer ${apiKey}`) return;
      throw new RefusedError("unauthorized", "The API key is wrong.");
    });

    api.post(
      "/shortcut-codes/redeem",
      { schema: { body: z.object({ code: z.string() }) } },
      ({ body }) => ledger.redeemShortcutCode(body.code),
    );
    api.get("/customers/:id/cards", { schema: { params } }, (call) => ledger.cards(call.params.id));
    api.get("/atm-statuses", () => ledger.atmStatuses.all());

    api.put("/holds/:id", { schema: { params, body: holdRequestSchema } }, (call) =>
      toReport(ledger.placeHold(call.params.id, call.body)),
    );
    api.patch("/holds/:id", { schema: { params, body: holdChangeSchema } }, (call) =>
      toReport(ledger.changeHold(call.params.id, call.body)),
    );
    api.post("/holds/:id/release", { schema: { params } }, (call) =>
      toReport(ledger.releaseHold(call.params.id)),
    );
    api.get("/holds/:id", { schema: { params } }, (call) => toReport(ledger.hold(call.params.id)));
  }
  await app.register(routes, { prefix: BANK_API_PATH });
}
