import { mkdir } from "node:fs/promises";
import { join } from "node:path";

import { InputError } from "@domain/inputError";
import { lock } from "proper-lockfile";

const STALE_AFTER_MS = 8000;
const RETRY_EVERY_MS = 250;
// A little longer than a killed process's lock takes to go stale.
const RETRIES = (STALE_AFTER_MS + 2000) / RETRY_EVERY_MS;

/** Two processes on one embedded database silently lose rows. Resolves to the unlock function. */
export async function lockDataFolder(dataDir: string): Promise<() => Promise<void>> {
  try {
    await mkdir(dataDir, { recursive: true });
    return await lock(dataDir, {
      lockfilePath: join(dataDir, "lock"),
      stale: STALE_AFTER_MS,
      update: 1000,
      retries: { retries: RETRIES, factor: 1, minTimeout: RETRY_EVERY_MS },
    });
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new InputError(
      code === "ELOCKED"
        ? `The data folder ${dataDir} is in use by another process. Stop it, or set another DATA_DIR.`
        : `Cannot use the data folder ${dataDir}: ${message}`,
    );
  }
}
