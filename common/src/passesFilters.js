import { SUITABILITY } from "./campsite.js";
import { distanceM } from "./geo.js";

/** The server's filters, for a Campsite that is on the device. */
export function passesFilters(site, filters) {
  const { includeUnknown, minRating, facilities, priceBands, openNow, radiusKm, near } = filters;
  const suits = (name) => !filters[name] || (site[name] ?? includeUnknown);
  return (
    SUITABILITY.every(suits) &&
    (!minRating || site.ratingAvg >= minRating) &&
    (!facilities || facilities.every((name) => site.facilities.includes(name))) &&
    (!priceBands?.length || priceBands.includes(site.priceBand)) &&
    (!openNow || site.openNow !== false) &&
    (!radiusKm || distanceM(near, site) <= radiusKm * 1000)
  );
}
