import type { IPoint } from "@domain/geometry";
import { phrase, sentences, type IPhrase } from "@voice/phrase";

import type { ICue } from "../guideTypes";
import type { IStageContext } from "../stages/stage";
import { metresApart } from "../tracking/routeLine";
import { fitForEitherSide } from "./farSide";
import { isEitherSide, type IMoment } from "./moment";
import { pointToMachine, type IStance } from "./pointing";
import type { Walk } from "./walk";
import { crossingAt } from "./waypoints";

const ARRIVAL_M = 15;
const POINTING_M = 4;
/** Somebody who stops this near the end is told where the machine is. */
const STOPPED_NEAR_M = 8;
/** The direction is given from where the user will be once they have heard it. */
const HEARING_S = 3;
const STRAYED_M = 15;
const REMIND_MS = 15_000;

/** The last 15 m: one arrival, then where the machine is, and again if the user walks past it. */
export class Approach {
  private readonly machine: IPoint;
  private pointed: { atMs: number; walkedM: number } | null = null;

  constructor(
    private readonly walk: Walk,
    private readonly context: IStageContext,
    private readonly momentAt: (atMs: number) => IMoment,
  ) {
    this.machine = context.plane.toPoint(walk.end.leg);
  }

  isAtEnd(moment: IMoment): boolean {
    return this.walk.isAtEnd(moment, moment.speedMps > 0 ? POINTING_M : STOPPED_NEAR_M);
  }

  update(moment: IMoment, nowMs: number): void {
    const { context, walk } = this;
    if (!context.hasArrived()) {
      const isNear = walk.line.lengthM - moment.alongM <= ARRIVAL_M;
      const isInRoad = !this.isAtEnd(moment) && crossingAt(walk.waypoints, moment.alongM - 1.5);
      if (!isNear || isInRoad) return;
      announceArrival(context, nowMs, (atMs) => this.whatIsLeft(this.momentAt(atMs)));
    }
    if (this.pointed ? this.hasStrayed(nowMs) : this.isAtEnd(moment)) {
      this.point(!this.pointed, nowMs);
    }
  }

  /** After arriving there is no new route: the user is pointed at the machine instead. */
  updateAstray(nowMs: number): void {
    if (!this.pointed || this.hasStrayed(nowMs)) this.point(!this.pointed, nowMs);
  }

  point(isDescribed: boolean, nowMs: number): void {
    this.pointed = { atMs: nowMs, walkedM: this.context.signal.latest?.walkedM ?? 0 };
    const compose = (atMs: number): ICue => this.cue(this.momentAt(atMs), isDescribed, atMs);
    this.context.speaker.say("machine", nowMs, compose);
  }

  cue(moment: IMoment, isDescribed: boolean, nowMs: number): ICue {
    const stance = moment.isUnsure ? null : this.stance(moment, nowMs);
    const cue = pointToMachine(this.context, stance, this.machine, isDescribed);
    if (!isEitherSide(moment)) return cue;
    const { language } = this.context.settings();
    const action = phrase(language, "guide.move.arrive");
    const across = phrase(language, "guide.call.afterCrossing", { action });
    return fitForEitherSide({ ...cue, phrase: sentences(across, cue.phrase) }, moment);
  }

  /** "Keep walking" would be taken literally at a kerb, so it needs a clear way. */
  private whatIsLeft(moment: IMoment): IPhrase | null {
    const { walk } = this;
    const count = this.isAtEnd(moment) ? null : walk.writer.countTo(walk.end, moment);
    const key = walk.isClearToEnd(moment) ? "guide.machine.keepWalking" : "guide.machine.notYet";
    return count && phrase(this.context.settings().language, key, { distance: count.phrase });
  }

  /** Near the route, the place along it is far better known than the fix. */
  private stance({ alongM, speedMps }: IMoment, nowMs: number): IStance {
    const { line } = this.walk;
    const { believed } = this.context.signal;
    const onRoute = line.pointAt(Math.min(alongM + HEARING_S * speedMps, line.lengthM));
    if (believed && metresApart(believed.point, onRoute) > Math.max(12, 2 * believed.accuracyM)) {
      return { point: believed.point, facingDeg: this.context.signal.facingDeg(nowMs) };
    }
    const isJustArrived = !this.pointed || nowMs - this.pointed.atMs < REMIND_MS;
    return {
      point: onRoute,
      facingDeg: isJustArrived ? this.walk.arrivingDeg : this.context.signal.facingDeg(nowMs),
    };
  }

  private hasStrayed(nowMs: number): boolean {
    const { believed } = this.context.signal;
    const { pointed } = this;
    if (!believed || !pointed || nowMs - pointed.atMs < REMIND_MS) return false;
    const isFar =
      metresApart(believed.point, this.machine) > Math.max(STRAYED_M, 2.5 * believed.accuracyM);
    return isFar && believed.speedMps !== null && believed.walkedM - pointed.walkedM > STRAYED_M;
  }
}

/** Said before the app is told, so that it comes ahead of whatever the app says next. */
export function announceArrival(
  context: IStageContext,
  nowMs: number,
  whatIsLeft?: (atMs: number) => IPhrase | null,
): void {
  let isSaid = false;
  const compose = (atMs: number): ICue | null => {
    if (isSaid) return null;
    isSaid = true;
    const arriving = phrase(context.settings().language, "guide.machine.arrived");
    const words = sentences(arriving, whatIsLeft?.(atMs));
    return { kind: "arrived", phrase: words, pattern: "arrival", sound: "success" };
  };
  context.speaker.say("arrived", nowMs, compose);
  context.arrive();
}
