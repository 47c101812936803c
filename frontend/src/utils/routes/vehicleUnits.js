import { VEHICLE_MEASURES } from "@campfern/common/vehicle";

import { dotted } from "../format";

const METRES_PER_INCH = 0.0254;
const TONNES_PER_POUND = 0.00045359237;

const rounded = (value, decimals) => Math.round(value * 10 ** decimals) / 10 ** decimals;

/**
 * A vehicle is kept in metres and tonnes. Each unit has the `parts` that it is written in, and can
 * `split` a kept value into them and `join` them again.
 */
export const UNITS = {
  m: { parts: ["m"], split: (metres) => [rounded(metres, 3)], join: ([metres]) => metres },
  ft: {
    parts: ["ft", "in"],
    split(metres) {
      const inches = Math.round(metres / METRES_PER_INCH);
      return [Math.floor(inches / 12), inches % 12];
    },
    join: ([feet, inches]) => rounded((feet * 12 + inches) * METRES_PER_INCH, 2),
  },
  t: { parts: ["t"], split: (tonnes) => [rounded(tonnes, 3)], join: ([tonnes]) => tonnes },
  lb: {
    parts: ["lb"],
    split: (tonnes) => [Math.round(tonnes / TONNES_PER_POUND)],
    join: ([pounds]) => rounded(pounds * TONNES_PER_POUND, 4),
  },
};

/** The measures that share a choice of unit. */
export const UNIT_GROUPS = {
  size: { units: ["m", "ft"], measures: ["heightM", "widthM", "lengthM"] },
  weight: { units: ["t", "lb"], measures: ["weightT"] },
};

export const usualUnits = (country) =>
  country === "US" ? { size: "ft", weight: "lb" } : { size: "m", weight: "t" };

export const unitOf = (measure, units) => (measure === "weightT" ? units.weight : units.size);

/** Such as "3.2 m high · 3.5 t". `wording` is `{ t, format }`. */
export function vehicleText(vehicle, units, { t, format }) {
  function describe(measure) {
    const { parts, split } = UNITS[unitOf(measure, units)];
    const size = split(vehicle[measure])
      .flatMap((value, index) =>
        value ? [format.number(value), t(`vehicle.symbols.${parts[index]}`)] : [],
      )
      .join("\u00a0");
    return measure === "weightT" ? size : t(`vehicle.described.${measure}`, { size });
  }
  return dotted(...VEHICLE_MEASURES.filter((measure) => vehicle[measure]).map(describe));
}
