import type { TPriority } from "@voice/announcement";
import { phrase, sentences, type IPhrase, type TPhraseKey } from "@voice/phrase";

import type { ICue, IGuideView } from "../guideTypes";
import { deviationOf } from "../tracking/errorModel";
import { driftM, isStanding, type IReading } from "../tracking/signal";
import { Tracker } from "../tracking/tracker";
import { Approach } from "../walking/approach";
import type { TCall } from "../walking/callPlanner";
import { Detour } from "../walking/detour";
import { Deviation, type TCourse } from "../walking/deviation";
import type { IMoment } from "../walking/moment";
import { Outset } from "../walking/outset";
import { SignalNews } from "../walking/signalNews";
import { Walk } from "../walking/walk";
import { currentIndex, isObstacle } from "../walking/waypoints";
import type { IFooting, ISection, IStage, IStageContext } from "./stage";

/** With more error than this, no count is given. */
const UNSURE_M = 16;
const AT_END_M = 4;
/** An older fix no longer says where a new stage begins. */
const FRESH_MS = 10_000;
/** A last call still waiting this near its place cuts short whatever else is being said. */
const OVERDUE_M = 4.5;
/** At the start, and on rejoining, a manoeuvre this near is faced instead of approached. */
const FACED_WITHIN_M = { start: 1, rejoining: 6 };
/** Jumping back by more than this undoes the calls made since. */
const RETRACED_M = 15;

/** Guides a walk by the fixes. */
export class WalkStage implements IStage {
  private readonly walk: Walk;
  private readonly tracker: Tracker;
  private readonly deviation: Deviation;
  private readonly detour: Detour;
  private readonly approach: Approach | null;
  private readonly signalNews: SignalNews;
  private readonly outset: Outset;
  private isOrienting = false;
  /** Pulses are relative to the way the user faces, so they wait for a turn that was ordered. */
  private isAwaitingTurn = false;
  private isAwaitingFix = false;
  private lastCall: { type: TCall["type"]; alongM: number } | null = null;

  constructor(
    section: ISection,
    private readonly context: IStageContext,
    alongM: number,
  ) {
    this.walk = new Walk(section, context);
    const { line, waypoints, end } = this.walk;
    const crossings = waypoints.filter(({ leg }) => leg.crossing);
    this.tracker = new Tracker(line, crossings, alongM);
    this.deviation = new Deviation(line, waypoints, this.tracker, context.signal);
    this.detour = new Detour(line, this.tracker, this.deviation, context);
    this.signalNews = new SignalNews(context);
    this.outset = new Outset(this.walk, context);
    const momentAt = (atMs: number): IMoment => this.moment(atMs);
    this.approach =
      end.leg.instruction === "board" ? null : new Approach(this.walk, context, momentAt);
  }

  begin(nowMs: number, opening?: () => IPhrase): void {
    const { signal, speaker } = this.context;
    const here =
      signal.believed && nowMs - signal.believed.atMs <= FRESH_MS ? signal.believed : null;
    this.isAwaitingTurn = this.moment(nowMs).isByPulses && signal.isTurning(nowMs);
    if (this.isAwaitingTurn) return;
    this.signalNews.assume(signal.isWeak(nowMs));
    // A restored trip may have been walked on since, so nothing is called until a fix places it.
    this.isAwaitingFix = !here && this.tracker.alongAt(nowMs) > 0;
    if (this.isAwaitingFix) {
      const words = (): IPhrase => this.say("guide.signal.finding");
      return speaker.say("start", nowMs, () => ({ kind: "finding", phrase: words() }));
    }
    if (here) this.read(here);
    if (here && this.deviation.startsOff(here)) return this.detour.begin("nowhere", nowMs);
    const moment = this.moment(nowMs);
    if (!this.walk.isAtEnd(moment, AT_END_M)) this.orient(FACED_WITHIN_M.start, nowMs, opening);
    else if (this.approach) this.approach.update(moment, nowMs);
    else this.context.moveOn(nowMs);
  }

  read(reading: IReading): void {
    this.tracker.read(reading);
    if (reading.isBelieved) this.deviation.read(reading);
  }

  update(nowMs: number): void {
    const { signal } = this.context;
    if (this.isAwaitingTurn || (this.isAwaitingFix && signal.believed)) return this.begin(nowMs);
    if (this.followCourse(nowMs)) return;
    const isBack = this.signalNews.update(signal.isWeak(nowMs) || this.deviation.isInDoubt, nowMs);
    // A turn that is said again, unasked, may be made twice.
    const isCalled = this.walk.planner.hasCalled(this.moment(nowMs));
    if (isBack && !isCalled && this.deviation.course === "onRoute") this.repeat(nowMs);
    if (this.deviation.course !== "onRoute") {
      if (!this.approach || !this.context.hasArrived()) return this.detour.update(nowMs);
      return this.approach.updateAstray(nowMs);
    }
    if (this.deviation.isInDoubt || this.isAwaitingFix) return;

    const moment = this.moment(nowMs);
    if (this.hasRetraced(moment)) {
      this.walk.planner.restart(moment.alongM);
      this.lastCall = null;
    }
    this.outset.update(moment, nowMs);
    this.offerCall(nowMs);
    if (this.approach) this.approach.update(moment, nowMs);
    else if (this.walk.isAtEnd(moment, AT_END_M)) this.context.moveOn(nowMs);
  }

  repeat(nowMs: number): void {
    if (this.followCourse(nowMs)) return;
    if (this.isPointing(nowMs)) return this.approach?.point(true, nowMs);
    if (this.deviation.course !== "onRoute") return this.detour.repeat(nowMs);
    const now = this.moment(nowMs);
    const withinM = now.isUnsure ? null : this.outset.facedWithinM(now);
    if (withinM !== null) return this.orient(withinM, nowMs, undefined, true);
    const compose = (atMs: number): ICue => {
      const moment = this.moment(atMs);
      const cue = this.walk.tellCurrent(moment);
      if (!moment.isUnsure) return cue;
      return {
        ...cue,
        kind: "weakSignal",
        phrase: sentences(this.say("guide.signal.weak"), cue.phrase),
      };
    };
    this.context.speaker.say("repeat", nowMs, compose);
  }

  view(nowMs: number): IGuideView {
    const moment = this.moment(nowMs);
    const view = this.walk.view(moment);
    if (this.approach && this.isPointing(nowMs)) {
      const instruction = sentences(this.approach.cue(moment, false, nowMs).phrase);
      return { ...view, symbol: "arrive", figure: null, instruction, detail: null };
    }
    if (this.deviation.course !== "onRoute") return { ...view, ...this.detour.view(nowMs) };
    return moment.isUnsure ? { ...view, status: "weakSignal" } : view;
  }

  whereabouts(nowMs: number): IPhrase {
    const moment = this.moment(nowMs);
    if (this.deviation.course === "onRoute" && !this.isPointing(nowMs)) {
      return this.walk.whereabouts(moment);
    }
    const { instruction, detail } = this.view(nowMs);
    const index = currentIndex(this.walk.waypoints, moment.alongM);
    const isUnsure = moment.isUnsure || this.deviation.course === "offRoute";
    return sentences(this.walk.street(index, isUnsure), instruction, detail);
  }

  footing(nowMs: number): IFooting {
    return this.walk.footing(this.tracker.alongAt(nowMs));
  }

  private moment(nowMs: number): IMoment {
    const { tracker, context } = this;
    const { errorM, speedMps, kerbs } = tracker;
    const alongM = tracker.alongAt(nowMs);
    return {
      alongM,
      doubtedKerbM: kerbs.doubtedKerbM(alongM),
      isDrifting: kerbs.isDrifting,
      errorM,
      speedMps,
      isUnsure:
        errorM > UNSURE_M ||
        this.isAwaitingFix ||
        this.deviation.isInDoubt ||
        context.signal.isWeak(nowMs),
      isByPulses: context.settings().interactionMode === "haptic",
    };
  }

  private hasRetraced({ alongM, isDrifting }: IMoment): boolean {
    const { believed } = this.context.signal;
    if (!this.lastCall || !believed || isStanding(believed)) return false;
    const swingM = isDrifting ? 2 * driftM(believed) : 0;
    return alongM < this.lastCall.alongM - Math.max(RETRACED_M, swingM);
  }

  private isPointing(nowMs: number): boolean {
    if (!this.approach || !this.context.hasArrived()) return false;
    return this.deviation.course !== "onRoute" || this.approach.isAtEnd(this.moment(nowMs));
  }

  /** True when the course changed, and the user is being told. */
  private followCourse(nowMs: number): boolean {
    const before = this.deviation.course;
    if (this.deviation.judge(nowMs) === before) return false;
    // After arriving there are no alarms: the user is pointed at the machine instead.
    if (this.approach && this.context.hasArrived()) return false;
    this.changeCourse(before, nowMs);
    return true;
  }

  private changeCourse(before: TCourse, nowMs: number): void {
    const { context, tracker } = this;
    context.speaker.retract();
    this.isOrienting = false;
    if (this.deviation.course !== "onRoute") return this.detour.begin(before, nowMs);
    context.cancelReplan();
    const { believed } = context.signal;
    if (before !== "wrongWay" && believed)
      tracker.relocate(tracker.nearest.alongM, deviationOf(believed));
    const withinM = before === "wrongWay" ? FACED_WITHIN_M.start : FACED_WITHIN_M.rejoining;
    this.orient(withinM, nowMs, () => this.say("guide.astray.rejoined"));
  }

  private orient(withinM: number, nowMs: number, opening?: () => IPhrase, isInFull = false): void {
    const { signal, speaker } = this.context;
    const compose = (atMs: number): ICue => {
      const facingDeg = signal.facingDeg(atMs);
      const moment = this.moment(atMs);
      const { cue, routeDeg, mustTurn } = this.walk.orient(moment, facingDeg, withinM, isInFull);
      if (mustTurn) signal.expectTurn(atMs);
      this.isOrienting = false;
      this.lastCall = { type: "last", alongM: moment.alongM };
      this.outset.mark(moment.alongM, withinM, facingDeg === null ? routeDeg : null);
      return { ...cue, phrase: sentences(opening?.(), cue.phrase) };
    };
    this.isOrienting = true;
    speaker.say("start", nowMs, compose);
  }

  /** The call is chosen again when its turn comes, so nothing stale is ever said. */
  private offerCall(nowMs: number): void {
    const due = this.walk.planner.due(this.moment(nowMs));
    if (!due) return;
    let chosen: TCall | null = null;
    const compose = (atMs: number): ICue | null => {
      const moment = this.moment(atMs);
      chosen = chosen ? this.stillUseful(chosen, moment) : this.walk.planner.due(moment);
      if (!chosen) return null;
      const cue = this.walk.tellDue(chosen, moment);
      this.lastCall = { type: chosen.type, alongM: moment.alongM };
      this.offerCall(atMs);
      return cue;
    };
    const priority = this.priorityOf(due, this.moment(nowMs));
    this.context.speaker.say(`call.${due.index}.${due.type}`, nowMs, compose, priority);
  }

  /** A call that was cut short is made again, unless a later one has taken its place. */
  private stillUseful(call: TCall, moment: IMoment): TCall | null {
    const { atM } = call.type === "hazard" ? call.hazard : this.walk.waypoints[call.index];
    if (atM < moment.alongM - 1) return null;
    if (call.type !== "begin" && call.type !== "reassure" && call.type !== "ahead") return call;
    return this.walk.planner.current(moment, call.index).type === "last" ? null : call;
  }

  private priorityOf(call: TCall, { alongM }: IMoment): TPriority {
    if (call.type === "reassure") return "ambient";
    const isPressing =
      call.type === "last" || (call.type === "hazard" && isObstacle(call.hazard.kind));
    const { atM } = call.type === "hazard" ? call.hazard : this.walk.waypoints[call.index];
    const mayCut =
      !this.isOrienting && this.lastCall?.type !== "last" && this.lastCall?.type !== "hazard";
    return isPressing && mayCut && atM - alongM < OVERDUE_M ? "urgent" : "instruction";
  }

  private say(key: TPhraseKey): IPhrase {
    return phrase(this.context.settings().language, key);
  }
}
