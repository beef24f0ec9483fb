import { cardSchema } from "@domain/card";
import { preferencesSchema, userSchema } from "@domain/user";
import { z } from "zod";

import { shareLanguage } from "../reservations/reservationActions";
import type { IServices } from "../services";
import type { TApi } from "./api";

export function addAccountRoutes(api: TApi, services: IServices): void {
  const { users, sessions, bank } = services;

  api.post(
    "/auth/sign-out",
    { schema: { summary: "Revoke the token" } },
    async (request, reply) => {
      await sessions.revoke(request.session);
      return reply.status(204).send();
    },
  );

  api.get(
    "/me",
    { schema: { summary: "The user", response: { 200: userSchema } } },
    ({ session }) => users.get(session.userId),
  );

  api.patch(
    "/me",
    {
      schema: {
        summary: "Save preferences",
        body: preferencesSchema.partial(),
        response: { 200: userSchema },
      },
    },
    async ({ session, body }) => {
      const user = await users.savePreferences(session.userId, body);
      if (body.language) await shareLanguage(services, user);
      return user;
    },
  );

  api.get(
    "/cards",
    { schema: { summary: "The user's cards", response: { 200: z.array(cardSchema) } } },
    async ({ session }) => bank.cards((await users.get(session.userId)).bankCustomerId),
  );
}
