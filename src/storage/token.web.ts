// Browsers have no secure store. Session storage survives a reload and ends with the tab.
const KEY = "atmfinder.token";

export async function readToken(): Promise<string | null> {
  return sessionStorage.getItem(KEY);
}

export async function writeToken(token: string | null): Promise<void> {
  if (token === null) sessionStorage.removeItem(KEY);
  else sessionStorage.setItem(KEY, token);
}
