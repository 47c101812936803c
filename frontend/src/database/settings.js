import AsyncStorage from "@react-native-async-storage/async-storage";

import { jsonStore } from "./jsonStore";

/** For small values only: on Android it holds 6 MB in all. Larger ones go to `keyValue`. */
export const settings = jsonStore(AsyncStorage);

export const RECENT_PLACES = "recentPlaces";
