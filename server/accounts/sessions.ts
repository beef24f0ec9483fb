import { hash, randomBytes } from "node:crypto";

import { and, eq, lte, sql } from "drizzle-orm";

import { LATEST_STATUS_REVISION } from "../atms/atmDirectory";
import { later, type TClock } from "../clock";
import type { IDatabase } from "../db/database";
import { IS_ACTIVE, reservations, sessions, type TReservationRow } from "../db/schema";
import { RowCache } from "../db/rowCache";

const SESSION_LIFETIME_MS = 12 * 60 * 60_000;

/** The last two fields are read along with the token, so that most requests cost one query. */
export interface ISession {
  tokenHash: string;
  userId: string;
  expiresAt: Date;
  statusRevision: number;
  activeReservation?: TReservationRow | null;
}

/** Bearer tokens. Only their hashes are stored, so a copy of the database signs nobody in. */
export class Sessions {
  private readonly cache;
  private readonly selectByHash;

  constructor(
    private readonly database: IDatabase,
    private readonly clock: TClock,
  ) {
    this.cache = new RowCache<ISession>(database);
    const { tokenHash, userId, expiresAt } = sessions;
    this.selectByHash = database.drizzle
      .select({
        tokenHash,
        userId,
        expiresAt,
        statusRevision: LATEST_STATUS_REVISION,
        activeReservation: reservations,
      })
      .from(sessions)
      .leftJoin(reservations, and(eq(reservations.userId, userId), IS_ACTIVE))
      .where(eq(tokenHash, sql.placeholder("tokenHash")))
      .prepare("session_by_hash");
  }

  async open(userId: string): Promise<string> {
    const token = randomBytes(32).toString("base64url");
    const expiresAt = later(this.clock(), SESSION_LIFETIME_MS);
    const session = { tokenHash: hash("sha256", token), userId, expiresAt };
    await this.database.drizzle.insert(sessions).values(session);
    this.cache.keep(session.tokenHash, { ...session, statusRevision: 0 });
    return token;
  }

  async find(token: string): Promise<ISession | undefined> {
    const tokenHash = hash("sha256", token);
    const session = this.cache.get(tokenHash) ?? (await this.read(tokenHash));
    return session && session.expiresAt > this.clock() ? session : undefined;
  }

  async revoke({ tokenHash }: ISession): Promise<void> {
    await this.database.drizzle.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    this.cache.forget(tokenHash);
  }

  async deleteExpired(): Promise<void> {
    await this.database.drizzle.delete(sessions).where(lte(sessions.expiresAt, this.clock()));
  }

  private async read(tokenHash: string): Promise<ISession | undefined> {
    const session = (await this.selectByHash.execute({ tokenHash })).at(0);
    if (session) this.cache.keep(tokenHash, { ...session, activeReservation: undefined });
    return session;
  }
}
