import { index, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { moment, momentNow, primaryId } from "../db/columns.js";
import { outlivesUser, ownedByUser } from "./accounts.js";
import { campsites } from "./campsites.js";

export const reports = pgTable(
  "reports",
  {
    id: primaryId(),
    /** Null once the reporter has left, and for the server's own report of a re-post. */
    reporterId: outlivesUser(),
    targetType: text().notNull(),
    targetId: uuid().notNull(),
    /** The user who is reported, or whose post is. */
    authorId: ownedByUser(),
    reason: text().notNull(),
    note: text(),
    status: text().notNull().default("open"),
    createdAt: momentNow(),
  },
  (table) => [
    index("reports_queue").on(table.status, table.createdAt, table.id),
    index("reports_target").on(table.targetId),
    index("reports_reporter").on(table.reporterId),
    index("reports_author").on(table.authorId),
  ],
);

export const blocks = pgTable(
  "blocks",
  { blockerId: ownedByUser(), blockedId: ownedByUser(), createdAt: momentNow() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index("blocks_blocked").on(table.blockedId),
  ],
);

/** Every moderator's decision, and every edit of a campsite. */
export const auditEntries = pgTable(
  "audit_entries",
  {
    id: primaryId(),
    actorId: outlivesUser(),
    action: text().notNull(),
    /** The user whom it concerns. */
    userId: outlivesUser(),
    campsiteId: uuid().references(() => campsites.id),
    details: jsonb().notNull().default({}),
    undoneAt: moment(),
    createdAt: momentNow(),
  },
  (table) => [
    index("audit_time").on(table.createdAt, table.id),
    index("audit_campsite").on(table.campsiteId, table.createdAt, table.id),
    index("audit_actor").on(table.actorId),
    index("audit_user").on(table.userId),
  ],
);
