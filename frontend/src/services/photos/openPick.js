import { millisecondsInHour } from "date-fns/constants";
import { Platform } from "react-native";

import { accountShelf } from "../../database/accountData";
import { accountStore } from "../account/accountStore";

// Android's camera and picker are other apps, and the system may end this one to make room for them.
const mayBeInterrupted = () => Platform.OS === "android";

const shelfOf = (userId) => accountShelf(userId, "picks");
const KEY = "open";

/** Keeps a note of `pick` until `launch()` settles. One that outlasts the app tells of an interruption. */
export async function whileNoted(userId, pick, launch) {
  if (!mayBeInterrupted()) return launch();
  await shelfOf(userId)
    .set(KEY, { ...pick, openedAt: Date.now() })
    .catch(console.warn);
  return launch().finally(() => forgetOpenPick(userId));
}

/** `{ screen: [name, params], source, room, openedAt }`, or null. */
export const readOpenPick = async (userId) =>
  mayBeInterrupted() ? shelfOf(userId).get(KEY) : null;

export const forgetOpenPick = (userId) => shelfOf(userId).remove(KEY).catch(console.warn);

/** After an hour the app is being opened for something else, and the photo waits for its form. */
export async function screenLeftWaiting() {
  const { user } = accountStore.getState();
  const pick = user && (await readOpenPick(user.id));
  return pick && Date.now() - pick.openedAt < millisecondsInHour ? pick.screen : null;
}
