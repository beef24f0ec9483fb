import { NativeModules } from "react-native";

import { reportCrash, startCrashReports } from "./crashReports";

// The real SDK runs. Only its native half, which would post the envelopes, is replaced.
const native = {
  initNativeSdk: jest.fn(async (_options: object) => true),
  captureEnvelope: jest.fn(async (_base64: string, _options: object) => true),
  fetchNativeRelease: async () => ({ id: "org.example.atmfinder", version: "1.2.3", build: "4" }),
  fetchNativeDeviceContexts: async () => ({
    user: { id: "installation-id" },
    contexts: { device: { model: "iPhone15,2", name: "Maite's iPhone" }, os: { name: "iOS" } },
    breadcrumbs: [{ category: "http", data: { url: "https://bank.example/atms?lat=40.416775" } }],
  }),
};
NativeModules.RNSentry = new Proxy(native, {
  get: (module, name) => module[name as keyof typeof native] ?? (() => undefined),
});

const PRIVATE = {
  pin: "PIN 4821",
  card: "4548 8120 4940 0004",
  amount: "350 euros",
  token: "eyJhbGciOiJIUzI1NiJ9",
  address: "Calle Mayor",
  latitude: "40.416775",
  longitude: "3.703790",
  name: "Maite",
  installation: "installation-id",
};
const STORY = Object.values(PRIVATE).join(", ");

const sent = () =>
  native.captureEnvelope.mock.calls.map(([base64]) => Buffer.from(base64, "base64").toString());

function planRoute(): Error {
  const lines = [STORY, `https://bank.example/atms?lat=${PRIVATE.latitude}`, `at ${STORY} (x:1:2)`];
  return Object.assign(new TypeError(lines.join("\n"), { cause: new Error(STORY) }), { PRIVATE });
}

describe("crash reports", () => {
  beforeAll(() => jest.useFakeTimers());
  afterAll(() => jest.useRealTimers());

  it("are off without a DSN", async () => {
    delete process.env.EXPO_PUBLIC_SENTRY_DSN;
    startCrashReports();
    reportCrash(planRoute());
    await jest.advanceTimersByTimeAsync(5000);
    expect(native.initNativeSdk).not.toHaveBeenCalled();
    expect(sent()).toEqual([]);
  });

  it("say where the app crashed, and nothing about the customer", async () => {
    process.env.EXPO_PUBLIC_SENTRY_DSN = "https://key@sentry.invalid/1";
    // A release build on Hermes: otherwise the SDK replaces Promise and asks Metro for source lines.
    const HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() };
    Object.assign(globalThis, { __DEV__: false, HermesInternal });
    const setGlobalHandler = jest.spyOn(ErrorUtils, "setGlobalHandler");
    jest.spyOn(ErrorUtils, "getGlobalHandler").mockReturnValue(() => undefined);
    startCrashReports();
    await jest.advanceTimersByTimeAsync(0);

    const Sentry = require("@sentry/react-native");
    Sentry.setUser({ id: PRIVATE.name });
    Sentry.setTag("atm", PRIVATE.address);
    Sentry.setExtra("reservation", PRIVATE);
    Sentry.setContext("position", PRIVATE);
    Sentry.addBreadcrumb({ message: STORY });
    reportCrash(PRIVATE);
    reportCrash(`Refused: ${STORY}`);
    await jest.advanceTimersByTimeAsync(0);
    void setGlobalHandler.mock.calls[0][0](planRoute(), true);
    await jest.advanceTimersByTimeAsync(5000);

    expect(sent()).toHaveLength(3);
    const everything = sent().join("\n");
    expect(Object.values(PRIVATE).filter((secret) => everything.includes(secret))).toEqual([]);
    for (const useful of ["TypeError", "planRoute", "iPhone15,2", "1.2.3"]) {
      expect(sent()[2]).toContain(useful);
    }
    expect(native.captureEnvelope.mock.calls[2][1]).toEqual({ hardCrashed: true });
    expect(native.initNativeSdk.mock.calls[0][0]).toMatchObject({
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      enableNetworkBreadcrumbs: false,
    });
  });
});
