import { sql } from "drizzle-orm";
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { moment, momentNow, primaryId } from "../db/columns.js";
import { goesWithUser, ownedByUser } from "./accounts.js";
import { aboutCampsite, campsites } from "./campsites.js";
import { photos } from "./posts.js";

/** A proposal is something that a user asks for and a moderator decides. */
const proposalTable = (name, columns, moreIndexes = () => []) =>
  pgTable(
    name,
    {
      id: primaryId(),
      userId: ownedByUser(),
      ...columns,
      status: text().notNull().default("pending"),
      decisionNote: text(),
      decidedAt: moment(),
      createdAt: momentNow(),
    },
    (table) => [
      index(`${name}_queue`).on(table.status, table.createdAt, table.id),
      index(`${name}_user`).on(table.userId, table.createdAt, table.id),
      ...moreIndexes(table),
    ],
  );

export const suggestions = proposalTable("suggestions", {
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  name: text().notNull(),
  tents: boolean(),
  caravans: boolean(),
  motorhomes: boolean(),
  facilities: text().array().notNull(),
  missingFacilities: text().array().notNull(),
  note: text(),
  /** The campsite that it became. */
  campsiteId: uuid().references(() => campsites.id),
});

export const corrections = proposalTable(
  "corrections",
  {
    campsiteId: aboutCampsite(),
    /** `{ field, proposed }`, or null for a note alone. */
    change: jsonb(),
    note: text(),
    // One that campers' answers opened has no author, and says how many they are.
    userId: goesWithUser(),
    campers: integer(),
  },
  (table) => [
    uniqueIndex("corrections_one_dispute")
      .on(table.campsiteId, sql`(change ->> 'field')`)
      .where(sql`user_id is null and status = 'pending'`),
  ],
);

export const claims = proposalTable(
  "claims",
  {
    campsiteId: aboutCampsite(),
    role: text().notNull(),
    evidenceNote: text().notNull(),
    evidencePhotoId: uuid()
      .notNull()
      .references(() => photos.id, { onDelete: "cascade" }),
  },
  (table) => [
    index("claims_evidence").on(table.evidencePhotoId),
    uniqueIndex("claims_one_pending")
      .on(table.userId, table.campsiteId)
      .where(sql`status = 'pending'`),
  ],
);
