import { clamp } from "es-toolkit";

import { angleTo, createBlob, walk } from "./plane.js";

export const BLOCK_KM = 0.13;
const SHORTEST_SPOKE = 2;

const SPOKES = [0, 1, 2, 3, 4, 5, 6, 7].map((eighth) =>
  [Math.cos, Math.sin].map((part) => Math.round(part((eighth * Math.PI) / 4))),
);

export const radiusOf = ({ population }) => clamp(Math.sqrt(population) / 115, 0.65, 5);

/** Stretches and bends a square grid, so that no two streets are quite parallel. */
function createWarp(dice) {
  const [a, b, c] = Array.from({ length: 3 }, dice.angle);
  const wave = (steps, phase) => Math.sin(steps + phase) - Math.sin(phase);
  return (along, across) =>
    along +
    0.16 * wave(along * 1.9, a) +
    0.3 * wave(across / 1.7 + along / 3, b) +
    1.1 * wave(across / 5.3 - along / 11, c);
}

/**
 * The layout of a town or village: a warped grid of blocks inside an `outline`, with eight spokes
 * for main streets. Roads from elsewhere end at a spoke's last node, its `gate`.
 */
export function planTown(dice, place, { land, radiusKm = radiusOf(place), facing = dice.angle() }) {
  const outline = createBlob(dice, place.centre, radiusKm);
  const [ahead, aside] = [createWarp(dice), createWarp(dice)];
  const at = (i, j) => walk(place.centre, facing, ahead(i, j) * BLOCK_KM, aside(j, i) * BLOCK_KM);
  const holds = (point) => outline.holds(point) && land.holds(point);

  // Every street through a grid point gets the very same node, which is what joins them.
  const nodes = new Map();
  function node(i, j) {
    const key = i * 4096 + j * 4;
    if (!nodes.has(key)) nodes.set(key, at(i, j));
    return nodes.get(key);
  }

  const spokes = [];
  function laySpoke([di, dj]) {
    let blocks = SHORTEST_SPOKE;
    while (holds(at(di * (blocks + 1), dj * (blocks + 1)))) blocks++;
    return { di, dj, blocks, gate: node(di * blocks, dj * blocks) };
  }
  const spoke = (eighth) => (spokes[eighth] ??= laySpoke(SPOKES[eighth]));

  return {
    ...place,
    outline,
    at,
    node,
    holds,
    spoke,
    spokeTowards: (point) =>
      spoke(Math.round((angleTo(place.centre, point) - facing) / (Math.PI / 4)) & 7),
    /** The nodes of a street from grid point `i`, `j`: two to a block, so that it curves. */
    street: ({ i = 0, j = 0, di, dj, blocks }) =>
      Array.from({ length: 2 * blocks + 1 }, (_, k) => node(i + (di * k) / 2, j + (dj * k) / 2)),
    /** The ring around the block north-east of grid point `i`, `j`, kept back from its streets. */
    plot: (i, j) =>
      [...SPOKES, SPOKES[0]].map(([di, dj]) => at(i + 0.5 + di * 0.42, j + 0.5 + dj * 0.42)),
  };
}
