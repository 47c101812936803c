import { tileLayer } from "leaflet";
import { use, useEffect, useState } from "react";

import useOnline from "../../hooks/useOnline";
import { MAX_ZOOM } from "../../utils/map/camera";
import { LeafletContext } from "./leafletContext";
import { tileTemplate } from "./tileSource";

export default function TileLayer() {
  const map = use(LeafletContext);
  const online = useOnline();
  const [layer] = useState(() => tileLayer(tileTemplate(), { maxZoom: MAX_ZOOM }));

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
