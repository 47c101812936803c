/**
 * What a vehicle may measure. Valhalla takes a value beyond its own limits for a car's without a
 * word, so these must stay within 10 m high and wide, 50 m long and 100 t.
 */
export const VEHICLE_RANGES = {
  heightM: { min: 1, max: 6 },
  widthM: { min: 0.5, max: 4 },
  lengthM: { min: 1, max: 30 },
  weightT: { min: 0.1, max: 60 },
};

export const VEHICLE_MEASURES = Object.keys(VEHICLE_RANGES);

/** A vehicle with only the measures that it states, or null when it states none. */
export function statedVehicle(measures) {
  const stated = VEHICLE_MEASURES.filter((name) => measures?.[name]);
  return stated.length ? Object.fromEntries(stated.map((name) => [name, measures[name]])) : null;
}
