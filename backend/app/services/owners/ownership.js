import { id } from "@campfern/common/schemas/fields";
import { and, eq, gt } from "drizzle-orm";

import { forbidden, notFound } from "../../core/errors.js";
import { readCursor, toPage } from "../../db/paging.js";
import { distinctValues, insertRow } from "../../db/rows.js";
import { users } from "../../models/accounts.js";
import { campsiteOwners } from "../../models/campsites.js";
import { betweenDeletions } from "../accounts/deletionTurns.js";
import { settleRole } from "../accounts/roles.js";
import { readCampsites } from "../campsites/read.js";
import { auditAndTell } from "../moderation/audit.js";
import { PERSON } from "../records/names.js";

export const ownersOf = (ctx, campsiteId) =>
  ctx.db
    .select(PERSON)
    .from(campsiteOwners)
    .innerJoin(users, eq(users.id, campsiteOwners.userId))
    .where(eq(campsiteOwners.campsiteId, campsiteId));

export const ownerIdsOf = async (ctx, campsiteId) =>
  distinctValues(await ownersOf(ctx, campsiteId), "id");

export async function requireOwner(ctx, user, campsiteId) {
  if ((await ownerIdsOf(ctx, campsiteId)).includes(user.id)) return;
  throw forbidden("This is for the campsite's owners.", "rules.ownersOnly");
}

export async function listOwnCampsites(ctx, user, { limit, cursor }) {
  const { campsiteId, userId } = campsiteOwners;
  const afterCursor = cursor ? gt(campsiteId, readCursor(cursor, id)) : undefined;
  const rows = await ctx.db
    .select({ campsiteId })
    .from(campsiteOwners)
    .where(and(eq(userId, user.id), afterCursor))
    .orderBy(campsiteId)
    .limit(limit + 1);
  const page = toPage(distinctValues(rows, "campsiteId"), limit, (lastId) => lastId);
  return { ...page, items: await readCampsites(ctx, user, page.items) };
}

/** Resolves to whether they are a new owner of this campsite. */
export async function addOwner(tx, { campsiteId, userId }) {
  const added = await insertRow(tx, campsiteOwners, { campsiteId, userId });
  await settleRole(tx, userId);
  return Boolean(added);
}

export function removeOwner(ctx, moderator, { campsiteId, userId }) {
  return betweenDeletions(ctx, async (tx) => {
    const { rowCount } = await tx.db
      .delete(campsiteOwners)
      .where(and(eq(campsiteOwners.campsiteId, campsiteId), eq(campsiteOwners.userId, userId)));
    if (!rowCount) throw notFound("owner");
    await settleRole(tx, userId);
    await auditAndTell(tx, moderator, { action: "owner_removed", userId, campsiteId });
  });
}
