import { isWholePng } from "@campfern/common/png";
import { TileLayer as LeafletTiles } from "leaflet";
import pLimit from "p-limit";
import { use, useEffect, useState } from "react";

import { readTile, touchTile, writeTile } from "../../database/tileFiles.web";
import useTileCache from "../../hooks/useTileCache";
import { isOnline } from "../../services/connection";
import { MAX_ZOOM } from "../../utils/map/camera";
import { LeafletContext } from "./leafletContext";
import { tileTemplate } from "./tileSource";

/** A browser opens six connections to a server. Slow tiles on all of them would stall the API. */
const inTurn = pLimit(4);

async function download(url, signal) {
  // The browser's own cache would still answer, also for tiles that the user has cleared.
  if (!isOnline()) throw new Error("The tile is not cached");
  const png = new Uint8Array(await (await fetch(url, { signal })).arrayBuffer());
  if (!isWholePng(png)) throw new Error("The tile is not a PNG");
  return png;
}

/** The map works on if the cache is full or cannot be opened. */
async function load(tile, url, signal) {
  const cached = await readTile(url).catch(console.warn);
  const png = cached ?? (await inTurn(download, url, signal));
  (cached ? touchTile : writeTile)(url, png).catch(console.warn);
  signal.throwIfAborted();
  const picture = URL.createObjectURL(new Blob([png], { type: "image/png" }));
  tile.src = picture;
  await tile.decode().finally(() => URL.revokeObjectURL(picture));
}

const loads = new WeakMap();

const CachedTiles = LeafletTiles.extend({
  createTile(coords, done) {
    const tile = Object.assign(new Image(), { alt: "" });
    loads.set(tile, new AbortController());
    load(tile, this.getTileUrl(coords), loads.get(tile).signal).then(
      () => done(null, tile),
      (error) => done(error, tile),
    );
    return tile;
  },
});

const createLayer = () =>
  new CachedTiles(tileTemplate(), { maxZoom: MAX_ZOOM }).on("tileunload", ({ tile }) =>
    loads.get(tile).abort(),
  );

export default function TileLayer() {
  const map = use(LeafletContext);
  const { online, locked } = useTileCache();
  const [layer] = useState(createLayer);

  // Leaflet never asks again by itself for a tile that failed.
  useEffect(() => {
    if (online) layer.redraw();
  }, [layer, online]);

  useEffect(() => {
    if (locked) return;
    layer.addTo(map);
    return () => layer.remove();
  }, [layer, map, locked]);

  return null;
}
