import { and, eq } from "drizzle-orm";

import { impossible, notFound } from "../../core/errors.js";
import { readPage } from "../../db/paging.js";
import { insertRow } from "../../db/rows.js";
import { blocks } from "../../models/moderation.js";
import { findUser } from "../accounts/users.js";
import { withPeople } from "../records/names.js";

export function listBlocks(ctx, user, query) {
  const source = { table: blocks, where: eq(blocks.blockerId, user.id), idKey: "blockedId" };
  return readPage(ctx, source, query, async (rows) => {
    const named = await withPeople(ctx, rows, { person: "blockedId" });
    return named.map(({ person, ...block }) => ({ ...person, ...block }));
  });
}

export async function blockUser(ctx, user, blockedId) {
  if (blockedId === user.id) throw impossible("own_account", "You cannot block yourself.");
  if (!(await findUser(ctx, blockedId))) throw notFound("user");
  await insertRow(ctx, blocks, { blockerId: user.id, blockedId });
}

export async function unblockUser(ctx, user, blockedId) {
  const block = and(eq(blocks.blockerId, user.id), eq(blocks.blockedId, blockedId));
  await ctx.db.delete(blocks).where(block);
}
