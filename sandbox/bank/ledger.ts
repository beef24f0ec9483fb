import { randomBytes, randomUUID } from "node:crypto";

import { findAmountFault, maxAmountCents } from "@domain/amount";
import type { Atm, AtmStatus } from "@domain/atm";
import type { Card } from "@domain/card";
import { RefusedError } from "@domain/refusal";
import type {
  TAtmStatusReport,
  TBankCustomer,
  THoldChange,
  THoldRequest,
} from "@server/bank/protocol";
import { later, type TClock } from "@server/clock";

import { isCardInside, isPlaced, withStep, type IHold } from "./hold";
import { Records } from "./records";

const DEFAULT_NAME = "Ana";
const DEFAULT_AVAILABLE_CENTS = 30_000;
const CREDIT_DAILY_LIMIT_CENTS = 60_000;
const SHORTCUT_CODE_LIFETIME_MS = 5 * 60_000;

interface INewCustomer {
  name?: string;
  availableTodayCents?: number;
}

interface ICustomer extends TBankCustomer {
  /** `availableToday` here is before any hold or withdrawal. */
  cards: Card[];
  holdIds: string[];
}

function refuse(message: string): never {
  throw new RefusedError("bankRefused", message);
}

function notFound(what: string): never {
  throw new RefusedError("notFound", `There is no such ${what}.`);
}

/** The sandbox bank's books: customers, cards, holds and the state of its machines. */
export class Ledger {
  readonly holds: Records<IHold>;
  readonly atmStatuses: Records<TAtmStatusReport>;
  private readonly customers: Records<ICustomer>;
  private readonly listedAtms: Map<string, Atm>;
  private readonly shortcutCodes = new Map<string, { customerId: string; expiresAt: Date }>();

  constructor(
    atms: readonly Atm[],
    readonly clock: TClock,
    dataDir?: string,
  ) {
    this.listedAtms = new Map(atms.map((atm) => [atm.id, atm]));
    this.holds = new Records(dataDir, "holds");
    this.atmStatuses = new Records(dataDir, "atms");
    this.customers = new Records(dataDir, "customers");
  }

  addCustomer({ name = DEFAULT_NAME, availableTodayCents }: INewCustomer = {}): string {
    const customerId = randomUUID();
    const availableToday = availableTodayCents ?? DEFAULT_AVAILABLE_CENTS;
    const card = (type: Card["type"], last4: string, limitCents: number): Card => ({
      id: randomUUID(),
      type,
      last4,
      dailyLimit: Math.max(limitCents, availableToday),
      availableToday,
      eligible: true,
    });
    const cards = [
      card("debit", "4821", DEFAULT_AVAILABLE_CENTS),
      card("credit", "7395", CREDIT_DAILY_LIMIT_CENTS),
    ];
    this.customers.save(customerId, { customerId, name, cards, holdIds: [] });
    return customerId;
  }

  findCustomer(customerId: string): TBankCustomer | undefined {
    const customer = this.customers.get(customerId);
    return customer && { customerId, name: customer.name };
  }

  issueShortcutCode(customerId: string): string {
    const code = randomBytes(24).toString("base64url");
    const expiresAt = later(this.clock(), SHORTCUT_CODE_LIFETIME_MS);
    this.shortcutCodes.set(code, { customerId, expiresAt });
    return code;
  }

  redeemShortcutCode(code: string): TBankCustomer {
    const issued = this.shortcutCodes.get(code);
    this.shortcutCodes.delete(code);
    const customer =
      issued && issued.expiresAt > this.clock() && this.findCustomer(issued.customerId);
    return customer || refuse("The code is unknown, used or too old.");
  }

  cards(customerId: string): Card[] {
    const { cards, holdIds } = this.customer(customerId);
    const today = this.clock().toISOString().slice(0, "YYYY-MM-DD".length);
    const spent = holdIds
      .map((id) => this.holds.get(id))
      .filter(isPlaced)
      .filter((hold) => hold.state === "held" || hold.dispensedAt?.startsWith(today));
    return cards.map((card) => ({
      ...card,
      availableToday: spent
        .filter(({ terms }) => terms.cardId === card.id)
        .reduce((left, { terms }) => left - terms.amountCents, card.availableToday),
    }));
  }

  atm(atmId: string): Atm {
    const atm = this.listedAtms.get(atmId) ?? notFound("ATM");
    const report = this.atmStatuses.get(atmId);
    return report ? { ...atm, status: report.status, updatedAt: report.at } : atm;
  }

  atms(): Atm[] {
    return [...this.listedAtms.keys()].map((atmId) => this.atm(atmId));
  }

  isWorking(atmId: string): boolean {
    return this.listedAtms.has(atmId) && this.atm(atmId).status === "available";
  }

  setAtmStatus(atmId: string, status: AtmStatus): TAtmStatusReport {
    const { id } = this.atm(atmId);
    // Real time as the count keeps it growing even when this bank's records start afresh.
    const version = Math.max(Date.now(), (this.atmStatuses.get(id)?.version ?? 0) + 1);
    return this.atmStatuses.save(id, { atmId, status, version, at: this.clock().toISOString() });
  }

  hold(reservationId: string): IHold {
    return this.holds.get(reservationId) ?? notFound("hold");
  }

  saveHold(hold: IHold): IHold {
    return this.holds.save(hold.reservationId, { ...hold, version: hold.version + 1 });
  }

  placeHold(reservationId: string, terms: THoldRequest): IHold {
    const existing = this.holds.get(reservationId);
    if (existing) return existing;
    const { customerId, cardId, atmId, amountCents } = terms;
    const card = this.cards(customerId).find(({ id }) => id === cardId) ?? refuse("Unknown card.");
    if (findAmountFault(amountCents, maxAmountCents(card))) refuse("The card cannot cover it.");
    if (!this.isWorking(atmId)) refuse("The ATM cannot give cash.");
    const customer = this.customer(customerId);
    this.customers.save(customerId, { ...customer, holdIds: [...customer.holdIds, reservationId] });
    return this.saveHold({ ...blankHold(reservationId), atmId, terms });
  }

  changeHold(reservationId: string, change: THoldChange): IHold {
    const hold = this.hold(reservationId);
    if (!isPlaced(hold) || hold.state !== "held") return hold;
    const { atmId = hold.atmId, language = hold.terms.language } = change;
    const isMoving = atmId !== hold.atmId;
    if (isMoving && isCardInside(hold)) refuse("The card is in a machine.");
    if (isMoving && !this.isWorking(atmId)) refuse("The ATM cannot give cash.");
    const step = isMoving ? null : hold.step;
    return this.saveHold({ ...hold, atmId, step, terms: { ...hold.terms, language } });
  }

  releaseHold(reservationId: string): IHold {
    const hold = this.holds.get(reservationId) ?? blankHold(reservationId);
    if (hold.state !== "held") return hold;
    const ended =
      isPlaced(hold) && isCardInside(hold)
        ? withStep(hold, "takeCard", this.clock())
        : { ...hold, step: null };
    return this.saveHold({ ...ended, state: "released" });
  }

  private customer(customerId: string): ICustomer {
    return this.customers.get(customerId) ?? notFound("customer");
  }
}

function blankHold(reservationId: string): IHold {
  return { reservationId, version: 0, state: "held", atmId: null, events: [], step: null };
}
