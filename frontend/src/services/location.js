import { distanceM } from "@campfern/common/geo";
import * as Location from "expo-location";
import pTimeout from "p-timeout";
import { createStore } from "zustand";

const FIX_TIME_LIMIT_MS = 15_000;
const RECENT_FIX_MS = 10 * 60_000;
const FRESH_FIX_MS = 30_000;
/** Fixes wander this far while a phone lies still, and each new position starts the List again. */
const JITTER_M = 50;

/** `status` is "checking", "undetermined", "granted" or "denied". A position is never stored. */
export const locationStore = createStore(() => ({
  status: "checking",
  position: null,
  locating: false,
}));

function publishFix({ coords: { latitude: lat, longitude: lon } }) {
  const { status, position } = locationStore.getState();
  const moved = !position || distanceM(position, { lat, lon }) > JITTER_M;
  if (status === "granted" && moved) locationStore.setState({ position: { lat, lon } });
}

async function readFix({ mayShowUserSettingsDialog }) {
  const recent = await Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS });
  if (recent && !locationStore.getState().position) publishFix(recent);
  const fix = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog,
    // Without this, a browser hands back its first fix for ever.
    maximumAge: FRESH_FIX_MS,
  });
  publishFix(fix);
}

/** Gives the best position to be had in time, or null. A fix that comes later is still used. */
export async function locate({ mayShowUserSettingsDialog = false } = {}) {
  locationStore.setState({ locating: true });
  const fix = readFix({ mayShowUserSettingsDialog });
  await Promise.allSettled([pTimeout(fix, { milliseconds: FIX_TIME_LIMIT_MS })]);
  locationStore.setState({ locating: false });
  return locationStore.getState().position;
}

async function publishPermission(pendingAnswer) {
  // Some browsers cannot be asked at all.
  const answer = await pendingAnswer.catch(() => ({ status: "denied", canAskAgain: false }));
  const { status } = answer;
  locationStore.setState(
    status === "granted" ? { status, locating: true } : { status, position: null },
  );
  return answer;
}

/** Shows the system's question, if it may still be asked. When it is granted, call `locate`. */
export const askForLocation = () => publishPermission(Location.requestForegroundPermissionsAsync());

/** Asks nothing. It also notices a permission that was changed in the system's settings. */
export async function refreshLocation() {
  const { status } = await publishPermission(Location.getForegroundPermissionsAsync());
  if (status === "granted") await locate();
}
