import { FACILITIES, PRICE_BANDS, SUITABILITY } from "@campfern/common/campsite";
import { sql } from "drizzle-orm";
import {
  bigint,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core";

// These tables only restate the campsites for the map and the list: see docs/queries.md.

const bitsFrom = (first, names) =>
  Object.fromEntries(names.map((name, place) => [name, 1 << (first + place)]));

// The bits of `traits`. A site may suit whatever it is not known to refuse.
export const SUITS = bitsFrom(0, SUITABILITY);
export const MAY_SUIT = bitsFrom(4, SUITABILITY);
export const COSTS = bitsFrom(8, PRICE_BANDS);
export const OFFERS = bitsFrom(12, FACILITIES);
export const SUITABILITY_BITS = 0xff;

export const maskOf = (bits, names) => names.reduce((mask, name) => mask | bits[name], 0);

/** A `rank` is the rating in tenths times this, plus what breaks a tie. */
export const RANK_PER_TENTH = 2 ** 24;

// A query must repeat a partial index's condition to use it.
export const hasAnyTrait = (mask) => sql.raw(`traits & ${mask} <> 0`);
export const IS_PRICED = hasAnyTrait(maskOf(COSTS, PRICE_BANDS));
const IS_RATED = sql.raw(`rank >= ${RANK_PER_TENTH}`);

/** What the map and the list need of each campsite that is not hidden. */
export const listings = pgTable(
  "listings",
  {
    id: uuid().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    number: integer().primaryKey(),
    x: integer().notNull(),
    y: integer().notNull(),
    strip: integer().notNull(),
    traits: integer().notNull(),
    rank: integer().notNull(),
    // As MMDD. All three are null for a site that is never known to be closed.
    seasonStart: smallint(),
    seasonEnd: smallint(),
    timeZone: text(),
    name: text(),
  },
  ({ strip, x, y, rank, number, traits, lat, lon, seasonStart, seasonEnd, timeZone }) => {
    // With these in each index, a search never reads the table.
    const carried = [traits, lat, lon, seasonStart, seasonEnd, timeZone];
    const byPlace = (name) => index(`listings_${name}`).on(strip, x, y, rank, number, ...carried);
    return [
      byPlace("all"),
      byPlace("rated").where(IS_RATED),
      byPlace("priced").where(IS_PRICED),
      ...FACILITIES.map((name) => byPlace(name).where(hasAnyTrait(OFFERS[name]))),
      index("listings_by_rank").on(rank, number, x, y, ...carried),
    ];
  },
);

/** How many listings of one suitability, rated `halfStars` or better, lie in a cell of the grid. */
export const listingCounts = pgTable(
  "listing_counts",
  {
    latSum: doublePrecision().notNull(),
    lonSum: doublePrecision().notNull(),
    /** While the count is 1, this names the listing. */
    numberSum: bigint({ mode: "number" }).notNull(),
    count: integer().notNull(),
    zoom: smallint().notNull(),
    halfStars: smallint().notNull(),
    y: smallint().notNull(),
    x: smallint().notNull(),
    traits: smallint().notNull(),
  },
  ({ zoom, halfStars, y, x, traits }) => [
    primaryKey({ name: "listing_counts_cell", columns: [zoom, halfStars, y, x, traits] }),
  ],
);

/** Campsites whose listings are out of date. Writers only add rows, so none waits for another. */
export const staleListings = pgTable(
  "stale_listings",
  {
    campsiteId: uuid().notNull(),
    transactionId: bigint({ mode: "number" }).notNull(),
    geohash: text().notNull(),
  },
  (table) => [index("stale_listings_order").on(table.transactionId, table.geohash)],
);
