import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { forgetAccount } from "../../services/account/accountStore";
import { setPreferences } from "../../services/preferences";
import { queryClient } from "../../services/queryClient";
import { ANSWERS, coldStart, press, signInWithPlusFor } from "../favourites/phone";
import { CAMPER } from "../support/fakeServer";

jest.mock("expo-linking", () => ({ createURL: () => "campfern://" }));

const listen = jest.spyOn(BackHandler, "addEventListener");
const pressBack = () => act(listen.mock.lastCall[1]);
const becomeAndroid = () => jest.replaceProperty(Platform, "OS", "android");

beforeAll(() => setPreferences({ onboarded: true }));
afterAll(async () => {
  await forgetAccount();
  queryClient.clear();
});

test("Android's back button goes from the code to the address, which is still there", async () => {
  await coldStart("sign-in", { online: true, answers: { "POST /auth/code": () => ({}) } });
  await userEvent.paste(await screen.findByLabelText(/mail address/), CAMPER.email);
  becomeAndroid();
  await press(/code/);
  await screen.findByRole("button", { name: "Continue" });

  await pressBack();
  expect(screen.getByDisplayValue(CAMPER.email)).toBeOnTheScreen();
});

test("Android's back button closes a preview before it leaves a collection's map", async () => {
  await signInWithPlusFor(3_600_000);
  await coldStart("collections/summer?view=map", { online: true, answers: ANSWERS });
  const layout = { width: 390, height: 640 };
  await fireEvent(await screen.findByLabelText("Map"), "layout", { nativeEvent: { layout } });
  becomeAndroid();
  await fireEvent.press(await screen.findByLabelText("Old Mill"));
  await screen.findByText("Old Mill");

  await pressBack();
  expect(screen.queryByText("Old Mill")).toBeNull();
  expect(screen.getByLabelText("Old Mill")).toBeOnTheScreen();
});
