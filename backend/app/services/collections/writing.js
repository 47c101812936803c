import {
  MAX_COLLECTIONS,
  MAX_SAVED_CAMPSITES,
  needsPlusForAnother,
} from "@campfern/common/collections";
import { and, eq, inArray, sql } from "drizzle-orm";

import { conflict, notFound } from "../../core/errors.js";
import { findRow, insertRow, updateRow } from "../../db/rows.js";
import { inTransaction } from "../../db/transaction.js";
import { collections, savedCampsites } from "../../models/collections.js";
import { getCampsite } from "../campsites/read.js";
import { requirePlus } from "../plus/entitlements.js";
import { createOnce, holdCreatesOf } from "../records/createOnce.js";
import { collectionsOf, ownCollection, presentCollections } from "./reading.js";

const full = (limit) =>
  conflict("favourites_full", `An account keeps up to ${limit}.`, { reason: "favourites.full" });

const present = async (ctx, user, row) => (await presentCollections(ctx, user, [row]))[0];

export async function createCollection(ctx, user, { id, name }) {
  const row = await createOnce(ctx, user, { table: collections, id }, async (tx, newId) => {
    const count = await tx.db.$count(collections, collectionsOf(user));
    if (needsPlusForAnother(count)) requirePlus(user);
    if (count >= MAX_COLLECTIONS) throw full(`${MAX_COLLECTIONS} collections`);
    return insertRow(tx, collections, { id: newId, userId: user.id, name });
  });
  return present(ctx, user, row);
}

/** One user's changes take turns, so that a limit over all their collections holds in a race. */
const inTurn = (ctx, user, id, work) =>
  inTransaction(ctx, async (tx) => {
    await holdCreatesOf(tx, user);
    const row = await findRow(tx, collections, ownCollection(user, id));
    if (!row) throw notFound("collection");
    return work(tx, row);
  });

const update = (tx, id, changes) =>
  updateRow(tx, collections, id, { ...changes, updatedAt: sql`clock_timestamp()` });

export async function renameCollection(ctx, user, id, { name }) {
  return present(ctx, user, await inTurn(ctx, user, id, (tx) => update(tx, id, { name })));
}

export const deleteCollection = (ctx, user, id) =>
  inTurn(ctx, user, id, (tx) => tx.db.delete(collections).where(eq(collections.id, id)));

function countSaved(ctx, user) {
  const own = ctx.db.select({ id: collections.id }).from(collections).where(collectionsOf(user));
  return ctx.db.$count(savedCampsites, inArray(savedCampsites.collectionId, own));
}

export async function saveCampsite(ctx, user, { id, campsiteId }) {
  const row = await inTurn(ctx, user, id, async (tx, unchanged) => {
    await getCampsite(tx, null, { id: campsiteId });
    if (!(await insertRow(tx, savedCampsites, { collectionId: id, campsiteId }))) return unchanged;
    if ((await countSaved(tx, user)) > MAX_SAVED_CAMPSITES) {
      throw full(`${MAX_SAVED_CAMPSITES} saved campsites`);
    }
    return update(tx, id);
  });
  return present(ctx, user, row);
}

export async function unsaveCampsite(ctx, user, { id, campsiteId }) {
  const save = and(eq(savedCampsites.collectionId, id), eq(savedCampsites.campsiteId, campsiteId));
  const row = await inTurn(ctx, user, id, async (tx, unchanged) => {
    const { rowCount } = await tx.db.delete(savedCampsites).where(save);
    return rowCount ? update(tx, id) : unchanged;
  });
  return present(ctx, user, row);
}
