import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

import type { Atm } from "@domain/atm";
import { addBankRoutes } from "@sandbox/bank/bankRoutes";
import { toReport } from "@sandbox/bank/hold";
import { Ledger } from "@sandbox/bank/ledger";
import { webhookSender } from "@sandbox/bank/sendWebhook";
import { sandboxBankSettings } from "@sandbox/sandboxSettings";
import { createApp } from "@server/api/createApp";
import { listen } from "@server/listener";
import { commonSettingsSchema, readSettings } from "@server/settings";

import { callJson } from "./callJson";

export interface IServerProcess {
  url: string;
  /** Resolves to the exit code. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

interface ITestCustomer {
  token: string;
  cardId: string;
}

export interface ICluster {
  ledger: Ledger;
  startProcess(): Promise<IServerProcess>;
  newCustomer(server: IServerProcess): Promise<ITestCustomer>;
  reportHold(server: IServerProcess, reservationId: string): Promise<void>;
  close(): Promise<void>;
}

async function spawnServer(settings: Record<string, string>): Promise<IServerProcess> {
  const child = spawn(process.execPath, ["--import", "tsx", "cli/main.ts", "serve"], {
    env: { ...process.env, ...settings },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit").then(([code]) => code as number | null);
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      const address = line.match(/ready at (\S+)/)?.[1];
      if (address) resolve(address);
    });
    void exit.then(() => reject(new Error("The server did not start.")));
  });
  return {
    url,
    stop(signal) {
      child.kill(signal);
      return exit;
    },
  };
}

/** The sandbox bank in this process, for production servers in processes of their own. */
export async function startCluster(
  atms: readonly Atm[],
  place: { REGION_DIR: string; DATABASE_URL: string; DATA_DIR?: string },
): Promise<ICluster> {
  const clock = (): Date => new Date();
  const ledger = new Ledger(atms, clock);
  const listener = await listen("127.0.0.1", 0);
  const bankSettings = sandboxBankSettings(listener.url);
  const bank = createApp(readSettings(commonSettingsSchema, {}));
  await addBankRoutes(bank, ledger, bankSettings.BANK_API_KEY);
  await bank.ready();
  listener.serve(bank.routing);

  const settings = { ...bankSettings, ...place, PORT: "0", RATE_LIMIT_PER_MINUTE: "1000000" };
  const processes: IServerProcess[] = [];
  return {
    ledger,
    async startProcess() {
      const server = await spawnServer(settings);
      processes.push(server);
      return server;
    },
    async newCustomer({ url }) {
      const customerId = ledger.addCustomer();
      const code = ledger.issueShortcutCode(customerId);
      const { token } = (await callJson("POST", `${url}/auth/exchange`, { code })).body;
      return { token, cardId: ledger.cards(customerId)[0].id };
    },
    reportHold({ url }, reservationId) {
      const send = webhookSender(url, bankSettings.BANK_WEBHOOK_SECRET, clock);
      return send({ type: "hold", data: toReport(ledger.hold(reservationId)) });
    },
    async close() {
      await Promise.all(processes.map((server) => server.stop("SIGTERM")));
      await listener.close();
    },
  };
}
