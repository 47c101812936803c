import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import {
  boxAround,
  boxCentre,
  boxContains,
  boxOf,
  boxWidth,
  distanceM,
  distanceToBoxM,
  wrapBox,
  wrapLongitude,
} from "../src/geo.js";

const SEEDED = { seed: 2, numRuns: 300 };

const degrees = (limit) =>
  fc.integer({ min: -limit * 100, max: limit * 100 }).map((hundredths) => hundredths / 100);
const position = fc.record({ lat: degrees(90), lon: degrees(180) });
const box = fc
  .tuple(position, position)
  .map(([a, b]) => [a.lon, Math.min(a.lat, b.lat), b.lon, Math.max(a.lat, b.lat)]);

test("distances follow the globe, also across the date line", () => {
  const km = (a, b) => Math.round(distanceM(a, b) / 1000);
  assert.equal(km({ lat: 51.5074, lon: -0.1278 }, { lat: 48.8566, lon: 2.3522 }), 344);
  assert.equal(km({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }), 111);
  assert.equal(km({ lat: 10, lon: 20 }, { lat: -10, lon: -160 }), 20015);
});

test("a box from a map that was dragged round the world is brought back", () => {
  assert.deepEqual(wrapBox([179, -18, 181, -16]), [179, -18, -179, -16]);
  assert.deepEqual(wrapBox([-725, 0, -715, 1]), [-5, 0, 5, 1]);
  assert.deepEqual(wrapBox([-300, 0, 300, 1]), [-180, 0, 180, 1]);
});

test("positions either side of the date line get a narrow box", () => {
  const fiji = boxOf([
    { lat: -18, lon: 178 },
    { lat: -16, lon: -176 },
  ]);
  assert.deepEqual(fiji, [178, -18, -176, -16]);
  assert.deepEqual(boxCentre(fiji), { lat: -17, lon: -179 });
});

test("the box of some positions holds them all", () => {
  const holdsAll = (all) => all.every((one) => boxContains(boxOf(all), one));
  fc.assert(fc.property(fc.array(position, { minLength: 1 }), holdsAll), SEEDED);
});

test("the box around a position holds everything within the radius", () => {
  const holds = (centre, other) =>
    boxContains(boxAround(centre, distanceM(centre, other) + 1), other);
  fc.assert(fc.property(position, position, holds), SEEDED);
});

test("the distance to a box is that to its nearest point", () => {
  const STEPS = 100;
  const property = fc.property(position, box, (from, to) => {
    const [west, south, east, north] = to;
    const rim = Array.from({ length: STEPS + 1 }, (_, step) => step / STEPS).flatMap((share) => [
      ...[west, east].map((lon) => ({ lat: south + (north - south) * share, lon })),
      ...[south, north].map((lat) => ({ lat, lon: wrapLongitude(west + boxWidth(to) * share) })),
    ]);
    const sampled = boxContains(to, from) ? 0 : Math.min(...rim.map((on) => distanceM(from, on)));
    const shortfall = sampled - distanceToBoxM(from, to);
    return shortfall > -1 && shortfall < 20_100_000 / STEPS;
  });
  fc.assert(property, SEEDED);
});
