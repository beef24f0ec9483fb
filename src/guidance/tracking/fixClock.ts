import type { IFix } from "../guideTypes";

/** An older fix says where the user was, and is of no use even for tracking. */
const STALE_MS = 30_000;
const STEADY_LAG_MS = 400;
const STEADY_FIXES = 3;

/**
 * Puts fixes on the app's clock and drops the broken and the stale ones. Android stamps fixes
 * with satellite time, so on a phone whose clock is wrong they all come with the same lag.
 */
export class FixClock {
  private lastStampMs = -Infinity;
  private lastLagMs = 0;
  private steadyFixes = 0;
  private skewMs = 0;

  admit(fix: IFix, nowMs: number): IFix | null {
    const isWhole = [fix.atMs, fix.lat, fix.lon, fix.accuracyM].every(Number.isFinite);
    if (!isWhole || fix.accuracyM < 0) return null;
    this.learnSkew(nowMs - fix.atMs, fix.atMs !== this.lastStampMs);
    this.lastStampMs = fix.atMs;
    const atMs = Math.min(nowMs, fix.atMs + this.skewMs);
    return nowMs - atMs > STALE_MS ? null : { ...fix, atMs };
  }

  private learnSkew(lagMs: number, isNew: boolean): void {
    const isSteady = isNew && Math.abs(lagMs - this.lastLagMs) < STEADY_LAG_MS;
    this.steadyFixes = isSteady ? this.steadyFixes + 1 : 1;
    this.lastLagMs = lagMs;
    if (this.steadyFixes >= STEADY_FIXES) this.skewMs = lagMs;
  }
}
