import { useState } from "react";

import { MAX_ZOOM, pixelsBetween } from "../utils/map/camera";
import { pinsAtSpot, tally } from "../utils/map/markers";
import { clusterTarget, placeTarget } from "../utils/map/targets";
import useBackPress from "./useBackPress";
import useExploreCamera from "./useExploreCamera";
import useMapMarkers from "./useMapMarkers";
import useSpot from "./useSpot";

/** A pin this near the bottom of the view would end up under its own preview. */
const PREVIEW_PX = 200;

const liesLow = (pin, { box: [, south], zoom }) =>
  pixelsBetween(pin, { lat: south, lon: pin.lon }, zoom) < PREVIEW_PX;

/** The Explore screen's state. What is open (`view`, `filters`) lives in its link. */
export default function useExplore(mapRef, { params, setParams }) {
  const { spot, openPreview, nextAtSpot, closePreview } = useSpot();
  const [typedPosition, setTypedPosition] = useState(null);
  const camera = useExploreCamera(mapRef, { params, setParams, onLink: markPlace });
  const { view } = camera;
  const { query, markers } = useMapMarkers(view);

  const stop = ["split", "list"].includes(params.view) ? params.view : "map";
  function setStop(next) {
    if (next !== "map") closePreview();
    setParams({ view: next === "map" ? undefined : next });
  }

  useBackPress(!spot && stop !== "map", () => setStop("map"));

  function pressPin(pin) {
    openPreview(pinsAtSpot(pin, markers?.sites ?? [], view.zoom));
    setStop("map");
    if (liesLow(pin, view)) {
      mapRef.current.show({ lat: pin.lat, lon: view.lon, zoom: view.zoom });
    }
  }

  function pressCluster(cluster) {
    closePreview();
    mapRef.current.show(clusterTarget(cluster, view.zoom));
    // What no zoom takes apart can still be read in the list.
    setStop(Math.round(view.zoom) >= MAX_ZOOM ? "list" : "map");
  }

  function markPlace(place) {
    const { campsiteId: id, name, lat, lon } = place;
    if (id) openPreview([{ id, name, lat, lon }]);
    else closePreview();
    setTypedPosition(place.kind === "position" ? place : null);
  }

  function pickPlace(place) {
    markPlace(place);
    setStop("map");
    mapRef.current.show(placeTarget(place));
  }

  return {
    ...camera,
    markers,
    results: { query, ...(markers && tally(markers, view.box)) },
    stop,
    setStop,
    filtersOpen: params.filters === "open",
    setFiltersOpen: (open) => setParams({ filters: open ? "open" : undefined }),
    spot,
    nextAtSpot,
    closePreview,
    typedPosition,
    pressPin,
    pressCluster,
    pickPlace,
  };
}
