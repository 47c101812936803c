import { eraseAccountData } from "../../database/accountData";
import { RECENT_PLACES, settings } from "../../database/settings";
import { deleteMe } from "../api/account";
import { eraseOutbox } from "../outbox/outbox";
import { accountStore, forgetAccount } from "./accountStore";

/** The offline store needs no word: it erases itself at any sign-out. */
async function eraseFromDevice(userId) {
  await eraseOutbox(userId);
  await eraseAccountData(userId);
  await settings.remove(RECENT_PLACES);
}

/** Nothing leaves the device until the server has deleted the account. */
export async function deleteAccount() {
  const { user } = accountStore.getState();
  await deleteMe();
  await forgetAccount();
  // The account is gone by now, so a store that fails must not make it look otherwise.
  await eraseFromDevice(user.id).catch(console.warn);
}
