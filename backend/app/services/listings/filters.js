import { FACILITIES, SUITABILITY, usesPaidFilter } from "@campfern/common/campsite";
import { boxAround, splitBox } from "@campfern/common/geo";
import { and, or, sql } from "drizzle-orm";

import { ago, DAY, fromNow } from "../../core/time.js";
import { readPrepared } from "../../db/prepared.js";
import {
  COSTS,
  hasAnyTrait,
  IS_PRICED,
  listings,
  maskOf,
  MAY_SUIT,
  OFFERS,
  RANK_PER_TENTH,
  SUITS,
} from "../../models/listings.js";
import { localDay } from "../campsites/localDay.js";
import { areasOfBox, STRIP_ZOOM, overlapOf, shiftAt } from "./grid.js";
import { dayNumber } from "./listing.js";

const POINT = sql`st_point(lon, lat)`;

const onGlobe = ({ lat, lon }) => sql`st_point(${lon}, ${lat})::geography`;

export const metresFrom = (position) => sql`(${POINT}::geography <-> ${onGlobe(position)})`;

const isWithin = (radiusKm, position) =>
  sql`st_dwithin(${POINT}::geography, ${onGlobe(position)}, ${radiusKm * 1000}, false)`;

// Unlike an envelope, a box with no width or height becomes a valid line or point. The subquery
// hides it from the planner, so that one plan serves every box.
const shapeOfBox = ([west, south, east, north]) =>
  sql`(select ${`BOX(${west} ${south},${east} ${north})`}::box2d)::geometry`;

/** The grid is exact to under a metre, so PostGIS need only be asked at the very edge. */
function isInBox(box) {
  const [{ minX, minY, maxX, maxY }] = areasOfBox(box);
  return sql`case when x > ${minX} and x < ${maxX} and y > ${minY} and y < ${maxY} then true
    else st_intersects(${shapeOfBox(box)}, ${POINT}) end`;
}

/** For days as MMDD. Counting from `first` makes it hold across New Year. */
const isBetweenDays = (day, first, last) =>
  sql`(1300 + ${day} - ${first}) % 1300 <= (1300 + ${last} - ${first}) % 1300`;

function isNotClosed() {
  const now = new Date();
  const [start, end] = [sql`season_start`, sql`season_end`];
  const utcDay = (time) => dayNumber(localDay("UTC", time));
  const isAboutNow = (day) => isBetweenDays(day, utcDay(ago(DAY)), utcDay(fromNow(DAY)));
  // The site's own date is slow to work out, and matters only as its season starts or ends.
  const today = sql`case when ${isAboutNow(start)} or ${isAboutNow(end)}
    then to_char(${now}::timestamptz at time zone time_zone, 'MMDD')::integer
    else ${utcDay(now)} end`;
  return sql`(${start} is null or ${isBetweenDays(today, start, end)})`;
}

export const meetsRating = (minRating) => sql`rank >= ${minRating * 10 * RANK_PER_TENTH}`;

export function suitabilityConditions(filters) {
  const bits = filters.includeUnknown ? MAY_SUIT : SUITS;
  const mask = maskOf(
    bits,
    SUITABILITY.filter((name) => filters[name]),
  );
  return mask ? [sql`traits & ${mask} = ${mask}`] : [];
}

/** What a listing must meet to pass a query's filters and its `bbox`, if any. Cheap ones first. */
export function filterConditions(query) {
  const { minRating, facilities = [], priceBands = [], openNow, radiusKm, near, bbox } = query;
  return [
    ...suitabilityConditions(query),
    ...FACILITIES.map((name) => facilities.includes(name) && hasAnyTrait(OFFERS[name])),
    priceBands.length > 0 && and(IS_PRICED, hasAnyTrait(maskOf(COSTS, priceBands))),
    minRating && meetsRating(minRating),
    openNow && isNotClosed(),
    radiusKm && isWithin(radiusKm, near),
    bbox && or(...splitBox(bbox).map(isInBox)),
  ].filter(Boolean);
}

/** The areas of the grid outside which nothing is in a query's box and radius. */
export function areasOfQuery({ bbox, near, radiusKm }) {
  const areas = areasOfBox(bbox);
  if (!radiusKm) return areas;
  const inReach = areasOfBox(boxAround(near, radiusKm * 1000));
  return areas.flatMap((area) => inReach.map((other) => overlapOf(area, other))).filter(Boolean);
}

/** Areas as a table named `area`. */
export const eachArea = (areas) => sql`json_to_recordset(${JSON.stringify(areas)}) as area(
  "minX" integer, "minY" integer, "maxX" integer, "maxY" integer, zoom integer, index integer
)`;

/**
 * A query for the listings that pass the filters, with `number`, `lat`, `lon`, `x`, `y` and `rank`.
 * It searches the query's box, or else `areas`: a listing comes once for each that holds it.
 */
export function matchingListings(query, areas = areasOfQuery(query)) {
  const shift = shiftAt(STRIP_ZOOM);
  const conditions = and(
    sql`strip = area_strip`,
    sql`x between area."minX" and area."maxX" and y between area."minY" and area."maxY"`,
    ...filterConditions(query),
  );
  // The offset holds the planner to one index range for each strip.
  const matches = sql`select number, lat, lon, x, y, rank from ${listings} where ${conditions} offset 0`;
  return sql`
    select in_strip.*
    from ${eachArea(areas)},
      generate_series(area."minY" >> ${shift}, area."maxY" >> ${shift}) as area_strip,
      lateral (${matches}) as in_strip`;
}

/** Resolves to the rows of a query that has `filters`. Paid ones combine in too many ways to prepare. */
export const readFiltered = async (ctx, filters, query) =>
  usesPaidFilter(filters) ? (await ctx.db.execute(query)).rows : readPrepared(ctx, query);
