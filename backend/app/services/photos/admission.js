import { and, eq } from "drizzle-orm";

import { isAnyOf } from "../../db/bulk.js";
import { byId } from "../../db/rows.js";
import { photos } from "../../models/posts.js";
import { spendAllowance } from "../limits/allowances.js";
import { presentPhotos } from "./reading.js";
import { uploadPhotos } from "./uploading.js";

/** The photos that this upload made when it was first sent, in order, or null if any is new. */
async function findResent(ctx, user, ids, fileCount) {
  if (!ids?.length || ids.length !== fileCount) return null;
  const theirs = and(isAnyOf(photos.id, ids), eq(photos.userId, user.id));
  const rows = byId(await ctx.db.select().from(photos).where(theirs));
  return rows.size === fileCount ? ids.map((id) => rows.get(id)) : null;
}

/**
 * A create that is refused or sent again spends nothing in `createOnce`, and an upload is decoded
 * before it gets there. So a resend is answered without decoding, and any other upload pays first.
 */
export async function admitUpload(ctx, user, input, files) {
  const resent = await findResent(ctx, user, input.id, files.length);
  if (resent) return { items: await presentPhotos(ctx, resent), nextCursor: null };
  await spendAllowance(ctx, "uploadedFiles", user.id, files.length);
  return uploadPhotos(ctx, user, input, files);
}
