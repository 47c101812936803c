import { TOP_TIER } from "../places/kinds.js";
import { calculable, cellsAround } from "../places/positions.js";

const COLUMNS = "place_id, lat, lon, weight, country, wording";
const IN_RANGE = "term >= range.low and term < range.high";

// Falls by 1 each time the distance grows tenfold, beyond the first 5 km or so. A flat map is exact
// enough for that.
const NEARNESS = `-log(1 + 20 * sqrt(
  (lat - $2::float8) ^ 2 + ((180 - abs(abs(lon - $3::float8) - 180)) * cos(radians($2))) ^ 2
))`;

// Each range is read three ways, each to a fixed depth: for large places, for small ones around
// the user, and for small ones anywhere. So the work has a ceiling, however many places match.
const MOST_PROMINENT = `
  select places.id, kind, coalesce(names ->> $5, name) as name, name as "localName", lat, lon,
    country, near_town as "nearTown", weight, wordings,
    standing + case when "ignoreSize" then weight else 0 end as prominence
  from jsonb_to_recordset($1) as lookup(ranges jsonb, depth integer, "ignoreSize" boolean),
  lateral (
    select place_id, weight, standing, json_agg(wording) as wordings
    from (
      select place_id, wording, weight,
        coalesce(${NEARNESS}, 0) + case when "ignoreSize" then 0 else weight end as standing
      from jsonb_to_recordset(ranges) as range(low text, high text, patterns text[], "onlyIn" text),
      lateral (
        select large.* from generate_series(1, ${TOP_TIER}) as wanted, lateral (
          select ${COLUMNS} from place_terms where tier > 0 and tier = wanted and ${IN_RANGE}
          order by term limit depth * 3
        ) as large
        union all
        select around.* from unnest($4::integer[]) as wanted, lateral (
          select ${COLUMNS} from place_terms where tier = 0 and cell = wanted and ${IN_RANGE}
          order by term limit depth
        ) as around
        union all
        select ${COLUMNS} from (
          select ${COLUMNS} from place_terms where ${IN_RANGE}
          order by term limit depth * 5
        ) as anywhere
      ) as terms
      where wording like all(patterns) and ("onlyIn" is null or country = "onlyIn")
      order by standing desc limit $6 * 8
    ) as best_terms
    group by standing, place_id, weight order by standing desc limit $6
  ) as best,
  lateral (select * from places where id = place_id limit 1) as places`;

/**
 * For each lookup, `{ ranges, depth, ignoreSize? }`, the `keep` places that stand out most by size
 * and nearness. A term in a range counts if its wording fits all the range's `patterns`, and its
 * place lies in the country `onlyIn`, if that is set.
 */
export async function findCandidates(ctx, lookups, { near, language, keep }) {
  const wanted = lookups.filter(({ ranges }) => ranges.length > 0);
  if (wanted.length === 0) return [];
  const cells = near ? cellsAround(near) : [];
  const { lat, lon } = near ? calculable(near) : {};
  const values = [JSON.stringify(wanted), lat, lon, cells, language, keep];
  const query = { name: "most_prominent_places", text: MOST_PROMINENT, values };
  return (await ctx.db.$client.query(query)).rows;
}
