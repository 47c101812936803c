import { boxWidth } from "@campfern/common/geo";
import { Platform } from "react-native";

import { boxSeen, toPixel, toPosition } from "./camera";

// react-native-maps speaks in regions, which differ by platform. On iOS the latitude is the one at
// the middle of the screen. On Android it is the mean of the edges', and the width is simply east
// minus west: negative across the date line, and never more than the world.

/** At 360°, Android's west and east edges would be the same meridian. */
const MAX_WIDTH = 359;

export function regionOf(camera, size) {
  const box = boxSeen(camera, size);
  const [, south, , north] = box;
  return {
    latitude: Platform.OS === "android" ? (south + north) / 2 : camera.lat,
    longitude: camera.lon,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(boxWidth(box), MAX_WIDTH),
  };
}

export function cameraOf({ latitude, longitude: lon, latitudeDelta, longitudeDelta }, size) {
  const from = toPixel({ lat: latitude + latitudeDelta / 2, lon: 0 }, 0);
  const to = toPixel({ lat: latitude - latitudeDelta / 2, lon: longitudeDelta }, 0);
  if (Platform.OS !== "android") {
    return { lat: latitude, lon, zoom: Math.log2(size.width / (to.x - from.x)) };
  }
  const { lat } = toPosition({ x: 0, y: (from.y + to.y) / 2 }, 0);
  return { lat, lon, zoom: Math.log2(size.height / (to.y - from.y)) };
}
