import { OFFLINE_REVIEW_COUNT } from "@campfern/common/offline";
import { and, desc, eq, sql } from "drizzle-orm";

import { isAnyOf } from "../../db/bulk.js";
import { byId, distinctValues } from "../../db/rows.js";
import { reviews } from "../../models/posts.js";
import { visibleTo } from "../posts/visibility.js";
import { ratingSpreads } from "../reviews/ratings.js";
import { presentReviews } from "../reviews/reading.js";

/** Each campsite's newest reviews, and the reader's own however old it is. */
function readReviews(ctx, reader, campsiteIds) {
  const own = and(eq(reviews.userId, reader.id), isAnyOf(reviews.campsiteId, campsiteIds));
  const wanted = sql`
    select newest.id from unnest(${sql.param(campsiteIds)}::uuid[]) as site, lateral (
      select id from ${reviews} where campsite_id = site and ${visibleTo(reader, reviews)}
      order by created_at desc, id desc limit ${OFFLINE_REVIEW_COUNT}
    ) as newest
    union select id from ${reviews} where ${own}`;
  return ctx.db
    .select()
    .from(reviews)
    .where(sql`${reviews.id} = any(array(${wanted}))`)
    .orderBy(desc(reviews.createdAt), desc(reviews.id));
}

const emptyPage = (spread) => ({ items: [], nextCursor: null, spread, mine: null });

/** Gives each Campsite as `{ id, campsite, reviews }`, with a first page as `listReviews` has it. */
export async function withFirstReviews(ctx, reader, sites) {
  const ids = distinctValues(sites, "id");
  const spreads = await ratingSpreads(ctx, ids);
  const toEntry = (site) => ({
    id: site.id,
    campsite: site,
    reviews: emptyPage(spreads.get(site.id)),
  });
  const entries = byId(sites.map(toEntry));
  const rows = await readReviews(ctx, reader, ids);
  for (const review of await presentReviews(ctx, reader, { ownerUserIds: [] }, rows)) {
    const { campsite, reviews: page } = entries.get(review.campsiteId);
    review.byOwner = campsite.ownerUserIds.includes(review.userId);
    if (page.items.length < OFFLINE_REVIEW_COUNT) page.items.push(review);
    if (review.userId === reader.id) page.mine = review;
  }
  return [...entries.values()];
}
