import { fileURLToPath } from "node:url";
import autoload from "@fastify/autoload";

import { guardRoutes } from "./access.js";
import { acceptEmptyBodies, boundLargeBodies } from "./bodies.js";
import { limitCostlyRoutes } from "./networks.js";

/** Serves every file in routes/. Each is a Fastify plugin that is given `{ ctx }`. */
export async function serveApi(api, { ctx }) {
  guardRoutes(api, ctx);
  await limitCostlyRoutes(api);
  boundLargeBodies(api);
  acceptEmptyBodies(api);
  const dir = fileURLToPath(new URL("routes", import.meta.url));
  await api.register(autoload, { dir, options: { ctx } });
}
