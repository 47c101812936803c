import { landPolygons } from "./atlas.js";
import { boxAround, createBlob, walk } from "./plane.js";

const STRIPS_PER_DEGREE = 20;
const ISLET_KM = 2.6;
const SHORE_KM = 0.6;
// Nothing is built beside the date line, so no made-up shape has to cross it.
const LAST_LONGITUDE = 179.9;

const stripOf = (lon) => Math.floor((lon + 180) * STRIPS_PER_DEGREE);

/** The world in narrow north-south strips, each with the ends of the coastlines that cross it. */
function cutIntoStrips() {
  const strips = Array.from({ length: stripOf(180) + 1 }, () => ({ coast: [], islets: [] }));
  for (const ring of landPolygons("10m").flat()) {
    for (let i = 1; i < ring.length; i++) {
      const a = ring[i - 1];
      const b = ring[i];
      if (Math.abs(a[0] - b[0]) > 180) continue;
      const last = stripOf(Math.max(a[0], b[0]));
      for (let strip = stripOf(Math.min(a[0], b[0])); strip <= last; strip++) {
        strips[strip].coast.push(a[0], a[1], b[0], b[1]);
      }
    }
  }
  return strips;
}

/** The North Pole is at sea, so the way there from land crosses an odd number of coasts. */
function isBehindCoast(lon, lat, coast) {
  let behind = false;
  for (let i = 0; i < coast.length; i += 4) {
    if (coast[i] > lon === coast[i + 2] > lon) continue;
    const share = (lon - coast[i]) / (coast[i + 2] - coast[i]);
    if (coast[i + 1] + share * (coast[i + 3] - coast[i + 1]) > lat) behind = !behind;
  }
  return behind;
}

/**
 * Where things can be built. The atlas's coast is a kilometre or two out and it lacks most atolls,
 * so each of `towns` that it would leave in the water gets a made-up islet to stand on.
 */
export function createLand(dice, towns) {
  const strips = cutIntoStrips();
  function holds(point) {
    if (Math.abs(point[0]) > LAST_LONGITUDE) return false;
    const { coast, islets } = strips[stripOf(point[0])];
    return isBehindCoast(point[0], point[1], coast) || islets.some((islet) => islet.holds(point));
  }
  const holdsAround = (point, km) =>
    holds(point) && [0, 1, 2, 3, 4, 5].every((i) => holds(walk(point, (i * Math.PI) / 3, km)));

  const islets = towns
    .filter((town) => !holdsAround(town.centre, SHORE_KM))
    .map((town) => createBlob(dice, town.centre, ISLET_KM));
  for (const islet of islets) {
    const [west, , east] = boxAround(islet.centre, ISLET_KM);
    for (const strip of strips.slice(stripOf(west), stripOf(east) + 1)) strip.islets.push(islet);
  }
  return { islets, holds, holdsAround };
}
