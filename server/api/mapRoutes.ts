import { randomUUID } from "node:crypto";

import { nearbyAtmSchema } from "@domain/atm";
import { positionSchema } from "@domain/geometry";
import { placeSchema } from "@domain/place";
import { routeRequestSchema, routeSchema } from "@domain/route";
import { z } from "zod";

import { findOwn, requireActive } from "../reservations/reservationActions";
import type { IServices } from "../services";
import type { TApi } from "./api";

const MAX_SEARCH_LENGTH = 200;

// Plain coercion would read an empty value as zero.
const decimal = z.string().trim().min(1).transform(Number);
const nearbyQuerySchema = z.object({
  lat: decimal.pipe(positionSchema.shape.lat),
  lon: decimal.pipe(positionSchema.shape.lon),
  stepFree: z.enum(["true", "false"]).optional(),
});

export function addMapRoutes(api: TApi, services: IServices): void {
  const { atms, region, clock } = services;

  api.get(
    "/atms",
    {
      schema: {
        summary: "The nearest ATMs on foot",
        querystring: nearbyQuerySchema,
        response: { 200: z.array(nearbyAtmSchema) },
      },
    },
    ({ query: { lat, lon, stepFree } }) => atms.nearby({ lat, lon }, stepFree === "true"),
  );

  api.get(
    "/addresses",
    {
      schema: {
        summary: "Search streets and places",
        querystring: z.object({ q: z.string().max(MAX_SEARCH_LENGTH) }),
        response: { 200: z.array(placeSchema) },
      },
    },
    ({ query }) => region.searchAddresses(query.q),
  );

  api.post(
    "/routes",
    {
      schema: {
        summary: "Plan a route to the reservation's ATM",
        body: routeRequestSchema,
        response: { 200: routeSchema },
      },
    },
    async ({ session, body: { reservationId, mode, position, ...options } }) => {
      const row = requireActive(await findOwn(services, session, reservationId));
      const { lat, lon } = atms.refresh(row.atm);
      const planned =
        mode === "walk"
          ? region.walk.route(position, { lat, lon }, options)
          : region.planTransit(position, { lat, lon }, clock(), options);
      return { id: randomUUID(), reservationId, mode, ...planned };
    },
  );
}
