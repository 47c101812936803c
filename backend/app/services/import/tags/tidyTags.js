import { tidyText } from "@campfern/common/text";

/** OpenStreetMap allows 255 characters. This leaves room for a description from another source. */
const MAX_VALUE_LENGTH = 2000;

/** The tags with their values as they can be stored, less those that are blank or overlong. */
export function tidyTags(rawTags) {
  const tags = {};
  for (const key in rawTags) {
    const value = rawTags[key].length <= MAX_VALUE_LENGTH && tidyText(rawTags[key]).normalize();
    if (value) tags[key] = value;
  }
  return tags;
}

/**
 * A copy without undefined values, to keep. A string cut from a larger one holds on to all of it, so
 * without the copy the names alone would keep the whole file in memory.
 */
export const detached = (value) => JSON.parse(JSON.stringify(value));
