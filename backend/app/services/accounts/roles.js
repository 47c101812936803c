import { eq } from "drizzle-orm";

import { forbidden } from "../../core/errors.js";
import { lockRow, updateRow } from "../../db/rows.js";
import { inTransaction } from "../../db/transaction.js";
import { users } from "../../models/accounts.js";
import { campsiteOwners } from "../../models/campsites.js";

export const isModerator = (user) => user?.role === "moderator";

export function refuseSuspended(user) {
  if (user.suspendedAt) throw forbidden("This account is suspended.", "rules.suspended");
}

/** Whatever others will read needs a name, the terms, and no suspension. */
export function requirePoster(user) {
  refuseSuspended(user);
  if (!user.displayName || !user.termsAcceptedAt) {
    throw forbidden("Choose a display name and accept the terms first.", "rules.finishProfile");
  }
}

/** Sets a user's role from what they own. A moderator stays one unless `moderator` is false. */
export function settleRole(ctx, userId, { moderator } = {}) {
  return inTransaction(ctx, async (tx) => {
    const user = await lockRow(tx, users, eq(users.id, userId));
    const owned = await tx.db.$count(campsiteOwners, eq(campsiteOwners.userId, userId));
    const ordinaryRole = owned > 0 ? "owner" : "user";
    const role = (moderator ?? isModerator(user)) ? "moderator" : ordinaryRole;
    await updateRow(tx, users, userId, { role });
  });
}
