import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { photoFiles } from "../../database/photoFiles";
import { forgetOpenPick, readOpenPick } from "./openPick";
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

/** What was picked for `screen` while Android ended the app, as `{ assets, room }`. It is given once. */
export async function recoverPick(userId, screen) {
  const pick = await readOpenPick(userId);
  if (JSON.stringify(pick?.screen) !== JSON.stringify(screen)) return null;
  await forgetOpenPick(userId);
  // The picker keeps a result only if Android closed the app's screen in good order. When it kills
  // the whole process, all that is left is the file that the camera wrote.
  const shots = pick.source === "camera" ? photoFiles.pickedSince(pick.openedAt) : [];
  const pending = await getPendingResultAsync().catch(failAs("photos.unreadable"));
  // A result is a copy of that file.
  if (pending?.assets) shots.forEach(photoFiles.dropPicked);
  return { assets: pending?.assets ?? shots.map((uri) => ({ uri })), room: pick.room };
}
