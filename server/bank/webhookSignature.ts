import { createHmac, timingSafeEqual } from "node:crypto";
import type { IncomingHttpHeaders } from "node:http";

const TOLERANCE_S = 300;

function signature(secret: string, timestamp: string, body: string): string {
  return `v1=${createHmac("sha256", secret).update(`${timestamp}.${body}`).digest("hex")}`;
}

export function signWebhook(secret: string, body: string, now: Date): Record<string, string> {
  const timestamp = String(Math.floor(now.getTime() / 1000));
  return { "bank-timestamp": timestamp, "bank-signature": signature(secret, timestamp, body) };
}

/** Any one of several space-separated signatures will do, so that the secret can be changed. */
export function isWebhookSigned(
  secret: string,
  body: string,
  headers: IncomingHttpHeaders,
  now: Date,
): boolean {
  const timestamp = String(headers["bank-timestamp"]);
  const isRecent = Math.abs(now.getTime() / 1000 - Number(timestamp)) <= TOLERANCE_S;
  if (!isRecent) return false;
  const expected = Buffer.from(signature(secret, timestamp, body));
  return String(headers["bank-signature"])
    .split(" ")
    .map((offered) => Buffer.from(offered))
    .some((offered) => offered.length === expected.length && timingSafeEqual(offered, expected));
}
