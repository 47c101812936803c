import { useMemo } from "react";
import { Polyline } from "react-native-maps";

import useOnline from "../../hooks/useOnline";

const DOTS = [1, 9];

/** A line through `points`, each `[lat, lon]`. Give lines in the order of their `layer`, from 1 up. */
export default function MapLine({ points, color, width, layer, dotted }) {
  const online = useOnline();
  const coordinates = useMemo(
    () => points.map(([latitude, longitude]) => ({ latitude, longitude })),
    [points],
  );
  return (
    <Polyline
      // iOS stacks overlays as they are added, and locked tiles are added again with the connection.
      key={online}
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={dotted ? DOTS : undefined}
      // On Android the tiles lie at 0.
      zIndex={layer}
    />
  );
}
