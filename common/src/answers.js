import { FACILITIES, PRICE_BANDS, statedFact, SUITABILITY } from "./campsite.js";

export const ASKED_FACTS = [...SUITABILITY, ...FACILITIES, "priceBand"];

export const NOT_SURE = null;

export const choicesFor = (fact) => [
  ...(fact === "priceBand" ? PRICE_BANDS : [true, false]),
  NOT_SURE,
];

const isKnown = (campsite, fact) =>
  (fact === "priceBand" ? campsite.priceBand : statedFact(campsite, fact)) !== null;

/** What to ask of a camper: what is not known, then what was checked longest ago. Nothing twice. */
export function questionsAbout(campsite) {
  const { sources = {}, myAnswers = {} } = campsite;
  function lastChecked(fact) {
    if (!isKnown(campsite, fact)) return -1;
    const { at = 0, confirmed } = sources[fact] ?? {};
    return Math.max(new Date(at), new Date(confirmed?.at ?? 0));
  }
  return ASKED_FACTS.filter((fact) => !(fact in myAnswers)).sort(
    (a, b) => lastChecked(a) - lastChecked(b),
  );
}
