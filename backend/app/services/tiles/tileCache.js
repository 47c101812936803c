import { setTimeout as sleep } from "node:timers/promises";
import pLimit from "p-limit";
import { isWholePng } from "@campfern/common/png";

import { DAY, fromNow, MINUTE, SECOND } from "../../core/time.js";
import { readTileFile, writeTileFile } from "./tileFiles.js";

/** OpenStreetMap's tile policy asks for at least this. */
const MIN_LIFETIME = 7 * DAY;
const MAX_LIFETIME = 365 * DAY;

export const MAX_FETCHES_AT_ONCE = 6;
const MAX_FETCHES_WAITING = 1000;
/** By then the map has moved on. */
const MAX_WAIT_FOR_TURN = 20 * SECOND;
/** An old tile now is better than a new one later than this. */
const MAX_WAIT_FOR_RENEWAL = 2 * SECOND;

/** An outage fails every tile in the same way, so each kind of failure is logged once a minute. */
function createWarner(log) {
  const quietUntil = new Map();
  return (message) => (err) => {
    if (quietUntil.get(message) > Date.now()) return;
    quietUntil.set(message, fromNow(MINUTE));
    log.warn({ err }, message);
  };
}

/**
 * Makes the function that gives a tile as `{ png, expiresAt }`, from the disk or from
 * `ctx.tileSource`. It gives null when neither has it, and never throws.
 */
export function createTileCache({ settings, tileSource, log }) {
  const inTurn = pLimit(MAX_FETCHES_AT_ONCE);
  const underWay = new Map();
  const warn = createWarner(log);

  function fetchInTurn(tile) {
    if (inTurn.pendingCount >= MAX_FETCHES_WAITING) throw new Error("Too many tiles are waiting");
    const giveUpAt = fromNow(MAX_WAIT_FOR_TURN);
    return inTurn(() => {
      if (giveUpAt < Date.now()) throw new Error("The tile waited too long for its turn");
      return tileSource.fetchTile(tile);
    });
  }

  async function renew(tile) {
    const { png, maxAgeS = 0 } = await fetchInTurn(tile);
    if (!isWholePng(png)) throw new Error("The tile is not a PNG");
    const lifetime = Math.min(Math.max(maxAgeS * SECOND, MIN_LIFETIME), MAX_LIFETIME);
    const fresh = { png, expiresAt: fromNow(lifetime) };
    await writeTileFile(settings, tile, fresh).catch(warn("A tile could not be cached"));
    return fresh;
  }

  async function load(tile, onDone) {
    const kept = await readTileFile(settings, tile).catch(warn("A cached tile could not be read"));
    if (kept?.expiresAt > Date.now()) {
      onDone();
      return kept;
    }
    const renewal = renew(tile).catch(warn("A tile could not be fetched")).finally(onDone);
    if (!kept) return (await renewal) ?? null;
    const patience = sleep(MAX_WAIT_FOR_RENEWAL, null, { ref: false });
    return (await Promise.race([renewal, patience])) ?? kept;
  }

  return (tile) => {
    const key = `${tile.z}/${tile.x}/${tile.y}`;
    const forget = () => underWay.delete(key);
    if (!underWay.has(key)) underWay.set(key, load(tile, forget));
    return underWay.get(key);
  };
}
