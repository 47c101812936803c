import { sql } from "drizzle-orm";

import { afterCommit, inTransaction, takeLock } from "../../db/transaction.js";
import { campsites } from "../../models/campsites.js";
import { listingCounts, listings, staleListings } from "../../models/listings.js";
import { places, placeTerms } from "../../models/places.js";
import { refreshNearTowns } from "../campsites/store.js";
import { inBatches } from "./batches.js";
import { importPlaces } from "./importPlaces.js";
import { findFacilitiesInside, joinSites } from "./joinSites.js";
import { matchByOsmId, matchByPlace } from "./matchSites.js";
import { readFiles } from "./readFiles.js";
import { saveSites } from "./saveSites.js";
import { Tally } from "./tally.js";

const WRITTEN_TABLES = [campsites, listings, listingCounts, staleListings, places, placeTerms];

/** The map, the list and search read indexes alone, which they can do only after a vacuum. */
const vacuum = (ctx) => ctx.db.execute(sql`vacuum (analyze) ${sql.join(WRITTEN_TABLES, sql`, `)}`);

async function importCampsites(tx, objects, { tally, onProgress }) {
  await matchByOsmId(tx, objects, onProgress);
  const sites = joinSites([...objects.values()]);
  tally.skip("joined", objects.size - sites.length);
  await matchByPlace(tx, sites, (osmId) => objects.has(osmId));
  await inBatches(sites, { step: "Saving campsites", onProgress }, (batch) =>
    saveSites(tx, batch, tally),
  );
}

/**
 * Imports campsites and place names from OpenStreetMap files: all of them, or nothing. Resolves to
 * `{ campsites, places, emptyFiles }`, of which the first two are tallies. `onProgress` hears of each
 * `{ step, done?, total? }`.
 */
export async function importFiles(ctx, files, { onProgress = () => {} } = {}) {
  const tally = { campsites: new Tally(), places: new Tally() };
  const found = await readFiles(files, { tally, onProgress });
  findFacilitiesInside([...found.sites.values()], found.facilities);

  await inTransaction(ctx, async (tx) => {
    onProgress({ step: "Waiting for any other import" });
    await tx.db.execute(sql`set local statement_timeout = 0`);
    await takeLock(tx, "import");
    // Places come first, so that each campsite is stored with its nearest town.
    await importPlaces(tx, [...found.places.values()], { tally: tally.places, onProgress });
    if (tally.places.added + tally.places.updated > 0) {
      onProgress({ step: "Finding each campsite's nearest town" });
      await refreshNearTowns(tx);
    }
    await importCampsites(tx, found.sites, { tally: tally.campsites, onProgress });
    // The step that follows the commit is the longest, and needs none of this memory.
    found.sites.clear();
    found.places.clear();
    onProgress({ step: "Updating the map and search" });
  });
  await afterCommit(ctx, vacuum);
  return { ...tally, emptyFiles: found.emptyFiles };
}
