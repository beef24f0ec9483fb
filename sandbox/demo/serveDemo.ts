import fastifyStatic from "@fastify/static";
import type { IRegion } from "@server/region/region";
import type { FastifyInstance } from "fastify";
import { readFile } from "node:fs/promises";
import { extname } from "node:path";
import { fileURLToPath } from "node:url";

import { chooseWalkerStart } from "./walkerStart";

// This file and the bundle made from it both lie two folders below the package's root.
const WEB_DIR = fileURLToPath(new URL("../../dist/web", import.meta.url));
const PAGE = { schema: { hide: true }, config: { rateLimit: false } } as const;

/** Adds the demo page at / and the app, on its stand-in phone, at /app/. */
export function serveDemo(app: FastifyInstance, region: IRegion): void {
  const { lat, lon } = chooseWalkerStart(region);
  const standIn = `<script src="/demo/standIn.js" data-lat="${lat}" data-lon="${lon}"></script>`;

  app.register(fastifyStatic, { root: WEB_DIR, serve: false });
  app.get("/", PAGE, (_request, reply) => reply.sendFile("demo/index.html"));
  app.get("/app", PAGE, (_request, reply) => reply.redirect("/app/"));
  app.get<{ Params: { "*": string } }>("/demo/*", PAGE, (request, reply) =>
    reply.sendFile(request.params["*"], `${WEB_DIR}/demo`),
  );
  app.get<{ Params: { "*": string } }>("/app/*", PAGE, async (request, reply) => {
    const path = request.params["*"];
    if (!["", ".html"].includes(extname(path))) return reply.sendFile(path, `${WEB_DIR}/app`);
    const page = await readFile(`${WEB_DIR}/app/index.html`, "utf8");
    return reply
      .type("text/html; charset=utf-8")
      .send(page.replace("</head>", `${standIn}</head>`));
  });
}
