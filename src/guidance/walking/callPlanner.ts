import type { Hazard, Leg } from "@domain/route";

import type { ICue } from "../guideTypes";
import { clamp } from "../tracking/routeLine";
import { crossingSide } from "../wording/manoeuvres";
import { jogBefore, jogsAfter, legAsTold, type IJog } from "./jogs";
import { isEitherSide, isHeldAtKerb, surelyReachedM, type IMoment } from "./moment";
import { crossingAt, currentIndex, isEndOfWalk, isObstacle, type IWaypoint } from "./waypoints";

export type TRest = Pick<ICue, "phrase" | "legs" | "isAlwaysSaid">;

export type TCall =
  | { type: "begin" | "reassure" | "ahead" | "last"; index: number }
  /** The kerb pattern that follows the pulses for a crossing's side, with what is left to say. */
  | { type: "stop"; index: number; rest?: TRest }
  | { type: "hazard"; index: number; hazard: Hazard }
  | { type: "jog"; index: number; jog: IJog };

const [UNTOLD, BEGUN, WARNED, FORETOLD, CALLED] = [0, 1, 2, 3, 4];

/** About 20 s ahead: the 40 steps of a usual stride. */
const AHEAD_M = 28.5;
const REASSURE_M = 36;
/** No call starts this close before a more important one, which it would delay. */
const BREATH_M = 8;

/** Manoeuvres under about 13 s apart share a sentence. */
const CHAIN_M = 14;
/**
 * The last call comes no later than this, even in the far half of a crossing: a turn said after
 * the user has made it would be made twice.
 */
const LATEST_M = 3;
/** While a kerb is in doubt, only a turn this near is spoken. */
const LANE_CALL_M = 2.5;

/** Decides which call is due along a walk, and remembers what has been told. */
export class CallPlanner {
  private readonly told: number[];
  private readonly toldHazards = new Set<Hazard>();
  private lastCallM = 0;
  private lastJogM = -Infinity;
  private owedStop: TCall | null = null;

  constructor(private readonly waypoints: readonly IWaypoint[]) {
    this.told = waypoints.map(() => UNTOLD);
  }

  due(moment: IMoment): TCall | null {
    if (this.owedStop) return this.owedStop;
    const index = this.nextIndex(moment);
    const here = currentIndex(this.waypoints, moment.alongM);
    if (here < index && this.isKerbUncalled(here, moment)) return { type: "stop", index: here };
    const obstacle = this.dueHazard(index, moment, true);
    if (obstacle) return obstacle;
    const isBeyondKerb = this.waypoints[index].atM !== moment.doubtedKerbM;
    if (isBeyondKerb && isHeldAtKerb(moment)) return this.dueAcrossLane(index, moment);
    const jog = moment.isByPulses ? this.dueJog(index, moment) : null;
    if (jog) return { type: "jog", index, jog };
    const untilLastM = this.lastCallAtM(index, moment) - moment.alongM;
    if (untilLastM <= 0) return { type: "last", index };
    const before = this.waypoints[index - 1];
    // "Straight on" would undo a stop at a kerb, or the pulses of a turn that is yet to be made.
    const mayUndo = before && (before.leg.crossing || moment.isByPulses);
    const mayBeShort = mayUndo && surelyReachedM(moment) < before.atM;
    const isBusy = before && moment.alongM < overAtM(before, moment) + 1;
    const mayBeInRoad = isEitherSide(moment) || crossingAt(this.waypoints, moment.alongM);
    if (isBusy || mayBeShort || mayBeInRoad) return null;
    return this.dueOnStretch(index, untilLastM, moment);
  }

  /** The call for the next waypoint, whether due or not. */
  current(moment: IMoment, index: number): TCall {
    const isClose = moment.alongM >= this.lastCallAtM(index, moment);
    return { type: isClose ? "last" : "ahead", index };
  }

  markTold(call: TCall, moment: IMoment): void {
    const { index } = call;
    const { alongM } = moment;
    if (call.type === "stop") {
      this.owedStop = null;
      if (this.isKerbUncalled(index, moment)) this.markCalled(index);
      return;
    }
    this.lastCallM = alongM;
    if (call.type === "hazard") this.toldHazards.add(call.hazard);
    else if (call.type === "jog") this.lastJogM = call.jog.atM;
    else if (call.type === "last") this.raise(index, isEitherSide(moment) ? FORETOLD : CALLED);
    else {
      const isNear = this.waypoints[index].atM - alongM <= AHEAD_M + BREATH_M;
      this.raise(index, call.type === "ahead" && isNear ? WARNED : BEGUN);
    }
  }

  /** For a turn that the user is told to face at once. */
  markCalled(index: number): void {
    this.raise(index, CALLED);
  }

  hasCalled({ alongM, doubtedKerbM }: IMoment): boolean {
    return this.told[currentIndex(this.waypoints, doubtedKerbM ?? alongM)] >= FORETOLD;
  }

  oweStop(index: number, rest?: TRest): void {
    this.owedStop = { type: "stop", index, rest };
  }

  /** After a detour or a jump, whatever lies ahead is called again. */
  restart(alongM: number): void {
    const { waypoints } = this;
    waypoints.forEach(({ atM }, index) => (this.told[index] = atM < alongM ? CALLED : UNTOLD));
    for (const hazard of this.toldHazards) if (hazard.atM > alongM) this.toldHazards.delete(hazard);
    [this.lastCallM, this.lastJogM, this.owedStop] = [alongM, alongM, null];
  }

  /** The manoeuvre that follows so soon that it shares the last call of this one. */
  chainedTo(index: number): IWaypoint | null {
    const next = this.waypoints[index + 1];
    if (!next || isEndOfWalk(next.leg)) return null;
    return next.atM - this.waypoints[index].clearM <= CHAIN_M ? next : null;
  }

  private raise(index: number, stage: number): void {
    this.told[index] = Math.max(this.told[index], stage);
  }

  /** A kerb may have been foretold a long wait ago, and "stop" is safe to give again. */
  private isKerbUncalled(index: number, { doubtedKerbM }: IMoment): boolean {
    const isForetold = this.told[index] === FORETOLD && !!this.waypoints[index].leg.crossing;
    return isForetold && doubtedKerbM === null;
  }

  private nextIndex(moment: IMoment): number {
    const { waypoints, told } = this;
    const isDone = (index: number): boolean =>
      told[index] === FORETOLD
        ? !isWorthRecalling(waypoints[index], moment)
        : told[index] === CALLED;
    let index = currentIndex(waypoints, moment.alongM);
    while (isDone(index) && index < waypoints.length - 1) index++;
    return index;
  }

  private lastCallAtM(index: number, moment: IMoment): number {
    const { atM } = this.waypoints[index];
    if (isEndOfWalk(this.waypoints[index].leg)) return Infinity;
    if (isEitherSide(moment)) return this.foretoldAtM(index, moment);
    const leg = legAsTold(this.waypoints[index].leg, moment);
    // Pulses carry no count, and nothing underfoot marks a crossing at the side.
    const isUnmarked = moment.isByPulses && leg.crossing && crossingSide(leg);
    const aheadM = setBackM(leg) + (isUnmarked ? 0.7 : 1) * leadM(moment);
    return this.afterPrevious(index, atM, aheadM, moment);
  }

  /** Words that are placed by the manoeuvre before need not wait for it to be over. */
  private foretoldAtM(index: number, moment: IMoment): number {
    const { atM, leg } = this.waypoints[index];
    return Math.max(atM - setBackM(leg) - leadM(moment), this.waypoints[index - 1]?.atM ?? 0);
  }

  /** A call is held back until the manoeuvre before it is over, if there is room. */
  private afterPrevious(index: number, atM: number, aheadM: number, moment: IMoment): number {
    const before = this.waypoints[index - 1];
    if (!before) return atM - aheadM;
    const offKerbM = before.leg.crossing ? before.atM : -Infinity;
    const overM = overAtM(before, moment) - 0.5;
    return Math.max(atM - aheadM, offKerbM, Math.min(overM, atM - LATEST_M));
  }

  /** A lane is crossed before that is certain. Its turn is said in time, without the pulses. */
  private dueAcrossLane(index: number, { alongM, speedMps, isByPulses }: IMoment): TCall | null {
    const { atM, leg } = this.waypoints[index];
    const isDue = speedMps > 0 && !isEndOfWalk(leg) && atM - alongM <= LANE_CALL_M;
    return isDue && !isByPulses ? { type: "last", index } : null;
  }

  private dueJog(index: number, moment: IMoment): IJog | null {
    const { alongM } = moment;
    const isDue = ({ atM }: IJog, fromM: number): boolean =>
      atM > this.lastJogM && alongM >= fromM && alongM < atM + LATEST_M;
    const jogs = index > 0 ? jogsAfter(this.waypoints[index - 1]) : [];
    // One sentence foretells both turns.
    const after = isEitherSide(moment) ? jogs.slice(0, 1) : jogs;
    const back = after.find((jog) => isDue(jog, jog.atM - LATEST_M));
    const corner = jogBefore(this.waypoints[index]);
    if (back || !corner || isEitherSide(moment)) return back ?? null;
    const fromM = this.afterPrevious(index, corner.atM, leadM(moment), moment);
    return isDue(corner, fromM) ? corner : null;
  }

  private dueOnStretch(index: number, untilLastM: number, moment: IMoment): TCall | null {
    const { atM, leg } = this.waypoints[index];
    const untilAheadM = atM - AHEAD_M - moment.alongM;
    const told = this.told[index];
    const hasRoom = isEndOfWalk(leg) ? untilAheadM > -BREATH_M : untilLastM > BREATH_M;
    if (untilAheadM <= (told === UNTOLD ? BREATH_M : 0) && told < WARNED && hasRoom) {
      return { type: "ahead", index };
    }
    const condition = untilLastM > BREATH_M / 2 ? this.dueHazard(index, moment, false) : null;
    if (condition || untilAheadM <= BREATH_M) return condition;
    if (told === UNTOLD) return { type: "begin", index };
    return moment.alongM - this.lastCallM >= REASSURE_M ? { type: "reassure", index } : null;
  }

  private dueHazard(index: number, moment: IMoment, wantsObstacle: boolean): TCall | null {
    const { alongM } = moment;
    const aheadM = wantsObstacle ? leadM(moment) + (moment.isByPulses ? 0 : 3) : 3;
    const isDue = (hazard: Hazard): boolean =>
      isObstacle(hazard.kind) === wantsObstacle &&
      !this.toldHazards.has(hazard) &&
      alongM >= hazard.atM - aheadM &&
      alongM < hazard.atM + Math.max(hazard.lengthM, 1);
    const hazard =
      this.waypoints[index - 1]?.hazards.find(isDue) ?? this.waypoints[index].hazards.find(isDue);
    return hazard ? { type: "hazard", index, hazard } : null;
  }
}

/** What was foretold is called once the kerb is left, unless the user may have done it by then. */
function isWorthRecalling({ atM, leg }: IWaypoint, moment: IMoment): boolean {
  return moment.doubtedKerbM === null && moment.alongM + moment.errorM < atM - setBackM(leg);
}

/** By pulses, a crossing is not over until the turns that lead back from it are. */
function overAtM({ clearM, sidestepM }: IWaypoint, { isByPulses }: IMoment): number {
  return clearM + (isByPulses ? Math.abs(sidestepM) : 0);
}

/** Going straight on, the road comes this much before a crossing that is set back. */
function setBackM({ crossing }: Leg): number {
  return Math.abs(crossing?.asideM ?? 0);
}

/** The last call comes 6 to 12 m ahead: further when the position is vague or the pace is fast. */
function leadM({ errorM, speedMps, isByPulses }: IMoment): number {
  const hearingM = isByPulses ? 0 : 1.5 * Math.max(1, speedMps);
  return clamp(3.5 + 0.7 * errorM + hearingM, 6, 12);
}
