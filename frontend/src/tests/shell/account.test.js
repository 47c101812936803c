import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import sqliteStorage from "expo-sqlite/kv-store";

import { keyValue } from "../../database/keyValue";
import { savedToken } from "../../database/savedToken";
import { accountStore, forgetAccount, restoreAccount } from "../../services/account/accountStore";
import { refreshAccount, signIn, signOut } from "../../services/account/session";
import { queryClient } from "../../services/queryClient";
import { CAMPER, fakeServer } from "../support/fakeServer";

const DAY = 86_400_000;

const account = () => accountStore.getState();
const paidFor = (days) => ({
  ...CAMPER,
  entitlement: { expiresAt: new Date(Date.now() + days * DAY).toISOString() },
});
const plainStorage = async () =>
  String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function coldStart() {
  accountStore.setState(accountStore.getInitialState());
  await restoreAccount();
}

beforeEach(async () => {
  jest.useFakeTimers();
  fakeServer();
  await forgetAccount();
});

test("the token is in the keychain alone, and a cold start with no network is signed in", async () => {
  const user = paidFor(3);
  await signIn({ token: "secret", user });
  expect(await SecureStore.getItemAsync("campfern.token")).toBe("secret");
  expect(await plainStorage()).not.toContain("secret");

  await coldStart();
  await refreshAccount();
  expect(account()).toMatchObject({ token: "secret", user, isPlus: true });
});

test("a token that outlived a reinstall is thrown away", async () => {
  await signIn({ token: "secret", user: CAMPER });
  await AsyncStorage.clear();
  await coldStart();
  expect(account().user).toBeNull();
  expect(await savedToken.get()).toBeNull();
});

test("Plus ends at the cached expiry, however far off that is", async () => {
  await signIn({ token: "secret", user: paidFor(365) });
  jest.advanceTimersByTime(365 * DAY - 1);
  expect(account().isPlus).toBe(true);
  jest.advanceTimersByTime(1);
  expect(account().isPlus).toBe(false);
});

test("signing out with no network leaves nothing for the next account", async () => {
  queryClient.setQueryData(["public"], "seen as a guest");
  await signIn({ token: "secret", user: CAMPER });
  expect(queryClient.getQueryData(["public"])).toBe("seen as a guest");
  queryClient.setQueryData(["private"], "Robin's");

  await signOut();
  expect(queryClient.getQueryData(["private"])).toBeUndefined();
  expect(await savedToken.get()).toBeNull();
  expect(await plainStorage()).not.toContain(CAMPER.email);
});

test("an answer that arrives after a sign-out does not sign the user back in", async () => {
  await signIn({ token: "secret", user: CAMPER });
  fakeServer({ "GET /me": () => signOut().then(() => ({ data: CAMPER })) });
  await refreshAccount();
  await coldStart();
  expect(account().user).toBeNull();
});

test("the key-value store keeps JSON, lists keys in order and survives a damaged value", async () => {
  await keyValue.set("route.2", { points: [[1, 2]] });
  await keyValue.set("route.1", false);
  await sqliteStorage.setItem("campfern.damaged", '{"poi');

  expect(await keyValue.keys("route.")).toEqual(["route.1", "route.2"]);
  expect(await keyValue.get("route.2")).toEqual({ points: [[1, 2]] });
  expect(await keyValue.get("route.1")).toBe(false);
  expect(await keyValue.get("damaged")).toBeNull();
  await keyValue.remove("route.2");
  expect(await keyValue.get("route.2")).toBeNull();
});
