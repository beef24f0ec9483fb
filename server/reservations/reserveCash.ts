import { CENTS_PER_EURO, findAmountFault, maxAmountCents, type TAmountFault } from "@domain/amount";
import type { Card } from "@domain/card";
import { isActive } from "@domain/lifecycle";
import { RefusedError } from "@domain/refusal";
import { RESERVATION_LIFETIME_MS, type ReservationRequest } from "@domain/reservation";
import type { User } from "@domain/user";

import { later } from "../clock";
import type { TReservationRow } from "../db/schema";
import type { IServices } from "../services";
import { abandon, DRAFT_LIFETIME_MS, isHoldOpen, isOverdue } from "./holdRules";

const AMOUNT_FAULTS: Record<TAmountFault, string> = {
  amountTooLow: "The amount must be at least 10 euros.",
  amountNotMultiple: "The amount must be a multiple of 10 euros.",
  amountTooHigh: "The amount is over the card's limit.",
};

/** The draft is stored before the bank is asked, so no hold exists that the database lacks. */
export async function reserveCash(
  services: IServices,
  user: User,
  request: ReservationRequest,
  idempotencyKey: string | undefined,
): Promise<TReservationRow> {
  const findEarlier = async (): Promise<TReservationRow | undefined> =>
    idempotencyKey ? services.reservations.findByKey(user.id, idempotencyKey) : undefined;

  const row =
    (await findEarlier()) ??
    (await insertDraft(services, user, request, idempotencyKey).catch(async (error: unknown) => {
      // What stood in the way may be this very request, sent twice at once.
      const twin = await findEarlier();
      if (!twin) throw error;
      return twin;
    }));
  if (!isSameRequest(row, request)) {
    throw new RefusedError("badRequest", "This Idempotency-Key was used for another request.");
  }
  return row.state === "draft" ? placeHold(services, user, row) : row;
}

function isSameRequest(row: TReservationRow, request: ReservationRequest): boolean {
  return (
    row.requestedAtmId === request.atmId &&
    row.cardId === request.cardId &&
    row.amountCents === request.amountCents
  );
}

function alreadyActive(): RefusedError {
  return new RefusedError("reservationActive", "You already have an active reservation.");
}

async function insertDraft(
  services: IServices,
  user: User,
  { atmId, cardId, amountCents }: ReservationRequest,
  idempotencyKey: string | undefined,
): Promise<TReservationRow> {
  await settlePrevious(services, user.id);
  const atm = services.atms.requireAvailable(atmId);
  const cards = await services.bank.cards(user.bankCustomerId);
  const card = requireCover(cards, cardId, amountCents);
  const now = services.clock();
  const draft = await services.reservations.insert({
    userId: user.id,
    idempotencyKey,
    requestedAtmId: atmId,
    atm,
    cardId,
    cardType: card.type,
    cardLast4: card.last4,
    amountCents,
    createdAt: now,
    expiresAt: later(now, RESERVATION_LIFETIME_MS),
    nextCheckAt: later(now, DRAFT_LIFETIME_MS),
  });
  if (!draft) throw alreadyActive();
  return draft;
}

/** A new hold waits until the bank has confirmed that the last one is gone. */
async function settlePrevious(
  { reservations, holds, clock }: IServices,
  userId: string,
): Promise<void> {
  const previous = await reservations.newest(userId);
  if (!previous) return;
  const isOverdueNow = isOverdue(previous, clock());
  if (isActive(previous.state) && !isOverdueNow) throw alreadyActive();
  if (isOverdueNow || isHoldOpen(previous)) await holds.release(previous);
}

function requireCover(cards: Card[], cardId: string, amountCents: number): Card {
  const card = cards.find(({ id }) => id === cardId);
  if (!card?.eligible) throw new RefusedError("cardNotEligible", "This card cannot be used.");
  const maxCents = maxAmountCents(card);
  const fault = findAmountFault(amountCents, maxCents);
  if (!fault) return card;
  const message = `${AMOUNT_FAULTS[fault]} The maximum is ${maxCents / CENTS_PER_EURO} euros.`;
  throw new RefusedError(fault, message, maxCents);
}

async function placeHold(
  { reservations, holds, bank, clock }: IServices,
  user: User,
  draft: TReservationRow,
): Promise<TReservationRow> {
  let failure: unknown = new RefusedError("bankRefused", "The bank did not keep the hold.");
  const row = await bank
    .placeHold(draft.id, {
      customerId: user.bankCustomerId,
      cardId: draft.cardId,
      atmId: draft.atm.id,
      amountCents: draft.amountCents,
      currency: "EUR",
      language: user.language,
      expiresAt: draft.expiresAt.toISOString(),
    })
    .then(
      (report) => holds.apply(draft, report),
      (error: unknown) => {
        failure = error;
        return reservations.change(draft, (current) => abandon(current, clock()));
      },
    );
  // A webhook or a twin request may have settled the draft first, either way.
  if (!row.wasPlaced) throw failure;
  return row;
}
