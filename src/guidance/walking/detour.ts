import { phrase, sentences, type IPhrase } from "@voice/phrase";

import type { ICue, IGuideView } from "../guideTypes";
import type { IStageContext } from "../stages/stage";
import type { RouteLine } from "../tracking/routeLine";
import { hasMoved, type IReading } from "../tracking/signal";
import type { Tracker } from "../tracking/tracker";
import { countOf } from "../wording/counts";
import type { Deviation, TCourse } from "./deviation";
import { pointBackToRoute } from "./pointing";

/** The way back is said again after this much walking, and never to somebody standing still. */
const REMIND_M = 15;
const REMIND_MS = 12_000;

/** Speaks to a user who has left the route, until they are back or have a new one. */
export class Detour {
  private toldAtMs = 0;
  private toldAt: IReading | null = null;
  private hasOvershot = false;
  /** The user has not been on this route at all: they started indoors, or in a park. */
  private isLeadIn = false;
  private closestM = Infinity;
  private isWaitingForRoute = false;

  constructor(
    private readonly line: RouteLine,
    private readonly tracker: Tracker,
    private readonly deviation: Deviation,
    private readonly context: IStageContext,
  ) {}

  /** The course has just changed, and is not `onRoute`. */
  begin(before: TCourse | "nowhere", nowMs: number): void {
    const { course } = this.deviation;
    const { signal } = this.context;
    if (course === "offRoute") signal.strayedAt = signal.believed;
    this.hasOvershot = before === "missedTurn";
    this.isLeadIn = before === "nowhere";
    this.closestM = Infinity;
    // The alarm's pulses mean "turn round", so a user who goes by them does.
    const turnsRound = course === "offRoute" && !this.isLeadIn && this.isByPulses();
    const needsRoute = course === "offRoute" && (!this.isLeadIn || this.deviation.isBeyondLimit());
    this.isWaitingForRoute = needsRoute && this.replan(nowMs, turnsRound);
    this.say(this.isLeadIn ? "instruction" : "urgent", nowMs, (atMs) => {
      if (course !== "offRoute") return this.wayBack(atMs);
      const { language } = this.context.settings();
      const next = this.isWaitingForRoute
        ? phrase(language, "guide.replan.searching")
        : this.wayBackWithWarning(atMs).phrase;
      const words = sentences(this.headline(), next);
      if (this.isLeadIn) return { kind: "offTheStart", phrase: words };
      if (turnsRound) signal.expectTurn(atMs);
      return { kind: "offRoute", phrase: words, pattern: "offRoute", sound: "alert" };
    });
  }

  update(nowMs: number): void {
    const { signal } = this.context;
    const { believed } = signal;
    const { offsetM } = this.tracker.nearest;
    this.closestM = Math.min(this.closestM, offsetM);
    if (!believed || (this.isWaitingForRoute && this.context.isReplanning())) return;
    if (this.isByPulses() && signal.isTurning(nowMs)) return;
    const isGettingFurther = offsetM > this.closestM + REMIND_M / 2;
    // Retries are silent, and are not made for somebody who is finding the way back.
    if (this.deviation.course === "offRoute" && isGettingFurther) this.replan(nowMs);
    const isDue =
      hasMoved(this.toldAt ?? believed, believed, REMIND_M) && nowMs - this.toldAtMs >= REMIND_MS;
    if (this.isWaitingForRoute || isDue) this.repeat(nowMs);
  }

  repeat(nowMs: number): void {
    const hasFailed = this.isWaitingForRoute;
    this.isWaitingForRoute = false;
    this.say("instruction", nowMs, (atMs) =>
      hasFailed ? this.wayBackWithWarning(atMs) : this.wayBack(atMs),
    );
  }

  view(nowMs: number): Pick<IGuideView, "status" | "symbol" | "figure" | "instruction" | "detail"> {
    const wayBack = sentences(this.wayBack(nowMs).phrase);
    const look = { status: "offRoute", symbol: "turnBack", figure: null } as const;
    if (this.deviation.course !== "offRoute")
      return { ...look, instruction: wayBack, detail: null };
    return { ...look, instruction: this.headline(), detail: wayBack };
  }

  private headline(): IPhrase {
    const key = this.isLeadIn ? "guide.astray.notYet" : "guide.astray.offRoute";
    return phrase(this.context.settings().language, key);
  }

  /** The way back is as the crow flies, and nothing is known of what lies on it. */
  private wayBackWithWarning(nowMs: number): ICue {
    const cue = this.wayBack(nowMs);
    const warning = phrase(this.context.settings().language, "guide.astray.unknownWay");
    return { ...cue, phrase: sentences(cue.phrase, warning), isAlwaysSaid: true };
  }

  /** After a missed turn the new route gets no heading, so that it may simply lead back. */
  private replan(nowMs: number, turnsRound = false): boolean {
    const facingDeg = this.hasOvershot ? null : this.context.signal.facingDeg(nowMs);
    const isReversed = turnsRound && facingDeg !== null;
    return this.context.replanFromHere(isReversed ? (facingDeg + 180) % 360 : facingDeg);
  }

  private isByPulses(): boolean {
    return this.context.settings().interactionMode === "haptic";
  }

  private wayBack(nowMs: number): ICue {
    const { signal } = this.context;
    const settings = this.context.settings();
    const { course } = this.deviation;
    const { alongM, offsetM } = this.tracker.nearest;
    if (course === "wrongWay" || !signal.believed) {
      const words = phrase(settings.language, "guide.astray.wrongWay");
      return { kind: "wrongWay", phrase: words, pattern: "offRoute" };
    }
    const stance = { point: signal.believed.point, facingDeg: signal.facingDeg(nowMs) };
    const pointing = pointBackToRoute(settings, stance, this.line.pointAt(alongM));
    if (course !== "missedTurn" || (pointing.pattern ?? "offRoute") !== "offRoute") return pointing;
    const distance = countOf(settings, offsetM).phrase;
    const words = phrase(settings.language, "guide.astray.missedTurn", { distance });
    return { kind: "missedTurn", phrase: words, pattern: "offRoute" };
  }

  private say(
    priority: "urgent" | "instruction",
    nowMs: number,
    compose: (atMs: number) => ICue,
  ): void {
    [this.toldAtMs, this.toldAt] = [nowMs, this.context.signal.believed];
    this.context.speaker.say(`detour.${priority}`, nowMs, compose, priority);
  }
}
