import { HISTORY_PAGE_SIZE } from "@domain/reservation";
import { and, desc, eq, inArray, lt, lte, sql, type SQL } from "drizzle-orm";

import type { IDatabase } from "../db/database";
import { reservations, type TReservationDraft, type TReservationRow } from "../db/schema";
import { RowCache } from "../db/rowCache";

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** Most changes only set the next check, so the other columns are left alone. */
function differences(before: TReservationRow, after: TReservationRow): Partial<TReservationRow> {
  const isChanged = ([field, value]: [string, unknown]): boolean =>
    before[field as keyof TReservationRow] !== value;
  return Object.fromEntries(Object.entries(after).filter(isChanged));
}

export class ReservationStore {
  private readonly drizzle;
  private readonly cache;
  private readonly selectById;

  constructor(database: IDatabase) {
    this.drizzle = database.drizzle;
    this.cache = new RowCache<TReservationRow>(database);
    this.selectById = this.drizzle
      .select()
      .from(reservations)
      .where(eq(reservations.id, sql.placeholder("id")))
      .prepare("reservation_by_id");
  }

  async find(id: string): Promise<TReservationRow | undefined> {
    if (!UUID.test(id)) return undefined;
    return this.cache.get(id) ?? (await this.selectById.execute({ id })).at(0);
  }

  findByKey(userId: string, idempotencyKey: string): Promise<TReservationRow | undefined> {
    return this.newest(userId, eq(reservations.idempotencyKey, idempotencyKey));
  }

  /** Only a user's newest reservation can be active, or have a hold that is still open. */
  async newest(userId: string, condition?: SQL): Promise<TReservationRow | undefined> {
    return (await this.newestFirst(userId, 1, condition)).at(0);
  }

  history(userId: string, before?: TReservationRow): Promise<TReservationRow[]> {
    const isOlder = before && lt(reservations.ordinal, before.ordinal);
    const condition = and(eq(reservations.wasPlaced, true), isOlder);
    return this.newestFirst(userId, HISTORY_PAGE_SIZE, condition);
  }

  /** Undefined when the user already has an active reservation, an open hold or this key. */
  async insert(draft: TReservationDraft): Promise<TReservationRow | undefined> {
    const rows = await this.drizzle
      .insert(reservations)
      .values(draft)
      .onConflictDoNothing()
      .returning();
    return rows.length > 0 ? this.remember(rows[0]) : undefined;
  }

  /** Saves `decide(row)`. If the row has changed meanwhile, it decides again on the newer one. */
  async change(
    row: TReservationRow,
    decide: (current: TReservationRow) => TReservationRow,
  ): Promise<TReservationRow> {
    const { id, revision } = row;
    const next = { ...decide(row), revision: revision + 1 };
    const saved = await this.drizzle
      .update(reservations)
      .set(differences(row, next))
      .where(and(eq(reservations.id, id), eq(reservations.revision, revision)))
      .returning({ id: reservations.id });
    if (saved.length > 0) return this.remember(next);
    const [current] = await this.selectById.execute({ id });
    return this.change(current, decide);
  }

  /** Takes rows that are due a check. If this process dies, they are due again at `leaseEnd`. */
  claimDue(now: Date, leaseEnd: Date, limit: number): Promise<TReservationRow[]> {
    const due = this.drizzle
      .select({ id: reservations.id })
      .from(reservations)
      .where(lte(reservations.nextCheckAt, now))
      .orderBy(reservations.nextCheckAt)
      .limit(limit)
      .for("update", { skipLocked: true });
    return this.drizzle
      .update(reservations)
      .set({ nextCheckAt: leaseEnd })
      .where(inArray(reservations.id, due))
      .returning();
  }

  private newestFirst(userId: string, limit: number, condition?: SQL): Promise<TReservationRow[]> {
    return this.drizzle
      .select()
      .from(reservations)
      .where(and(eq(reservations.userId, userId), condition))
      .orderBy(desc(reservations.ordinal))
      .limit(limit);
  }

  private remember(row: TReservationRow): TReservationRow {
    this.cache.keep(row.id, row);
    return row;
  }
}
