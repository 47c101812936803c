import { and, eq } from "drizzle-orm";

import { impossible, notFound } from "../../core/errors.js";
import { announce } from "../../db/announcements.js";
import { readPage } from "../../db/paging.js";
import { distinctValues, insertRow } from "../../db/rows.js";
import { inTransaction } from "../../db/transaction.js";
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

export const blockedIdsOf = async (ctx, userId) =>
  distinctValues(
    await ctx.db.select().from(blocks).where(eq(blocks.blockerId, userId)),
    "blockedId",
  );

export async function blockUser(ctx, user, blockedId) {
  if (blockedId === user.id) throw impossible("own_account", "You cannot block yourself.");
  if (!(await findUser(ctx, blockedId))) throw notFound("user");
  await inTransaction(ctx, async (tx) => {
    await insertRow(tx, blocks, { blockerId: user.id, blockedId });
    await announce(tx, { type: "blocked", userId: user.id, blockedId });
  });
}

export function unblockUser(ctx, user, blockedId) {
  const block = and(eq(blocks.blockerId, user.id), eq(blocks.blockedId, blockedId));
  return inTransaction(ctx, async (tx) => {
    await tx.db.delete(blocks).where(block);
    await announce(tx, { type: "unblocked", userId: user.id, blockedId });
  });
}
