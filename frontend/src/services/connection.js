import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import { Platform } from "react-native";

export const isOnline = () => onlineManager.isOnline();

/** Calls `listener(online)` at each change, and returns the function that stops it. */
export const onConnectionChange = (listener) => onlineManager.subscribe(listener);

export function watchConnection(healthUrl) {
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    // Android's own verdict is whether it can reach Google, which some networks never allow.
    useNativeReachability: false,
    // A server that says its database is down has still been reached.
    reachabilityTest: async ({ status }) => status === 200 || status === 503,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // While a probe is under way, reachability is null and the last finding stands.
      if (isConnected === false || isInternetReachable === false) setOnline(false);
      else if (isInternetReachable) setOnline(true);
    }),
  );
  if (Platform.OS !== "web") return;
  // Where there is a navigator.connection, NetInfo listens only to that, and it misses changes.
  for (const change of ["online", "offline"])
    window.addEventListener(change, () => NetInfo.refresh());
}

/** A call often learns of a change before the next probe is due. */
export function reportContact(answered) {
  if (answered !== isOnline()) NetInfo.refresh();
}
