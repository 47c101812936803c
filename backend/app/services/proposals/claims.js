import { and, eq, lt, not, notExists } from "drizzle-orm";

import { conflict, invalid } from "../../core/errors.js";
import { ago, DAY } from "../../core/time.js";
import { insertRow, lockRow } from "../../db/rows.js";
import { inTransaction } from "../../db/transaction.js";
import { photos } from "../../models/posts.js";
import { claims } from "../../models/proposals.js";
import { getCampsite } from "../campsites/read.js";
import { addOwner, ownersOf } from "../owners/ownership.js";
import { isCampsitePhoto, photoLinks } from "../photos/present.js";
import { deletePosts } from "../posts/deletion.js";
import { createOnce } from "../records/createOnce.js";
import { withCampsites } from "../records/names.js";
import { proposalQueue } from "./proposalQueue.js";

/** An outbox may send the photo on one day and its claim on a much later one. */
const UNUSED_EVIDENCE_LIFETIME = 30 * DAY;

const IS_EVIDENCE = not(isCampsitePhoto);

const present = (row) => ({
  ...row,
  evidencePhotoKey: row.evidencePhotoId,
  evidencePhoto: photoLinks(row.evidencePhotoId),
});

export async function createClaim(ctx, user, input) {
  const row = await createOnce(ctx, user, { table: claims, id: input.id }, async (tx, id) => {
    const { ownerUserIds } = await getCampsite(tx, user, { id: input.campsiteId });
    const isOwn = and(eq(photos.id, input.evidencePhotoId), eq(photos.userId, user.id));
    if (!(await lockRow(tx, photos, and(isOwn, IS_EVIDENCE)))) {
      throw invalid({ evidencePhotoId: "rules.photoGone" }, "Upload the evidence photo first.");
    }
    const isOwner = ownerUserIds.includes(user.id);
    const claim = !isOwner && (await insertRow(tx, claims, { ...input, id, userId: user.id }));
    if (claim) return claim;
    const reason = "rules.alreadyClaimed";
    throw conflict("already_claimed", "You have already claimed this campsite.", { reason });
  });
  return (await withCampsites(ctx, [present(row)]))[0];
}

async function approve(tx, moderator, claim) {
  await addOwner(tx, claim);
  return { status: "approved" };
}

/** The whole campsite, since its phone and website are how a claim is checked. */
async function withContext(ctx, moderator, rows) {
  const items = [];
  for (const row of rows) {
    const campsite = await getCampsite(ctx, moderator, { id: row.campsiteId });
    items.push({ ...present(row), campsite, owners: await ownersOf(ctx, row.campsiteId) });
  }
  return items;
}

export const claimQueue = proposalQueue({
  kind: "claim",
  table: claims,
  approve,
  withContext,
  present,
});

export function deleteUnusedEvidence(ctx) {
  const claimed = ctx.db.select().from(claims).where(eq(claims.evidencePhotoId, photos.id));
  const isOld = lt(photos.createdAt, ago(UNUSED_EVIDENCE_LIFETIME));
  const isUnused = and(IS_EVIDENCE, isOld, notExists(claimed));
  return inTransaction(ctx, (tx) => deletePosts(tx, "photo", isUnused));
}
