import { bankText } from "@domain/atm";
import { planeAround } from "@domain/geometry";
import type { Route } from "@domain/route";
import { phrase, sentences, verbatim, type IPhrase, type TPhraseKey } from "@voice/phrase";

import type {
  ICue,
  IFix,
  IGuide,
  IGuideProgress,
  IGuideSetup,
  IGuideView,
  TGuideControl,
} from "./guideTypes";
import { Replanner, type TReplanReason } from "./replanner";
import { Speaker } from "./speaker";
import { HandStage } from "./stages/handStage";
import { Journey } from "./stages/journey";
import type { IStageContext } from "./stages/stage";
import { FixClock } from "./tracking/fixClock";
import { Signal, type IReading } from "./tracking/signal";

/** An older fix is one of a batch: it is tracked, and the newest decides what is said. */
const FRESH_MS = 3000;

const FAILURES: Record<TReplanReason, TPhraseKey> = {
  offRoute: "guide.replan.failed",
  otherSide: "guide.replan.stillOtherSide",
  blocked: "guide.replan.stillBlocked",
};

/** Joins the stages of a route to the fixes, the user's controls and re-planning. */
class Guide implements IGuide {
  private readonly clock = new FixClock();
  private readonly replanner: Replanner;
  private readonly context: IStageContext;
  private journey: Journey;
  private nowMs = 0;
  private hasStarted = false;
  private isPaused: boolean;
  private hasArrived: boolean;
  /** The user has found the machine, so there is nothing left to guide. */
  private isAtMachine = false;
  private hasToldFailure = false;
  /** It came during a pause, so the user has not been told which way it sets off. */
  private isRouteUntold = false;

  constructor(private readonly setup: IGuideSetup) {
    const { route, progress } = setup;
    const plane = planeAround(route.legs[0]);
    this.isPaused = progress?.isPaused ?? false;
    this.hasArrived = progress?.hasArrived ?? false;
    this.replanner = new Replanner(
      (...ask) => setup.requestReplan(...ask),
      plane,
      progress?.blocked ?? [],
    );
    this.context = {
      plane,
      signal: new Signal(plane),
      speaker: new Speaker(setup),
      settings: () => setup.settings(),
      describeMachine: () =>
        verbatim(bankText(setup.atm ?? {}, "description", setup.settings().language) ?? ""),
      hasArrived: () => this.hasArrived,
      arrive: () => this.arrive(),
      replanFromHere: (headingDeg) => this.replanFromHere(headingDeg),
      isReplanning: () => this.replanner.isBusy,
      cancelReplan: () => this.replanner.forgetOffRoute(),
      moveOn: (nowMs) => this.changeStage(this.journey.moveOn(), nowMs),
    };
    this.journey = new Journey(route, this.context, !!setup.isByHand, progress?.alongM ?? 0);
  }

  start(nowMs: number): void {
    [this.nowMs, this.hasStarted] = [nowMs, true];
    this.context.signal.expectFixes(nowMs);
    if (this.isPaused) this.notify("paused", () => this.say("guide.paused"));
    else this.journey.stage.begin(nowMs);
    this.replanner.send(nowMs, this.context.signal.believed);
  }

  fix(fix: IFix, nowMs: number): void {
    this.nowMs = nowMs;
    const admitted = this.clock.admit(fix, nowMs);
    this.read(admitted && this.context.signal.read(admitted));
    if (!admitted || nowMs - admitted.atMs <= FRESH_MS) this.update();
  }

  compass(headingDeg: number, nowMs: number): void {
    if (headingDeg >= 0 && headingDeg <= 360) this.context.signal.compass(headingDeg, nowMs);
  }

  tick(nowMs: number): void {
    this.nowMs = nowMs;
    this.read(this.context.signal.settle(nowMs));
    this.update();
  }

  control(control: TGuideControl, nowMs: number): void {
    this.nowMs = nowMs;
    const { journey } = this;
    switch (control) {
      case "pause":
        this.isPaused = true;
        this.context.speaker.retract();
        return this.notify("paused", () => this.say("guide.paused"));
      case "resume":
        this.isPaused = false;
        return this.isRouteUntold ? this.beginNewRoute() : this.repeat();
      case "repeat":
        return this.repeat();
      case "whereAmI":
        return this.notify("whereAmI", (atMs) => this.journey.stage.whereabouts(atMs));
      case "otherSide":
      case "blocked":
        return this.replanOnRequest(control);
      case "atMachine":
        return this.reachMachine();
      case "boarded":
      case "alighted":
        if (this.moveByHand(1)) return;
        this.context.speaker.retract();
        return this.changeStage(control === "boarded" ? journey.board() : journey.alight(), nowMs);
      case "nextLeg":
      case "previousLeg":
        if (!this.moveByHand(control === "nextLeg" ? 1 : -1)) this.repeat();
    }
  }

  followRoute(route: Route, nowMs: number): void {
    this.nowMs = nowMs;
    this.replanner.answered();
    this.replanner.forgetOffRoute();
    this.hasToldFailure = false;
    this.context.speaker.retract();
    this.journey = new Journey(route, this.context, !!this.setup.isByHand, 0);
    this.beginNewRoute();
  }

  replanFailed(nowMs: number): void {
    this.nowMs = nowMs;
    const reason = this.replanner.answered();
    if (!reason) return;
    if (reason !== "offRoute") return this.notify("replanFailed", () => this.say(FAILURES[reason]));
    if (!this.hasToldFailure && this.view(nowMs).status === "offRoute") {
      this.hasToldFailure = true;
      this.notify("replanFailed", () => this.say(FAILURES.offRoute));
    }
    this.update();
  }

  view(nowMs: number): IGuideView {
    const view = this.journey.stage.view(nowMs);
    const remainingM = Math.max(0, Math.round(this.journey.lengthM - this.journey.alongM(nowMs)));
    const guiding = this.hasArrived ? "arrived" : view.status;
    return { ...view, remainingM, status: this.isPaused ? "paused" : guiding };
  }

  whereabouts(): IPhrase {
    return this.journey.stage.whereabouts(this.nowMs);
  }

  progress(): IGuideProgress {
    const { isPaused, hasArrived } = this;
    const alongM = this.journey.alongM(this.nowMs);
    return { alongM, isPaused, hasArrived, blocked: this.replanner.blocked };
  }

  private isGuiding(): boolean {
    return this.hasStarted && !this.isPaused && !this.isAtMachine;
  }

  private beginNewRoute(): void {
    this.isRouteUntold = this.isPaused;
    if (!this.isGuiding()) return;
    this.journey.stage.begin(this.nowMs, () => this.say("guide.replan.found"));
  }

  private read(reading: IReading | null): void {
    if (reading) this.journey.stage.read(reading);
  }

  private update(): void {
    const { nowMs, replanner } = this;
    if (replanner.isOverdue(nowMs)) return this.replanFailed(nowMs);
    if (this.isGuiding()) this.journey.stage.update(nowMs);
    if (!this.isAtMachine) replanner.send(nowMs, this.context.signal.believed);
  }

  private repeat(): void {
    if (this.isAtMachine) return this.reachMachine();
    if (this.isPaused) this.notify("paused", () => this.say("guide.paused"));
    this.journey.stage.repeat(this.nowMs);
  }

  private arrive(): void {
    if (this.hasArrived) return;
    this.hasArrived = true;
    this.setup.onArrival();
  }

  private reachMachine(): void {
    this.isAtMachine = true;
    this.context.speaker.retract();
    this.notify("atMachine", () =>
      sentences(this.context.describeMachine(), this.say("guide.machine.insertCard")),
    );
    this.arrive();
  }

  private changeStage(hasChanged: boolean, nowMs: number): void {
    if (!hasChanged) return this.repeat();
    this.journey.stage.begin(nowMs);
  }

  private moveByHand(by: 1 | -1): boolean {
    const { stage } = this.journey;
    if (stage instanceof HandStage) stage.step(by, this.nowMs);
    return stage instanceof HandStage;
  }

  private replanFromHere(headingDeg: number | null): boolean {
    const { replanner } = this;
    const here = this.context.signal.believed;
    if (here && !replanner.isBusy && replanner.hasMovedOn(here)) {
      const position = this.context.plane.toPosition(here.point);
      replanner.want({ reason: "offRoute", position, headingDeg: headingDeg ?? undefined });
    }
    return replanner.isBusy;
  }

  private replanOnRequest(reason: "otherSide" | "blocked"): void {
    const footing = this.journey.stage.footing(this.nowMs);
    if (!footing) return this.repeat();
    if (reason === "otherSide" && !footing.isBesideRoad) {
      return this.notify("noRoadBeside", () => this.say("guide.replan.noRoadBeside"));
    }
    const { position, headingDeg, ahead } = footing;
    if (reason === "blocked") this.replanner.block(ahead);
    this.replanner.want(
      reason === "blocked" ? { reason, position } : { reason, position, headingDeg },
    );
    this.notify("replanning", () => this.say("guide.replan.searching"));
    this.replanner.send(this.nowMs, this.context.signal.believed);
  }

  /** An answer or a change of state, which is spoken in every mode. */
  private notify(kind: string, words: (atMs: number) => IPhrase): void {
    const compose = (atMs: number): ICue => ({ kind, phrase: sentences(words(atMs)) });
    this.context.speaker.say(kind, this.nowMs, compose);
  }

  private say(key: TPhraseKey): IPhrase {
    return phrase(this.setup.settings().language, key);
  }
}

export function createGuide(setup: IGuideSetup): IGuide {
  return new Guide(setup);
}
