import { boxContains, boxOf } from "@campfern/common/geo";

import { toPixel } from "./camera";

const CELL_PX = 64;
const MOST_LOOSE_PINS = 40;

function clusterOf(sites) {
  const mean = (axis) => sites.reduce((sum, site) => sum + site[axis], 0) / sites.length;
  return { lat: mean("lat"), lon: mean("lon"), count: sites.length, bbox: boxOf(sites) };
}

/** The `{ sites, clusters }` of a view's area, for campsites that are on the device. */
export function markersOf(allSites, { box, zoom }) {
  const sites = allSites.filter((site) => boxContains(box, site));
  if (sites.length <= MOST_LOOSE_PINS) return { sites, clusters: [] };
  const cells = {};
  for (const site of sites) {
    const { x, y } = toPixel(site, zoom);
    (cells[`${Math.floor(x / CELL_PX)},${Math.floor(y / CELL_PX)}`] ??= []).push(site);
  }
  const groups = Object.values(cells);
  return {
    sites: groups.filter((group) => group.length === 1).flat(),
    clusters: groups.filter((group) => group.length > 1).map(clusterOf),
  };
}
