import { createHash } from "node:crypto";
import { appendFile } from "node:fs/promises";
import { join } from "node:path";

import { routeSchema } from "@domain/route";
import { serviceInfoSchema } from "@domain/service";
import { LANGUAGES } from "@domain/user";
import { scratchFiles } from "@test/regionFixtures";
import { callJson } from "@test/server/callJson";
import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";

import { bankTexts } from "./bankTexts";
import { startSandbox } from "./startSandbox";
import { DEMO_START } from "./town/demoStart";

const VERIFIER = "v".repeat(50);
const dataDir = scratchFiles().path("data");
let sandbox: Awaited<ReturnType<typeof startSandbox>>;
const call = (method: string, path: string, body?: object, token?: string) =>
  callJson(method, sandbox.url + path, body, token);

beforeAll(async () => {
  vi.stubEnv("DATABASE_URL", "");
  sandbox = await startSandbox({ port: 0, dataDir });
});
afterAll(() => sandbox.close());

/** Follows the sign-in's redirects by hand, with a browser's cookies. */
function newBrowser() {
  const cookies = new Map<string, string>();
  async function visit(address: string, method = "GET") {
    const headers = { cookie: [...cookies.values()].join("; ") };
    const answer = await fetch(new URL(address, sandbox.url), {
      method,
      headers,
      redirect: "manual",
    });
    for (const cookie of answer.headers.getSetCookie()) {
      cookies.set(cookie.split("=")[0], cookie.split(";")[0]);
    }
    return { next: answer.headers.get("location") ?? "", text: await answer.text() };
  }
  async function open(redirectUri: string, language = "en") {
    const { signIn } = serviceInfoSchema.parse((await call("GET", "/service")).body);
    const query = new URLSearchParams({
      client_id: signIn.clientId,
      scope: signIn.scopes.join(" "),
      response_type: "code",
      redirect_uri: redirectUri,
      ui_locales: language,
      code_challenge: createHash("sha256").update(VERIFIER).digest("base64url"),
      code_challenge_method: "S256",
    });
    return visit(`${signIn.authorizationEndpoint}?${query}`);
  }
  async function signIn(redirectUri: string) {
    const submitted = await visit((await open(redirectUri)).next, "POST");
    const code = new URL((await visit(submitted.next)).next).searchParams.get("code");
    return { code, codeVerifier: VERIFIER, redirectUri };
  }
  return { visit, open, signIn };
}

describe("signing in through OpenID Connect", () => {
  it("takes a code once, and finds the same customer from the same browser", async () => {
    const { signIn } = newBrowser();
    const grant = await signIn("atmfinder://signed-in");
    const { user } = (await call("POST", "/auth/exchange", grant)).body;
    expect(user.name).toBe("Ana");
    expect((await call("POST", "/auth/exchange", grant)).status).toBe(401);
    const onTheWeb = await signIn(`${sandbox.url}/app/signed-in`);
    expect((await call("POST", "/auth/exchange", onTheWeb)).body.user.id).toBe(user.id);
  });

  it("refuses a code without its own verifier", async () => {
    const grant = await newBrowser().signIn("atmfinder://signed-in");
    for (const codeVerifier of [undefined, "w".repeat(50)]) {
      expect((await call("POST", "/auth/exchange", { ...grant, codeVerifier })).status).toBe(401);
    }
  });

  it.each(LANGUAGES)("says in %s that it is a demo, and loads nothing else", async (language) => {
    const { visit, open } = newBrowser();
    const { text } = await visit((await open("atmfinder://signed-in", language)).next);
    expect(text).toContain(`<html lang="${language}">`);
    expect(text).toContain(bankTexts(language).signInNotice);
    expect(text).not.toContain("//");
  });

  it("explains a foreign redirect address or a stale page, and redirects nowhere", async () => {
    const { visit, open } = newBrowser();
    const failure = (language: "ca" | "es") => ({
      next: "",
      text: expect.stringContaining(bankTexts(language).signInFailed),
    });
    expect(await open("https://elsewhere.example/", "ca")).toEqual(failure("ca"));
    expect(await visit("/bank/sign-in/stale", "POST")).toEqual(failure("es"));
  });
});

it("carries a withdrawal in the demo town through a restart", async () => {
  const { code } = (await call("POST", "/sandbox/customers", { availableTodayCents: 9000 })).body;
  const { token } = (await call("POST", "/auth/exchange", { code })).body;
  const ask = async (method: string, path: string, body?: object) =>
    (await call(method, path, body, token)).body;
  const [atm] = await ask("GET", `/atms?lat=${DEMO_START.lat}&lon=${DEMO_START.lon}`);
  const [card] = await ask("GET", "/cards");
  const request = { atmId: atm.id, cardId: card.id, amountCents: 5000 };
  const { id: reservationId } = await ask("POST", "/reservations", request);
  const route = await ask("POST", "/routes", { reservationId, mode: "walk", position: DEMO_START });
  expect(routeSchema.parse(route).legs.at(-1)?.instruction).toBe("arrive");
  const work = (action: string) => call("POST", "/sandbox/machine", { reservationId, action });
  expect((await work("takeCash")).status).toBe(400);
  expect((await work("insertCard")).body).toMatchObject({ step: "enterPin", dispensed: false });

  await sandbox.close();
  await appendFile(join(dataDir, "bank-holds.jsonl"), '["cut short');
  sandbox = await startSandbox({ port: 0, dataDir });

  expect(await ask("GET", "/sandbox/holds")).toEqual([{ reservationId, amountCents: 5000 }]);
  const play = () => ask("POST", "/sandbox/withdrawals", { reservationId, outcome: "cash" });
  expect([await play(), await play()]).toEqual([{ dispensed: true }, { dispensed: false }]);
  expect((await ask("GET", `/reservations/${reservationId}`)).state).toBe("completed");
  expect((await ask("GET", "/cards"))[0].availableToday).toBe(4000);
});
