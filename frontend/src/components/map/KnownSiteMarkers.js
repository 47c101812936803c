import { useMemo } from "react";

import { markersOf } from "../../utils/map/clusters";
import { pinsAtSpot } from "../../utils/map/markers";
import { clusterTarget } from "../../utils/map/targets";
import CampsiteMarkers from "./CampsiteMarkers";

/** Pins and clusters for `sites` that are on the device. `preview` is what `useSpot` gives. */
export default function KnownSiteMarkers({ sites, view, preview: { spot, openPreview }, onShow }) {
  const markers = useMemo(() => markersOf(sites, view.area), [sites, view]);

  function choose(pin) {
    openPreview(pinsAtSpot(pin, sites, view.zoom));
    onShow({ lat: pin.lat, lon: pin.lon, zoom: view.zoom });
  }

  return (
    <CampsiteMarkers
      markers={markers}
      chosen={spot?.pins[spot.index]}
      onSitePress={choose}
      onClusterPress={(cluster) => onShow(clusterTarget(cluster, view.zoom))}
    />
  );
}
