import { MAX_COLLECTIONS } from "@campfern/common/collections";
import { CAMPSITE_PARTS, partOfCampsite } from "@campfern/common/offline";
import { withoutKnown } from "@campfern/common/versions";
import { eq } from "drizzle-orm";
import { chunk } from "es-toolkit";
import pLimit from "p-limit";

import { distinctValues } from "../../db/rows.js";
import { collections, savedCampsites } from "../../models/collections.js";
import { routes } from "../../models/routes.js";
import { readCampsites } from "../campsites/read.js";
import { collectionsOf, listCollections } from "../collections/reading.js";
import { requirePlus } from "../plus/entitlements.js";
import { versioned, versionOf } from "../records/versions.js";
import { listRouteSummaries } from "../routing/savedRoutes.js";
import { withFirstReviews } from "./firstReviews.js";

/** Small enough that other requests hardly wait while one is worked on. */
const BATCH_SIZE = 100;

const LISTS = {
  collections: async (ctx, user) =>
    (await listCollections(ctx, user, { limit: MAX_COLLECTIONS })).items,
  routes: async (ctx, user) => (await listRouteSummaries(ctx, user)).items.map(versioned),
};

/** The saved campsites, and those that a saved route leads to. */
async function keptCampsiteIds({ db }, user) {
  const rows = await db
    .select({ id: savedCampsites.campsiteId })
    .from(savedCampsites)
    .innerJoin(collections, eq(collections.id, savedCampsites.collectionId))
    .where(collectionsOf(user))
    .union(db.select({ id: routes.campsiteId }).from(routes).where(eq(routes.userId, user.id)));
  return distinctValues(rows, "id").sort();
}

async function readEntries(ctx, user, parts) {
  const ids = (await keptCampsiteIds(ctx, user)).filter((id) => parts.includes(partOfCampsite(id)));
  const readBatch = async (some) =>
    (await withFirstReviews(ctx, user, await readCampsites(ctx, user, some))).map(versioned);
  // The database reads one batch while this process works on another.
  return (await pLimit(2).map(chunk(ids, BATCH_SIZE), readBatch)).flat();
}

const versionOfPart = (items) => versionOf(items.map(({ version }) => version));

/**
 * The version of each part that holds anything. Versions are worked out from the content, so no
 * kind of change (an edit, a hidden review, a block, a season that ends) can be missed.
 */
export async function listOfflineParts(ctx, user) {
  requirePlus(user);
  const entries = await readEntries(ctx, user, CAMPSITE_PARTS);
  const parts = [];
  for (const [name, read] of Object.entries(LISTS)) parts.push([name, await read(ctx, user)]);
  for (const name of CAMPSITE_PARTS) {
    parts.push([name, entries.filter(({ id }) => partOfCampsite(id) === name)]);
  }
  const filled = parts.filter(([, items]) => items.length > 0);
  return { parts: Object.fromEntries(filled.map(([name, items]) => [name, versionOfPart(items)])) };
}

export async function getOfflinePart(ctx, user, { part, have }) {
  requirePlus(user);
  const items = await (LISTS[part]?.(ctx, user) ?? readEntries(ctx, user, [part]));
  return { version: versionOfPart(items), items: withoutKnown(items, have) };
}
