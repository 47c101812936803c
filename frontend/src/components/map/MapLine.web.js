import { polyline } from "leaflet";
import { use, useEffect } from "react";

import { nearestLongitude } from "../../utils/map/camera";
import { LeafletContext } from "./leafletContext";

export default function MapLine({ points, color, width, dotted }) {
  const map = use(LeafletContext);

  useEffect(() => {
    const { lng } = map.getCenter();
    const line = polyline(
      points.map(([lat, lon]) => [lat, nearestLongitude(lon, lng)]),
      { color, weight: width, dashArray: dotted ? "1 9" : undefined, interactive: false },
    ).addTo(map);
    return () => void line.remove();
  }, [map, points, color, width, dotted]);

  return null;
}
