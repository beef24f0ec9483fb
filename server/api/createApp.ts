import { RefusedError } from "@domain/refusal";
import Fastify, { LogController } from "fastify";
import { validatorCompiler, type ZodTypeProvider } from "fastify-type-provider-zod";

import type { TCommonSettings } from "../settings";
import type { TApi } from "./api";
import { sendRefusal } from "./refusals";

const MAX_BODY_BYTES = 16 * 1024;
const MAX_PATH_PART_LENGTH = 400;

/** Fastify with our validation, limits and refusals, and no routes yet. */
export function createApp({ LOG_LEVEL, TRUSTED_PROXIES }: TCommonSettings): TApi {
  const app = Fastify({
    // Requests go unlogged, since their addresses hold positions.
    logger: { level: LOG_LEVEL },
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    trustProxy: TRUSTED_PROXIES ?? false,
    bodyLimit: MAX_BODY_BYTES,
    routerOptions: { maxParamLength: MAX_PATH_PART_LENGTH },
    frameworkErrors: sendRefusal,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  // The compiler checks answers against their schemas. Doing so again costs as much as a route.
  app.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler(() => {
    throw new RefusedError("notFound", "There is nothing at this address.");
  });
  return app;
}
