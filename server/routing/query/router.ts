import { bearingDeg, planeAround, turnBetween, type IPlane, type Position } from "@domain/geometry";
import { RefusedError } from "@domain/refusal";

import { componentOf, pointAt, type IGraph, type ISpot } from "../graph";
import { legsOf } from "../legs/legs";
import { traceTrail } from "../legs/trail";
import type { IStoredNetwork, IStoredProfile } from "../networkFile";
import { summariseSafety } from "../safety";
import type { IAtmOnFoot, IWalkNetwork, IWalkOptions, TPlannedRoute } from "../walkNetworkTypes";
import { NearestAtms } from "./nearest";
import { Search } from "./search";
import { Snapper } from "./snap";

const BLOCK_REACH_M = 15;
/** Walkways this much further from a block than the nearest are the same stretch of ground. */
const BLOCK_WIDTH_M = 1.5;

function keyOf({ lat, lon }: Position): string {
  return `${lat},${lon}`;
}

function arcFacing(graph: IGraph, { edge, point }: ISpot, headingDeg: number): number {
  const forwardDeg = bearingDeg(pointAt(graph, point), pointAt(graph, point + 1));
  return 2 * edge + (Math.abs(turnBetween(headingDeg, forwardDeg)) > 90 ? 1 : 0);
}

export class Router implements IWalkNetwork {
  private readonly plane: IPlane;
  private readonly snapper: Snapper;
  private readonly search: Search;
  private readonly atmAt: Map<string, number>;
  private readonly nearest: Record<"ordinary" | "stepFree", NearestAtms>;

  constructor(private readonly network: IStoredNetwork) {
    const { graph, pieces, ordinary, stepFree, atms } = network;
    this.plane = planeAround(graph.origin);
    this.snapper = new Snapper(graph, pieces, ordinary);
    this.search = new Search(graph);
    this.atmAt = new Map(atms.map((atm, index) => [keyOf(atm), index]));
    this.nearest = {
      ordinary: new NearestAtms(graph, ordinary),
      stepFree: new NearestAtms(graph, stepFree),
    };
  }

  route(from: Position, to: Position, options: IWalkOptions): TPlannedRoute {
    const { ordinary, stepFree } = this.network;
    const route = this.plan(from, to, options.stepFree ? stepFree : ordinary, options);
    if (route) return route;
    if (!this.snap(from, ordinary)) {
      throw new RefusedError("outsideMap", "The map has no street or path near this position.");
    }
    if (options.stepFree && this.plan(from, to, ordinary, options)) {
      throw new RefusedError("noStepFreeRoute", "The map shows no step-free route.");
    }
    throw new RefusedError("noRoute", "The map shows no route on foot.");
  }

  nearestAtms(from: Position, stepFree: boolean): IAtmOnFoot[] {
    const profile = stepFree ? "stepFree" : "ordinary";
    const start = this.snap(from, this.network[profile]);
    return start ? this.nearest[profile].from(start) : [];
  }

  streetNear(position: Position): string {
    return this.snapper.streetNear(this.plane.toPoint(position));
  }

  private snap(position: Position, profile: IStoredProfile): ISpot | undefined {
    return this.snapper.snap(this.plane.toPoint(position), profile);
  }

  private plan(
    from: Position,
    to: Position,
    profile: IStoredProfile,
    { otherSide, headingDeg, blocked = [] }: IWalkOptions,
  ): TPlannedRoute | undefined {
    const { graph } = this.network;
    const atm = this.atmAt.get(keyOf(to)) ?? -1;
    const end = atm < 0 ? this.snap(to, profile) : profile.atmSpots[atm];
    const nearSide = this.snap(from, profile);
    if (!nearSide || !end) return undefined;
    const start = otherSide ? this.snapper.acrossFrom(nearSide, profile) : nearSide;
    if (componentOf(graph, profile, start.edge) !== componentOf(graph, profile, end.edge)) {
      return undefined;
    }
    const arcs = this.search.cheapestArcs({
      profile,
      start,
      end,
      atm,
      arcAhead: headingDeg === undefined ? undefined : arcFacing(graph, start, headingDeg),
      blocked: blocked.flatMap((block) =>
        this.snapper.spotsAround(this.plane.toPoint(block), BLOCK_REACH_M, BLOCK_WIDTH_M),
      ),
    });
    if (!arcs) return undefined;
    const trail = traceTrail(graph, arcs, start, end);
    const legs = legsOf(graph, this.plane, trail, to);
    return {
      durationS: Math.round(trail.seconds),
      distanceM: legs.reduce((sum, leg) => sum + leg.distanceM, 0),
      legs,
      safety: summariseSafety(legs),
    };
  }
}
