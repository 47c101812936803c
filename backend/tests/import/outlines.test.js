import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import { distanceOutsideM, holds, joinRings } from "../../app/services/import/outlines.js";
import { shapeOf } from "../../app/services/import/shapes.js";
import { around } from "../support/osmFiles.js";

const at = around(60, 10);

const pointAt = (northM, eastM) => [at(northM, eastM).lon, at(northM, eastM).lat];
const closed = (points) => [...points, points[0]];
const box = (south, west, north, east) =>
  closed([pointAt(south, west), pointAt(south, east), pointAt(north, east), pointAt(north, west)]);

/** The corners of a jagged shape that does not cross itself. */
const anyCorners = fc
  .array(fc.integer({ min: 10, max: 900 }), { minLength: 4, maxLength: 30 })
  .map((reaches) =>
    reaches.map((reachM, index) => {
      const angle = (2 * Math.PI * index) / reaches.length;
      return pointAt(reachM * Math.sin(angle), reachM * Math.cos(angle));
    }),
  );

test("a pin lies inside its outline, and is the same however the edge is cut up", () => {
  const property = fc.property(anyCorners, fc.nat(), fc.nat(), (corners, turn, cutAt) => {
    const start = turn % corners.length;
    const ring = closed([...corners.slice(start), ...corners.slice(0, start)]);
    const cut = 1 + (cutAt % (corners.length - 1));
    const whole = shapeOf([closed(corners)], {});
    const pieced = shapeOf([ring.slice(cut).reverse(), ring.slice(0, cut + 1)], {});
    assert.ok(holds(whole.outline, whole));
    assert.deepEqual([pieced.lat, pieced.lon], [whole.lat, whole.lon]);
  });
  fc.assert(property, { seed: 7, numRuns: 300 });
});

test("a pin avoids a hole, and takes the largest of several parts", () => {
  const [field, pond, annexe] = [box(0, 0, 200, 200), box(30, 30, 170, 170), box(0, 900, 20, 920)];
  const pin = shapeOf([annexe, pond, field], {});
  assert.ok(holds([field], pin) && !holds([pond], pin));
});

test("an outline with no area still gives a pin", () => {
  const { lat, lon } = shapeOf([closed([pointAt(0, 0), pointAt(0, 9000), pointAt(0, 4000)])], {});
  assert.deepEqual({ lat, lon }, at(0, 0));
});

test("lines that do not close are no outline", () => {
  assert.deepEqual(
    joinRings([
      [1, 2, 3],
      [7, 8],
      [1, 4, 3],
      [8, 9],
    ]),
    [[1, 2, 3, 4, 1]],
  );
});

test("the distance outside an outline is measured to its nearest edge", () => {
  const outside = (north, east) =>
    Math.round(distanceOutsideM([box(0, 0, 400, 400)], at(north, east)));
  assert.deepEqual([outside(200, 200), outside(200, -7), outside(-30, -40)], [0, 7, 50]);
});
