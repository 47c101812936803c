import { ANSWERS_COUNTED, settleFact } from "@campfern/common/settleFact";
import { and, eq, getTableColumns, isNull, lte, sql } from "drizzle-orm";
import { groupBy } from "es-toolkit";

import { insertAll, isAnyOf } from "../../db/bulk.js";
import { distinctValues } from "../../db/rows.js";
import { users } from "../../models/accounts.js";
import { answers, settledAnswers } from "../../models/answers.js";
import { campsites } from "../../models/campsites.js";
import { deriveFacts } from "../campsites/facts.js";
import { readOpenDisputes, replaceDisputes } from "./disputes.js";

/** Of the answers that are alike in all but their time, only the newest few can count. */
function readCountedAnswers(tx, campsiteIds) {
  const place = sql`row_number() over (
    partition by campsite_id, fact, value::text, judged_values @> value order by answered_at desc
  )`;
  const ranked = tx.db
    .select({ ...getTableColumns(answers), place: place.as("place") })
    .from(answers)
    .innerJoin(users, eq(users.id, answers.userId))
    .where(and(isAnyOf(answers.campsiteId, campsiteIds), isNull(users.suspendedAt)))
    .as("ranked");
  return tx.db.select().from(ranked).where(lte(ranked.place, ANSWERS_COUNTED));
}

/** An owner's yes or no judges nothing, or an owner could silence campers by editing. */
function isJudged({ value, judgedValues, answeredAt }, edit) {
  const editJudges = edit?.by === "moderator" || edit?.value === null;
  return judgedValues.includes(value) || (editJudges && answeredAt < new Date(edit.at));
}

function settleSite({ id: campsiteId, imported, edited }, rows) {
  const known = deriveFacts({ imported, edited });
  const [answered, disputes] = [{}, []];
  for (const [fact, given] of Object.entries(groupBy(rows, (row) => row.fact))) {
    const { support, dispute } = settleFact(
      known[fact] ?? null,
      given.map((row) => ({ ...row, at: row.answeredAt, judged: isJudged(row, edited[fact]) })),
    );
    if (support) answered[fact] = { ...support, fills: !(fact in known) };
    if (dispute) {
      const change = { field: fact, proposed: dispute.value };
      disputes.push({ campsiteId, change, campers: dispute.count });
    }
  }
  return { row: { campsiteId, answered }, disputes };
}

/**
 * Works out afresh what the answers about these campsites fill in, confirm and dispute. It runs
 * after every change to a campsite has committed, under the listings' lock, so the last run has
 * seen every answer, edit and import.
 */
export async function settleAnswers(tx, campsiteIds) {
  // Read first: if a moderator has just decided one, its answers must then be read as judged.
  const open = await readOpenDisputes(tx, campsiteIds);
  const counted = await readCountedAnswers(tx, campsiteIds);
  const bySite = groupBy(counted, (row) => row.campsiteId);
  const hasAnswers = isAnyOf(campsites.id, distinctValues(counted, "campsiteId"));
  const sites = await tx.db.select().from(campsites).where(hasAnswers);
  const settled = sites.map((site) => settleSite(site, bySite[site.id]));
  const [rows, disputes] = [settled.map(({ row }) => row), settled.flatMap((one) => one.disputes)];

  await tx.db.delete(settledAnswers).where(isAnyOf(settledAnswers.campsiteId, campsiteIds));
  await insertAll(tx, settledAnswers, rows);
  await replaceDisputes(tx, open, disputes);
}
