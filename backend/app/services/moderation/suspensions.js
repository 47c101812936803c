import { eq, isNotNull } from "drizzle-orm";

import { forbidden, notFound } from "../../core/errors.js";
import { readPage } from "../../db/paging.js";
import { lockRow, updateRow } from "../../db/rows.js";
import { inTransaction } from "../../db/transaction.js";
import { users } from "../../models/accounts.js";
import { isModerator } from "../accounts/roles.js";
import { recountAnswersOf } from "../answers/answering.js";
import { auditAndTell, changedSince } from "./audit.js";

/** Resolves to whether this changed anything. */
export function setSuspended(ctx, moderator, userId, suspended, note) {
  return inTransaction(ctx, async (tx) => {
    const user = await lockRow(tx, users, eq(users.id, userId));
    if (!user) throw notFound("user");
    if (suspended && isModerator(user)) {
      throw forbidden("A moderator cannot be suspended.", "moderation.cannotSuspend");
    }
    if (suspended === Boolean(user.suspendedAt)) return false;
    await updateRow(tx, users, userId, { suspendedAt: suspended ? new Date() : null });
    await recountAnswersOf(tx, userId);
    const action = suspended ? "user_suspended" : "user_unsuspended";
    await auditAndTell(tx, moderator, { action, userId, details: { note } });
    return true;
  });
}

/** Whether the suspension that an audit entry logs still holds, and not a later one. */
export const isInForce = (entry, user) =>
  Boolean(user?.suspendedAt) && user.suspendedAt <= entry.createdAt;

export async function undoSuspension(tx, moderator, entry) {
  const user = await lockRow(tx, users, eq(users.id, entry.userId));
  if (!isInForce(entry, user)) throw changedSince();
  await setSuspended(tx, moderator, user.id, false);
}

export const listSuspended = (ctx, query) =>
  readPage(ctx, { table: users, where: isNotNull(users.suspendedAt) }, query, (rows) =>
    rows.map(({ id, displayName, suspendedAt }) => ({ id, displayName, suspendedAt })),
  );
