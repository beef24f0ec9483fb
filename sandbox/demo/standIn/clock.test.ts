import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { createClock } from "./clock";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const newClock = () => createClock({ now: Date.now, setTimeout, clearTimeout }, 0);

test("a waiting timer comes sooner when the clock speeds up", () => {
  const clock = newClock();
  const ring = vi.fn();
  clock.after(10_000, ring);
  vi.advanceTimersByTime(2000);
  clock.setSpeed(8);
  vi.advanceTimersByTime(999);
  expect(ring).not.toHaveBeenCalled();
  vi.advanceTimersByTime(1);
  expect(ring).toHaveBeenCalledOnce();
  expect(clock.aheadMs()).toBe(7000);
});

test("an interval keeps its period on the fast clock, until it cancels itself", () => {
  const clock = newClock();
  clock.setSpeed(10);
  const tick = vi.fn(() => tick.mock.calls.length === 25 && clock.cancel(id));
  const id = clock.every(1000, tick);
  vi.advanceTimersByTime(2000);
  expect(tick).toHaveBeenCalledTimes(20);
  vi.advanceTimersByTime(2000);
  expect(tick).toHaveBeenCalledTimes(25);
});

test("a slow request does not run out a timeout, and the speed returns even if it fails", async () => {
  const clock = newClock();
  clock.setSpeed(20);
  const timeOut = vi.fn();
  clock.after(8000, timeOut);
  const request = new Promise((_resolve, reject) => setTimeout(reject, 3000));
  void clock.atRealSpeed(request).catch(() => {});
  await vi.advanceTimersByTimeAsync(3000);
  expect(timeOut).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(250);
  expect(timeOut).toHaveBeenCalledOnce();
});

test("skipping an hour fires what is due once", () => {
  const clock = newClock();
  const tick = vi.fn();
  clock.every(1000, tick);
  clock.skip(3_600_000);
  vi.advanceTimersByTime(500);
  expect(tick).toHaveBeenCalledOnce();
});
