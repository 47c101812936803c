import { index, jsonb, pgTable, primaryKey, text } from "drizzle-orm/pg-core";

import { momentNow } from "../db/columns.js";
import { ownedByUser } from "./accounts.js";
import { aboutCampsite } from "./campsites.js";

export const answers = pgTable(
  "answers",
  {
    campsiteId: aboutCampsite(),
    userId: ownedByUser(),
    fact: text().notNull(),
    /** Null is "not sure". */
    value: jsonb(),
    /** The values that this answer had when a moderator decided on its fact. */
    judgedValues: jsonb().notNull().default([]),
    answeredAt: momentNow(),
  },
  (table) => [
    primaryKey({ columns: [table.campsiteId, table.userId, table.fact] }),
    index("answers_user").on(table.userId),
  ],
);

/** What a campsite's answers come to. Apart from its row, which an import may hold for minutes. */
export const settledAnswers = pgTable("settled_answers", {
  campsiteId: aboutCampsite().primaryKey(),
  /** `{ [fact]: { value, count, at, fills } }`. Unless it `fills`, it confirms a known fact. */
  answered: jsonb().notNull(),
});
