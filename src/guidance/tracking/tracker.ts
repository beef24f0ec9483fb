import { deviationOf, ErrorModel } from "./errorModel";
import { KerbWatch, type IRoadway } from "./kerbWatch";
import { ProgressFilter, type IEstimate, type IStride, type TGait } from "./progressFilter";
import { clamp, metresApart, type INearest, type RouteLine } from "./routeLine";
import { ACCURATE_M, STANDING_MPS, type IReading } from "./signal";

const USUAL_PACE_MPS = 1.1;
const START_DEVIATION_M = 2.5;
const MIN_INTERVAL_S = 0.7;
const GAP_S = 8;
/** A few steps may go unseen between two fixes at rest. */
const REST_DOUBT_M = 0.5;
const RESTING_MPS = 0.35;
const MAX_STRIDE_M = 15;
/** How long the fixes must fit another part of the route before the user is placed there. */
const RELOCATION_MS = 4000;
const SPEED_DISTRUST_MS = 60_000;
const MAX_PROJECTION_S = 3;
const NEARBY_M = 40;

/** Turns readings into progress along one walk. */
export class Tracker {
  /** The latest believed fix against the route, and the same without its steady bias. */
  nearest: INearest;
  unbiasedOffsetM = 0;
  /** Goes up when progress was set afresh instead of followed. */
  relocations = 0;
  readonly kerbs: KerbWatch;
  private estimate: IEstimate;
  private readonly filter: ProgressFilter;
  private readonly errors = new ErrorModel();
  private previous: IReading | null = null;
  private paceMps = USUAL_PACE_MPS;
  private speedScale = 1;
  /** The share of recent strides that went along the route. */
  private headway = 1;
  private misfitSinceMs: number | null = null;
  private distrustsSpeedUntilMs = -Infinity;

  constructor(
    private readonly line: RouteLine,
    roadways: readonly IRoadway[],
    alongM: number,
  ) {
    const kerbsM = roadways.map(({ atM }) => atM);
    this.kerbs = new KerbWatch(line, roadways, alongM);
    this.filter = new ProgressFilter(line, kerbsM);
    this.filter.seed(alongM, START_DEVIATION_M);
    this.estimate = { alongM, deviationM: START_DEVIATION_M, gait: "still" };
    this.nearest = { alongM, offsetM: 0 };
  }

  get gait(): TGait {
    return this.estimate.gait;
  }

  /** The truth is within this of the estimate nineteen times in twenty. */
  get errorM(): number {
    return 2 * this.estimate.deviationM;
  }

  get speedMps(): number {
    return this.gait === "forward" ? this.paceMps : 0;
  }

  /** Carried forward from the last fix, so that a count is right when it is spoken. */
  alongAt(nowMs: number): number {
    const { previous } = this;
    if (!previous || previous.speedMps === null) return this.estimate.alongM;
    const seconds = clamp((nowMs - previous.atMs) / 1000, 0, MAX_PROJECTION_S);
    return this.estimate.alongM + this.speedMps * seconds;
  }

  read(reading: IReading): void {
    const { previous } = this;
    const seconds = previous ? (reading.atMs - previous.atMs) / 1000 : Infinity;
    if (!previous || seconds >= MIN_INTERVAL_S) {
      this.kerbs.noteSpeed(reading, this.trustedSpeedOf(reading) !== null, this.estimate);
      if (previous) this.follow(previous, reading, seconds);
      this.previous = reading;
    }
    if (reading.isBelieved) this.measureAgainstRoute(reading, previous);
    this.kerbs.noteProgress(reading, this.estimate);
  }

  relocate(alongM: number, deviationM: number): void {
    this.filter.seed(alongM, deviationM);
    this.estimate = { ...this.estimate, alongM, deviationM };
    this.misfitSinceMs = null;
    this.relocations++;
  }

  private measureAgainstRoute(reading: IReading, previous: IReading | null): void {
    this.nearest = this.locate(reading);
    const { alongM } = this.nearest;
    const unbiased = this.errors.unbiased(reading);
    this.unbiasedOffsetM = this.line.nearest(
      unbiased,
      alongM - NEARBY_M,
      alongM + NEARBY_M,
    ).offsetM;
    if (!this.kerbs.isWaiting) this.checkFit(reading, previous);
  }

  private trustedSpeedOf({ atMs, speedMps }: IReading): number | null {
    return atMs < this.distrustsSpeedUntilMs ? null : speedMps;
  }

  private follow(previous: IReading, reading: IReading, seconds: number): void {
    const stride = this.strideBetween(previous, reading, seconds);
    if (seconds > GAP_S && this.hasRested(previous, reading)) return this.rest(reading);
    if (seconds > GAP_S || stride.distanceM > MAX_STRIDE_M) return this.bridgeGap(reading, seconds);
    const before = this.estimate;
    this.estimate = this.withoutStall(before, this.filter.advance(stride), stride);
    const { alongM, gait } = this.estimate;
    if (gait === "forward" && before.gait === "forward") {
      this.learnPace(stride, alongM - before.alongM - stride.distanceM, seconds);
    }
    if (reading.isBelieved && (gait === "forward" || gait === "still")) {
      const { line } = this;
      this.errors.learnBias(reading, line.pointAt(alongM), line.bearingAt(alongM), seconds);
    }
  }

  /** Walking on past a corner fits "forward" at the corner itself, yet gets nowhere on the route. */
  private withoutStall(before: IEstimate, after: IEstimate, { distanceM }: IStride): IEstimate {
    const isOnTheMove = after.gait === "forward" || after.gait === "astray";
    const share = isOnTheMove && distanceM > 0 ? (after.alongM - before.alongM) / distanceM : 1;
    this.headway += 0.3 * (clamp(share, 0, 1.5) - this.headway);
    return after.gait === "forward" && this.headway < 0.4 ? { ...after, gait: "astray" } : after;
  }

  private strideBetween(previous: IReading, reading: IReading, seconds: number): IStride {
    const hasPositions = previous.isBelieved && reading.isBelieved;
    const isFrozen = hasPositions && metresApart(previous.point, reading.point) < 0.01;
    const speedMps = this.trustedSpeedOf(reading) ?? (isFrozen || this.kerbs.isWaiting ? 0 : null);
    const distanceM = (speedMps === null ? this.paceMps : speedMps * this.speedScale) * seconds;
    return {
      distanceM,
      spreadM: Math.max(0.3 * seconds, (speedMps === null ? 0.35 : 0.2) * distanceM),
      speedMps,
      briskness: reading.briskness,
      headingDeg: reading.headingDeg,
      sighting: hasPositions && seconds <= GAP_S ? this.errors.sighting(previous, reading) : null,
    };
  }

  /** When the fixes keep correcting the stride one way, the pace or the phone's speed is off. */
  private learnPace({ speedMps }: IStride, correctionM: number, seconds: number): void {
    const surpriseM = clamp(correctionM, -1, 1);
    if (speedMps === null) {
      this.paceMps = Math.max(STANDING_MPS, this.paceMps + (0.04 * surpriseM) / seconds);
      return;
    }
    this.speedScale = clamp(this.speedScale + 0.01 * surpriseM, 0.7, 1.4);
    this.paceMps += 0.2 * (speedMps * this.speedScale - this.paceMps);
  }

  /** A phone at rest sends a fix only now and then, and what differs between them is drift. */
  private hasRested(previous: IReading, reading: IReading): boolean {
    const driftM = metresApart(reading.point, this.line.pointAt(this.estimate.alongM));
    const meanMps = ((previous.speedMps ?? Infinity) + (reading.speedMps ?? Infinity)) / 2;
    const isNear = !reading.isBelieved || driftM <= misfitLimitM(reading);
    return this.kerbs.isWaiting || (meanMps < RESTING_MPS && isNear);
  }

  private rest(reading: IReading): void {
    const { alongM, deviationM } = this.estimate;
    const doubtM = Math.max(deviationM, Math.min(deviationM + REST_DOUBT_M, deviationOf(reading)));
    this.filter.seed(alongM, doubtM);
    this.estimate = { alongM, deviationM: doubtM, gait: "still" };
  }

  private bridgeGap(reading: IReading, seconds: number): void {
    const { alongM, deviationM } = this.estimate;
    if (!reading.isBelieved) return this.relocate(alongM, deviationM + seconds / 2);
    const reachM = Math.max(2, this.paceMps, reading.speedMps ?? 0) * seconds + 15;
    const ahead = this.line.nearest(reading.point, alongM - 15, alongM + reachM);
    this.relocate(ahead.alongM, deviationOf(reading));
  }

  /** Nearby first, so that a route that doubles back is not skipped. */
  private locate(reading: IReading): INearest {
    const { alongM } = this.estimate;
    const nearby = this.line.nearest(reading.point, alongM - NEARBY_M, alongM + NEARBY_M);
    const isAtEdge = Math.abs(nearby.alongM - alongM) > NEARBY_M - 1;
    if (nearby.offsetM <= misfitLimitM(reading) && !isAtEdge) return nearby;
    const anywhere = this.line.nearest(reading.point);
    return anywhere.offsetM < nearby.offsetM ? anywhere : nearby;
  }

  /** Starts afresh when the fixes fit another part of the route much better than the estimate. */
  private checkFit(reading: IReading, previous: IReading | null): void {
    const expected = this.line.pointAt(this.estimate.alongM);
    const misfitM = Math.min(
      metresApart(reading.point, expected),
      metresApart(this.errors.unbiased(reading), expected),
    );
    const limitM = misfitLimitM(reading);
    const { alongM, offsetM } = this.nearest;
    const isOnlyEvidence = reading.isSettled && reading.speedMps === null && offsetM < 2;
    if (isOnlyEvidence) return this.placeAt(reading, limitM);
    if (misfitM <= limitM || offsetM > 0.6 * limitM) {
      this.misfitSinceMs = null;
      return;
    }
    this.misfitSinceMs ??= reading.atMs;
    const isPlain =
      reading.accuracyM <= ACCURATE_M && (reading.isSettled || misfitM > 1.5 * limitM);
    if (previous && !isPlain && reading.atMs - this.misfitSinceMs < RELOCATION_MS) return;
    if (previous) this.rethinkPace(previous, reading);
    this.relocate(alongM, deviationOf(reading));
  }

  /** Where two stretches of the route lie side by side, the one being walked wins. */
  private placeAt(reading: IReading, withinM: number): void {
    const { alongM } = this.estimate;
    const close = this.line.nearest(reading.point, alongM - withinM, alongM + withinM);
    const best = close.offsetM <= this.nearest.offsetM + 0.5 ? close : this.nearest;
    this.relocate(best.alongM, Math.min(START_DEVIATION_M, deviationOf(reading)));
  }

  private rethinkPace(previous: IReading, reading: IReading): void {
    if (this.gait === "still") this.distrustsSpeedUntilMs = reading.atMs + SPEED_DISTRUST_MS;
    const seconds = (reading.atMs - previous.atMs) / 1000;
    const isSteady = previous.isBelieved && reading.accuracyM <= ACCURATE_M && seconds > 0;
    if (!isSteady || reading.speedMps !== null) return;
    const seenMps = metresApart(previous.point, reading.point) / seconds;
    this.paceMps = clamp(seenMps, USUAL_PACE_MPS, MAX_STRIDE_M);
  }
}

function misfitLimitM(reading: IReading): number {
  return Math.max(10, 4.2 * deviationOf(reading));
}
