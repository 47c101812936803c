import { and, eq } from "drizzle-orm";

import { forbidden, notFound } from "../../core/errors.js";
import { distinctValues, insertRow, lockRow } from "../../db/rows.js";
import { users } from "../../models/accounts.js";
import { reports } from "../../models/moderation.js";
import { setHidden } from "../posts/hiding.js";
import { POST_KINDS } from "../posts/kinds.js";
import { createOnce } from "../records/createOnce.js";

const REPORTERS_TO_HIDE = 3;

export const onTarget = ({ targetType, targetId }, table = reports) =>
  and(eq(table.targetType, targetType), eq(table.targetId, targetId));

/** Whatever reads or changes a target's reports holds this lock. A user comes as `{ userId }`. */
export async function lockTarget(tx, { targetType, targetId }) {
  const { table, published } = POST_KINDS[targetType] ?? { table: users };
  const target = await lockRow(tx, table, and(eq(table.id, targetId), published));
  if (!target) throw notFound(targetType);
  return table === users ? { userId: target.id } : target;
}

/** Those whose reports were dismissed can report again, but cannot hide the same post twice. */
function isEnoughToHide(all) {
  const reportersOf = (status) =>
    distinctValues(
      all.filter((report) => report.status === status),
      "reporterId",
    );
  const overruled = reportersOf("dismissed");
  return reportersOf("open").filter((id) => !overruled.includes(id)).length >= REPORTERS_TO_HIDE;
}

export function createReport(ctx, user, input) {
  const record = { table: reports, id: input.id, authorKey: "reporterId" };
  return createOnce(ctx, user, record, async (tx, id) => {
    const { userId: authorId, hiddenAs } = await lockTarget(tx, input);
    if (authorId === user.id) throw forbidden("You cannot report yourself or your own post.");
    const earlier = await tx.db.select().from(reports).where(onTarget(input));
    const own = earlier.find(
      ({ reporterId, status }) => reporterId === user.id && status === "open",
    );
    if (own) return own;
    const report = await insertRow(tx, reports, {
      ...input,
      id,
      reporterId: user.id,
      authorId,
      // One that waited in an outbox may arrive after the decision.
      status: hiddenAs === "removed" ? "actioned" : "open",
    });
    if (input.targetType !== "user" && !hiddenAs && isEnoughToHide([...earlier, report])) {
      await setHidden(tx, input.targetType, input.targetId, "under_review");
    }
    return report;
  });
}
