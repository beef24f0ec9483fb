import { bearingDeg, planeAround, turnBetween, type IPlane, type Position } from "@domain/geometry";
import { RefusedError } from "@domain/refusal";

import { pointAt, type IGraph, type ISpot } from "../graph";
import { legsOf } from "../legs/legs";
import type { ITrail } from "../legs/trail";
import type { IStoredNetwork } from "../networkFile";
import { distance } from "../plane";
import { summariseSafety } from "../safety";
import type { IAtmOnFoot, IWalkNetwork, IWalkOptions, TPlannedRoute } from "../walkNetworkTypes";
import { Search } from "./search";
import { Snapper } from "./snap";
import { Walker } from "./walker";

const BLOCK_REACH_M = 15;
/** Walkways this much further from a block than the nearest are the same stretch of ground. */
const BLOCK_WIDTH_M = 1.5;
/** Bounds the search when blocked stretches have cut the destination off. */
const BLOCKED_DETOUR = { timesDirect: 5, plus: 4000 };

function keyOf({ lat, lon }: Position): string {
  return `${lat},${lon}`;
}

function arcFacing(graph: IGraph, { edge, point }: ISpot, headingDeg: number): number {
  const forwardDeg = bearingDeg(pointAt(graph, point), pointAt(graph, point + 1));
  return 2 * edge + (Math.abs(turnBetween(headingDeg, forwardDeg)) > 90 ? 1 : 0);
}

export class Router implements IWalkNetwork {
  private readonly graph: IGraph;
  private readonly plane: IPlane;
  private readonly snapper: Snapper;
  private readonly atmAt: Map<string, number>;
  private readonly ordinary: Walker;
  private readonly stepFree: Walker;

  constructor({ graph, pieces, ordinary, stepFree, atms }: IStoredNetwork) {
    const search = new Search(graph);
    this.graph = graph;
    this.plane = planeAround(graph.origin);
    this.snapper = new Snapper(graph, pieces, ordinary);
    this.atmAt = new Map(atms.map((atm, index) => [keyOf(atm), index]));
    this.ordinary = new Walker(graph, ordinary, search);
    this.stepFree = new Walker(graph, stepFree, search);
  }

  route(from: Position, to: Position, options: IWalkOptions): TPlannedRoute {
    const trail = this.plan(from, to, options.stepFree ? this.stepFree : this.ordinary, options);
    if (!trail) throw this.refusal(from, to, options);
    const legs = legsOf(this.graph, this.plane, trail, to);
    return {
      durationS: Math.round(trail.seconds),
      distanceM: legs.reduce((sum, leg) => sum + leg.distanceM, 0),
      legs,
      safety: summariseSafety(legs),
    };
  }

  nearestAtms(from: Position, stepFree: boolean): IAtmOnFoot[] {
    const walker = stepFree ? this.stepFree : this.ordinary;
    const start = this.snap(from, walker);
    return start ? walker.nearestAtms(start) : [];
  }

  streetNear(position: Position): string {
    return this.snapper.streetNear(this.plane.toPoint(position));
  }

  private refusal(from: Position, to: Position, options: IWalkOptions): RefusedError {
    if (!this.snap(from, this.ordinary)) {
      return new RefusedError("outsideMap", "The map has no street or path near this position.");
    }
    return options.stepFree && this.plan(from, to, this.ordinary, options)
      ? new RefusedError("noStepFreeRoute", "The map shows no step-free route.")
      : new RefusedError("noRoute", "The map shows no route on foot.");
  }

  private snap(position: Position, { profile }: Walker): ISpot | undefined {
    return this.snapper.snap(this.plane.toPoint(position), profile);
  }

  private plan(
    from: Position,
    to: Position,
    walker: Walker,
    { otherSide, headingDeg, blocked = [] }: IWalkOptions,
  ): ITrail | undefined {
    const { profile } = walker;
    const atm = this.atmAt.get(keyOf(to)) ?? -1;
    const end = atm < 0 ? this.snap(to, walker) : profile.atmSpots[atm];
    const nearSide = this.snap(from, walker);
    if (!nearSide || !end) return undefined;
    const start = otherSide ? this.snapper.acrossFrom(nearSide, profile) : nearSide;
    const detourCost = distance(start, end) * BLOCKED_DETOUR.timesDirect + BLOCKED_DETOUR.plus;
    return walker.trailOf({
      profile,
      start,
      end,
      atm,
      arcAhead: headingDeg === undefined ? undefined : arcFacing(this.graph, start, headingDeg),
      blocked: blocked.flatMap((block) =>
        this.snapper.spotsAround(this.plane.toPoint(block), BLOCK_REACH_M, BLOCK_WIDTH_M),
      ),
      highestCost: blocked.length > 0 ? detourCost : Infinity,
    });
  }
}
