import { useEffect, useEffectEvent, useRef, useState } from "react";

import { pixelsBetween } from "../utils/map/camera";
import { countryTarget, linkedTarget, nearbyTarget } from "../utils/map/targets";
import useLocation from "./useLocation";
import usePreferences from "./usePreferences";

/** The view shifts a little by itself while the bars around the map are being measured. */
const SETTLING_PX = 64;

const isSameView = (a, b) =>
  Math.abs(a.zoom - b.zoom) < 0.5 && pixelsBetween(a, b, a.zoom) < SETTLING_PX;

/**
 * Where the Explore map looks: at the place in the link, else around the user, else at the home
 * country. A first position that comes late moves the map only if nothing else has moved it.
 */
export default function useExploreCamera(mapRef, { lat, lon, zoom }) {
  const { homeCountry } = usePreferences();
  const { position } = useLocation();
  const [view, setView] = useState(null);
  const firstView = useRef(null);
  const linked = linkedTarget({ lat, lon, zoom });

  const showLink = useEffectEvent(() => linked && mapRef.current.show(linked));
  useEffect(() => {
    showLink();
  }, [lat, lon, zoom]);

  const located = Boolean(position);
  const showFirstPosition = useEffectEvent(() => {
    const untouched = !view || isSameView(view, firstView.current);
    if (untouched && !linked) mapRef.current.show(nearbyTarget(position));
  });
  useEffect(() => {
    if (located) showFirstPosition();
  }, [located]);

  return {
    view,
    initialTarget: linked ?? (position ? nearbyTarget(position) : countryTarget(homeCountry)),
    onViewChange(next) {
      firstView.current ??= next;
      setView(next);
    },
  };
}
