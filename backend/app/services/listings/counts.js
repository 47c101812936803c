import { and, sql } from "drizzle-orm";

import { givenRows, isAnyOf } from "../../db/bulk.js";
import { listingCounts, RANK_PER_TENTH, SUITABILITY_BITS } from "../../models/listings.js";
import { eachArea, suitabilityConditions } from "./filters.js";
import { cellsOfArea, LAST_COUNTED_ZOOM, shiftAt } from "./grid.js";

const shareOf = (sign) => (listing) => ({
  x: listing.x >> shiftAt(LAST_COUNTED_ZOOM),
  y: listing.y >> shiftAt(LAST_COUNTED_ZOOM),
  traits: listing.traits & SUITABILITY_BITS,
  halfStars: Math.floor(listing.rank / RANK_PER_TENTH / 5),
  count: sign,
  latSum: sign * listing.lat,
  lonSum: sign * listing.lon,
  numberSum: sign * listing.number,
});

/** Takes listings out of the counts and puts others in, at every zoom and up to their rating. */
export async function recount(tx, { removed, added }) {
  const shares = [...removed.map(shareOf(-1)), ...added.map(shareOf(1))];
  if (shares.length === 0) return;
  const { rows } = await tx.db.execute(sql`
    with changes as (
      select zoom, half_stars,
        y >> (${LAST_COUNTED_ZOOM} - zoom), x >> (${LAST_COUNTED_ZOOM} - zoom), traits,
        sum(count) as count, sum("latSum") as lat, sum("lonSum") as lon,
        sum("numberSum"::integer) as number
      from ${givenRows(listingCounts, shares)},
        generate_series(0, "halfStars") as half_stars,
        generate_series(0, ${LAST_COUNTED_ZOOM}) as zoom
      where half_stars <> 1
      group by 1, 2, 3, 4, 5
    ), counted as (
      insert into ${listingCounts} as kept
        (zoom, half_stars, y, x, traits, count, lat_sum, lon_sum, number_sum)
      select * from changes where (count, lat, lon, number) <> (0, 0, 0, 0) order by 1, 2, 3, 4
      on conflict on constraint listing_counts_cell do update set
        count = kept.count + excluded.count,
        lat_sum = kept.lat_sum + excluded.lat_sum,
        lon_sum = kept.lon_sum + excluded.lon_sum,
        number_sum = kept.number_sum + excluded.number_sum
      returning ctid, count
    )
    select ctid from counted where count = 0`);
  const emptied = rows.map(({ ctid }) => ctid);
  if (emptied.length > 0) await tx.db.delete(listingCounts).where(isAnyOf(sql`ctid`, emptied));
}

/**
 * A query for the cells that touch each `{ area, zoom }` and hold listings that pass the free
 * filters. A row has the `index` of its area, `x`, `y`, the cell's `count` and mean position, and
 * its listing's `number` if it has just one.
 */
export function countedCells(views, filters) {
  const ranges = views.map(({ area, zoom }, index) => ({
    ...cellsOfArea(area, zoom),
    zoom,
    index,
  }));
  const conditions = and(
    sql`zoom = area.zoom and half_stars = ${2 * (filters.minRating ?? 0)}`,
    sql`y = row_y and x between area."minX" and area."maxX"`,
    ...suitabilityConditions(filters),
  );
  return sql`
    select area.index, row_y as y, cell.*
    from ${eachArea(ranges)}, generate_series(area."minY", area."maxY") as row_y, lateral (
      select x, sum(count)::integer as count, min(number_sum) as number,
        sum(lat_sum) / sum(count) as lat, sum(lon_sum) / sum(count) as lon
      from ${listingCounts} where ${conditions} group by x
    ) as cell`;
}
