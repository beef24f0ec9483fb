import { passSignInToOpener } from "@services/bankSignInPage";
import { startCrashReports } from "@services/crashReports";
import { onReturnToApp } from "@services/foreground";
import { watchLinks } from "@services/links";

import { restoreSettings } from "./account/preferences";
import { followLink, refreshAccount, restoreSession } from "./account/session";
import { watchConnection } from "./connection";
import { recheckLocationPermission } from "./position";
import { catchUp, restoreTrip, welcomeBack } from "./trip/continuity";
import { repeatTripMessage } from "./trip/tripActions";
import { useAnnouncer } from "./voice/announcer";
import { startVoice } from "./voice/startVoice";

let booting: Promise<void> | undefined;

function syncWithServer(): void {
  void refreshAccount();
  catchUp();
}

/** During a call the trip's messages were only felt. */
function repeatAfterPhoneCalls(): void {
  useAnnouncer.subscribe((now, before) => {
    if (before.isLoudspeakerTaken && !now.isLoudspeakerTaken) repeatTripMessage();
  });
}

async function start(): Promise<void> {
  // The window that the bank redirected to is about to be closed, and must not start talking.
  if (passSignInToOpener()) return new Promise(() => undefined);
  startCrashReports();
  await Promise.all([restoreSettings(), restoreSession(), recheckLocationPermission()]);
  await startVoice();
  await restoreTrip();
  watchConnection(syncWithServer);
  watchLinks((url) => void followLink(url));
  onReturnToApp(() => {
    welcomeBack();
    void recheckLocationPermission();
  });
  repeatAfterPhoneCalls();
  syncWithServer();
}

/** Restores the app from the phone's storage, once. The first screen and the location task both wait for it. */
export function boot(): Promise<void> {
  return (booting ??= start());
}
