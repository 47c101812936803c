import homeBoxes from "./homeBoxes.json";

// What a map is asked to show. Each zoom is wide enough to hold some campsites around the place.

const NEARBY_ZOOM = 11;

const PLACE_ZOOMS = {
  campsite: 15,
  position: 13,
  city: 11,
  island: 10,
  county: 9,
  province: 8,
  region: 8,
  state: 7,
};
const SMALL_PLACE_ZOOM = 12;

export const countryTarget = (code) => ({ box: homeBoxes[code], maxZoom: SMALL_PLACE_ZOOM });

/** A map that is already closer keeps its zoom. */
export const nearbyTarget = ({ lat, lon }, zoom = 0) => ({
  lat,
  lon,
  zoom: Math.max(zoom, NEARBY_ZOOM),
});

export const placeTarget = ({ kind, country, lat, lon }) =>
  kind === "country" && country
    ? countryTarget(country)
    : { lat, lon, zoom: PLACE_ZOOMS[kind] ?? SMALL_PLACE_ZOOM };

/** Always closer than `zoom`, even when the cluster's box does not fit there. */
export const clusterTarget = ({ bbox }, zoom) => ({ box: bbox, minZoom: Math.round(zoom) + 1 });

/** The target in a link's `lat`, `lon` and `zoom`, or null when it names no place on Earth. */
export function linkedTarget(params) {
  const [lat, lon, zoom] = [params.lat, params.lon, params.zoom].map(Number.parseFloat);
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return null;
  return { lat, lon, zoom: Number.isNaN(zoom) ? SMALL_PLACE_ZOOM : zoom };
}
