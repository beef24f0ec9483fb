/** The whole app with its screens, on the fake phone with the local stand-in, under fake timers. */
import "@state/trip/backgroundTask";

import { createLocalBankApi, type ILocalBankApi } from "@services/bank/localBankApi";
import { connectBank } from "@state/account/bank";
import { signOut } from "@state/account/session";
import { localize } from "@state/localize";
import { changeSettings, DEFAULT_SETTINGS, type TSettings } from "@state/settings";
import { act, fireEvent, render, screen } from "@testing-library/react-native";

import App from "../src/App";
import { platformDevice } from "./fakes/platform";
import { voiceDevice } from "./fakes/voice";
import { nativeFaults } from "./nativeAudit";

const SLICE_MS = 500;
/** Longer than a doubled touch, and than a confirmation ignores presses. */
const AFTER_PRESS_MS = 1000;

export let bank: ILocalBankApi;

export const words = (...text: Parameters<typeof localize>) => localize(...text).speech;
export const title = (): string => screen.getByRole("heading").props["aria-label"];
/** Everything that the app's voice said since the last call. */
export const heard = () => voiceDevice.spoken.splice(0).join(" | ");

export async function pass(ms: number): Promise<void> {
  // A deferred drawing waits for `act` to end, and its timers would start a slice late.
  await act(() => jest.advanceTimersByTimeAsync(0));
  for (let passed = 0; passed < ms; passed += SLICE_MS)
    await act(() => jest.advanceTimersByTimeAsync(SLICE_MS));
}

/** Presses controls by id, and audits each screen that this leads to. */
export async function tap(...ids: (string | RegExp)[]): Promise<void> {
  for (const id of ids) {
    fireEvent.press(screen.getAllByTestId(id)[0], { nativeEvent: {} });
    await pass(AFTER_PRESS_MS);
    expect(nativeFaults()).toEqual([]);
  }
}

/** Speaks, pressing the talk button first unless the app is already listening. */
export async function say(utterance: string): Promise<void> {
  if (!voiceDevice.isListening) await tap("talk");
  act(() => voiceDevice.hear(utterance));
  await pass(AFTER_PRESS_MS);
  expect(nativeFaults()).toEqual([]);
}

/** Shows Sign-in, in English and already set up unless `settings` says otherwise. */
export async function openApp(settings?: Partial<TSettings>): Promise<void> {
  render(<App />);
  await pass(0);
  act(() => changeSettings({ ...DEFAULT_SETTINGS, language: "en", isSetUp: true, ...settings }));
  await pass(SLICE_MS);
}

export async function openHome(settings?: Partial<TSettings>): Promise<void> {
  await openApp(settings);
  await tap("signIn");
  heard();
}

/** Gives each test a new phone and bank, and fails it if speech and listening ever collided. */
export function showScreensInEachTest(): void {
  jest.useFakeTimers();
  beforeEach(() => {
    bank = createLocalBankApi();
    connectBank(bank);
  });
  afterEach(async () => {
    const { faults } = voiceDevice;
    await act(signOut);
    platformDevice.reset();
    voiceDevice.reset();
    expect(faults).toEqual([]);
  });
}
