import { RADIANS_PER_DEGREE, type IPoint } from "@domain/geometry";

import type { ISighting } from "./progressFilter";
import { clamp } from "./routeLine";
import type { IReading } from "./signal";

/** How long a fix's error lasts. */
const DRIFT_S = 20;
const BIAS_LEARNS_S = 12;
const BIAS_FADES_S = 90;

/** Phones report the radius that holds two fixes in three; this is the error on one axis. */
export function deviationOf({ accuracyM }: IReading): number {
  return Math.max(1.5, 0.62 * accuracyM);
}

/** Learns how this phone errs on this street: how jittery it is, and any steady sideways bias. */
export class ErrorModel {
  private bias: IPoint = { x: 0, y: 0 };
  private lastStep: IPoint | null = null;
  private jitter: number | null = null;

  sighting(previous: IReading, reading: IReading): ISighting {
    const seconds = (reading.atMs - previous.atMs) / 1000;
    const errorVariance = deviationOf(reading) ** 2;
    const drift = Math.exp(-seconds / DRIFT_S);
    const expected = errorVariance * (1 - drift ** 2);
    const jitter = this.learnJitter(previous.point, reading.point, expected);
    const memory = clamp(1 - jitter / (3 * errorVariance), 0, drift);
    const [now, before] = [this.unbiased(reading), this.unbiased(previous)];
    return {
      point: { x: now.x - memory * before.x, y: now.y - memory * before.y },
      memory,
      variance: Math.max(jitter, 0.4 * expected, 0.2),
    };
  }

  /** Only the part across the route shows as bias; along it, bias and progress look alike. */
  learnBias(reading: IReading, onRoute: IPoint, routeDeg: number, seconds: number): void {
    const angle = routeDeg * RADIANS_PER_DEGREE;
    const across = { x: Math.cos(angle), y: -Math.sin(angle) };
    const { bias } = this;
    const surpriseM =
      (reading.point.x - onRoute.x - bias.x) * across.x +
      (reading.point.y - onRoute.y - bias.y) * across.y;
    const learntM = surpriseM * Math.min(1, seconds / BIAS_LEARNS_S);
    const kept = Math.exp(-seconds / BIAS_FADES_S);
    const acrossM = (bias.x * across.x + bias.y * across.y) * (1 - kept) + learntM;
    this.bias = { x: bias.x * kept + acrossM * across.x, y: bias.y * kept + acrossM * across.y };
  }

  /** The fix without whatever bias is too large to be ordinary drift. */
  unbiased(reading: IReading): IPoint {
    const { bias } = this;
    const ordinary = (2 * deviationOf(reading)) ** 2;
    const share = Math.max(0, 1 - (ordinary / (bias.x ** 2 + bias.y ** 2)) ** 2);
    return { x: reading.point.x - share * bias.x, y: reading.point.y - share * bias.y };
  }

  /** The variance of a step on one axis, from how much each step differs from the last. */
  private learnJitter(from: IPoint, to: IPoint, expected: number): number {
    const step = { x: to.x - from.x, y: to.y - from.y };
    const last = this.lastStep;
    const seen = last ? ((step.x - last.x) ** 2 + (step.y - last.y) ** 2) / 4 : expected;
    this.lastStep = step;
    this.jitter = 0.94 * (this.jitter ?? expected) + 0.06 * seen;
    return this.jitter;
  }
}
