import * as Notifications from "expo-notifications";

import { accountStore, onAccountChange } from "../account/accountStore";
import { onConnectionChange } from "../connection";
import { onResume } from "../foreground";
import { refreshUnread } from "../inbox";
import { deleteRetiredChannels, makeChannel, retireChannel } from "./channels";
import { registerToken, withdrawLeftOverToken } from "./registration";

export const readPermission = () => Notifications.getPermissionsAsync();

async function registerIfAllowed() {
  if (!accountStore.getState().user || !(await readPermission()).granted) return;
  await makeChannel();
  await registerToken(await Notifications.getDevicePushTokenAsync());
}

function refreshRegistration() {
  withdrawLeftOverToken();
  // There is no token without a signal, or without Google's services. The inbox still fills.
  registerIfAllowed().catch(console.warn);
}

export async function askForPermission() {
  // Android shows its question only once the app has a channel.
  await makeChannel();
  const permission = await Notifications.requestPermissionsAsync();
  refreshRegistration();
  return permission;
}

async function silence() {
  await Promise.all([
    retireChannel(),
    Notifications.dismissAllNotificationsAsync(),
    Notifications.unregisterForNotificationsAsync(),
  ]);
  await deleteRetiredChannels();
}

function followAccount(user, previousUser) {
  if (previousUser) silence().catch(console.warn);
  refreshRegistration();
}

/** The chat message that a notification is about, if it was meant for whoever is signed in. */
function messageOf(notification) {
  const { readerId, country, messageId } = notification.request.content.data ?? {};
  const { user } = accountStore.getState();
  return user && user.id === readerId ? { country, messageId } : null;
}

/** Keeps this phone registered, and handles its pushes. Returns the function that stops it. */
export function followPushes({ isInChat, openMessage }) {
  async function handleNotification(notification) {
    const shown = Boolean(messageOf(notification)) && !isInChat();
    return {
      shouldShowBanner: shown,
      shouldShowList: shown,
      shouldPlaySound: shown,
      shouldSetBadge: false,
    };
  }

  function openTapped({ notification }) {
    // Or it would open again when the app reloads, as it does for a change of writing direction.
    Notifications.clearLastNotificationResponse();
    const message = messageOf(notification);
    if (message) openMessage(message);
  }

  Notifications.setNotificationHandler({ handleNotification });
  const subscriptions = [
    Notifications.addPushTokenListener(registerToken),
    Notifications.addNotificationReceivedListener(refreshUnread),
    Notifications.addNotificationResponseReceivedListener(openTapped),
    { remove: onAccountChange(followAccount) },
    { remove: onResume(refreshRegistration) },
    { remove: onConnectionChange((online) => online && refreshRegistration()) },
  ];
  refreshRegistration();

  const tapThatLaunched = Notifications.getLastNotificationResponse();
  if (tapThatLaunched) openTapped(tapThatLaunched);

  return () => subscriptions.forEach((subscription) => subscription.remove());
}
