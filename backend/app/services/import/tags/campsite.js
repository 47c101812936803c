import { reasonToLeaveOut, restrictionsOf } from "./admission.js";
import { partsOf } from "./answers.js";
import { contactOf } from "./contact.js";
import { facilitiesOf } from "./facilities.js";
import { limitsOf } from "./limits.js";
import { namesBeside, namesOf } from "./names.js";
import { priceOf } from "./price.js";
import { seasonOf } from "./season.js";
import { statedSuitability } from "./suitability.js";
import { detached, tidyTags } from "./tidyTags.js";

const KINDS = ["camp_site", "caravan_site"];
const FORMER_KEYS = ["disused", "abandoned", "closed", "was", "demolished", "razed", "removed"].map(
  (stage) => `${stage}:tourism`,
);

const kindIn = (value) => value && KINDS.find((kind) => partsOf(value.trim()).includes(kind));

function basicsOf(tags) {
  const { name, names, otherNames } = namesOf(tags);
  return {
    name,
    otherNames: namesBeside(name, [...Object.values(names), ...otherNames]),
    description: tags.description ?? tags["description:en"],
    openingHours: tags.opening_hours,
    stars: /^[1-5] ?(S|\*|stars?)?$/i.test(tags.stars) ? parseInt(tags.stars) : undefined,
    restrictions: restrictionsOf(tags),
  };
}

const READERS = [basicsOf, statedSuitability, facilitiesOf, priceOf, seasonOf, contactOf, limitsOf];

function factsOf(tags) {
  const facts = {};
  for (const read of READERS) {
    const found = read(tags);
    for (const name in found) if (found[name] !== undefined) facts[name] = found[name];
  }
  return facts;
}

/**
 * What tags say of a campsite or a former one: `{ kind, facts, leftOut? }`, where `leftOut` is why a
 * traveller cannot stay there. Nothing for any other object.
 */
export function readCampsite(rawTags) {
  const currentKind = kindIn(rawTags.tourism);
  const kind = currentKind || kindIn(rawTags[FORMER_KEYS.find((key) => key in rawTags)]);
  if (!kind) return undefined;
  const tags = tidyTags(rawTags);
  return {
    kind,
    facts: detached(factsOf(tags)),
    leftOut: currentKind ? reasonToLeaveOut(tags) : "disused",
  };
}
