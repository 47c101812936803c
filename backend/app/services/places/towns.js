import { EARTH_RADIUS_M, toDegrees } from "@campfern/common/geo";
import { sql } from "drizzle-orm";

import { readPrepared } from "../../db/prepared.js";
import { IS_TOWN, IS_TOWN_OR_VILLAGE, mercatorPoint, places } from "../../models/places.js";
import { calculable } from "./positions.js";

const NEAR_DEGREES = toDegrees(30_000 / EARTH_RADIUS_M);

const SPOT = mercatorPoint({ lat: sql`spot.lat`, lon: sql`spot.lon` });

/** The name of a row of `places`, in the language if it has one in it. */
const nameIn = (language) => sql`coalesce(${places.names} ->> ${language}, ${places.name})`;

/** A subquery for the `name` of the place that is nearest to `spot` and meets the condition. */
const nearest = (name, condition) => sql`(
  select name from (
    select ${name} as name, lat, ${mercatorPoint(places)} <-> ${SPOT} as gap
    from ${places} where ${condition} order by gap limit 1
  ) as nearest
  where gap * cos(radians((lat + spot.lat) / 2)) <= ${NEAR_DEGREES}
)`;

const atEach = (spots, town) => sql`
  select ${town} as town
  from rows from (
    json_to_recordset(${JSON.stringify(spots)}) as (lat float8, lon float8, name text)
  ) with ordinality as spot
  order by ordinality`;

const townsIn = (rows) => rows.map(({ town }) => town);

/** For each position, the name of the nearest city, town or village within 30 km, or else null. */
export async function nearestTowns(ctx, positions) {
  if (positions.length === 0) return [];
  // Not prepared: an import would keep the plan that it made while there were no places.
  const query = atEach(positions.map(calculable), nearest(places.name, IS_TOWN_OR_VILLAGE));
  return townsIn((await ctx.db.execute(query)).rows);
}

/** For each place, what tells it from its namesakes: another town nearby, or else a village. */
export async function neighbouringTowns(ctx, found, language) {
  if (found.length === 0) return [];
  const spots = found.map((place) => ({ ...calculable(place), name: place.name }));
  const name = nameIn(language);
  const [town, village] = [IS_TOWN, IS_TOWN_OR_VILLAGE].map((isOfKind) =>
    nearest(name, sql`${isOfKind} and ${name} <> spot.name`),
  );
  return townsIn(await readPrepared(ctx, atEach(spots, sql`coalesce(${town}, ${village})`)));
}
