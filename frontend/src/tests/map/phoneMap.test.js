import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { createRef } from "react";
import { Platform } from "react-native";
import { animateToRegion } from "react-native-maps";
import { version } from "react-native-maps/package.json";
import { makeMutable } from "react-native-reanimated";

import SitePin from "../../components/map/SitePin";
import TileMap from "../../components/map/TileMap";
import { rememberAccount } from "../../services/account/accountStore";
import { setServerOrigin } from "../../services/api/client";
import { CAMPER } from "../support/fakeServer";

const ANDORRA = { lat: 42.5, lon: 1.5, zoom: 11 };
const SITE = { id: "fern", name: "Fern Hollow", lat: 42.51, lon: 1.52, tents: true };

const mapView = () => screen.getByTestId("map-view");
const layOut = (element, layout) => fireEvent(element, "layout", { nativeEvent: { layout } });

async function openMap(props) {
  await render(<TileMap initialTarget={ANDORRA} {...props} />);
  await layOut(screen.getByLabelText("Map"), { width: 390, height: 844 });
}

beforeAll(() => setServerOrigin("https://campfern.example"));
afterEach(() => jest.restoreAllMocks());

test("this is the react-native-maps whose native source these tests were written from", () => {
  expect(version).toBe("1.29.11");
});

test.each([
  ["android", "none"],
  ["ios", "standard"],
])("on %s only our tiles show, with their credit", async (os, mapType) => {
  jest.replaceProperty(Platform, "OS", os);
  await openMap();

  expect(mapView().props).toMatchObject({
    mapType,
    toolbarEnabled: false,
    moveOnMarkerPress: false,
    // A turned or tilted map's region no longer says what its zoom is.
    rotateEnabled: false,
    pitchEnabled: false,
  });
  const tiles = screen.getByTestId("url-tile").props;
  expect(tiles).toMatchObject({
    urlTemplate: "https://campfern.example/api/v1/tiles/{z}/{x}/{y}.png",
    shouldReplaceMapContent: true,
    maximumNativeZ: 19,
  });
  // With a maximum age, reading a cached tile would no longer mark it as recently used.
  expect(tiles.tileCacheMaxAge).toBeUndefined();
  expect(screen.getByRole("link", { name: "© OpenStreetMap contributors" })).toBeVisible();
});

test("offline, only a user with Plus has a layer that can read the cache", async () => {
  const layer = () => screen.getByTestId("url-tile");
  const expireOn = (expiresAt) =>
    act(() =>
      rememberAccount({ token: "secret", user: { ...CAMPER, entitlement: { expiresAt } } }),
    );
  await expireOn("2099-01-01");
  await openMap();
  await act(() => onlineManager.setOnline(false));
  const unlocked = layer();
  expect(unlocked.props).toMatchObject({ offlineMode: true, tileCachePath: "/cache/tiles" });

  await expireOn("2020-01-01");
  expect(unlocked).not.toBeOnTheScreen();
  expect(layer()).toHaveProp("offlineMode", true);
  expect(layer()).not.toHaveProp("tileCachePath");

  await act(() => onlineManager.setOnline(true));
  expect(layer().props).toMatchObject({ offlineMode: false, tileCachePath: "/cache/tiles" });
});

test.each([
  ["android", { mapPadding: { top: 0, right: 0, bottom: 200, left: 90 } }],
  ["ios", { appleLogoInsets: { bottom: 204, left: 102 }, legalLabelInsets: { bottom: 209 } }],
])(
  "on %s the maker's logo is clear of the sheet, and the view is still true",
  async (os, props) => {
    jest.replaceProperty(Platform, "OS", os);
    const onViewChange = jest.fn();
    await openMap({ insets: { top: 100, bottom: 200, start: 90 }, onViewChange });
    expect(mapView().props).toMatchObject(props);

    // Android's region is that of the padded map, and that of iOS reaches under the sheet.
    const { initialRegion } = mapView().props;
    const [, uncoveredSouth] = onViewChange.mock.lastCall[0].box;
    const south = initialRegion.latitude - initialRegion.latitudeDelta / 2;
    expect(uncoveredSouth - south < 1e-6).toBe(os === "android");

    await fireEvent(mapView(), "regionChangeComplete", initialRegion);
    const [{ lat, lon, zoom }] = onViewChange.mock.lastCall;
    expect([lat, lon, zoom]).toEqual(
      Object.values(ANDORRA).map((value) => expect.closeTo(value, 4)),
    );
  },
);

test("Apple's marks follow a sheet that is raised, and the view stays as it was", async () => {
  const [cover, onViewChange] = [makeMutable(200), jest.fn()];
  await openMap({ insets: { bottom: 200 }, cover, onViewChange });
  await fireEvent(mapView(), "mapReady");

  await act(() => cover.set(450));
  await waitFor(() => expect(mapView().props.appleLogoInsets.bottom).toBe(454));
  expect(mapView().props.legalLabelInsets.bottom).toBe(459);
  expect(onViewChange).toHaveBeenCalledTimes(1);
  expect(animateToRegion).not.toHaveBeenCalled();
});

test("the first view is reported without waiting for the map, and a move waits until it is ready", async () => {
  const [ref, onViewChange] = [createRef(), jest.fn()];
  await openMap({ ref, onViewChange });
  expect(onViewChange.mock.lastCall[0]).toMatchObject({ lat: expect.closeTo(42.5), zoom: 11 });

  await act(() => ref.current.show({ lat: -17, lon: 180, zoom: 8 }));
  expect(animateToRegion).not.toHaveBeenCalled();
  await fireEvent(mapView(), "mapReady");
  await fireEvent(mapView(), "regionChangeComplete", animateToRegion.mock.lastCall[0]);
  const unmeasured = { latitude: 0, longitude: 0, latitudeDelta: 0, longitudeDelta: 0 };
  await fireEvent(mapView(), "regionChangeComplete", unmeasured);

  const [{ box, area }] = onViewChange.mock.lastCall;
  expect(box.map(Math.round)).toEqual([179, -19, -179, -15]);
  expect(area.zoom).toBe(8);
});

test("a pin is redrawn only until it is laid out, and again when it is chosen", async () => {
  const onPress = jest.fn();
  const pin = () => screen.getByRole("button", { name: SITE.name });
  await openMap({ children: <SitePin site={SITE} onPress={onPress} /> });

  expect(pin()).toHaveProp("tracksViewChanges", true);
  await layOut(pin().children[0], { width: 44, height: 44 });
  expect(pin().props).toMatchObject({
    tracksViewChanges: false,
    anchor: { x: 0.5, y: 1 },
    centerOffset: { x: 0, y: -22 },
    // A marker's press would otherwise bubble up as a press on the map.
    stopPropagation: true,
  });

  await fireEvent.press(pin());
  expect(onPress).toHaveBeenCalledWith(SITE);

  await screen.rerender(
    <TileMap initialTarget={ANDORRA}>
      <SitePin site={SITE} onPress={onPress} chosen />
    </TileMap>,
  );
  expect(pin()).toHaveProp("tracksViewChanges", true);
});
