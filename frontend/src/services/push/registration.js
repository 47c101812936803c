import pLimit from "p-limit";

import { settings } from "../../database/settings";
import { accountStore, isSignedIn } from "../account/accountStore";
import { ApiError } from "../api/ApiError";
import { putPushToken, withdrawPushToken } from "../api/notifications";
import { makeChannel } from "./channels";

/** The device token that the server may hold, and for whom. */
const KEY = "pushRegistration";

let confirmed = null;
const oneAtATime = pLimit(1);

/** After a sign-out with no signal, the server still pushes to this phone for that account. */
async function withdrawLeftOver() {
  const registered = await settings.get(KEY);
  if (!registered || isSignedIn(registered.userId)) return;
  await withdrawPushToken(registered);
  await settings.remove(KEY);
}

async function register(device) {
  const { token: session, user } = accountStore.getState();
  if (!user || (confirmed?.session === session && confirmed.token === device.token)) return;
  // Noted first, since the call may arrive and its answer be lost.
  await settings.set(KEY, { ...device, userId: user.id });
  await putPushToken({ ...device, channel: await makeChannel() });
  confirmed = { session, token: device.token };
}

/** A call that fails is made again when the app resumes or the connection returns. */
function inTurn(step) {
  return oneAtATime(step).catch((error) => {
    if (!(error instanceof ApiError)) console.warn(error);
  });
}

export const withdrawLeftOverToken = () => inTurn(withdrawLeftOver);

export const registerToken = ({ type: platform, data: token }) =>
  inTurn(() => register({ platform, token }));
