import { PLACE_KINDS } from "../../places/kinds.js";
import { namesOf } from "./names.js";
import { detached, tidyTags } from "./tidyTags.js";

/** Reads "12500", or "12,500" with any of the marks that group digits. */
const populationOf = (text) =>
  /^(\d{1,10}|\d{1,3}([\s,.']\d{3}){1,3})$/.test(text)
    ? Number(text.replace(/\D/g, ""))
    : undefined;

/** What tags say of a town or another place that is worth finding. Nothing for any other object. */
export function readPlace(rawTags) {
  if (!PLACE_KINDS.includes(rawTags.place)) return undefined;
  const tags = tidyTags(rawTags);
  return detached({
    ...namesOf(tags),
    kind: tags.place,
    population: populationOf(tags.population),
  });
}
