import type { Route } from "@domain/route";

import { RouteLine } from "../tracking/routeLine";
import { HandStage } from "./handStage";
import { RideStage } from "./rideStage";
import { splitIntoSections, type ISection, type IStage, type IStageContext } from "./stage";
import { StopStage } from "./stopStage";
import { WalkStage } from "./walkStage";

interface IPart {
  kind: "walk" | "stop" | "ride" | "hand";
  startM: number;
  endM: number;
  open(alongM: number): IStage;
}

/** Progress that has only just entered a ride is kept apart from waiting at its stop. */
const ENTERED_M = 0.1;

/** A route as a run of stages, and which of them the user is in. */
export class Journey {
  stage: IStage;
  private readonly parts: IPart[];
  private index: number;

  constructor(route: Route, context: IStageContext, isByHand: boolean, alongM: number) {
    const sections = splitIntoSections(route.legs, context.plane);
    this.parts = isByHand ? [handPart(sections, context)] : trackedParts(sections, context);
    const index = this.parts.findIndex(({ endM }) => alongM <= endM);
    this.index = index < 0 ? this.parts.length - 1 : index;
    const part = this.parts[this.index];
    this.stage = part.open(Math.max(0, Math.min(alongM, part.endM) - part.startM));
  }

  get lengthM(): number {
    return this.parts[this.parts.length - 1].endM;
  }

  alongM(nowMs: number): number {
    const { kind, startM, endM } = this.parts[this.index];
    const hasRidden = kind === "ride" || this.parts[this.index - 1]?.kind === "ride";
    return Math.max(endM - this.stage.view(nowMs).remainingM, startM + (hasRidden ? ENTERED_M : 0));
  }

  moveOn(): boolean {
    return this.enter(this.index + 1);
  }

  /** The user may be on board before the fixes show them at the stop. */
  board(): boolean {
    if (this.parts[this.index].kind === "ride") return false;
    return this.enter(this.nextRide());
  }

  alight(): boolean {
    if (this.parts[this.index].kind === "walk") return false;
    const ride = this.nextRide();
    return ride >= 0 && this.enter(ride + 1);
  }

  private nextRide(): number {
    return this.parts.findIndex(({ kind }, index) => kind === "ride" && index >= this.index);
  }

  private enter(index: number): boolean {
    const part = this.parts[index];
    if (!part) return false;
    this.index = index;
    this.stage = part.open(0);
    return true;
  }
}

function handPart(sections: ISection[], context: IStageContext): IPart {
  const legs = sections.flatMap((section) => section.legs);
  const paths = sections.flatMap((section) => section.paths);
  const open = (alongM: number): IStage =>
    new HandStage({ legs, paths, firstLegIndex: 0 }, context, alongM);
  return { kind: "hand", startM: 0, endM: new RouteLine(paths).lengthM, open };
}

function trackedParts(sections: ISection[], context: IStageContext): IPart[] {
  let endM = 0;
  return sections.flatMap((section, i): IPart[] => {
    const span = { startM: endM, endM: (endM += new RouteLine(section.paths).lengthM) };
    const last = section.legs[section.legs.length - 1];
    const { transit } = last;
    if (transit && last.instruction === "alight") {
      const board = sections[i - 1]?.legs[sections[i - 1].legs.length - 1].transit ?? transit;
      const calls = { board, alight: transit };
      return [{ kind: "ride", ...span, open: (m) => new RideStage(section, calls, context, m) }];
    }
    const walk: IPart = { kind: "walk", ...span, open: (m) => new WalkStage(section, context, m) };
    if (!transit) return [walk];
    const legIndex = section.firstLegIndex + section.legs.length - 1;
    const open = (): IStage =>
      new StopStage(context.plane.toPoint(last), legIndex, transit, context);
    return [walk, { kind: "stop", startM: endM, endM, open }];
  });
}
