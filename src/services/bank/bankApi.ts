import type { NearbyAtm } from "@domain/atm";
import type { AtmSessionEvent } from "@domain/atmEvent";
import type { Card } from "@domain/card";
import type { Position } from "@domain/geometry";
import type { MapTile } from "@domain/mapTile";
import type { Place } from "@domain/place";
import { RefusedError, type RefusalCode } from "@domain/refusal";
import type { Reservation, ReservationRequest } from "@domain/reservation";
import type { Route, RouteRequest } from "@domain/route";
import type { ServiceInfo } from "@domain/service";
import type { Preferences, Session, SignInRequest, User } from "@domain/user";

import { withDeadline } from "../deadline";

/** Everything that the app asks of its server. Calls reject with RefusedError or UnreachableError. */
export interface BankApi {
  /** The bearer token of the calls that follow. */
  setToken(token: string | null): void;
  serviceInfo(): Promise<ServiceInfo>;
  /** Does not start using the session, since the user may first have to agree to it. */
  signIn(request: SignInRequest): Promise<Session>;
  signOut(token: string): Promise<void>;
  me(): Promise<User>;
  savePreferences(preferences: Preferences): Promise<User>;
  cards(): Promise<Card[]>;
  nearbyAtms(position: Position, stepFree: boolean): Promise<NearbyAtm[]>;
  searchAddresses(query: string): Promise<Place[]>;
  tile(x: number, y: number): Promise<MapTile>;
  /** The same key gives the same reservation, however often it is sent. */
  reserve(request: ReservationRequest, idempotencyKey: string): Promise<Reservation>;
  reservation(id: string): Promise<Reservation>;
  /** One page of history, newest first. */
  reservations(before?: string): Promise<Reservation[]>;
  start(id: string): Promise<Reservation>;
  arrive(id: string): Promise<Reservation>;
  cancel(id: string): Promise<Reservation>;
  move(id: string, atmId: string): Promise<Reservation>;
  route(request: RouteRequest): Promise<Route>;
  events(id: string, afterSeq: number): Promise<AtmSessionEvent[]>;
}

/** No usable answer came, so the server may or may not have acted. */
export class UnreachableError extends Error {}

/** The phone knew that it was offline and sent nothing. */
export class OfflineError extends UnreachableError {}

export function isRefusal(error: unknown, ...codes: RefusalCode[]): boolean {
  return error instanceof RefusedError && codes.includes(error.code);
}

const CALL_LIMIT_MS = 8000;

/** Holds a call to the time limit and to the two kinds of error that BankApi promises. */
export async function boundedCall<TResult>(
  call: (signal: AbortSignal) => Promise<TResult>,
): Promise<TResult> {
  try {
    return await withDeadline(CALL_LIMIT_MS, call);
  } catch (error) {
    // The cause is left out because it may quote the URL, which holds the user's position.
    throw error instanceof RefusedError ? error : new UnreachableError("The server did not answer");
  }
}
