import * as SecureStore from "expo-secure-store";

const KEY = "atmfinder.token";

// The trip polls with the phone locked, and the token must not travel in a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY, OPTIONS);
}

export function writeToken(token: string | null): Promise<void> {
  return token === null
    ? SecureStore.deleteItemAsync(KEY, OPTIONS)
    : SecureStore.setItemAsync(KEY, token, OPTIONS);
}
