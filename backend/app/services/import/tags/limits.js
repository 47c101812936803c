import { SIZE_LIMIT_RANGES } from "@campfern/common/campsite";

const METRES = { "": 1, m: 1, cm: 0.01, ft: 0.3048 };
const TONNES = { "": 1, t: 1, kg: 0.001 };

const hundredths = (number) => Math.round(number * 100) / 100;

function inUnits(text, units) {
  const [, feet, inches = 0] = text.match(/^(\d+)' ?(?:(\d+)")?$/) ?? [];
  if (feet) return (Number(feet) + inches / 12) * units.ft;
  const [, amount, unit] = text.toLowerCase().match(/^(\d+(?:[.,]\d\d?)?) ?([a-z]{0,2})$/) ?? [];
  return amount?.replace(",", ".") * units[unit];
}

/** A measure that no vehicle has is a slip, such as a length typed as the width. */
function measure(text, units, { min, max }) {
  const value = text && hundredths(inUnits(text, units));
  return value >= min && value <= max ? value : undefined;
}

export const limitsOf = (tags) => ({
  // "none" is no limit, and a bare "48" may be hours or days.
  maxStay: /\d ?\p{L}/u.test(tags.maxstay) ? tags.maxstay : undefined,
  maxHeightM: measure(tags.maxheight, METRES, SIZE_LIMIT_RANGES.maxHeightM),
  maxWidthM: measure(tags.maxwidth, METRES, SIZE_LIMIT_RANGES.maxWidthM),
  maxLengthM: measure(tags.maxlength, METRES, SIZE_LIMIT_RANGES.maxLengthM),
  maxWeightT: measure(tags.maxweight, TONNES, SIZE_LIMIT_RANGES.maxWeightT),
});
