import { sql } from "drizzle-orm";

import { digest } from "../../core/digest.js";
import { isAnyOf } from "../../db/bulk.js";
import { inTransaction } from "../../db/transaction.js";
import { places, placeTerms } from "../../models/places.js";
import { tierOf, weightOf } from "./kinds.js";
import { calculable, cellOf } from "./positions.js";
import { termsOfPlace } from "./terms.js";

const BATCH_SIZE = 2000;
const FINGERPRINT_LENGTH = 16;

function toRecord(place) {
  const { id, kind, name, names, country, nearTown } = place;
  const { lat, lon } = calculable(place);
  const weight = weightOf(place);
  const [tier, cell, terms] = [tierOf(weight), cellOf(place), termsOfPlace(place)];
  const record = { id, lat, lon, kind, name, names, country, nearTown, weight, tier, cell, terms };
  record.fingerprint = digest(JSON.stringify(record)).slice(0, FINGERPRINT_LENGTH);
  return record;
}

async function readFingerprints(ctx, ids) {
  const rows = await ctx.db
    .select({ id: places.id, fingerprint: places.fingerprint })
    .from(places)
    .where(isAnyOf(places.id, ids));
  return new Map(rows.map(({ id, fingerprint }) => [id, fingerprint]));
}

const idsOf = (records) => records.map(({ id }) => id);

/**
 * Only for places that were stored. During a first import the table has no statistics, and
 * PostgreSQL would read all of it to look for many ids.
 */
async function deleteTerms(ctx, rows) {
  if (rows.length === 0) return;
  await ctx.db.delete(placeTerms).where(isAnyOf(placeTerms.placeId, idsOf(rows)));
}

async function write(ctx, records) {
  const json = JSON.stringify(records);
  // The place's row comes first: its lock makes two writers of the same place take turns.
  const { rows } = await ctx.db.execute(sql`
    insert into ${places} (id, lat, lon, kind, name, names, country, near_town, fingerprint)
    select * from json_to_recordset(${json}) as place(
      id uuid, lat float8, lon float8, kind text, name text, names jsonb, country text,
      "nearTown" text, fingerprint text
    )
    on conflict (id) do update set (lat, lon, kind, name, names, country, near_town, fingerprint) = (
      excluded.lat, excluded.lon, excluded.kind, excluded.name, excluded.names, excluded.country,
      excluded.near_town, excluded.fingerprint
    )
    returning id, xmax <> 0 as existed`);
  const replaced = rows.filter(({ existed }) => existed);
  await deleteTerms(ctx, replaced);
  await ctx.db.execute(sql`
    insert into ${placeTerms} (place_id, lat, lon, weight, cell, tier, country, term, wording, shown_in)
    select id, lat, lon, weight, cell, tier, country, term ->> 0, term ->> 1, term ->> 2
    from jsonb_to_recordset(${json}) as place(
      id uuid, lat real, lon real, weight real, cell int, tier smallint, country text, terms jsonb
    ), jsonb_array_elements(terms) as term`);
}

/**
 * Makes places findable, and resolves to `{ added, updated, unchanged }`. It locks only the rows of
 * the places that changed, so a user's edit never waits for an import of others.
 */
export function storePlaces(ctx, entries) {
  const distinct = [...new Map(entries.map((entry) => [entry.id, entry])).values()];
  return inTransaction(ctx, async (tx) => {
    const counts = { added: 0, updated: 0, unchanged: 0 };
    for (let start = 0; start < distinct.length; start += BATCH_SIZE) {
      const records = distinct.slice(start, start + BATCH_SIZE).map(toRecord);
      const known = await readFingerprints(tx, idsOf(records));
      const changed = records.filter(({ id, fingerprint }) => known.get(id) !== fingerprint);
      if (changed.length > 0) await write(tx, changed);
      const added = records.length - known.size;
      counts.added += added;
      counts.updated += changed.length - added;
      counts.unchanged += records.length - changed.length;
    }
    return counts;
  });
}

export async function removePlaces(ctx, ids) {
  if (ids.length === 0) return;
  await inTransaction(ctx, async (tx) => {
    const removed = await tx.db
      .delete(places)
      .where(isAnyOf(places.id, ids))
      .returning({ id: places.id });
    await deleteTerms(tx, removed);
  });
}
