import * as Location from "expo-location";

const WHILE_TRAVELLING = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 10,
  timeInterval: 2000,
  mayShowUserSettingsDialog: false,
  // Browsers read only this one.
  enableHighAccuracy: true,
};

/** Calls `onMove({ lat, lon })` as the device moves, and returns the function that stops it. */
export function watchPosition(onMove) {
  const watching = Location.watchPositionAsync(WHILE_TRAVELLING, ({ coords }) =>
    onMove({ lat: coords.latitude, lon: coords.longitude }),
  )
    // With location switched off there is nothing to watch.
    .catch(() => null);
  return () => void watching.then((watch) => watch?.remove());
}
