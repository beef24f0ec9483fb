import { createServer, request } from "node:http";
import type { AddressInfo } from "node:net";

import { startCrashReports } from "@services/crashReports";
import { useTrip } from "@state/trip/tripStore";
import { platformDevice } from "@test/fakes/platform";
import {
  bank,
  heard,
  openHome,
  pass,
  showScreensInEachTest,
  tap,
  title,
  words,
} from "@test/screens";
import { setOff } from "@test/screenSteps";
import { answer, walk } from "@test/tripScreens";
import { act } from "@testing-library/react-native";
import { NativeModules } from "react-native";

// The one planted fault: a page can be made to fail while it draws.
let mockFault: (() => Error) | null = null;
jest.mock("@components/page/Page", () => {
  const Page = jest.requireActual("@components/page/Page").default;
  return function FaultyPage(props: object) {
    if (mockFault) throw mockFault();
    return <Page {...props} />;
  };
});

showScreensInEachTest();

const received: string[] = [];
const deliveries: Promise<unknown>[] = [];
const receiver = createServer(async (incoming, answer) => {
  received.push(Buffer.concat(await incoming.toArray()).toString());
  answer.end();
});

// The real SDK runs. Its native half, which only posts what it is given to the DSN, is this.
let dsn: URL | undefined;
const native = {
  async initNativeSdk(options: { dsn: string }) {
    dsn = new URL(options.dsn);
    return true;
  },
  async captureEnvelope(base64: string) {
    const url = `${dsn!.origin}/api${dsn!.pathname}/envelope/`;
    deliveries.push(
      new Promise((resolve) =>
        request(url, { method: "POST", agent: false }, resolve).end(Buffer.from(base64, "base64")),
      ),
    );
    return true;
  },
};
NativeModules.RNSentry = new Proxy(native, {
  get: (module, name) => module[name as keyof typeof native] ?? (async () => undefined),
});

beforeAll(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
  return new Promise<void>((resolve) => receiver.listen(0, "127.0.0.1", resolve));
});
afterAll(() => new Promise((resolve) => receiver.close(resolve)));
// React prints each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, "error").mockImplementation(() => undefined));

const token = () => [...platformDevice.secureStorage.values()][0];

/** The worst case: the error quotes all that the running app knows. Returns that text. */
async function crash(): Promise<string> {
  const known = { trip: useTrip.getState(), token: token(), position: platformDevice.position };
  const text = JSON.stringify([known, [...platformDevice.storage.values()]]);
  mockFault = () => Object.assign(new TypeError(text), known);
  heard();
  act(() => useTrip.setState(({ reservation }) => ({ reservation: { ...reservation! } })));
  mockFault = null;
  await pass(3000);
  await Promise.all(deliveries);
  return text;
}

/** Ids, times and line numbers are left out, since their digits could match by chance. */
function withoutNoise(envelope: string): string {
  return envelope.replace(
    /"(event_id|sent_at|timestamp|length|lineno|colno)":("[^"]*"|[\d.]+)/g,
    "",
  );
}

// First, because Sentry cannot be unloaded.
test("without a DSN nothing is sent, and the trip goes on through a crash and a restart", async () => {
  await openHome();
  await setOff();
  await crash();
  expect(heard()).toContain(`${words("crash.message")} Option: Restart.`);
  await walk(26, 0);
  expect(heard()).toMatch(/turn right/i);
  await answer("restart");
  await pass(3000);
  expect(heard()).toMatch(/turn right/i);
  expect(title()).toBe(words("guidance.title"));
  expect([dsn, received]).toEqual([undefined, []]);
});

test("crashes on the way and at the PIN are reported, with nothing about the customer", async () => {
  await openHome();
  const { port } = receiver.address() as AddressInfo;
  process.env.EXPO_PUBLIC_SENTRY_DSN = `http://key@127.0.0.1:${port}/1`;
  // A release build on Hermes: otherwise the SDK replaces Promise and asks Metro for source lines.
  const HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() };
  Object.assign(globalThis, { __DEV__: false, HermesInternal });
  startCrashReports();

  await setOff();
  await walk(5, 0);
  const onTheWay = await crash();
  await tap("restart");
  bank.emitStep("enterPin");
  await pass(6000);
  const atThePin = await crash();
  await tap("restart");
  bank.playWithdrawal();
  await pass(20_000);
  expect(title()).toBe(words("outcome.completed"));

  const secrets = ["PIN", "4821", "5000", token(), "Calle Mayor", "40.416", "3.703", "Ana"];
  const leakedBy = (text: string) => secrets.filter((secret) => text.includes(secret));
  expect(leakedBy(onTheWay + atThePin)).toEqual(secrets);
  expect(received).toEqual(
    Array(2).fill(expect.stringMatching(/"TypeError".*"function":"mockFault"/)),
  );
  expect(leakedBy(withoutNoise(received.join()))).toEqual([]);
});
