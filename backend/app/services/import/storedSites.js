import { eq, exists, or, sql } from "drizzle-orm";

import { insertAll, isAnyOf } from "../../db/bulk.js";
import { answers } from "../../models/answers.js";
import { campsiteOwners, campsites } from "../../models/campsites.js";
import { savedCampsites } from "../../models/collections.js";
import { campsiteOutlines } from "../../models/outlines.js";
import { photos, reviews } from "../../models/posts.js";
import { claims } from "../../models/proposals.js";
import { routes } from "../../models/routes.js";

const PAGE_SIZE = 10_000;

const USES = [reviews, photos, answers, savedCampsites, routes, claims, campsiteOwners];

const { id, osmId, imported, edited } = campsites;
const { outline, facilitiesInside } = campsiteOutlines;
const ITS_OUTLINE = eq(campsiteOutlines.campsiteId, id);

/** The campsites that came from these objects, with their outlines. */
export const findByOsmIds = (ctx, osmIds) =>
  ctx.db
    .select({ id, osmId, outline, facilitiesInside })
    .from(campsites)
    .leftJoin(campsiteOutlines, ITS_OUTLINE)
    .where(isAnyOf(osmId, osmIds));

/** Resolves to a map by id. A campsite `isInUse` once people have put anything into it, or saved it. */
export async function readStoredSites(ctx, ids) {
  const isUsedIn = (table) => exists(ctx.db.select().from(table).where(eq(table.campsiteId, id)));
  const isInUse = or(sql`${edited} <> '{}'`, ...USES.map(isUsedIn));
  const isHidden = sql`${imported} @> '{"status": "hidden"}'`;
  const rows = await ctx.db
    .select({ id, osmId, imported, edited, outline, isInUse, isHidden })
    .from(campsites)
    .leftJoin(campsiteOutlines, ITS_OUTLINE)
    .where(isAnyOf(id, ids));
  return new Map(rows.map((row) => [row.id, row]));
}

/**
 * Yields `{ id, osmId, lat, lon, reachesFar }` of the campsites between two latitudes, a page at a
 * time. One that has an outline, or whose pin was moved here, may reach far from its pin.
 */
export async function* scanPins(tx, south, north) {
  await tx.db.execute(sql`
    declare pins cursor for
    select id, osm_id as "osmId", lat, lon, edited ? 'lat' or campsite_id is not null as "reachesFar"
    from ${campsites} left join ${campsiteOutlines} on ${ITS_OUTLINE}
    where lat between ${south} and ${north}`);
  let page;
  do {
    page = await tx.db.execute(sql.raw(`fetch ${PAGE_SIZE} from pins`));
    yield page.rows;
  } while (page.rowCount === PAGE_SIZE);
  await tx.db.execute(sql`close pins`);
}

/** Stores the outline, or the lack of one, of each `{ campsiteId, outline?, facilitiesInside? }`. */
export async function saveOutlines(ctx, rows) {
  const ids = rows.map(({ campsiteId }) => campsiteId);
  await ctx.db.delete(campsiteOutlines).where(isAnyOf(campsiteOutlines.campsiteId, ids));
  await insertAll(
    ctx,
    campsiteOutlines,
    rows.filter((row) => row.outline),
  );
}
