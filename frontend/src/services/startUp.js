import { onAccountChange, restoreAccount } from "./account/accountStore";
import { keepAccountFresh } from "./account/session";
import { apiAddress, setServerOrigin } from "./api/client";
import { clearComparison, restoreComparison } from "./comparison";
import { watchConnection } from "./connection";
import { onResume } from "./foreground";
import { refreshLocation } from "./location";
import { startOfflineStore } from "./offline/keepCurrent";
import { startOutbox } from "./outbox/outbox";
import { restorePreferences, setPreferences } from "./preferences";

/** These tell where someone is heading, so the next person on this device does not get them. */
const forgetPlans = () =>
  Promise.allSettled([clearComparison(), setPreferences({ chatCountry: undefined })]);

/** Resolves when the first screen can be drawn. It waits for the device's stores, never the server. */
export async function startUp({ apiUrl }) {
  setServerOrigin(apiUrl);
  watchConnection(apiAddress("/health"));
  refreshLocation();
  onResume(refreshLocation);
  // A store that cannot be read leaves the defaults, and the app still opens.
  await Promise.allSettled([restorePreferences(), restoreAccount(), restoreComparison()]);
  onAccountChange((user, previousUser) => previousUser && forgetPlans());
  keepAccountFresh();
  startOutbox();
  startOfflineStore();
}
