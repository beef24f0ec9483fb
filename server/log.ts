import { RefusedError } from "@domain/refusal";
import type { FastifyBaseLogger } from "fastify";

export type TFailureLog = (what: string, error: unknown) => void;

/** Messages of other people's errors are left out: they can quote a query's values or a reply. */
function describe(error: unknown): object {
  if (error instanceof RefusedError) {
    return { code: error.code, message: error.message, cause: describe(error.cause) };
  }
  if (!(error instanceof Error)) return {};
  return {
    type: error.name,
    code: (error as NodeJS.ErrnoException).code,
    frames: error.stack?.match(/(?<=^ +at ).*/gm)?.slice(0, 5),
    cause: describe(error.cause),
  };
}

export function failureLog(logger: FastifyBaseLogger): TFailureLog {
  return (what, error) => logger.error({ failure: describe(error) }, what);
}
