import { and, eq, getTableColumns, sql } from "drizzle-orm";

import { notFound } from "../../core/errors.js";
import { isAnyOf } from "../../db/bulk.js";
import { campsiteOwners, campsiteRatings, campsites } from "../../models/campsites.js";
import { presentCampsite } from "./present.js";

const FIELDS = {
  ...getTableColumns(campsites),
  ratingSum: sql`coalesce(${campsiteRatings.sum}, 0)`,
  ratingCount: sql`coalesce(${campsiteRatings.count}, 0)`,
  ownerUserIds: sql`array(
    select ${campsiteOwners.userId} from ${campsiteOwners}
    where ${campsiteOwners.campsiteId} = ${campsites.id}
  )`,
};

export const IS_ACTIVE = eq(campsites.status, "active");

/** Campsites' rows, with their ratings and owners. */
export const selectCampsites = (ctx) =>
  ctx.db
    .select(FIELDS)
    .from(campsites)
    .leftJoin(campsiteRatings, eq(campsiteRatings.campsiteId, campsites.id));

export const readActiveRows = (ctx, ids) =>
  selectCampsites(ctx).where(and(isAnyOf(campsites.id, ids), IS_ACTIVE));

/** The Campsites with these ids, in the same order, without the hidden ones. */
export async function readCampsites(ctx, user, ids, near) {
  if (ids.length === 0) return [];
  const rows = new Map((await readActiveRows(ctx, ids)).map((row) => [row.id, row]));
  return ids.filter((id) => rows.has(id)).map((id) => presentCampsite(rows.get(id), near));
}

/** Only moderators see a hidden campsite. */
export async function getCampsite(ctx, user, { id, near }) {
  const visible = user?.role === "moderator" ? undefined : IS_ACTIVE;
  const [row] = await selectCampsites(ctx).where(and(eq(campsites.id, id), visible));
  if (!row) throw notFound("campsite");
  return presentCampsite(row, near);
}
