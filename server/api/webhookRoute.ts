import { RefusedError } from "@domain/refusal";
import type { FastifyRequest } from "fastify";

import { webhookSchema } from "../bank/protocol";
import { isWebhookSigned } from "../bank/webhookSignature";
import type { IServices } from "../services";
import type { TApi } from "./api";
import type { IRateLimits } from "./rateLimits";

export const WEBHOOK_PATH = "/webhooks/bank";
const MAX_WEBHOOK_BYTES = 512 * 1024;

/** Needs a scope of its own, because the signature covers the body as it was sent. */
export function addWebhookRoute(api: TApi, services: IServices, limits: IRateLimits): void {
  const { settings, clock, holds, atms } = services;
  const signed = new WeakSet<FastifyRequest>();
  const parseJson = api.getDefaultJsonParser("error", "error");

  api.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => {
      if (!isWebhookSigned(settings.BANK_WEBHOOK_SECRET, body, request.headers, clock())) {
        return done(null);
      }
      signed.add(request);
      return parseJson(request, body, done);
    },
  );

  api.post(
    WEBHOOK_PATH,
    {
      bodyLimit: MAX_WEBHOOK_BYTES,
      schema: { summary: "Signed news from the bank", security: [], body: webhookSchema },
      async preValidation(request, reply) {
        if (signed.has(request)) return;
        await limits.perAddress(request, reply);
        throw new RefusedError("unauthorized", "The signature is wrong or too old.");
      },
    },
    async ({ body }, reply) => {
      await (body.type === "hold" ? holds.receive(body.data) : atms.record([body.data]));
      return reply.status(204).send();
    },
  );
}
