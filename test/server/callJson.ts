import { Agent, request } from "node:http";
import { text } from "node:stream/consumers";

// Node's own client costs a fraction of `fetch`, which matters when it shares a core under load.
const agent = new Agent({ keepAlive: true, maxSockets: 64 });

export interface IJsonAnswer {
  status: number;
  body: ReturnType<typeof JSON.parse>;
}

export function callJson(
  method: string,
  url: string,
  body?: object,
  token?: string,
): Promise<IJsonAnswer> {
  const headers = {
    ...(body && { "content-type": "application/json" }),
    ...(token && { authorization: `Bearer ${token}` }),
  };
  return new Promise((resolve, reject) => {
    const sent = request(url, { method, headers, agent }, (answer) => {
      text(answer)
        .then((json) => resolve({ status: answer.statusCode ?? 0, body: json && JSON.parse(json) }))
        .catch(reject);
    });
    sent.on("error", reject).end(body && JSON.stringify(body));
  });
}
