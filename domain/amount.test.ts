import fc from "fast-check";
import { expect, it } from "vitest";

import { findAmountFault, maxAmountCents } from "./amount";
import type { Card } from "./card";

const CARD: Card = {
  id: "card",
  type: "debit",
  last4: "4821",
  dailyLimit: 60_000,
  availableToday: 30_000,
  eligible: true,
};

it.each([
  [{}, 30_000],
  [{ dailyLimit: 20_000 }, 20_000],
  [{ availableToday: 12_550 }, 12_000],
  [{ availableToday: -500 }, 0],
  [{ eligible: false }, 0],
])("allows a card with %j at most %i cents", (changes, maxCents) => {
  expect(maxAmountCents({ ...CARD, ...changes })).toBe(maxCents);
});

it.each([
  [1000, null],
  [30_000, null],
  [0, "amountTooLow"],
  [500, "amountTooLow"],
  [5500, "amountNotMultiple"],
  [35_000, "amountTooHigh"],
  [NaN, "amountNotMultiple"],
])("judges %d cents as %s", (cents, fault) => {
  expect(findAmountFault(cents, 30_000)).toBe(fault);
});

it("names as the maximum an amount that it accepts, with none above it", () => {
  const limit = fc.integer({ min: 1000, max: 500_000 });
  const property = fc.property(limit, limit, (dailyLimit, availableToday) => {
    const maxCents = maxAmountCents({ ...CARD, dailyLimit, availableToday });
    expect(findAmountFault(maxCents, maxCents)).toBeNull();
    expect(maxCents).toBeLessThanOrEqual(Math.min(dailyLimit, availableToday));
    expect(maxCents + 1000).toBeGreaterThan(Math.min(dailyLimit, availableToday));
  });
  fc.assert(property, { seed: 1 });
});
