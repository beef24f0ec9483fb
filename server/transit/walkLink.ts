import { metresBetween, type Position } from "@domain/geometry";
import { RefusedError } from "@domain/refusal";
import type { IWalkNetwork, IWalkOptions, TPlannedRoute } from "@server/routing/walkNetworkTypes";

import type { TAccess } from "./timetable";

/** An end at a stop or an entrance also has its wheelchair access. */
export type TWalkEnd = Position & { access?: TAccess };

/** A hopeful guess at the time that a walk takes for each metre in a straight line. */
const GUESSED_SECONDS_PER_M = 1.1;

/**
 * A walk that a journey may need. Most are never chosen, so it starts as a guess and is routed
 * on pavements only when it turns up in the best journey.
 */
export class WalkLink {
  /** Infinity once it is known that there is no way. */
  durationS: number;
  isRouted: boolean;
  /** Absent until routed, and where both ends are the same place. */
  route?: TPlannedRoute;

  constructor(
    readonly from: TWalkEnd,
    readonly to: TWalkEnd,
    private readonly options: IWalkOptions,
  ) {
    this.durationS = metresBetween(from, to) * GUESSED_SECONDS_PER_M;
    this.isRouted = this.durationS === 0;
  }

  routeOn(network: IWalkNetwork): void {
    if (this.isRouted) return;
    this.isRouted = true;
    try {
      this.route = network.route(this.from, this.to, this.options);
      this.durationS = this.route.durationS;
    } catch (error) {
      if (!(error instanceof RefusedError)) throw error;
      this.durationS = Infinity;
    }
  }
}
