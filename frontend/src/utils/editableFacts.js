import {
  FACILITIES,
  factOfField,
  PAIRED_FACTS,
  statedFact,
  SUITABILITY,
} from "@campfern/common/campsite";

export const YES_OR_NO_FACTS = [...SUITABILITY, ...FACILITIES];

const MEASURES = ["maxHeightM", "maxWidthM", "maxLengthM", "maxWeightT"];
const TEXTS = ["name", "description", "phone", "website", "charge", "openingHours", "maxStay"];

export const YES_OR_NO_GROUPS = [
  { title: "campsite.sections.suitability", facts: SUITABILITY },
  { title: "campsite.sections.facilities", facts: FACILITIES },
];

/** Every fact that can be corrected or edited. A title is a text key. */
export const FACT_GROUPS = [
  { title: "owner.basics", facts: ["name", "position", "description"] },
  ...YES_OR_NO_GROUPS,
  {
    title: "campsite.sections.stay",
    facts: ["season", "priceBand", "charge", "openingHours", "maxStay", "stars", "restrictions"],
  },
  { title: "owner.contact", facts: ["phone", "website"] },
  { title: "owner.limits", facts: MEASURES },
];

const EDITABLE = [...FACT_GROUPS.flatMap(({ facts }) => facts), "coverPhotoId"];

export const isSameValue = (one, other) => JSON.stringify(one) === JSON.stringify(other);

export function factValue(site, fact) {
  if (YES_OR_NO_FACTS.includes(fact)) return statedFact(site, fact);
  if (fact === "coverPhotoId") return site.coverPhotoId ?? site.cover?.id ?? null;
  if (!PAIRED_FACTS[fact]) return site[fact] ?? null;
  return Object.fromEntries(PAIRED_FACTS[fact].map((field) => [field, site[field] ?? null]));
}

/** A campsite's facts as a form holds them, where whatever is typed is text. */
export function typedFacts(site, format) {
  function typed(fact, value) {
    if (MEASURES.includes(fact)) return value === null ? "" : format.number(value);
    return TEXTS.includes(fact) ? (value ?? "") : value;
  }
  return Object.fromEntries(EDITABLE.map((fact) => [fact, typed(fact, factValue(site, fact))]));
}

export const changedFacts = (before, after) =>
  EDITABLE.filter((fact) => !isSameValue(before[fact], after[fact]));

/** A Campsite as it will be once the server has an edit's `changes`. */
export function withChanges(site, changes) {
  const stated = (name) => (name in changes ? changes[name] : statedFact(site, name));
  return {
    ...site,
    ...changes,
    facilities: FACILITIES.filter((name) => stated(name) === true),
    missingFacilities: FACILITIES.filter((name) => stated(name) === false),
    // Only the server knows the date at the campsite.
    openNow: "seasonStart" in changes ? null : site.openNow,
  };
}

/** `[{ field, from?, to }]` as `[{ fact, from?, to }]`, in which the fields of a pair are joined. */
export function changesByFact(changes) {
  const joined = {};
  for (const { field, ...sides } of changes) {
    const fact = factOfField(field);
    const change = (joined[fact] ??= { fact });
    for (const [side, value] of Object.entries(sides)) {
      change[side] = fact === field ? value : { ...change[side], [field]: value };
    }
  }
  return Object.values(joined);
}
