import type { AtmDirectory } from "../atms/atmDirectory";
import type { BankClient } from "../bank/bankClient";
import type { THoldReport } from "../bank/protocol";
import { later, type TClock } from "../clock";
import type { TReservationRow } from "../db/schema";
import type { TFailureLog } from "../log";
import { absorb, conclude, isNews, needsRelease } from "./holdRules";
import type { ReservationStore } from "./reservationStore";

const CHECKS_AT_ONCE = 20;
const CHECK_LEASE_MS = 10_000;

/** Keeps each reservation and its hold at the bank in step, whatever is lost between them. */
export class HoldKeeper {
  constructor(
    private readonly store: ReservationStore,
    private readonly bank: BankClient,
    private readonly atms: AtmDirectory,
    private readonly clock: TClock,
    private readonly logFailure: TFailureLog,
  ) {}

  apply(row: TReservationRow, report: THoldReport): Promise<TReservationRow> {
    const atm = report.atmId === null ? undefined : this.atms.find(report.atmId);
    return this.store.change(row, (current) =>
      conclude(absorb(current, report, atm), this.clock()),
    );
  }

  async receive(report: THoldReport): Promise<void> {
    const row = await this.store.find(report.reservationId);
    if (row && isNews(row, report)) await this.apply(row, report);
  }

  async release(row: TReservationRow): Promise<TReservationRow> {
    return this.apply(row, await this.bank.releaseHold(row.id));
  }

  /** Asks the bank first, since cash may have left. Without an answer, time alone decides. */
  async check(row: TReservationRow): Promise<TReservationRow> {
    const report = await this.ask(row).catch((error: unknown) => {
      this.logFailure("A hold could not be checked", error);
    });
    if (report) return this.apply(row, report);
    return this.store.change(row, (current) => conclude(current, this.clock()));
  }

  /** Checks a batch of the reservations that are due, and says whether more may be waiting. */
  async checkDue(): Promise<boolean> {
    const now = this.clock();
    const rows = await this.store.claimDue(now, later(now, CHECK_LEASE_MS), CHECKS_AT_ONCE);
    await Promise.all(rows.map((row) => this.check(row)));
    return rows.length >= CHECKS_AT_ONCE;
  }

  private async ask(row: TReservationRow): Promise<THoldReport | undefined> {
    // The user never heard that a draft succeeded, so it is given up without asking.
    if (row.state === "draft") return undefined;
    const isUnwanted = needsRelease(row, this.clock());
    return isUnwanted ? this.bank.releaseHold(row.id) : this.bank.readHold(row.id);
  }
}
