import type { TPriority } from "@voice/announcement";
import { phrase, sentences, type IPhrase } from "@voice/phrase";

import type { ICue, IGuideView } from "../guideTypes";
import { deviationOf } from "../tracking/errorModel";
import type { IReading } from "../tracking/signal";
import { Tracker } from "../tracking/tracker";
import { Approach } from "../walking/approach";
import type { IMoment, TCall } from "../walking/callPlanner";
import { Detour } from "../walking/detour";
import { Deviation, type TCourse } from "../walking/deviation";
import { Walk } from "../walking/walk";
import { currentIndex, isObstacle } from "../walking/waypoints";
import type { IFooting, ISection, IStage, IStageContext } from "./stage";

/** With more error than this, no count is given. */
const UNSURE_M = 16;
const AT_STOP_M = 5;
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
  private isOrienting = false;
  private isWeak = false;
  private lastCall: { type: TCall["type"]; alongM: number } | null = null;

  constructor(
    section: ISection,
    private readonly context: IStageContext,
    alongM: number,
  ) {
    this.walk = new Walk(section, context);
    const { line, waypoints, end } = this.walk;
    const kerbsM = waypoints.filter(({ leg }) => leg.crossing).map(({ atM }) => atM);
    this.tracker = new Tracker(line, kerbsM, alongM);
    this.deviation = new Deviation(line, waypoints, this.tracker, context.signal);
    this.detour = new Detour(line, this.tracker, this.deviation, context);
    this.approach = end.leg.instruction === "board" ? null : new Approach(this.walk, context);
  }

  begin(nowMs: number, opening?: () => IPhrase): void {
    const moment = this.moment(nowMs);
    this.isWeak = this.context.signal.isWeak(nowMs);
    const isAtStop = !this.approach && this.isAtStop(moment);
    if (isAtStop) this.context.moveOn(nowMs);
    else if (this.approach?.isAtEnd(moment)) this.approach.update(moment, nowMs);
    else this.orient(FACED_WITHIN_M.start, nowMs, opening);
  }

  read(reading: IReading): void {
    this.tracker.read(reading);
    if (reading.isBelieved) this.deviation.read(reading);
  }

  update(nowMs: number): void {
    const before = this.deviation.course;
    const course = this.deviation.judge(nowMs);
    if (course !== "onRoute" && this.approach && this.context.hasArrived()) {
      return this.approach.updateAstray(this.moment(nowMs), nowMs);
    }
    if (course !== before) return this.changeCourse(before, nowMs);
    this.watchSignal(nowMs);
    if (course !== "onRoute") return this.detour.update(nowMs);
    if (this.deviation.isInDoubt) return;

    const moment = this.moment(nowMs);
    if (this.lastCall && moment.alongM < this.lastCall.alongM - RETRACED_M) {
      this.walk.planner.restart(moment.alongM);
      this.lastCall = null;
    }
    this.offerCall(nowMs);
    if (this.approach) this.approach.update(moment, nowMs);
    else if (this.isAtStop(moment)) this.context.moveOn(nowMs);
  }

  repeat(nowMs: number): void {
    if (this.isPointing(nowMs)) return this.approach?.point((at) => this.moment(at), true, nowMs);
    if (this.deviation.course !== "onRoute") return this.detour.repeat(nowMs);
    const compose = (atMs: number): ICue => {
      const moment = this.moment(atMs);
      const cue = this.walk.tellCurrent(moment, true);
      const warning = moment.isUnsure && this.say("guide.signal.weak");
      return { ...cue, phrase: sentences(warning, cue.phrase) };
    };
    this.context.speaker.say({ topic: "repeat", priority: "instruction", compose }, nowMs);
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
    const { errorM, speedMps } = tracker;
    return {
      alongM: tracker.alongAt(nowMs),
      errorM,
      speedMps,
      isUnsure: errorM > UNSURE_M || this.deviation.isInDoubt || context.signal.isWeak(nowMs),
      isByPulses: context.settings().interactionMode === "haptic",
    };
  }

  private isPointing(nowMs: number): boolean {
    if (!this.approach || !this.context.hasArrived()) return false;
    return this.deviation.course !== "onRoute" || this.approach.isAtEnd(this.moment(nowMs));
  }

  private isAtStop({ alongM }: IMoment): boolean {
    const { line, waypoints } = this.walk;
    const lastManoeuvreM = waypoints[waypoints.length - 2]?.clearM ?? -Infinity;
    return alongM >= Math.max(line.lengthM - AT_STOP_M, lastManoeuvreM - 1.5);
  }

  private changeCourse(before: TCourse, nowMs: number): void {
    const { context, tracker } = this;
    context.speaker.retract();
    this.isOrienting = false;
    if (this.deviation.course !== "onRoute")
      return this.detour.begin(before === "missedTurn", nowMs);
    const { believed } = context.signal;
    if (before !== "wrongWay" && believed)
      tracker.relocate(tracker.nearest.alongM, deviationOf(believed));
    const withinM = before === "wrongWay" ? FACED_WITHIN_M.start : FACED_WITHIN_M.rejoining;
    this.orient(withinM, nowMs, () => this.say("guide.astray.rejoined"));
  }

  private orient(withinM: number, nowMs: number, opening?: () => IPhrase): void {
    const compose = (atMs: number): ICue => {
      const facingDeg = this.context.signal.facingDeg(atMs);
      const moment = this.moment(atMs);
      const cue = this.walk.orient(moment, facingDeg, withinM);
      this.isOrienting = false;
      this.lastCall = { type: "last", alongM: moment.alongM };
      // By pulses, setting off is felt even when the way the user faces is not known.
      const pattern = cue.pattern ?? (moment.isByPulses ? "straight" : undefined);
      return { ...cue, pattern, phrase: sentences(opening?.(), cue.phrase) };
    };
    this.isOrienting = true;
    this.context.speaker.say({ topic: "start", priority: "instruction", compose }, nowMs);
  }

  private watchSignal(nowMs: number): void {
    const isWeak = this.context.signal.isWeak(nowMs) || this.deviation.isInDoubt;
    if (isWeak === this.isWeak) return;
    this.isWeak = isWeak;
    // Indoors by the machine, a lost signal is no news.
    if (this.context.hasArrived()) return;
    const compose = (): ICue =>
      isWeak
        ? { kind: "weakSignal", phrase: this.say("guide.signal.weak") }
        : { kind: "signalBack", phrase: this.say("guide.signal.back") };
    const message = { topic: "signal", priority: "instruction", isAlwaysSpoken: true } as const;
    this.context.speaker.say({ ...message, compose }, nowMs);
    if (!isWeak && this.deviation.course === "onRoute") this.repeat(nowMs);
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
      const cue = this.walk.tell(chosen, moment);
      this.lastCall = { type: chosen.type, alongM: moment.alongM };
      this.offerCall(atMs);
      return cue;
    };
    const priority = this.priorityOf(due, this.moment(nowMs));
    this.context.speaker.say({ topic: `call.${due.index}.${due.type}`, priority, compose }, nowMs);
  }

  /** A call that was cut short is made again, unless a later one has taken its place. */
  private stillUseful(call: TCall, moment: IMoment): TCall | null {
    const { atM } = call.type === "hazard" ? call.hazard : this.walk.waypoints[call.index];
    if (atM < moment.alongM - 1) return null;
    if (call.type === "hazard" || call.type === "last") return call;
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

  private say(key: "guide.signal.weak" | "guide.signal.back" | "guide.astray.rejoined"): IPhrase {
    return phrase(this.context.settings().language, key);
  }
}
