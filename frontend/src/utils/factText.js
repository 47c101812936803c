import { openingHoursText } from "./openingHours";

const metres = (value, { format }) => format.measure(value, "m");

const WORDINGS = {
  priceBand: (band, { t }) => t(`campsite.priceBands.${band}`),
  openingHours: (hours, { format }) => openingHoursText(hours, format),
  stars: (count, { format }) => format.number(count),
  maxHeightM: metres,
  maxWidthM: metres,
  maxLengthM: metres,
  maxWeightT: (value, { format }) => format.measure(value, "t"),
};

/** What few campsites state. These are shown only when known, while the rest also show as not known. */
export const RARE_FACTS = [
  "charge",
  "openingHours",
  "maxStay",
  "maxHeightM",
  "maxWidthM",
  "maxLengthM",
  "maxWeightT",
  "stars",
];

/** A fact that is more than yes or no, in words, or null if not known. `wording` is `{ t, format }`. */
export function factText(site, fact, wording) {
  if (fact === "season") {
    return site.seasonStart && site.seasonEnd
      ? wording.format.season(site.seasonStart, site.seasonEnd)
      : null;
  }
  if (site[fact] == null) return null;
  return WORDINGS[fact]?.(site[fact], wording) ?? site[fact];
}
