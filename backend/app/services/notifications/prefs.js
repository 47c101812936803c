import { eq } from "drizzle-orm";

import { isAnyOf } from "../../db/bulk.js";
import { findRow } from "../../db/rows.js";
import { notificationPrefs, pushDevices } from "../../models/notifications.js";

const AT_FIRST = { replies: true, mentions: true };

/** Resolves to a function that gives the prefs of any of `userIds`. */
export async function readPrefs(ctx, userIds) {
  const theirs = isAnyOf(notificationPrefs.userId, userIds);
  const rows = await ctx.db.select().from(notificationPrefs).where(theirs);
  return (userId) => rows.find((row) => row.userId === userId) ?? { userId, ...AT_FIRST };
}

/** `pushToken` is that of the device which asks. */
export async function getPrefs(ctx, user) {
  const prefsOf = await readPrefs(ctx, [user.id]);
  const device = await findRow(ctx, pushDevices, eq(pushDevices.sessionId, user.sessionId));
  return { ...prefsOf(user.id), pushToken: device?.token ?? null };
}

export async function changePrefs(ctx, user, changes) {
  const set = { userId: user.id, ...changes };
  await ctx.db
    .insert(notificationPrefs)
    .values({ ...AT_FIRST, ...set })
    .onConflictDoUpdate({ target: notificationPrefs.userId, set });
  return getPrefs(ctx, user);
}
