// What the bank's word and the passing of time mean for a reservation.
import type { Atm } from "@domain/atm";
import { isActive, nextState, type TLifecycleEvent } from "@domain/lifecycle";

import type { TBankEvent, THoldReport } from "../bank/protocol";
import { later } from "../clock";
import type { TReservationRow } from "../db/schema";

/** A draft still unanswered after this long was left by a process that died. */
export const DRAFT_LIFETIME_MS = 15_000;
const CHECK_ON_THE_WAY_MS = 30_000;
const CHECK_AT_MACHINE_MS = 3000;
const RETRY_RELEASE_MS = 5000;
const WAIT_FOR_CARD_AFTER_EXPIRY_MS = 10 * 60_000;

/** The row after an event, or unchanged where the lifecycle does not allow it. */
export function after(row: TReservationRow, event: TLifecycleEvent): TReservationRow {
  return { ...row, state: nextState(row.state, event) ?? row.state };
}

export function isHoldOpen({ holdState }: TReservationRow): boolean {
  return holdState === "unknown" || holdState === "held";
}

export function isOverdue(row: TReservationRow, now: Date): boolean {
  return isActive(row.state) && now >= row.expiresAt;
}

export function needsRelease(row: TReservationRow, now: Date): boolean {
  const isUnwanted = !isActive(row.state) || row.isCancelRequested || isOverdue(row, now);
  return isUnwanted && isHoldOpen(row);
}

/** Gives up a draft. Its hold may exist, so it is released; its key is free for another try. */
export function abandon(row: TReservationRow, now: Date): TReservationRow {
  if (row.state !== "draft") return row;
  return { ...fail(row, "notPlaced"), idempotencyKey: null, nextCheckAt: now };
}

/** A hold ends once, so its end counts whatever the version: a bank that forgot it starts at 1. */
export function isNews(row: TReservationRow, { state, version }: THoldReport): boolean {
  const isLater = version > row.holdVersion;
  return state === "held" ? isLater && isHoldOpen(row) : isLater || isHoldOpen(row);
}

/** Takes in a report, unless a later one came first. `atm` is the one that the report names. */
export function absorb(
  row: TReservationRow,
  report: THoldReport,
  atm: Atm | undefined,
): TReservationRow {
  if (!isNews(row, report)) return row;
  const { state } = report;
  const holdVersion = Math.max(report.version, row.holdVersion);
  const events = report.events.length > row.events.length ? report.events : row.events;
  let next: TReservationRow = { ...row, holdState: state, holdVersion, events };
  if (row.state === "draft" && state !== "released") {
    next = { ...after(next, "holdPlaced"), wasPlaced: true };
  }
  const hasMoved = atm !== undefined && atm.id !== row.atm.id;
  if (hasMoved) next = { ...after(next, "move"), atm };
  // After a move, a new step may still be the last machine's.
  const hasNewStep = !hasMoved && events.slice(row.events.length).some(({ step }) => step);
  return hasNewStep || isCardInside(events) ? after(next, "arrive") : next;
}

/** Ends the reservation if what is known calls for it, and says when to ask the bank again. */
export function conclude(row: TReservationRow, now: Date): TReservationRow {
  const next = row.holdState === "dispensed" ? followCash(row, now) : followHold(row, now);
  return { ...next, nextCheckAt: nextCheckAt(next, now) };
}

function followCash(row: TReservationRow, now: Date): TReservationRow {
  const isVisitOver = row.events.some(({ kind }) => kind === "result" || kind === "error");
  const isCashInTray = isActive(row.state) && !isVisitOver && !isOverdue(row, now);
  if (isCashInTray) return { ...after(row, "arrive"), isCancelRequested: false };
  return { ...after(row, "cashTaken"), failureReason: null, wasPlaced: true };
}

function followHold(row: TReservationRow, now: Date): TReservationRow {
  if (!isActive(row.state)) return row;
  const isReleased = row.holdState === "released";
  if (row.state === "draft") {
    const isLost = isReleased || now >= later(row.createdAt, DRAFT_LIFETIME_MS);
    return isLost ? abandon(row, now) : row;
  }
  const error = row.events.find(({ kind }) => kind === "error");
  if (error) return fail(row, error.code ?? "machineError");
  if (isReleased && row.isCancelRequested) return after(row, "cancel");
  if (isOverdue(row, now)) return after(row, "expire");
  return isReleased ? fail(row, "releasedByBank") : row;
}

function fail(row: TReservationRow, failureReason: string): TReservationRow {
  return { ...after(row, "fail"), failureReason };
}

function isCardInside(events: TBankEvent[]): boolean {
  return events.findLast(({ card }) => card)?.card === "inMachine";
}

function nextCheckAt(row: TReservationRow, now: Date): Date | null {
  if (needsRelease(row, now)) return later(now, RETRY_RELEASE_MS);
  if (row.state === "draft") return later(row.createdAt, DRAFT_LIFETIME_MS);
  if (isActive(row.state)) {
    const next = later(now, row.state === "atAtm" ? CHECK_AT_MACHINE_MS : CHECK_ON_THE_WAY_MS);
    return next < row.expiresAt ? next : row.expiresAt;
  }
  // The machine's prompts matter until the card is back, even after the reservation has ended.
  const isWaitingForCard =
    isCardInside(row.events) && now < later(row.expiresAt, WAIT_FOR_CARD_AFTER_EXPIRY_MS);
  return isWaitingForCard ? later(now, CHECK_AT_MACHINE_MS) : null;
}
