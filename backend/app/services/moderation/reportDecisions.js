import { and, eq } from "drizzle-orm";

import { notFound } from "../../core/errors.js";
import { findById } from "../../db/rows.js";
import { reports } from "../../models/moderation.js";
import { setHidden } from "../posts/hiding.js";
import { alreadyDecided, audit, auditAndTell, changedSince } from "./audit.js";
import { lockTarget, onTarget } from "./reports.js";
import { setSuspended } from "./suspensions.js";

const moveReports = (tx, target, from, to) =>
  tx.db
    .update(reports)
    .set({ status: to })
    .where(and(onTarget(target), eq(reports.status, from)))
    .returning();

async function hideOrShow(tx, moderator, { targetType, targetId }, hiddenAs, note) {
  const { userId, campsiteId } = await setHidden(tx, targetType, targetId, hiddenAs);
  const action = hiddenAs ? "content_hidden" : "content_restored";
  const entry = { action, userId, campsiteId, details: { targetType, targetId, note } };
  await auditAndTell(tx, moderator, entry, { postType: targetType, postId: targetId });
}

async function uphold(tx, moderator, report, note) {
  if (report.targetType !== "user") return hideOrShow(tx, moderator, report, "removed", note);
  const userId = report.targetId;
  if (await setSuspended(tx, moderator, userId, true, note)) return;
  // They were suspended already, and have been told. This is still a decision.
  await audit(tx, moderator, { action: "user_suspended", userId, details: { note } });
}

/** Someone whose post was never hidden does not learn that it was reported. */
function dismiss(tx, moderator, { targetType, targetId }, { userId, campsiteId, hiddenAs }) {
  const details = { targetType, targetId };
  if (hiddenAs) return hideOrShow(tx, moderator, details, null);
  return audit(tx, moderator, { action: "reports_dismissed", userId, campsiteId, details });
}

/** Decides all open reports of one target. Hiding a reported user suspends them. */
export async function decideReport(tx, moderator, id, { action, note }) {
  const report = await findById(tx, reports, id);
  if (!report) throw notFound("report");
  const target = await lockTarget(tx, report);
  const closed = await moveReports(
    tx,
    report,
    "open",
    action === "hide" ? "actioned" : "dismissed",
  );
  const decided = closed.find((row) => row.id === id);
  if (!decided) throw alreadyDecided();
  if (action === "hide") await uphold(tx, moderator, report, note || undefined);
  else await dismiss(tx, moderator, report, target);
  return decided;
}

/** Undoes a removal, as if its reports had been dismissed. */
export async function restorePost(tx, moderator, target) {
  if ((await lockTarget(tx, target)).hiddenAs !== "removed") throw changedSince();
  await moveReports(tx, target, "actioned", "dismissed");
  await hideOrShow(tx, moderator, target, null);
}
