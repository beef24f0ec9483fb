/** The app below its screens, on the fake phone with the local stand-in, under jest's fake timers. */
import { planeAround } from "@domain/geometry";
import type { ILocalBankApi } from "@services/bank/localBankApi";
import { LOCAL_START } from "@services/bank/localTown";

import type { platformDevice } from "./fakes/platform";
import { voiceDevice } from "./fakes/voice";

export const phone = (globalThis as unknown as { platformDevice: typeof platformDevice })
  .platformDevice;
export const FIFTY_EUROS = { atmId: "atm_1", cardId: "debit", amountCents: 5000 };

// These hold no state of the app's, and loading them for each test would take most of its time.
for (const library of ["zod", "i18n-js"]) {
  const loaded = jest.requireActual(library);
  jest.doMock(library, () => loaded);
}

function loadApp() {
  jest.resetModules();
  require("./fakes/platform");
  require("@state/trip/backgroundTask");
  return {
    ...(require("@domain/refusal") as typeof import("@domain/refusal")),
    ...(require("@services/bank/bankApi") as typeof import("@services/bank/bankApi")),
    ...(require("@services/bank/localBankApi") as typeof import("@services/bank/localBankApi")),
    ...(require("@state/account/bank") as typeof import("@state/account/bank")),
    ...(require("@state/account/session") as typeof import("@state/account/session")),
    ...(require("@state/boot") as typeof import("@state/boot")),
    ...(require("@state/failure") as typeof import("@state/failure")),
    ...(require("@state/position") as typeof import("@state/position")),
    ...(require("@state/settings") as typeof import("@state/settings")),
    ...(require("@state/trip/tripActions") as typeof import("@state/trip/tripActions")),
    ...(require("@state/trip/tripStore") as typeof import("@state/trip/tripStore")),
    ...(require("@state/voice/listening") as typeof import("@state/voice/listening")),
    ...(require("@storage/atmList") as typeof import("@storage/atmList")),
  };
}

export let app: ReturnType<typeof loadApp>;
export let local: ILocalBankApi;

/** Where the walker stands, in metres east and north of the start. */
let walker = { x: 0, y: 0 };
let areTimersFrozen = false;
const plane = planeAround(LOCAL_START);

export const trip = () => app.useTrip.getState();
export const session = () => app.useSession.getState();
/** Everything said since the last call. */
export const heard = () => voiceDevice.spoken.splice(0).join(" | ");

/** The stand-in outlives the app's modules, so its errors are remade in the classes of the new ones. */
function acrossRestarts(api: ILocalBankApi): ILocalBankApi {
  const remake = (error: Error & { code?: never; maxAmountCents?: number }) => {
    throw error.code
      ? new app.RefusedError(error.code, error.message, error.maxAmountCents)
      : new app.UnreachableError();
  };
  return new Proxy(api, {
    get:
      (target, name) =>
      (...args: unknown[]) =>
        Reflect.get(target, name)(...args)?.catch(remake),
  });
}

/** Kills the app and loads it again, as far as `index.ts` does: nothing has booted yet. */
export function killApp(): void {
  // Clearing the timers also winds the clock back.
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
  phone.killApp();
  app = loadApp();
  app.connectBank(acrossRestarts(local));
}

export async function restartApp(): Promise<void> {
  killApp();
  await app.boot();
  await settle();
}

/** Gives each test a new phone, bank and app, and fails it if speech and listening ever collided. */
export function startAfreshInEachTest(): void {
  beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse("2027-01-11T10:00:00Z"), doNotFake: ["setImmediate"] });
    walker = { x: 0, y: 0 };
    areTimersFrozen = false;
    phone.killApp();
    phone.reset();
    app = loadApp();
    local = app.createLocalBankApi();
    app.connectBank(local);
  });
  afterEach(() => {
    const { faults } = voiceDevice;
    voiceDevice.reset();
    jest.clearAllTimers();
    expect(faults).toEqual([]);
  });
}

/** Lets pending promises run, and no timer. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** As on a locked Android phone: from now on only location fixes wake the app. */
export function lockAndFreezeTimers(): void {
  phone.setAppState("background");
  areTimersFrozen = true;
}

async function passSecond(speedMps: number, headingDeg?: number): Promise<void> {
  if (areTimersFrozen) jest.setSystemTime(Date.now() + 1000);
  else await jest.advanceTimersByTimeAsync(1000);
  void phone.moveTo({ ...plane.toPosition(walker), speedMps, headingDeg });
  await settle();
}

/** Stands still, with a fix each second. */
export async function wait(seconds: number): Promise<void> {
  for (let second = 0; second < seconds; second++) await passSecond(0);
}

/** Walks straight to a point at about a metre a second. */
export async function walkTo(x: number, y: number): Promise<void> {
  const from = walker;
  const seconds = Math.ceil(Math.hypot(x - from.x, y - from.y));
  const headingDeg = ((Math.atan2(x - from.x, y - from.y) * 180) / Math.PI + 360) % 360 || 360;
  for (let second = 1; second <= seconds; second++) {
    const share = second / seconds;
    walker = { x: from.x + (x - from.x) * share, y: from.y + (y - from.y) * share };
    await passSecond(1, headingDeg);
  }
}

export function jumpTo(x: number, y: number): void {
  walker = { x, y };
}

/** Moves the clock of the phone and the stand-in, without the ticks in between. */
export async function skipMinutes(minutes: number): Promise<void> {
  jest.setSystemTime(Date.now() + minutes * 60_000);
  await wait(5);
}

export async function signIn(): Promise<void> {
  await app.boot();
  await app.signInWithBank();
  await settle();
  heard();
}

export async function reserve(): Promise<void> {
  await signIn();
  await app.reserveCash(FIFTY_EUROS);
  await settle();
}

export async function setOff(): Promise<void> {
  await reserve();
  await app.startGuidance(await app.planRoute("walk"));
  await wait(2);
}

/** Under guidance, and at the machine with the first messages said. */
export async function standAtMachine(): Promise<void> {
  await setOff();
  app.controlGuidance("atMachine");
  await wait(3);
  heard();
}
