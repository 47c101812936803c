import { readFile } from "node:fs/promises";
import { and, eq, or } from "drizzle-orm";

import { notFound } from "../../core/errors.js";
import { readPage } from "../../db/paging.js";
import { findRow } from "../../db/rows.js";
import { photos } from "../../models/posts.js";
import { isModerator } from "../accounts/roles.js";
import { getCampsite } from "../campsites/read.js";
import { isOfShownCampsite } from "../campsites/shown.js";
import { visibleTo } from "../posts/visibility.js";
import { withPeople } from "../records/names.js";
import { photoPath } from "./files.js";
import { presentPhoto } from "./present.js";

export const presentPhotos = (ctx, rows) =>
  withPeople(ctx, rows.map(presentPhoto), { author: "userId" });

/** Newest first, with the `total` that the reader may see. */
export async function listPhotos(ctx, reader, campsiteId, query) {
  await getCampsite(ctx, reader, { id: campsiteId });
  const where = and(eq(photos.campsiteId, campsiteId), visibleTo(reader, photos));
  const present = (rows) => presentPhotos(ctx, rows);
  const page = await readPage(ctx, { table: photos, where }, query, present);
  return { ...page, total: await ctx.db.$count(photos, where) };
}

function openTo(reader) {
  if (isModerator(reader)) return undefined;
  // Evidence has no campsite, so it is never published.
  const published = and(isOfShownCampsite(photos.campsiteId), visibleTo(reader, photos));
  return reader ? or(published, eq(photos.userId, reader.id)) : published;
}

/** `{ jpeg, isPublic }`. Evidence and whatever is hidden are for the author and moderators only. */
export async function readPhotoFile(ctx, reader, { id, size }) {
  const photo = await findRow(ctx, photos, and(eq(photos.id, id), openTo(reader)));
  if (!photo) throw notFound("photo");
  const jpeg = await readFile(photoPath(ctx, photo.storageKey, size)).catch((error) => {
    throw error.code === "ENOENT" ? notFound("photo") : error;
  });
  return { jpeg, isPublic: Boolean(photo.campsiteId) && !photo.hiddenAs };
}
