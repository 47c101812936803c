import { isWholePng } from "@campfern/common/png";

import { settings } from "../database/settings";
import { readTile, removeTile, tileGroups } from "../database/tileFiles";

const MAX_TILE_BYTES = 500_000_000;

const SWEPT_AT = "tilesSweptAt";
const SWEEP_EVERY_MS = 10 * 60_000;
const MAP_SETTLES_MS = 10_000;
const SLICE_MS = 6;

/** A full cache has tens of thousands of files, and a phone's calls on them block the screen. */
async function inSlices(items, visit) {
  let startedAt = performance.now();
  for (const item of items) {
    await visit(item);
    if (performance.now() - startedAt < SLICE_MS) continue;
    await new Promise((resume) => setTimeout(resume));
    startedAt = performance.now();
  }
}

/** iOS stores an error's body as if it were the tile, and would show that gap for ever. */
const isSound = ({ id }) =>
  readTile(id).then(
    (png) => png && isWholePng(png),
    () => false,
  );

/** Removes what is not a PNG, then the tiles used longest ago until the rest fit the limit. */
export async function sweepTiles() {
  const [lastSweptAt, startedAt] = [await settings.get(SWEPT_AT), Date.now()];
  const kept = [];
  await inSlices(tileGroups(), async (group) => {
    const tiles = await group.tiles();
    if (tiles.length === 0) await group.erase();
    await inSlices(tiles, async (tile) => {
      if (tile.usedAt < lastSweptAt || (await isSound(tile))) kept.push(tile);
      else await removeTile(tile.id);
    });
  });

  let room = MAX_TILE_BYTES;
  const newestFirst = kept.sort((a, b) => b.usedAt - a.usedAt);
  const excess = newestFirst.filter(({ bytes }) => (room -= bytes) < 0);
  await inSlices(excess, ({ id }) => removeTile(id));
  await settings.set(SWEPT_AT, startedAt);
}

export async function tileBytes() {
  let total = 0;
  await inSlices(tileGroups(), async (group) => {
    total += await group.bytes();
  });
  return total;
}

export const clearTiles = () => inSlices(tileGroups(), (group) => group.erase());

let sweepDueAt = 0;

function sweepIfDue() {
  if (Date.now() < sweepDueAt) return;
  sweepDueAt = Date.now() + SWEEP_EVERY_MS;
  sweepTiles().catch(console.warn);
}

/** The cache grows only while a map is open, so each map calls this. Returns what stops it. */
export function keepTilesSwept() {
  const timer = setInterval(sweepIfDue, MAP_SETTLES_MS);
  return () => clearInterval(timer);
}
