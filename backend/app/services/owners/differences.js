import { isDeepStrictEqual } from "node:util";
import { FACILITIES, factOfField, PAIRED_FACTS } from "@campfern/common/campsite";

// A pair changes together. Were only one kept, a later import could move the other and spoil both.
const withPartner = (field) => PAIRED_FACTS[factOfField(field)] ?? [field];

/** A list that is given takes the place of the old one: what it leaves out becomes not known. */
function listedFacility(name, was, { facilities, missingFacilities }) {
  if (facilities?.includes(name)) return true;
  if (missingFacilities?.includes(name)) return false;
  return (was ? facilities : missingFacilities) ? null : was;
}

/** What `input` would really change in `facts`, as `[{ field, from, to }]`. */
export function differences(facts, { facilities, missingFacilities, ...input }) {
  const from = (field) => facts[field] ?? (field === "restrictions" ? [] : null);
  const lists = { facilities, missingFacilities };
  const listed = FACILITIES.map((name) => [name, listedFacility(name, from(name), lists)]);
  const wanted = { ...Object.fromEntries(listed), ...input };
  const to = (field) => (field in wanted ? wanted[field] : from(field));
  const fields = Object.keys(wanted)
    .filter((field) => !isDeepStrictEqual(from(field), to(field)))
    .flatMap(withPartner);
  return [...new Set(fields)].map((field) => ({ field, from: from(field), to: to(field) }));
}
