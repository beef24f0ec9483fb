import type { IPoint } from "@domain/geometry";

import {
  componentOf,
  nameOfEdge,
  pointAt,
  walkwayOf,
  type IGraph,
  type IProfile,
  type ISpot,
} from "../graph";
import { PieceFinder, type IPieceIndex } from "../pieceIndex";
import { distance, leftness, nearestShare, pointBetween } from "../plane";
import type { IWalkwayFacts } from "../walkway";
import { SNAP_PENALTY_M } from "../weights";

/** A position further than this from every walkway is outside the map. */
const FURTHEST_SNAP_M = 150;
const SEARCH_RADII_M = [12, 40, FURTHEST_SNAP_M];
/** How much further than the nearest walkway a step-free one may be: about the error of a fix. */
const STEP_FREE_LEEWAY_M = 8;
const USUAL_HALF_ROAD_M = 4;
const NARROWEST_ROAD_M = 2;
const WIDEST_ROAD_M = 50;
const FURTHEST_STREET_M = 100;

interface ICandidate {
  edge: number;
  point: number;
  at: IPoint;
  awayM: number;
  walkway: IWalkwayFacts;
  /** How far the position lies from the walkway towards its road; 0 away from roads. */
  towardsRoadM: number;
}

function penaltyOf({ walkway, towardsRoadM }: ICandidate): number {
  if (walkway.kind === "crossing" || walkway.kind === "obstacle") return Infinity;
  return (
    (SNAP_PENALTY_M.kind[walkway.kind] ?? 0) +
    (walkway.level > 0 ? SNAP_PENALTY_M.aboveGround : 0) +
    (walkway.level < 0 ? SNAP_PENALTY_M.belowGround : 0) +
    (towardsRoadM > USUAL_HALF_ROAD_M ? SNAP_PENALTY_M.acrossTheRoad : 0)
  );
}

/** Finds the place on the graph that a position stands for. */
export class Snapper {
  private readonly pieces: PieceFinder;

  constructor(
    private readonly graph: IGraph,
    index: IPieceIndex,
    private readonly ordinary: IProfile,
  ) {
    this.pieces = new PieceFinder(graph, index);
  }

  /**
   * The walkway that a position is on, whoever stands there. A walker with a narrower profile
   * is moved to one that they can use only if it is about as near: anything else would hide a step.
   */
  snap(position: IPoint, profile: IProfile): ISpot | undefined {
    const nearest = this.best(position, FURTHEST_SNAP_M, (c) => this.scoreFor(this.ordinary, c));
    if (!nearest || profile === this.ordinary) return nearest && this.spotOf(nearest);
    const reachM = nearest.awayM + STEP_FREE_LEEWAY_M;
    const usable = this.best(position, reachM, (c) =>
      c.edge !== nearest.edge && c.towardsRoadM > USUAL_HALF_ROAD_M
        ? Infinity
        : this.scoreFor(profile, c),
    );
    return usable && this.spotOf(usable);
  }

  /** The pavement that faces a spot from across its road; the spot itself away from roads. */
  acrossFrom(spot: ISpot, profile: IProfile): ISpot {
    const own = this.candidateAt(spot.edge, spot.point, spot);
    if (!own.walkway.roadSide) return spot;
    const facing = this.best(spot, WIDEST_ROAD_M, (c) => {
      const acrossM = this.candidateAt(spot.edge, spot.point, c.at).towardsRoadM;
      const facesUs = c.towardsRoadM > NARROWEST_ROAD_M && acrossM > 0.7 * c.awayM;
      return facesUs && c.walkway.kind !== "median" ? this.scoreFor(profile, c) : Infinity;
    });
    return facing ? this.spotOf(facing) : spot;
  }

  /** The walkway nearest to a position within `reachM`, and any within `slackM` of being so. */
  spotsAround(position: IPoint, reachM: number, slackM: number): ISpot[] {
    const found = this.candidates(position, reachM);
    const nearestM = Math.min(...found.map(({ awayM }) => awayM));
    return found.filter(({ awayM }) => awayM <= nearestM + slackM).map((c) => this.spotOf(c));
  }

  streetNear(position: IPoint): string {
    const named = this.best(position, FURTHEST_STREET_M, (c) =>
      nameOfEdge(this.graph, c.edge) ? c.awayM + penaltyOf(c) : Infinity,
    );
    return named ? nameOfEdge(this.graph, named.edge) : "";
  }

  private scoreFor(profile: IProfile, candidate: ICandidate): number {
    const { edge, awayM } = candidate;
    if (Math.min(profile.arcCost[2 * edge], profile.arcCost[2 * edge + 1]) === Infinity) {
      return Infinity;
    }
    const isFragment = profile.isFragment[componentOf(this.graph, profile, edge)];
    return awayM + penaltyOf(candidate) + (isFragment ? SNAP_PENALTY_M.fragment : 0);
  }

  /** No score is below its distance, so the search widens only until a score fits inside it. */
  private best(
    position: IPoint,
    reachM: number,
    scoreOf: (candidate: ICandidate) => number,
  ): ICandidate | undefined {
    let best: ICandidate | undefined;
    let bestScore = Infinity;
    for (const radiusM of SEARCH_RADII_M) {
      for (const candidate of this.candidates(position, Math.min(radiusM, reachM, bestScore))) {
        const score = candidate.awayM < bestScore ? scoreOf(candidate) : Infinity;
        if (score >= bestScore) continue;
        best = candidate;
        bestScore = score;
      }
      if (bestScore <= radiusM || reachM <= radiusM) break;
    }
    return best;
  }

  private candidates(position: IPoint, radiusM: number): ICandidate[] {
    return this.pieces
      .near(position, radiusM)
      .map(({ edge, point }) => this.candidateAt(edge, point, position));
  }

  private candidateAt(edge: number, point: number, position: IPoint): ICandidate {
    const a = pointAt(this.graph, point);
    const b = pointAt(this.graph, point + 1);
    const at = pointBetween(a, b, nearestShare(a, b, position));
    const walkway = walkwayOf(this.graph, edge);
    const leftM = walkway.roadSide ? leftness(a, b, position) / (distance(a, b) || 1) : 0;
    const towardsRoadM = walkway.roadSide === "right" ? -leftM : leftM;
    return { edge, point, at, awayM: distance(position, at), walkway, towardsRoadM };
  }

  private spotOf({ edge, point, at }: ICandidate): ISpot {
    const { graph } = this;
    let alongM = distance(pointAt(graph, point), at);
    for (let p = graph.firstPoint[edge]; p < point; p++) {
      alongM += distance(pointAt(graph, p), pointAt(graph, p + 1));
    }
    return { x: at.x, y: at.y, edge, point, alongM };
  }
}
