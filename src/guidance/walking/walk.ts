import type { Hazard } from "@domain/route";
import { phrase, sentences, type IPhrase } from "@voice/phrase";

import type { ICue, IGuideView } from "../guideTypes";
import type { IFooting, ISection, IStageContext } from "../stages/stage";
import { clamp, firstIndexWhere, RouteLine } from "../tracking/routeLine";
import { howToFace } from "../wording/bearings";
import { placeName } from "../wording/counts";
import { landmarkName, symbolOf } from "../wording/manoeuvres";
import { CallPlanner, doubtM, type IMoment, type TCall } from "./callPlanner";
import { CallWriter } from "./callWriter";
import { sideFelt } from "./jogs";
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

  /** This near the end, with no manoeuvre left before it. */
  isAtEnd(alongM: number, withinM: number): boolean {
    const lastManoeuvreM = this.waypoints[this.waypoints.length - 2]?.clearM ?? -Infinity;
    return alongM >= Math.max(this.line.lengthM - withinM, lastManoeuvreM - 1.5);
  }

  /** No turn, kerb or obstacle can be left between the user and the end. */
  isClearToEnd(moment: IMoment): boolean {
    const behindM = moment.alongM - doubtM(moment);
    const isInTheWay = ({ kind, atM, lengthM }: Hazard): boolean =>
      isObstacle(kind) && atM + lengthM > behindM;
    return this.isAtEnd(behindM, Infinity) && !this.end.hazards.some(isInTheWay);
  }

  /** Words a call, and notes that it has been made. */
  tell(call: TCall, moment: IMoment, isInFull = false): ICue {
    this.planner.markTold(call, moment);
    if (this.needsStop(call, moment)) this.planner.oweStop(call.index);
    return this.writer.write(call, moment, isInFull);
  }

  /** On the move, the kerb pattern cannot wait for a long description, so it comes with it. */
  tellDue(call: TCall, moment: IMoment): ICue {
    if (moment.isByPulses || !this.needsStop(call, moment)) return this.tell(call, moment);
    const { order, rest } = this.writer.last(call.index, moment, false);
    this.planner.markTold(call, moment);
    this.planner.oweStop(call.index, rest);
    return order;
  }

  /** The call for wherever the user is. */
  tellCurrent(moment: IMoment, isInFull: boolean): ICue {
    const index = currentIndex(this.waypoints, moment.alongM);
    return this.tell(this.planner.current(moment, index), moment, isInFull);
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
    // The side of the traffic tells the way along a pavement to somebody who cannot find north.
    const isByTraffic = facingDeg === null && atM > moment.alongM + withinM;
    // One cue has one pattern, so by pulses the call waits its own turn.
    const isAlone = moment.isByPulses && facing.pattern !== "straight";
    const told = isAlone ? null : this.tell(call, moment, isInFull);
    const traffic = isByTraffic && this.writer.newTrafficSide(leg);
    if (mustTurn && told?.kind === "crossing") this.planner.oweStop(call.index);
    const cue: ICue = {
      ...told,
      kind: "start",
      phrase: sentences(facing.phrase, traffic, told?.phrase),
      pattern: mustTurn ? facing.pattern : (told?.pattern ?? facing.pattern),
      isAlwaysSaid: facingDeg === null,
    };
    return { cue, routeDeg, mustTurn };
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
    const crossing = crossingAt(this.waypoints, moment.alongM);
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
