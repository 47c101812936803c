import { and, desc, eq, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { isAnyOf } from "../../db/bulk.js";
import { distinctValues } from "../../db/rows.js";
import { reports } from "../../models/moderation.js";
import { POST_KINDS } from "../posts/kinds.js";
import { withPosts } from "../posts/reading.js";
import { withCampsites, withPeople } from "../records/names.js";
import { withLanguage } from "./notes.js";
import { decideReport } from "./reportDecisions.js";
import { onTarget } from "./reports.js";

const RECENT_POSTS = 5;

const IS_OPEN = eq(reports.status, "open");
const earlier = alias(reports, "earlier");

/** A target waits once, however often it was reported: its oldest open report stands for it. */
const IS_FIRST_ON_TARGET = sql`not exists (
  select from ${reports} as earlier
  where ${onTarget(reports, earlier)} and earlier.status = 'open'
    and (earlier.created_at, earlier.id) < (${reports.createdAt}, ${reports.id})
)`;

/** A report of a user points at nothing, so the moderator sees what they posted last. */
async function recentPostsOf(ctx, userId) {
  const posts = [];
  for (const [type, { table, published, present }] of Object.entries(POST_KINDS)) {
    const rows = await ctx.db
      .select()
      .from(table)
      .where(and(eq(table.userId, userId), published))
      .orderBy(desc(table.createdAt))
      .limit(RECENT_POSTS);
    posts.push(...rows.map((row) => ({ type, ...present(row) })));
  }
  return posts.sort((one, other) => other.createdAt - one.createdAt).slice(0, RECENT_POSTS);
}

/** What a reported reply or chat message answers, since its meaning may depend on that. */
async function postsAnsweredBy(ctx, rows) {
  const parents = rows.map(({ post }) => {
    if (post?.reviewId) return { type: "review", id: post.reviewId };
    return post?.replyToId ? { type: "message", id: post.replyToId } : {};
  });
  return (await withPosts(ctx, parents, "type", "id")).map(({ post }) => post);
}

async function withContext(ctx, moderator, rows) {
  const open = await ctx.db
    .select()
    .from(reports)
    .where(and(IS_OPEN, isAnyOf(reports.targetId, distinctValues(rows, "targetId"))))
    .orderBy(reports.createdAt);
  const noted = open.map((report) => withLanguage(report, moderator));
  const all = await withPeople(ctx, noted, { reporter: "reporterId" });
  const targets = await withPosts(ctx, rows, "targetType", "targetId");
  const answered = await postsAnsweredBy(ctx, targets);
  const items = [];
  for (const [index, row] of targets.entries()) {
    const { targetType, targetId, post } = row;
    items.push({
      ...row,
      campsiteId: post?.campsiteId,
      answered: answered[index],
      reports: all.filter((one) => one.targetType === targetType && one.targetId === targetId),
      recentPosts: targetType === "user" ? await recentPostsOf(ctx, targetId) : undefined,
    });
  }
  return withCampsites(ctx, items);
}

export const reportQueue = {
  table: reports,
  authorKey: "authorId",
  waiting: and(IS_OPEN, IS_FIRST_ON_TARGET),
  actions: ["hide", "reject"],
  withContext,
  decide: decideReport,
};
