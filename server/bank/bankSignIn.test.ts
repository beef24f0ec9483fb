import { Ledger } from "@sandbox/bank/ledger";
import { sandboxBankSettings } from "@sandbox/sandboxSettings";
import { addSignInRoutes } from "@sandbox/signIn/signInRoutes";
import { beforeAll, expect, it } from "vitest";

import { createApp } from "../api/createApp";
import { listen } from "../listener";
import { commonSettingsSchema, readSettings, type TBankSettings } from "../settings";
import { BankSignIn } from "./bankSignIn";

let settings: TBankSettings;

beforeAll(async () => {
  const listener = await listen("127.0.0.1", 0);
  settings = sandboxBankSettings(listener.url);
  const bank = createApp(readSettings(commonSettingsSchema, {}));
  await addSignInRoutes(bank, new Ledger([], () => new Date()), settings);
  listener.serve((await bank.ready()).routing);
  return listener.close;
});

const redeemWith = (changes: Partial<TBankSettings>) =>
  new BankSignIn({ ...settings, ...changes }).redeem("x", "v".repeat(50), "atmfinder://signed-in");

it("tells a refused code from a wrong setting, which it names", async () => {
  await expect(redeemWith({})).rejects.toMatchObject({ code: "signInRefused" });
  await expect(redeemWith({ OIDC_CLIENT_SECRET: "x" })).rejects.toThrow("OIDC_CLIENT_SECRET");
  const OIDC_ISSUER = `${settings.OIDC_ISSUER}/`;
  await expect(redeemWith({ OIDC_ISSUER })).rejects.toThrow("OIDC_ISSUER");
});
