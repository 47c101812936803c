import { angleTo, kmBetween, midpoint, walk } from "./plane.js";

const SWAY = 0.2;
const TRIES = 4;
// Wider and wider swings to either side, for getting round a bay.
const DETOURS = [0, 0.2, -0.2, 0.35, -0.35, 0.5, -0.5];
// Far from both its ends few people zoom in on a road, so its bends grow longer.
const BEND_GROWTH = 0.3;

const STEPS_ROUND_A_BEND = [0.2, 0.4, 0.6, 0.8];

/** Curves from each of `stops` to the next, cutting the corner of the bend between them. */
const trace = (stops, bends) => [
  stops[0],
  ...stops.slice(1).flatMap((stop, i) => {
    const bend = bends[i];
    const curve = (t) => midpoint(midpoint(stops[i], bend, t), midpoint(bend, stop, t), t);
    return bend ? [...STEPS_ROUND_A_BEND.map(curve), stop] : [stop];
  }),
];

/**
 * A line that winds from the node `start` to the node `end`, with a bend about every `bendKm`, on
 * ground that `isOpen`; null when there is no way through. `stops` are the few of its `nodes()` at
 * which other lines may join it: its ends, and one between each two bends.
 */
export function wind(dice, start, end, { bendKm, isOpen }) {
  const bends = [];

  function reach(from, to) {
    const km = kmBetween(from, to);
    const middle = midpoint(from, to);
    const fromEndsKm = Math.min(kmBetween(start, middle), kmBetween(end, middle));
    if (km < bendKm + BEND_GROWTH * fromEndsKm) return isOpen(middle);
    const heading = angleTo(from, to);
    const sway = dice.between(-SWAY, SWAY);
    for (const detour of DETOURS) {
      const bend = walk(middle, heading, 0, (detour || sway) * km);
      if (!isOpen(bend)) continue;
      if (!reach(from, bend)) return false;
      bends.push(bend);
      return reach(bend, to);
    }
    return false;
  }

  for (let tried = 1; !reach(start, end); tried++) {
    if (tried === TRIES) return null;
    bends.length = 0;
  }
  const stops = [start, ...bends.slice(1).map((bend, i) => midpoint(bends[i], bend)), end];
  return { stops, nodes: () => trace(stops, bends) };
}
