import { boxContains } from "@campfern/common/geo";

import { pixelsBetween } from "./camera";

/** Pins closer than this hide one another too well to be tapped apart. */
const OVERLAP_PX = 20;

/** As much of a Campsite as its pin knows, which is enough for a card. */
export const siteOfPin = (pin) => ({
  facilities: [],
  missingFacilities: [],
  restrictions: [],
  ...pin,
});

/** A pin, followed by those that lie under it. */
export const pinsAtSpot = (pin, sites, zoom) => [
  pin,
  ...sites.filter((site) => site.id !== pin.id && pixelsBetween(pin, site, zoom) < OVERLAP_PX),
];

/** The campsites in a box. A cluster that lies across its edge makes the count an estimate. */
export function tally({ sites, clusters }, box) {
  let count = sites.filter((site) => boxContains(box, site)).length;
  let exact = true;
  for (const cluster of clusters) {
    const [west, south, east, north] = cluster.bbox;
    const corners = [west, east].flatMap((lon) => [south, north].map((lat) => ({ lat, lon })));
    const inside = boxContains(box, cluster);
    if (inside) count += cluster.count;
    if (corners.some((corner) => boxContains(box, corner) !== inside)) exact = false;
  }
  return { count: exact ? count : Number(count.toPrecision(2)), exact };
}
