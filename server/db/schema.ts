import type { Atm, AtmStatus } from "@domain/atm";
import type { Card } from "@domain/card";
import { ACTIVE_STATES } from "@domain/lifecycle";
import type { ReservationState } from "@domain/reservation";
import type { Preferences } from "@domain/user";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import type { TBankEvent, THoldState } from "../bank/protocol";

const INSTANT = { withTimezone: true } as const;
const ACTIVE_STATE_LIST = sql.raw(ACTIVE_STATES.map((state) => `'${state}'`).join(", "));

/** One row, which keeps the sandbox's customers and a real bank's out of each other's database. */
export const installation = pgTable("installation", {
  id: integer().primaryKey().default(1),
  isSandbox: boolean().notNull(),
});

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  bankCustomerId: text().notNull().unique(),
  name: text(),
  /** Only what the user has saved; null until then. */
  preferences: jsonb().$type<Partial<Preferences>>(),
});

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index("sessions_by_expiry").on(table.expiresAt)],
);

export const atmStatuses = pgTable(
  "atm_statuses",
  {
    atmId: text().primaryKey(),
    status: text().$type<AtmStatus>().notNull(),
    /** The bank's count for this ATM, which puts its messages in order. */
    version: bigint({ mode: "number" }).notNull(),
    updatedAt: timestamp(INSTANT).notNull(),
    /** Our count over all ATMs, by which a process learns what it has missed. */
    revision: integer().notNull(),
  },
  (table) => [index("atm_statuses_by_revision").on(table.revision)],
);

export const reservations = pgTable(
  "reservations",
  {
    id: uuid().primaryKey().defaultRandom(),
    ordinal: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    /** Raised by each change, so that of two racing changes one starts again. */
    revision: integer().notNull().default(0),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    idempotencyKey: text(),
    requestedAtmId: text().notNull(),
    /** A copy, so that history outlives the ATM's place in the bank's list. */
    atm: json().$type<Atm>().notNull(),
    cardId: text().notNull(),
    cardType: text().$type<Card["type"]>().notNull(),
    cardLast4: text().notNull(),
    amountCents: integer().notNull(),
    state: text().$type<ReservationState>().notNull().default("draft"),
    failureReason: text(),
    createdAt: timestamp(INSTANT).notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
    /** False for an attempt that never became a reservation, which history leaves out. */
    wasPlaced: boolean().notNull().default(false),
    isCancelRequested: boolean().notNull().default(false),
    holdState: text().$type<THoldState | "unknown">().notNull().default("unknown"),
    holdVersion: bigint({ mode: "number" }).notNull().default(0),
    events: json().$type<TBankEvent[]>().notNull().default([]),
    /** When to ask the bank next; null once nothing more can happen. */
    nextCheckAt: timestamp(INSTANT),
  },
  (table) => [
    uniqueIndex("one_active_reservation_per_user")
      .on(table.userId)
      .where(sql`${table.state} in (${ACTIVE_STATE_LIST})`),
    uniqueIndex("one_open_hold_per_user")
      .on(table.userId)
      .where(sql`${table.holdState} in ('unknown', 'held')`),
    uniqueIndex("reservations_by_idempotency_key").on(table.userId, table.idempotencyKey),
    index("reservations_by_user").on(table.userId, table.ordinal),
    index("reservations_to_check")
      .on(table.nextCheckAt)
      .where(sql`${table.nextCheckAt} is not null`),
  ],
);

/** Written as in the index, so that a prepared query can use it. */
export const IS_ACTIVE = sql`${reservations.state} in (${ACTIVE_STATE_LIST})`;

export type TReservationRow = typeof reservations.$inferSelect;
export type TReservationDraft = typeof reservations.$inferInsert;
