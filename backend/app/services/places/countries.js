import { wrapLongitude } from "@campfern/common/geo";
import { feature } from "@rapideditor/country-coder";

const OFFSHORE_DEGREES = [0.02, 0.1, 0.3];
const DIRECTIONS = Array.from({ length: 8 }, (_, eighth) => (eighth * Math.PI) / 4);

/** By Wikidata id: Crimea and the island of Cyprus, where the library departs from ISO 3166. */
const AS_IN_ISO = { Q7835: "UA", Q644636: "CY" };

const codes = new Map();

/**
 * The Isle of Man has a code of its own. The Canaries and Ceuta have only reserved ones, which no
 * list of countries shows, so they count as Spain.
 */
function countryOf({ id, groups, country }) {
  const codeOf = ({ wikidata, iso1A2, isoStatus }) =>
    AS_IN_ISO[wikidata] ?? (isoStatus === "excRes" ? null : iso1A2);
  const holders = [id, ...groups, country].filter(Boolean).map((key) => feature(key).properties);
  return holders.map(codeOf).find(Boolean) ?? null;
}

function countryExactlyAt(lat, lon) {
  const area = feature([wrapLongitude(lon), lat], { level: "subterritory" })?.properties;
  if (!area) return null;
  if (!codes.has(area)) codes.set(area, countryOf(area));
  return codes.get(area);
}

/** The ISO code of the country at a position or within about 30 km of it, or else null. */
export function countryAt({ lat, lon }) {
  let country = countryExactlyAt(lat, lon);
  for (const reach of OFFSHORE_DEGREES) {
    for (const angle of DIRECTIONS) {
      country ??= countryExactlyAt(lat + reach * Math.cos(angle), lon + reach * Math.sin(angle));
    }
  }
  return country;
}
