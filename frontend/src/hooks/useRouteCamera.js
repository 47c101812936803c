import { boxAround, boxOf } from "@campfern/common/geo";
import { positionAt } from "@campfern/common/route";
import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";

import { pixelsBetween } from "../utils/map/camera";

const DESTINATION_ZOOM = 12;
const TURN_ZOOM = 16;
const CENTRED_PX = 32;

function boxWithMargin(positions, marginM) {
  const box = boxOf(positions);
  const [west, south] = boxAround({ lon: box[0], lat: box[1] }, marginM);
  const [, , east, north] = boxAround({ lon: box[2], lat: box[3] }, marginM);
  return [west, south, east, north];
}

/**
 * Shows the chosen `turn`, else the whole line, else the destination, and does so again when the
 * map's `covered` part changes. Once the map is centred on the user's `position`, it follows them.
 */
export default function useRouteCamera(
  mapRef,
  { points, marginM, destination, turn, covered, position },
) {
  const { lat, lon } = destination;
  const [view, setView] = useState(null);
  const lastPosition = useRef(null);

  const whole = useMemo(
    () =>
      points
        ? { box: boxWithMargin([...points.map(positionAt), { lat, lon }], marginM) }
        : { lat, lon, zoom: DESTINATION_ZOOM },
    [points, marginM, lat, lon],
  );
  useEffect(() => {
    mapRef.current.show(turn ? { ...turn, zoom: TURN_ZOOM } : whole);
  }, [mapRef, whole, turn, covered]);

  const follow = useEffectEvent((last, now) => {
    const wasCentred = view && last && pixelsBetween(view, last, view.zoom) < CENTRED_PX;
    if (wasCentred && now) mapRef.current.show({ ...now, zoom: view.zoom });
  });
  useEffect(() => {
    follow(lastPosition.current, position);
    lastPosition.current = position;
  }, [position]);

  return { view, whole, onViewChange: setView };
}
