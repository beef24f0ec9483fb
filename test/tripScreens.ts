/** The way through the screens to each phase of a trip, and a user who walks the local town. */
import { planeAround } from "@domain/geometry";
import { LOCAL_START } from "@services/bank/localTown";
import type { TSettings } from "@state/settings";
import { isSilent } from "@state/voice/announcer";
import { act, screen } from "@testing-library/react-native";

import { platformDevice } from "./fakes/platform";
import { bank, heard, openHome, pass, say, tap } from "./screens";
import { setOff } from "./screenSteps";

/** Long enough for the next poll to be answered and spoken. */
export const POLL_MS = 3000;

const plane = planeAround(LOCAL_START);

export const isOffered = (id: string): boolean => screen.queryByTestId(id) !== null;

export const reservationState = async () => (await bank.reservations())[0]?.state;

/** Speaks once the phone is still: it does not listen while it vibrates. */
export async function answer(utterance: string): Promise<void> {
  await untilQuiet();
  await say(utterance);
}

export async function untilQuiet(): Promise<void> {
  while (!isSilent(Date.now())) await pass(500);
}

/** The same choice, by its button or by its words. */
export const WAYS: [string, (id: string, utterance: string) => Promise<void>][] = [
  ["touch", (id) => tap(id)],
  ["voice", (_id, utterance) => answer(utterance)],
];

/** Walks a metre a second, with a fix at each. */
export async function walk(metres: number, headingDeg: 0 | 90 | 180 | 270): Promise<void> {
  const angle = (headingDeg * Math.PI) / 180;
  for (let walked = 0; walked < metres; walked++) {
    const { x, y } = plane.toPoint(platformDevice.position ?? LOCAL_START);
    const next = plane.toPosition({ x: x + Math.sin(angle), y: y + Math.cos(angle) });
    await act(async () => {
      void platformDevice.moveTo({ ...next, speedMps: 1, headingDeg: headingDeg || 360 });
    });
    await pass(1000);
  }
}

export async function openAmount(settings?: Partial<TSettings>): Promise<void> {
  await openHome(settings);
  await tap("withdraw", "choose");
  heard();
}

export async function reserve(): Promise<void> {
  await tap("preset.50", "card.debit");
  heard();
  await tap("yes");
}

export async function openGuidance(): Promise<void> {
  await openHome();
  await setOff();
  heard();
}

export async function standAtMachine(): Promise<void> {
  await openGuidance();
  await tap("atMachine");
  await pass(POLL_MS);
  heard();
}

/** The machine reports, and the app has time to hear of it. */
export async function machine(...steps: Parameters<typeof bank.emitStep>[0][]): Promise<void> {
  for (const step of steps) {
    bank.emitStep(step);
    await pass(POLL_MS);
  }
}

export async function report(...event: Parameters<typeof bank.emit>): Promise<void> {
  bank.emit(...event);
  await pass(POLL_MS);
}

export const takeCash = (): Promise<void> =>
  report({ kind: "result", code: "cashTaken", text: "THANK YOU", card: "withCustomer" });
