import { NavigationContext } from "@react-navigation/native";
import { act, fireEvent, render, renderHook, screen } from "@testing-library/react-native";
import { BackHandler, Linking, Platform } from "react-native";
import { animateToRegion } from "react-native-maps";

import App from "../../../App";
import useBackPress from "../../hooks/useBackPress";
import { locationStore } from "../../services/location";
import { setPreferences } from "../../services/preferences";
import { queryClient } from "../../services/queryClient";
import { fakeServer } from "../support/fakeServer";

jest.mock("expo-linking", () => ({ createURL: () => "campfern://" }));

const PIN = { id: "fern", name: "Fern Hollow", lat: 42.54, lon: 1.59, tents: true, ratingAvg: 4.5 };
const LYON = { lat: 45.76, lon: 4.83 };

async function openExplore() {
  await setPreferences({ onboarded: true, homeCountry: "AD" });
  Linking.getInitialURL.mockResolvedValue(null);
  fakeServer({ "GET /campsites/map": () => ({ data: { sites: [PIN], clusters: [] } }) });
  await render(<App apiUrl="https://campfern.example" />);
  const [map] = (await screen.findAllByLabelText("Map")).filter(({ props }) => props.onLayout);
  await fireEvent(map, "layout", { nativeEvent: { layout: { width: 390, height: 844 } } });
  await fireEvent(screen.getByTestId("map-view"), "mapReady");
  await screen.findByText("1 campsite");
}

const findPosition = () => act(() => locationStore.setState({ status: "granted", position: LYON }));

afterEach(() => jest.restoreAllMocks());
afterAll(() => queryClient.clear());

test("a late first position moves the map from the home country", async () => {
  await openExplore();
  await findPosition();
  expect(animateToRegion.mock.lastCall[0].longitude).toBeCloseTo(LYON.lon);
});

test("a late first position leaves a map that the user has moved", async () => {
  await openExplore();
  const region = { latitude: 42.6, longitude: 1.6, latitudeDelta: 0.1, longitudeDelta: 0.06 };
  await fireEvent(screen.getByTestId("map-view"), "regionChangeComplete", region);
  await findPosition();
  expect(animateToRegion).not.toHaveBeenCalled();
});

test("a preview needs no answer from the server, and a press on the map closes it", async () => {
  await openExplore();
  await fireEvent.press(screen.getByRole("button", { name: PIN.name }));
  expect(screen.getByLabelText("Rated 4.5 out of 5")).toBeOnTheScreen();

  const coordinate = { latitude: 42.5, longitude: 1.5 };
  await fireEvent.press(screen.getByTestId("map-view"), { nativeEvent: { coordinate } });
  expect(screen.queryByLabelText("Chosen campsite")).toBeNull();
});

test("Android's back button closes what is open before it leaves the screen", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const [onBack, remove] = [jest.fn(), jest.fn()];
  const listen = jest.spyOn(BackHandler, "addEventListener").mockReturnValue({ remove });
  const focused = { isFocused: () => true, addListener: () => () => {} };
  const { rerender } = await renderHook((open) => useBackPress(open, onBack), {
    initialProps: true,
    wrapper: (props) => <NavigationContext value={focused} {...props} />,
  });

  const [, pressBack] = listen.mock.lastCall;
  expect(pressBack()).toBe(true);
  expect(onBack).toHaveBeenCalled();
  await rerender(false);
  expect(remove).toHaveBeenCalled();
});
