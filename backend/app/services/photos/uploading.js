import { randomUUID } from "node:crypto";
import { and, eq } from "drizzle-orm";

import { invalid } from "../../core/errors.js";
import { isAnyOf } from "../../db/bulk.js";
import { byId, insertRow } from "../../db/rows.js";
import { inTransaction } from "../../db/transaction.js";
import { photos } from "../../models/posts.js";
import { getCampsite } from "../campsites/read.js";
import { spendAllowance } from "../limits/allowances.js";
import { createOnce } from "../records/createOnce.js";
import { keepFiles, withStoredFiles } from "./files.js";
import { prepareImage } from "./images.js";
import { presentPhotos } from "./reading.js";

function recordPhoto(ctx, user, { id, campsiteId, createdAt }, { storageKey, width, height }) {
  return createOnce(ctx, user, { table: photos, id, allowance: "photos" }, async (tx) => {
    if (campsiteId) await getCampsite(tx, user, { id: campsiteId });
    const photo = { id, userId: user.id, campsiteId, storageKey, width, height, createdAt };
    await keepFiles(tx, [photo]);
    return insertRow(tx, photos, photo);
  });
}

async function storePhotos(ctx, user, { ids, campsiteId }, files) {
  // Outside the transaction, so that an upload which is decoded and then refused still pays.
  await spendAllowance(ctx, "uploadedFiles", user.id, files.length);
  const images = await Promise.all(files.map(prepareImage));
  return withStoredFiles(ctx, images, (stored) =>
    inTransaction(ctx, async (tx) => {
      const recorded = [];
      for (const [index, id] of ids.entries()) {
        // A millisecond apart at least, so that lists keep the upload's order.
        const createdAt = new Date(Date.now() + index);
        recorded.push(await recordPhoto(tx, user, { id, campsiteId, createdAt }, stored[index]));
      }
      return recorded;
    }),
  );
}

/** A resend needs no room on the disk and no work on its images, so it is looked for first. */
async function sentBefore(ctx, user, ids) {
  const isOwn = and(eq(photos.userId, user.id), isAnyOf(photos.id, ids));
  const found = byId(await ctx.db.select().from(photos).where(isOwn));
  return found.size === ids.length ? ids.map((id) => found.get(id)) : null;
}

/** Makes a photo of each of `files`: of all of them, or of none. */
export async function uploadPhotos(ctx, user, { id: givenIds = [], purpose, ...input }, files) {
  if (files.length === 0) throw invalid({ file: "rules.photoCount" });
  const ids = givenIds.length > 0 ? [...new Set(givenIds)] : files.map(() => randomUUID());
  if (ids.length !== files.length) {
    throw invalid({ id: "validation.invalid" }, "Send one id for each file, or none.");
  }
  const campsiteId = purpose === "evidence" ? null : input.campsiteId;
  const rows =
    (await sentBefore(ctx, user, ids)) ??
    (await storePhotos(ctx, user, { ids, campsiteId }, files));
  return { items: await presentPhotos(ctx, rows), nextCursor: null };
}
