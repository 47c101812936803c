import { FACILITIES, RESTRICTIONS, statedFact, SUITABILITY } from "@campfern/common/campsite";

import { factText, RARE_FACTS } from "./factText";

/**
 * The comparison as groups of rows. A row has one value for each site (true, false, a text, or null
 * for not known), is `known` if any site states it, and `differs` unless they are all the same.
 */
export function compareRows(sites, { t, format, differencesOnly }) {
  function row(fact, read) {
    const values = sites.map((site) => read(site, fact));
    const known = values.some((value) => value !== null);
    return { fact, values, known, differs: new Set(values).size > 1 };
  }

  const stated = (fact) => row(fact, statedFact);
  const worded = (fact) => row(fact, (site) => factText(site, fact, { t, format }));
  const knownOfAny = ({ known }) => known;

  const rating = row("rating", (site) =>
    site.ratingCount > 0
      ? `${format.rating(site.ratingAvg)} (${format.number(site.ratingCount)})`
      : t("campsite.noReviews"),
  );
  // The same score from a different number of reviews is still the same score.
  rating.differs = row("rating", (site) => site.ratingAvg).differs;

  const restrictions = row("restrictions", (site) => {
    const applying = RESTRICTIONS.filter((restriction) => site.restrictions.includes(restriction));
    return (
      applying.map((restriction) => t(`campsite.restrictions.${restriction}`)).join("\n") || null
    );
  });

  const groups = {
    overview: [rating, worded("priceBand"), worded("season"), ...[restrictions].filter(knownOfAny)],
    suitability: SUITABILITY.map(stated),
    facilities: FACILITIES.map(stated),
    stay: RARE_FACTS.map(worded).filter(knownOfAny),
  };

  return Object.entries(groups)
    .map(([name, rows]) => ({
      name,
      rows: rows.filter(({ differs }) => differs || !differencesOnly),
    }))
    .filter(({ rows }) => rows.length > 0);
}
