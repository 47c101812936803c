import { boxContains, boxOf } from "@campfern/common/geo";

import { pixelsBetween, toPixel } from "./camera";

const CELL_PX = 64;
const APART_PX = 48;
const MOST_LOOSE_PINS = 40;

function groupOf(sites) {
  const mean = (axis) => sites.reduce((sum, site) => sum + site[axis], 0) / sites.length;
  return { lat: mean("lat"), lon: mean("lon"), sites };
}

/** A group that would overlap a larger one on the screen joins it. */
function keepApart(groups, zoom) {
  const placed = [];
  for (const group of groups.sort((a, b) => b.sites.length - a.sites.length)) {
    const larger = placed.find((other) => pixelsBetween(group, other, zoom) < APART_PX);
    if (larger) larger.sites = larger.sites.concat(group.sites);
    else placed.push(group);
  }
  return placed;
}

const toCluster = ({ lat, lon, sites }) => ({ lat, lon, count: sites.length, bbox: boxOf(sites) });

/** The `{ sites, clusters }` of a view's area, for campsites that are on the device. */
export function markersOf(allSites, { box, zoom }) {
  const sites = allSites.filter((site) => boxContains(box, site));
  if (sites.length <= MOST_LOOSE_PINS) return { sites, clusters: [] };
  const cells = {};
  for (const site of sites) {
    const { x, y } = toPixel(site, zoom);
    (cells[`${Math.floor(x / CELL_PX)},${Math.floor(y / CELL_PX)}`] ??= []).push(site);
  }
  const groups = keepApart(Object.values(cells).map(groupOf), zoom);
  return {
    sites: groups.filter((group) => group.sites.length === 1).flatMap((group) => group.sites),
    clusters: groups.filter((group) => group.sites.length > 1).map(toCluster),
  };
}
