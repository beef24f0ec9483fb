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
  /** How far the user has walked in all, which a wandering fix does not add to. */
  walkedM: number;
  /** Scales a slow walker's speed, which would look like standing, to a usual one. Otherwise 1. */
  briskness: number;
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
/** Feeling a pattern and turning on the spot take about this long. */
const TURNING_MS = 5000;
/** A fix this sharp comes from satellites, and has a speed. */
const SATELLITE_M = 15;
const BEYOND_DRIFT_M = 25;
/** Kept up for long, a speed between these is a slow walker's, and not the noise of standing. */
const SLOW_WALK_MPS = { min: 0.23, max: 0.7 };
const MEAN_SPEED_S = 20;
/** Fixes further apart than this come from a phone at rest. */
const SPARSE_S = 3;

/** The fix of somebody who stands still all but never gets this far from them. */
export function driftM({ accuracyM }: IReading): number {
  return 2.2 * accuracyM;
}

/** Standing still with a wandering fix is not moving. */
export function hasMoved(from: IReading, to: IReading, metres: number): boolean {
  // With no speed to back it, the distance alone must outdo the drift of both fixes.
  const accuracies = to.speedMps === null ? 3.5 : 2.5;
  const neededM = Math.max(metres, accuracies * Math.max(from.accuracyM, to.accuracyM));
  const apartM = metresApart(from.point, to.point);
  const hasWalked = to.walkedM - from.walkedM >= metres / 2;
  return apartM >= neededM && (hasWalked || (to.isSettled && apartM >= BEYOND_DRIFT_M));
}

export function isStanding({ speedMps }: IReading): boolean {
  return speedMps !== null && speedMps < STANDING_MPS;
}

/** What the fixes say whatever the route: where the user is, facing where, and how reliably. */
export class Signal {
  /** The last reading that was believed. */
  believed: IReading | null = null;
  latest: IReading | null = null;
  /** Where the user was when last told that they were off a route. */
  strayedAt: IReading | null = null;
  private hasGivenSpeed = false;
  private meanSpeedMps = 0;
  private jump: { sinceMs: number; leap: IPoint } | null = null;
  private sharpAtMs: number | null = null;
  private sharpSinceMs = -Infinity;
  private direction: { deg: number; atMs: number } | null = null;
  private compassAtMs = -Infinity;
  private turningUntilMs = -Infinity;
  private trailStart: IReading | null = null;

  constructor(private readonly plane: IPlane) {}

  /** Null for a fix older than the latest. */
  read(fix: IFix): IReading | null {
    const previous = this.latest;
    if (previous && fix.atMs < previous.atMs) return null;
    const reading = toReading(fix, this.plane, this.hasGivenSpeed);
    this.hasGivenSpeed ||= reading.speedMps !== null;
    reading.isBelieved = reading.accuracyM <= USELESS_M && !this.isJump(reading);
    if (previous) this.measureStride(previous, reading);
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

  compass(deg: number, atMs: number): void {
    [this.direction, this.compassAtMs] = [{ deg, atMs }, atMs];
  }

  hasCompass(nowMs: number): boolean {
    return nowMs - this.compassAtMs <= DIRECTION_LASTS_MS;
  }

  /** The user was told to turn on the spot, so the way that they were walking says nothing. */
  expectTurn(nowMs: number): void {
    [this.direction, this.turningUntilMs] = [null, nowMs + TURNING_MS];
  }

  /** Until a direction is known again, or the user has plainly stayed where they were. */
  isTurning(nowMs: number): boolean {
    return nowMs < this.turningUntilMs + (this.direction ? 0 : DIRECTION_LASTS_MS);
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
    this.followTrail(reading);
    if (reading.headingDeg !== null) this.travel(reading.headingDeg, reading.atMs);
  }

  private measureStride(previous: IReading, reading: IReading): void {
    const seconds = (reading.atMs - previous.atMs) / 1000;
    const speedMps = reading.speedMps ?? 0;
    const seenMps = seconds > SPARSE_S ? 0 : speedMps;
    // Left to fade, the mean of somebody who has stopped would pass for a slow walk.
    const hasHalted = isStanding(reading) && isStanding(previous);
    if (hasHalted && this.meanSpeedMps >= SLOW_WALK_MPS.max) this.meanSpeedMps = 0;
    this.meanSpeedMps += (seenMps - this.meanSpeedMps) * Math.min(1, seconds / MEAN_SPEED_S);
    const isSlow = this.meanSpeedMps > SLOW_WALK_MPS.min && this.meanSpeedMps < SLOW_WALK_MPS.max;
    if (isSlow) reading.briskness = SLOW_WALK_MPS.max / this.meanSpeedMps;
    // One speed alone may be noise.
    const isWalking = isSlow || (speedMps >= STANDING_MPS && !isStanding(previous));
    reading.walkedM = previous.walkedM + (isWalking ? speedMps * seconds : 0);
  }

  private travel(deg: number, atMs: number): void {
    if (atMs >= this.turningUntilMs) this.direction = { deg, atMs };
  }

  /** Without speed or heading, a hop too long and too quick to be drift gives both. */
  private followTrail(reading: IReading): void {
    const { speedMps, atMs, point, accuracyM } = reading;
    if (!reading.isBelieved) return;
    const start = this.trailStart ?? reading;
    const [hopM, neededM] = [metresApart(start.point, point), Math.max(5, 1.5 * accuracyM)];
    const walkableM = (STANDING_MPS * (atMs - start.atMs)) / 1000;
    const isHop = !isStanding(reading) && hopM > Math.max(neededM, walkableM);
    if (isHop && speedMps === null) reading.walkedM += hopM;
    if (isHop && reading.headingDeg === null) this.travel(bearingDeg(start.point, point), atMs);
    const isOver = isHop || walkableM > neededM || reading.headingDeg !== null;
    this.trailStart = isOver ? reading : start;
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

function toReading(fix: IFix, plane: IPlane, hasGivenSpeed: boolean): IReading {
  // iOS gives -1 for what it does not know, and Android gives 0 for both, as it does at rest.
  const known = (value?: number | null): number | null =>
    typeof value === "number" && value >= 0 && value < Infinity ? value : null;
  const isBlank = fix.speedMps === 0 && fix.headingDeg === 0;
  const isAtRest = hasGivenSpeed && fix.accuracyM <= SATELLITE_M;
  const speedMps = isBlank && !isAtRest ? null : known(fix.speedMps);
  const hasHeading = (speedMps ?? 0) >= STANDING_MPS;
  return {
    atMs: fix.atMs,
    point: plane.toPoint(fix),
    accuracyM: fix.accuracyM,
    speedMps,
    headingDeg: hasHeading ? known(fix.headingDeg) : null,
    isBelieved: true,
    isSettled: false,
    walkedM: 0,
    briskness: 1,
  };
}
