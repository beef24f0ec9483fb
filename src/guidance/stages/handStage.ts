import type { Leg } from "@domain/route";
import { capitalised, phrase, sentences, type IPhrase } from "@voice/phrase";

import type { ICue, IGuideView } from "../guideTypes";
import { announceArrival } from "../walking/approach";
import { exactlyAt, type IMoment } from "../walking/moment";
import { pointToMachine } from "../walking/pointing";
import { Walk } from "../walking/walk";
import { howToFace } from "../wording/bearings";
import { placeName } from "../wording/counts";
import { describeHazard } from "../wording/hazards";
import {
  clockPosition,
  crossingFacts,
  crossingSide,
  kerbAction,
  setBack,
  sidestep,
  trafficSide,
  wayToKerb,
} from "../wording/manoeuvres";
import { nameStop, serviceDetails, stopsToGo, whatToTake } from "../wording/transit";
import type { IFooting, ISection, IStage, IStageContext } from "./stage";

/** Without location, the user steps through the legs of the whole route, each told in full. */
export class HandStage implements IStage {
  private readonly walk: Walk;
  private index: number;

  constructor(
    route: ISection,
    private readonly context: IStageContext,
    alongM: number,
  ) {
    this.walk = new Walk(route, context);
    const startsM = [0, ...this.walk.line.endsM.slice(0, -1)];
    // The earliest leg that starts here, so that one of no length is never skipped.
    const exact = startsM.findIndex((startM) => Math.abs(startM - alongM) < 0.01);
    this.index = exact >= 0 ? exact : startsM.filter((startM) => startM <= alongM).length - 1;
  }

  begin(nowMs: number, opening?: () => IPhrase): void {
    this.tell(nowMs, (atMs) => {
      const { language } = this.context.settings();
      const routeDeg = this.walk.onward(this.moment().alongM, this.index);
      const facing = howToFace(language, this.context.signal.facingDeg(atMs), routeDeg);
      return sentences(opening?.() ?? phrase(language, "guide.hand.intro"), facing.phrase);
    });
  }

  read(): void {
    // Any fix here is too coarse to guide by.
  }

  update(): void {
    // Only the user moves this stage on.
  }

  step(by: 1 | -1, nowMs: number): void {
    if (this.index + by === this.walk.waypoints.length) return this.arrive(nowMs);
    this.index = Math.max(0, this.index + by);
    this.tell(nowMs);
  }

  repeat(nowMs: number): void {
    this.tell(nowMs);
  }

  view(): IGuideView {
    const settings = this.context.settings();
    const view = this.walk.view(this.moment(), this.index);
    const { transit, instruction } = this.leg();
    if (!transit || instruction !== "alight") return view;
    const count = 1 + (transit.stopsBefore?.length ?? 0);
    const detail = nameStop(settings, "yourStop", transit);
    return {
      ...view,
      figure: { count, unit: "stops" },
      instruction: stopsToGo(settings, count),
      detail,
    };
  }

  whereabouts(): IPhrase {
    const { instruction, detail } = this.view();
    const isRiding = this.leg().instruction === "alight";
    return sentences(!isRiding && this.walk.street(this.index, true), instruction, detail);
  }

  footing(): IFooting | null {
    return this.leg().instruction === "alight" ? null : this.walk.footing(this.moment().alongM);
  }

  private arrive(nowMs: number): void {
    const { context } = this;
    const { line, end } = this.walk;
    const stance = { point: line.pointAt(line.lengthM), facingDeg: this.walk.arrivingDeg };
    const machine = context.plane.toPoint(end.leg);
    if (!context.hasArrived()) announceArrival(context, nowMs);
    context.speaker.say("machine", nowMs, () => pointToMachine(context, stance, machine, true));
  }

  private leg(): Leg {
    return this.walk.waypoints[this.index].leg;
  }

  private moment(): IMoment {
    const alongM = this.walk.waypoints[this.index - 1]?.atM ?? 0;
    return exactlyAt(alongM);
  }

  /** What lies on the way comes first, then the instruction, then what is found at its end. */
  private words(): IPhrase {
    const settings = this.context.settings();
    const { language } = settings;

    const { waypoints } = this.walk;
    const leg = this.leg();
    const { instruction, detail } = this.view();
    const boards = leg.instruction === "board" ? leg.transit : undefined;
    const onTheWay = leg.hazards.map((hazard) => describeHazard(settings, hazard, hazard.atM));
    return sentences(
      phrase(language, "guide.hand.position", { number: this.index + 1, total: waypoints.length }),
      waypoints[this.index - 1]?.leg.crossing && phrase(language, "guide.hand.stretch"),
      this.index === 0 && placeName(settings, leg.alongName),
      trafficSide(language, leg),
      ...onTheWay,
      instruction,
      clockPosition(language, leg),
      detail,
      leg.crossing &&
        (wayToKerb(settings, leg, "atCorner") ??
          sentences(setBack(settings, leg), capitalised(kerbAction(language, crossingSide(leg))))),
      leg.crossing && crossingFacts(settings, leg.crossing, true),
      sidestep(settings, waypoints[this.index].sidestepM),
      boards && sentences(whatToTake(settings, boards), serviceDetails(settings, boards)),
    );
  }

  /** Spoken in every mode, with no pulses: they would be taken at once, a whole leg early. */
  private tell(nowMs: number, opening?: (atMs: number) => IPhrase): void {
    const compose = (atMs: number): ICue => {
      const { figure } = this.view();
      return {
        kind: "byHand",
        phrase: sentences(opening?.(atMs), this.words()),
        legs: [this.index],
        steps: figure?.unit === "steps" ? figure.count : undefined,
      };
    };
    this.context.speaker.say("byHand", nowMs, compose);
  }
}
