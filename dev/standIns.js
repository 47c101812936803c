import { serveTestLogins } from "./logins/serveTestLogins.js";
import { createFakePushSender } from "./pushSender.fake.js";
import { createDrawnTiles } from "./tiles/drawnTiles.js";

/** What development and the browser tests hand to buildServer in place of the outside world. */
export function createStandIns({ osmFile } = {}) {
  const tileSource = createDrawnTiles({ osmFile });
  return {
    parts: { tileSource, pushSender: createFakePushSender() },
    plugins: [serveTestLogins, (app) => app.addHook("onClose", tileSource.close)],
  };
}
