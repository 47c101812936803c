import { randomUUID } from "node:crypto";
import { mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { lt } from "drizzle-orm";

import { ago, HOUR } from "../../core/time.js";
import { insertAll, isAnyOf } from "../../db/bulk.js";
import { distinctValues } from "../../db/rows.js";
import { afterCommit, inTransaction } from "../../db/transaction.js";
import { looseFiles } from "../../models/posts.js";

export const PHOTO_SIZES = ["full", "thumbnail"];

export const photoPath = ({ settings }, storageKey, size) =>
  path.join(settings.dataDir, "photos", storageKey.slice(0, 2), `${storageKey}.${size}.jpg`);

const ofPhotos = (rows) => isAnyOf(looseFiles.storageKey, distinctValues(rows, "storageKey"));

function markLoose(ctx, rows) {
  const keys = rows.map(({ storageKey }) => ({ storageKey }));
  return insertAll(ctx, looseFiles, keys);
}

/** Deleting the rows first waits for a transaction that may be keeping these very files. */
function removeLoose(ctx, where) {
  return inTransaction(ctx, async (tx) => {
    for (const { storageKey } of await tx.db.delete(looseFiles).where(where).returning()) {
      for (const size of PHOTO_SIZES) await rm(photoPath(tx, storageKey, size), { force: true });
    }
  });
}

/**
 * Writes `images` to disk, and hands them to `record`, each with its `storageKey`. Whichever it does
 * not then `keepFiles` for, in a transaction that commits, are removed again.
 */
export async function withStoredFiles(ctx, images, record) {
  const stored = images.map((image) => ({ ...image, storageKey: randomUUID() }));
  await markLoose(ctx, stored);
  try {
    for (const image of stored) {
      for (const size of PHOTO_SIZES) {
        const file = photoPath(ctx, image.storageKey, size);
        await mkdir(path.dirname(file), { recursive: true });
        await writeFile(file, image[size], { flush: true });
      }
    }
    return await record(stored);
  } finally {
    await afterCommit(ctx, (after) => removeLoose(after, ofPhotos(stored)));
  }
}

export const keepFiles = (tx, rows) => tx.db.delete(looseFiles).where(ofPhotos(rows));

/** Removes the files of deleted photos, once the deletion has committed. */
export async function releaseFiles(tx, rows) {
  await markLoose(tx, rows);
  await afterCommit(tx, (after) => removeLoose(after, ofPhotos(rows)));
}

export const sweepLooseFiles = (ctx) => removeLoose(ctx, lt(looseFiles.createdAt, ago(HOUR)));
