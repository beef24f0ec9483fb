import { attempt } from "@config/logger";
import type { Position } from "@domain/geometry";
import type { Place } from "@domain/place";
import type { IFix } from "@guidance/guideTypes";
import { withDeadline } from "@services/deadline";
import {
  askLocationPermission,
  checkLocationPermission,
  type TLocationPermission,
} from "@services/location/permission";
import { currentFix } from "@services/location/receiver";
import { create } from "zustand";

interface IPositionState {
  permission: TLocationPermission;
  /** The address that the user searched for, used in place of the phone's position. */
  chosenPlace: Place | null;
}

const FIX_LIMIT_MS = 8000;

export const usePosition = create<IPositionState>(() => ({
  permission: "unasked",
  chosenPlace: null,
}));

export async function requestLocation(): Promise<void> {
  const permission = await attempt("ask for location", askLocationPermission());
  usePosition.setState({ permission: permission ?? "denied" });
}

/** The user may have changed it in the system's settings. */
export async function recheckLocationPermission(): Promise<void> {
  const permission = await attempt("check the location permission", checkLocationPermission());
  if (permission) usePosition.setState({ permission });
}

export function choosePlace(chosenPlace: Place | null): void {
  usePosition.setState({ chosenPlace });
}

/** Turn guidance needs exact fixes, and a route that starts where the phone is. */
export function canBeFollowed(): boolean {
  const { permission, chosenPlace } = usePosition.getState();
  return permission === "granted" && chosenPlace === null;
}

export function fixWithin(limitMs: number): Promise<IFix | null> {
  return attempt("get a position", withDeadline(limitMs, currentFix));
}

/** The chosen place if there is one, else a fresh fix. Never raises the system's permission prompt. */
export async function locate(): Promise<Position | null> {
  const { permission, chosenPlace } = usePosition.getState();
  const mayLocate = permission === "granted" || permission === "approximate";
  const found = chosenPlace ?? (mayLocate ? await fixWithin(FIX_LIMIT_MS) : null);
  return found && { lat: found.lat, lon: found.lon };
}
