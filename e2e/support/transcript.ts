import type { TPhoneEvent } from "@sandbox/demo/standIn/standInTypes";
import { vi } from "vitest";

import { PATIENCE_MS } from "./guardedPage";

function nextMatch<T>(
  items: () => T[],
  from: number,
  matches: (item: T) => boolean,
  wanted: string,
): Promise<number> {
  return vi.waitFor(
    () => {
      const index = items().findIndex((item, position) => position >= from && matches(item));
      if (index < 0) throw new Error(`The phone never ${wanted}.`);
      return index;
    },
    { timeout: PATIENCE_MS, interval: 20 },
  );
}

/** What reached the browser's speech, vibration and recognition APIs. */
export class Transcript {
  readonly events: TPhoneEvent[] = [];
  private heardUpTo = 0;
  private feltUpTo = 0;

  spoken(): string[] {
    return this.events.flatMap((event) => (event.kind === "speech" ? [event.text] : []));
  }

  /** Each is milliseconds on, off, on and so forth. */
  vibrations(): number[][] {
    return this.events.flatMap((event) => (event.kind === "vibration" ? [event.pattern] : []));
  }

  /** Waits for matching speech after the last match, so that consecutive calls assert an order. */
  async hears(wanted: string | RegExp): Promise<string> {
    const matches = (text: string): boolean =>
      typeof wanted === "string" ? text.includes(wanted) : wanted.test(text);
    const index = await nextMatch(() => this.spoken(), this.heardUpTo, matches, `said ${wanted}`);
    this.heardUpTo = index + 1;
    return this.spoken()[index];
  }

  /** Likewise for a vibration of so many pulses. */
  async feels(pulses: number): Promise<number[]> {
    const index = await nextMatch(
      () => this.vibrations(),
      this.feltUpTo,
      (pattern) => Math.ceil(pattern.length / 2) === pulses,
      `gave ${pulses} pulses`,
    );
    this.feltUpTo = index + 1;
    return this.vibrations()[index];
  }

  forget(): void {
    this.events.length = this.heardUpTo = this.feltUpTo = 0;
  }

  describe(): string {
    return this.events
      .map((event) => {
        const seconds = ((event.atMs - this.events[0].atMs) / 1000).toFixed(1).padStart(7);
        return `${seconds} s ${event.kind}: ${"text" in event ? event.text : event.pattern}`;
      })
      .join("\n");
  }
}
