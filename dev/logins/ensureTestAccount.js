import { settleRole } from "@campfern/backend/services/accounts/roles";
import { ensureUser, findUser, updateProfile } from "@campfern/backend/services/accounts/users";
import { setEntitlement } from "@campfern/backend/services/plus/entitlements";
import { endOfPeriod, isEntitled } from "@campfern/common/entitlement";

import { TEST_ACCOUNTS } from "./testAccounts.js";

/** The user behind a test login, made on first use. Their address is <name>@campfern.example. */
export async function ensureTestAccount(ctx, name) {
  const { displayName, plan, moderator } = TEST_ACCOUNTS[name];
  const user = await ensureUser(ctx, { email: `${name}@campfern.example` });
  if (!user.displayName) await updateProfile(ctx, user, { displayName, acceptTerms: true });
  if (plan && !isEntitled(user.entitlement)) {
    await setEntitlement(ctx, user.id, { plan, expiresAt: endOfPeriod(plan) });
  }
  if (moderator) await settleRole(ctx, user.id, { moderator });
  return findUser(ctx, user.id);
}
