import { HAPTIC_STRENGTHS } from "@domain/user";
import { describe, expect, it } from "vitest";

import { HAPTIC_PATTERNS } from "../announcement";
import {
  buzzGapsMs,
  IPHONE_BUZZ_MS,
  pulseCount,
  REST_BETWEEN_PATTERNS_MS,
  vibrationMs,
} from "./pulses";

const DIRECTIONS = ["straight", "left", "right"] as const;
const EVENTS = HAPTIC_PATTERNS.filter((name) => !DIRECTIONS.some((other) => other === name));

describe("pulse patterns", () => {
  it("gives straight, left and right as one, two and three even pulses", () => {
    expect(DIRECTIONS.map(pulseCount)).toEqual([1, 2, 3]);
    expect(vibrationMs("right", "medium")).toEqual([250, 400, 250, 400, 250]);
    expect(buzzGapsMs("right")).toEqual([800, 800]);
  });

  it("tells every pattern apart by count and by rhythm with a locked iPhone's one buzz", () => {
    const gaps = HAPTIC_PATTERNS.map(buzzGapsMs);
    expect(new Set(gaps.map((list) => list.length)).size).toBe(HAPTIC_PATTERNS.length);
    // An event's first three buzzes never feel like a direction, or like another event's.
    const openings = [...EVENTS, "right" as const].map((name) => buzzGapsMs(name).slice(0, 3));
    expect(new Set(openings.map(String)).size).toBe(openings.length);
    for (const name of EVENTS) {
      expect(buzzGapsMs(name).slice(0, 2)).not.toEqual(buzzGapsMs("right"));
    }
  });

  it.each(HAPTIC_PATTERNS)("keeps the buzzes of %s apart, but closer than two patterns", (name) => {
    for (const gapMs of buzzGapsMs(name)) {
      expect(gapMs - IPHONE_BUZZ_MS).toBeGreaterThanOrEqual(100);
      expect(gapMs - IPHONE_BUZZ_MS).toBeLessThan(REST_BETWEEN_PATTERNS_MS / 2);
    }
    expect(buzzGapsMs(name)).toHaveLength(pulseCount(name) - 1);
  });

  it.each(HAPTIC_PATTERNS)("makes %s longer with strength, without changing its count", (name) => {
    const [low, medium, high] = HAPTIC_STRENGTHS.map((strength) => vibrationMs(name, strength));
    expect(low[0]).toBeLessThan(medium[0]);
    expect(medium[0]).toBeLessThan(high[0]);
    for (const steps of [low, medium, high]) expect(steps).toHaveLength(2 * pulseCount(name) - 1);
  });
});
