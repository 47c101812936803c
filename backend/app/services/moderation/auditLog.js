import { and, eq, inArray } from "drizzle-orm";

import { impossible, notFound } from "../../core/errors.js";
import { readPage } from "../../db/paging.js";
import { lockRow, updateRow } from "../../db/rows.js";
import { users } from "../../models/accounts.js";
import { auditEntries } from "../../models/moderation.js";
import { betweenDeletions } from "../accounts/deletionTurns.js";
import { isModerator } from "../accounts/roles.js";
import { revertEdit } from "../owners/edits.js";
import { addOwner, requireOwner } from "../owners/ownership.js";
import { withPosts } from "../posts/reading.js";
import { PERSON, withCampsites, withPeople } from "../records/names.js";
import { alreadyDecided, auditAndTell, changedSince } from "./audit.js";
import { restorePost } from "./reportDecisions.js";
import { isInForce, undoSuspension } from "./suspensions.js";

async function restoreOwner(tx, moderator, { userId, campsiteId }) {
  if (!userId || !(await addOwner(tx, { userId, campsiteId }))) throw changedSince();
  await auditAndTell(tx, moderator, { action: "owner_restored", userId, campsiteId });
}

/**
 * The actions that can be undone, each `offeredIf` there is still something to undo. Each undo is
 * logged as an action of its own.
 */
const UNDO = {
  campsite_edited: { run: revertEdit, offeredIf: () => true },
  content_hidden: {
    run: (tx, moderator, { details }) => restorePost(tx, moderator, details),
    offeredIf: ({ post }) => post,
  },
  owner_removed: { run: restoreOwner, offeredIf: ({ user }) => user },
  user_suspended: { run: undoSuspension, offeredIf: (entry) => isInForce(entry, entry.user) },
};

const CONCERNED = { ...PERSON, suspendedAt: users.suspendedAt };

async function presentEntries(ctx, rows) {
  let entries = rows.map(({ details: { undo, ...details }, ...entry }) => ({
    ...entry,
    ...details,
  }));
  entries = await withPeople(ctx, entries, { actor: "actorId" });
  entries = await withPeople(ctx, entries, { user: "userId" }, CONCERNED);
  entries = await withPosts(ctx, await withCampsites(ctx, entries), "targetType", "targetId");
  return entries.map((entry) => ({
    ...entry,
    canUndo: !entry.undoneAt && Boolean(UNDO[entry.action]?.offeredIf(entry)),
  }));
}

export const listAuditLog = (ctx, query, where) =>
  readPage(ctx, { table: auditEntries, where }, query, (rows) => presentEntries(ctx, rows));

/** One campsite's edits, for its owners and for moderators. */
export async function listEdits(ctx, user, campsiteId, query) {
  if (!isModerator(user)) await requireOwner(ctx, user, campsiteId);
  const isEdit = inArray(auditEntries.action, ["campsite_edited", "edit_reverted"]);
  return listAuditLog(ctx, query, and(eq(auditEntries.campsiteId, campsiteId), isEdit));
}

export function undoEntry(ctx, moderator, id) {
  return betweenDeletions(ctx, async (tx) => {
    const entry = await lockRow(tx, auditEntries, eq(auditEntries.id, id));
    if (!entry) throw notFound("log entry");
    if (!UNDO[entry.action]) throw impossible("no_undo", "This kind of entry cannot be undone.");
    if (entry.undoneAt) throw alreadyDecided();
    await UNDO[entry.action].run(tx, moderator, entry);
    await updateRow(tx, auditEntries, id, { undoneAt: new Date() });
  });
}
