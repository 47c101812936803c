import { readFileSync } from "node:fs";
import { memoize } from "es-toolkit";

const NAMING_TRIES = 6;
const VOCABULARIES = JSON.parse(readFileSync(new URL("vocabularies.json", import.meta.url)));

const BY_COUNTRY = new Map(
  Object.values(VOCABULARIES).flatMap((words) =>
    words.countries.split(" ").map((country) => [country, words]),
  ),
);

// A template as a list of parts, each a list of choices.
const parse = memoize((template) =>
  template
    .split(/\{(.*?)\}/)
    .filter(Boolean)
    .map((part) => part.split("|")),
);

/** Fills in a template: `{a|b}` becomes one of its choices, `#` a digit and `%` the place's name. */
export const expand = (dice, template, place) =>
  parse(template)
    .reduce((text, choices) => text + dice.pick(choices), "")
    .replace(/[#%]/g, (sign) => (sign === "#" ? dice.integer(0, 9) : place.name));

/**
 * A made-up name in the language of `place`, for a `kind` of campsite (rural, lakeside, seaside,
 * stopover), a street or a road.
 */
export const makeName = (dice, kind, place) =>
  expand(dice, (BY_COUNTRY.get(place.country) ?? VOCABULARIES.travellers)[kind], place);

/** Gives a function for street names in `place` that, while there are others, repeats none. */
export function streetNamer(dice, place, taken = []) {
  const used = new Set(taken);
  return () => {
    const ideas = Array.from({ length: NAMING_TRIES }, () => makeName(dice, "street", place));
    const name = ideas.find((idea) => !used.has(idea)) ?? ideas[0];
    used.add(name);
    return name;
  };
}
