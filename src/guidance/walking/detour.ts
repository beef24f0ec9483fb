import { phrase, sentences, type IPhrase } from "@voice/phrase";

import type { ICue, IGuideView } from "../guideTypes";
import type { IStageContext } from "../stages/stage";
import { metresApart, type RouteLine } from "../tracking/routeLine";
import type { Tracker } from "../tracking/tracker";
import { countOf } from "../wording/counts";
import type { Deviation } from "./deviation";
import { pointBackToRoute } from "./pointing";

/** The way back is said again after this much walking, and never to somebody standing still. */
const REMIND_M = 15;
const REMIND_MS = 12_000;

/** Speaks to a user who has left the route, until they are back or have a new one. */
export class Detour {
  private told = { atMs: 0, point: { x: 0, y: 0 }, walkedM: 0 };
  private hasOvershot = false;
  private isWaitingForRoute = false;

  constructor(
    private readonly line: RouteLine,
    private readonly tracker: Tracker,
    private readonly deviation: Deviation,
    private readonly context: IStageContext,
  ) {}

  /** The course has just changed, and is not `onRoute`. */
  begin(wasOvershooting: boolean, nowMs: number): void {
    const { course } = this.deviation;
    this.hasOvershot = wasOvershooting;
    this.isWaitingForRoute = course === "offRoute" && this.replan(nowMs);
    this.say("urgent", nowMs, (atMs) => {
      if (course !== "offRoute") return this.wayBack(atMs);
      const { language } = this.context.settings();
      const next = this.isWaitingForRoute
        ? phrase(language, "guide.replan.searching")
        : this.wayBack(atMs).phrase;
      const words = sentences(phrase(language, "guide.astray.offRoute"), next);
      return { kind: "offRoute", phrase: words, pattern: "offRoute", sound: "alert" };
    });
  }

  update(nowMs: number): void {
    const { believed, walkedM } = this.context.signal;
    const { told } = this;
    // Retries are silent: the user hears the new route, or the way back once more.
    const isRouteComing = this.deviation.course === "offRoute" && this.replan(nowMs);
    if (!believed || (isRouteComing && this.isWaitingForRoute)) return;
    const hasMoved =
      metresApart(told.point, believed.point) >= Math.max(REMIND_M, 2 * believed.accuracyM) &&
      walkedM - told.walkedM >= REMIND_M / 2;
    if (this.isWaitingForRoute || (hasMoved && nowMs - told.atMs >= REMIND_MS)) this.repeat(nowMs);
  }

  repeat(nowMs: number): void {
    const hasFailed = this.isWaitingForRoute;
    this.isWaitingForRoute = false;
    this.say("instruction", nowMs, (atMs) => {
      const cue = this.wayBack(atMs);
      const retrace = phrase(this.context.settings().language, "guide.astray.retrace");
      return { ...cue, phrase: sentences(cue.phrase, hasFailed && retrace) };
    });
  }

  view(nowMs: number): Pick<IGuideView, "status" | "symbol" | "figure" | "instruction" | "detail"> {
    const wayBack = this.wayBackWords(nowMs);
    const look = { status: "offRoute", symbol: "turnBack", figure: null } as const;
    if (this.deviation.course !== "offRoute")
      return { ...look, instruction: wayBack, detail: null };
    const instruction = phrase(this.context.settings().language, "guide.astray.offRoute");
    return { ...look, instruction, detail: wayBack };
  }

  private wayBackWords(nowMs: number): IPhrase {
    return sentences(this.wayBack(nowMs).phrase);
  }

  /** After a missed turn the new route gets no heading, so that it may simply lead back. */
  private replan(nowMs: number): boolean {
    return this.context.replanFromHere(
      this.hasOvershot ? null : this.context.signal.facingDeg(nowMs),
    );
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
    if (course !== "missedTurn" || pointing.pattern !== "offRoute") return pointing;
    const distance = countOf(settings, offsetM).phrase;
    const words = phrase(settings.language, "guide.astray.missedTurn", { distance });
    return { kind: "missedTurn", phrase: words, pattern: "offRoute" };
  }

  private say(
    priority: "urgent" | "instruction",
    nowMs: number,
    compose: (atMs: number) => ICue,
  ): void {
    const { believed, walkedM } = this.context.signal;
    this.told = { atMs: nowMs, point: believed?.point ?? this.told.point, walkedM };
    this.context.speaker.say({ topic: `detour.${priority}`, priority, compose }, nowMs);
  }
}
