import type { Position } from "@domain/geometry";
import type { Route } from "@domain/route";

import {
  footstepsAlong,
  footstepsFrom,
  footstepsOf,
  placeAwayFrom,
  standingAt,
  type IFootstep,
} from "./footsteps";
import type { TActivity } from "./standInTypes";

/** Well past the 25 m at which the app re-plans. */
const STRAY_M = 45;

export type TJourney = "walking" | "riding" | "straying";

/** The simulated user, who does exactly what the route says. */
export class Walker {
  here: IFootstep;
  activity: TActivity = "standing";
  route: Route | null = null;
  private footsteps: IFootstep[] = [];
  private ahead: IFootstep[] = [];
  private allowanceM = 0;
  private onRest: (() => void) | null = null;

  constructor(start: Position) {
    this.here = standingAt(start);
  }

  /** A walker who is on the way turns to the new route; a straying one stops to listen. */
  follow(route: Route | null): void {
    if (route?.id === this.route?.id) return;
    this.route = route;
    this.footsteps = route ? footstepsOf(route) : [];
    if (route && (this.activity === "walking" || this.activity === "riding")) {
      this.ahead = this.footstepsAhead(this.activity);
    } else this.rest();
  }

  /** Resolves on coming to rest: at the end, at a bus stop, after `metres` or when stopped. */
  go(journey: TJourney, metres = Infinity): Promise<void> {
    this.rest();
    this.ahead = this.footstepsAhead(journey);
    this.activity = journey;
    this.allowanceM = metres;
    return new Promise((resolve) => (this.onRest = resolve));
  }

  rest(activity: TActivity = "standing"): void {
    this.here = standingAt(this.here);
    this.activity = activity;
    this.onRest?.();
    this.onRest = null;
  }

  moveTo(position: Position): void {
    this.here = standingAt(position);
    this.rest();
  }

  jumpOffRoute(metres: number): void {
    this.moveTo(placeAwayFrom(this.wholeRoute(), this.here, metres));
  }

  isMoving(): boolean {
    return this.onRest !== null;
  }

  isBusNext(): boolean {
    return (
      this.footsteps.length > 0 && Boolean(footstepsFrom(this.here, this.footsteps)[0]?.isRide)
    );
  }

  passOneSecond(): void {
    if (!this.isMoving()) return;
    const [next] = this.ahead;
    if (!next) return this.rest(this.activity === "straying" ? "standing" : "arrived");
    if (this.allowanceM <= 0) return this.rest();
    if (next.isRide !== (this.activity === "riding")) {
      return this.rest(next.isRide ? "atStop" : "standing");
    }
    this.ahead.shift();
    this.here = next;
    this.allowanceM -= next.speedMps;
  }

  private wholeRoute(): IFootstep[] {
    if (!this.route) throw new Error("The app is not following a route.");
    return this.footsteps;
  }

  private footstepsAhead(journey: TJourney): IFootstep[] {
    if (journey !== "straying") return footstepsFrom(this.here, this.wholeRoute());
    return footstepsAlong([this.here, placeAwayFrom(this.wholeRoute(), this.here, STRAY_M)]);
  }
}
