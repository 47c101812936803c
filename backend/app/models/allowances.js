import { pgTable, text } from "drizzle-orm/pg-core";

import { moment } from "../db/columns.js";

/** Rate limits, shared by all instances. A row says when its allowance is whole again. */
export const allowances = pgTable("allowances", {
  key: text().primaryKey(),
  refilledAt: moment().notNull(),
});
