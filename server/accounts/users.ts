import { DEFAULT_PREFERENCES, type Preferences, type User } from "@domain/user";
import { eq, sql } from "drizzle-orm";

import type { TBankCustomer } from "../bank/protocol";
import type { TDrizzle } from "../db/database";
import { users } from "../db/schema";

function toUser({ preferences, ...identity }: typeof users.$inferSelect): User {
  return {
    ...DEFAULT_PREFERENCES,
    ...preferences,
    ...identity,
    hasSavedPreferences: preferences !== null,
  };
}

export class Users {
  constructor(private readonly drizzle: TDrizzle) {}

  /** The customer's user, created at the first sign-in. */
  async admit({ customerId, name }: TBankCustomer): Promise<User> {
    const [row] = await this.drizzle
      .insert(users)
      .values({ bankCustomerId: customerId, name })
      .onConflictDoUpdate({ target: users.bankCustomerId, set: { name: name ?? null } })
      .returning();
    return toUser(row);
  }

  async get(id: string): Promise<User> {
    const [row] = await this.drizzle.select().from(users).where(eq(users.id, id));
    return toUser(row);
  }

  async savePreferences(id: string, changes: Partial<Preferences>): Promise<User> {
    const merged = sql`coalesce(${users.preferences}, '{}') || ${JSON.stringify(changes)}::text::jsonb`;
    const [row] = await this.drizzle
      .update(users)
      .set({ preferences: merged })
      .where(eq(users.id, id))
      .returning();
    return toUser(row);
  }
}
