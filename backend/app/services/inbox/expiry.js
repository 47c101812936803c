import { inArray, lt } from "drizzle-orm";

import { ago, DAY } from "../../core/time.js";
import { notifications } from "../../models/inbox.js";

/** The privacy notice states this. An unread entry stays: a camper may be away all winter. */
const KEPT_ONCE_READ = 90 * DAY;

/** A backlog deleted in one statement could outlast its time limit, and then would never go. */
export const ENTRIES_PER_DELETE = 10_000;

export async function forgetReadEntries(ctx) {
  const expired = ctx.db
    .select({ id: notifications.id })
    .from(notifications)
    .where(lt(notifications.readAt, ago(KEPT_ONCE_READ)))
    .limit(ENTRIES_PER_DELETE)
    .for("update", { skipLocked: true });
  const { rowCount } = await ctx.db.delete(notifications).where(inArray(notifications.id, expired));
  if (rowCount >= ENTRIES_PER_DELETE) await forgetReadEntries(ctx);
}
