import { randomBytes } from "node:crypto";
import { endOfPeriod } from "@campfern/common/entitlement";
import { eq } from "drizzle-orm";

import { users } from "../../app/models/accounts.js";
import { openSession } from "../../app/services/accounts/sessions.js";
import { ensureUser, findUser, updateProfile } from "../../app/services/accounts/users.js";
import { setEntitlement } from "../../app/services/plus/entitlements.js";
import { createClient } from "./client.js";

/** A new user with a finished profile: their record, joined to a client that calls as them. */
export async function addPerson({ ctx, origin }, { name, plus = false, role = "user" } = {}) {
  const tag = randomBytes(4).toString("hex");
  const user = await ensureUser(ctx, { email: `camper-${tag}@example.org` });
  await updateProfile(ctx, user, { displayName: name ?? `Camper ${tag}`, acceptTerms: true });
  await ctx.db.update(users).set({ role }).where(eq(users.id, user.id));
  if (plus) {
    await setEntitlement(ctx, user.id, { plan: "yearly", expiresAt: endOfPeriod("yearly") });
  }
  const token = await openSession(ctx, user.id);
  return { ...(await findUser(ctx, user.id)), ...createClient(origin, token) };
}
