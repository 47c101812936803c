import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { momentNow } from "../db/columns.js";
import { ownedByUser, sessions } from "./accounts.js";

/** A user has no row until they change a toggle. */
export const notificationPrefs = pgTable("notification_prefs", {
  userId: ownedByUser().primaryKey(),
  replies: boolean().notNull(),
  mentions: boolean().notNull(),
});

/** A phone's push token goes with the session that registered it. */
export const pushDevices = pgTable(
  "push_devices",
  {
    token: text().primaryKey(),
    platform: text().notNull(),
    /** The notification channel that an Android app has named. */
    channel: text(),
    userId: ownedByUser(),
    sessionId: uuid()
      .notNull()
      .unique("push_devices_session")
      .references(() => sessions.id, { onDelete: "cascade" }),
    registeredAt: momentNow(),
  },
  (table) => [index("push_devices_user").on(table.userId)],
);
