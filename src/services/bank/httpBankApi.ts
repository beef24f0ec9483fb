import { nearbyAtmSchema } from "@domain/atm";
import { atmSessionEventSchema } from "@domain/atmEvent";
import { cardSchema } from "@domain/card";
import { mapTileSchema } from "@domain/mapTile";
import { placeSchema } from "@domain/place";
import { RefusedError, refusalSchema } from "@domain/refusal";
import { reservationSchema, type Reservation } from "@domain/reservation";
import { routeSchema } from "@domain/route";
import { serviceInfoSchema } from "@domain/service";
import { sessionSchema, userSchema } from "@domain/user";
import { z } from "zod";

import { boundedCall, UnreachableError, type BankApi } from "./bankApi";

interface IRequest {
  method?: "POST" | "PATCH";
  query?: Record<string, string | number | boolean | undefined>;
  body?: object;
  headers?: Record<string, string>;
}

const NO_CONTENT = 204;
const UNAUTHORIZED = 401;

function queryString(query: IRequest["query"] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return pairs.length > 0 ? `?${pairs.join("&")}` : "";
}

async function failureOf(response: Response): Promise<Error> {
  const refusal = refusalSchema.safeParse(await response.json().catch(() => null)).data;
  if (refusal) return new RefusedError(refusal.code, refusal.message, refusal.maxAmountCents);
  // Anything else came from a proxy on the way, and says nothing of what the server did.
  return response.status === UNAUTHORIZED
    ? new RefusedError("unauthorized", "The token was refused")
    : new UnreachableError(`Status ${response.status}`);
}

const reservationPath = (id: string): string => `/reservations/${encodeURIComponent(id)}`;

export function createHttpBankApi(baseUrl: string): BankApi {
  let token: string | null = null;

  function call<TResult>(
    schema: z.ZodType<TResult>,
    path: string,
    request: IRequest = {},
  ): Promise<TResult> {
    return boundedCall(async (signal) => {
      const response = await fetch(`${baseUrl}${path}${queryString(request.query)}`, {
        method: request.method ?? "GET",
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(request.body && { "Content-Type": "application/json" }),
          ...request.headers,
        },
        body: request.body && JSON.stringify(request.body),
        signal,
      });
      if (!response.ok) throw await failureOf(response);
      return schema.parse(response.status === NO_CONTENT ? undefined : await response.json());
    });
  }

  const change = (id: string, action: string, body: object = {}): Promise<Reservation> =>
    call(reservationSchema, `${reservationPath(id)}/${action}`, { method: "POST", body });

  return {
    setToken(newToken) {
      token = newToken;
    },
    serviceInfo: () => call(serviceInfoSchema, "/service"),
    signIn: (body) => call(sessionSchema, "/auth/exchange", { method: "POST", body }),
    signOut: (revoked) =>
      call(z.void(), "/auth/sign-out", {
        method: "POST",
        body: {},
        headers: { Authorization: `Bearer ${revoked}` },
      }),
    me: () => call(userSchema, "/me"),
    savePreferences: (body) => call(userSchema, "/me", { method: "PATCH", body }),
    cards: () => call(cardSchema.array(), "/cards"),
    nearbyAtms: ({ lat, lon }, stepFree) =>
      call(nearbyAtmSchema.array(), "/atms", {
        query: { lat, lon, stepFree: stepFree || undefined },
      }),
    searchAddresses: (q) => call(placeSchema.array(), "/addresses", { query: { q } }),
    tile: (x, y) => call(mapTileSchema, `/tiles/${x}/${y}`),
    reserve: (body, idempotencyKey) =>
      call(reservationSchema, "/reservations", {
        method: "POST",
        body,
        headers: { "Idempotency-Key": idempotencyKey },
      }),
    reservation: (id) => call(reservationSchema, reservationPath(id)),
    reservations: (before) =>
      call(reservationSchema.array(), "/reservations", { query: { before } }),
    start: (id) => change(id, "start"),
    arrive: (id) => change(id, "arrive"),
    cancel: (id) => change(id, "cancel"),
    move: (id, atmId) => change(id, "move", { atmId }),
    route: (body) => call(routeSchema, "/routes", { method: "POST", body }),
    events: (id, after) =>
      call(atmSessionEventSchema.array(), `${reservationPath(id)}/events`, { query: { after } }),
  };
}
