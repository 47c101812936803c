import { and, eq, ne } from "drizzle-orm";

import { conflict, forbidden, notFound } from "../../core/errors.js";
import { findRow, insertRow, lockRow, updateRow } from "../../db/rows.js";
import { inTransaction } from "../../db/transaction.js";
import { replies, reviews } from "../../models/posts.js";
import { getCampsite } from "../campsites/read.js";
import { notify } from "../inbox/notify.js";
import { ownerIdsOf, requireOwner } from "../owners/ownership.js";
import { deleteOwnPost, deletePosts } from "../posts/deletion.js";
import { holdIfReposted, noteWithdrawal } from "../posts/hiding.js";
import { POST_KINDS } from "../posts/kinds.js";
import { lockOwnPost } from "../posts/reading.js";
import { visibleTo } from "../posts/visibility.js";
import { createOnce } from "../records/createOnce.js";
import { languageOf } from "../translation/languageOf.js";
import { recountRatings } from "./ratings.js";
import { presentReviews, presentWritten } from "./reading.js";

/** A campsite takes one review from each user, and a review takes one reply. */
const PLACES = {
  review: { parentKey: "campsiteId", code: "already_reviewed", reason: "rules.alreadyReviewed" },
  reply: { parentKey: "reviewId", code: "already_replied", reason: "rules.alreadyReplied" },
};

async function publish(tx, user, type, values) {
  const { parentKey, code, reason } = PLACES[type];
  const written = { ...values, userId: user.id, language: languageOf(values.text, user) };
  const { table } = POST_KINDS[type];
  const post = await insertRow(tx, table, written);
  if (post) return holdIfReposted(tx, type, post, post[parentKey]);
  const isOwn = and(eq(table[parentKey], values[parentKey]), eq(table.userId, user.id));
  const own = await findRow(tx, table, isOwn);
  throw conflict(code, `There is a ${type} here already.`, { reason }, own?.id);
}

/** This locks the readers' rows, so it follows the ratings, as in the deletion of an account. */
function tellOf(tx, type, { id, userId, campsiteId }, readerIds) {
  const about = { actorId: userId, campsiteId, postType: type, postId: id };
  return notify(tx, readerIds, { type: `${type}_received`, ...about });
}

async function rewrite(tx, user, type, id, changes) {
  const post = await lockOwnPost(tx, user, type, id);
  if (Object.keys(changes).every((key) => changes[key] === post[key])) return post;
  const edit = { language: languageOf(changes.text ?? post.text, user), editedAt: new Date() };
  return updateRow(tx, POST_KINDS[type].table, id, { ...changes, ...edit });
}

/** Deletes one's own review or reply. */
export function withdraw(ctx, user, type, id) {
  return inTransaction(ctx, async (tx) => {
    const post = await deleteOwnPost(tx, user, type, id);
    await noteWithdrawal(tx, post, post[PLACES[type].parentKey]);
  });
}

async function presentReview(ctx, user, review) {
  const ownerUserIds = await ownerIdsOf(ctx, review.campsiteId);
  return (await presentReviews(ctx, user, { ownerUserIds }, [review]))[0];
}

export async function createReview(ctx, user, campsiteId, input) {
  const review = await createOnce(ctx, user, { table: reviews, id: input.id }, async (tx, id) => {
    const { ownerUserIds } = await getCampsite(tx, user, { id: campsiteId });
    if (ownerUserIds.includes(user.id)) {
      throw forbidden("An owner cannot review their own campsite.", "rules.ownSite");
    }
    const created = await publish(tx, user, "review", { ...input, id, campsiteId });
    await recountRatings(tx, [created]);
    await tellOf(tx, "review", created, ownerUserIds);
    return created;
  });
  return presentReview(ctx, user, review);
}

export async function editReview(ctx, user, id, changes) {
  const review = await inTransaction(ctx, async (tx) => {
    const edited = await rewrite(tx, user, "review", id, changes);
    await recountRatings(tx, [edited]);
    return edited;
  });
  return presentReview(ctx, user, review);
}

/** Someone else's removed reply, which this owner cannot even see, must not silence them for good. */
function makeRoomForReply(tx, user, reviewId) {
  const isRemoved = and(eq(replies.hiddenAs, "removed"), ne(replies.userId, user.id));
  return deletePosts(tx, "reply", and(eq(replies.reviewId, reviewId), isRemoved));
}

export async function createReply(ctx, user, reviewId, input) {
  const reply = await createOnce(ctx, user, { table: replies, id: input.id }, async (tx, id) => {
    const isAnswered = and(eq(reviews.id, reviewId), visibleTo(user, reviews));
    const review = await lockRow(tx, reviews, isAnswered);
    if (!review) throw notFound("review");
    const { campsiteId, userId: reviewerId } = review;
    await requireOwner(tx, user, campsiteId);
    await makeRoomForReply(tx, user, reviewId);
    const created = await publish(tx, user, "reply", { ...input, id, reviewId, campsiteId });
    await tellOf(tx, "reply", created, [reviewerId]);
    return created;
  });
  return (await presentWritten(ctx, [reply]))[0];
}

export async function editReply(ctx, user, id, changes) {
  const reply = await inTransaction(ctx, async (tx) => {
    const edited = await rewrite(tx, user, "reply", id, changes);
    await requireOwner(tx, user, edited.campsiteId);
    return edited;
  });
  return (await presentWritten(ctx, [reply]))[0];
}
