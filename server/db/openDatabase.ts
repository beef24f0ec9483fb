import type { IDatabase } from "./database";

interface IDatabasePlace {
  databaseUrl?: string;
  /** The caller holds this folder's lock. With neither field, the data stays in memory. */
  dataDir?: string;
}

/** Opens the database and brings its tables up to date. Only the driver in use is loaded. */
export async function openDatabase({ databaseUrl, dataDir }: IDatabasePlace): Promise<IDatabase> {
  return databaseUrl
    ? (await import("./postgres")).openPostgres(databaseUrl)
    : (await import("./embedded")).openEmbedded(dataDir);
}
