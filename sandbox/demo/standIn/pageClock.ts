import { createClock, type IClock } from "./clock";

type TCallback = (...values: unknown[]) => void;

/** Makes the page's dates, timers and animation frames follow a clock that can run fast. */
export function installPageClock(aheadMs: number): IClock {
  const RealDate = Date;
  const realElapsedMs = performance.now.bind(performance);
  const realAnimationFrame = requestAnimationFrame.bind(window);
  const clock = createClock(
    {
      now: realElapsedMs,
      setTimeout: setTimeout.bind(window),
      clearTimeout: clearTimeout.bind(window),
    },
    aheadMs,
  );
  const now = (): number => Math.floor(RealDate.now() + clock.aheadMs());

  performance.now = () => realElapsedMs() + clock.aheadMs() - aheadMs;
  Object.assign(window, {
    Date: new Proxy(RealDate, {
      construct: (target, values, subclass) =>
        Reflect.construct(target, values.length > 0 ? values : [now()], subclass),
      get: (target, name) => (name === "now" ? now : Reflect.get(target, name)),
    }),
    setTimeout: (run: TCallback, ms = 0, ...values: unknown[]) =>
      clock.after(ms, () => run(...values)),
    setInterval: (run: TCallback, ms = 0, ...values: unknown[]) =>
      clock.every(ms, () => run(...values)),
    clearTimeout: clock.cancel,
    clearInterval: clock.cancel,
    requestAnimationFrame: (draw: FrameRequestCallback) =>
      realAnimationFrame(() => draw(performance.now())),
  });
  return clock;
}
