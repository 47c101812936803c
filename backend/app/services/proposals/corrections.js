import { asFields } from "@campfern/common/campsite";

import { isAnyOf } from "../../db/bulk.js";
import { byId, distinctValues, insertRow } from "../../db/rows.js";
import { campsites } from "../../models/campsites.js";
import { corrections } from "../../models/proposals.js";
import { markJudged } from "../answers/disputes.js";
import { deriveFacts } from "../campsites/facts.js";
import { WITH_LAYERS } from "../campsites/layers.js";
import { getCampsite } from "../campsites/read.js";
import { differences } from "../owners/differences.js";
import { applyEdit } from "../owners/edits.js";
import { createOnce } from "../records/createOnce.js";
import { withCampsites } from "../records/names.js";
import { proposalQueue } from "./proposalQueue.js";

const present = ({ change, ...row }) => ({ field: null, proposed: null, ...change, ...row });

/** The edit of the campsite that a correction stands for. A note alone stands for none. */
function asEdit(change) {
  if (!change) return {};
  const { field, proposed } = change;
  return field === "closed" ? { status: "hidden" } : asFields(field, proposed);
}

export async function createCorrection(ctx, user, { field, proposed, ...input }) {
  const row = await createOnce(ctx, user, { table: corrections, id: input.id }, async (tx, id) => {
    await getCampsite(tx, user, { id: input.campsiteId });
    const change = field ? { field, proposed } : null;
    return insertRow(tx, corrections, { ...input, id, userId: user.id, change });
  });
  return (await withCampsites(ctx, [present(row)]))[0];
}

async function approve(tx, moderator, { campsiteId, change }) {
  await applyEdit(tx, moderator, campsiteId, asEdit(change));
  return { status: "applied" };
}

async function onDecided(tx, correction) {
  if (!correction.campers) return;
  await markJudged(tx, correction);
  return { campers: correction.campers };
}

/** Adds the `changes` that approving would make, each with its old and its proposed value. */
async function withContext(ctx, moderator, rows) {
  const corrected = isAnyOf(campsites.id, distinctValues(rows, "campsiteId"));
  const sites = byId(await ctx.db.select(WITH_LAYERS).from(campsites).where(corrected));
  const items = rows.map((row) => ({
    ...present(row),
    changes: differences(deriveFacts(sites.get(row.campsiteId)), asEdit(row.change)),
  }));
  return withCampsites(ctx, items);
}

export const correctionQueue = proposalQueue({
  kind: "correction",
  table: corrections,
  approve,
  onDecided,
  withContext,
  present,
});
