import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useDebouncedCallback } from "use-debounce";

import { pixelsBetween } from "../utils/map/camera";
import { countryTarget, placeTarget } from "../utils/map/targets";
import useLocation from "./useLocation";
import usePreferences from "./usePreferences";

export const PIN_ZOOM = 16;

/** Any further out, a pin covers more than a campsite. */
const LEAST_ZOOM = 14;
const ZOOM_PER_TAP = 3;
const DOUBLE_TAP_MS = 250;
const EXACT_PLACES = ["position", "campsite"];

const closeUp = ({ lat, lon }) => ({ lat, lon, zoom: PIN_ZOOM });
const toTheMetre = (degrees) => Number(degrees.toFixed(5));

// A map comes to rest a pixel or so from where it was sent.
const isAt = (view, position) => pixelsBetween(view, position, view.zoom) < 2;

/**
 * The map whose middle is the pin. It opens on the pin's `current` position, else on the `start`
 * target, else on the user. `spot` is where the pin is, or null from too far out.
 */
export default function usePinCamera(mapRef, { current, start }) {
  const { homeCountry } = usePreferences();
  const { position: here } = useLocation();
  const [view, setView] = useState(null);
  const firstView = useRef(null);
  const given = current ? closeUp(current) : start;
  const show = (target) => mapRef.current?.show(target);

  const located = Boolean(here);
  const followLateFix = useEffectEvent(() => {
    if (here && !given && (!view || isAt(view, firstView.current))) show(closeUp(here));
  });
  useEffect(() => {
    followLateFix();
  }, [located]);

  function closeIn({ lat, lon }) {
    const closer = Math.min(Math.round(view.zoom) + ZOOM_PER_TAP, PIN_ZOOM);
    show({ lat, lon, zoom: Math.max(view.zoom, closer) });
  }
  // It waits for a second tap, which would otherwise land on a map that is already moving.
  const onPress = useDebouncedCallback(closeIn, DOUBLE_TAP_MS);

  function findSpot() {
    if (!view || Math.round(view.zoom) < LEAST_ZOOM) return null;
    if (current && isAt(view, current)) return current;
    return { lat: toTheMetre(view.lat), lon: toTheMetre(view.lon) };
  }

  return {
    view,
    spot: findSpot(),
    show,
    closeIn,
    showPlace: (place) =>
      show(EXACT_PLACES.includes(place.kind) ? closeUp(place) : placeTarget(place)),
    mapProps: {
      initialTarget: given ?? (here ? closeUp(here) : countryTarget(homeCountry)),
      onPress,
      onViewChange(next) {
        firstView.current ??= next;
        setView(next);
      },
    },
  };
}
