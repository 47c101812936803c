import { isEntitled } from "@campfern/common/entitlement";

import { paidRequired } from "../../core/errors.js";
import { entitlements } from "../../models/accounts.js";

/** `user` is null for a guest. */
export function requirePlus(user) {
  if (!isEntitled(user?.entitlement)) throw paidRequired();
}

/** Someone who never paid has a null `plan` and `expiresAt`. */
export const presentEntitlement = (userId, entitlement) => ({
  userId,
  plan: entitlement?.plan ?? null,
  expiresAt: entitlement?.expiresAt ?? null,
  active: isEntitled(entitlement),
  lastVerifiedAt: entitlement?.lastVerifiedAt ?? null,
});

export async function setEntitlement(ctx, userId, { plan, expiresAt }) {
  const row = { userId, plan, expiresAt, lastVerifiedAt: new Date() };
  await ctx.db
    .insert(entitlements)
    .values(row)
    .onConflictDoUpdate({ target: entitlements.userId, set: row });
  return presentEntitlement(userId, row);
}
