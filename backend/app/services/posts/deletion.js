import { and, eq, inArray } from "drizzle-orm";

import { isAnyOf } from "../../db/bulk.js";
import { distinctValues } from "../../db/rows.js";
import { inTransaction } from "../../db/transaction.js";
import { notifications } from "../../models/inbox.js";
import { reports } from "../../models/moderation.js";
import { POST_KINDS } from "./kinds.js";
import { lockOwnPost } from "./reading.js";

/** Deletes posts with all that refers to them. */
export async function deletePosts(tx, type, where) {
  const { table, children, onDeleted } = POST_KINDS[type];
  if (children) {
    const parents = tx.db.select({ id: table.id }).from(table).where(where);
    await deletePosts(tx, children.type, inArray(children.parentColumn, parents));
  }
  const rows = await tx.db.delete(table).where(where).returning();
  if (rows.length === 0) return;
  const ids = distinctValues(rows, "id");
  // Clients choose ids, so a post of another kind may have the same one.
  const naming = (typeColumn, idColumn) => and(eq(typeColumn, type), isAnyOf(idColumn, ids));
  await tx.db.delete(reports).where(naming(reports.targetType, reports.targetId));
  await tx.db.delete(notifications).where(naming(notifications.postType, notifications.postId));
  await onDeleted?.(tx, rows);
}

/** Resolves to the post as it was. */
export function deleteOwnPost(ctx, user, type, id) {
  return inTransaction(ctx, async (tx) => {
    const post = await lockOwnPost(tx, user, type, id);
    await deletePosts(tx, type, eq(POST_KINDS[type].table.id, id));
    return post;
  });
}
