import Constants from "expo-constants";
import { Platform } from "react-native";

/** The API runs on the computer that served the app, so a phone finds it with nothing to set. */
export function findApi() {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  const origin =
    Platform.OS === "web" ? window.location.origin : `http://${Constants.expoConfig.hostUri}`;
  // Without a port of its own, the API itself is serving an export of the app.
  const port = process.env.EXPO_PUBLIC_API_PORT;
  return port ? `http://${new URL(origin).hostname}:${port}` : origin;
}
