import { index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { momentNow, primaryId } from "../db/columns.js";
import { ownedByUser } from "./accounts.js";
import { aboutCampsite } from "./campsites.js";

export const collections = pgTable(
  "collections",
  {
    id: primaryId(),
    userId: ownedByUser(),
    name: text().notNull(),
    createdAt: momentNow(),
    updatedAt: momentNow(),
  },
  (table) => [index("collections_user").on(table.userId, table.createdAt, table.id)],
);

export const savedCampsites = pgTable(
  "saved_campsites",
  {
    collectionId: uuid()
      .notNull()
      .references(() => collections.id, { onDelete: "cascade" }),
    campsiteId: aboutCampsite(),
    createdAt: momentNow(),
  },
  (table) => [
    primaryKey({ columns: [table.collectionId, table.campsiteId] }),
    index("saved_campsites_campsite").on(table.campsiteId),
  ],
);
