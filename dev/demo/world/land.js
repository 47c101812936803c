import { indexCoast, stripOf } from "./coast.js";
import { boxAround, createBlob, walk } from "./plane.js";

const ISLET_KM = 2.6;
const SHORE_KM = 0.6;
// Nothing is built beside the date line, so no made-up shape has to cross it.
const LAST_LONGITUDE = 179.9;

/**
 * Where things can be built. The atlas's coast is a kilometre or two out and it lacks most atolls,
 * so each of `towns` that it would leave in the water gets a made-up islet to stand on.
 */
export function createLand(dice, towns) {
  const isInAtlas = indexCoast();
  const isletsByStrip = {};
  const isOnIslet = (point) =>
    (isletsByStrip[stripOf(point[0])] ?? []).some((islet) => islet.holds(point));
  const holds = (point) =>
    Math.abs(point[0]) < LAST_LONGITUDE && (isInAtlas(point) || isOnIslet(point));
  const holdsAround = (point, km) =>
    holds(point) && [0, 1, 2, 3, 4, 5].every((i) => holds(walk(point, (i * Math.PI) / 3, km)));

  const islets = towns
    .filter((town) => !holdsAround(town.centre, SHORE_KM))
    .map((town) => createBlob(dice, town.centre, ISLET_KM));
  for (const islet of islets) {
    const [west, , east] = boxAround(islet.centre, ISLET_KM);
    for (let strip = stripOf(west); strip <= stripOf(east); strip++) {
      (isletsByStrip[strip] ??= []).push(islet);
    }
  }
  return { islets, holds, holdsAround };
}
