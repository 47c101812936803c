import "leaflet/dist/leaflet.css";

import { map as createMap } from "leaflet";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { MAX_ZOOM, MIN_ZOOM, nearestLongitude } from "../../utils/map/camera";
import { LeafletContext } from "./leafletContext";
import { createSteering } from "./steering";

/** The map stops at the poles, and goes round and round from east to west. */
const BOUNDS = [
  [-90, -1e5],
  [90, 1e5],
];

function positionOf(latLng) {
  const { lat, lng } = latLng.wrap();
  return { lat, lon: lng };
}

export default function MapSurface({
  size,
  goal,
  still,
  animated,
  onCameraChange,
  onPress,
  children,
}) {
  const element = useRef(null);
  const steer = useRef(null);
  const [map, setMap] = useState(null);

  const rest = useEffectEvent(({ target }) =>
    onCameraChange({ ...positionOf(target.getCenter()), zoom: target.getZoom() }),
  );
  const press = useEffectEvent(({ latlng }) => onPress?.(positionOf(latlng)));

  const create = useEffectEvent((container) =>
    createMap(container, {
      center: [goal.lat, goal.lon],
      zoom: goal.zoom,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxBounds: BOUNDS,
      maxBoundsViscosity: 1,
      attributionControl: false,
      zoomControl: false,
      trackResize: false,
      zoomAnimation: animated,
      inertia: animated,
    }),
  );

  useEffect(() => {
    const container = element.current.appendChild(document.createElement("div"));
    Object.assign(container.style, surface);
    const made = create(container);
    made.on({ moveend: (event) => rest(event), click: (event) => press(event) });
    steer.current = createSteering(made);
    made.whenReady(() => setMap(made));
    // After Leaflet's `remove`, a move that is under way throws. So the map is left whole, to be
    // collected with its container. These two handlers listen on the whole document.
    return () => {
      made.dragging.disable();
      made.keyboard.disable();
      container.remove();
    };
  }, []);

  useEffect(() => {
    map?.invalidateSize();
  }, [map, size]);

  useEffect(() => {
    if (!map) return;
    const centre = [goal.lat, nearestLongitude(goal.lon, map.getCenter().lng)];
    steer.current(centre, goal.zoom, animated ? {} : { animate: false });
  }, [map, goal, animated]);

  return (
    <>
      <div ref={element} inert={still} style={surface} />
      <LeafletContext value={map}>{map && children}</LeafletContext>
    </>
  );
}

const surface = { position: "absolute", inset: 0, zIndex: 0, background: "none" };
