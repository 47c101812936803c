import { serveTestLogins } from "./logins/serveTestLogins.js";
import { createFakePushSender } from "./pushSender.fake.js";
import { fakePurchaseVerifier } from "./store/purchaseVerifier.fake.js";
import { serveStoreAccounts } from "./store/serveStoreAccounts.js";
import { createDrawnTiles } from "./tiles/drawnTiles.js";
import { fakeTranslator } from "./translator.fake.js";

/** What development and the browser tests hand to buildServer in place of the outside world. */
export function createStandIns({ osmFile } = {}) {
  const tileSource = createDrawnTiles({ osmFile });
  return {
    parts: {
      tileSource,
      pushSender: createFakePushSender(),
      translator: fakeTranslator,
      purchaseVerifier: fakePurchaseVerifier,
    },
    plugins: [
      serveTestLogins,
      serveStoreAccounts,
      (app) => app.addHook("onClose", tileSource.close),
    ],
  };
}
