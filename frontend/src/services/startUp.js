import { restoreAccount } from "./account/accountStore";
import { keepAccountFresh } from "./account/session";
import { apiAddress, setServerOrigin } from "./api/client";
import { restoreComparison } from "./comparison";
import { watchConnection } from "./connection";
import { onResume } from "./foreground";
import { refreshLocation } from "./location";
import { startOfflineStore } from "./offline/keepCurrent";
import { startOutbox } from "./outbox/outbox";
import { restorePreferences } from "./preferences";

/** Resolves when the first screen can be drawn. It waits for the device's stores, never the server. */
export async function startUp({ apiUrl }) {
  setServerOrigin(apiUrl);
  watchConnection(apiAddress("/health"));
  refreshLocation();
  onResume(refreshLocation);
  // A store that cannot be read leaves the defaults, and the app still opens.
  await Promise.allSettled([restorePreferences(), restoreAccount(), restoreComparison()]);
  keepAccountFresh();
  startOutbox();
  startOfflineStore();
}
