import { phrase } from "@voice/phrase";

import type { ICue } from "../guideTypes";
import type { IStageContext } from "../stages/stage";
import { hasMoved, type IReading } from "../tracking/signal";

const WALKED_M = 10;
const MOVED_M = 20;

/** Says when the signal goes and when it is back, but not over and over to somebody who waits. */
export class SignalNews {
  private isWeak = false;
  private recoveredAt: IReading | null = null;

  constructor(private readonly context: IStageContext) {}

  /** The first instruction has told this already. */
  assume(isWeak: boolean): void {
    this.isWeak = isWeak;
  }

  /** True when the user is being told that the signal is back. */
  update(isWeak: boolean, nowMs: number): boolean {
    const { context, recoveredAt } = this;
    const { believed } = context.signal;
    if (isWeak === this.isWeak) return false;
    if (!isWeak && recoveredAt && believed && !hasLeft(recoveredAt, believed)) return false;
    this.isWeak = isWeak;
    if (!isWeak) this.recoveredAt = believed;
    // Indoors by the machine, a lost signal is no news.
    if (context.hasArrived()) return false;
    const compose = (): ICue => ({
      kind: isWeak ? "weakSignal" : "signalBack",
      phrase: phrase(context.settings().language, `guide.signal.${isWeak ? "weak" : "back"}`),
    });
    context.speaker.say("signal", nowMs, compose);
    return !isWeak;
  }
}

function hasLeft(from: IReading, to: IReading): boolean {
  const hasWalked = to.speedMps !== null && to.walkedM - from.walkedM >= WALKED_M;
  return hasWalked || hasMoved(from, to, MOVED_M);
}
