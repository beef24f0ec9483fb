import { atmSessionEventSchema } from "@domain/atmEvent";
import { reservationRequestSchema, reservationSchema, type Reservation } from "@domain/reservation";
import { z } from "zod";

import type { ISession } from "../accounts/sessions";
import type { TReservationRow } from "../db/schema";
import {
  advance,
  cancel,
  findOwn,
  move,
  toReservation,
  upToDate,
} from "../reservations/reservationActions";
import { reserveCash } from "../reservations/reserveCash";
import type { IServices } from "../services";
import type { TApi } from "./api";
import type { IRateLimits } from "./rateLimits";

const params = z.object({ id: z.string() });
const response = { 200: reservationSchema };

export function addReservationRoutes(api: TApi, services: IServices, limits: IRateLimits): void {
  const show = (row: TReservationRow): Reservation => toReservation(services, row);
  const own = (request: { session: ISession; params: { id: string } }): Promise<TReservationRow> =>
    findOwn(services, request.session, request.params.id);

  api.post(
    "/reservations",
    {
      onRequest: limits.reserving,
      schema: {
        summary: "Reserve cash",
        headers: z.looseObject({ "idempotency-key": z.string().min(1).max(128).optional() }),
        body: reservationRequestSchema,
        response,
      },
    },
    async ({ session, headers, body }) => {
      const user = await services.users.get(session.userId);
      const row = await reserveCash(services, user, body, headers["idempotency-key"]);
      return show(await upToDate(services, row));
    },
  );

  api.get(
    "/reservations",
    {
      schema: {
        summary: "History, newest first",
        querystring: z.object({ before: z.string().optional() }),
        response: { 200: z.array(reservationSchema) },
      },
    },
    async ({ session, query }) => {
      const before = query.before ? await findOwn(services, session, query.before) : undefined;
      const rows = await services.reservations.history(session.userId, before);
      return Promise.all(rows.map(async (row) => show(await upToDate(services, row))));
    },
  );

  api.get(
    "/reservations/:id",
    { schema: { summary: "One reservation", params, response } },
    async (request) => show(await own(request)),
  );

  api.get(
    "/reservations/:id/events",
    {
      schema: {
        summary: "What the ATM has shown",
        params,
        querystring: z.object({ after: z.coerce.number().int().min(0).default(0) }),
        response: { 200: z.array(atmSessionEventSchema) },
      },
    },
    async (request) => {
      const { id, events } = await own(request);
      return events.slice(request.query.after).map((event) => ({ reservationId: id, ...event }));
    },
  );

  for (const event of ["start", "arrive"] as const) {
    api.post(
      `/reservations/:id/${event}`,
      { schema: { summary: `Report that the user ${event}s`, params, response } },
      async (request) => show(await advance(services, await own(request), event)),
    );
  }

  api.post(
    "/reservations/:id/cancel",
    { schema: { summary: "Cancel, and release the hold", params, response } },
    async (request) => show(await cancel(services, await own(request))),
  );

  api.post(
    "/reservations/:id/move",
    {
      schema: {
        summary: "Carry the reservation to another ATM",
        params,
        body: reservationRequestSchema.pick({ atmId: true }),
        response,
      },
    },
    async (request) => show(await move(services, await own(request), request.body.atmId)),
  );
}
