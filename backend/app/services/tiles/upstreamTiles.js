import { SECOND } from "../../core/time.js";

const TIME_LIMIT_MS = 8 * SECOND;
const MAX_TILE_BYTES = 2 * 1024 * 1024;

function lifetimeS(headers) {
  const stated = (name) => headers.get("cache-control")?.match(`\\b${name}=(\\d+)`)?.[1];
  const untilExpiry = (Date.parse(headers.get("expires")) - Date.now()) / SECOND;
  return Math.max(Math.round(stated("s-maxage") ?? stated("max-age") ?? untilExpiry) || 0, 0);
}

async function readLimited(body) {
  const chunks = [];
  let size = 0;
  for await (const chunk of body) {
    size += chunk.length;
    if (size > MAX_TILE_BYTES) throw new Error("The tile server's answer is too large for a tile");
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** The tile source that asks the server at TILE_URL. */
export function createUpstreamTiles({ tileUrl, publicUrl }, { timeLimitMs = TIME_LIMIT_MS } = {}) {
  // OpenStreetMap's tile policy asks for the app's own name and a way to reach its operator.
  const headers = { "User-Agent": `Campfern/1.0 (+${new URL(publicUrl).href})` };
  return {
    async fetchTile(tile) {
      const address = tileUrl.replace(/\{([zxy])\}/g, (_, axis) => tile[axis]);
      const response = await fetch(address, { headers, signal: AbortSignal.timeout(timeLimitMs) });
      if (response.status !== 200) {
        await response.body?.cancel();
        throw new Error(`The tile server answered ${response.status}`);
      }
      return { png: await readLimited(response.body), maxAgeS: lifetimeS(response.headers) };
    },
  };
}
