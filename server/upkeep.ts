import { repeat } from "./repeat";
import type { IServices } from "./services";

const SECOND_MS = 1000;
const MINUTE_MS = 60_000;

/** Starts the work that no request asks for. Every process runs it. Returns the stop function. */
export function startUpkeep(services: IServices): () => Promise<void> {
  const { holds, atms, bank, sessions, logFailure } = services;
  let isStopping = false;

  function every(pauseMs: number, what: string, job: () => Promise<void>): () => Promise<void> {
    return repeat(pauseMs, () => job().catch((error) => logFailure(`${what} failed`, error)));
  }

  const stops = [
    every(SECOND_MS, "Checking holds", async () => {
      while (!isStopping && (await holds.checkDue()));
    }),
    // This makes up for a lost webhook.
    every(MINUTE_MS, "Reading ATM statuses", async () => atms.record(await bank.atmStatuses())),
    every(MINUTE_MS, "Deleting expired sessions", () => sessions.deleteExpired()),
  ];
  return async () => {
    isStopping = true;
    await Promise.all(stops.map((stop) => stop()));
  };
}
