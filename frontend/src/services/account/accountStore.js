import { isEntitled } from "@campfern/common/entitlement";
import { createStore } from "zustand";

import { readSavedAccount, saveAccount } from "../../database/savedAccount";

// setTimeout fires at once when given more than about 24 days.
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const GUEST = { token: null, user: null, isPlus: false, endedByServer: false };

/** Who is signed in. Code outside React uses its `getState()` and `subscribe()`. */
export const accountStore = createStore(() => GUEST);

export const isSignedIn = (userId) => accountStore.getState().user?.id === userId;

/** Calls `listener(user, previousUser)` at each sign-in and sign-out. A guest is null. */
export const onAccountChange = (listener) =>
  accountStore.subscribe(({ user }, previous) => {
    if (user?.id !== previous.user?.id) listener(user, previous.user);
  });

let expiryTimer;

function publish(account) {
  const entitlement = account.user?.entitlement;
  const isPlus = isEntitled(entitlement);
  clearTimeout(expiryTimer);
  if (isPlus) {
    const remainingMs = new Date(entitlement.expiresAt) - Date.now();
    expiryTimer = setTimeout(recheckPlus, Math.min(remainingMs, LONGEST_TIMER_MS));
  }
  accountStore.setState({ ...GUEST, ...account, isPlus });
}

/** Holds the cached `expiresAt` against the clock, which needs no network. */
export const recheckPlus = () => publish(accountStore.getState());

export async function restoreAccount() {
  publish((await readSavedAccount()) ?? GUEST);
}

export function rememberAccount({ token, user }) {
  publish({ token, user });
  return saveAccount({ token, user });
}

export function forgetAccount({ endedByServer = false } = {}) {
  publish({ endedByServer });
  return saveAccount(null);
}
