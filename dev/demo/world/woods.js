import { clamp, sumBy } from "es-toolkit";
import { createNoise2D } from "simplex-noise";

// From whole forest regions down to the ragged edge of a copse. Sizes are in km at the equator.
const LAYERS = [
  { km: 420, weight: 0.3 },
  { km: 120, weight: 0.3 },
  { km: 38, weight: 0.4 },
  { km: 13, weight: 0.5 },
  { km: 4.5, weight: 0.5 },
  { km: 1.6, weight: 0.3 },
  { km: 0.55, weight: 0.12 },
  { km: 0.17, weight: 0.035 },
];
const EQUATOR_KM = 40_075;
const TREE_LINES = { north: 73, south: -59 };

// Deserts and ice: the centre of each, and its reach east and north, in degrees.
const BARE_ZONES = Object.values({
  sahara: [10, 23.5, 36, 11],
  arabiaAndIran: [52, 27, 22, 14],
  centralAsia: [82, 40, 34, 10],
  kalahari: [19, -25, 8, 8],
  outback: [131, -25, 19, 9],
  sonora: [-112, 33, 9, 9],
  atacama: [-69, -24, 4, 10],
  greenland: [-42, 70, 20, 14],
});

/** How well trees grow at a point, from 0 (not at all) to 1. */
export function fertilityAt([lon, lat]) {
  let fromBare = Infinity;
  for (const zone of BARE_ZONES) {
    fromBare = Math.min(
      fromBare,
      ((lon - zone[0]) / zone[2]) ** 2 + ((lat - zone[1]) / zone[3]) ** 2,
    );
  }
  const fromTreeLine = Math.min(TREE_LINES.north - lat, lat - TREE_LINES.south);
  return clamp(Math.min((fromBare - 0.6) / 0.8, fromTreeLine / 6), 0, 1);
}

/**
 * Woods are a field of noise, since a world of outlines would not fit in memory. This gives the
 * field for a map on which nothing under `finest` shows, as a function of `x` and `y`; all three
 * are shares of the Mercator square's side. It is above 0 in a wood.
 */
export function createWoods(dice) {
  const noise = createNoise2D(dice.roll);
  return (finest) => {
    const layers = LAYERS.filter(({ km }) => km / EQUATOR_KM >= finest);
    const spread = Math.sqrt(sumBy(layers, ({ weight }) => weight ** 2));
    return (x, y, fertility) => {
      let sum = 0;
      for (const { km, weight } of layers) {
        sum += weight * noise((x * EQUATOR_KM) / km, (y * EQUATOR_KM) / km);
      }
      return sum / spread - 0.22 - 1.6 * (1 - fertility);
    };
  };
}
