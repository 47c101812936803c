export const SUITABILITY = ["tents", "caravans", "motorhomes"];

export const FACILITIES = [
  "water",
  "toilets",
  "showers",
  "electricity",
  "wifi",
  "dogs",
  "shop",
  "laundry",
  "disposal",
];

export const RESTRICTIONS = ["members", "groups", "scouts", "naturist"];

/** For a night: free, under €15, up to €30, more. */
export const PRICE_BANDS = [0, 1, 2, 3];

/** The least and the most that a campsite's limit on vehicles may be. */
export const SIZE_LIMIT_RANGES = {
  maxHeightM: { min: 1.5, max: 6 },
  maxWidthM: { min: 1.5, max: 5 },
  maxLengthM: { min: 3, max: 30 },
  maxWeightT: { min: 1, max: 60 },
};

/** What a Campsite says of a suitability or a facility: true, false, or null for not known. */
export function statedFact(campsite, name) {
  if (SUITABILITY.includes(name)) return campsite[name] ?? null;
  if (campsite.facilities.includes(name)) return true;
  return campsite.missingFacilities.includes(name) ? false : null;
}

/** Facts that are stored as two fields, and shown and changed as one. */
export const PAIRED_FACTS = { position: ["lat", "lon"], season: ["seasonStart", "seasonEnd"] };

export const factOfField = (field) =>
  Object.keys(PAIRED_FACTS).find((fact) => PAIRED_FACTS[fact].includes(field)) ?? field;

export const asFields = (fact, value) => (PAIRED_FACTS[fact] ? value : { [fact]: value });

export const PAID_FILTERS = ["facilities", "priceBands", "openNow", "radiusKm"];
export const SORTS = ["rating", "distance"];

export const isFilterOn = (value) => (Array.isArray(value) ? value.length > 0 : Boolean(value));

export const usesPaidFilter = (filters) => PAID_FILTERS.some((name) => isFilterOn(filters[name]));
