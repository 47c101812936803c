import { endToken, fetchMe, patchMe } from "../api/account";
import { ApiError } from "../api/ApiError";
import { api } from "../api/client";
import { onConnectionChange } from "../connection";
import { onResume } from "../foreground";
import { preferencesStore } from "../preferences";
import { accountStore, forgetAccount, recheckPlus, rememberAccount } from "./accountStore";

/** The account follows the device in these, so that mail comes in the language on screen. */
function deviceProfile() {
  const { language, homeCountry } = preferencesStore.getState();
  return { language, homeCountry };
}

const followsDevice = (user) =>
  Object.entries(deviceProfile()).every(([field, value]) => user[field] === value);

export async function updateProfile(changes) {
  const { token } = accountStore.getState();
  const user = await patchMe(changes, token);
  if (accountStore.getState().token === token) await rememberAccount({ token, user });
}

/** Brings the cached user up to date. When the server cannot say, the cached one stands. */
export async function refreshAccount() {
  const { token, user: cached } = accountStore.getState();
  if (!token) return;
  recheckPlus();
  try {
    const user = followsDevice(cached) ? await fetchMe() : await patchMe(deviceProfile(), token);
    // Whatever happened meanwhile, such as an edit or a sign-out, is newer than this answer.
    if (accountStore.getState().user === cached) await rememberAccount({ token, user });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
  }
}

export function keepAccountFresh() {
  refreshAccount();
  onResume(refreshAccount);
  onConnectionChange((online) => online && refreshAccount());
  preferencesStore.subscribe(followDevice);
  api.interceptors.response.use(null, (error) => {
    // Plus has ended on the server, ahead of the cached expiry.
    if (error.status === 402 && accountStore.getState().isPlus) refreshAccount();
    throw error;
  });
}

function followDevice() {
  const { user } = accountStore.getState();
  if (user && !followsDevice(user)) refreshAccount();
}

export const isNewcomer = (user) => !user.displayName || !user.termsAcceptedAt;

export async function signIn({ token, user }) {
  await rememberAccount({ token, user });
  followDevice();
}

/** A newcomer is signed in only once they have a name and have accepted the terms. */
export async function signUp(token, firstProfile) {
  const user = await patchMe({ ...firstProfile, ...deviceProfile() }, token);
  await signIn({ token, user });
}

/** Works with no network: the device forgets the token whether or not the server hears of it. */
export async function signOut() {
  const { token } = accountStore.getState();
  await Promise.allSettled([forgetAccount(), endToken(token)]);
}
