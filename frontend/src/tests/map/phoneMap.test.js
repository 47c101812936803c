import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Platform } from "react-native";
import { animateToRegion } from "react-native-maps";
import { version } from "react-native-maps/package.json";

import SitePin from "../../components/map/SitePin";
import TileMap from "../../components/map/TileMap";
import { setServerOrigin } from "../../services/api/client";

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

test("the tile layer's offline mode follows the connection", async () => {
  await openMap();
  for (const online of [false, true]) {
    await act(() => onlineManager.setOnline(online));
    expect(screen.getByTestId("url-tile")).toHaveProp("offlineMode", !online);
  }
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
