import { removePlaces, storePlaces } from "./store.js";

function toEntry({ id, name, otherNames = [], lat, lon, country, nearTown }) {
  return { id, kind: "campsite", name, otherNames, lat, lon, country, nearTown };
}

/** Takes campsites out of search, by their ids. */
export const forgetNames = removePlaces;

/**
 * Brings search up to date with campsites, each `{ id, name, otherNames, lat, lon, country,
 * nearTown }`. One that has no name cannot be found.
 */
export async function indexNames(ctx, sites) {
  const nameless = sites.filter(({ name }) => !name).map(({ id }) => id);
  const named = sites.filter(({ name }) => name).map(toEntry);
  await forgetNames(ctx, nameless);
  await storePlaces(ctx, named);
}
