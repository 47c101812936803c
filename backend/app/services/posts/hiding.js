import { and, eq } from "drizzle-orm";

import { insertRow, updateRow } from "../../db/rows.js";
import { reports } from "../../models/moderation.js";
import { withdrawnPosts } from "../../models/posts.js";
import { POST_KINDS } from "./kinds.js";

/** `hiddenAs` is "under_review", "removed", or null to show the post again. */
export async function setHidden(tx, type, id, hiddenAs) {
  const { table, onHiddenOrShown } = POST_KINDS[type];
  const post = await updateRow(tx, table, id, { hiddenAs });
  await onHiddenOrShown?.(tx, [post]);
  return post;
}

export async function noteWithdrawal(tx, post, parentId) {
  if (post.hiddenAs) await insertRow(tx, withdrawnPosts, { userId: post.userId, parentId });
}

/** Deleting a hidden post and posting again must not bring it back: moderators see it first. */
export async function holdIfReposted(tx, type, post, parentId) {
  const { rowCount } = await tx.db
    .delete(withdrawnPosts)
    .where(and(eq(withdrawnPosts.userId, post.userId), eq(withdrawnPosts.parentId, parentId)));
  if (!rowCount) return post;
  const target = { targetType: type, targetId: post.id, authorId: post.userId };
  await insertRow(tx, reports, { ...target, reason: "reposted" });
  return setHidden(tx, type, post.id, "under_review");
}
