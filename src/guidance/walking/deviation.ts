import { bearingDeg, turnBetween } from "@domain/geometry";

import { firstIndexWhere, metresApart, type RouteLine } from "../tracking/routeLine";
import { ACCURATE_M, hasMoved, type IReading, type Signal } from "../tracking/signal";
import type { Tracker } from "../tracking/tracker";
import { crossingAt, type IWaypoint } from "./waypoints";

export type TCourse = "onRoute" | "wrongWay" | "missedTurn" | "offRoute";

const OFF_ROUTE_M = 25;
/** A route that begins further away than this has to be found first. */
const NOT_REACHED_M = 15;
const OFF_BY_ACCURACIES = 2.2;
const OFF_ROUTE_MS = { accurate: 3000, other: 6000 };
const MISSED_TURN_M = 12;
const MISSED_TURN_MS = 2000;
const WRONG_WAY_M = 10;
const RIGHT_WAY_M = 3;
const REJOINED_M = 5;
/** Somebody walking this near for a while is on the route, whatever the fixes' bias. */
const ALONGSIDE_M = 12;
const ALONGSIDE_MS = 8000;
/** Fixes can wander off by themselves. A person has to walk. */
const MIN_WALKED_M = 10;
const STRAYED_AGAIN_M = 20;
/** Without a heading, going back slower than this is taken for drift. */
const DRIFT_MPS = 0.3;

function offRouteLimitM(accuracyM: number): number {
  return Math.max(OFF_ROUTE_M, OFF_BY_ACCURACIES * accuracyM);
}

/** How long something has been true without a break. */
class Spell {
  private sinceMs: number | null = null;

  note(isTrue: boolean, atMs: number): void {
    this.sinceMs = isTrue ? (this.sinceMs ?? atMs) : null;
  }

  hasLasted(durationMs: number, untilMs: number): boolean {
    return this.sinceMs !== null && untilMs - this.sinceMs >= durationMs;
  }
}

/** Judges whether the user is still following the walk. */
export class Deviation {
  course: TCourse = "onRoute";
  /** Far from the route on fixes that cannot prove it: no turn is called on them. */
  isInDoubt = false;
  private readonly off = new Spell();
  private readonly far = new Spell();
  private readonly overshooting = new Spell();
  private readonly alongside = new Spell();
  private walkedWhenNearM: number | null = null;
  /** The furthest progress made, or the furthest back while going the wrong way. */
  private extremeM = -Infinity;
  private judgedAtMs = -Infinity;
  private relocations = 0;

  constructor(
    private readonly line: RouteLine,
    private readonly waypoints: readonly IWaypoint[],
    private readonly tracker: Tracker,
    private readonly signal: Signal,
  ) {}

  read(reading: IReading): void {
    const { atMs, accuracyM } = reading;
    const { offsetM } = this.tracker.nearest;
    if (offsetM <= ALONGSIDE_M) this.walkedWhenNearM = reading.walkedM;
    const walkedM = reading.walkedM - (this.walkedWhenNearM ?? -Infinity);
    const isNews = this.isNews(reading);
    if (isNews && this.course === "onRoute" && offsetM <= REJOINED_M) this.signal.strayedAt = null;
    const canTell = (accuracyM <= ACCURATE_M || walkedM >= MIN_WALKED_M) && isNews;
    this.far.note(offsetM > OFF_ROUTE_M, atMs);
    this.off.note(canTell && offsetM > offRouteLimitM(accuracyM), atMs);
    this.overshooting.note(this.isOvershooting(reading), atMs);
    this.alongside.note(offsetM <= ALONGSIDE_M, atMs);
  }

  /** Somebody who is far from a route as it begins has not strayed, and is told so at once. */
  startsOff({ accuracyM }: IReading): boolean {
    const limitM = Math.max(NOT_REACHED_M, OFF_BY_ACCURACIES * accuracyM);
    if (this.tracker.nearest.offsetM > limitM) this.course = "offRoute";
    return this.course === "offRoute";
  }

  isBeyondLimit(): boolean {
    return this.tracker.nearest.offsetM > offRouteLimitM(this.signal.believed?.accuracyM ?? 0);
  }

  judge(nowMs: number): TCourse {
    const reading = this.signal.believed;
    if (!reading) return this.course;
    // Time passing adds to the evidence only of an accurate fix that nothing has contradicted.
    const untilMs = reading.isSettled && reading === this.signal.latest ? nowMs : reading.atMs;
    const course = this.courseBy(reading, untilMs);
    this.isInDoubt = course === "onRoute" && this.far.hasLasted(OFF_ROUTE_MS.other + 2000, untilMs);
    if (course !== this.course) this.extremeM = this.tracker.alongAt(reading.atMs);
    [this.course, this.judgedAtMs] = [course, reading.atMs];
    return course;
  }

  /** Nobody is told twice in one spot that they are off a route, even a new one. */
  private isNews(reading: IReading): boolean {
    const { strayedAt } = this.signal;
    if (!strayedAt || this.course === "offRoute") return true;
    const hasWalked =
      reading.speedMps !== null && reading.walkedM - strayedAt.walkedM >= OFF_ROUTE_M;
    return hasWalked || hasMoved(strayedAt, reading, STRAYED_AGAIN_M);
  }

  private courseBy(reading: IReading, untilMs: number): TCourse {
    const offMs = reading.accuracyM <= ACCURATE_M ? OFF_ROUTE_MS.accurate : OFF_ROUTE_MS.other;
    if (this.off.hasLasted(offMs, untilMs)) return "offRoute";
    if (this.course === "offRoute" || this.course === "missedTurn") {
      const isBack = this.tracker.nearest.offsetM <= REJOINED_M;
      const isAlongside = this.tracker.gait === "forward" || this.course === "offRoute";
      const hasSettled = isAlongside && this.alongside.hasLasted(ALONGSIDE_MS, untilMs);
      return isBack || hasSettled ? "onRoute" : this.course;
    }
    if (this.overshooting.hasLasted(MISSED_TURN_MS, untilMs)) return "missedTurn";
    return this.courseAlongRoute(reading);
  }

  private courseAlongRoute({ atMs, accuracyM, headingDeg, point }: IReading): TCourse {
    const { tracker } = this;
    const alongM = tracker.alongAt(atMs);
    if (this.course === "wrongWay") {
      this.extremeM = Math.min(this.extremeM, alongM);
      return alongM - this.extremeM >= RIGHT_WAY_M ? "onRoute" : "wrongWay";
    }
    const hasJumped = tracker.relocations !== this.relocations && tracker.gait !== "backward";
    this.relocations = tracker.relocations;
    const driftM = headingDeg === null ? (DRIFT_MPS * (atMs - this.judgedAtMs)) / 1000 : 0;
    this.extremeM = hasJumped ? alongM : Math.max(this.extremeM - driftM, alongM);
    const neededM = Math.max(WRONG_WAY_M, headingDeg === null ? 2.5 * accuracyM : 0);
    const fromFixM = (placeM: number): number => metresApart(point, this.line.pointAt(placeM));
    const isGoingBack =
      tracker.gait === "backward" &&
      this.extremeM - alongM >= neededM &&
      fromFixM(alongM) < fromFixM(this.extremeM);
    // Nobody is told to turn round in the middle of the road.
    return isGoingBack && !crossingAt(this.waypoints, alongM) ? "wrongWay" : "onRoute";
  }

  /** Carrying straight on where the route turned. */
  private isOvershooting({ point, accuracyM, atMs }: IReading): boolean {
    const { nearest, unbiasedOffsetM } = this.tracker;
    const offsetM = Math.min(nearest.offsetM, unbiasedOffsetM);
    if (offsetM < Math.max(MISSED_TURN_M, 2 * accuracyM)) return false;
    const index = firstIndexWhere(this.waypoints, ({ atM }) => atM > nearest.alongM - 10);
    const { atM, leg } = this.waypoints[index];
    if (atM > nearest.alongM + 5 || Math.abs(leg.turnDeg) < 40) return false;
    const approachDeg = this.line.bearingOver(atM - 10, atM);
    const isAlong = (deg: number, withinDeg: number): boolean =>
      Math.abs(turnBetween(approachDeg, deg)) < withinDeg;
    const facingDeg = this.signal.facingDeg(atMs);
    return (
      isAlong(bearingDeg(this.line.pointAt(atM), point), 30) &&
      (facingDeg === null ? accuracyM <= ACCURATE_M : isAlong(facingDeg, 45)) &&
      this.tracker.gait !== "forward"
    );
  }
}
