import { hash, randomUUID } from "node:crypto";
import { mkdir, open, rename, rm, utimes, writeFile } from "node:fs/promises";
import path from "node:path";
import { isWholePng } from "@campfern/common/png";

// A tile's modification time holds its expiry, so the files alone are the cache, and several
// instances can share them.

const FOLDER_COUNT = 1024;

export const cacheFolder = (settings) => path.join(settings.dataDir, "tiles");

/** For `.catch()`: gives nothing for a file that is not there, and throws any other error. */
export function unlessMissing(error) {
  if (error.code !== "ENOENT") throw error;
}

/** The name holds the source, so that a new TILE_URL shows at once. */
function fileOf(settings, { z, x, y }) {
  const source = hash("sha1", settings.tileUrl).slice(0, 8);
  const folder = String((x * 31 + y) % FOLDER_COUNT);
  return path.join(cacheFolder(settings), folder, `${source}-${z}-${x}-${y}.png`);
}

/** Resolves to `{ png, expiresAt }`, or to null if the tile is not kept. */
export async function readTileFile(settings, tile) {
  const file = await open(fileOf(settings, tile)).catch(unlessMissing);
  if (!file) return null;
  try {
    const [png, { mtime }] = await Promise.all([file.readFile(), file.stat()]);
    return isWholePng(png) ? { png, expiresAt: mtime } : null;
  } finally {
    await file.close();
  }
}

export async function writeTileFile(settings, tile, { png, expiresAt }) {
  const file = fileOf(settings, tile);
  const draft = `${file}.${randomUUID()}`;
  await mkdir(path.dirname(file), { recursive: true });
  try {
    await writeFile(draft, png);
    await utimes(draft, new Date(), expiresAt);
    await rename(draft, file);
  } catch (error) {
    await rm(draft, { force: true });
    throw error;
  }
}
