import assert from "node:assert/strict";
import { test } from "node:test";
import { COUNTRIES } from "@campfern/common/countries";
import fc from "fast-check";

import { countryAt } from "../../app/services/places/countries.js";
import { readCoordinates } from "../../app/services/search/coordinates.js";

const holds = (...property) => fc.assert(fc.property(...property), { seed: 2, numRuns: 2000 });

const angle = (max) => fc.integer({ min: -max * 1e5, max: max * 1e5 }).map((steps) => steps / 1e5);
const anywhere = fc.record({ lat: angle(90), lon: angle(180) }, { noNullPrototype: true });

function read(text) {
  const position = readCoordinates(text);
  return position && `${position.lat.toFixed(4)} ${position.lon.toFixed(4)}`;
}

test("coordinates are read as people type and paste them", () => {
  const spellings = [
    "42.5069, 1.5212",
    "42.5069,1.5212",
    " 42.5069\t1.5212\n",
    "42,5069 1,5212",
    "42,5069, 1,5212",
    "42,5069; 1,5212",
    "42,5069,1,5212",
    "(+42.5069, +1.5212)",
    "\u200e42.5069°, 1.5212°",
    "٤٢٫٥٠٦٩، ١٫٥٢١٢",
    "４２．５０６９，１．５２１２",
    "Lat: 42.5069 Long: 1.5212",
    "GPS: 42.5069 / 1.5212",
    "42.5069° N, 1.5212° E",
    "n42.5069 e1.5212",
    "1.5212E 42.5069N",
    `42°30'24.8"N 1°31'16.3"E`,
    "42° 30′ 24,8″ N, 1° 31′ 16,3″ E",
    "42º30’24.8” 1º31’16.3”",
    "42°30'24.8''N 1°31'16.3''E",
    "N 42° 30.414 E 001° 31.272",
    "42 30 24.8 N 1 31 16.3 E",
    "geo:42.5069,1.5212?z=15",
    "geo:42.5069,1.5212?q=camping",
    "geo:0,0?q=42.5069,1.5212(Camp)",
    "https://maps.example/?mlat=42.5069&mlon=1.5212#map=15/42.5/1.5",
    "https://maps.example/#map=15/42.5069/1.5212",
    "https://maps.example/maps/@42.5069,1.5212,15z",
    "https://maps.example/maps/place/Camp/@42.5,1.5,15z/data=!8m2!3d42.5069!4d1.5212",
    "https://maps.example/?ll=42.5069%2C1.5212&q=Pin",
  ];
  for (const text of spellings) assert.equal(read(text), "42.5069 1.5212", text);
  for (const text of ["-0.5, −70.25", "0°30'S 70°15'W", "-0°30' -70°15'"]) {
    assert.equal(read(text), "-0.5000 -70.2500", text);
  }
});

test("what is not plainly a position is left to the search by name", () => {
  const others = [
    "42.5069",
    "42,5069",
    "12 34",
    "Camping 2000",
    "42.5, 1.5, 3",
    "E 45",
    "N 42 N 1",
  ];
  const impossible = ["91.0, 1.5", "42.5, 181.0", `42°61'N 1°31'E`, "42.5°30'N 1°31'E"];
  for (const text of [...others, ...impossible]) assert.equal(read(text), null, text);
});

test("any position is read back, with points or with commas", () => {
  holds(anywhere, (position) => {
    const text = `${position.lat.toFixed(5)}, ${position.lon.toFixed(5)}`;
    assert.deepEqual(readCoordinates(text), position);
    assert.deepEqual(readCoordinates(text.replaceAll(".", ",")), position);
  });
});

test("a position's country is the one that ISO 3166 lists, also just off a coast", () => {
  const expected = [
    ["AD", 42.5069, 1.5212],
    ["IM", 54.15, -4.48],
    ["GB", 57.48, -4.22],
    ["GG", 49.43, -2.36],
    ["ES", 28.29, -16.62],
    ["ES", 35.89, -5.32],
    ["US", 21.3, -157.85],
    ["RE", -21.1, 55.5],
    ["CY", 35.34, 33.32],
    ["UA", 44.95, 34.1],
    ["FJ", -16.8, 180],
    ["FJ", -16.8, -179.95],
    [null, 30, -40],
  ];
  for (const [country, lat, lon] of expected) assert.equal(countryAt({ lat, lon }), country);
  holds(anywhere, (position) => [null, ...COUNTRIES].includes(countryAt(position)));
});
