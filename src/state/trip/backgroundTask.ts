import { attempt } from "@config/logger";
import type { IFix } from "@guidance/guideTypes";
import { withDeadline } from "@services/deadline";
import { receiveFixes } from "@services/location/receiver";

import { boot } from "../boot";
import { whenQuiet } from "../voice/announcer";
import { receivePositions, tick, whenRequestsSettle } from "./tick";
import { isTracking, stopTracking } from "./tracking";

/** Android ends a job after 15 s. */
const HOLD_OPEN_MS = 5000;

let isHeldOpen = false;

async function finishWork(): Promise<void> {
  await whenRequestsSettle();
  await (isTracking() ? whenQuiet(HOLD_OPEN_MS) : stopTracking());
}

/**
 * A locked Android phone runs timers and requests only while a callback is pending, so one callback
 * stays open for them. The others hand over their fixes and return.
 */
async function onFixes(fixes: IFix[]): Promise<void> {
  await boot();
  receivePositions(fixes, Date.now());
  tick(Date.now());
  if (isHeldOpen) return;
  isHeldOpen = true;
  await attempt("finish in the background", withDeadline(HOLD_OPEN_MS, finishWork));
  isHeldOpen = false;
}

receiveFixes(onFixes);
