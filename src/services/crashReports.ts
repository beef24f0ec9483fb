import { attempt, logFailure } from "@config/logger";

type TSentry = typeof import("./crashReports/sentry");

let sentry: Promise<TSentry | null> | null = null;

async function loadSentry(dsn: string): Promise<TSentry> {
  const loaded = await import("./crashReports/sentry");
  loaded.startSentry(dsn);
  return loaded;
}

/** Without a DSN, Sentry's code is never loaded. With one, the first screen does not wait for it. */
export function startCrashReports(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (dsn) sentry ??= attempt("start crash reports", loadSentry(dsn));
}

export function reportCrash(error: unknown): void {
  logFailure("carry on", error);
  void sentry?.then((loaded) => loaded?.sendError(error));
}
