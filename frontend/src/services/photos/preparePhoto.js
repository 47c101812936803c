import { PHOTO_LIMITS } from "@campfern/common/community";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { Platform } from "react-native";

import { photoFiles } from "../../database/photoFiles";
import { newId } from "../../utils/newId";
import { failAs, PhotoError } from "./PhotoError";

// More than any phone's camera takes.
const ABSURD_PIXELS = 250_000_000;
const MAY_BE_TRANSPARENT = ["image/png", "image/webp", "image/gif"];

/** A JPEG has no transparency, and a canvas would make it black. Only browsers have `extent`. */
function layOnWhite(context, { width, height }) {
  const scale = Math.min(1, PHOTO_LIMITS.side / Math.max(width, height));
  const scaled = (length) => Math.max(1, Math.round(length * scale));
  context.extent({ backgroundColor: "white", width: scaled(width), height: scaled(height) });
}

/** Android cannot lay a picture on white. A WebP keeps the transparency for the server to fill. */
const formatFor = ({ mimeType }) =>
  Platform.OS === "android" && MAY_BE_TRANSPARENT.includes(mimeType)
    ? SaveFormat.WEBP
    : SaveFormat.JPEG;

async function compress(picked) {
  // Bounds shrink it while it is decoded, whichever way up it is, and never enlarge it.
  const bounds = { maxWidth: PHOTO_LIMITS.side, maxHeight: PHOTO_LIMITS.side };
  const context = ImageManipulator.manipulate(picked.uri, bounds);
  let image;
  try {
    if (Platform.OS === "web") layOnWhite(context, picked);
    image = await context.renderAsync();
    return await image.saveAsync({ format: formatFor(picked), compress: PHOTO_LIMITS.quality });
  } finally {
    image?.release();
    context.release();
  }
}

/** Compresses a picker's asset and keeps it on the device. Resolves to `{ id, width, height }`. */
export async function preparePhoto(userId, picked) {
  if (picked.width * picked.height > ABSURD_PIXELS) throw new PhotoError("rules.tooManyPixels");
  const { uri, width, height } = await compress(picked).catch(failAs("photos.unreadable"));
  const id = newId();
  const bytes = await photoFiles.keep(userId, id, uri).catch(failAs("photos.noSpace"));
  if (bytes > PHOTO_LIMITS.bytes) {
    await photoFiles.remove(userId, id);
    throw new PhotoError("photos.tooLarge");
  }
  return { id, width, height };
}
