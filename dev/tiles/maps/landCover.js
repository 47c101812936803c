import { contours } from "d3-contour";
import { range } from "es-toolkit";
import { createNoise2D } from "simplex-noise";

import { createWoods, fertilityAt } from "../../demo/world/woods.js";
import { SHAPES } from "../style.js";
import { TILE_PX } from "../tile.js";

const STEP_PX = 4;
// Samples beyond the tile's edges, so that outlines carry on into the next tile.
const BEYOND = 2;
const SAMPLES = TILE_PX / STEP_PX + 2 * BEYOND;
const SMALLEST_PX = 7;

const FIELDS_FROM_ZOOM = 13;
const FIELDS_ROUND_THE_WORLD = 90_000;
const FIELD_KINDS = ["farmland", "farmland", "grass", null, null];

const toPixels = (sample) => (sample - BEYOND) * STEP_PX;

function woodsIn({ left, top, worldPx, pointAt }, woods) {
  const depthAt = woods(SMALLEST_PX / worldPx);
  const samples = new Float64Array(SAMPLES ** 2).map((_, i) => {
    const x = toPixels((i % SAMPLES) + 0.5);
    const y = toPixels(Math.floor(i / SAMPLES) + 0.5);
    return depthAt((left + x) / worldPx, (top + y) / worldPx, fertilityAt(pointAt(x, y)));
  });
  const rings = contours().size([SAMPLES, SAMPLES]).contour(samples, 0).coordinates.flat();
  return [{ kind: "wood", parts: rings.map((ring) => ring.map((point) => point.map(toPixels))) }];
}

/** A patchwork: the squares of one worldwide grid, whose corners are each pushed out of line. */
function fieldsIn({ left, top, worldPx, pointAt }, noise) {
  const sidePx = worldPx / FIELDS_ROUND_THE_WORLD;
  const push = (i, j) => 0.22 * noise(i, j) + 1.3 * noise(i / 11, j / 11);
  const corner = (i, j) => [(i + push(i, j)) * sidePx - left, (j + push(j, -i)) * sidePx - top];
  const across = (start) => range(Math.floor(start / sidePx) - 2, (start + TILE_PX) / sidePx + 2);
  return across(left).flatMap((i) =>
    across(top).flatMap((j) => {
      const kind = FIELD_KINDS[Math.floor(Math.abs(noise(j, i)) * 1000) % FIELD_KINDS.length];
      if (!kind || fertilityAt(pointAt(...corner(i, j))) < 0.5) return [];
      return {
        kind,
        parts: [[corner(i, j), corner(i + 1, j), corner(i + 1, j + 1), corner(i, j + 1)]],
      };
    }),
  );
}

/** Gives a function for the made-up woods and fields of a tile. */
export function createLandCover(dice) {
  const woods = createWoods(dice);
  const noise = createNoise2D(dice.roll);
  return (tile) =>
    [
      ...(tile.z >= FIELDS_FROM_ZOOM ? fieldsIn(tile, noise) : []),
      ...(tile.z >= SHAPES.wood.minZoom ? woodsIn(tile, woods) : []),
    ].map((shape) => ({ ...shape, isCover: true }));
}
