import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { addApi } from "@server/api/addApi";
import { createApp } from "@server/api/createApp";
import { lockDataFolder } from "@server/db/dataFolderLock";
import { claimDatabase } from "@server/db/database";
import { openDatabase } from "@server/db/openDatabase";
import { startWithCleanUp, type IRunningServer } from "@server/lifetime";
import { listen } from "@server/listener";
import { loadRegion } from "@server/region/loadRegion";
import type { IRegion } from "@server/region/region";
import { readSettings } from "@server/settings";
import { startUpkeep } from "@server/upkeep";
import type { FastifyInstance } from "fastify";

import { addBankRoutes } from "./bank/bankRoutes";
import { Ledger } from "./bank/ledger";
import { createMovableClock } from "./bank/movableClock";
import { webhookSender } from "./bank/sendWebhook";
import { addControlRoutes } from "./controlRoutes";
import { sandboxBankSettings, sandboxSettingsSchema, type ISandboxPlace } from "./sandboxSettings";
import { addSignInRoutes } from "./signIn/signInRoutes";

interface ISandboxOptions extends ISandboxPlace {
  /** Adds routes of the caller's own, such as the demo page. */
  extend?(app: FastifyInstance, region: IRegion): void | Promise<void>;
}

async function loadDemoTown(): Promise<IRegion> {
  const { buildDemoTown } = await import("./town/demoTown");
  const folder = await mkdtemp(join(tmpdir(), "atm-finder-town-"));
  try {
    await buildDemoTown(join(folder, "region"));
    return await loadRegion(join(folder, "region"));
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** The real server and the sandbox bank on one port. They talk only over HTTP, as real ones do. */
export function startSandbox(options: ISandboxOptions): Promise<IRunningServer> {
  const { port, regionDir, dataDir, extend } = options;
  return startWithCleanUp(async (onClose) => {
    const given = readSettings(sandboxSettingsSchema);
    const listener = await listen(given.HOST, port);
    onClose(listener.close);
    const origin = given.PUBLIC_URL ? new URL(given.PUBLIC_URL).origin : listener.url;
    const settings = { ...given, ...sandboxBankSettings(origin) };
    const region = await (regionDir ? loadRegion(regionDir) : loadDemoTown());
    if (dataDir) onClose(await lockDataFolder(dataDir));
    const database = await openDatabase({ databaseUrl: settings.DATABASE_URL, dataDir });
    onClose(database.close);
    await claimDatabase(database, true);

    const { now: clock, moveTo } = createMovableClock(dataDir);
    const ledger = new Ledger(region.atms, clock, dataDir);
    const app = createApp(settings);
    const parts = { settings, isSandbox: true, database, region, clock, fetch };
    const services = await addApi(app, parts);
    await addBankRoutes(app, ledger, settings.BANK_API_KEY);
    await addSignInRoutes(app, ledger, settings);
    addControlRoutes(app, {
      ledger,
      sendWebhook: webhookSender(listener.url, settings.BANK_WEBHOOK_SECRET, clock),
      async moveClock(time) {
        moveTo(time);
        while (await services.holds.checkDue());
      },
    });
    await extend?.(app, region);
    await app.ready();

    listener.serve(app.routing);
    // Once more, so that requests under way finish before the database closes.
    onClose(() => listener.close().then(() => app.close()));
    onClose(startUpkeep(services));
    return listener.url;
  });
}
