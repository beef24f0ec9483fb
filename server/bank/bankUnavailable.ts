import { RefusedError } from "@domain/refusal";

/** Two calls to the bank must fit in the 8 seconds that the app waits for an answer. */
export const BANK_TIMEOUT_MS = 3500;

/** The bank gave no usable answer, so what it did with the request is not known. */
export function bankUnavailable(detail: string, cause?: unknown): RefusedError {
  const error = new RefusedError("bankUnavailable", `The bank is not available: ${detail}.`);
  error.cause = cause;
  return error;
}
