import { metresBetween, type Position } from "@domain/geometry";
import type { ReplanHints } from "@domain/route";

import type { IGuideSetup } from "./guideTypes";

export type TReplanReason = "offRoute" | "otherSide" | "blocked";

interface IReplanRequest {
  reason: TReplanReason;
  position: Position;
  headingDeg?: number;
}

/** Where the user is by the fixes, and how far the phone says they have walked. */
export interface IWhereabouts {
  position: Position;
  accuracyM: number;
  walkedM: number;
  /** One accurate fix that nothing has contradicted. */
  isSettled: boolean;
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
  private askedFrom: IWhereabouts | null = null;

  constructor(
    private readonly requestReplan: IGuideSetup["requestReplan"],
    public blocked: Position[],
  ) {}

  get isBusy(): boolean {
    return this.wanted !== null || this.asked !== null;
  }

  /** Standing still with a wandering fix is not moving. */
  hasMovedOn(now: IWhereabouts): boolean {
    const from = this.askedFrom;
    if (!from) return true;
    const neededM = Math.max(MIN_MOVE_M, 2.5 * Math.max(from.accuracyM, now.accuracyM));
    const hasWalked = now.isSettled || now.walkedM - from.walkedM >= MIN_MOVE_M / 2;
    return hasWalked && metresBetween(from.position, now.position) >= neededM;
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
  send(nowMs: number, now: IWhereabouts | null): void {
    const request = this.wanted;
    if (!request || this.asked || nowMs - this.askedAtMs < MIN_INTERVAL_MS) return;
    [this.wanted, this.asked, this.askedAtMs, this.askedFrom] = [null, request.reason, nowMs, now];
    const hints: ReplanHints = {
      ...(request.headingDeg !== undefined && { headingDeg: request.headingDeg }),
      ...(request.reason === "otherSide" && { otherSide: true }),
      ...(this.blocked.length > 0 && { blocked: this.blocked }),
    };
    const isFromFix = request.reason === "offRoute" && now !== null;
    this.requestReplan(isFromFix ? now.position : request.position, hints);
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
