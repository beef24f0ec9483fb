type TTimeSource = Pick<typeof globalThis, "setTimeout" | "clearTimeout"> & { now(): number };

interface ITimer {
  dueMs: number;
  everyMs: number | null;
  run(): void;
  handle?: ReturnType<typeof setTimeout>;
}

export interface IClock {
  /** How far this clock has run ahead of real time. */
  aheadMs(): number;
  setSpeed(speed: number): void;
  /** Runs at real speed until the promise settles, for things that cannot be hurried. */
  atRealSpeed<T>(pending: Promise<T>): Promise<T>;
  skip(ms: number): void;
  after(delayMs: number, run: () => void): number;
  every(delayMs: number, run: () => void): number;
  cancel(id: number | undefined): void;
}

/** A clock, with timers, whose speed can change while they wait. */
export function createClock(real: TTimeSource, initiallyAheadMs: number): IClock {
  const timers = new Map<number, ITimer>();
  let lastId = 0;
  let wantedSpeed = 1;
  let holds = 0;
  let anchor = { realMs: real.now(), aheadMs: initiallyAheadMs, speed: 1 };

  const aheadMs = (): number => anchor.aheadMs + (real.now() - anchor.realMs) * (anchor.speed - 1);
  const now = (): number => real.now() + aheadMs();

  function arm(id: number, timer: ITimer): void {
    real.clearTimeout(timer.handle);
    const waitMs = Math.ceil(Math.max(0, timer.dueMs - now()) / anchor.speed);
    timer.handle = real.setTimeout(() => {
      if (timer.everyMs === null) timers.delete(id);
      else {
        // A late turn does not delay the next, but missed turns are not made up.
        const nextMs = timer.dueMs + timer.everyMs;
        timer.dueMs = nextMs > now() ? nextMs : now() + timer.everyMs;
        arm(id, timer);
      }
      timer.run();
    }, waitMs);
  }

  function retime(skippedMs = 0): void {
    const speed = holds > 0 ? 1 : wantedSpeed;
    if (speed === anchor.speed && skippedMs === 0) return;
    anchor = { aheadMs: aheadMs() + skippedMs, realMs: real.now(), speed };
    timers.forEach((timer, id) => arm(id, timer));
  }

  function add(delayMs: number, everyMs: number | null, run: () => void): number {
    const timer = { dueMs: now() + delayMs, everyMs, run };
    timers.set(++lastId, timer);
    arm(lastId, timer);
    return lastId;
  }

  return {
    aheadMs,
    setSpeed(speed) {
      wantedSpeed = speed;
      retime();
    },
    atRealSpeed(pending) {
      holds++;
      retime();
      return pending.finally(() => {
        holds--;
        retime();
      });
    },
    skip: retime,
    after: (delayMs, run) => add(delayMs, null, run),
    every: (delayMs, run) => add(delayMs, delayMs, run),
    cancel(id = 0) {
      real.clearTimeout(timers.get(id)?.handle);
      timers.delete(id);
    },
  };
}
