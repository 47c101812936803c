import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { failAs, PhotoError } from "./PhotoError";

const IMAGES = { mediaTypes: ["images"] };
const DENIED = { denied: true };

/** Each resolves to the picker's `{ assets }`, which are null if it was closed, or to `{ denied }`. */
export const PHOTO_SOURCES = {
  async camera() {
    if (!(await requestCameraPermissionsAsync()).granted) return DENIED;
    return launchCameraAsync(IMAGES).catch((error) => {
      // Up to Android 9 the camera asks for storage too.
      if (error.code === "ERR_USER_REJECTED_PERMISSIONS") return DENIED;
      throw new PhotoError("photos.noCamera", error);
    });
  },

  // The system's picker needs no permission. Browsers and some phones ignore its limit.
  library: (room) =>
    launchImageLibraryAsync({
      ...IMAGES,
      allowsMultipleSelection: room > 1,
      selectionLimit: room,
      orderedSelection: true,
    }).catch(failAs("photos.unreadable")),
};
