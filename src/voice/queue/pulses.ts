import type { HapticStrength } from "@domain/user";

import type { THapticPattern } from "../announcement";

/**
 * Directions are slow, even pulses. Every other pattern has more than three, in quick bursts, and
 * no two share a count: a locked iPhone has one fixed buzz, so length can tell nothing apart.
 */
const BURSTS: Record<THapticPattern, readonly number[]> = {
  straight: [1],
  left: [1, 1],
  right: [1, 1, 1],
  atmStep: [1, 3],
  kerb: [5],
  offRoute: [2, 2, 2],
  arrival: [3, 1, 3],
};

/** Stillness between two patterns, so that "left" then "straight" is never felt as "right". */
export const REST_BETWEEN_PATTERNS_MS = 1200;

/** Android gives no control of amplitude, so strength is the length of a pulse. */
const PULSE_MS: Record<HapticStrength, number> = { low: 150, medium: 250, high: 400 };
const QUICK_PULSE_SHARE = 0.6;
const PAUSE_MS = { inBurst: 120, betweenBursts: 400 };
export const IPHONE_BUZZ_MS = 400;

/** Milliseconds on, off, on and so on, ending with a pulse. */
function timeline(pattern: THapticPattern, slowMs: number, quickMs: number): number[] {
  const steps = BURSTS[pattern].flatMap((size) =>
    Array.from({ length: size }, (_unused, index) => [
      size === 1 ? slowMs : quickMs,
      index === size - 1 ? PAUSE_MS.betweenBursts : PAUSE_MS.inBurst,
    ]).flat(),
  );
  return steps.slice(0, -1);
}

/** For Android and browsers: milliseconds on, off, on and so on. */
export function vibrationMs(pattern: THapticPattern, strength: HapticStrength): number[] {
  return timeline(pattern, PULSE_MS[strength], PULSE_MS[strength] * QUICK_PULSE_SHARE);
}

/** For iPhones: the time from the start of each buzz to the start of the next. */
export function buzzGapsMs(pattern: THapticPattern): number[] {
  return timeline(pattern, IPHONE_BUZZ_MS, IPHONE_BUZZ_MS)
    .filter((_ms, index) => index % 2 === 1)
    .map((pauseMs) => IPHONE_BUZZ_MS + pauseMs);
}

export function pulseCount(pattern: THapticPattern): number {
  return BURSTS[pattern].reduce((total, size) => total + size, 0);
}
