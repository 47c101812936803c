import { tileParams } from "@campfern/common/schemas/tiles";

import { MINUTE, SECOND } from "../../core/time.js";
import { createTileCache } from "../../services/tiles/tileCache.js";
import { asRefusal } from "../errorReplies.js";

/** How long a browser keeps a tile that we could not renew. */
const STALE_LIFETIME = 5 * MINUTE;

/** With no body: the map on iOS would keep an error's body as if it were the tile. */
const refuse = (reply, status) => reply.code(status).header("Cache-Control", "no-store").send();

export default async function tileRoutes(api, { ctx }) {
  const getTile = createTileCache(ctx);

  api.get("/tiles/:z/:x/:y.png", {
    config: { access: "public" },
    schema: { summary: "A map tile", params: tileParams },
    errorHandler: (error, _request, reply) => refuse(reply, asRefusal(error).status),
    async handler({ params }, reply) {
      const tile = await getTile(params);
      if (!tile) return refuse(reply, 503);
      const maxAgeS = Math.ceil(Math.max(tile.expiresAt - Date.now(), STALE_LIFETIME) / SECOND);
      reply.type("image/png").header("Cache-Control", `public, max-age=${maxAgeS}`);
      return tile.png;
    },
  });

  api.get("/tiles/*", {
    config: { access: "public" },
    schema: { hide: true },
    handler: (_request, reply) => refuse(reply, 404),
  });
}
