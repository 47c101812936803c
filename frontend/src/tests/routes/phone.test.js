import { toPolyline } from "@campfern/common/line/polyline";
import { act, fireEvent, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import * as Location from "expo-location";
import { Linking, Platform } from "react-native";
import { animateToRegion } from "react-native-maps";

import App from "../../../App";
import { setPreferences } from "../../services/preferences";
import { queryClient } from "../../services/queryClient";
import { fakeServer } from "../support/fakeServer";

jest.mock("expo-linking", () => ({ createURL: () => "campfern://" }));
jest.mock("../../screens/explore/ExploreScreen", () => () => null);

const ROUTE = {
  polyline: toPolyline([
    [42.5, 1.5],
    [42.5, 1.6],
    [42.6, 1.6],
  ]),
  distanceM: 19_000,
  durationS: 1500,
  steps: [{ type: "left", street: "Lake Lane", pointIndex: 1, distanceM: 11_000, durationS: 900 }],
};
const GRANTED = { status: "granted", granted: true };

const fix = (latitude, longitude) => ({ coords: { latitude, longitude } });
const press = async (name) => userEvent.press(await screen.findByRole("button", { name }));

async function openRoute(travelMode) {
  await setPreferences({ onboarded: true, travelMode });
  Linking.getInitialURL.mockResolvedValue("campfern://route?lat=42.6&lon=1.6&name=Lakeside");
  Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getCurrentPositionAsync.mockResolvedValue(fix(42.5, 1.5));
  const requests = fakeServer({ "POST /routes": () => ({ data: ROUTE }) });
  await render(<App apiUrl="https://campfern.example" />);
  await screen.findByText("25 min");
  const layout = { y: 80, width: 390, height: 760 };
  await fireEvent(screen.getByTestId("route-room"), "layout", { nativeEvent: { layout } });
  await fireEvent(screen.getByLabelText("Map"), "layout", { nativeEvent: { layout } });
  await fireEvent(screen.getByTestId("map-view"), "mapReady");
  return requests;
}

afterEach(() => jest.restoreAllMocks());
afterAll(() => queryClient.clear());

test("the line lies over the tiles, and a map centred on the user follows them until they leave", async () => {
  const requests = await openRoute("car");
  const [casing, line] = screen.getAllByTestId("polyline").map(({ props }) => props);
  expect(line.coordinates[1]).toEqual({ latitude: 42.5, longitude: 1.6 });
  expect([casing.zIndex, line.zIndex]).toEqual([1, 2]);

  const [, onMove] = Location.watchPositionAsync.mock.lastCall;
  animateToRegion.mockClear();
  await act(() => onMove(fix(42.5, 1.51)));
  expect(screen.getByLabelText("You are here").props.coordinate.longitude).toBe(1.51);
  expect(animateToRegion).not.toHaveBeenCalled();

  await press("My location");
  const [region] = animateToRegion.mock.lastCall;
  await fireEvent(screen.getByTestId("map-view"), "regionChangeComplete", region);
  await act(() => onMove(fix(42.5, 1.52)));
  expect(animateToRegion.mock.lastCall[0].longitude).toBeGreaterThan(region.longitude);
  expect(requests.filter(({ url }) => url === "/routes")).toHaveLength(1);

  const watch = await Location.watchPositionAsync.mock.results.at(-1).value;
  await screen.unmount();
  await waitFor(() => expect(watch.remove).toHaveBeenCalled());
});

test("each phone's own navigation app takes over, or the user hears that there is none", async () => {
  await openRoute("foot");
  Linking.openURL.mockResolvedValueOnce().mockRejectedValueOnce(new Error("No activity found"));
  await press("Navigate");
  jest.replaceProperty(Platform, "OS", "android");
  await press("Navigate");
  expect(Linking.openURL.mock.calls.flat()).toEqual([
    "https://maps.apple.com/?daddr=42.600000,1.600000&dirflg=w",
    "geo:42.600000,1.600000?q=42.600000,1.600000",
  ]);
  expect(await screen.findByText(/No navigation app/)).toBeOnTheScreen();
});
