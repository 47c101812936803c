import { index, pgTable, text } from "drizzle-orm/pg-core";

import { ownedByUser } from "./accounts.js";

/** Which account each of the store's subscriptions serves. */
export const subscriptions = pgTable(
  "subscriptions",
  { id: text().primaryKey(), userId: ownedByUser() },
  (table) => [index("subscriptions_user").on(table.userId)],
);
