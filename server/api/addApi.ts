import { RefusedError, refusalSchema } from "@domain/refusal";
import rateLimit from "@fastify/rate-limit";
import swagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import { z } from "zod";

import { failureLog } from "../log";
import { createServices, type IServerParts, type IServices } from "../services";
import { addAccountRoutes } from "./accountRoutes";
import type { TApi } from "./api";
import { addMapRoutes } from "./mapRoutes";
import { addPublicRoutes } from "./publicRoutes";
import { createRateLimits, type IRateLimits } from "./rateLimits";
import { addReservationRoutes } from "./reservationRoutes";
import { addWebhookRoute } from "./webhookRoute";

const BEARER = /^Bearer ([\w-]{1,128})$/i;

/** Adds the whole API in a scope of its own, so that its hooks touch no other route of `app`. */
export async function addApi(app: TApi, parts: IServerParts): Promise<IServices> {
  const services = createServices(parts, failureLog(app.log));
  await services.atms.catchUp();

  await app.register(async (api: TApi) => {
    await api.register(rateLimit, { global: false });
    await describeWithOpenApi(api);
    const limits = createRateLimits(api, parts.settings.RATE_LIMIT_PER_MINUTE);
    api.addHook("onRequest", (_request, reply, done) => {
      void reply.header("cache-control", "no-store");
      done();
    });

    addPublicRoutes(api, services, limits);
    await api.register(async (scope: TApi) => addWebhookRoute(scope, services, limits));
    await api.register(async (scope: TApi) => {
      requireToken(scope, services, limits);
      addAccountRoutes(scope, services);
      addMapRoutes(scope, services);
      addReservationRoutes(scope, services, limits);
    });
  });
  return services;
}

function requireToken(api: TApi, { sessions, atms }: IServices, limits: IRateLimits): void {
  api.decorateRequest("session");
  api.addHook("onRequest", async (request, reply) => {
    const token = request.headers.authorization?.match(BEARER)?.[1];
    const session = token && (await sessions.find(token));
    if (!session) {
      await limits.perAddress(request, reply);
      throw new RefusedError("unauthorized", "Sign in first.");
    }
    request.session = session;
    await limits.perUser(request, reply);
    if (atms.isBehind(session.statusRevision)) await atms.catchUp();
  });
}

async function describeWithOpenApi(api: TApi): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Accessible ATM Finder", version: "1" },
      components: { securitySchemes: { token: { type: "http", scheme: "bearer" } } },
      security: [{ token: [] }],
    },
    transform: ({ schema, ...route }) => {
      const response = { ...(schema.response ?? { 204: z.null() }), default: refusalSchema };
      return jsonSchemaTransform({ ...route, schema: { ...schema, response } });
    },
  });
}
