import { mapTileSchema, TILE_ZOOM } from "@domain/mapTile";
import { RefusedError } from "@domain/refusal";
import { serviceInfoSchema } from "@domain/service";
import { sessionSchema, signInRequestSchema, type SignInRequest } from "@domain/user";
import { sql } from "drizzle-orm";
import { z } from "zod";

import type { TBankCustomer } from "../bank/protocol";
import type { IServices } from "../services";
import type { TApi } from "./api";
import type { IRateLimits } from "./rateLimits";

const tileNumber = z.coerce
  .number()
  .int()
  .min(0)
  .lt(2 ** TILE_ZOOM);

/** A code from the sign-in page comes with its PKCE verifier; the banking app's comes alone. */
function identify(
  { bank, bankSignIn }: IServices,
  { code, codeVerifier, redirectUri }: SignInRequest,
): Promise<TBankCustomer> {
  if (!codeVerifier) return bank.redeemShortcutCode(code);
  if (redirectUri) return bankSignIn.redeem(code, codeVerifier, redirectUri);
  throw new RefusedError("badRequest", "A codeVerifier needs its redirectUri.");
}

export function addPublicRoutes(api: TApi, services: IServices, limits: IRateLimits): void {
  const { settings, isSandbox, region, database, bankSignIn, users, sessions } = services;
  const onRequest = limits.perAddress;
  const security: [] = [];

  api.get("/health", { schema: { summary: "204 when ready", security } }, async (_, reply) => {
    await database.drizzle.execute(sql`select 1`);
    return reply.status(204).send();
  });

  api.get("/openapi.json", { onRequest, schema: { hide: true } }, () => api.swagger());

  api.get(
    "/service",
    {
      onRequest,
      schema: {
        summary: "The bank and its sign-in",
        security,
        response: { 200: serviceInfoSchema },
      },
    },
    async () => ({
      bankName: settings.BANK_NAME,
      bankPhone: settings.BANK_PHONE,
      isSandbox,
      isDemoTown: region.isDemoTown,
      signIn: await bankSignIn.describe(),
    }),
  );

  api.get(
    "/tiles/:x/:y",
    {
      onRequest,
      schema: {
        summary: "A map tile",
        security,
        params: z.object({ x: tileNumber, y: tileNumber }),
        response: { 200: mapTileSchema },
      },
    },
    ({ params }) => region.tile(params.x, params.y),
  );

  api.post(
    "/auth/exchange",
    {
      onRequest: limits.signingIn,
      schema: {
        summary: "Exchange a one-time code for a token",
        security,
        body: signInRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    async ({ body }) => {
      const user = await users.admit(await identify(services, body));
      return { token: await sessions.open(user.id), user };
    },
  );
}
