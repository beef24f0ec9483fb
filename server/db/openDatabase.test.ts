import { mkdir, readdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { scratchFiles } from "@test/regionFixtures";
import { createScratchDatabase, POSTGRES_URL, runSql } from "@test/server/scratchDatabase";
import { sql } from "drizzle-orm";
import { describe, expect, it, onTestFinished } from "vitest";

import { openDatabase } from "./openDatabase";
import { users } from "./schema";

describe("the embedded database", () => {
  const scratch = scratchFiles();

  it("starts afresh after a first start that was cut short", async () => {
    const dataDir = scratch.path("data");
    await mkdir(join(dataDir, "database.new/half"), { recursive: true });
    await writeFile(join(dataDir, "database.new/half/PG_VERSION"), "18");
    const database = await openDatabase({ dataDir });
    onTestFinished(database.close);
    expect(await database.drizzle.select().from(users)).toEqual([]);
    expect(await readdir(dataDir)).toEqual(["database"]);
  });

  it("explains a damaged folder", async () => {
    const dataDir = scratch.path("data");
    await mkdir(join(dataDir, "database"), { recursive: true });
    await writeFile(join(dataDir, "database/PG_VERSION"), "1");
    await expect(openDatabase({ dataDir })).rejects.toThrow("Restore a backup");
  });
});

describe.runIf(POSTGRES_URL)("PostgreSQL", () => {
  async function emptyDatabase() {
    const scratch = await createScratchDatabase(POSTGRES_URL!);
    onTestFinished(async () => void (await scratch.drop()));
    return scratch.url;
  }

  it("explains a database that another program uses", async () => {
    const databaseUrl = await emptyDatabase();
    await runSql(databaseUrl, "create table users (id integer)");
    await expect(openDatabase({ databaseUrl })).rejects.toThrow(
      /"users" already exists. The server needs a database of its own/,
    );
  });

  it("gives up a connection that stays silent, and goes on with another", async () => {
    const { drizzle, close } = await openDatabase({ databaseUrl: await emptyDatabase() });
    onTestFinished(close);
    await expect(drizzle.execute(sql`select pg_sleep(600)`)).rejects.toThrow();
    expect(await drizzle.select().from(users)).toEqual([]);
  });
});
