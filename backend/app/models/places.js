import { sql } from "drizzle-orm";
import {
  customType,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  real,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core";

/** On this plane a step is as long in every direction, so the nearest point is the nearest place. */
export const mercatorPoint = ({ lat, lon }) =>
  sql`point(${lon}, degrees(asinh(tan(radians(${lat})))))`;

// A query must repeat a partial index's condition to use it.
export const IS_TOWN = sql`kind in ('city', 'town')`;
export const IS_TOWN_OR_VILLAGE = sql`kind in ('city', 'town', 'village')`;

/** Everything that can be found by name. A campsite's row has the campsite's id. */
export const places = pgTable(
  "places",
  {
    id: uuid().primaryKey(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    kind: text().notNull(),
    name: text().notNull(),
    names: jsonb(),
    country: text(),
    nearTown: text(),
    /** Of the row and its terms, so that saving a place again unchanged writes and locks nothing. */
    fingerprint: text().notNull(),
  },
  (table) => [
    index("places_towns").using("spgist", mercatorPoint(table)).where(IS_TOWN),
    index("places_villages").using("spgist", mercatorPoint(table)).where(IS_TOWN_OR_VILLAGE),
  ],
);

/** Sorted by code point whatever the database's locale is, so that a prefix is one range. */
const plainlySortedText = customType({ dataType: () => 'text collate "C"' });

/** A name from each of its words onwards, with what search needs to rank it. */
export const placeTerms = pgTable(
  "place_terms",
  {
    placeId: uuid().notNull(),
    lat: real().notNull(),
    lon: real().notNull(),
    weight: real().notNull(),
    cell: integer().notNull(),
    tier: smallint().notNull(),
    country: text(),
    term: plainlySortedText().notNull(),
    wording: text().notNull(),
    /** The interface languages that show this name, or null for the place's own name. */
    shownIn: text(),
  },
  ({ placeId, lat, lon, weight, cell, tier, country, term, wording, shownIn }) => {
    // With these in each index, a search never reads the table.
    const carried = [placeId, lat, lon, weight, country, wording, shownIn];
    return [
      index("place_terms_anywhere").on(term, cell, tier, ...carried),
      index("place_terms_large")
        .on(tier, term, ...carried)
        .where(sql`tier > 0`),
      index("place_terms_small")
        .on(cell, term, ...carried)
        .where(sql`tier = 0`),
      index("place_terms_place").on(placeId),
    ];
  },
);
