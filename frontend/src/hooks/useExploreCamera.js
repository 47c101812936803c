import { startTransition, useEffect, useEffectEvent, useRef, useState } from "react";

import { pixelsBetween } from "../utils/map/camera";
import { countryTarget, linkedTarget, nearbyTarget } from "../utils/map/targets";
import useLocation from "./useLocation";
import usePreferences from "./usePreferences";

/** The view shifts a little by itself while the bars around the map are being measured. */
const SETTLING_PX = 48;

const NO_LINK = { lat: undefined, lon: undefined, zoom: undefined, site: undefined };

const isSameView = (a, b) =>
  Math.abs(a.zoom - b.zoom) < 0.5 && pixelsBetween(a, b, a.zoom) < SETTLING_PX;

/**
 * Where the Explore map looks: at the place in the link, else around the user, else at the home
 * country. A position or a country that comes later moves the map only if nothing else has.
 */
export default function useExploreCamera(mapRef, { params, setParams, onLink }) {
  const { lat, lon, zoom, site } = params;
  const { homeCountry } = usePreferences();
  const { position } = useLocation();
  const [view, setView] = useState(null);
  const firstView = useRef(null);
  const moved = useRef(false);

  const linked = linkedTarget({ lat, lon, zoom });
  const home = position ? nearbyTarget(position) : countryTarget(homeCountry);

  const followLink = useEffectEvent(() => {
    if (!linked) return;
    moved.current = true;
    mapRef.current.show(linked);
    onLink({ lat: linked.lat, lon: linked.lon, campsiteId: site });
  });
  useEffect(() => {
    followLink();
  }, [lat, lon, zoom, site]);

  const located = Boolean(position);
  const goHome = useEffectEvent(() => moved.current || mapRef.current.show(home));
  useEffect(() => {
    goHome();
  }, [located, homeCountry]);

  function onViewChange(next) {
    firstView.current ??= next;
    moved.current ||= !isSameView(next, firstView.current);
    // A link that the map has left is dropped, so that following it again comes back.
    if (linked && !isSameView(next, linked)) setParams(NO_LINK);
    startTransition(() => setView(next));
  }

  return { view, initialTarget: linked ?? home, onViewChange };
}
