import { usesPaidFilter } from "@campfern/common/campsite";
import { FREE_ALONG_KM, inRouteOrder, sitesAlong } from "@campfern/common/line/along";
import { MAX_LINE_KM, traceLine } from "@campfern/common/line/trace";
import { sql } from "drizzle-orm";
import * as z from "zod";

import { impossible } from "../../core/errors.js";
import { isAnyOf } from "../../db/bulk.js";
import { readCursor, toPage } from "../../db/paging.js";
import { byId } from "../../db/rows.js";
import { listings } from "../../models/listings.js";
import { readCampsites } from "../campsites/read.js";
import { matchingListings } from "../listings/filters.js";
import { toPin } from "../listings/listing.js";
import { requirePlus } from "../plus/entitlements.js";
import { corridorOf } from "./corridor.js";

/** About half of the listings in a corridor turn out to be near enough. */
const MAX_CANDIDATES = 40_000;
/** A road takes under 100 for each candidate. Only a line that circles one place takes more. */
const MAX_MEASUREMENTS = 5_000_000;

const tooMuch = (code, message) => impossible(code, message, { reason: "along.tooMuch" });

/** Every match in the order they come, with its listing's `number`, `alongM` and `offM`. */
async function findAlong(ctx, user, { points, radiusKm, toleranceM = 0, ...filters }) {
  if (usesPaidFilter(filters) || radiusKm !== FREE_ALONG_KM) requirePlus(user);
  const line = traceLine(points);
  if (line.isCut) throw tooMuch("too_far", `A route may be up to ${MAX_LINE_KM} km long.`);

  const reachKm = radiusKm + toleranceM / 1000;
  const inCorridor = matchingListings(filters, corridorOf(line, reachKm * 1000));
  const { rows } = await ctx.db.execute(sql`
    select number, lat, lon from (${inCorridor} limit ${MAX_CANDIDATES + 1}) as candidate
    order by number`);
  const found =
    rows.length <= MAX_CANDIDATES &&
    sitesAlong(line, rows, { radiusKm: reachKm, maxMeasurements: MAX_MEASUREMENTS });
  if (!found) throw tooMuch("too_much_to_search", "Use a shorter route or a smaller radius.");
  return found;
}

/** A listing that has gone since it was found is left out. */
async function readPins(ctx, found) {
  const { id, number, name, lat, lon, traits, rank } = listings;
  const numbers = found.map((match) => match.number);
  const rows = await ctx.db
    .select({ id, number, name, lat, lon, traits, rank })
    .from(listings)
    .where(isAnyOf(number, numbers));
  const pins = new Map(rows.map((row) => [row.number, toPin(row)]));
  return found
    .filter((match) => pins.has(match.number))
    .map((match) => ({ ...pins.get(match.number), alongM: match.alongM, offM: match.offM }));
}

export const mapAlong = async (ctx, user, query) => ({
  sites: await readPins(ctx, await findAlong(ctx, user, query)),
});

const placeInList = z.object({ alongM: z.int(), offM: z.int(), number: z.int() });

export async function listAlong(ctx, user, { limit, cursor, ...query }) {
  const last = cursor && readCursor(cursor, placeInList);
  const isAhead = (match) => !last || (inRouteOrder(match, last) || match.number - last.number) > 0;
  const found = await findAlong(ctx, user, query);
  const page = toPage(found.filter(isAhead), limit, (match) => placeInList.parse(match));

  const pins = byId(await readPins(ctx, page.items));
  const items = (await readCampsites(ctx, user, [...pins.keys()])).map((site) => {
    const { alongM, offM } = pins.get(site.id);
    return { ...site, alongM, offM };
  });
  return { items, nextCursor: page.nextCursor, total: found.length };
}
