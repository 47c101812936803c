/** A settlement's population where the map does not state it. */
const USUAL_POPULATION = {
  city: 150_000,
  town: 10_000,
  borough: 10_000,
  suburb: 2000,
  village: 800,
  quarter: 500,
  neighbourhood: 200,
  hamlet: 50,
};

/** A region's own population would put it above the city that it is named after. */
const FIXED_WEIGHT = {
  country: 3.6,
  state: 1,
  region: 0.8,
  province: 0.5,
  island: 0.5,
  county: 0.25,
  campsite: 0.02,
  municipality: 0,
  islet: -0.4,
  isolated_dwelling: -0.4,
  locality: -0.4,
};

const MAX_SETTLEMENT_WEIGHT = 3.5;

/** The values of OpenStreetMap's `place` tag that are worth finding. */
export const PLACE_KINDS = Object.keys({ ...USUAL_POPULATION, ...FIXED_WEIGHT }).filter(
  (kind) => kind !== "campsite",
);

/** Among villages, size only breaks ties. It counts for more and more as towns become cities. */
function weightOfPopulation(population) {
  const digits = Math.log10(population);
  return Math.min(0.01 * digits + 0.3 * Math.max(digits - 3, 0) ** 2, MAX_SETTLEMENT_WEIGHT);
}

/** How likely a place is to be the one meant: 1 more makes up for lying ten times as far away. */
export const weightOf = ({ kind, population }) =>
  FIXED_WEIGHT[kind] ?? weightOfPopulation(population >= 1 ? population : USUAL_POPULATION[kind]);

export const CITY_WEIGHT = weightOfPopulation(100_000);

const TIER_WEIGHTS = [5000, 50_000, 500_000].map(weightOfPopulation);

export const TOP_TIER = TIER_WEIGHTS.length;

/** Each tier is searched by itself, so that a crowd of small places cannot hide a large one. */
export const tierOf = (weight) => TIER_WEIGHTS.filter((least) => weight >= least).length;

/** Whether a place of this kind needs no nearby town to say where it is. */
export const isKnownByItself = (kind) =>
  ["country", "state", "region", "province", "county", "city"].includes(kind);
