import fastifyStatic from "@fastify/static";

import { notFound } from "../core/errors.js";

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

const wantsPage = ({ method, url, headers }) =>
  ["GET", "HEAD"].includes(method) &&
  !url.startsWith("/api/") &&
  (headers.accept?.includes("text/html") || !url.split("?")[0].includes("."));

/** Serves the exported app in `folder`, if there is one. Every deep link gets its index page. */
export async function serveWebApp(app, folder) {
  app.setNotFoundHandler(async (request, reply) => {
    if (folder && wantsPage(request)) return reply.sendFile("index.html");
    throw notFound("address");
  });
  if (!folder) return;
  await app.register(fastifyStatic, {
    root: folder,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, file) {
      const lasting = HASHED_NAME.test(file);
      reply.header("Cache-Control", lasting ? "public, max-age=31536000, immutable" : "no-cache");
    },
  });
}
