import type { IStageContext } from "../stages/stage";
import type { IMoment } from "./moment";
import type { Walk } from "./walk";

const SET_OFF_M = 3;

/** Where the user was last told which way to face, until they have set off from there. */
export class Outset {
  private place: { alongM: number; withinM: number; unfacedDeg: number | null } | null = null;

  constructor(
    private readonly walk: Walk,
    private readonly context: IStageContext,
  ) {}

  /** `unfacedDeg` is the way to face, when it could be given only as a compass point. */
  mark(alongM: number, withinM: number, unfacedDeg: number | null): void {
    this.place = { alongM, withinM, unfacedDeg };
  }

  /** What `mark` was given, or null once the user has set off. */
  facedWithinM({ alongM }: IMoment): number | null {
    const { place } = this;
    return place && alongM <= place.alongM + SET_OFF_M ? place.withinM : null;
  }

  /** A compass point means little to somebody who cannot see, so a late compass is still used. */
  update(moment: IMoment, nowMs: number): void {
    if (this.facedWithinM(moment) === null) this.place = null;
    const { place } = this;
    const { signal, speaker } = this.context;
    const routeDeg = place?.unfacedDeg ?? null;
    if (!place || routeDeg === null || !signal.hasCompass(nowMs)) return;
    place.unfacedDeg = null;
    speaker.say("facing", nowMs, (atMs) => {
      const facingDeg = signal.facingDeg(atMs);
      if (facingDeg === null || this.place !== place) return null;
      return this.walk.face(place.alongM, facingDeg, routeDeg);
    });
  }
}
