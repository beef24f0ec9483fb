import { generateKeyPairSync, randomBytes } from "node:crypto";

import type { TBankSettings } from "@server/settings";
import type Provider from "oidc-provider";

import type { Ledger } from "../bank/ledger";
import { createProviderStorage } from "./providerStorage";
import { pageLanguage, signInFailedPage } from "./signInPage";

export const SIGN_IN_PAGE_PATH = "/bank/sign-in";

// A loopback address matches on any port (RFC 8252).
const REDIRECT_URIS = [
  "atmfinder://signed-in",
  "http://127.0.0.1/app/signed-in",
  "http://localhost/app/signed-in",
];
const HOUR_S = 3600;

/** A real OpenID Connect provider, with PKCE required, over the sandbox bank's customers. */
export async function createProvider(settings: TBankSettings, ledger: Ledger): Promise<Provider> {
  // On Node 20 the library prints a warning as it loads, which would hide a message of bad input.
  const library = await import("oidc-provider");
  const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  return new library.Provider(settings.OIDC_ISSUER, {
    adapter: () => createProviderStorage(),
    clients: [
      {
        client_id: settings.OIDC_CLIENT_ID,
        client_secret: settings.OIDC_CLIENT_SECRET,
        application_type: "native",
        redirect_uris: REDIRECT_URIS,
        id_token_signed_response_alg: "ES256",
      },
    ],
    jwks: { keys: [privateKey.export({ format: "jwk" })] },
    cookies: { keys: [randomBytes(32).toString("hex")] },
    pkce: { required: () => true },
    claims: { openid: ["sub"], profile: ["given_name"] },
    conformIdTokenClaims: false,
    clientBasedCORS: () => false,
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    interactions: { url: (_context, { uid }) => `${SIGN_IN_PAGE_PATH}/${uid}` },
    ttl: { AccessToken: 60, IdToken: 60, Grant: HOUR_S, Interaction: HOUR_S, Session: HOUR_S },
    findAccount(_context, accountId) {
      const customer = ledger.findCustomer(accountId);
      const claims = { sub: accountId, given_name: customer?.name };
      return customer && { accountId, claims: () => claims };
    },
    renderError(context) {
      context.type = "html";
      context.body = signInFailedPage(pageLanguage(context.query.ui_locales));
    },
  });
}
