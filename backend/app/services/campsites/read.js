import { eq, sql } from "drizzle-orm";

import { notFound } from "../../core/errors.js";
import { preparedQuery } from "../../db/prepared.js";
import { byId } from "../../db/rows.js";
import { campsiteOwners, campsites } from "../../models/campsites.js";
import { isModerator } from "../accounts/roles.js";
import { coverIdFor } from "../photos/cover.js";
import { WITH_LAYERS } from "./layers.js";
import { presentCampsite } from "./present.js";
import { selectWithRatings } from "./rating.js";
import { isShown } from "./shown.js";

const OWNER_IDS = sql`array(
  select ${campsiteOwners.userId} from ${campsiteOwners}
  where ${campsiteOwners.campsiteId} = ${campsites.id}
)`;

/** Campsites' rows with their ratings, their owners and the cover that this user may see. */
export const selectCampsites = (ctx, user) =>
  selectWithRatings(ctx, {
    ...WITH_LAYERS,
    ownerUserIds: OWNER_IDS,
    coverId: coverIdFor(user),
  });

const rowsWhere = (name, condition) =>
  preparedQuery(name, (ctx) =>
    selectCampsites(ctx, { id: sql.placeholder("readerId") }).where(condition),
  );
const rowsWithId = rowsWhere("campsite_by_id", eq(campsites.id, sql.placeholder("id")));
const rowsWithIds = rowsWhere(
  "campsites_by_ids",
  sql`${campsites.id} = any(${sql.placeholder("ids")})`,
);

/** The Campsites with these ids, in the same order, without the hidden ones. */
export async function readCampsites(ctx, user, ids, near) {
  if (ids.length === 0) return [];
  const rows = byId((await rowsWithIds(ctx, { ids, readerId: user?.id })).filter(isShown));
  return ids.filter((id) => rows.has(id)).map((id) => presentCampsite(rows.get(id), near));
}

export const listByIds = async (ctx, user, { ids }) => ({
  items: await readCampsites(ctx, user, ids),
  nextCursor: null,
});

/** Only moderators see a hidden campsite. */
export async function getCampsiteRow(ctx, user, id) {
  const [row] = await rowsWithId(ctx, { id, readerId: user?.id });
  if (!row || !(isShown(row) || isModerator(user))) throw notFound("campsite");
  return row;
}

export const getCampsite = async (ctx, user, { id, near }) =>
  presentCampsite(await getCampsiteRow(ctx, user, id), near);
