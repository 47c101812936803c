import { startTransition, useEffect, useState } from "react";
import useLatestCallback from "use-latest-callback";

import ClusterPin from "./ClusterPin";
import SitePin from "./SitePin";

const NONE = { sites: [], clusters: [] };

/** Keyed by what they show, so a new answer adds and removes only the markers that differ. */
export default function CampsiteMarkers({ markers = NONE, chosen, onSitePress, onClusterPress }) {
  const [{ sites, clusters }, setShown] = useState(markers);
  // Not useDeferredValue: when an answer overtakes a transition, React draws both again in one go.
  useEffect(() => startTransition(() => setShown(markers)), [markers]);
  const pressSite = useLatestCallback(onSitePress);
  const pressCluster = useLatestCallback(onClusterPress);
  const pins = chosen && !sites.some(({ id }) => id === chosen.id) ? [...sites, chosen] : sites;
  return (
    <>
      {clusters.map((cluster) => (
        <ClusterPin
          key={[cluster.lat, cluster.lon, cluster.count].join()}
          cluster={cluster}
          onPress={pressCluster}
        />
      ))}
      {pins.map((site) => (
        <SitePin key={site.id} site={site} chosen={site.id === chosen?.id} onPress={pressSite} />
      ))}
    </>
  );
}
