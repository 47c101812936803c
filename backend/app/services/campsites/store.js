import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { gt, or } from "drizzle-orm";

import { notFound } from "../../core/errors.js";
import { isAnyOf, updateAll } from "../../db/bulk.js";
import { byId, distinctValues } from "../../db/rows.js";
import { inTransaction, takeLock } from "../../db/transaction.js";
import { campsites } from "../../models/campsites.js";
import { campsitesChanged } from "../listings/stale.js";
import { nearestTowns } from "../places/towns.js";
import { deriveFacts, knownFacts, toEdits } from "./facts.js";
import { insertRows, lockRows, updateRows } from "./rows.js";

export { campsitesChanged };

const BATCH_SIZE = 2000;

/** Gives each entry an id: its own, that of the row with its `osmId`, or a new one. */
async function matchRows(tx, entries) {
  const namedBy = (key) => isAnyOf(campsites[key], distinctValues(entries, key));
  const rows = await tx.db
    .select({ id: campsites.id, osmId: campsites.osmId, imported: campsites.imported })
    .from(campsites)
    .where(or(namedBy("id"), namedBy("osmId")));
  const idsByOsmId = new Map(rows.map(({ id, osmId }) => [osmId, id]));
  const wanted = entries.map(({ id: givenId, osmId = null, facts }) => {
    const id = givenId ?? (osmId && idsByOsmId.get(osmId)) ?? randomUUID();
    idsByOsmId.set(osmId, id);
    return { id, osmId, imported: knownFacts(facts) };
  });
  return { wanted, stored: byId(rows) };
}

async function saveBatch(tx, entries) {
  const { wanted, stored } = await matchRows(tx, entries);
  const [added, updated] = [new Map(), new Map()];
  for (const row of wanted) {
    if (!stored.has(row.id)) added.set(row.id, { edited: {}, ...row });
    else if (!isDeepStrictEqual(row, stored.get(row.id))) updated.set(row.id, row);
  }
  // Only the rows that change are locked, so the others can be edited during an import.
  const locked = await lockRows(tx, [...updated.keys()]);
  const importedAt = new Date();
  const rewritten = locked.map((row) => ({ ...row, ...updated.get(row.id), importedAt }));
  await updateRows(tx, rewritten);
  await insertRows(tx, [...added.values()]);
  return { ids: wanted.map(({ id }) => id), added: added.size, updated: updated.size };
}

/**
 * Stores what OpenStreetMap says of each `{ id?, osmId, facts }`, where `id` names an existing row.
 * Resolves to `{ ids, added, updated, unchanged }`, with the ids in the entries' order.
 */
export function saveImported(ctx, entries) {
  return inTransaction(ctx, async (tx) => {
    await takeLock(tx, "imported campsites");
    const saved = { ids: [], added: 0, updated: 0 };
    for (let start = 0; start < entries.length; start += BATCH_SIZE) {
      const batch = await saveBatch(tx, entries.slice(start, start + BATCH_SIZE));
      saved.ids.push(...batch.ids);
      saved.added += batch.added;
      saved.updated += batch.updated;
    }
    return { ...saved, unchanged: entries.length - saved.added - saved.updated };
  });
}

/** Adds a campsite that a camper suggested, and resolves to its id. */
export async function addCampsite(ctx, facts) {
  const edited = toEdits(knownFacts(facts), "suggestion");
  const row = { id: randomUUID(), osmId: null, imported: {}, edited };
  await inTransaction(ctx, (tx) => insertRows(tx, [row]));
  return row.id;
}

/**
 * Puts `entries` into a campsite's `edited`; a null entry takes that field's edit away. Resolves to
 * `{ before, after, factsBefore }`: handing `before` back to this function reverts the edit.
 */
export function replaceEdits(ctx, id, entries) {
  return inTransaction(ctx, async (tx) => {
    const [row] = await lockRows(tx, [id]);
    if (!row) throw notFound("campsite");
    await updateRows(tx, [{ ...row, edited: knownFacts({ ...row.edited, ...entries }) }]);
    const before = Object.keys(entries).map((field) => [field, row.edited[field] ?? null]);
    return { before: Object.fromEntries(before), after: entries, factsBefore: deriveFacts(row) };
  });
}

export const editCampsite = (ctx, id, changes, { by }) =>
  replaceEdits(ctx, id, toEdits(changes, by));

async function outdatedTowns(tx, rows) {
  const towns = await nearestTowns(tx, rows);
  return rows.flatMap(({ id, nearTown }, index) =>
    nearTown === towns[index] ? [] : { id, nearTown: towns[index] },
  );
}

/** Looks up every campsite's nearest town again, for when places were added or changed. */
export function refreshNearTowns(ctx) {
  const { id, lat, lon, nearTown } = campsites;
  return inTransaction(ctx, async (tx) => {
    let lastId;
    do {
      const rows = await tx.db
        .select({ id, lat, lon, nearTown })
        .from(campsites)
        .where(lastId && gt(id, lastId))
        .orderBy(id)
        .limit(BATCH_SIZE);
      const ids = distinctValues(await outdatedTowns(tx, rows), "id");
      // Again under the lock, since a pin may just have been moved.
      await updateAll(tx, campsites, await outdatedTowns(tx, await lockRows(tx, ids)));
      await campsitesChanged(tx, ids);
      lastId = rows[BATCH_SIZE - 1]?.id;
    } while (lastId);
  });
}
