import { FACILITIES, PRICE_BANDS, SORTS, SUITABILITY } from "@campfern/common/campsite";
import { WORLD, wrapBox, wrapLongitude } from "@campfern/common/geo";
import fc from "fast-check";

/** Crowds on the grid's main lines, across the date line and at a pole, and a thin spread. */
const HAUNTS = [
  { lat: 45, lon: 0, reach: 6 },
  { lat: 45, lon: 0, reach: 0.5 },
  { lat: 46, lon: 2, reach: 0.0003 },
  { lat: -17, lon: 180, reach: 3 },
  { lat: 86, lon: 100, reach: 5 },
  { lat: 0, lon: 0, reach: 90 },
];

const onGlobe = (lat) => Math.max(-90, Math.min(90, lat));
const share = fc.integer({ min: -500, max: 500 }).map((steps) => steps / 500);
const sometimes = (arbitrary, oneIn) =>
  fc.oneof({ arbitrary, weight: 1 }, { arbitrary: fc.constant(undefined), weight: oneIn - 1 });
const eachOf = (names, arbitrary) => Object.fromEntries(names.map((name) => [name, arbitrary]));
const joined = (...parts) =>
  fc.tuple(...parts).map((made) => JSON.parse(JSON.stringify(Object.assign({}, ...made))));

export const position = fc
  .tuple(fc.constantFrom(...HAUNTS), share, share)
  .map(([haunt, north, east]) => ({
    lat: Number(onGlobe(haunt.lat + north * haunt.reach).toFixed(4)),
    lon: Number(wrapLongitude(haunt.lon + east * haunt.reach * 2).toFixed(4)),
  }));

/** An hour at which it is 30 March, 31 March and 1 April in different places. */
export const NOW = new Date("2026-03-31T10:30Z");

const day = fc.constantFrom("01-01", "03-30", "03-31", "04-01", "10-31", "12-31");

export const ratings = fc.array(fc.integer({ min: 1, max: 5 }), { maxLength: 3 });

export const facts = joined(
  position,
  fc.record(eachOf([...SUITABILITY, ...FACILITIES], fc.constantFrom(true, true, false, undefined))),
  fc.record({ priceBand: sometimes(fc.constantFrom(...PRICE_BANDS), 2) }),
  sometimes(fc.record({ seasonStart: day, seasonEnd: day }), 2),
  sometimes(fc.constant({ name: "Camping municipal des Trois Rivières" }), 2),
  sometimes(fc.constant({ status: "hidden" }), 20),
);

export const site = joined(facts, sometimes(fc.record({ ratings }), 3));

const boxAtPosition = fc
  .tuple(position, fc.constantFrom(0.0002, 0.05, 0.4, 3, 10, 50, 179.99))
  .map(([{ lat, lon }, reach]) =>
    wrapBox([lon - reach, onGlobe(lat - reach), lon + reach, onGlobe(lat + reach)]),
  );

export const query = joined(
  fc.record({
    bbox: fc.oneof(boxAtPosition, boxAtPosition, boxAtPosition, fc.constant(WORLD)),
    zoom: fc.integer({ min: 0, max: 18 }),
    near: position.map(({ lat, lon }) => [lat, lon]),
    sort: fc.constantFrom(...SORTS),
    ...eachOf([...SUITABILITY, "includeUnknown", "openNow"], sometimes(fc.constant(true), 4)),
    minRating: sometimes(fc.constantFrom(1, 2.5, 4, 4.5, 5), 5),
    facilities: sometimes(fc.subarray(FACILITIES, { maxLength: 3 }), 5),
    priceBands: sometimes(fc.subarray(PRICE_BANDS), 7),
    radiusKm: sometimes(fc.constantFrom(30, 700, 6000, 19_000), 6),
  }),
);
