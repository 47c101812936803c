import { sql } from "drizzle-orm";

import { campsites } from "../../models/campsites.js";

// Campsites are hidden, never deleted, so whatever reads one for campers must ask this.

export const isShown = ({ status }) => status === "active";

export const IS_SHOWN = sql`${campsites.status} = 'active'`;

/** The same of the campsite that a column names. One look-up a row, where a join might read them all. */
export const isOfShownCampsite = (column) =>
  sql`(select ${IS_SHOWN} from ${campsites} where ${campsites.id} = ${column})`;
