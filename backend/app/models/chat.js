import {
  bigint,
  index,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";

import { momentNow } from "../db/columns.js";
import { ownedByUser } from "./accounts.js";
import { postColumns } from "./posts.js";

const roomCount = () => bigint({ mode: "number" }).notNull();

export const rooms = pgTable("rooms", {
  country: text().primaryKey(),
  /** Rises with each message that is posted, hidden, restored or deleted. */
  revision: roomCount(),
});

export const messages = pgTable(
  "messages",
  {
    ...postColumns(),
    country: text().notNull(),
    /** The revision of the room that added it. */
    position: roomCount(),
    text: text().notNull(),
    language: text().notNull(),
    colour: text(),
    /** Not a foreign key: a reply to a deleted message is still a reply. */
    replyToId: uuid(),
  },
  (table) => [
    unique("messages_in_order").on(table.country, table.position),
    index("messages_user").on(table.userId, table.createdAt),
  ],
);

export const mentions = pgTable(
  "mentions",
  {
    messageId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: "cascade" }),
    userId: ownedByUser(),
    ordinal: smallint().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.messageId, table.userId] }),
    index("mentions_user").on(table.userId),
  ],
);

/** Messages that were hidden, restored or deleted. A row outlives its message, and keeps its place. */
export const revisedMessages = pgTable(
  "revised_messages",
  {
    id: uuid().primaryKey(),
    country: text().notNull(),
    position: roomCount(),
    revision: roomCount(),
  },
  (table) => [index("revised_messages_in_order").on(table.country, table.revision)],
);

export const roomWriters = pgTable(
  "room_writers",
  { userId: ownedByUser(), country: text().notNull(), wroteAt: momentNow() },
  (table) => [
    primaryKey({ columns: [table.userId, table.country] }),
    index("room_writers_latest").on(table.country, table.wroteAt),
  ],
);
