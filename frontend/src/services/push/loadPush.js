import { isRunningInExpoGo } from "expo";
import { Platform } from "react-native";

/** Null where no push can arrive: in browsers, and in Expo Go. */
export const loadPush =
  Platform.OS === "web" || isRunningInExpoGo() ? null : () => import("./phonePush");
