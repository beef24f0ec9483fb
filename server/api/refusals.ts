import { RefusedError, type Refusal, type RefusalCode } from "@domain/refusal";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";

import { failureLog } from "../log";

const UNPROCESSABLE = 422;
const STATUSES: Partial<Record<RefusalCode, number>> = {
  badRequest: 400,
  unauthorized: 401,
  signInRefused: 401,
  notFound: 404,
  reservationActive: 409,
  reservationEnded: 409,
  cashAlreadyTaken: 409,
  tooLarge: 413,
  tooManyRequests: 429,
  serverError: 500,
  bankUnavailable: 503,
};
const MAX_MESSAGE_LENGTH = 300;

function toRefusal(error: FastifyError | RefusedError): Refusal {
  if (error instanceof RefusedError) {
    return { code: error.code, message: error.message, maxAmountCents: error.maxAmountCents };
  }
  const { statusCode = 500, message } = error;
  if (statusCode >= 500) return { code: "serverError", message: "The server failed. Try again." };
  const code = statusCode === STATUSES.tooLarge ? "tooLarge" : "badRequest";
  return { code, message: message.slice(0, MAX_MESSAGE_LENGTH) };
}

/** Answers every failure, ours or Fastify's, as `{code, message}`. */
export function sendRefusal(
  error: FastifyError | RefusedError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = toRefusal(error);
  const status = STATUSES[refusal.code] ?? UNPROCESSABLE;
  if (status >= 500) {
    failureLog(request.log)(`${request.method} ${request.routeOptions.url} failed`, error);
  }
  void reply.status(status).send(refusal);
}
