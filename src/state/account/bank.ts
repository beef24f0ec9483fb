import { API_URL } from "@config/addresses";
import { attempt } from "@config/logger";
import { isRefusal, UnreachableError, type BankApi } from "@services/bank/bankApi";
import { createHttpBankApi } from "@services/bank/httpBankApi";
import { readToken, writeToken } from "@storage/token";

import { setOnline } from "../connection";

let api: BankApi = createHttpBankApi(API_URL);
/** Undefined until the secure store has been read. */
let token: string | null | undefined;
let onTokenRefused: (() => void) | undefined;

export function connectBank(newApi: BankApi): void {
  api = newApi;
}

export function whenTokenIsRefused(listener: () => void): void {
  onTokenRefused = listener;
}

/** A store that cannot be read now fails this call alone. It never signs the user out. */
export async function currentToken(): Promise<string | null> {
  if (token !== undefined) return token;
  const stored = await readToken().catch(() => {
    throw new UnreachableError("The token could not be read");
  });
  if (token === undefined) token = stored;
  return token;
}

function setToken(newToken: string | null): void {
  token = newToken;
  void attempt("store the token", writeToken(newToken));
}

async function signed<TResult>(call: () => Promise<TResult>): Promise<TResult> {
  const sentToken = await currentToken();
  api.setToken(sentToken);
  try {
    const result = await call();
    setOnline(true);
    return result;
  } catch (error) {
    // A late refusal of an earlier token must not end the session that replaced it.
    if (isRefusal(error, "unauthorized") && sentToken === token) onTokenRefused?.();
    throw error;
  }
}

const sessionBank: BankApi = {
  setToken,
  serviceInfo: () => api.serviceInfo(),
  signIn: (request) => api.signIn(request),
  signOut: (revoked) => api.signOut(revoked),
  tile: (x, y) => api.tile(x, y),
  me: () => signed(() => api.me()),
  savePreferences: (preferences) => signed(() => api.savePreferences(preferences)),
  cards: () => signed(() => api.cards()),
  nearbyAtms: (position, stepFree) => signed(() => api.nearbyAtms(position, stepFree)),
  searchAddresses: (query) => signed(() => api.searchAddresses(query)),
  reserve: (request, key) => signed(() => api.reserve(request, key)),
  reservation: (id) => signed(() => api.reservation(id)),
  reservations: (before) => signed(() => api.reservations(before)),
  start: (id) => signed(() => api.start(id)),
  arrive: (id) => signed(() => api.arrive(id)),
  cancel: (id) => signed(() => api.cancel(id)),
  move: (id, atmId) => signed(() => api.move(id, atmId)),
  route: (request) => signed(() => api.route(request)),
  events: (id, afterSeq) => signed(() => api.events(id, afterSeq)),
};

/** The connected BankApi, with the session's token on each call. */
export function bank(): BankApi {
  return sessionBank;
}
