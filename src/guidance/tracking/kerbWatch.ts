import type { IEstimate } from "./progressFilter";
import { metresApart, type RouteLine } from "./routeLine";
import { driftM, type IReading } from "./signal";

/** From the near kerb of a crossing to its far one. */
export interface IRoadway {
  atM: number;
  clearM: number;
}

/** One fix alone may be noise. */
const CONVINCING_FIXES = 2;
/** The noise in the speeds of somebody standing adds up to less. */
const STRIDE_M = 0.8;
/** People wait up to this far short of a kerb. */
const WAITING_M = 2;
/** How far past a kerb a walker must seem. One who has not stopped may only be reaching it. */
const PAST_DEVIATIONS = { afterWait: 0.5, nonStop: 2 };

/**
 * Decides when the user has left a kerb. Progress alone cannot: while they wait, drift carries it
 * across a narrow road.
 */
export class KerbWatch {
  /** The first roadway that the user may not have stepped into. */
  private next: number;
  /** `walkedM` when the user was last not seen walking on. */
  private setOffM = 0;
  private blankFixes = CONVINCING_FIXES;
  private farFixes = 0;
  /** The speeds ended at a kerb, and no fix has strayed beyond drift since. */
  private hasStopped = false;
  /** Where the user last stood still, by their speed. */
  private stoodAtM = -Infinity;

  constructor(
    private readonly line: RouteLine,
    private readonly roadways: readonly IRoadway[],
    alongM: number,
  ) {
    this.next = roadways.filter(({ atM }) => atM < alongM).length;
  }

  /** Some phones give a speed only on the move, so one that ends at a kerb means a wait. */
  get isWaiting(): boolean {
    return this.hasStopped && this.blankFixes >= CONVINCING_FIXES;
  }

  /** Nothing but positions tells walking from standing. */
  get isDrifting(): boolean {
    return !this.hasStopped && this.blankFixes >= CONVINCING_FIXES;
  }

  /** The kerb that this progress has passed, but where the user may still be. */
  doubtedKerbM(alongM: number): number | null {
    const kerbM = this.roadways[this.next]?.atM ?? Infinity;
    return alongM >= kerbM ? kerbM : null;
  }

  /** Before the reading moves the estimate. */
  noteSpeed(reading: IReading, hasSpeed: boolean, { alongM, deviationM }: IEstimate): void {
    const toKerbM = (this.roadways[this.next]?.atM ?? Infinity) - alongM;
    if (hasSpeed || isBeyondDrift(reading, this.line, alongM)) this.hasStopped = false;
    else if (this.blankFixes === 0) this.hasStopped = toKerbM <= 2 * deviationM + WAITING_M;
    this.blankFixes = hasSpeed ? 0 : this.blankFixes + 1;
  }

  /** After the reading has moved it. */
  noteProgress(reading: IReading, estimate: IEstimate): void {
    const { roadways } = this;
    const isWalking = this.blankFixes === 0 && estimate.gait === "forward";
    if (!isWalking) this.setOffM = reading.walkedM;
    if (!this.isDrifting && estimate.gait === "still") this.stoodAtM = estimate.alongM;
    while (this.next > 0 && roadways[this.next - 1].atM > estimate.alongM) this.next--;
    const roadway = roadways[this.next];
    const isFar = roadway && isBeyondDrift(reading, this.line, roadway.atM);
    this.farFixes = isFar ? this.farFixes + 1 : 0;
    while (this.next < roadways.length && this.hasLeft(roadways[this.next], reading, estimate)) {
      this.next++;
    }
  }

  private hasLeft({ atM, clearM }: IRoadway, reading: IReading, estimate: IEstimate): boolean {
    const pastM = estimate.alongM - atM;
    const deviations = PAST_DEVIATIONS[this.stoodAtM >= atM - WAITING_M ? "afterWait" : "nonStop"];
    const neededM = Math.min(deviations * estimate.deviationM, clearM - atM);
    if (reading.walkedM - this.setOffM >= STRIDE_M && pastM >= neededM) return true;
    const isConvincing = this.farFixes >= CONVINCING_FIXES || reading.isSettled;
    return isConvincing && pastM > driftM(reading) / 2 && isBeyondDrift(reading, this.line, atM);
  }
}

function isBeyondDrift(reading: IReading, line: RouteLine, placeM: number): boolean {
  return reading.isBelieved && metresApart(reading.point, line.pointAt(placeM)) > driftM(reading);
}
