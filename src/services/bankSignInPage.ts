import { SIGN_IN_REDIRECT_URL } from "@config/addresses";
import { RefusedError } from "@domain/refusal";
import type { ServiceInfo } from "@domain/service";
import type { Language, SignInRequest } from "@domain/user";
import { AuthRequest } from "expo-auth-session";
import { maybeCompleteAuthSession } from "expo-web-browser";

/** Opens the bank's page with PKCE. Null means that the user closed it. */
export async function openBankSignInPage(
  { authorizationEndpoint, clientId, scopes }: ServiceInfo["signIn"],
  language: Language,
): Promise<SignInRequest | null> {
  const request = new AuthRequest({
    clientId,
    scopes,
    redirectUri: SIGN_IN_REDIRECT_URL,
    extraParams: { ui_locales: language },
  });
  const result = await request.promptAsync({ authorizationEndpoint });
  if (result.type === "error")
    throw new RefusedError("signInRefused", "The bank refused the sign-in");
  if (result.type !== "success") return null;
  return {
    code: result.params.code,
    codeVerifier: request.codeVerifier,
    redirectUri: SIGN_IN_REDIRECT_URL,
  };
}

/** On the web the bank redirects to a second copy of the app, whose one job is to pass the code on. */
export function passSignInToOpener(): boolean {
  return maybeCompleteAuthSession().type === "success";
}
