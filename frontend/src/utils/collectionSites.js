/** A collection's campsites, last saved first, as far as they are `loaded` or `findSite` has them. */
export function sitesOf({ campsiteIds, preview }, findSite, loaded = []) {
  const byId = new Map([...loaded, ...preview].map((site) => [site.id, site]));
  return campsiteIds.flatMap((id) => byId.get(id) ?? findSite(id) ?? []).reverse();
}
