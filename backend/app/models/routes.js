import { index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { momentNow, primaryId } from "../db/columns.js";
import { ownedByUser } from "./accounts.js";
import { campsites } from "./campsites.js";

export const routes = pgTable(
  "routes",
  {
    id: primaryId(),
    userId: ownedByUser(),
    campsiteId: uuid().references(() => campsites.id),
    fromName: text(),
    toName: text(),
    mode: text().notNull(),
    vehicle: jsonb(),
    distanceM: integer().notNull(),
    durationS: integer(),
    pointCount: integer().notNull(),
    sketch: jsonb().notNull(),
    createdAt: momentNow(),
  },
  (table) => [index("routes_user").on(table.userId, table.createdAt, table.id)],
);

/** The bulk of a route, which a list of summaries never reads. */
export const routeCourses = pgTable("route_courses", {
  id: uuid()
    .primaryKey()
    .references(() => routes.id, { onDelete: "cascade" }),
  polyline: text().notNull(),
  steps: jsonb().notNull(),
});
