import { attempt } from "@config/logger";
import { isInBackground } from "@services/foreground";
import { startFixes, stopFixes } from "@services/location/receiver";

import { localize } from "../localize";
import { whenQuiet } from "../voice/announcer";

// Location is what keeps a locked phone awake, so it outlasts the trip's last words.
const LAST_WORDS_LIMIT_MS = 30_000;

let isWanted = false;
let stopping: Promise<void> | null = null;
/** Starts and stops run one after another, so that a late stop cannot undo a start. */
let changes: Promise<unknown> = Promise.resolve();

function inTurn<TResult>(task: string, change: () => Promise<TResult>): Promise<TResult | null> {
  const result = changes.then(() => attempt(task, change()));
  changes = result;
  return result;
}

/**
 * False when the phone will give no fixes. In the background nothing can be started, and the task
 * that woke the app is running already. The notification names no place and no amount.
 */
export async function startTracking(): Promise<boolean> {
  isWanted = true;
  if (isInBackground()) return true;
  const notice = {
    title: localize("trip.notification.title").text,
    body: localize("trip.notification.body").text,
  };
  return (await inTurn("start location", () => startFixes(notice).then(() => true))) ?? false;
}

export function isTracking(): boolean {
  return isWanted;
}

export function stopTracking(): Promise<void> {
  isWanted = false;
  stopping ??= whenQuiet(LAST_WORDS_LIMIT_MS).then(async () => {
    stopping = null;
    await inTurn("stop location", async () => (isWanted ? undefined : stopFixes()));
  });
  return stopping;
}
