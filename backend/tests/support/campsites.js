import { sql } from "drizzle-orm";

import { isAnyOf } from "../../app/db/bulk.js";
import { byId } from "../../app/db/rows.js";
import { inTransaction } from "../../app/db/transaction.js";
import { campsiteRatings, campsites } from "../../app/models/campsites.js";
import { presentCampsite } from "../../app/services/campsites/present.js";
import { selectCampsites } from "../../app/services/campsites/read.js";
import { campsitesChanged, saveImported } from "../../app/services/campsites/store.js";

const IN_ANDORRA = { lat: 42.55, lon: 1.58 };

/** Gives each `{ id, ratings }` that average and count, with no reviews behind them. */
export async function rateSites({ ctx }, sites) {
  if (sites.length === 0) return;
  const ids = sites.map(({ id }) => id);
  const totals = sites.map(({ id, ratings }) => ({
    campsiteId: id,
    sum: ratings.reduce((sum, rating) => sum + rating, 0),
    count: ratings.length,
  }));
  await inTransaction(ctx, async (tx) => {
    await tx.db
      .insert(campsiteRatings)
      .values(totals)
      .onConflictDoUpdate({
        target: campsiteRatings.campsiteId,
        set: { sum: sql`excluded.sum`, count: sql`excluded.count` },
      });
    await campsitesChanged(tx, ids);
  });
}

/**
 * Imports a campsite for each facts object, and resolves to them as the API gives them. Beside its
 * facts, each may have an `osmId`, and `ratings` such as [4, 5].
 */
export async function addSites({ ctx }, sites) {
  const entries = sites.map(({ osmId, ratings, ...facts }) => ({
    osmId,
    ratings,
    facts: { ...IN_ANDORRA, ...facts },
  }));
  const { ids } = await saveImported(ctx, entries);
  const rated = entries.flatMap(({ ratings }, index) =>
    ratings ? { id: ids[index], ratings } : [],
  );
  await rateSites({ ctx }, rated);
  const rows = byId(await selectCampsites(ctx, null).where(isAnyOf(campsites.id, ids)));
  return JSON.parse(JSON.stringify(ids.map((id) => presentCampsite(rows.get(id)))));
}

export const addSite = async (server, facts = {}) => (await addSites(server, [facts]))[0];
