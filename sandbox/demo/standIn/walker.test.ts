import { metresBetween, planeAround } from "@domain/geometry";
import type { Leg, Route } from "@domain/route";
import { expect, test } from "vitest";

import { Walker } from "./walker";

const plane = planeAround({ lat: 40, lon: -3 });
const at = (x: number, y: number) => plane.toPosition({ x, y });

/** A route through the points, in metres, with each point's instruction. */
function routeThrough(start: [number, number], ...stops: [number, number, Leg["instruction"]][]) {
  const points = [start, ...stops].map(([x, y]) => at(x, y));
  const legs = stops.map(([, , instruction], index) => ({
    ...points[index + 1],
    instruction,
    path: points.slice(index, index + 2).map(({ lat, lon }) => [lon, lat]),
  }));
  return { id: JSON.stringify([start, stops]), legs } as Route;
}

function walkerOn(route: Route) {
  const walker = new Walker(at(0, 0));
  walker.follow(route);
  return walker;
}

/** The metres covered in each second until the walker rests. */
function strides(walker: Walker) {
  const metres: number[] = [];
  while (walker.isMoving()) {
    const before = walker.here;
    walker.passOneSecond();
    metres.push(metresBetween(before, walker.here));
  }
  return metres;
}

const AROUND_A_CORNER = routeThrough([0, 5], [0, 60, "cross"], [60, 60, "arrive"]);

test("joins the route and reaches the ATM at a walking pace, pausing at the kerb", () => {
  const walker = walkerOn(AROUND_A_CORNER);
  void walker.go("walking");
  const metres = strides(walker);
  expect(Math.max(...metres)).toBeLessThan(1.21);
  expect(metres.slice(0, -1).filter((stride) => stride === 0).length).toBeGreaterThanOrEqual(3);
  expect(metresBetween(walker.here, at(60, 60))).toBeLessThan(0.01);
  expect(walker.activity).toBe("arrived");
});

test("stops after the metres asked for, and carries on from there", async () => {
  const walker = walkerOn(AROUND_A_CORNER);
  const resting = walker.go("walking", 30);
  strides(walker);
  await resting;
  expect(plane.toPoint(walker.here).y).toBeCloseTo(30, -0.5);
  void walker.go("walking", 10);
  strides(walker);
  expect(plane.toPoint(walker.here).y).toBeCloseTo(40, -0.7);
});

test("waits at the stop for the bus, rides it, and then walks on", () => {
  const walker = walkerOn(
    routeThrough([0, 0], [0, 20, "board"], [700, 20, "alight"], [700, 50, "arrive"]),
  );
  void walker.go("walking");
  strides(walker);
  expect([walker.activity, walker.isBusNext()]).toEqual(["atStop", true]);
  void walker.go("riding");
  expect(Math.max(...strides(walker))).toBeCloseTo(7, 1);
  expect(metresBetween(walker.here, at(700, 20))).toBeLessThan(0.01);
  void walker.go("walking");
  strides(walker);
  expect(walker.activity).toBe("arrived");
});

test("a jump lands that far from every part of the route", () => {
  const walker = walkerOn(
    routeThrough([-100, 0], [100, 0, "left"], [100, 40, "left"], [-100, 40, "arrive"]),
  );
  walker.jumpOffRoute(30);
  expect(plane.toPoint(walker.here).y).toBeLessThanOrEqual(-29.9);
});

test("a walker turns to a new route without stopping", () => {
  const walker = walkerOn(AROUND_A_CORNER);
  void walker.go("walking");
  walker.passOneSecond();
  walker.follow(routeThrough([0, 1], [-40, 1, "arrive"]));
  strides(walker);
  expect(metresBetween(walker.here, at(-40, 1))).toBeLessThan(0.01);
});

test("refuses to set off without a route", () => {
  expect(() => new Walker(at(0, 0)).go("walking")).toThrow("not following a route");
});
