import { API_PREFIX } from "@campfern/backend/core/apiPrefix";
import { buildServer } from "@campfern/backend/server";
import { createSmtpMailer } from "@campfern/backend/services/mail/smtpMailer";
import { createRouter } from "@campfern/backend/services/routing/router";
import { createUpstreamTiles } from "@campfern/backend/services/tiles/upstreamTiles";
import { createTranslator } from "@campfern/backend/services/translation/translator";

import { createStandIns } from "../standIns.js";
import { serveApiReference } from "./apiReference.js";
import { withWorldRoads } from "./worldRoads.js";

/** A shared link names the API's address, where production also serves the app. */
const sendPagesTo = (expoPort) => (app) => {
  app.addHook("onRequest", async ({ url, hostname }, reply) => {
    if (!url.startsWith("/api/")) return reply.redirect(`http://${hostname}:${expoPort}${url}`);
  });
};

/** The next run may draw another region at the same address. */
function keepTilesBriefly(app) {
  app.addHook("onSend", async ({ url }, reply) => {
    const isTile = url.startsWith(`${API_PREFIX}/tiles/`) && reply.statusCode === 200;
    if (isTile) reply.header("Cache-Control", "public, max-age=10");
  });
}

export async function startApi(settings, { osmFile, expoPort }) {
  const { parts, plugins } = createStandIns({ osmFile });
  const realTiles = Boolean(process.env.TILE_URL);
  const router = createRouter(settings);
  const realRoads = osmFile || settings.valhallaUrl;
  const app = await buildServer({
    // The cache keeps tiles by their source's address, so drawn ones never pass for real ones.
    settings: realTiles ? settings : { ...settings, tileUrl: `drawn:${Date.now()}` },
    parts: {
      ...parts,
      ...(realTiles && { tileSource: createUpstreamTiles(settings) }),
      mailer: createSmtpMailer(settings),
      translator: createTranslator(settings) ?? parts.translator,
      router: realRoads ? router : withWorldRoads(router, settings),
    },
    plugins: [serveApiReference, sendPagesTo(expoPort), keepTilesBriefly, ...plugins],
  });
  await app.listen({ host: settings.host, port: settings.port });
  // The first drawn tile takes seconds, which pass better now than on the first screen.
  if (!realTiles) app.inject(`${API_PREFIX}/tiles/0/0/0.png`);
}
