import { Socket } from "node:net";

import { InputError } from "@domain/inputError";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Client, Pool, type ClientConfig } from "pg";

import { ADVISORY_LOCKS, MIGRATIONS, type IDatabase } from "./database";

const CONNECT_TIMEOUT_MS = 5000;
const IDLE_TIMEOUT_MS = 10_000;
const SILENCE_TIMEOUT_MS = 12_000;

// The query under way fails too; without a listener, a broken connection ends the process.
const ignore = (): void => undefined;

/**
 * After a failover a connection can stay silent for many minutes, and no hold would be released
 * meanwhile. A query time-out would hand it back to the pool, perhaps inside a transaction.
 */
function socketThatGivesUp(): Socket {
  const socket = new Socket();
  return socket.setTimeout(SILENCE_TIMEOUT_MS, () => socket.destroy());
}

function reasonOf(error: unknown): string {
  const { cause, message, code } = error as NodeJS.ErrnoException;
  return cause ? reasonOf(cause) : message || String(code);
}

async function connect(config: ClientConfig): Promise<Client> {
  try {
    const client = new Client(config).on("error", ignore);
    await client.connect();
    return client;
  } catch (error) {
    throw new InputError(`Cannot connect to DATABASE_URL: ${reasonOf(error)}.`);
  }
}

async function applyMigrations(config: ClientConfig): Promise<void> {
  const client = await connect(config);
  try {
    // Processes that start together take turns. Closing the connection frees the lock.
    await client.query("select pg_advisory_lock($1)", [ADVISORY_LOCKS.migrations]);
    await migrate(drizzle({ client }), MIGRATIONS);
  } catch (error) {
    throw new InputError(
      `Cannot set up the tables in DATABASE_URL: ${reasonOf(error)}. The server needs a database of its own, which its user owns.`,
    );
  } finally {
    await client.end();
  }
}

export async function openPostgres(connectionString: string): Promise<IDatabase> {
  const config = { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS };
  await applyMigrations(config);
  const pool = new Pool({
    ...config,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    stream: socketThatGivesUp,
  });
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
  return {
    drizzle: drizzle({ client: pool, casing: "snake_case" }),
    isShared: true,
    close: () => pool.end(),
  };
}
