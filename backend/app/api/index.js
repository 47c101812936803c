import { fileURLToPath } from "node:url";
import autoload from "@fastify/autoload";

import { guardRoutes } from "./access.js";

export { API_PREFIX } from "../core/apiPrefix.js";

/** Serves every file in routes/. Each is a Fastify plugin that is given `{ ctx }`. */
export async function serveApi(api, { ctx }) {
  guardRoutes(api, ctx);
  const dir = fileURLToPath(new URL("routes", import.meta.url));
  await api.register(autoload, { dir, options: { ctx } });
}
