import type { IPhrase } from "@voice/phrase";
import { phrase, sentences } from "@voice/phrase";

import type { ICue, IGuideView } from "../guideTypes";
import type { IFooting, ISection, IStageContext } from "../stages/stage";
import { clamp, RouteLine } from "../tracking/routeLine";
import { howToFace } from "../wording/bearings";
import { placeName } from "../wording/counts";
import { crossingSide, landmarkName, symbolOf } from "../wording/manoeuvres";
import { CallPlanner, type IMoment, type TCall } from "./callPlanner";
import { CallWriter } from "./callWriter";
import { crossingAt, currentIndex, isEndOfWalk, placeWaypoints, type IWaypoint } from "./waypoints";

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
    this.waypoints = placeWaypoints(section.legs, section.firstLegIndex, this.line.endsM);
    this.planner = new CallPlanner(this.waypoints);
    this.writer = new CallWriter(this.waypoints, this.planner, context.settings);
  }

  get end(): IWaypoint {
    return this.waypoints[this.waypoints.length - 1];
  }

  /** Words a call, and notes that it has been made. */
  tell(call: TCall, moment: IMoment, isInFull = false): ICue {
    const { leg } = this.waypoints[call.index];
    const hasPulses = this.context.settings().interactionMode !== "voice";
    this.planner.markTold(call, moment);
    // The last thing felt before a road is always "stop".
    if (call.type === "last" && leg.instruction === "cross" && crossingSide(leg) && hasPulses) {
      this.planner.oweStop(call.index);
    }
    return this.writer.write(call, moment, isInFull);
  }

  /** The call for wherever the user is. */
  tellCurrent(moment: IMoment, isInFull: boolean): ICue {
    const index = currentIndex(this.waypoints, moment.alongM);
    return this.tell(this.planner.current(moment, index), moment, isInFull);
  }

  /**
   * Which way to face, then the first call. A manoeuvre within `withinM` is not approached along
   * the route, so its left and right would be wrong: the user is faced along it instead.
   */
  orient(moment: IMoment, facingDeg: number | null, withinM: number): ICue {
    const { line, waypoints, planner } = this;
    waypoints.forEach((waypoint, i) => (waypoint.leg = this.section.legs[i]));
    let index = waypoints.findIndex(({ atM }) => atM >= moment.alongM - withinM);
    if (index < 0) index = waypoints.length - 1;
    const here = waypoints[index];
    const isAtIt = here.atM <= moment.alongM + withinM && !isEndOfWalk(here.leg);
    const fromM = isAtIt ? here.atM : Math.max(0, moment.alongM);
    const untilM = Math.min(fromM + FACING_M, waypoints[isAtIt ? index + 1 : index]?.atM ?? fromM);
    const { language } = this.context.settings();
    const facing = howToFace(language, facingDeg, line.bearingOver(fromM, untilM));
    planner.restart(Math.min(here.atM, moment.alongM));
    this.writer.forget();
    const faced = isAtIt && !here.leg.crossing ? [here.legIndex] : [];
    if (faced.length > 0) planner.markCalled(index++);
    else if (isAtIt) here.leg = { ...here.leg, turnDeg: 0 };

    const call =
      isAtIt && !faced.length ? { type: "last" as const, index } : planner.current(moment, index);
    const isFacingFirst = facing.pattern !== undefined && facing.pattern !== "straight";
    // One cue has one pattern, so by pulses the call waits its own turn.
    if (isFacingFirst && moment.isByPulses) return { kind: "start", ...facing };
    const cue = this.tell(call, moment);
    if (isFacingFirst && cue.kind === "crossing") planner.oweStop(index);
    return {
      ...cue,
      kind: "start",
      phrase: sentences(facing.phrase, cue.phrase),
      pattern: isFacingFirst ? facing.pattern : (cue.pattern ?? facing.pattern),
    };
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
}
