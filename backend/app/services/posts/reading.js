import { and, eq } from "drizzle-orm";

import { forbidden, notFound } from "../../core/errors.js";
import { isAnyOf } from "../../db/bulk.js";
import { readPage } from "../../db/paging.js";
import { byId, lockRow } from "../../db/rows.js";
import { withCampsites } from "../records/names.js";
import { POST_KINDS } from "./kinds.js";
import { visibleTo } from "./visibility.js";

/** Gives each row the `post` that its `typeKey` and `idKey` name, hidden or not, or else null. */
export async function withPosts(ctx, rows, typeKey, idKey) {
  const found = {};
  for (const [type, { table, present }] of Object.entries(POST_KINDS)) {
    const ids = rows.filter((row) => row[typeKey] === type).map((row) => row[idKey]);
    if (ids.length === 0) continue;
    const posts = await ctx.db.select().from(table).where(isAnyOf(table.id, ids));
    found[type] = byId(posts.map(present));
  }
  return rows.map((row) => ({ ...row, post: found[row[typeKey]]?.get(row[idKey]) ?? null }));
}

/** Locks a post that `user` is about to change, which must be their own. */
export async function lockOwnPost(tx, user, type, id) {
  const { table, published } = POST_KINDS[type];
  const post = await lockRow(tx, table, and(eq(table.id, id), published, visibleTo(user, table)));
  if (!post) throw notFound(type);
  if (post.userId !== user.id) throw forbidden(`Only its author can change a ${type}.`);
  return post;
}

export function listOwnPosts(ctx, user, type, query) {
  const { table, published, present } = POST_KINDS[type];
  const where = and(eq(table.userId, user.id), published);
  return readPage(ctx, { table, where }, query, (rows) => withCampsites(ctx, rows.map(present)));
}
