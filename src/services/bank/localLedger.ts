import { findAmountFault, maxAmountCents } from "@domain/amount";
import type { Atm } from "@domain/atm";
import type { AtmSessionEvent } from "@domain/atmEvent";
import { isActive, nextState, type TLifecycleEvent } from "@domain/lifecycle";
import { RefusedError } from "@domain/refusal";
import {
  RESERVATION_LIFETIME_MS,
  type Reservation,
  type ReservationRequest,
} from "@domain/reservation";

import { LOCAL_ATMS, LOCAL_CARDS } from "./localTown";

export type TLocalEvent = Pick<AtmSessionEvent, "kind"> &
  Partial<Omit<AtmSessionEvent, "reservationId">>;

interface IEntry {
  reservation: Omit<Reservation, "atm" | "remainingS">;
  idempotencyKey: string;
  events: AtmSessionEvent[];
}

/** The stand-in's books: its ATMs, and every reservation with its events, newest first. */
export class LocalLedger {
  readonly atms: Atm[] = LOCAL_ATMS.map((atm) => ({ ...atm }));
  private readonly entries: IEntry[] = [];

  atm(id: string): Atm {
    const atm = this.atms.find((candidate) => candidate.id === id);
    if (!atm) throw new RefusedError("atmUnknown", "No such ATM");
    return atm;
  }

  history(userId: string): Reservation[] {
    return this.entries
      .filter((entry) => entry.reservation.userId === userId)
      .map((entry) => this.view(entry));
  }

  reservation(userId: string, id: string): Reservation {
    return this.view(this.entry(userId, id));
  }

  events(userId: string, id: string): AtmSessionEvent[] {
    return this.entry(userId, id).events;
  }

  reserve(userId: string, request: ReservationRequest, idempotencyKey: string): Reservation {
    const earlier = this.entries.find((entry) => entry.idempotencyKey === idempotencyKey);
    if (earlier) return this.reservation(userId, earlier.reservation.id);
    if (this.history(userId).some(({ state }) => isActive(state))) {
      throw new RefusedError("reservationActive", "A reservation is already active");
    }
    this.requireAvailable(request.atmId);
    const card = LOCAL_CARDS.find(({ id }) => id === request.cardId);
    if (!card) throw new RefusedError("cardNotEligible", "No such card");
    const fault = findAmountFault(request.amountCents, maxAmountCents(card));
    if (fault) throw new RefusedError(fault, "The amount is refused", maxAmountCents(card));

    const nowMs = Date.now();
    const reservation: IEntry["reservation"] = {
      ...request,
      id: `reservation_${this.entries.length + 1}`,
      userId,
      currency: "EUR",
      state: "reserved",
      createdAt: new Date(nowMs).toISOString(),
      expiresAt: new Date(nowMs + RESERVATION_LIFETIME_MS).toISOString(),
      failureReason: null,
      cardType: card.type,
      cardLast4: card.last4,
    };
    this.entries.unshift({ reservation, idempotencyKey, events: [] });
    return this.reservation(userId, reservation.id);
  }

  change(userId: string, id: string, event: TLifecycleEvent, atmId?: string): Reservation {
    const entry = this.entry(userId, id);
    const { state } = this.view(entry);
    const hasPaidOut =
      state === "completed" || entry.events.some(({ step }) => step === "takeCash");
    if (event === "cancel" && hasPaidOut) {
      throw new RefusedError("cashAlreadyTaken", "The cash was taken");
    }
    if (event !== "cancel" && !isActive(state)) {
      throw new RefusedError("reservationEnded", "The reservation has ended");
    }
    if (atmId) entry.reservation.atmId = this.requireAvailable(atmId).id;
    this.apply(entry, event);
    return this.view(entry);
  }

  /** Records what the machine reports about the newest reservation. */
  report(event: TLocalEvent, atmId?: string): void {
    const [entry] = this.entries;
    if (!entry) throw new Error("The stand-in has no reservation to report on");
    entry.events.push({
      reservationId: entry.reservation.id,
      seq: Math.max(0, ...entry.events.map(({ seq }) => seq)) + 1,
      step: null,
      text: "",
      at: new Date().toISOString(),
      ...event,
    });
    if (atmId) entry.reservation.atmId = atmId;
    if (event.kind === "error") entry.reservation.failureReason = event.code ?? "machineError";
    const outcomes = {
      prompt: "arrive",
      step: "arrive",
      result: "cashTaken",
      error: "fail",
    } as const;
    this.apply(entry, outcomes[event.kind]);
  }

  private requireAvailable(atmId: string): Atm {
    const atm = this.atm(atmId);
    if (atm.status !== "available")
      throw new RefusedError("atmUnavailable", "The ATM is unavailable");
    return atm;
  }

  private entry(userId: string, id: string): IEntry {
    const entry = this.entries.find(
      ({ reservation }) => reservation.id === id && reservation.userId === userId,
    );
    if (!entry) throw new RefusedError("notFound", "No such reservation");
    return entry;
  }

  private apply({ reservation }: IEntry, event: TLifecycleEvent): void {
    reservation.state = nextState(reservation.state, event) ?? reservation.state;
  }

  private view(entry: IEntry): Reservation {
    const { reservation } = entry;
    const remainingS = Math.max(
      0,
      Math.ceil((Date.parse(reservation.expiresAt) - Date.now()) / 1000),
    );
    if (remainingS === 0) this.apply(entry, "expire");
    return { ...reservation, remainingS, atm: { ...this.atm(reservation.atmId) } };
  }
}
