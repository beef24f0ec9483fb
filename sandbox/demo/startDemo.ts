import type { IRunningServer } from "@server/lifetime";

import type { ISandboxPlace } from "../sandboxSettings";
import { startSandbox } from "../startSandbox";
import { serveDemo } from "./serveDemo";

/** The sandbox, with the demo page and the web app. */
export function startDemo(place: ISandboxPlace): Promise<IRunningServer> {
  // On a fast clock the app polls many times more often than on any real phone.
  process.env.RATE_LIMIT_PER_MINUTE ||= "100000";
  process.env.LOG_LEVEL ||= "error";
  return startSandbox({ ...place, extend: serveDemo });
}
