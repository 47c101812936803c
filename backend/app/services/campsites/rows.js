import timeZoneAt from "@photostructure/tz-lookup";

import { insertAll, isAnyOf, updateAll } from "../../db/bulk.js";
import { campsites } from "../../models/campsites.js";
import { campsitesChanged } from "../listings/stale.js";
import { countryAt } from "../places/countries.js";
import { nearestTowns } from "../places/towns.js";
import { deriveFacts } from "./facts.js";
import { WITH_LAYERS } from "./layers.js";

async function withDerivedColumns(ctx, sources) {
  const updatedAt = new Date().toISOString();
  const rows = sources.map(({ id, osmId, imported, importedAt = updatedAt, edited }) => {
    const { lat, lon, status } = deriveFacts({ imported, edited });
    const [country, timeZone] = [countryAt({ lat, lon }), timeZoneAt(lat, lon)];
    const derived = { lat, lon, status, country, timeZone };
    return { id, osmId, imported, importedAt, edited, ...derived, updatedAt };
  });
  const towns = await nearestTowns(ctx, rows);
  return rows.map((row, index) => ({ nearTown: towns[index], ...row }));
}

const writingWith = (writeAll) => async (tx, sources) => {
  const ids = sources.map(({ id }) => id);
  await writeAll(tx, campsites, await withDerivedColumns(tx, sources));
  await campsitesChanged(tx, ids);
};

// Each takes `[{ id, osmId, imported, edited }]`, and keeps all that follows from them true.
export const insertRows = writingWith(insertAll);
export const updateRows = writingWith(updateAll);

/** Reads rows in order to change them. New reviews and favourites do not wait for this lock. */
export const lockRows = (tx, ids) =>
  tx.db.select(WITH_LAYERS).from(campsites).where(isAnyOf(campsites.id, ids)).for("no key update");
