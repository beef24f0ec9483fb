import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import { isIPv6, type AddressInfo } from "node:net";

import { InputError } from "@domain/inputError";

interface IListener {
  url: string;
  serve(handler: RequestListener): void;
  /** Stops taking requests, and resolves when those under way are answered. Safe to repeat. */
  close(): Promise<void>;
}

// Longer than load balancers keep an idle connection, so that they never write to a closed one.
const KEEP_ALIVE_MS = 72_000;
const REQUEST_TIMEOUT_MS = 15_000;
const DRAIN_TIMEOUT_MS = 10_000;
const IDLE_SWEEP_MS = 50;

const answerNotReady: RequestListener = (_request, response) => {
  response.writeHead(503, { "content-type": "application/json", "retry-after": "1" });
  response.end(JSON.stringify({ code: "serverError", message: "The server is starting." }));
};

/** Takes the port before the slow part of starting, and answers 503 until `serve` is called. */
export async function listen(host: string, port: number): Promise<IListener> {
  let handle = answerNotReady;
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    (request, response) => handle(request, response),
  );
  await once(server.listen(port, host), "listening").catch((error: NodeJS.ErrnoException) => {
    throw new InputError(
      error.code === "EADDRINUSE"
        ? `Port ${port} is in use. Stop the program that has it, or set another PORT.`
        : `Cannot listen on ${host}, port ${port}: ${error.code}.`,
    );
  });

  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    serve(handler) {
      handle = handler;
    },
    async close() {
      if (!server.listening) return;
      const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(server.close(), "close");
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
