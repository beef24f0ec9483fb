import type { Position } from "@domain/geometry";
import { isActive } from "@domain/lifecycle";
import type { Route } from "@domain/route";

import type { ITraffic } from "./network";
import type { TPermissions } from "./permissions";

const KEY_PREFIX = "standIn:";

/** What a real phone would still know after the app restarts. */
export interface IMemory {
  position: Position;
  clockAheadMs: number;
  permissions: TPermissions;
  traffic: ITraffic;
}

/** Memories are kept by starting point, so that another region starts afresh. */
function keyFor({ lat, lon }: Position): string {
  return `${KEY_PREFIX}${lat},${lon}`;
}

export function recall(start: Position): IMemory | null {
  return JSON.parse(localStorage.getItem(keyFor(start)) ?? "null");
}

export function remember(start: Position, memory: IMemory): void {
  localStorage.setItem(keyFor(start), JSON.stringify(memory));
}

/** The app asks for a route of each mode before the user chooses, and stores the chosen one. */
export function followedRoute({ reservation, routes }: ITraffic): Route | null {
  if (!reservation || !isActive(reservation.state)) return null;
  const stored = Object.entries<string>(localStorage)
    .filter(([key]) => !key.startsWith(KEY_PREFIX))
    .join();
  const current = routes.filter((route) => route.reservationId === reservation.id);
  return current.find((route) => stored.includes(route.id)) ?? null;
}
