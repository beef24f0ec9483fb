import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";

import type { ISession } from "../accounts/sessions";

declare module "fastify" {
  interface FastifyRequest {
    /** Set on the routes that need a token. */
    session: ISession;
  }
}

/** Fastify, with each handler's types taken from its zod schemas. */
export type TApi = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
