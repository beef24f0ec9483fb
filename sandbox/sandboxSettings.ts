import { randomBytes } from "node:crypto";

import { commonSettingsSchema, readSettings, type TBankSettings } from "@server/settings";
import { z } from "zod";

export const BANK_API_PATH = "/bank/api";
export const OIDC_PATH = "/bank/oidc";

export const sandboxSettingsSchema = commonSettingsSchema.extend({
  REGION_DIR: z.string().optional(),
  DATA_DIR: z.string().default(".data/sandbox"),
  /** The address at which a phone reaches the sandbox. */
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: "must be an http address" }).optional(),
});

export interface ISandboxPlace {
  /** 0 picks a free port. */
  port: number;
  /** Without it, the demo town is built. */
  regionDir?: string;
  /** Without it, everything stays in memory. */
  dataDir?: string;
}

export function readSandboxPlace(): ISandboxPlace {
  const { PORT, REGION_DIR, DATA_DIR } = readSettings(sandboxSettingsSchema);
  return { port: PORT, regionDir: REGION_DIR, dataDir: DATA_DIR };
}

/** What a server needs in order to use the sandbox bank at `origin`, with new secrets. */
export function sandboxBankSettings(origin: string): TBankSettings {
  const newSecret = (): string => randomBytes(32).toString("hex");
  return {
    BANK_NAME: "Banco Demo",
    // No Spanish number starts with a zero, so a call from the demo reaches nobody.
    BANK_PHONE: "+34000000000",
    BANK_API_URL: origin + BANK_API_PATH,
    BANK_API_KEY: newSecret(),
    BANK_WEBHOOK_SECRET: newSecret(),
    OIDC_ISSUER: origin + OIDC_PATH,
    OIDC_CLIENT_ID: "atm-finder",
    OIDC_CLIENT_SECRET: newSecret(),
  };
}
