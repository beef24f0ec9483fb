/** Stretches of the journey that the tests of other screens start from. */
import { planeAround } from "@domain/geometry";
import { LOCAL_START } from "@services/bank/localTown";
import { act } from "@testing-library/react-native";

import { platformDevice } from "./fakes/platform";
import { bank, pass, tap } from "./screens";

/** The point so many metres east and north of the start. */
export const metresFromStart = (x: number, y: number) =>
  planeAround(LOCAL_START).toPosition({ x, y });

/** As after a visit to the phone's settings. */
export async function setLocationPermission(
  permission: typeof platformDevice.locationPermission,
): Promise<void> {
  platformDevice.locationPermission = permission;
  act(() => platformDevice.setAppState("background"));
  act(() => platformDevice.setAppState("active"));
  await pass(500);
}

export async function setOnline(isOnline: boolean): Promise<void> {
  act(() => platformDevice.setOnline(isOnline));
  await pass(500);
}

/** From Home to Guidance, with 50 euros on the debit card. `choice` picks the machine. */
export async function setOff(...choice: string[]): Promise<void> {
  await tap("withdraw", ...(choice.length > 0 ? choice : ["choose"]));
  await tap("preset.50", "card.debit", "yes", "walk");
}

/** From Home, through a whole withdrawal and back. */
export async function withdrawOnce(...choice: string[]): Promise<void> {
  await setOff(...choice);
  bank.playWithdrawal();
  await pass(20_000);
  await tap("done");
}
