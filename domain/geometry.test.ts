import fc from "fast-check";
import { expect, it } from "vitest";

import { bearingDeg, metresBetween, planeAround, turnBetween } from "./geometry";
import { toTileSpace } from "./mapTile";
import { stepsFor } from "./route";

it("measures a degree of longitude at 60 degrees north as half one of latitude", () => {
  expect(metresBetween({ lat: 40, lon: -3 }, { lat: 40.01, lon: -3 })).toBeCloseTo(1112, 0);
  expect(metresBetween({ lat: 60, lon: 0 }, { lat: 60, lon: 0.01 })).toBeCloseTo(556, 0);
});

it("maps a town to a plane and back, keeping distances to a metre", () => {
  const metres = fc.integer({ min: -2000, max: 2000 });
  const property = fc.property(fc.integer({ min: 27, max: 55 }), metres, metres, (lat, x, y) => {
    const origin = { lat, lon: -3 };
    const plane = planeAround(origin);
    const position = plane.toPosition({ x, y });
    expect(plane.toPoint(position)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
    expect(Math.abs(metresBetween(origin, position) - Math.hypot(x, y))).toBeLessThan(1);
  });
  fc.assert(property, { seed: 1 });
});

it.each([
  [0, 1, 0],
  [1, 0, 90],
  [0, -1, 180],
  [-1, 0, 270],
])("gives %i east and %i north the bearing %i", (x, y, bearing) =>
  expect(bearingDeg({ x: 0, y: 0 }, { x, y })).toBeCloseTo(bearing),
);

it.each([
  [0, 90, 90],
  [90, 0, -90],
  [350, 10, 20],
  [10, 350, -20],
  [720, -45, -45],
])("turns from %i to %i by %i, positive to the right", (from, to, turn) =>
  expect(turnBetween(from, to)).toBe(turn),
);

it("numbers tiles from the north-west", () => {
  expect(toTileSpace({ lat: 0, lon: 0 })).toEqual({ x: 16_384, y: 16_384 });
  expect(toTileSpace({ lat: 85.051129, lon: -180 })).toEqual({ x: 0, y: expect.closeTo(0) });
});

it("acceptance check 5: counts 28 metres as 40 steps of 0.7", () => {
  expect(stepsFor(28, 0.7)).toBe(40);
});
