import type { IPoint } from "@domain/geometry";
import type { TransitCall } from "@domain/route";
import { phrase, sentences, type IPhrase } from "@voice/phrase";

import type { ICue, IGuideView } from "../guideTypes";
import { metresApart } from "../tracking/routeLine";
import type { IReading } from "../tracking/signal";
import { nameStop, serviceDetails, whatToTake } from "../wording/transit";
import type { IStage, IStageContext } from "./stage";

export const VEHICLE_MPS = 3.5;
const LEFT_STOP_M = 40;
const WALKED_AWAY_M = 80;
const SPEED_WINDOW_MS = 10_000;
const MAX_ACCURACY_M = 40;

/** Waiting at a stop, until the user says that they are on board or plainly rides away. */
export class StopStage implements IStage {
  private anchor: IReading | null = null;
  private departure: "riding" | "walking" | null = null;
  private hasAskedForRoute = false;

  constructor(
    private readonly stop: IPoint,
    private readonly legIndex: number,
    private readonly call: TransitCall,
    private readonly context: IStageContext,
  ) {}

  begin(nowMs: number): void {
    this.tell(nowMs, true);
  }

  /** Speed is measured over several seconds, so that a jump in the fix boards nobody. */
  read(reading: IReading): void {
    if (reading.accuracyM > MAX_ACCURACY_M) return;
    const anchor = (this.anchor ??= reading);
    const elapsedMs = reading.atMs - anchor.atMs;
    const awayM = metresApart(this.stop, reading.point) - reading.accuracyM;
    const isFast = (reading.speedMps ?? 0) >= VEHICLE_MPS;
    if (isFast && awayM > LEFT_STOP_M) this.departure = "riding";
    if (elapsedMs < SPEED_WINDOW_MS && !reading.isSettled) return;
    this.anchor = reading;
    if (awayM <= WALKED_AWAY_M) return;
    const wasFast = 1000 * metresApart(anchor.point, reading.point) >= VEHICLE_MPS * elapsedMs;
    // After a long silence, far from the stop, the user has been underground.
    const wasUnseen = elapsedMs > 6 * SPEED_WINDOW_MS;
    this.departure = wasFast || wasUnseen || isFast ? "riding" : "walking";
  }

  update(nowMs: number): void {
    if (this.departure === "riding") return this.context.moveOn(nowMs);
    if (this.departure === "walking" && !this.hasAskedForRoute) {
      this.hasAskedForRoute = this.context.replanFromHere(this.context.signal.facingDeg(nowMs));
    }
  }

  repeat(nowMs: number): void {
    this.tell(nowMs, false);
  }

  view(): IGuideView {
    const settings = this.context.settings();
    return {
      status: "atStop",
      legIndex: this.legIndex,
      symbol: "board",
      figure: null,
      instruction: whatToTake(settings, this.call),
      detail: serviceDetails(settings, this.call),
      remainingM: 0,
      isInCrossing: false,
    };
  }

  whereabouts(): IPhrase {
    return nameStop(this.context.settings(), "atStop", this.call);
  }

  footing(): null {
    return null;
  }

  private tell(nowMs: number, isFirstTime: boolean): void {
    const compose = (): ICue => {
      const { instruction, detail } = this.view();
      const advice = phrase(this.context.settings().language, "guide.transit.confirmOn");
      const words = sentences(this.whereabouts(), instruction, detail, isFirstTime && advice);
      const pattern = isFirstTime ? "arrival" : undefined;
      return { kind: "atStop", phrase: words, pattern, legs: [this.legIndex] };
    };
    this.context.speaker.say("transit", nowMs, compose);
  }
}
