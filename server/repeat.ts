import { setTimeout as sleep } from "node:timers/promises";

/** Runs a job now and after each pause. The returned function stops it and waits for it to end. */
export function repeat(pauseMs: number, job: () => Promise<void>): () => Promise<void> {
  const stop = new AbortController();
  async function loop(): Promise<void> {
    while (!stop.signal.aborted) {
      await job();
      await sleep(pauseMs, undefined, { signal: stop.signal }).catch(() => undefined);
    }
  }
  const running = loop();
  return () => {
    stop.abort();
    return running;
  };
}
