import { isDeepStrictEqual } from "node:util";

import { insertAll, isAnyOf } from "../../db/bulk.js";
import { listings } from "../../models/listings.js";
import { deriveFacts } from "../campsites/facts.js";
import { WITH_LAYERS } from "../campsites/layers.js";
import { selectWithRatings } from "../campsites/rating.js";
import { isShown } from "../campsites/shown.js";
import { forgetNames, indexNames } from "../places/nameIndex.js";
import { recount } from "./counts.js";
import { toListing } from "./listing.js";

function isListingOf(sites) {
  const numbers = sites.map(({ number }) => number);
  return isAnyOf(listings.number, numbers);
}

function without(some, others) {
  const byNumber = new Map(others.map((listing) => [listing.number, listing]));
  return some.filter((listing) => !isDeepStrictEqual(listing, byNumber.get(listing.number)));
}

async function readSites(tx, ids) {
  const { id, number, imported, edited, answered, country, timeZone, nearTown } = WITH_LAYERS;
  const columns = { id, number, imported, edited, answered, country, timeZone, nearTown };
  const rows = await selectWithRatings(tx, columns).where(isAnyOf(id, ids));
  return rows.map((row) => Object.assign(row, deriveFacts(row)));
}

/** Makes the listings, the counts and the name index say what these campsites say now. */
export async function refreshListings(tx, ids) {
  const sites = await readSites(tx, ids);
  const shown = sites.filter(isShown);
  const hiddenIds = sites.filter((site) => !isShown(site)).map(({ id }) => id);

  const stored = await tx.db.select().from(listings).where(isListingOf(sites));
  const wanted = shown.map(toListing);
  const [removed, added] = [without(stored, wanted), without(wanted, stored)];
  if (removed.length > 0) await tx.db.delete(listings).where(isListingOf(removed));
  await insertAll(tx, listings, added);
  await recount(tx, { removed, added });

  await forgetNames(tx, hiddenIds);
  await indexNames(tx, shown);
}
