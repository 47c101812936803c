import { and, desc, eq, getTableColumns, inArray } from "drizzle-orm";

import { unauthenticated } from "../../core/errors.js";
import { isAnyOf } from "../../db/bulk.js";
import { lockRow } from "../../db/rows.js";
import { inTransaction } from "../../db/transaction.js";
import { sessions, users } from "../../models/accounts.js";
import { pushDevices } from "../../models/notifications.js";
import { holdCreatesOf } from "../records/createOnce.js";

export const MAX_DEVICES = 10;

function dropOldestDevices(tx, user) {
  const surplus = tx.db
    .select({ token: pushDevices.token })
    .from(pushDevices)
    .where(eq(pushDevices.userId, user.id))
    .orderBy(desc(pushDevices.registeredAt))
    .offset(MAX_DEVICES);
  return tx.db.delete(pushDevices).where(inArray(pushDevices.token, surplus));
}

/** A token is one phone's, so it moves to whoever has signed in there since. */
export function registerDevice(ctx, user, { platform, token, channel = null }) {
  const { id: userId, sessionId } = user;
  return inTransaction(ctx, async (tx) => {
    await holdCreatesOf(tx, user);
    if (!(await lockRow(tx, sessions, eq(sessions.id, sessionId)))) throw unauthenticated();
    await tx.db.delete(pushDevices).where(eq(pushDevices.sessionId, sessionId));
    const set = { platform, channel, userId, sessionId, registeredAt: new Date() };
    await tx.db
      .insert(pushDevices)
      .values({ token, ...set })
      .onConflictDoUpdate({ target: pushDevices.token, set });
    await dropOldestDevices(tx, user);
  });
}

/** The phone has thrown its session away by now. Knowing the token shows that it is that phone. */
export const withdrawDevice = (ctx, { token }) =>
  ctx.db.delete(pushDevices).where(eq(pushDevices.token, token));

/** Each comes with its user's `language`. */
export const devicesOf = (ctx, userIds) =>
  ctx.db
    .select({ ...getTableColumns(pushDevices), language: users.language })
    .from(pushDevices)
    .innerJoin(users, eq(users.id, pushDevices.userId))
    .where(isAnyOf(pushDevices.userId, userIds));

/** Spares a token that has been registered again since `device` was read. */
export const dropDevice = (ctx, { token, registeredAt }) =>
  ctx.db
    .delete(pushDevices)
    .where(and(eq(pushDevices.token, token), eq(pushDevices.registeredAt, registeredAt)));
