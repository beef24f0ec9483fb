import type { Position } from "@domain/geometry";
import type { IWalkOptions } from "@server/routing/walkNetworkTypes";

import { Departures, type IRun } from "./departures";
import type { StopIndex } from "./stopIndex";
import type { IPattern } from "./timetable";
import { WalkLink } from "./walkLink";

const MAX_TO_STOP_M = 800;
const MAX_CHANGE_M = 250;
/** Time to find the pole or the platform, after the walk. */
const FIRST_BOARDING_S = 60;
const CHANGE_S = 180;
const THROUGH_STATION_S = 180;
/** A change, and walking, are harder without sight than their minutes say. */
const CHANGE_COST_S = 600;
const EXTRA_COST_PER_WALKING_S = 1;

export interface IRide {
  /** The walk that leads to it. */
  walk: WalkLink;
  pattern: IPattern;
  run: IRun;
  boardCall: number;
  alightCall: number;
}

export interface IJourney {
  rides: IRide[];
  lastWalk: WalkLink;
  arrivesS: number;
}

/** The user has come this far, and is on foot again. */
interface IProgress {
  rides: IRide[];
  atS: number;
  walkingS: number;
  cost: number;
}

export interface IJourneyRequest {
  from: Position;
  to: Position;
  leaveAtS: number;
  options: IWalkOptions;
}

/** Finds journeys of one or two rides, taking each walk's time as it is known so far. */
export class JourneySearch {
  private readonly departures: Departures;
  private readonly firstWalks: Map<number, WalkLink>;
  private readonly lastWalks: Map<number, WalkLink>;
  private readonly changes = new Map<number, Map<number, WalkLink>>();
  /** The lines that pass near the destination. */
  private readonly lastPatterns: Set<IPattern>;
  private readonly laterOptions: IWalkOptions;

  constructor(
    private readonly index: StopIndex,
    private readonly request: IJourneyRequest,
  ) {
    const { from, to, leaveAtS, options } = request;
    // The heading and the side of the road describe only where the user stands now.
    this.laterOptions = { stepFree: options.stepFree, blocked: options.blocked };
    this.departures = new Departures(index.timetable.services, leaveAtS);
    this.firstWalks = this.linkStops(
      from,
      MAX_TO_STOP_M,
      (stop) => new WalkLink(from, index.wayIn(stop, from), options),
    );
    this.lastWalks = this.linkStops(
      to,
      MAX_TO_STOP_M,
      (stop) => new WalkLink(index.wayIn(stop, to), to, this.laterOptions),
    );
    this.lastPatterns = new Set(
      [...this.lastWalks.keys()].flatMap((stop) =>
        index.callsAt(stop).map(({ pattern }) => pattern),
      ),
    );
  }

  /** The best journey with less than `maxWalkingS` on foot, using only the walks that `allows`. */
  best(maxWalkingS: number, allows: (walk: WalkLink) => boolean): IJourney | undefined {
    const start = { rides: [], atS: this.request.leaveAtS, walkingS: 0, cost: 0 };
    const ride = (
      before: IProgress,
      walks: Map<number, WalkLink>,
      reached: Map<number, IProgress>,
    ): void => {
      for (const [stop, walk] of walks) {
        const isShortEnough = before.walkingS + walk.durationS < maxWalkingS;
        if (isShortEnough && allows(walk)) this.rideFrom(stop, before, walk, reached);
      }
    };

    let best: IJourney | undefined;
    let bestCost = Infinity;
    const finish = (reached: Map<number, IProgress>): void => {
      for (const [stop, lastWalk] of this.lastWalks) {
        const last = reached.get(stop);
        if (!last || !allows(lastWalk)) continue;
        const walkingS = last.walkingS + lastWalk.durationS;
        const arrivesS = last.atS + this.stationTimeS(stop) + lastWalk.durationS;
        const cost = costOf(arrivesS, walkingS, last.rides.length);
        if (walkingS >= maxWalkingS || cost >= bestCost) continue;
        best = { rides: last.rides, lastWalk, arrivesS };
        bestCost = cost;
      }
    };

    const afterOneRide = new Map<number, IProgress>();
    ride(start, this.firstWalks, afterOneRide);
    finish(afterOneRide);

    const afterTwoRides = new Map<number, IProgress>();
    for (const [stop, progress] of afterOneRide) {
      const canStillWin = progress.cost + CHANGE_S + CHANGE_COST_S < bestCost;
      if (canStillWin) ride(progress, this.changesFrom(stop), afterTwoRides);
    }
    finish(afterTwoRides);
    return best;
  }

  private rideFrom(
    stop: number,
    before: IProgress,
    walk: WalkLink,
    reached: Map<number, IProgress>,
  ): void {
    const isChange = before.rides.length > 0;
    const marginS = (isChange ? CHANGE_S : FIRST_BOARDING_S) + this.stationTimeS(stop);
    const readyS = before.atS + walk.durationS + marginS;
    const walkingS = before.walkingS + walk.durationS;

    for (const { pattern, call: boardCall } of this.index.callsAt(stop)) {
      if (!pattern.calls[boardCall].canBoard) continue;
      if (isChange && !this.lastPatterns.has(pattern)) continue;
      const run = this.departures.next(pattern, boardCall, readyS);
      if (!run) continue;

      for (let alightCall = boardCall + 1; alightCall < pattern.calls.length; alightCall++) {
        const { stop: exit, canAlight } = pattern.calls[alightCall];
        if (!canAlight || (isChange && !this.lastWalks.has(exit))) continue;
        const atS = run.startS + run.timing.arrivalsS[alightCall];
        const cost = costOf(atS, walkingS, before.rides.length + 1);
        if (cost >= (reached.get(exit)?.cost ?? Infinity)) continue;
        const rides = [...before.rides, { walk, pattern, run, boardCall, alightCall }];
        reached.set(exit, { rides, atS, walkingS, cost });
      }
    }
  }

  private changesFrom(stop: number): Map<number, WalkLink> {
    const known = this.changes.get(stop);
    if (known) return known;

    const { index } = this;
    const { stops } = index.timetable;
    const here = stops[stop];
    if (!index.isUsable(here)) return new Map();
    const walks = this.linkStops(here, MAX_CHANGE_M, (next) => {
      const exit = index.wayIn(stop, stops[next]);
      const staysInside = here.station && here.station.id === stops[next].station?.id;
      return new WalkLink(exit, staysInside ? exit : index.wayIn(next, exit), this.laterOptions);
    });
    this.changes.set(stop, walks);
    return walks;
  }

  private linkStops(
    near: Position,
    maxM: number,
    link: (stop: number) => WalkLink,
  ): Map<number, WalkLink> {
    return new Map(this.index.stopsNear(near, maxM).map((stop) => [stop, link(stop)]));
  }

  private stationTimeS(stop: number): number {
    return this.index.timetable.stops[stop].station ? THROUGH_STATION_S : 0;
  }
}

function costOf(atS: number, walkingS: number, rideCount: number): number {
  return atS + walkingS * EXTRA_COST_PER_WALKING_S + (rideCount - 1) * CHANGE_COST_S;
}
