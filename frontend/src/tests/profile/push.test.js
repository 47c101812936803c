import { onlineManager } from "@tanstack/react-query";
import { act, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { Button, Linking, Platform, Text } from "react-native";

import App from "../../../App";
import usePushOffer from "../../hooks/usePushOffer";
import { forgetAccount, rememberAccount } from "../../services/account/accountStore";
import { signIn, signOut } from "../../services/account/session";
import { setPreferences } from "../../services/preferences";
import { askForPermission } from "../../services/push/phonePush";
import { queryClient } from "../../services/queryClient";
import { CAMPER, fakeServer } from "../support/fakeServer";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));
jest.mock("expo-linking", () => ({ createURL: () => "campfern://" }));
jest.mock("../../navigation/tabs", () => ({
  TABS: ["Profile", "Chat"].map((name) => ({
    name,
    path: name.toLowerCase(),
    title: name,
    icon: "user",
    useBadge: jest.requireActual("../../hooks/useUnreadCount").default,
    load: async () => ({ default: mockScreens[name] }),
  })),
}));

const mockScreens = {
  Profile: () => <Text>Elsewhere</Text>,
  Chat({ route: { params } }) {
    const title = params ? `${params.messageId} in ${params.country}` : "Send";
    return <Button title={title} onPress={usePushOffer()} />;
  },
};

const { system } = Notifications;
const done = () => ({ status: 204 });
const SERVER = {
  "PUT /me/push-token": done,
  "POST /push-token/withdraw": done,
  "GET /me/notification-prefs": () => ({ data: { replies: true, mentions: true } }),
};
const THIS_PHONE = { platform: "ios", token: "device-token" };

const pushOf = (messageId, readerId = CAMPER.id) => ({
  request: { content: { data: { readerId, country: "FR", messageId } } },
});

let requests;
const sentTo = (path) =>
  requests.filter(({ url }) => url === path).map(({ data }) => JSON.parse(data));
const press = async (name) => userEvent.press(await screen.findByRole("button", { name }));

async function launch(path = "profile") {
  Linking.getInitialURL.mockResolvedValue(`campfern://${path}`);
  await render(<App apiUrl="https://campfern.example" />);
  await waitFor(() => expect(Notifications.setNotificationHandler).toHaveBeenCalled());
}

beforeEach(async () => {
  system.reset();
  requests = fakeServer(SERVER);
  await setPreferences({ onboarded: true, pushOffered: false });
  await rememberAccount({ token: expect.getState().currentTestName, user: CAMPER });
});
afterAll(async () => {
  await forgetAccount();
  queryClient.clear();
});

test("permission is asked for after a first message, with a reason, and not at launch", async () => {
  await launch("chat");
  await press("Send");
  expect(await screen.findByText("Hear when someone answers?")).toBeOnTheScreen();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();

  await press("Turn on notifications");
  await waitFor(() => expect(sentTo("/me/push-token")).toEqual([THIS_PHONE]));
});

test("someone who says not now is not asked again", async () => {
  await launch("chat");
  await press("Send");
  await press("Not now");
  await waitFor(() => expect(screen.queryByText("Hear when someone answers?")).toBeNull());
  await press("Send");
  expect(screen.queryByText("Hear when someone answers?")).toBeNull();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("the settings screen asks for permission, or leads to the system's settings once refused", async () => {
  Notifications.requestPermissionsAsync.mockImplementationOnce(
    async () => (system.permission = { granted: false, canAskAgain: false }),
  );
  await launch("settings/notifications");
  await press("Turn on notifications");
  await press("Open settings");
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("on Android the channel comes first, then the permission, then the token", async () => {
  const android = jest.replaceProperty(Platform, "OS", "android");
  await askForPermission();
  await waitFor(() => expect(sentTo("/me/push-token")).toHaveLength(1));
  android.restore();

  const [channel, permission, token] = [
    Notifications.setNotificationChannelAsync,
    Notifications.requestPermissionsAsync,
    Notifications.getDevicePushTokenAsync,
  ].map(({ mock }) => mock.invocationCallOrder[0]);
  expect(channel).toBeLessThan(permission);
  expect(permission).toBeLessThan(token);
});

test("a token is sent once, and again when the system renews it", async () => {
  system.permission = { granted: true };
  await launch();
  await waitFor(() => expect(sentTo("/me/push-token")).toHaveLength(1));
  system.emit("token", { type: "ios", data: THIS_PHONE.token });
  system.emit("token", { type: "ios", data: "renewed" });
  await waitFor(() =>
    expect(sentTo("/me/push-token")).toEqual([THIS_PHONE, { ...THIS_PHONE, token: "renewed" }]),
  );
});

test("a tap opens its message, from cold and from another screen, but not another account's", async () => {
  system.lastTap = { notification: pushOf("first") };
  await launch("settings/notifications");
  expect(await screen.findByRole("button", { name: "first in FR" })).toBeOnTheScreen();
  expect(system.lastTap).toBeNull();

  await act(() => system.emit("tapped", { notification: pushOf("second") }));
  await act(() => system.emit("tapped", { notification: pushOf("third", "someone else") }));
  expect(await screen.findByRole("button", { name: "second in FR" })).toBeOnTheScreen();
});

test("a push to the open app raises the badge, and shows a banner outside the chat", async () => {
  await launch();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  const showsBanner = async (push) => (await handleNotification(push)).shouldShowBanner;
  expect(await showsBanner(pushOf("first"))).toBe(true);
  expect(await showsBanner(pushOf("first", "someone else"))).toBe(false);

  fakeServer({ "GET /me/notifications/unread": () => ({ data: { unread: 1 } }) });
  await act(() => system.emit("received", pushOf("first")));
  await userEvent.press(await screen.findByRole("tab", { name: "Chat, new: 1" }));
  expect(await showsBanner(pushOf("second"))).toBe(false);
});

test("a sign-out with no signal silences the phone, and tells the server when it can", async () => {
  system.permission = { granted: true };
  await launch();
  await waitFor(() => expect(sentTo("/me/push-token")).toHaveLength(1));

  requests = fakeServer();
  await act(() => onlineManager.setOnline(false));
  await act(signOut);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
  await waitFor(() => expect(sentTo("/push-token/withdraw")).toHaveLength(1));

  requests = fakeServer(SERVER);
  await act(() => onlineManager.setOnline(true));
  await waitFor(() => expect(sentTo("/push-token/withdraw")).toEqual([THIS_PHONE]));

  await act(() => signIn({ token: "next", user: { ...CAMPER, id: "next" } }));
  await waitFor(() => expect(sentTo("/me/push-token")).toEqual([THIS_PHONE]));
  expect(sentTo("/push-token/withdraw")).toHaveLength(1);
});

test("Android keeps a signed-out account's channel switched off until its token is dead", async () => {
  const { HIGH, NONE } = Notifications.AndroidImportance;
  const android = jest.replaceProperty(Platform, "OS", "android");
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  const channelsSent = () => sentTo("/me/push-token").map(({ channel }) => channel);
  system.permission = { granted: true };
  await launch();
  await waitFor(() => expect(channelsSent()).toEqual(["chat"]));

  const noSignal = new Error("SERVICE_NOT_AVAILABLE");
  Notifications.unregisterForNotificationsAsync.mockRejectedValueOnce(noSignal);
  await act(signOut);
  await waitFor(() => expect(system.importances).toEqual({ chat: NONE }));

  await act(() => signIn({ token: "the next user's", user: { ...CAMPER, id: "next" } }));
  await waitFor(() => expect(channelsSent()).toEqual(["chat", "chat-1"]));
  expect(system.importances).toEqual({ chat: NONE, "chat-1": HIGH });

  await act(signOut);
  await waitFor(() => expect(system.importances).toEqual({}));
  warn.mockRestore();
  android.restore();
});
