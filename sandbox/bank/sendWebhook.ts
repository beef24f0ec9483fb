import { WEBHOOK_PATH } from "@server/api/webhookRoute";
import type { TWebhook } from "@server/bank/protocol";
import { signWebhook } from "@server/bank/webhookSignature";
import type { TClock } from "@server/clock";

export type TSendWebhook = (webhook: TWebhook) => Promise<void>;

/** Resolves once the server has stored the news. */
export function webhookSender(serverUrl: string, secret: string, clock: TClock): TSendWebhook {
  return async (webhook) => {
    const body = JSON.stringify(webhook);
    const headers = { "content-type": "application/json", ...signWebhook(secret, body, clock()) };
    const response = await fetch(serverUrl + WEBHOOK_PATH, { method: "POST", headers, body });
    if (!response.ok) throw new Error(`The server refused a webhook: ${await response.text()}`);
  };
}
