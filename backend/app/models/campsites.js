import { isNotNull } from "drizzle-orm";
import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { momentNow, primaryId } from "../db/columns.js";
import { ownedByUser } from "./accounts.js";

export const campsites = pgTable(
  "campsites",
  {
    id: primaryId(),
    /** Stands for the id in the listings' indexes, at a quarter of its size. */
    number: integer().notNull().generatedAlwaysAsIdentity(),
    osmId: text(),
    imported: jsonb().notNull(),
    /** When `imported` last changed. */
    importedAt: momentNow(),
    edited: jsonb().notNull(),
    // The store derives these six from `imported` and `edited`.
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    status: text().notNull(),
    country: text(),
    timeZone: text().notNull(),
    nearTown: text(),
    createdAt: momentNow(),
    updatedAt: momentNow(),
  },
  (table) => [
    // Were it not partial, a change of `osmId` would count as a change of key, and a new review's
    // foreign key would wait for the import that made it.
    uniqueIndex("campsites_osm_id").on(table.osmId).where(isNotNull(table.osmId)),
  ],
);

/** A column for a row that is about a campsite. Campsites are hidden, never deleted. */
export const aboutCampsite = () =>
  uuid()
    .notNull()
    .references(() => campsites.id);

/** Apart from the campsite's row, which an import may hold for minutes. */
export const campsiteRatings = pgTable("campsite_ratings", {
  campsiteId: aboutCampsite().primaryKey(),
  sum: integer().notNull(),
  count: integer().notNull(),
});

export const campsiteOwners = pgTable(
  "campsite_owners",
  { campsiteId: aboutCampsite(), userId: ownedByUser() },
  (table) => [
    primaryKey({ columns: [table.campsiteId, table.userId] }),
    index("campsite_owners_user").on(table.userId),
  ],
);
