import { RefusedError } from "@domain/refusal";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";

type TLimit = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

export interface IRateLimits {
  perUser: TLimit;
  reserving: TLimit;
  /** Calls with no token, a refused token or a wrong signature. */
  perAddress: TLimit;
  signingIn: TLimit;
}

/** Signed-in calls count by user, because many phones share their carrier's address. */
export function createRateLimits(app: FastifyInstance, perMinute: number): IRateLimits {
  function limit(share: number, by: "user" | "address"): TLimit {
    const count = app.createRateLimit({
      max: Math.ceil(perMinute * share),
      timeWindow: 60_000,
      ...(by === "user" && { keyGenerator: (request: FastifyRequest) => request.session.userId }),
    });
    return async (request, reply) => {
      const usage = await count(request);
      if (usage.isAllowed || !usage.isExceeded) return;
      void reply.header("retry-after", usage.ttlInSeconds);
      throw new RefusedError("tooManyRequests", "Too many requests. Wait a minute.");
    };
  }
  return {
    perUser: limit(1, "user"),
    reserving: limit(0.1, "user"),
    perAddress: limit(2, "address"),
    signingIn: limit(0.2, "address"),
  };
}
