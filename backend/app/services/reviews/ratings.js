import { RATINGS } from "@campfern/common/community";
import { and, count, eq, sql } from "drizzle-orm";

import { isAnyOf } from "../../db/bulk.js";
import { distinctValues } from "../../db/rows.js";
import { campsiteRatings } from "../../models/campsites.js";
import { reviews } from "../../models/posts.js";
import { campsitesChanged } from "../campsites/store.js";
import { visibleTo } from "../posts/visibility.js";

const IS_COUNTED = visibleTo(null, reviews);

/** Counts the ratings of the campsites of `changedReviews` afresh. */
export async function recountRatings(tx, changedReviews) {
  const ids = distinctValues(changedReviews, "campsiteId").sort();
  // This locks the totals, in one order for everyone. The count is a statement of its own so that
  // it sees the reviews of whoever held them before.
  await tx.db
    .insert(campsiteRatings)
    .values(ids.map((campsiteId) => ({ campsiteId, sum: 0, count: 0 })))
    .onConflictDoUpdate({ target: campsiteRatings.campsiteId, set: { count: 0 } });
  await tx.db.execute(sql`
    update ${campsiteRatings} set (sum, count) = (
      select coalesce(sum(rating), 0), count(*) from ${reviews}
      where ${and(eq(reviews.campsiteId, campsiteRatings.campsiteId), IS_COUNTED)}
    )
    where ${isAnyOf(campsiteRatings.campsiteId, ids)}`);
  await campsitesChanged(tx, ids);
}

/** By campsite, how many reviews gave each rating: `{ 1: 0, …, 5: 12 }`. */
export async function ratingSpreads(ctx, campsiteIds) {
  const rows = await ctx.db
    .select({ campsiteId: reviews.campsiteId, rating: reviews.rating, given: count() })
    .from(reviews)
    .where(and(isAnyOf(reviews.campsiteId, campsiteIds), IS_COUNTED))
    .groupBy(reviews.campsiteId, reviews.rating);
  const none = Object.fromEntries(RATINGS.map((rating) => [rating, 0]));
  const spreads = new Map(campsiteIds.map((id) => [id, { ...none }]));
  for (const { campsiteId, rating, given } of rows) spreads.get(campsiteId)[rating] = given;
  return spreads;
}
