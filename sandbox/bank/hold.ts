import type { AtmStep } from "@domain/atmEvent";
import type { TBankEvent, THoldReport, THoldRequest } from "@server/bank/protocol";

import { bankTexts } from "../bankTexts";

export interface IHold extends THoldReport {
  /** Absent when the release came first, so that a late request to place it is refused. */
  terms?: THoldRequest;
  /** What the machine is waiting for. */
  step: AtmStep | null;
  dispensedAt?: string;
}

export type TPlacedHold = IHold & { terms: THoldRequest; atmId: string };
type TNewEvent = Omit<TBankEvent, "seq" | "at" | "step"> & { step?: AtmStep };

export function isPlaced(hold: IHold | undefined): hold is TPlacedHold {
  return hold?.terms !== undefined;
}

export function isCardInside({ step }: IHold): boolean {
  return step === "enterPin" || step === "takeCard";
}

export function toReport({ reservationId, version, state, atmId, events }: IHold): THoldReport {
  return { reservationId, version, state, atmId, events };
}

export function withEvent(hold: TPlacedHold, event: TNewEvent, now: Date): TPlacedHold {
  const numbered = { seq: hold.events.length + 1, step: null, at: now.toISOString(), ...event };
  return { ...hold, events: [...hold.events, numbered] };
}

/** The machine asks for the next step, and says where the part for it is. */
export function withStep(hold: TPlacedHold, step: AtmStep, now: Date, help?: string): TPlacedHold {
  const texts = bankTexts(hold.terms.language);
  const next = { ...hold, step };
  const card = isCardInside(next) ? "inMachine" : "withCustomer";
  const event = { step, text: texts[step], help: help ?? texts[`${step}Help`], card } as const;
  return withEvent(next, { kind: "step", ...event }, now);
}
