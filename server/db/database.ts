import { fileURLToPath } from "node:url";

import { InputError } from "@domain/inputError";
import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

import { installation } from "./schema";

export type TDrizzle = PgDatabase<PgQueryResultHKT>;

export interface IDatabase {
  drizzle: TDrizzle;
  /** Other processes may write to it. */
  isShared: boolean;
  close(): Promise<void>;
}

export const ADVISORY_LOCKS = { migrations: 1, atmStatuses: 2 } as const;

export const MIGRATIONS = {
  migrationsFolder: fileURLToPath(new URL("./migrations", import.meta.url)),
};

/** Marks a new database as the sandbox's or a real bank's, and refuses one of the other kind. */
export async function claimDatabase({ drizzle }: IDatabase, isSandbox: boolean): Promise<void> {
  await drizzle.insert(installation).values({ isSandbox }).onConflictDoNothing();
  const [owner] = await drizzle.select().from(installation);
  if (owner.isSandbox === isSandbox) return;
  const kind = owner.isSandbox ? "the sandbox" : "a production server";
  throw new InputError(`This database belongs to ${kind}. Set another DATABASE_URL or DATA_DIR.`);
}
