import { Writable } from "node:stream";

import { InputError } from "@domain/inputError";
import { sandboxBankSettings } from "@sandbox/sandboxSettings";
import { scratchFiles } from "@test/regionFixtures";
import { DrizzleQueryError } from "drizzle-orm";
import Fastify from "fastify";
import { describe, expect, it, onTestFinished } from "vitest";

import { lockDataFolder } from "./db/dataFolderLock";
import { listen } from "./listener";
import { failureLog } from "./log";
import { productionSettingsSchema, readSettings } from "./settings";

describe("settings", () => {
  const complete = { ...sandboxBankSettings("https://bank.example"), REGION_DIR: "region" };

  it("binds to loopback unless told otherwise", () => {
    const settings = readSettings(productionSettingsSchema, { ...complete, HOST: "" });
    expect(settings).toMatchObject({ HOST: "127.0.0.1", PORT: 8080 });
  });

  it("takes only addresses and ranges as trusted proxies", () => {
    const read = (TRUSTED_PROXIES: string) => () =>
      readSettings(productionSettingsSchema, { ...complete, TRUSTED_PROXIES });
    expect(read("10.0.0.0/8, ::1")).not.toThrow();
    for (const list of ["proxy", "0.0.0.0/0"])
      expect(read(list)).toThrow("TRUSTED_PROXIES must be");
  });

  it("takes only a number that a phone can dial", () => {
    const read = (BANK_PHONE: string) => () =>
      readSettings(productionSettingsSchema, { ...complete, BANK_PHONE });
    expect(read("+34 900 000 000")).not.toThrow();
    expect(read("see our website")).toThrow("BANK_PHONE must be a phone number");
  });

  it("names every fault at once, without its value", () => {
    const faults = { PORT: "x", BANK_API_URL: "http://bank.example", BANK_API_KEY: "hunter2" };
    const read = () =>
      readSettings(productionSettingsSchema, { ...complete, ...faults, OIDC_ISSUER: undefined });
    expect(read).toThrow(
      /PORT must be a whole.*\n.*BANK_API_URL must be an https.*\n.*BANK_API_KEY must be at least.*\n.*OIDC_ISSUER is not set$/,
    );
    expect(read).not.toThrow("hunter2");
  });
});

describe("the port", () => {
  it("answers 503 until ready, and is refused to a second server", async () => {
    const first = await listen("127.0.0.1", 0);
    onTestFinished(first.close);
    expect((await fetch(`${first.url}/health`)).status).toBe(503);
    const port = Number(new URL(first.url).port);
    await expect(listen("127.0.0.1", port)).rejects.toThrow(`Port ${port} is in use`);
  });

  it("answers the requests under way before it closes", async () => {
    const listener = await listen("127.0.0.1", 0);
    let closing: Promise<void> | undefined;
    listener.serve((_request, response) => {
      closing = listener.close();
      setImmediate(() => response.end("done"));
    });
    expect(await (await fetch(listener.url)).text()).toBe("done");
    await closing;
    await expect(fetch(listener.url)).rejects.toThrow();
  });
});

describe("the data folder", () => {
  const scratch = scratchFiles();

  it("is refused while another holds it, and free afterwards", async () => {
    const folder = scratch.path("data");
    const unlock = await lockDataFolder(folder);
    await expect(lockDataFolder(folder)).rejects.toThrow("is in use by another process");
    await unlock();
    await (
      await lockDataFolder(folder)
    )();
  });

  it("gets a clear message when it is a file", async () => {
    await expect(lockDataFolder(scratch.write("file", ""))).rejects.toThrow(InputError);
  });
});

it("logs a failed query without its values", () => {
  let written = "";
  const stream = new Writable({ write: (chunk, _encoding, done) => ((written += chunk), done()) });
  const cause = Object.assign(new Error("Key (card_id)=(card 4821) exists"), { code: "23505" });
  const error = new DrizzleQueryError("insert $1", ["card 4821"], cause);
  failureLog(Fastify({ logger: { stream } }).log)("Saving failed", error);
  expect(written).toContain("23505");
  expect(written).not.toContain("card 4821");
});
