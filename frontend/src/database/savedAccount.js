import pLimit from "p-limit";

import { savedToken } from "./savedToken";
import { settings } from "./settings";

const USER = "user";

async function write(account) {
  // The user goes first and comes back last, so a crash never pairs them with another's token.
  if (!account) {
    await settings.remove(USER);
    await savedToken.remove();
  } else {
    await savedToken.set(account.token);
    await settings.set(USER, account.user);
  }
}

const inTurn = pLimit(1);

/**
 * Saves `{ token, user }`, or null for a guest, after any earlier save. A device that cannot store
 * it still keeps the user signed in until the app closes.
 */
export const saveAccount = (account) => inTurn(write, account).catch(console.warn);

export async function readSavedAccount() {
  const [token, user] = await Promise.all([savedToken.get(), settings.get(USER)]);
  if (token && user) return { token, user };
  // An iPhone's keychain outlives a reinstall, and a backup brings the user without the token.
  if (token || user) await saveAccount(null);
  return null;
}
