import { act, fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { BackHandler, Linking, Platform } from "react-native";

import App from "../../../App";
import { rememberAccount } from "../../services/account/accountStore";
import { setPreferences } from "../../services/preferences";
import { queryClient } from "../../services/queryClient";
import { regionOf } from "../../utils/map/regions";
import { CAMPER, fakeServer } from "../support/fakeServer";

jest.mock("expo-linking", () => ({ createURL: () => "campfern://" }));
jest.mock("../../screens/explore/ExploreScreen", () => () => null);

const SIZE = { width: 390, height: 640 };

const press = async (name) => userEvent.press(await screen.findByRole("button", { name }));

async function layOutMap() {
  await fireEvent(await screen.findByLabelText("Map"), "layout", { nativeEvent: { layout: SIZE } });
}

const restOn = (camera) =>
  fireEvent(screen.getByTestId("map-view"), "regionChangeComplete", regionOf(camera, SIZE));

afterAll(() => queryClient.clear());

test("the pin is where the phone's map rests, and Android's back button gives up a move", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  fakeServer();
  await setPreferences({ onboarded: true });
  await rememberAccount({ token: "token", user: CAMPER });
  Linking.getInitialURL.mockResolvedValue("campfern://suggest?lat=42.5&lon=1.5&zoom=9");
  await render(<App apiUrl="https://campfern.example" />);
  await layOutMap();
  expect(screen.getByRole("button", { name: "Zoom in to place the pin" })).toBeOnTheScreen();
  expect(screen.queryByText("Put the pin here")).toBeNull();

  await restOn({ lat: 42.54321, lon: 1.51234, zoom: 15.4 });
  await press("Put the pin here");
  expect(await screen.findByText(/42\.54321, 1\.51234/)).toBeOnTheScreen();

  jest.replaceProperty(Platform, "OS", "android");
  await press("Move the pin");
  await layOutMap();
  await restOn({ lat: 42.55, lon: 1.51234, zoom: 16 });
  expect(screen.getByText(/^Moved /)).toBeOnTheScreen();
  const [, pressBack] = listen.mock.lastCall;
  await act(pressBack);
  expect(screen.getByText(/42\.54321, 1\.51234/)).toBeOnTheScreen();
});
