import { isDeepStrictEqual } from "node:util";
import { and, eq, isNull, sql } from "drizzle-orm";

import { isAnyOf } from "../../db/bulk.js";
import { insertRow, updateRow } from "../../db/rows.js";
import { answers } from "../../models/answers.js";
import { corrections } from "../../models/proposals.js";

// A dispute is a correction with no author, which campers' answers open.

const IS_OPEN = and(isNull(corrections.userId), eq(corrections.status, "pending"));

const selectOpen = (tx, where) => tx.db.select().from(corrections).where(and(IS_OPEN, where));

export const readOpenDisputes = (tx, campsiteIds) =>
  selectOpen(tx, isAnyOf(corrections.campsiteId, campsiteIds));

const subjectOf = ({ campsiteId, change }) => `${campsiteId} ${change.field}`;

async function revise(tx, { id, change, campers, createdAt }, wanted) {
  const proposesSame = isDeepStrictEqual(change, wanted?.change);
  if (proposesSame && campers === wanted.campers) return;
  // A moderator who holds it may be waiting for an import, and has the last word anyway.
  const [held] = await selectOpen(tx, eq(corrections.id, id)).for("update", { skipLocked: true });
  if (!held) return;
  if (proposesSame) return updateRow(tx, corrections, id, wanted);
  await tx.db.delete(corrections).where(eq(corrections.id, id));
  // Under a new id, so that no moderator applies a value that they were not shown.
  if (wanted) await insertRow(tx, corrections, { ...wanted, createdAt });
}

/** Makes the queue hold the disputes that are `wanted` in place of those that are `open`. */
export async function replaceDisputes(tx, open, wanted) {
  const toOpen = new Map(wanted.map((dispute) => [subjectOf(dispute), dispute]));
  for (const dispute of open) {
    await revise(tx, dispute, toOpen.get(subjectOf(dispute)));
    toOpen.delete(subjectOf(dispute));
  }
  for (const dispute of toOpen.values()) await insertRow(tx, corrections, dispute);
}

/** After a decision, the answers so far open neither that dispute again nor its opposite. */
export const markJudged = (tx, { campsiteId, change }) =>
  tx.db
    .update(answers)
    .set({ judgedValues: sql`${answers.judgedValues} || ${answers.value}` })
    .where(
      and(
        eq(answers.campsiteId, campsiteId),
        eq(answers.fact, change.field),
        sql`not ${answers.judgedValues} @> ${answers.value}`,
      ),
    );
