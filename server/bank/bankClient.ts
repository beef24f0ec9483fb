import { cardSchema, type Card } from "@domain/card";
import { RefusedError } from "@domain/refusal";
import { z } from "zod";

import type { TBankSettings } from "../settings";
import { BANK_TIMEOUT_MS, bankUnavailable } from "./bankUnavailable";
import {
  atmStatusReportSchema,
  bankCustomerSchema,
  holdReportSchema,
  type TAtmStatusReport,
  type TBankCustomer,
  type THoldChange,
  type THoldReport,
  type THoldRequest,
} from "./protocol";

const cardsSchema = z.array(cardSchema);
const atmStatusesSchema = z.array(atmStatusReportSchema);
const REFUSED = 422;

/** An answer about another hold, as from a faulty cache, must never decide this one. */
function reportOn(reservationId: string): z.ZodType<THoldReport> {
  return holdReportSchema.refine((report) => report.reservationId === reservationId, {
    path: ["reservationId"],
    error: "must be the one in the address",
  });
}

/** Names the field and its rule, and never the value, which may be personal. */
function describeFault(error: unknown): string {
  if (!(error instanceof z.ZodError)) return "it is not JSON";
  const [{ path, message }] = error.issues;
  return `${path.join(".") || "body"}: ${message}`;
}

/** The bank's HTTP API. A call rejects with `bankUnavailable`, or with the bank's refusal. */
export class BankClient {
  constructor(
    private readonly settings: TBankSettings,
    private readonly send: typeof fetch,
  ) {}

  redeemShortcutCode(code: string): Promise<TBankCustomer> {
    const refusal = new RefusedError("signInRefused", "This code is not valid, or was used.");
    return this.call("POST", "/shortcut-codes/redeem", bankCustomerSchema, { code }, refusal);
  }

  cards(customerId: string): Promise<Card[]> {
    return this.call("GET", `/customers/${encodeURIComponent(customerId)}/cards`, cardsSchema);
  }

  atmStatuses(): Promise<TAtmStatusReport[]> {
    return this.call("GET", "/atm-statuses", atmStatusesSchema);
  }

  placeHold(reservationId: string, hold: THoldRequest): Promise<THoldReport> {
    const refusal = new RefusedError("bankRefused", "The bank refused the withdrawal.");
    return this.call("PUT", `/holds/${reservationId}`, reportOn(reservationId), hold, refusal);
  }

  changeHold(reservationId: string, change: THoldChange): Promise<THoldReport> {
    const refusal = new RefusedError("bankRefused", "The bank refused the change.");
    return this.call("PATCH", `/holds/${reservationId}`, reportOn(reservationId), change, refusal);
  }

  releaseHold(reservationId: string): Promise<THoldReport> {
    const finalReport = reportOn(reservationId).refine(({ state }) => state !== "held", {
      path: ["state"],
      error: "must be released or dispensed",
    });
    return this.call("POST", `/holds/${reservationId}/release`, finalReport, {});
  }

  readHold(reservationId: string): Promise<THoldReport> {
    return this.call("GET", `/holds/${reservationId}`, reportOn(reservationId));
  }

  private async call<TAnswer>(
    method: string,
    path: string,
    schema: z.ZodType<TAnswer>,
    body?: object,
    refusal?: RefusedError,
  ): Promise<TAnswer> {
    // The rest of the path holds ids, which stay out of the logs.
    const call = `${method} /${path.split("/")[1]}`;
    const { status, text } = await this.exchange(method, path, body).catch((error: unknown) => {
      throw bankUnavailable(`it did not answer ${call}`, error);
    });
    if (status === REFUSED && refusal) throw refusal;
    if (status >= 300) throw bankUnavailable(`it answered ${status} to ${call}`);
    try {
      return schema.parse(JSON.parse(text));
    } catch (error) {
      throw bankUnavailable(`its answer to ${call} breaks the protocol (${describeFault(error)})`);
    }
  }

  private async exchange(
    method: string,
    path: string,
    body: object | undefined,
  ): Promise<{ status: number; text: string }> {
    const { BANK_API_URL, BANK_API_KEY } = this.settings;
    const response = await this.send(BANK_API_URL.replace(/\/$/, "") + path, {
      method,
      headers: {
        authorization: `Bearer ${BANK_API_KEY}`,
        ...(body && { "content-type": "application/json" }),
      },
      body: body && JSON.stringify(body),
      redirect: "error",
      signal: AbortSignal.timeout(BANK_TIMEOUT_MS),
    });
    return { status: response.status, text: await response.text() };
  }
}
