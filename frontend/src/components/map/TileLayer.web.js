import { TileLayer as LeafletTiles } from "leaflet";
import pLimit from "p-limit";
import { use, useEffect, useState } from "react";

import useOnline from "../../hooks/useOnline";
import { MAX_ZOOM } from "../../utils/map/camera";
import { LeafletContext } from "./leafletContext";
import { tileTemplate } from "./tileSource";

/** A browser opens six connections to a server. Slow tiles on all of them would stall the API. */
const inTurn = pLimit(4);

async function load(tile, url) {
  if (!tile.isConnected) return;
  tile.src = url;
  await tile.decode();
}

const QueuedTiles = LeafletTiles.extend({
  createTile(coords, done) {
    const tile = Object.assign(new Image(), { alt: "" });
    inTurn(load, tile, this.getTileUrl(coords)).then(
      () => done(null, tile),
      (error) => done(error, tile),
    );
    return tile;
  },
});

export default function TileLayer() {
  const map = use(LeafletContext);
  const online = useOnline();
  const [layer] = useState(() => new QueuedTiles(tileTemplate(), { maxZoom: MAX_ZOOM }));

  // Leaflet never asks again by itself for a tile that failed.
  useEffect(() => {
    if (online) layer.redraw();
  }, [layer, online]);

  useEffect(() => {
    layer.addTo(map);
    return () => layer.remove();
  }, [layer, map]);

  return null;
}
