import { CHAT_CHANNEL } from "@campfern/common/notifications";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { settings } from "../../database/settings";
import i18next from "../../i18n";

// Android shows a push without asking the app, and giving up a token there needs a network. What
// works without one is to switch the push's channel off. An app cannot switch it on again, so each
// sign-in has a channel of its own.

const RETIRED_COUNT = "retiredPushChannels";

const countRetired = async () => (await settings.get(RETIRED_COUNT)) ?? 0;
const idAfter = (retired) => (retired ? `${CHAT_CHANNEL}-${retired}` : CHAT_CHANNEL);

const setImportance = (id, importance) =>
  Notifications.setNotificationChannelAsync(id, { name: i18next.t("chat.title"), importance });

/** Resolves to the id that this sign-in's pushes are to name. Only Android has one. */
export async function makeChannel() {
  if (Platform.OS !== "android") return undefined;
  const id = idAfter(await countRetired());
  await setImportance(id, Notifications.AndroidImportance.HIGH);
  return id;
}

export async function retireChannel() {
  if (Platform.OS !== "android") return;
  const retired = await countRetired();
  const id = idAfter(retired);
  if (!(await Notifications.getNotificationChannelAsync(id))) return;
  // Counted first, or a crash could leave the next sign-in with a channel that is off.
  await settings.set(RETIRED_COUNT, retired + 1);
  await setImportance(id, Notifications.AndroidImportance.NONE);
}

/** Only once their token is dead: a push that names a deleted channel is shown on a spare one. */
export async function deleteRetiredChannels() {
  const retired = await countRetired();
  for (let index = 0; index < retired; index++) {
    await Notifications.deleteNotificationChannelAsync(idAfter(index));
  }
}
