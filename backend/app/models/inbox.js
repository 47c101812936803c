import { index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { moment, momentNow, primaryId } from "../db/columns.js";
import { goesWithUser, ownedByUser } from "./accounts.js";
import { campsites } from "./campsites.js";

export const notifications = pgTable(
  "notifications",
  {
    id: primaryId(),
    userId: ownedByUser(),
    type: text().notNull(),
    actorId: goesWithUser(),
    campsiteId: uuid().references(() => campsites.id),
    /** An entry about a post shows only while its reader may see that post. */
    postType: text(),
    postId: uuid(),
    details: jsonb().notNull().default({}),
    readAt: moment(),
    createdAt: momentNow(),
  },
  (table) => [
    index("notifications_user").on(table.userId, table.createdAt, table.id),
    index("notifications_actor").on(table.actorId),
    index("notifications_post").on(table.postId),
  ],
);
