import { FACILITIES, SUITABILITY } from "@campfern/common/campsite";
import { distanceM } from "@campfern/common/geo";
import { isInSeason } from "@campfern/common/season";

import { photoLinks } from "../photos/present.js";
import { deriveFacts } from "./facts.js";
import { localDay } from "./localDay.js";
import { ratingInTenths } from "./rating.js";

const NULL_WHEN_NOT_KNOWN = [
  "name",
  ...SUITABILITY,
  "priceBand",
  "seasonStart",
  "seasonEnd",
  "phone",
  "website",
  "description",
  "charge",
  "openingHours",
  "stars",
  "maxStay",
  "maxHeightM",
  "maxWidthM",
  "maxLengthM",
  "maxWeightT",
];

/** The API's Campsite, from a row of `selectCampsites`. With `near`, it has its distance too. */
export function presentCampsite(row, near) {
  const facts = deriveFacts(row);
  return {
    id: row.id,
    osmId: row.osmId,
    lat: row.lat,
    lon: row.lon,
    country: row.country,
    nearTown: row.nearTown,
    ...Object.fromEntries(NULL_WHEN_NOT_KNOWN.map((field) => [field, facts[field] ?? null])),
    facilities: FACILITIES.filter((name) => facts[name] === true),
    missingFacilities: FACILITIES.filter((name) => facts[name] === false),
    restrictions: facts.restrictions ?? [],
    openNow: isInSeason(facts, localDay(row.timeZone)),
    ownerUserIds: row.ownerUserIds,
    ratingAvg: ratingInTenths(row) / 10,
    ratingCount: row.ratingCount,
    cover: row.coverId && photoLinks(row.coverId),
    status: row.status,
    updatedAt: row.updatedAt,
    ...(near && { distanceM: Math.round(distanceM(near, row)) }),
  };
}
