import { usesPaidFilter } from "@campfern/common/campsite";
import { and, or, sql } from "drizzle-orm";

import { toPage } from "../../db/paging.js";
import { listings } from "../../models/listings.js";
import { readCampsites } from "../campsites/read.js";
import { requirePlus } from "../plus/entitlements.js";
import { areasOfQuery, filterConditions, matchingListings, meetsRating } from "./filters.js";
import { readNearest } from "./nearest.js";
import { pageOf, placeInList, withLastPlace } from "./order.js";

/** Up to this many matches are simply sorted. */
export const FEW_MATCHES = 2000;

/** The page, or null if there are too many matches to sort. */
async function sortFew(ctx, query) {
  const { rows } = await ctx.db.execute(sql`
    with found as (${matchingListings(query)} limit ${FEW_MATCHES + 1})
    select case when count(*) <= ${FEW_MATCHES} then
      to_json(array(select to_json(entry) from (${pageOf(sql`table found`, query)}) as entry))
    end as page from found`);
  return rows[0].page;
}

/** Walks down the whole world's ranking. With so many matches, it soon has a page. */
async function readBestRated(ctx, query) {
  const areas = areasOfQuery(query);
  const isInColumns = or(...areas.map(({ minX, maxX }) => sql`x between ${minX} and ${maxX}`));
  // The planner would take these conditions for rare, and sort instead. It cannot see into a case.
  const candidates = sql`
    select rank, number from ${listings}
    where ${meetsRating(query.minRating ?? 0)} and y between ${areas[0].minY} and ${areas[0].maxY}
      and case when ${and(isInColumns, ...filterConditions(query))} then true end`;
  const { rows } = await ctx.db.execute(pageOf(candidates, query));
  return rows;
}

export async function listCampsites(ctx, user, input) {
  if (usesPaidFilter(input)) requirePlus(user);
  const query = withLastPlace(input);
  const readAmongMany = query.sort === "distance" ? readNearest : readBestRated;
  const entries = (await sortFew(ctx, query)) ?? (await readAmongMany(ctx, query));
  const { items, nextCursor } = toPage(entries, query.limit, (entry) => placeInList(query, entry));
  const ids = items.map(({ id }) => id);
  return { items: await readCampsites(ctx, user, ids, query.near), nextCursor };
}
