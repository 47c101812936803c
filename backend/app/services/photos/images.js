import { PHOTO_LIMITS } from "@campfern/common/community";
import pLimit from "p-limit";
import sharp from "sharp";

import { invalid } from "../../core/errors.js";

const MAX_PIXELS = 64_000_000;
// Optimising saves a few bytes in a hundred, but holds the whole image in memory that is never given back.
const FULL = { ...PHOTO_LIMITS, optimiseCoding: false };
const THUMBNAIL = { side: 480, quality: 0.7, optimiseCoding: true };

// sharp would also open SVG, TIFF and more. Their decoders never even see an upload.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({ operation: ["Jpeg", "Png", "Webp"].map((name) => `VipsForeignLoad${name}`) });
sharp.cache(false);

/** Decoding shares Node's four threads with every file read, and takes memory by the pixel. */
const takingTurns = pLimit(2);

const fittedTo = ({ side, quality, optimiseCoding }, image) =>
  image
    .resize(side, side, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: quality * 100, optimiseCoding })
    .toBuffer({ resolveWithObject: true });

async function prepare(file) {
  // Some phones write JPEGs that draw a warning and are fine.
  const options = { autoOrient: true, failOn: "error", limitInputPixels: MAX_PIXELS };
  const upright = sharp(file, options).flatten({ background: "white" });
  const { data: full, info } = await fittedTo(FULL, upright);
  const { data: thumbnail } = await fittedTo(THUMBNAIL, sharp(full));
  return { full, thumbnail, width: info.width, height: info.height };
}

/** An uploaded file as two upright sRGB JPEGs with no metadata: `{ full, thumbnail, width, height }`. */
export async function prepareImage(file) {
  try {
    return await takingTurns(prepare, file);
  } catch (error) {
    throw /pixel limit/.test(error.message)
      ? invalid({ file: "rules.tooManyPixels" }, "An image may have up to 64 million pixels.")
      : invalid({ file: "rules.notAnImage" }, "Each file must be a whole JPEG, PNG or WebP image.");
  }
}
