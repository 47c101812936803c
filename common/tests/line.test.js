import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import { toRadians, wrapLongitude } from "../src/geo.js";
import { sitesAlong } from "../src/line/along.js";
import { OUTLINE_TOLERANCE_M, outlineOf } from "../src/line/outline.js";
import { gapToStraightM, toSpot } from "../src/line/space.js";
import { traceLine } from "../src/line/trace.js";
import { positionAt } from "../src/route.js";

const STEP_DEGREES = 0.0009;

/** A point every 100 m, with a turn in radians at each. */
function drive([lat, lon], turns) {
  let heading = 1;
  return turns.map((turn) => {
    heading += turn;
    lat += STEP_DEGREES * Math.cos(heading);
    lon += (STEP_DEGREES * Math.sin(heading)) / Math.cos(toRadians(lat));
    return [lat, wrapLongitude(lon)];
  });
}

const turn = fc.integer({ min: -90, max: 90 }).map(toRadians);
const windingRoad = fc
  .tuple(
    fc.constantFrom([45, 2], [-17, 179.999], [84, -30]),
    fc.array(turn, { minLength: 2, maxLength: 400, size: "max" }),
  )
  .map(([start, turns]) => drive(start, turns));

test("on a winding road, a site is as far off as measuring every leg says", () => {
  const property = fc.property(windingRoad, (points) => {
    const line = traceLine(points);
    const sites = points
      .filter((_, index) => index % 20 === 0)
      .map(([lat, lon]) => ({ lat: lat + 0.01, lon }));
    const found = sitesAlong(line, sites, { radiusKm: 5 });
    assert.equal(found.length, sites.length);
    for (const { lat, lon, offM } of found) {
      const gaps = line.spots
        .slice(1)
        .map((end, leg) => gapToStraightM(toSpot(lat, lon), line.spots[leg], end));
      assert.ok(Math.abs(offM - Math.min(...gaps)) < 0.51);
    }
  });
  fc.assert(property, { seed: 1 });
});

test("an outline passes near every point of its route", () => {
  const property = fc.property(windingRoad, (points) => {
    const outline = traceLine(outlineOf(traceLine(points)));
    const passed = sitesAlong(outline, points.map(positionAt), {
      radiusKm: OUTLINE_TOLERANCE_M / 1000,
    });
    assert.equal(passed.length, points.length);
  });
  fc.assert(property, { seed: 2 });
});

test("the outline of 1,500 km with a bend every 2 km is under 20 kB", () => {
  const turns = Array.from(
    { length: 15_000 },
    (_, index) => 0.08 * Math.cos((Math.PI * index) / 20),
  );
  assert.ok(JSON.stringify(outlineOf(traceLine(drive([42, 2], turns)))).length < 20_000);
});
