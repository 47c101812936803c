import { readdir, rm, stat } from "node:fs/promises";
import path from "node:path";

import { MINUTE } from "../../core/time.js";
import { cacheFolder, unlessMissing } from "./tileFiles.js";

const MEGABYTE = 1_000_000;
/** A tile of open sea has 100 bytes, and still takes a whole block of the disk. */
const DISK_BLOCK = 4096;
/** Leaves room for the tiles that arrive before the next trim. */
const SHARE_KEPT = 0.9;

/** One file at a time, so that serving tiles keeps most of the threads that read files. */
async function* filesIn(folder, signal) {
  const entries = await readdir(folder, { withFileTypes: true }).catch(unlessMissing);
  for (const entry of entries ?? []) {
    if (signal.aborted) return;
    const file = path.join(folder, entry.name);
    if (entry.isDirectory()) {
      yield* filesIn(file, signal);
      continue;
    }
    const facts = await stat(file).catch(unlessMissing);
    if (!facts) continue;
    const bytes = Math.ceil(facts.size / DISK_BLOCK) * DISK_BLOCK;
    yield { file, bytes, minuteRead: Math.floor(facts.atimeMs / MINUTE) };
  }
}

/** How many bytes to free of the files last read in each minute, the earliest minutes first. */
function planTrim(bytesByMinute, limit) {
  const total = [...bytesByMinute.values()].reduce((sum, bytes) => sum + bytes, 0);
  let excess = total > limit ? total - limit * SHARE_KEPT : 0;
  const plan = new Map();
  for (const [minute, bytes] of [...bytesByMinute].sort(([a], [b]) => a - b)) {
    if (excess > 0) plan.set(minute, Math.min(bytes, excess));
    excess -= bytes;
  }
  return plan;
}

/**
 * Brings the cache under TILE_CACHE_MB by deleting the tiles that were read longest ago. It goes
 * through the files twice, since a list of millions would not fit in memory.
 */
export async function trimTileCache({ settings }, signal) {
  const files = () => filesIn(cacheFolder(settings), signal);
  const bytesByMinute = new Map();
  for await (const { bytes, minuteRead } of files()) {
    bytesByMinute.set(minuteRead, (bytesByMinute.get(minuteRead) ?? 0) + bytes);
  }

  const toFree = planTrim(bytesByMinute, settings.tileCacheMb * MEGABYTE);
  if (toFree.size === 0) return;
  for await (const { file, bytes, minuteRead } of files()) {
    if (toFree.get(minuteRead) > 0) {
      toFree.set(minuteRead, toFree.get(minuteRead) - bytes);
      await rm(file, { force: true });
    }
  }
}
