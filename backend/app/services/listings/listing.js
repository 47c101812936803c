import { FACILITIES, SUITABILITY } from "@campfern/common/campsite";
import { isAllYear } from "@campfern/common/season";

import { COSTS, maskOf, MAY_SUIT, OFFERS, RANK_PER_TENTH, SUITS } from "../../models/listings.js";
import { ratingInTenths } from "../campsites/rating.js";
import { gridPoint, STRIP_ZOOM, shiftAt } from "./grid.js";

const RANK_FOR_NAME = 16;
const RANK_PER_RATING = 2 * RANK_FOR_NAME;

/** "04-01" as 401. */
export const dayNumber = (day) => Number(day.replace("-", ""));

function traitsOf(site) {
  const isYes = (name) => site[name] === true;
  const isNotNo = (name) => site[name] !== false;
  return (
    maskOf(SUITS, SUITABILITY.filter(isYes)) |
    maskOf(MAY_SUIT, SUITABILITY.filter(isNotNo)) |
    maskOf(OFFERS, FACILITIES.filter(isYes)) |
    (COSTS[site.priceBand] ?? 0)
  );
}

/** The better rating comes first, then the more ratings, a name, and the more facilities. */
function rankOf(site) {
  const tieBreak =
    site.ratingCount * RANK_PER_RATING +
    (site.name ? RANK_FOR_NAME : 0) +
    FACILITIES.filter((name) => site[name]).length;
  return ratingInTenths(site) * RANK_PER_TENTH + Math.min(tieBreak, RANK_PER_TENTH - 1);
}

/** `site` is a campsite's row together with its facts. */
export function toListing(site) {
  const { x, y } = gridPoint(site);
  const closes = site.seasonStart && site.seasonEnd && !isAllYear(site);
  return {
    id: site.id,
    number: site.number,
    name: site.name ?? null,
    lat: site.lat,
    lon: site.lon,
    x,
    y,
    strip: y >> shiftAt(STRIP_ZOOM),
    traits: traitsOf(site),
    rank: rankOf(site),
    seasonStart: closes ? dayNumber(site.seasonStart) : null,
    seasonEnd: closes ? dayNumber(site.seasonEnd) : null,
    timeZone: closes ? site.timeZone : null,
  };
}

function suitabilityIn(traits, name) {
  if (traits & SUITS[name]) return true;
  return traits & MAY_SUIT[name] ? null : false;
}

export const toPin = ({ id, name, lat, lon, traits, rank }) => ({
  id,
  name,
  lat,
  lon,
  ...Object.fromEntries(SUITABILITY.map((kind) => [kind, suitabilityIn(traits, kind)])),
  ratingAvg: Math.floor(rank / RANK_PER_TENTH) / 10,
});
