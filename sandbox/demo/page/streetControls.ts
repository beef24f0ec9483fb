import { isActive } from "@domain/lifecycle";

import type { IStandInState, TActivity } from "../standIn/standInTypes";
import type { IControl } from "./control";
import { loadAtms } from "./map";
import { byId, sandbox } from "./page";

const FAST = { speed: 8 };
const MOVING: TActivity[] = ["walking", "straying", "riding"];
const ACTIVITY_TEXT: Record<TActivity, string> = {
  standing: "Standing still",
  walking: "Walking",
  straying: "Leaving the route",
  atStop: "Waiting at the stop",
  riding: "On the bus",
  arrived: "At the cash machine",
};

// The sandbox bank remembers a broken ATM, so the page must too if it is to mend it after a reload.
const BROKEN_ATMS_KEY = "demo:brokenAtms";
const brokenAtmIds = new Set<string>(JSON.parse(localStorage.getItem(BROKEN_ATMS_KEY) ?? "[]"));

export function describeActivity({ activity, isOffline }: IStandInState): string {
  return ACTIVITY_TEXT[activity] + (isOffline ? ", offline" : "");
}

export function needsReservation({ reservation }: IStandInState): string | null {
  return reservation && isActive(reservation.state) ? null : "Reserve some cash in the app first.";
}

function needsRoute(state: IStandInState): string | null {
  return needsReservation(state) ?? (state.route ? null : "Start the guidance in the app first.");
}

function needsWayOnFoot(state: IStandInState): string | null {
  return needsRoute(state) ?? (state.isBusNext ? "The route goes on by bus from here." : null);
}

function isAtmBroken({ reservation }: IStandInState): boolean {
  return brokenAtmIds.has(reservation?.atmId ?? "");
}

async function setBroken(atmId: string, isBroken: boolean): Promise<void> {
  await sandbox.setAtmStatus(atmId, isBroken ? "outOfService" : "available");
  if (isBroken) brokenAtmIds.add(atmId);
  else brokenAtmIds.delete(atmId);
  localStorage.setItem(BROKEN_ATMS_KEY, JSON.stringify([...brokenAtmIds]));
  await loadAtms();
}

export async function mendAtms(): Promise<void> {
  // One that another region had is no longer there to mend.
  await Promise.allSettled([...brokenAtmIds].map((atmId) => setBroken(atmId, false)));
}

export const STREET_CONTROLS: IControl[] = [
  { button: byId("walk"), obstacle: needsWayOnFoot, act: (phone) => phone.walk() },
  { button: byId("hurry"), obstacle: needsWayOnFoot, act: (phone) => phone.walk(FAST) },
  { button: byId("stray"), obstacle: needsRoute, act: (phone) => phone.stray(FAST) },
  {
    button: byId("stop"),
    obstacle: ({ activity }) => (MOVING.includes(activity) ? null : "The user is standing still."),
    act: (phone) => phone.stop(),
  },
  {
    button: byId("ride"),
    obstacle: ({ isBusNext }) =>
      isBusNext ? null : "Choose public transport in the app, and walk to the stop first.",
    act: (phone) => phone.ride(FAST),
  },
  {
    button: byId("break"),
    obstacle: needsReservation,
    label: (state) => (isAtmBroken(state) ? "Mend the ATM" : "Break the ATM"),
    act: (phone) => setBroken(phone.state().reservation!.atmId, !isAtmBroken(phone.state())),
  },
  {
    button: byId("offline"),
    label: ({ isOffline }) => (isOffline ? "Go online" : "Go offline"),
    act: (phone) => phone.setOffline(!phone.state().isOffline),
  },
];
