import { eq } from "drizzle-orm";

import { notFound } from "../../core/errors.js";
import { readPage } from "../../db/paging.js";
import { lockRow, updateRow } from "../../db/rows.js";
import { alreadyDecided, auditAndTell } from "../moderation/audit.js";
import { withCampsites } from "../records/names.js";

/**
 * What suggestions, corrections and claims share. `approve(tx, moderator, row)` carries one out, and
 * resolves to the changes for its row, its new status among them. `onDecided(tx, row)` follows
 * either decision, and may resolve to more details for the audit log.
 */
export function proposalQueue({
  kind,
  table,
  approve,
  onDecided,
  withContext,
  present = (row) => row,
}) {
  async function decide(tx, moderator, id, { action, note }) {
    const proposal = await lockRow(tx, table, eq(table.id, id));
    if (!proposal) throw notFound(kind);
    if (proposal.status !== "pending") throw alreadyDecided();
    const outcome =
      action === "approve" ? await approve(tx, moderator, proposal) : { status: "rejected" };
    const decision = { ...outcome, decisionNote: note || null, decidedAt: new Date() };
    const decided = await updateRow(tx, table, id, decision);
    const more = await onDecided?.(tx, decided);
    await auditAndTell(tx, moderator, {
      action: `${kind}_${decided.status}`,
      userId: decided.userId,
      campsiteId: decided.campsiteId,
      details: { [`${kind}Id`]: id, name: decided.name, note: decided.decisionNote, ...more },
    });
    return present(decided);
  }

  const listOwn = (ctx, user, query) =>
    readPage(ctx, { table, where: eq(table.userId, user.id) }, query, (rows) =>
      withCampsites(ctx, rows.map(present)),
    );

  return {
    table,
    authorKey: "userId",
    waiting: eq(table.status, "pending"),
    actions: ["approve", "reject"],
    withContext,
    decide,
    listOwn,
  };
}
