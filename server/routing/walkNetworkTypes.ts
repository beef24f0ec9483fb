import type { Position } from "@domain/geometry";
import type { ReplanHints, Route } from "@domain/route";

export type TPlannedRoute = Pick<Route, "durationS" | "distanceM" | "legs" | "safety">;

export interface IWalkOptions extends ReplanHints {
  stepFree?: boolean;
}

export interface IAtmOnFoot {
  /** Index into the list of ATM positions that the network was built with. */
  atmIndex: number;
  walkingDistanceM: number;
  walkingTimeS: number;
  crossings: number;
}

export interface IWalkNetwork {
  /** Throws a RefusedError: `outsideMap`, `noRoute` or `noStepFreeRoute`. */
  route(from: Position, to: Position, options: IWalkOptions): TPlannedRoute;
  /** Up to 10 ATMs within 5 km on foot, nearest first. */
  nearestAtms(from: Position, stepFree: boolean): IAtmOnFoot[];
  /** The name of the nearest named street, or an empty string. */
  streetNear(position: Position): string;
}
