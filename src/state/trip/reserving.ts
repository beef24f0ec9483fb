import { attempt } from "@config/logger";
import { isActive } from "@domain/lifecycle";
import { RefusedError } from "@domain/refusal";
import type { Reservation, ReservationRequest } from "@domain/reservation";
import { isRefusal, OfflineError, UnreachableError } from "@services/bank/bankApi";
import { randomUUID } from "expo-crypto";

import { bank } from "../account/bank";
import { useConnection } from "../connection";
import {
  fetchOpenReservation,
  resumeFound,
  seekOpenReservation,
  stopSeeking,
  takeUp,
} from "./openReservation";
import { tick } from "./tick";

/** A request that timed out may still be on its way through the server and the bank. */
const LATE_CREATION_MS = 60_000;

/** The last request that got no answer. Asking for the same again reuses its key. */
let unanswered: { request: ReservationRequest; key: string } | null = null;

function isSameRequest(a: ReservationRequest, b: ReservationRequest): boolean {
  return a.atmId === b.atmId && a.cardId === b.cardId && a.amountCents === b.amountCents;
}

async function send(request: ReservationRequest): Promise<Reservation> {
  const earlierKey =
    unanswered && isSameRequest(unanswered.request, request) ? unanswered.key : null;
  const key = earlierKey ?? randomUUID();
  unanswered = { request, key };
  const reservation = await bank().reserve(request, key);
  if (reservation.state === "draft") throw new UnreachableError("The bank has not answered yet");
  unanswered = null;
  if (isActive(reservation.state)) return reservation;
  // The earlier attempt made a reservation that has since ended, and the user wants a new one.
  if (earlierKey) return send(request);
  throw new RefusedError("bankRefused", "The reservation ended at once");
}

/** After a failure that may hide a reservation: finds it, or goes on looking and rethrows. */
async function recover(request: ReservationRequest, error: unknown): Promise<Reservation> {
  if (error instanceof RefusedError) unanswered = null;
  const mayExist =
    error instanceof UnreachableError ||
    isRefusal(error, "reservationActive", "serverError", "bankUnavailable");
  if (!mayExist) throw error;
  const open = await attempt("look for the reservation", fetchOpenReservation());
  if (!open) {
    seekOpenReservation(LATE_CREATION_MS);
    throw error;
  }
  unanswered = null;
  if (isSameRequest(open, request)) return open;
  resumeFound(open);
  throw new RefusedError("reservationActive", "Another reservation is active");
}

/** Safe to call twice: it never makes a second hold. */
export async function reserveCash(request: ReservationRequest): Promise<void> {
  if (!useConnection.getState().isOnline) throw new OfflineError("Reserving needs a connection");
  stopSeeking();
  try {
    takeUp(await send(request).catch((error: unknown) => recover(request, error)));
  } finally {
    tick(Date.now());
  }
}
