import { campsiteName } from "../utils/campsiteName";
import { sitesOf } from "../utils/collectionSites";
import { dotted } from "../utils/format";
import { GPX_TYPE, gpxFileName, writeGpx } from "../utils/gpx";
import { routeTitle } from "../utils/routeText";
import { fetchAllSaved } from "./api/collections";
import { fetchSavedRoute } from "./api/routes";
import { serverLink } from "./api/serverLink";
import { readKeptRoute } from "./offline/readRoute";
import { shareFile } from "./shareFile";

async function allSitesOf(collection, findSite) {
  const onDevice = sitesOf(collection, findSite);
  if (onDevice.length === collection.campsiteIds.length) return onDevice;
  return sitesOf(collection, findSite, await fetchAllSaved(collection.id));
}

const waypointOf = (t, site) => ({
  lat: site.lat,
  lon: site.lon,
  name: campsiteName(t, site),
  description: dotted(...site.facilities.map((name) => t(`campsite.facts.${name}`)), site.phone),
  link: serverLink(`/campsites/${site.id}`),
});

async function trackOf(t, route) {
  const whole = route.points ? route : await readKeptRoute(route.id).catch(() => null);
  const { points } = whole ?? (await fetchSavedRoute(route.id));
  return { name: routeTitle(t, route), points };
}

/**
 * Shares a collection's campsites, and those of the saved `routes` that lead to them. It asks the
 * server only for what the device lacks, and fails rather than leave anything out.
 */
export async function exportGpx({ t, collection, routes, findSite }) {
  const leadingThere = routes.filter(({ campsiteId }) =>
    collection.campsiteIds.includes(campsiteId),
  );
  const [sites, ...tracks] = await Promise.all([
    allSitesOf(collection, findSite),
    ...leadingThere.map((route) => trackOf(t, route)),
  ]);
  const waypoints = sites.reverse().map((site) => waypointOf(t, site));
  const text = writeGpx({ name: collection.name, waypoints, tracks });
  await shareFile({ name: gpxFileName(collection.name), type: GPX_TYPE, text });
}
