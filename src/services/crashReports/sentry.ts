import { captureException, init } from "@sentry/react-native";

import { scrubEvent } from "./scrubEvent";

/** These record addresses of pages and requests, and console output. */
const PRYING_INTEGRATIONS = ["Breadcrumbs", "HttpContext"];

/** Native crashes skip `beforeSend`, so no trail is collected. Android needs only `maxBreadcrumbs`. */
const IOS_OPTIONS = {
  enableAutoBreadcrumbTracking: false,
  enableNetworkBreadcrumbs: false,
  enableNetworkTracking: false,
};

/** Screenshots, replay, tracing and logs stay off by being left out. Never use `Sentry.wrap`. */
export function startSentry(dsn: string): void {
  init({
    ...IOS_OPTIONS,
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    // Sessions would record when each customer uses the app.
    enableAutoSessionTracking: false,
    integrations: (defaults) => defaults.filter(({ name }) => !PRYING_INTEGRATIONS.includes(name)),
    beforeSend: scrubEvent,
  });
}

export function sendError(error: unknown): void {
  captureException(error);
}
