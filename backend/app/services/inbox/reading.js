import { and, eq, exists, isNull, lte, or } from "drizzle-orm";

import { readPage } from "../../db/paging.js";
import { notifications } from "../../models/inbox.js";
import { POST_KINDS } from "../posts/kinds.js";
import { withPosts } from "../posts/reading.js";
import { visibleTo } from "../posts/visibility.js";
import { withCampsites, withPeople } from "../records/names.js";

function inInboxOf(ctx, user) {
  const aboutVisiblePost = Object.entries(POST_KINDS).map(([type, { table }]) => {
    const isVisible = and(eq(table.id, notifications.postId), visibleTo(user, table));
    const post = ctx.db.select({ id: table.id }).from(table).where(isVisible);
    return and(eq(notifications.postType, type), exists(post));
  });
  const isShown = or(isNull(notifications.postId), ...aboutVisiblePost);
  return and(eq(notifications.userId, user.id), isShown);
}

async function presentEntries(ctx, rows) {
  const named = await withCampsites(ctx, await withPeople(ctx, rows, { actor: "actorId" }));
  const entries = await withPosts(ctx, named, "postType", "postId");
  return entries.map(({ details, postType, postId, ...entry }) => ({
    ...entry,
    ...details,
    ...(postType && { postType, [`${postType}Id`]: postId }),
  }));
}

export function listInbox(ctx, user, query) {
  const source = { table: notifications, where: inInboxOf(ctx, user) };
  return readPage(ctx, source, query, (rows) => presentEntries(ctx, rows));
}

const IS_UNREAD = isNull(notifications.readAt);

export const countUnread = async (ctx, user) => ({
  unread: await ctx.db.$count(notifications, and(IS_UNREAD, inInboxOf(ctx, user))),
});

/** `until` is the time of the newest entry that the user saw, so a later one stays unread. */
export async function markRead(ctx, user, { until }) {
  const seen = and(
    eq(notifications.userId, user.id),
    lte(notifications.createdAt, new Date(until)),
  );
  await ctx.db.update(notifications).set({ readAt: new Date() }).where(and(seen, IS_UNREAD));
  return countUnread(ctx, user);
}
