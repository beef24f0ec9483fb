import type { IPlane, Position } from "@domain/geometry";
import type { ReplanHints } from "@domain/route";

import type { IGuideSetup } from "./guideTypes";
import { hasMoved, type IReading } from "./tracking/signal";

export type TReplanReason = "offRoute" | "otherSide" | "blocked";

interface IReplanRequest {
  reason: TReplanReason;
  position: Position;
  headingDeg?: number;
}

const MIN_INTERVAL_MS = 10_000;
const ANSWER_TIMEOUT_MS = 20_000;
const MIN_MOVE_M = 20;
const MAX_BLOCKED = 20;

/** Asks for routes: one at a time, once in 10 s at most, and unasked only after moving. */
export class Replanner {
  private wanted: IReplanRequest | null = null;
  private asked: TReplanReason | null = null;
  private askedAtMs = -Infinity;
  private askedFrom: IReading | null = null;

  constructor(
    private readonly requestReplan: IGuideSetup["requestReplan"],
    private readonly plane: IPlane,
    public blocked: Position[],
  ) {}

  get isBusy(): boolean {
    return this.wanted !== null || this.asked !== null;
  }

  hasMovedOn(now: IReading): boolean {
    return !this.askedFrom || hasMoved(this.askedFrom, now, MIN_MOVE_M);
  }

  want(request: IReplanRequest): void {
    this.wanted = request;
  }

  /** The user found the way back by themselves. */
  forgetOffRoute(): void {
    if (this.wanted?.reason === "offRoute") this.wanted = null;
  }

  block(position: Position): void {
    this.blocked = [...this.blocked, position].slice(-MAX_BLOCKED);
  }

  /** Sends the waiting request when its time has come. */
  send(nowMs: number, now: IReading | null): void {
    const request = this.wanted;
    if (!request || this.asked || nowMs - this.askedAtMs < MIN_INTERVAL_MS) return;
    [this.wanted, this.asked, this.askedAtMs, this.askedFrom] = [null, request.reason, nowMs, now];
    const hints: ReplanHints = {
      ...(request.headingDeg !== undefined && { headingDeg: request.headingDeg }),
      ...(request.reason === "otherSide" && { otherSide: true }),
      ...(this.blocked.length > 0 && { blocked: this.blocked }),
    };
    const isFromFix = request.reason === "offRoute" && now !== null;
    this.requestReplan(isFromFix ? this.plane.toPosition(now.point) : request.position, hints);
  }

  isOverdue(nowMs: number): boolean {
    return this.asked !== null && nowMs - this.askedAtMs > ANSWER_TIMEOUT_MS;
  }

  /** Why the route that has now come, or failed, was asked for. */
  answered(): TReplanReason | null {
    const reason = this.asked;
    this.asked = null;
    return reason;
  }
}
