import { removePlaces, storePlaces } from "./store.js";

/** Takes campsites out of search, by their ids. */
export const forgetNames = removePlaces;

/**
 * Brings search up to date with campsites, each `{ id, name, otherNames, lat, lon, country,
 * nearTown }`. One that has no name cannot be found.
 */
export async function indexNames(ctx, sites) {
  const nameless = sites.filter(({ name }) => !name).map(({ id }) => id);
  const named = sites
    .filter(({ name }) => name)
    .map((site) => ({ ...site, kind: "campsite", otherNames: site.otherNames ?? [] }));
  await forgetNames(ctx, nameless);
  await storePlaces(ctx, named);
}
