import type { Hazard } from "@domain/route";

import type { ICue } from "../guideTypes";
import { clamp } from "../tracking/routeLine";
import { crossingSide } from "../wording/manoeuvres";
import { jogBefore, jogsAfter, legAsTold, type IJog } from "./jogs";
import { crossingAt, currentIndex, isEndOfWalk, isObstacle, type IWaypoint } from "./waypoints";

/** Where the user is on the walk at one instant. */
export interface IMoment {
  alongM: number;
  errorM: number;
  speedMps: number;
  /** Counts cannot be trusted. */
  isUnsure: boolean;
  /** Directions are felt and not spoken. */
  isByPulses: boolean;
}

export type TRest = Pick<ICue, "phrase" | "legs">;

export type TCall =
  | { type: "begin" | "reassure" | "ahead" | "last"; index: number }
  /** The kerb pattern that follows the pulses for a crossing's side, with what is left to say. */
  | { type: "stop"; index: number; rest?: TRest }
  | { type: "hazard"; index: number; hazard: Hazard }
  | { type: "jog"; index: number; jog: IJog };

const [UNTOLD, BEGUN, WARNED, CALLED] = [0, 1, 2, 3];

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
const MOST_DOUBT_M = 15;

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
    const index = this.nextIndex(moment.alongM);
    const obstacle = this.dueHazard(index, moment, true);
    if (obstacle) return obstacle;
    const jog = moment.isByPulses ? this.dueJog(index, moment) : null;
    if (jog) return { type: "jog", index, jog };
    const untilLastM = this.lastCallAtM(index, moment) - moment.alongM;
    if (untilLastM <= 0) return { type: "last", index };
    const before = this.waypoints[index - 1];
    const mayBeAtKerb = before?.leg.crossing && moment.alongM < before.atM + doubtM(moment);
    const sidestepM = before && moment.isByPulses ? Math.abs(before.sidestepM) : 0;
    const isBusy = before && moment.alongM < before.clearM + sidestepM + 1;
    if (isBusy || mayBeAtKerb || crossingAt(this.waypoints, moment.alongM)) return null;
    return this.dueOnStretch(index, untilLastM, moment);
  }

  /** The call for the next waypoint, whether due or not. */
  current(moment: IMoment, index: number): TCall {
    const isClose = moment.alongM >= this.lastCallAtM(index, moment);
    return { type: isClose ? "last" : "ahead", index };
  }

  markTold(call: TCall, { alongM }: IMoment): void {
    const { index } = call;
    if (call.type === "stop") {
      this.owedStop = null;
      return;
    }
    this.lastCallM = alongM;
    if (call.type === "hazard") this.toldHazards.add(call.hazard);
    else if (call.type === "jog") this.lastJogM = call.jog.atM;
    else if (call.type === "last") this.raise(index, CALLED);
    else {
      const isNear = this.waypoints[index].atM - alongM <= AHEAD_M + BREATH_M;
      this.raise(index, call.type === "ahead" && isNear ? WARNED : BEGUN);
    }
  }

  /** For a turn that the user is told to face at once. */
  markCalled(index: number): void {
    this.raise(index, CALLED);
  }

  hasCalled(alongM: number): boolean {
    return this.told[currentIndex(this.waypoints, alongM)] === CALLED;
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

  private nextIndex(alongM: number): number {
    let index = currentIndex(this.waypoints, alongM);
    while (this.told[index] === CALLED && index < this.waypoints.length - 1) index++;
    return index;
  }

  private lastCallAtM(index: number, moment: IMoment): number {
    const { atM } = this.waypoints[index];
    const leg = legAsTold(this.waypoints[index].leg, moment);
    if (isEndOfWalk(leg)) return Infinity;
    // Pulses carry no count, and nothing underfoot marks a crossing at the side.
    const isUnmarked = moment.isByPulses && leg.crossing && crossingSide(leg);
    // Going straight on, the road comes before a crossing that is set back.
    const setBackM = Math.abs(leg.crossing?.asideM ?? 0);
    return this.afterPrevious(index, atM, setBackM + (isUnmarked ? 0.7 : 1) * leadM(moment));
  }

  /** A call is held back until the manoeuvre before it is over, if there is room. */
  private afterPrevious(index: number, atM: number, aheadM: number): number {
    const before = this.waypoints[index - 1];
    if (!before) return atM - aheadM;
    // Across a narrow lane, the usual place for the call is where the user waits.
    const offKerbM = before.leg.crossing ? (before.atM + before.clearM) / 2 : -Infinity;
    return Math.max(atM - aheadM, offKerbM, Math.min(before.clearM - 0.5, atM - LATEST_M));
  }

  private dueJog(index: number, moment: IMoment): IJog | null {
    const { alongM } = moment;
    const isDue = ({ atM }: IJog, fromM: number): boolean =>
      atM > this.lastJogM && alongM >= fromM && alongM < atM + LATEST_M;
    const isFree = index > 0 && !this.chainedTo(index - 1);
    const after = isFree ? jogsAfter(this.waypoints[index - 1]) : [];
    const back = after.find((jog) => isDue(jog, jog.atM - LATEST_M));
    const corner = jogBefore(this.waypoints[index]);
    if (back || !corner) return back ?? null;
    return isDue(corner, this.afterPrevious(index, corner.atM, leadM(moment))) ? corner : null;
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

/** Somebody who seems to be this far past a kerb may still be waiting at it. */
export function doubtM({ errorM }: IMoment): number {
  return Math.min(1.5 * errorM, MOST_DOUBT_M);
}

/** The last call comes 6 to 12 m ahead: further when the position is vague or the pace is fast. */
function leadM({ errorM, speedMps, isByPulses }: IMoment): number {
  const hearingM = isByPulses ? 0 : 1.5 * Math.max(1, speedMps);
  return clamp(3.5 + 0.7 * errorM + hearingM, 6, 12);
}
