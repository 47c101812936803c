import { hash } from "node:crypto";
import { LANGUAGES } from "@campfern/common/languages";

import { countryAt } from "./countries.js";
import { storePlaces } from "./store.js";

/** The same OpenStreetMap object always gets the same UUID. */
const idOf = (osmId) =>
  hash("sha256", osmId).replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, "$1-$2-$3-$4-$5");

function toEntry({ osmId, names = {}, otherNames = [], ...place }) {
  const shown = Object.entries(names).filter(
    ([language, name]) => LANGUAGES.includes(language) && name !== place.name,
  );
  return {
    ...place,
    id: idOf(osmId),
    names: Object.fromEntries(shown),
    otherNames: [...Object.values(names), ...otherNames],
    country: countryAt(place),
  };
}

/**
 * Adds or updates places, each `{ osmId, name, names, otherNames, kind, population, lat, lon }`
 * with `names` by language. Resolves to `{ added, updated, unchanged }`.
 */
export const savePlaces = (ctx, places) => storePlaces(ctx, places.map(toEntry));
