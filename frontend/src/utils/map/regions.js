import { boxWidth } from "@campfern/common/geo";
import { Platform } from "react-native";

import { boxSeen, cameraAtPixel, clearOffset, toPixel, viewOf } from "./camera";

// react-native-maps speaks in regions, which differ by platform. On iOS the latitude is the one at
// the middle of the screen. On Android it is the mean of the edges', and the width is simply east
// minus west: negative across the date line, and never more than the world. It also leaves out the
// covered edges of the `frame`, which are the map's padding there.

/** At 360°, Android's west and east edges would be the same meridian. */
const MAX_WIDTH = 359;

export function regionOf(camera, frame) {
  const box = boxSeen(camera, frame);
  const [, south, , north] = box;
  return {
    latitude: Platform.OS === "android" ? (south + north) / 2 : camera.lat,
    longitude: viewOf(camera, frame).lon,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(boxWidth(box), MAX_WIDTH),
  };
}

export function cameraOf({ latitude, longitude: lon, latitudeDelta, longitudeDelta }, frame) {
  const from = toPixel({ lat: latitude + latitudeDelta / 2, lon: 0 }, 0);
  const to = toPixel({ lat: latitude - latitudeDelta / 2, lon: longitudeDelta }, 0);
  if (Platform.OS !== "android") {
    return { lat: latitude, lon, zoom: Math.log2(frame.width / (to.x - from.x)) };
  }
  const zoom = Math.log2((frame.height - (frame.bottom ?? 0)) / (to.y - from.y));
  const middle = { x: toPixel({ lat: 0, lon }, zoom).x, y: ((from.y + to.y) / 2) * 2 ** zoom };
  const offset = clearOffset(frame);
  return cameraAtPixel({ x: middle.x - offset.x, y: middle.y - offset.y }, zoom);
}
