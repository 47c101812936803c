import { jsonb, pgTable, text } from "drizzle-orm/pg-core";

import { aboutCampsite } from "./campsites.js";

/** Kept for later imports, whose files may give a campsite as a mere point or centre. */
export const campsiteOutlines = pgTable("campsite_outlines", {
  campsiteId: aboutCampsite().primaryKey(),
  outline: jsonb().notNull(),
  facilitiesInside: text().array().notNull(),
});
