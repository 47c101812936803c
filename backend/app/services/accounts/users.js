import { foldText } from "@campfern/common/fold";
import { DEFAULT_LANGUAGE } from "@campfern/common/languages";
import { displayNameKey } from "@campfern/common/text";
import { eq, getTableColumns } from "drizzle-orm";

import { conflict } from "../../core/errors.js";
import { breaksUnique } from "../../db/failures.js";
import { entitlements, users } from "../../models/accounts.js";
import { presentEntitlement, requirePlus } from "../plus/entitlements.js";
import { refuseSuspended } from "./roles.js";

/** A user as services know one: the row, with its `entitlement` or null. */
export const selectUsers = (ctx, moreColumns) =>
  ctx.db
    .select({ ...getTableColumns(users), entitlement: entitlements, ...moreColumns })
    .from(users)
    .leftJoin(entitlements, eq(entitlements.userId, users.id));

export const findUser = async (ctx, id) => (await selectUsers(ctx).where(eq(users.id, id)))[0];

export const findUserByEmail = async (ctx, email) =>
  (await selectUsers(ctx).where(eq(users.email, email)))[0];

export async function ensureUser(ctx, { email, language = DEFAULT_LANGUAGE }) {
  await ctx.db.insert(users).values({ email, language }).onConflictDoNothing();
  return findUserByEmail(ctx, email);
}

/** A user as they see themselves. It holds their address, so it never goes to anyone else. */
export const presentAccount = (user) => ({
  id: user.id,
  email: user.email,
  displayName: user.displayName,
  language: user.language,
  homeCountry: user.homeCountry,
  role: user.role,
  chatColour: user.chatColour,
  termsAcceptedAt: user.termsAcceptedAt,
  suspended: Boolean(user.suspendedAt),
  createdAt: user.createdAt,
  entitlement: presentEntitlement(user.id, user.entitlement),
});

export async function updateProfile(ctx, user, { acceptTerms, ...changes }) {
  if (changes.displayName) {
    // The name shows on everything they have posted.
    refuseSuspended(user);
    changes.displayNameKey = displayNameKey(changes.displayName);
    changes.foldedName = foldText(changes.displayName);
  }
  if (changes.chatColour) requirePlus(user);
  if (acceptTerms) changes.termsAcceptedAt = user.termsAcceptedAt ?? new Date();
  if (Object.keys(changes).length === 0) return presentAccount(user);
  try {
    const [row] = await ctx.db.update(users).set(changes).where(eq(users.id, user.id)).returning();
    return presentAccount({ ...user, ...row });
  } catch (error) {
    if (!breaksUnique(error, "users_display_name")) throw error;
    throw conflict("name_taken", "That name is taken.", { displayName: "validation.nameTaken" });
  }
}
