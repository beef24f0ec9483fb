import { isActive } from "@domain/lifecycle";
import { RefusedError } from "@domain/refusal";
import type { Reservation } from "@domain/reservation";
import type { User } from "@domain/user";

import type { ISession } from "../accounts/sessions";
import type { TReservationRow } from "../db/schema";
import type { IServices } from "../services";
import { after, conclude, isHoldOpen, isOverdue } from "./holdRules";

export function toReservation({ atms, clock }: IServices, row: TReservationRow): Reservation {
  const remainingMs = isActive(row.state) ? row.expiresAt.getTime() - clock().getTime() : 0;
  return {
    id: row.id,
    userId: row.userId,
    atmId: row.atm.id,
    cardId: row.cardId,
    amountCents: row.amountCents,
    currency: "EUR",
    state: row.state,
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
    failureReason: row.failureReason,
    remainingS: Math.max(0, Math.ceil(remainingMs / 1000)),
    atm: atms.refresh(row.atm),
    cardType: row.cardType,
    cardLast4: row.cardLast4,
  };
}

/** A reservation past its hour is never shown as active, even before the routine check. */
export async function upToDate(
  { holds, clock }: IServices,
  row: TReservationRow,
): Promise<TReservationRow> {
  return isOverdue(row, clock()) ? holds.check(row) : row;
}

export async function findOwn(
  services: IServices,
  { userId, activeReservation }: ISession,
  id: string,
): Promise<TReservationRow> {
  const row =
    activeReservation?.id === id ? activeReservation : await services.reservations.find(id);
  if (row?.userId === userId && row.wasPlaced) return upToDate(services, row);
  throw new RefusedError("notFound", "There is no such reservation.");
}

export function requireActive(row: TReservationRow): TReservationRow {
  if (isActive(row.state)) return row;
  throw new RefusedError("reservationEnded", "This reservation has ended.");
}

function requireNoCash(row: TReservationRow): TReservationRow {
  if (row.holdState !== "dispensed") return row;
  throw new RefusedError("cashAlreadyTaken", "The cash has already left the machine.");
}

export function advance(
  { reservations, clock }: IServices,
  row: TReservationRow,
  event: "start" | "arrive",
): Promise<TReservationRow> {
  return reservations.change(row, (current) =>
    conclude(after(requireActive(current), event), clock()),
  );
}

/** The bank's answer moves the reservation, so the two never name different machines for long. */
export async function move(
  { atms, bank, holds }: IServices,
  row: TReservationRow,
  atmId: string,
): Promise<TReservationRow> {
  requireActive(row);
  atms.requireAvailable(atmId);
  const report = await bank.changeHold(row.id, { atmId });
  return requireActive(requireNoCash(await holds.apply(row, report)));
}

/** The wish is stored first: if the bank does not answer now, the release is retried until it does. */
export async function cancel(
  { reservations, holds, clock }: IServices,
  row: TReservationRow,
): Promise<TReservationRow> {
  const requested = await reservations.change(row, (current) =>
    conclude({ ...current, isCancelRequested: true }, clock()),
  );
  return requireNoCash(isHoldOpen(requested) ? await holds.release(requested) : requested);
}

/** Lets the machine speak the user's new language. A failure leaves it the old one. */
export async function shareLanguage(
  { reservations, bank, logFailure }: IServices,
  { id, language }: User,
): Promise<void> {
  const row = await reservations.newest(id);
  if (row?.holdState !== "held") return;
  await bank
    .changeHold(row.id, { language })
    .catch((error: unknown) => logFailure("The bank was not told of a new language", error));
}
