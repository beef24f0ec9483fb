import { startSandbox } from "../startSandbox";
import { serveDemo } from "./serveDemo";

type TDemoOptions = Omit<Parameters<typeof startSandbox>[0], "extend">;

/** The sandbox, with the demo page and the web app. */
export function startDemo(options: TDemoOptions): ReturnType<typeof startSandbox> {
  // On a fast clock the app polls many times more often than on any real phone.
  process.env.RATE_LIMIT_PER_MINUTE ??= "100000";
  return startSandbox({ ...options, extend: serveDemo });
}
