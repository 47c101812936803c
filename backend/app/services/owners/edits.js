import { isDeepStrictEqual } from "node:util";
import { and, eq } from "drizzle-orm";

import { forbidden, invalid } from "../../core/errors.js";
import { findRow } from "../../db/rows.js";
import { inTransaction } from "../../db/transaction.js";
import { photos } from "../../models/posts.js";
import { isModerator } from "../accounts/roles.js";
import { getCampsiteDetail } from "../campsites/detail.js";
import { deriveFacts } from "../campsites/facts.js";
import { getCampsite } from "../campsites/read.js";
import { lockRows } from "../campsites/rows.js";
import { editCampsite, replaceEdits } from "../campsites/store.js";
import { audit, changedSince } from "../moderation/audit.js";
import { visibleTo } from "../posts/visibility.js";
import { differences } from "./differences.js";
import { requireOwner } from "./ownership.js";

/** Applies what differs in `input` at once, and logs it. */
export async function applyEdit(tx, editor, campsiteId, input) {
  const facts = deriveFacts((await lockRows(tx, [campsiteId]))[0]);
  const changes = differences(facts, input);
  if (changes.length === 0) return;
  const values = Object.fromEntries(changes.map(({ field, to }) => [field, to]));
  const by = isModerator(editor) ? "moderator" : "owner";
  const { before, after } = await editCampsite(tx, campsiteId, values, { by });
  const details = { changes, undo: { before, after } };
  await audit(tx, editor, { action: "campsite_edited", campsiteId, details });
}

async function requirePhotoOf(tx, campsiteId, photoId) {
  const where = and(eq(photos.id, photoId), eq(photos.campsiteId, campsiteId));
  if (await findRow(tx, photos, and(where, visibleTo(null, photos)))) return;
  throw invalid({ coverPhotoId: "rules.photoGone" }, "The cover must be a photo of this campsite.");
}

export async function changeCampsite(ctx, user, id, input) {
  await inTransaction(ctx, async (tx) => {
    const { status } = await getCampsite(tx, user, { id });
    if (!isModerator(user)) {
      await requireOwner(tx, user, id);
      if (input.status && input.status !== status) throw forbidden("Moderators hide campsites.");
    }
    if (input.coverPhotoId) await requirePhotoOf(tx, id, input.coverPhotoId);
    await applyEdit(tx, user, id, input);
  });
  return getCampsiteDetail(ctx, user, { id });
}

/** Takes back a logged edit, unless one of its fields has been edited again. */
export async function revertEdit(tx, moderator, { campsiteId, details: { changes, undo } }) {
  const [{ edited }] = await lockRows(tx, [campsiteId]);
  if (changes.some(({ field }) => !isDeepStrictEqual(edited[field], undo.after[field]))) {
    throw changedSince();
  }
  await replaceEdits(tx, campsiteId, undo.before);
  const facts = deriveFacts((await lockRows(tx, [campsiteId]))[0]);
  const reverted = changes.map(({ field, to }) => ({ field, from: to, to: facts[field] ?? null }));
  await audit(tx, moderator, {
    action: "edit_reverted",
    campsiteId,
    details: { changes: reverted },
  });
}
