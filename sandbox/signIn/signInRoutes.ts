import type { TApi } from "@server/api/api";
import type { TBankSettings } from "@server/settings";
import type { FastifyReply, FastifyRequest } from "fastify";

import type { Ledger } from "../bank/ledger";
import { OIDC_PATH } from "../sandboxSettings";
import { createProvider, SIGN_IN_PAGE_PATH } from "./createProvider";
import { pageLanguage, signInFailedPage, signInPage } from "./signInPage";

const HTML = "text/html; charset=utf-8";
const CUSTOMER_COOKIE = /(?:^|; )demo_customer=([\w-]+)/;
const YEAR_S = 365 * 24 * 3600;

/** A browser stays the same customer, so that signing in again finds the same reservation. */
function customerOf(request: FastifyRequest, reply: FastifyReply, ledger: Ledger): string {
  const known = request.headers.cookie?.match(CUSTOMER_COOKIE)?.[1];
  if (known && ledger.findCustomer(known)) return known;
  const customerId = ledger.addCustomer();
  const rules = `Path=${SIGN_IN_PAGE_PATH}; Max-Age=${YEAR_S}; HttpOnly; SameSite=Lax`;
  void reply.header("set-cookie", `demo_customer=${customerId}; ${rules}`);
  return customerId;
}

export async function addSignInRoutes(
  app: TApi,
  ledger: Ledger,
  settings: TBankSettings,
): Promise<void> {
  const provider = await createProvider(settings, ledger);
  const handle = provider.callback();

  await app.register(async (scope: TApi) => {
    // The provider reads its own bodies.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser("*", (_request, _body, done) => done(null));
    scope.setErrorHandler((_error, { headers }, reply) => {
      const language = pageLanguage(headers["accept-language"]?.replace(/[,;]/g, " "));
      return reply.status(400).type(HTML).send(signInFailedPage(language));
    });

    scope.all(`${OIDC_PATH}/*`, async ({ raw, url }, reply) => {
      const mounted = Object.assign(raw, { originalUrl: url, url: url.slice(OIDC_PATH.length) });
      await handle(mounted, reply.hijack().raw);
    });

    scope.get(`${SIGN_IN_PAGE_PATH}/:uid`, async (request, reply) => {
      const { params } = await provider.interactionDetails(request.raw, reply.raw);
      return reply.type(HTML).send(signInPage(pageLanguage(params.ui_locales)));
    });

    scope.post(`${SIGN_IN_PAGE_PATH}/:uid`, async (request, reply) => {
      await provider.interactionDetails(request.raw, reply.raw);
      const accountId = customerOf(request, reply, ledger);
      const grant = new provider.Grant({ accountId, clientId: settings.OIDC_CLIENT_ID });
      grant.addOIDCScope("openid profile");
      const result = { login: { accountId }, consent: { grantId: await grant.save() } };
      return reply.redirect(await provider.interactionResult(request.raw, reply.raw, result), 303);
    });
  });
}
