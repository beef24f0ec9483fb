import type { Hazard } from "@domain/route";
import { capitalised, phrase, sentences, type IPhrase } from "@voice/phrase";

import type { ICue, IGuideView } from "../guideTypes";
import type { IFooting, ISection, IStageContext } from "../stages/stage";
import { clamp, firstIndexWhere, RouteLine } from "../tracking/routeLine";
import { howToFace } from "../wording/bearings";
import { placeName } from "../wording/counts";
import { kerbAction, landmarkName, symbolOf } from "../wording/manoeuvres";
import { CallPlanner, type TCall } from "./callPlanner";
import { CallWriter } from "./callWriter";
import { fitForEitherSide } from "./farSide";
import { sideFelt } from "./jogs";
import { exactlyAt, isEitherSide, isHeldAtKerb, surelyReachedM, type IMoment } from "./moment";
import {
  crossingAt,
  currentIndex,
  isEndOfWalk,
  isObstacle,
  placeWaypoints,
  type IWaypoint,
} from "./waypoints";

const BLOCKAGE_AHEAD_M = 6;
/** The direction to face is that of this much of the route. */
const FACING_M = 10;

/** One section on foot: its line and waypoints, and what there is to say at any place on it. */
export class Walk {
  readonly line: RouteLine;
  readonly waypoints: IWaypoint[];
  readonly planner: CallPlanner;
  readonly writer: CallWriter;

  constructor(
    private readonly section: ISection,
    private readonly context: Pick<IStageContext, "plane" | "settings">,
  ) {
    this.line = new RouteLine(section.paths);
    this.waypoints = placeWaypoints(section.legs, section.firstLegIndex, this.line);
    this.planner = new CallPlanner(this.waypoints);
    this.writer = new CallWriter(this.waypoints, this.planner, context.settings);
  }

  get end(): IWaypoint {
    return this.waypoints[this.waypoints.length - 1];
  }

  /** The way the user faces on reaching the end. */
  get arrivingDeg(): number | null {
    const { line } = this;
    return line.lengthM > 1 ? line.bearingOver(Math.max(0, line.lengthM - 5), line.lengthM) : null;
  }

  /** This near the end, with no manoeuvre left before it. */
  isAtEnd(moment: IMoment, withinM: number): boolean {
    const isNear = moment.alongM >= this.line.lengthM - withinM;
    return isNear && this.isPastManoeuvres(moment.alongM) && !isHeldAtKerb(moment);
  }

  /** No turn, kerb or obstacle can be left between the user and the end. */
  isClearToEnd(moment: IMoment): boolean {
    const behindM = surelyReachedM(moment);
    const isInTheWay = ({ kind, atM, lengthM }: Hazard): boolean =>
      isObstacle(kind) && atM + lengthM > behindM;
    return this.isPastManoeuvres(behindM) && !this.end.hazards.some(isInTheWay);
  }

  /** Words a call, and notes that it has been made. */
  tell(call: TCall, moment: IMoment, isInFull = false): ICue {
    this.planner.markTold(call, moment);
    if (this.needsStop(call, moment)) this.planner.oweStop(call.index);
    return fitForEitherSide(this.writer.write(call, moment, isInFull), moment);
  }

  /** On the move, the kerb pattern cannot wait for a long description, so it comes with it. */
  tellDue(call: TCall, moment: IMoment): ICue {
    if (moment.isByPulses && !isEitherSide(moment)) return this.tellByPulses(call, moment);
    if (!this.needsStop(call, moment)) return this.tell(call, moment);
    const { order, rest } = this.writer.last(call.index, moment, false);
    this.planner.markTold(call, moment);
    this.planner.oweStop(call.index, rest);
    return fitForEitherSide(order, moment);
  }

  /** The call for wherever the user is, or for the kerb where they may still be. */
  tellCurrent(moment: IMoment): ICue {
    const { doubtedKerbM } = moment;
    if (doubtedKerbM === null) {
      const index = currentIndex(this.waypoints, moment.alongM);
      return this.tell(this.planner.current(moment, index), moment, true);
    }
    const index = firstIndexWhere(this.waypoints, ({ atM }) => atM >= doubtedKerbM);
    const atKerb = isEitherSide(moment) ? { ...moment, isUnsure: true, isByPulses: false } : moment;
    return this.tell({ type: "last", index }, atKerb, true);
  }

  /** Which way to face, then the first call. */
  orient(
    moment: IMoment,
    facingDeg: number | null,
    withinM: number,
    isInFull: boolean,
  ): { cue: ICue; routeDeg: number; mustTurn: boolean } {
    const { call, routeDeg } = this.startAt(moment, withinM);
    const facing = howToFace(this.context.settings().language, facingDeg, routeDeg);
    const mustTurn = facing.pattern !== undefined && facing.pattern !== "straight";
    const { leg, atM } = this.waypoints[call.index];
    const isApproached = atM > moment.alongM + withinM;
    // The side of the traffic tells the way along a pavement to somebody who cannot find north.
    const isByTraffic = facingDeg === null && isApproached;
    // One cue has one pattern, so by pulses the call waits its own turn.
    const isAlone = moment.isByPulses && facing.pattern !== "straight";
    const told = isAlone ? null : this.tell(call, moment, isInFull);
    const traffic = isByTraffic && this.writer.newTrafficSide(leg);
    if (mustTurn && told?.kind === "crossing") this.planner.oweStop(call.index);
    // At a kerb, "go straight ahead" would be done before "stop" was heard.
    const isFacingRoad = !!leg.crossing && facing.pattern === "straight" && !isApproached;
    const cue: ICue = {
      ...told,
      kind: "start",
      phrase: sentences(!isFacingRoad && facing.phrase, traffic, told?.phrase),
      pattern: mustTurn ? facing.pattern : (told?.pattern ?? facing.pattern),
      isAlwaysSaid: facingDeg === null,
    };
    return { cue, routeDeg, mustTurn };
  }

  /** Which way to face, on its own. Before a road, the last word is still "stop". */
  face(alongM: number, facingDeg: number, routeDeg: number): ICue {
    const { language } = this.context.settings();
    const facing: ICue = { kind: "start", ...howToFace(language, facingDeg, routeDeg) };
    const index = currentIndex(this.waypoints, alongM);
    const isCalled = this.planner.hasCalled(exactlyAt(alongM));
    if (!this.waypoints[index].leg.crossing || !isCalled) return facing;
    const stop = { phrase: sentences(capitalised(kerbAction(language, null))) };
    if (facing.pattern === "straight") return { kind: "kerb", pattern: "kerb", ...stop };
    this.planner.oweStop(index, stop);
    return facing;
  }

  view(moment: IMoment, index = currentIndex(this.waypoints, moment.alongM)): IGuideView {
    const waypoint = this.waypoints[index];
    const count = this.writer.countTo(waypoint, moment);
    return {
      status: "guiding",
      legIndex: waypoint.legIndex,
      symbol: symbolOf(waypoint.leg),
      figure: count && { count: count.count, unit: count.unit },
      instruction: this.writer.headline(waypoint, moment),
      detail: placeName(this.context.settings(), landmarkName(waypoint.leg)),
      remainingM: clamp(this.line.lengthM - moment.alongM, 0, this.line.lengthM),
      isInCrossing: crossingAt(this.waypoints, moment.alongM) !== null,
    };
  }

  /** The street, then what comes next on it. */
  whereabouts(moment: IMoment, index = currentIndex(this.waypoints, moment.alongM)): IPhrase {
    const settings = this.context.settings();
    const crossing =
      this.waypoints.find(({ atM, leg }) => leg.crossing && atM === moment.doubtedKerbM) ??
      crossingAt(this.waypoints, moment.alongM);
    const { instruction, detail } = this.view(moment, index);
    if (!crossing || moment.isUnsure) {
      return sentences(this.street(index, moment.isUnsure), instruction, detail);
    }
    const crossed = placeName(settings, crossing.leg.streetName);
    return sentences(phrase(settings.language, "guide.where.crossing"), crossed);
  }

  street(index: number, isUnsure: boolean): IPhrase {
    const settings = this.context.settings();
    const street = placeName(settings, this.waypoints[index].leg.alongName);
    if (!street) return phrase(settings.language, "guide.where.unnamed");
    const key = isUnsure ? "guide.where.lastStreet" : "guide.where.street";
    return phrase(settings.language, key, { street });
  }

  /** The direction of the route from a place on the way to a waypoint. */
  onward(alongM: number, index: number): number {
    const fromM = Math.max(0, alongM);
    return this.line.bearingOver(fromM, Math.min(fromM + FACING_M, this.waypoints[index].atM));
  }

  footing(alongM: number): IFooting {
    const { line } = this;
    const { plane } = this.context;
    const hereM = clamp(alongM, 0, line.lengthM);
    return {
      position: plane.toPosition(line.pointAt(hereM)),
      headingDeg: line.bearingAt(hereM),
      ahead: plane.toPosition(line.pointAt(Math.min(line.lengthM, hereM + BLOCKAGE_AHEAD_M))),
      isBesideRoad: this.waypoints[currentIndex(this.waypoints, hereM)].leg.roadSide !== null,
    };
  }

  /** Without a speed, pulses for a crossing's far side may never be safe, so that is said. */
  private tellByPulses(call: TCall, moment: IMoment): ICue {
    const { type, index } = call;
    const isCrossing = type === "last" && this.waypoints[index].leg.crossing;
    const isSaid = moment.isDrifting && isCrossing && this.planner.chainedTo(index);
    if (!isSaid) return this.tell(call, moment);
    const { rest } = this.writer.last(index, { ...moment, isByPulses: false }, false);
    const cue = this.tell(call, moment);
    if (!this.needsStop(call, moment)) return { ...cue, ...rest, isAlwaysSaid: true };
    this.planner.oweStop(index, { ...rest, isAlwaysSaid: true });
    return cue;
  }

  private isPastManoeuvres(alongM: number): boolean {
    return alongM >= (this.waypoints[this.waypoints.length - 2]?.clearM ?? -Infinity) - 1.5;
  }

  /** The last thing felt before a road is always "stop". */
  private needsStop({ type, index }: TCall, moment: IMoment): boolean {
    return type === "last" && sideFelt(this.waypoints[index].leg, moment) !== null;
  }

  /**
   * A manoeuvre within `withinM` is not approached along the route, so its left and right would be
   * wrong. The user is faced along what follows it instead.
   */
  private startAt(moment: IMoment, withinM: number): { call: TCall; routeDeg: number } {
    const { waypoints, planner } = this;
    const { alongM } = moment;
    waypoints.forEach((waypoint, i) => (waypoint.leg = this.section.legs[i]));
    const index = firstIndexWhere(waypoints, ({ atM }) => atM >= alongM - withinM);
    const here = waypoints[index];
    planner.restart(Math.min(here.atM, alongM));
    this.writer.forget();
    if (here.atM > alongM + withinM || isEndOfWalk(here.leg)) {
      return { call: planner.current(moment, index), routeDeg: this.onward(alongM, index) };
    }
    const routeDeg = this.onward(here.atM, index + 1);
    const { crossing } = here.leg;
    if (crossing) {
      here.leg = { ...here.leg, turnDeg: 0, crossing: { ...crossing, asideM: undefined } };
      return { call: { type: "last", index }, routeDeg };
    }
    planner.markCalled(index);
    return { call: planner.current(moment, index + 1), routeDeg };
  }
}
