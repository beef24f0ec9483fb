import { hash, randomBytes } from "node:crypto";

import { eq, lte, sql } from "drizzle-orm";

import { LATEST_STATUS_REVISION } from "../atms/atmDirectory";
import { later, type TClock } from "../clock";
import type { IDatabase } from "../db/database";
import { sessions } from "../db/schema";
import { WrittenRows } from "../db/writtenRows";

const SESSION_LIFETIME_MS = 12 * 60 * 60_000;

export interface ISession {
  tokenHash: string;
  userId: string;
  expiresAt: Date;
  /** Read along with the token, so that live ATM status costs no query of its own. */
  statusRevision: number;
}

/** Bearer tokens. Only their hashes are stored, so a copy of the database signs nobody in. */
export class Sessions {
  private readonly written;
  private readonly selectByHash;

  constructor(
    private readonly database: IDatabase,
    private readonly clock: TClock,
  ) {
    this.written = new WrittenRows<ISession>(database);
    const { tokenHash, userId, expiresAt } = sessions;
    this.selectByHash = database.drizzle
      .select({ tokenHash, userId, expiresAt, statusRevision: LATEST_STATUS_REVISION })
      .from(sessions)
      .where(eq(tokenHash, sql.placeholder("tokenHash")))
      .prepare("session_by_hash");
  }

  async open(userId: string): Promise<string> {
    const token = randomBytes(32).toString("base64url");
    const expiresAt = later(this.clock(), SESSION_LIFETIME_MS);
    const session = { tokenHash: hash("sha256", token), userId, expiresAt };
    await this.database.drizzle.insert(sessions).values(session);
    this.written.keep(session.tokenHash, { ...session, statusRevision: 0 });
    return token;
  }

  async find(token: string): Promise<ISession | undefined> {
    const tokenHash = hash("sha256", token);
    const session =
      this.written.get(tokenHash) ?? (await this.selectByHash.execute({ tokenHash })).at(0);
    return session && session.expiresAt > this.clock() ? session : undefined;
  }

  async revoke({ tokenHash }: ISession): Promise<void> {
    this.written.forget(tokenHash);
    await this.database.drizzle.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
  }

  async deleteExpired(): Promise<void> {
    await this.database.drizzle.delete(sessions).where(lte(sessions.expiresAt, this.clock()));
  }
}
