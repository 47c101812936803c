import { and, eq } from "drizzle-orm";
import { keyBy } from "es-toolkit";

import { isAnyOf } from "../../db/bulk.js";
import { readPage } from "../../db/paging.js";
import { distinctValues, findRow } from "../../db/rows.js";
import { replies, reviews } from "../../models/posts.js";
import { getCampsite } from "../campsites/read.js";
import { presentPost, visibleTo } from "../posts/visibility.js";
import { withPeople } from "../records/names.js";
import { ratingSpreads } from "./ratings.js";

export const presentWritten = (ctx, rows) =>
  withPeople(ctx, rows.map(presentPost), { author: "userId" });

/** Reviews of one campsite, each with its author and the owner's reply if `reader` may see it. */
export async function presentReviews(ctx, reader, { ownerUserIds }, rows) {
  if (rows.length === 0) return [];
  const answering = isAnyOf(replies.reviewId, distinctValues(rows, "id"));
  const replyRows = await ctx.db
    .select()
    .from(replies)
    .where(and(answering, visibleTo(reader, replies)));
  const presented = await presentWritten(ctx, [...rows, ...replyRows]);
  const answers = keyBy(presented.splice(rows.length), ({ reviewId }) => reviewId);
  return presented.map((review) => ({
    ...review,
    byOwner: ownerUserIds.includes(review.userId),
    reply: answers[review.id] ?? null,
  }));
}

/** Newest first. The first page also has the `spread` of ratings, and the reader's own as `mine`. */
export async function listReviews(ctx, reader, campsiteId, query) {
  const campsite = await getCampsite(ctx, reader, { id: campsiteId });
  const present = (rows) => presentReviews(ctx, reader, campsite, rows);
  const where = and(eq(reviews.campsiteId, campsiteId), visibleTo(reader, reviews));
  const page = await readPage(ctx, { table: reviews, where }, query, present);
  if (query.cursor) return page;
  const own = reader && (await findRow(ctx, reviews, and(where, eq(reviews.userId, reader.id))));
  const mine = own ? (await present([own]))[0] : null;
  const spreads = await ratingSpreads(ctx, [campsiteId]);
  return { ...page, spread: spreads.get(campsiteId), mine };
}
