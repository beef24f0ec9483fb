import { InputError } from "@domain/inputError";

import { addApi } from "./api/addApi";
import { createApp } from "./api/createApp";
import { lockDataFolder } from "./db/dataFolderLock";
import { claimDatabase } from "./db/database";
import { openDatabase } from "./db/openDatabase";
import { startWithCleanUp, type IRunningServer } from "./lifetime";
import { listen } from "./listener";
import { loadRegion } from "./region/loadRegion";
import type { TProductionSettings } from "./settings";
import { startUpkeep } from "./upkeep";

export function startServer(settings: TProductionSettings): Promise<IRunningServer> {
  const { HOST, PORT, REGION_DIR, DATA_DIR, DATABASE_URL } = settings;
  return startWithCleanUp(async (onClose) => {
    const listener = await listen(HOST, PORT);
    onClose(listener.close);
    const region = await loadRegion(REGION_DIR);
    if (region.atmSource === "map" || region.isDemoTown) {
      throw new InputError(
        `The ATMs in ${REGION_DIR} are not the bank's own. Import the region with --atms.`,
      );
    }
    if (!DATABASE_URL) onClose(await lockDataFolder(DATA_DIR));
    const database = await openDatabase({ databaseUrl: DATABASE_URL, dataDir: DATA_DIR });
    onClose(database.close);
    await claimDatabase(database, false);

    const app = createApp(settings);
    const clock = (): Date => new Date();
    const parts = { settings, isSandbox: false, database, region, clock, fetch };
    const services = await addApi(app, parts);
    await app.ready();
    listener.serve(app.routing);
    // Once more, so that requests under way finish before the database closes.
    onClose(listener.close);
    onClose(startUpkeep(services));
    return listener.url;
  });
}
