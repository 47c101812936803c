import {
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import { moment, momentNow, primaryId } from "../db/columns.js";
import { ownedByUser } from "./accounts.js";
import { aboutCampsite, campsites } from "./campsites.js";

/** What every post has. A post is anything that a user publishes, and that others can report. */
export const postColumns = () => ({
  id: primaryId(),
  userId: ownedByUser(),
  /** Null while it is visible, else "under_review" or "removed". */
  hiddenAs: text(),
  createdAt: momentNow(),
});

const writtenColumns = () => ({
  ...postColumns(),
  campsiteId: aboutCampsite(),
  text: text().notNull(),
  language: text().notNull(),
  editedAt: moment(),
});

export const reviews = pgTable(
  "reviews",
  { ...writtenColumns(), rating: smallint().notNull() },
  (table) => [
    unique("reviews_one_each").on(table.userId, table.campsiteId),
    index("reviews_campsite").on(table.campsiteId, table.createdAt, table.id),
  ],
);

export const replies = pgTable(
  "replies",
  {
    ...writtenColumns(),
    reviewId: uuid()
      .notNull()
      .unique("replies_one_each")
      .references(() => reviews.id, { onDelete: "cascade" }),
  },
  (table) => [index("replies_user").on(table.userId)],
);

/** Left by a hidden post that its author deleted, so that the next one in its place is held too. */
export const withdrawnPosts = pgTable(
  "withdrawn_posts",
  {
    userId: ownedByUser(),
    /** A review's campsite, or a reply's review. */
    parentId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.parentId] })],
);

export const photos = pgTable(
  "photos",
  {
    ...postColumns(),
    /** Null for the evidence of a claim, which is private. */
    campsiteId: uuid().references(() => campsites.id),
    storageKey: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
  },
  (table) => [
    index("photos_campsite").on(table.campsiteId, table.createdAt, table.id),
    index("photos_user").on(table.userId, table.createdAt, table.id),
  ],
);

/** Files that belong to no photo, not yet or no longer. Whatever a crash leaves here is swept. */
export const looseFiles = pgTable("loose_files", {
  storageKey: text().primaryKey(),
  createdAt: momentNow(),
});
