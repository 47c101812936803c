import { tidyText } from "@campfern/common/text";

/** OpenStreetMap allows 255 characters. This leaves room for a description from another source. */
const MAX_VALUE_LENGTH = 2000;

/** The tags with their values as they can be stored, less those that are blank or overlong. */
export function tidyTags(rawTags) {
  // Hardly two sites have the same keys, and for such objects a bare dictionary is much quicker.
  const tags = Object.create(null);
  for (const key in rawTags) {
    const value = rawTags[key].length <= MAX_VALUE_LENGTH && tidyText(rawTags[key]).normalize();
    if (value) tags[key] = value;
  }
  return tags;
}

/**
 * A copy to keep. A string cut from a larger one holds on to all of it, so without the copy the names
 * alone would keep the whole file in memory.
 */
export const detached = (value) => JSON.parse(JSON.stringify(value));
