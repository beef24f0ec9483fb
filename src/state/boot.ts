import { passSignInToOpener } from "@services/bankSignInPage";
import { onReturnToApp } from "@services/foreground";
import { watchLinks } from "@services/links";

import { restoreSettings } from "./account/preferences";
import { followLink, refreshAccount, restoreSession } from "./account/session";
import { watchConnection } from "./connection";
import { recheckLocationPermission } from "./position";
import { catchUp, restoreTrip, welcomeBack } from "./trip/continuity";
import { startVoice } from "./voice/startVoice";

let booting: Promise<void> | undefined;

function syncWithServer(): void {
  void refreshAccount();
  catchUp();
}

async function start(): Promise<void> {
  // The window that the bank redirected to is about to be closed, and must not start talking.
  if (passSignInToOpener()) return new Promise(() => undefined);
  await Promise.all([restoreSettings(), restoreSession(), recheckLocationPermission()]);
  startVoice();
  await restoreTrip();
  watchConnection(syncWithServer);
  watchLinks((url) => void followLink(url));
  onReturnToApp(() => {
    welcomeBack();
    void recheckLocationPermission();
  });
  syncWithServer();
}

/** Restores the app from the phone's storage, once. The first screen and the location task both wait for it. */
export function boot(): Promise<void> {
  return (booting ??= start());
}
