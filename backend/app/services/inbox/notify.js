import { and, eq, ne, notExists, or } from "drizzle-orm";

import { isAnyOf } from "../../db/bulk.js";
import { users } from "../../models/accounts.js";
import { notifications } from "../../models/inbox.js";
import { blocks } from "../../models/moderation.js";

const hasBlocked = (blocker, blocked) =>
  and(eq(blocks.blockerId, blocker), eq(blocks.blockedId, blocked));

/** The users whom `actorId` may reach: not themselves, and nobody across a block. */
export function reachableBy(ctx, actorId) {
  const blockedEitherWay = or(hasBlocked(users.id, actorId), hasBlocked(actorId, users.id));
  return and(
    ne(users.id, actorId),
    notExists(ctx.db.select().from(blocks).where(blockedEitherWay)),
  );
}

/**
 * Puts `entry` in the inbox of each of `userIds`, and resolves to the new rows. An entry with an
 * `actorId` never reaches that user, nor anyone with a block between them and that user.
 */
export async function notify(tx, userIds, entry) {
  if (userIds.length === 0) return [];
  const readers = await tx.db
    .select({ userId: users.id })
    .from(users)
    .where(and(isAnyOf(users.id, userIds), entry.actorId && reachableBy(tx, entry.actorId)))
    .for("key share");
  if (readers.length === 0) return [];
  const entries = readers.map((reader) => ({ ...entry, ...reader }));
  return tx.db.insert(notifications).values(entries).returning();
}
