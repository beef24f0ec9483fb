import { bearingDeg, type IPlane, type IPoint } from "@domain/geometry";

import type { IFix } from "../guideTypes";
import { metresApart } from "./routeLine";

/** A fix on the plane, with what the phone left out as null. */
export interface IReading {
  atMs: number;
  point: IPoint;
  accuracyM: number;
  speedMps: number | null;
  headingDeg: number | null;
  /** False during a jump, or when too vague to place anybody. Speed and heading still count. */
  isBelieved: boolean;
  /** Accurate, and no newer fix has come to contradict it. */
  isSettled: boolean;
}

export const ACCURATE_M = 8;
export const STANDING_MPS = 0.45;
const VAGUE_M = 25;
const USELESS_M = 60;
const BRISK_MPS = 2;
const SETTLES_AFTER_MS = 2000;
/** Reflections between tall buildings throw the position aside for a few seconds. */
const JUMP_MS = { accurate: 3000, other: 5000 };
const SILENCE_MS = { moving: 10_000, still: 20_000 };
const RECOVERY_MS = 3000;
const DIRECTION_LASTS_MS = 5000;
const TRAIL_MS = 20_000;

/** What the fixes say whatever the route: where the user is, facing where, and how reliably. */
export class Signal {
  /** The last reading that was believed. */
  believed: IReading | null = null;
  latest: IReading | null = null;
  /** Metres covered by the phone's own speed, or at a walk when it gives none. */
  walkedM = 0;
  private jump: { sinceMs: number; leap: IPoint } | null = null;
  private sharpAtMs: number | null = null;
  private sharpSinceMs = -Infinity;
  private direction: { deg: number; atMs: number } | null = null;
  private trailStart: IReading | null = null;

  constructor(private readonly plane: IPlane) {}

  /** Null for a fix older than the latest. */
  read(fix: IFix): IReading | null {
    const previous = this.latest;
    if (previous && fix.atMs < previous.atMs) return null;
    const reading = toReading(fix, this.plane);
    reading.isBelieved = reading.accuracyM <= USELESS_M && !this.isJump(reading);
    const speedMps = reading.speedMps ?? 1;
    if (previous && speedMps >= STANDING_MPS) {
      this.walkedM += (speedMps * (reading.atMs - previous.atMs)) / 1000;
    }
    this.keep(reading);
    return reading;
  }

  /** Gives an accurate fix once more, believed, when it has stayed the latest. */
  settle(nowMs: number): IReading | null {
    const { latest } = this;
    if (!latest || latest.isSettled || latest.accuracyM > ACCURATE_M) return null;
    if (nowMs - latest.atMs < SETTLES_AFTER_MS) return null;
    this.jump = null;
    this.keep({ ...latest, isBelieved: true, isSettled: true });
    return this.latest;
  }

  /** Silence is counted from here, if no fix has come. */
  expectFixes(nowMs: number): void {
    this.sharpAtMs ??= nowMs;
  }

  isWeak(nowMs: number): boolean {
    if (this.sharpAtMs === null) return false;
    const { latest } = this;
    const isRecovering = this.sharpAtMs - this.sharpSinceMs < RECOVERY_MS && !latest?.isSettled;
    return isRecovering || nowMs - this.sharpAtMs > this.allowedSilenceMs();
  }

  face(deg: number, atMs: number): void {
    this.direction = { deg, atMs };
  }

  /** Null when not known: somebody who has stopped may have turned. */
  facingDeg(nowMs: number): number | null {
    const { direction } = this;
    return direction && nowMs - direction.atMs <= DIRECTION_LASTS_MS ? direction.deg : null;
  }

  /** Some phones send fewer fixes while they lie still. */
  private allowedSilenceMs(): number {
    const { latest } = this;
    const isResting = !latest || (latest.isBelieved && (latest.speedMps ?? 0) < STANDING_MPS);
    return isResting ? SILENCE_MS.still : SILENCE_MS.moving;
  }

  private keep(reading: IReading): void {
    if (reading.isBelieved && reading.accuracyM <= VAGUE_M) {
      const wasSilent = reading.atMs - (this.sharpAtMs ?? Infinity) > this.allowedSilenceMs();
      if (wasSilent && reading.accuracyM > ACCURATE_M) this.sharpSinceMs = reading.atMs;
      else if (reading.accuracyM <= ACCURATE_M) this.sharpSinceMs = -Infinity;
      this.sharpAtMs = reading.atMs;
    }
    this.expectFixes(reading.atMs);
    this.latest = reading;
    if (reading.isBelieved) this.believed = reading;
    this.noteDirection(reading);
  }

  private noteDirection(reading: IReading): void {
    const { headingDeg, speedMps, atMs, point, accuracyM } = reading;
    if (headingDeg !== null) return this.face(headingDeg, atMs);
    if (!reading.isBelieved || (speedMps ?? 1) < STANDING_MPS) return;
    const start = this.trailStart;
    if (!start || atMs - start.atMs > TRAIL_MS) {
      this.trailStart = reading;
    } else if (metresApart(start.point, point) > Math.max(5, 1.5 * accuracyM)) {
      this.face(bearingDeg(start.point, point), atMs);
      this.trailStart = reading;
    }
  }

  private isJump(reading: IReading): boolean {
    const { believed, latest, jump } = this;
    if (!believed || !latest) return false;
    const isAccurate = reading.accuracyM <= ACCURATE_M;
    if (isWithinReach(latest, reading)) {
      if (!jump) return false;
      const lastsMs = isAccurate ? JUMP_MS.accurate : JUMP_MS.other;
      if (reading.atMs - jump.sinceMs >= lastsMs) this.jump = null;
    } else if (isWithinReach(believed, reading)) {
      this.jump = null;
    } else {
      const leap = { x: reading.point.x - latest.point.x, y: reading.point.y - latest.point.y };
      this.jump = { sinceMs: reading.atMs, leap };
      // Accurate leaps that carry on in one direction are travel, faster than the phone says.
      if (jump && isAccurate && leap.x * jump.leap.x + leap.y * jump.leap.y >= 0) return false;
    }
    return this.jump !== null;
  }
}

function isWithinReach(from: IReading, to: IReading): boolean {
  const travelM = (Math.max(BRISK_MPS, to.speedMps ?? 0) * (to.atMs - from.atMs)) / 1000;
  const slackM = 5 + 0.6 * Math.max(from.accuracyM, to.accuracyM);
  return metresApart(from.point, to.point) <= travelM + slackM;
}

function toReading(fix: IFix, plane: IPlane): IReading {
  // iOS gives -1 for what it does not know, and Android gives 0 for both.
  const known = (value?: number | null): number | null =>
    typeof value === "number" && value >= 0 && value < Infinity ? value : null;
  const speedMps = fix.speedMps === 0 && fix.headingDeg === 0 ? null : known(fix.speedMps);
  const hasHeading = (speedMps ?? 0) >= STANDING_MPS;
  return {
    atMs: fix.atMs,
    point: plane.toPoint(fix),
    accuracyM: fix.accuracyM,
    speedMps,
    headingDeg: hasHeading ? known(fix.headingDeg) : null,
    isBelieved: true,
    isSettled: false,
  };
}
