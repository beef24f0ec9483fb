import type { IPlane, IPoint, Position } from "@domain/geometry";
import type { Leg } from "@domain/route";
import type { IPhrase } from "@voice/phrase";

import type { IGuideView, TGuideSettings } from "../guideTypes";
import type { Speaker } from "../speaker";
import type { IReading, Signal } from "../tracking/signal";

/** A walk up to a stop or the machine, or one ride. */
export interface ISection {
  legs: Leg[];
  firstLegIndex: number;
  /** Each leg's path on the plane. */
  paths: IPoint[][];
}

export interface IStageContext {
  plane: IPlane;
  signal: Signal;
  speaker: Speaker;
  settings(): TGuideSettings;
  /** The bank's words on where the machine is, which may be none. */
  describeMachine(): IPhrase;
  hasArrived(): boolean;
  /** Tells the app, once, that the machine is within 15 m. */
  arrive(): void;
  /** Asks for a route from here, if the user has moved since the last; true if one is coming. */
  replanFromHere(headingDeg: number | null): boolean;
  isReplanning(): boolean;
  /** The user is back, so a route that has not been asked for yet is not needed. */
  cancelReplan(): void;
  /** The user reached the end of this stage. */
  moveOn(nowMs: number): void;
}

/** A place on the route for the user's own re-plans, which the fixes are too coarse to give. */
export interface IFooting {
  position: Position;
  headingDeg: number;
  /** A little further on, where a blockage would be. */
  ahead: Position;
  isBesideRoad: boolean;
}

/** One way of guiding over one section of the route. */
export interface IStage {
  /** `opening` is said before the first instruction. */
  begin(nowMs: number, opening?: () => IPhrase): void;
  read(reading: IReading): void;
  /** Says whatever is due. It is not called while paused. */
  update(nowMs: number): void;
  repeat(nowMs: number): void;
  /** `remainingM` is to the end of the section. */
  view(nowMs: number): IGuideView;
  whereabouts(nowMs: number): IPhrase;
  /** Null on a vehicle. */
  footing(nowMs: number): IFooting | null;
}

export function splitIntoSections(legs: readonly Leg[], plane: IPlane): ISection[] {
  const sections: ISection[] = [];
  legs.forEach((leg, index) => {
    const before = legs[index - 1]?.instruction;
    if (!before || before === "board" || before === "alight") {
      sections.push({ legs: [], firstLegIndex: index, paths: [] });
    }
    const section = sections[sections.length - 1];
    const path = leg.path.map(([lon, lat]) => plane.toPoint({ lat, lon }));
    section.legs.push(leg);
    section.paths.push(path.length > 0 ? path : [plane.toPoint(leg)]);
  });
  return sections;
}
