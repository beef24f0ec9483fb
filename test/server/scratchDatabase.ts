import { randomBytes } from "node:crypto";

import { Client } from "pg";

export const POSTGRES_URL = process.env.TEST_DATABASE_URL || undefined;

export async function runSql(connectionString: string, statement: string): Promise<unknown[]> {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database beside the one in `serverUrl`. */
export async function createScratchDatabase(
  serverUrl: string,
): Promise<{ url: string; drop(): Promise<unknown> }> {
  const name = `atm_finder_test_${randomBytes(6).toString("hex")}`;
  await runSql(serverUrl, `create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href;
  return { url, drop: () => runSql(serverUrl, `drop database ${name} with (force)`) };
}
