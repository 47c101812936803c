import { boxContains, boxWidth } from "@campfern/common/geo";
import fc from "fast-check";
import { Platform } from "react-native";

import { cameraFor, MIN_ZOOM, pixelsBetween, viewOf } from "../../utils/map/camera";
import { pinsAtSpot, tally } from "../../utils/map/markers";
import { cameraOf, regionOf } from "../../utils/map/regions";
import { clusterTarget, countryTarget, linkedTarget } from "../../utils/map/targets";

const PHONE = { width: 390, height: 844 };
const UNDER_BARS = { ...PHONE, top: 160, bottom: 180 };
const BESIDE_PANEL = { width: 1280, height: 800, left: 400, bottom: 80 };

const between = (min, max) => fc.double({ min, max, noNaN: true });
const cameras = fc.record({ lat: between(-70, 70), lon: between(-180, 180), zoom: between(4, 19) });
const frames = fc.constantFrom(PHONE, UNDER_BARS, BESIDE_PANEL);
const forAll = (...property) => fc.assert(fc.property(...property), { seed: 7 });

afterEach(() => jest.restoreAllMocks());

test("a target ends up in the middle of the uncovered map, inside the area that is loaded", () => {
  forAll(cameras, frames, (target, frame) => {
    const view = viewOf(cameraFor(target, frame), frame);
    expect(pixelsBetween(view, target, target.zoom)).toBeLessThan(0.01);
    expect(boxContains(view.box, target)).toBe(true);
    expect(boxContains(view.area.box, target)).toBe(true);
    expect(boxWidth(view.area.box)).toBeGreaterThanOrEqual(boxWidth(view.box));
    expect(view.area.zoom).toBe(Math.round(target.zoom));
  });
});

test.each(["AD", "FR", "NO", "CL", "US", "FJ", "VA"])("all of %s fits between the bars", (code) => {
  const [west, south, east, north] = countryTarget(code).box;
  for (const frame of [UNDER_BARS, BESIDE_PANEL]) {
    const { box } = viewOf(cameraFor(countryTarget(code), frame), frame);
    expect(boxContains(box, { lat: south, lon: west })).toBe(true);
    expect(boxContains(box, { lat: north, lon: east })).toBe(true);
  }
});

test("a view across the date line has west > east, and one wider than the world is the world", () => {
  const [west, , east] = viewOf({ lat: -17, lon: 180, zoom: 8 }, PHONE).box;
  expect([Math.round(west), Math.round(east)]).toEqual([179, -179]);

  const world = viewOf(cameraFor({ lat: 90, lon: 100, zoom: 0 }, BESIDE_PANEL), BESIDE_PANEL);
  expect(world.zoom).toBe(MIN_ZOOM);
  expect(boxWidth(world.area.box)).toBe(360);
  expect(world.area.box[3]).toBeLessThanOrEqual(90);
});

test.each(["ios", "android"])(
  "on %s a region gives back the camera that it was made from",
  (os) => {
    jest.replaceProperty(Platform, "OS", os);
    forAll(cameras, (camera) => {
      const back = cameraOf(regionOf(camera, PHONE), PHONE);
      expect(back.zoom).toBeCloseTo(camera.zoom, 3);
      expect(pixelsBetween(back, camera, camera.zoom)).toBeLessThan(0.01);
    });
  },
);

test("Android's negative width across the date line is read as the same view", () => {
  jest.replaceProperty(Platform, "OS", "android");
  const region = regionOf({ lat: -17, lon: 179.9, zoom: 8 }, PHONE);
  const reported = { ...region, longitudeDelta: region.longitudeDelta - 360 };
  expect(cameraOf(reported, PHONE).zoom).toBeCloseTo(8);
});

test("a cluster is zoomed into by one step at least, and no further than pins need", () => {
  expect(cameraFor(clusterTarget({ bbox: [0, 40, 20, 50] }, 5), PHONE).zoom).toBe(6);
  expect(cameraFor(clusterTarget({ bbox: [5, 45, 5, 45] }, 5), PHONE).zoom).toBe(16);
  expect(cameraFor(clusterTarget({ bbox: [5, 45, 5, 45] }, 16), PHONE).zoom).toBe(17);
});

test("a link needs a place on Earth, and no zoom", () => {
  expect(linkedTarget({ lat: "0", lon: "-1.5" })).toEqual({ lat: 0, lon: -1.5, zoom: 12 });
  for (const params of [
    {},
    { lat: "", lon: "" },
    { lat: "91", lon: "0" },
    { lat: "1", lon: "x" },
  ]) {
    expect(linkedTarget(params)).toBeNull();
  }
});

test("the count is exact until a cluster lies across the edge", () => {
  const sites = [
    { lat: 1, lon: 1 },
    { lat: 20, lon: 1 },
  ];
  const cluster = { lat: 5, lon: 9, count: 122, bbox: [8, 4, 11, 6] };
  const markers = { sites, clusters: [cluster] };
  expect(tally(markers, [0, 0, 12, 10])).toEqual({ count: 123, exact: true });
  expect(tally(markers, [0, 0, 10, 10])).toEqual({ count: 120, exact: false });
});

test("pins share a spot when they overlap, also across the date line", () => {
  const [west, east, far] = [179.99999, -179.99999, 179.9].map((lon, id) => ({ id, lat: 0, lon }));
  expect(pinsAtSpot(east, [west, east, far], 16)).toEqual([east, west]);
});
