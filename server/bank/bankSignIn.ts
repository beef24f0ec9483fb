import { RefusedError } from "@domain/refusal";
import type { ServiceInfo } from "@domain/service";
import * as openid from "openid-client";

import type { TBankSettings } from "../settings";
import { BANK_TIMEOUT_MS, bankUnavailable } from "./bankUnavailable";
import type { TBankCustomer } from "./protocol";

const SCOPES = ["openid", "profile"];
const CLIENT_ERRORS = ["invalid_client", "unauthorized_client"];

/** A wrong setting is logged as the server's fault, and not told to each user as their own. */
function explainFailedGrant(error: unknown): RefusedError {
  const isAnswer = error instanceof openid.ResponseBodyError;
  const isChallenge = error instanceof openid.WWWAuthenticateChallengeError;
  if (isChallenge || (isAnswer && CLIENT_ERRORS.includes(error.error))) {
    return bankUnavailable("it refuses OIDC_CLIENT_ID or OIDC_CLIENT_SECRET");
  }
  return isAnswer && error.status === 400
    ? new RefusedError("signInRefused", "The bank refused this sign-in.")
    : bankUnavailable("its sign-in service failed", error);
}

/** The bank's OpenID Connect provider. The app opens its page, and this server redeems the code. */
export class BankSignIn {
  private configuration: openid.Configuration | undefined;

  constructor(private readonly settings: TBankSettings) {}

  async describe(): Promise<ServiceInfo["signIn"]> {
    const { authorization_endpoint: endpoint } = (await this.discover()).serverMetadata();
    if (!endpoint) throw bankUnavailable("it names no sign-in page");
    return {
      authorizationEndpoint: endpoint,
      clientId: this.settings.OIDC_CLIENT_ID,
      scopes: SCOPES,
    };
  }

  async redeem(code: string, codeVerifier: string, redirectUri: string): Promise<TBankCustomer> {
    const grant = { code, code_verifier: codeVerifier, redirect_uri: redirectUri };
    const tokens = await openid
      .genericGrantRequest(await this.discover(), "authorization_code", grant)
      .catch((error: unknown) => {
        throw explainFailedGrant(error);
      });
    const claims = tokens.claims();
    if (!claims) throw bankUnavailable("it sent no ID token");
    const name = typeof claims.given_name === "string" ? claims.given_name : null;
    return { customerId: claims.sub, name };
  }

  /** Asked when first needed, so that the server starts while the bank is down. */
  private async discover(): Promise<openid.Configuration> {
    const { OIDC_ISSUER, OIDC_CLIENT_ID, OIDC_CLIENT_SECRET } = this.settings;
    const issuer = new URL(OIDC_ISSUER);
    this.configuration ??= await openid
      .discovery(issuer, OIDC_CLIENT_ID, {}, openid.ClientSecretBasic(OIDC_CLIENT_SECRET), {
        timeout: BANK_TIMEOUT_MS / 1000,
        // Only loopback and the sandbox get this far without https.
        execute: issuer.protocol === "http:" ? [openid.allowInsecureRequests] : [],
      })
      .catch((error: unknown) => {
        throw bankUnavailable("no sign-in service answers as OIDC_ISSUER", error);
      });
    return this.configuration;
  }
}
