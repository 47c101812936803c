import { PREVIEW_SIZE } from "@campfern/common/collections";
import { withoutKnown } from "@campfern/common/versions";
import { and, eq } from "drizzle-orm";

import { notFound } from "../../core/errors.js";
import { isAnyOf } from "../../db/bulk.js";
import { readPage } from "../../db/paging.js";
import { byId, distinctValues, findRow } from "../../db/rows.js";
import { collections, savedCampsites } from "../../models/collections.js";
import { readCampsites } from "../campsites/read.js";
import { isOfShownCampsite } from "../campsites/shown.js";
import { versioned } from "../records/versions.js";

export const collectionsOf = (user) => eq(collections.userId, user.id);
export const ownCollection = (user, id) => and(collectionsOf(user), eq(collections.id, id));

/** A hidden campsite stays saved, unseen, and is back in its place if it is restored. */
const IS_LISTED = isOfShownCampsite(savedCampsites.campsiteId);

async function campsiteIdsByCollection(ctx, collectionIds) {
  const { collectionId, campsiteId, createdAt } = savedCampsites;
  const saves = await ctx.db
    .select({ collectionId, campsiteId })
    .from(savedCampsites)
    .where(and(isAnyOf(collectionId, collectionIds), IS_LISTED))
    .orderBy(createdAt, campsiteId);
  const ids = new Map(collectionIds.map((id) => [id, []]));
  for (const save of saves) ids.get(save.collectionId).push(save.campsiteId);
  return ids;
}

/** `campsiteIds` are in the order of saving. `preview` holds the newest Campsites, newest first. */
export async function presentCollections(ctx, user, rows) {
  const idsIn = await campsiteIdsByCollection(ctx, distinctValues(rows, "id"));
  const newestIn = ({ id }) => idsIn.get(id).slice(-PREVIEW_SIZE).reverse();
  const sites = byId(await readCampsites(ctx, user, rows.flatMap(newestIn)));
  return rows.map((row) => {
    const preview = newestIn(row).flatMap((id) => sites.get(id) ?? []);
    return versioned({ ...row, campsiteIds: idsIn.get(row.id), preview });
  });
}

export function listCollections(ctx, user, query) {
  const source = { table: collections, where: collectionsOf(user), oldestFirst: true };
  return readPage(ctx, source, query, async (rows) =>
    withoutKnown(await presentCollections(ctx, user, rows), query.have),
  );
}

export async function listSavedCampsites(ctx, user, id, query) {
  if (!(await findRow(ctx, collections, ownCollection(user, id)))) throw notFound("collection");
  const where = and(eq(savedCampsites.collectionId, id), IS_LISTED);
  return readPage(ctx, { table: savedCampsites, where, idKey: "campsiteId" }, query, (rows) =>
    readCampsites(ctx, user, distinctValues(rows, "campsiteId")),
  );
}
