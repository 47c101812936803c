import { typedNumber } from "@campfern/common/schemas/fields";
import { asciiDigits } from "@campfern/common/text";
import { statedVehicle, VEHICLE_MEASURES, VEHICLE_RANGES } from "@campfern/common/vehicle";
import * as z from "zod";

import { unitOf, UNITS } from "./vehicleUnits";

// The form holds `units`, and what is typed for each measure by part: { m: "3,2", ft: "", in: "" }.

const amount = typedNumber({ min: 0, max: Infinity });

function readPart(typed = "", part) {
  const figure = asciiDigits(typed)
    .trim()
    .replace(new RegExp(`(\\d)\\s*${part}s?$`, "i"), "$1");
  // Only pounds run to thousands, so only there is 7,700 not 7.7.
  const plain = part === "lb" ? figure.replace(/[\s,.'’٬](?=\d{3}$)/, "") : figure;
  return plain ? (amount.safeParse(plain).data ?? NaN) : null;
}

/** In metres or tonnes: null when nothing is typed, and NaN when it is not a size that a vehicle has. */
function readMeasure(measure, typed, unit) {
  const amounts = UNITS[unit].parts.map((part) => readPart(typed[part], part));
  if (amounts.every((one) => one === null)) return null;
  const value = UNITS[unit].join(amounts.map((one) => one ?? 0));
  const { min, max } = VEHICLE_RANGES[measure];
  return value >= min && value <= max ? value : NaN;
}

function writeMeasure(value, unit, format) {
  const { parts, split } = UNITS[unit];
  const texts = value ? split(value).map((one) => format.number(one, 3)) : [];
  return Object.fromEntries(parts.map((part, index) => [part, texts[index] ?? ""]));
}

const eachMeasure = (make) =>
  Object.fromEntries(VEHICLE_MEASURES.map((measure) => [measure, make(measure)]));

export const vehicleFormValues = (vehicle, units, format) => ({
  units,
  ...eachMeasure((measure) => writeMeasure(vehicle?.[measure], unitOf(measure, units), format)),
});

/** What a measure's fields hold once its unit has changed `from` one `to` the other. */
export function inOtherUnit(measure, typed, { from, to }, format) {
  const value = readMeasure(measure, typed, from);
  const converted = { ...typed, ...writeMeasure(value, to, format) };
  // A figure that makes no sense was probably meant in the other unit.
  if (Number.isNaN(value)) return { ...converted, [to]: typed[from] };
  // Switching there and back must not round 2 m to 2.01.
  const earlier = readMeasure(measure, typed, to);
  const { split } = UNITS[from];
  return earlier && value && String(split(earlier)) === String(split(value)) ? typed : converted;
}

/** Gives `{ units, vehicle }`, where the vehicle is null if every field is blank. */
export const vehicleForm = z.any().transform(({ units, ...typed }, context) => {
  const measures = eachMeasure((measure) => {
    const unit = unitOf(measure, units);
    const value = readMeasure(measure, typed[measure], unit);
    if (Number.isNaN(value)) {
      context.addIssue({ code: "custom", path: [measure, unit], message: `vehicle.check.${unit}` });
    }
    return value;
  });
  return { units, vehicle: statedVehicle(measures) };
});
