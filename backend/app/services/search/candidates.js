import { parameter, preparedText } from "../../db/prepared.js";
import { TOP_TIER } from "../places/kinds.js";
import { calculable, cellsAround } from "../places/positions.js";
import { UNSEEN_NAME_COST } from "./ranking.js";

const LOOKUPS = parameter(1, "jsonb");
const LAT = parameter(2, "float8");
const LON = parameter(3, "float8");
const CELLS = parameter(4, "integer[]");
const LANGUAGE = parameter(5, "text");
const KEEP = parameter(6, "integer");

const readRange = (condition, extent) => `
  select place_id, lat, lon, weight, country, wording, shown_in from place_terms
  where ${condition} and term >= range.low and term < range.high order by term ${extent}`;

// Falls by 1 each time the distance grows tenfold, beyond the first 5 km or so. A flat map is exact
// enough for that.
const DEGREES_EAST = `(180 - abs(abs(lon - ${LON}) - 180)) * (select cos(radians(${LAT})))`;
const NEARNESS = `-log(1 + 20 * (point(lat, ${DEGREES_EAST}) <-> (select point(${LAT}, 0))))`;

const UNSEEN_NAME = `case when shown_in is null or strpos(shown_in, ${LANGUAGE}) > 0
  then 0 else ${UNSEEN_NAME_COST.partial}::real end`;

// A range is read only to a fixed depth, so the work has a ceiling however many places match. If it
// holds more, it is also read for large places alone and for small ones around the user. `offset 0`
// makes PostgreSQL ask that once and not for each of the two.
const readCandidates = preparedText(
  "search_candidates",
  `
  select places.id, kind, coalesce(names ->> ${LANGUAGE}, name) as name, name as "localName", lat, lon,
    country, near_town as "nearTown", weight, weight + nearness as prominence, wordings
  from jsonb_to_recordset(${LOOKUPS}) as lookup(ranges jsonb, depth integer, "ignoreSize" boolean),
  lateral (
    select place_id, weight, nearness, json_agg(wording) as wordings
    from (
      select place_id, wording, weight, nearness,
        nearness + case when "ignoreSize" then 0 else weight end - ${UNSEEN_NAME} as standing
      from jsonb_to_recordset(ranges) as range(low text, high text, patterns text[], "onlyIn" text),
      lateral (
        (${readRange("true", "limit depth * 5")})
        union all
        select * from (
          select large.* from generate_series(1, ${TOP_TIER}) as wanted,
            lateral (${readRange("tier > 0 and tier = wanted", "limit depth * 3")}) as large
          union all
          select around.* from unnest(${CELLS}) as wanted,
            lateral (${readRange("tier = 0 and cell = wanted", "limit depth")}) as around
          offset 0
        ) as likeliest
        where exists (${readRange("true", "offset depth * 5")})
      ) as terms,
      lateral (select coalesce(${NEARNESS}, 0) as nearness) as distance
      where wording like all(patterns) and ("onlyIn" is null or country = "onlyIn")
      order by standing desc limit ${KEEP} * 8
    ) as best_terms
    group by place_id, weight, nearness order by max(standing) desc limit ${KEEP}
  ) as best,
  lateral (select * from places where id = place_id limit 1) as places`,
);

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
  return readCandidates(ctx, [JSON.stringify(wanted), lat, lon, cells, language, keep]);
}
