import { memoize, range } from "es-toolkit";
import { createNoise2D } from "simplex-noise";

import { midpoint } from "../../demo/world/plane.js";
import { OVERHANG_PX } from "../style.js";
import { frameTile, pixelsBetween, TILE_PX } from "../tile.js";

// The zoom at which the atlas's coast begins to look ruled. The pixels below are its pixels.
const RULED_ZOOM = 10;
const STEP_PX = 0.5;
const WAVES = [
  { lengthPx: 22, heightPx: 3 },
  { lengthPx: 6, heightPx: 0.8 },
  { lengthPx: 2, heightPx: 0.15 },
];

const isCorner = (point) =>
  point.every((px) => px === -OVERHANG_PX || px === TILE_PX + OVERHANG_PX);

const inSmallSteps = (ring) =>
  ring.slice(1).flatMap((to, i) => {
    const steps = Math.ceil(pixelsBetween(ring[i], to) / STEP_PX);
    return range(steps).map((step) => midpoint(ring[i], to, step / steps));
  });

/**
 * Gives a function for the made-up headlands of a tile: two crumpled copies of the atlas's land.
 * They only add to it, so nothing that was built on land ends up in the sea.
 */
export function createShore(dice, backdrop) {
  const noise = createNoise2D(dice.roll);
  const swell = (x, y) =>
    WAVES.reduce(
      (sum, wave) => sum + wave.heightPx * noise(x / wave.lengthPx, y / wave.lengthPx),
      0,
    );

  const headlandsOf = memoize(
    (parent) =>
      backdrop(parent)
        .filter(({ kind, parts }) => kind === "land" && !parts.flat().every(isCorner))
        .flatMap(({ parts }) =>
          [1, -1].map((sign) =>
            parts.map((ring) =>
              inSmallSteps(ring).map(([x, y]) => {
                const [worldX, worldY] = [parent.left + x, parent.top + y];
                return [
                  worldX + sign * swell(worldX, worldY),
                  worldY + sign * swell(-worldY, worldX),
                ];
              }),
            ),
          ),
        ),
    { getCacheKey: ({ x, y }) => `${x}/${y}` },
  );

  return ({ z, x, y, left, top }) => {
    const depth = z - RULED_ZOOM;
    if (depth < 0) return [];
    const enlarge = (point) => [point[0] * 2 ** depth - left, point[1] * 2 ** depth - top];
    return headlandsOf(frameTile({ z: RULED_ZOOM, x: x >> depth, y: y >> depth })).map((rings) => {
      return { kind: "land", parts: rings.map((ring) => ring.map(enlarge)) };
    });
  };
}
