import { and, eq, isNull, or, sql } from "drizzle-orm";

import { blocks } from "../../models/moderation.js";

/**
 * Who may see a post: its author always; anyone else unless it is hidden or they have blocked its
 * author. `posts` is a table with the post columns, and `reader` is null for a guest.
 */
export function visibleTo(reader, posts) {
  const isPublic = isNull(posts.hiddenAs);
  if (!reader) return isPublic;
  const notBlocked = sql`not exists (
    select from ${blocks} where blocker_id = ${reader.id} and blocked_id = ${posts.userId}
  )`;
  return or(eq(posts.userId, reader.id), and(isPublic, notBlocked));
}

/** The same rule for a post in hand, with no query. A `reader` is `{ id, blockedIds }`, a Set. */
export const isVisibleTo = (reader, { userId, hiddenAs }) =>
  (!hiddenAs && !reader.blockedIds.has(userId)) || userId === reader.id;

export const presentPost = (row) => ({ ...row, status: row.hiddenAs ? "hidden" : "visible" });
